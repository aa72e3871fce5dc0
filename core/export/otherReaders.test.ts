import {format} from 'date-fns/format';
import {describeNeeding} from '../../testing/needs';
import {projectFields} from '../workspace/testing/samples';
import {outputOf, projectWith, scratchFolder} from './testing/exports';

const READ_WITH_PYTHON = `
import json, sys, zipfile
with zipfile.ZipFile(sys.argv[1]) as archive:
    print(json.dumps({
        'bad': archive.testzip(),
        'manifest': json.loads(archive.read('project.json')),
        'times': {e.filename: '%d-%d-%d %d:%d' % e.date_time[:5] for e in archive.infolist()},
    }))`;

const localMinute = iso => format(iso, 'y-M-d H:m');

describeNeeding(
  ['../shared', 'unzip', 'python3', '7z'],
  'unzip, Python and 7-Zip accept a real export',
  () => {
    const folder = scratchFolder();
    let site;
    beforeAll(async () => {
      site = await projectWith([
        {capture: 'c2-breaker-panel'},
        {capture: 'infracam-hot-neutral-wire'},
      ]);
    });

    test.each([
      ['Schaltschrank Süd', 'schaltschrank-sud'],
      ['配电柜', '配电柜'],
      ['../a:b*?', 'a-b'],
      ['🔥', '[0-9a-f]{8}'],
    ])('of a project named %s', async (name, slug) => {
      await site.workspace.projects.update(site.id, projectFields({name}));
      const zip = await site.exportZip();
      expect(zip.name).toMatch(new RegExp(`^project-${slug}-\\d{8}\\.zip$`));
      const file = folder.put(zip.name, zip.bytes);

      expect(outputOf('unzip', '-t', file)).toContain('No errors detected');
      const sevenZip = outputOf('7z', 't', file);
      expect(sevenZip).toMatch(/Everything is Ok\s+Files: 7\n/);
      expect(sevenZip).not.toMatch(/warning/i);
      const {bad, manifest, times} = JSON.parse(
        outputOf('python3', '-c', READ_WITH_PYTHON, file),
      );
      expect(bad).toBeNull();
      expect(manifest.project.name).toBe(name);
      expect(times).toMatchObject({
        'project.json': localMinute(manifest.exportedAt),
        'images/02-thermal.png': localMinute(site.images[1].capturedAt),
      });
    });
  },
);
