// Writes hosts/node/fixtures/v<schema version>, which later versions must open.
// Run it once for each new version: npx tsx hosts/node/testing/writeFixture.ts
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {SimulatedCamera} from '../../../core/camera/simulated/simulatedCamera';
import {grabOnce} from '../../../core/camera/testing/grabOnce';
import {DATABASE_FILE} from '../../../core/storage/folders';
import {MIGRATIONS} from '../../../core/storage/migrations';
import {FIRST_CHOICES} from '../../../core/thermal/choices';
import {FACTORY_RADIOMETRY} from '../../../core/thermal/radiometry';
import {adjust, openImage} from '../../../core/workspace/adjust';
import {capture} from '../../../core/workspace/capture';
import {exportProject} from '../../../core/workspace/exportProject';
import {
  captureRequest,
  projectFields,
} from '../../../core/workspace/testing/samples';
import {openWorkspace} from '../../../core/workspace/workspace';
import {createNodeHost} from '../host';

const main = async () => {
  const dataDir = path.join(__dirname, `../fixtures/v${MIGRATIONS.length}`);
  mkdirSync(dataDir);
  const host = await createNodeHost({dataDir});
  const viewerTemplate = '<!-- project data -->';
  const workspace = await openWorkspace({...host, viewerTemplate}, 'demo');

  const empty = await workspace.projects.create(projectFields({name: 'Roof'}));
  const {record} = await exportProject(workspace, empty.id, {unit: 'C'});
  await workspace.projects.setStatus(empty.id, 'archived');

  const {id} = await workspace.projects.create(
    projectFields({
      name: 'Schaltschrank Süd',
      siteName: 'Hall 2',
      tags: ['yearly'],
      conclusion: 'Replace fuse F2.\nThe rest is sound.',
    }),
  );
  const frame = await grabOnce(new SimulatedCamera(host.skia), {
    emissivity: 0.85,
    reflectedC: -5,
    distanceM: 2,
    airC: 18,
    humidityPct: 60,
  });
  const {image} = await capture(
    workspace,
    captureRequest(id, {
      frame,
      palette: 'gray',
      points: {
        spot: {reads: 'hottest', left: 0.2, top: 0.2, right: 0.8, bottom: 0.6},
      },
      scale: {mode: 'fix', lowC: -20, highC: 120},
      fix: {lat: 48.1, lon: 11.5, accuracyM: 12, takenAt: Date.now()},
    }),
  );
  await workspace.images.annotate(image.id, {
    notes: 'Loose connector 🔥',
    tags: ['fuse'],
  });
  const opened = await openImage(workspace, image.id);
  await adjust(workspace, opened, {
    ...FIRST_CHOICES,
    palette: 'gray',
    points: {
      spot: {reads: 'coldest', left: 0.3, top: 0.5, right: 0.5, bottom: 0.7},
      reference: {reads: 'average', left: 0, top: 0.8, right: 0.2, bottom: 1},
    },
    quarterTurns: 1,
  });
  await workspace.projects.setLiveRadiometry(id, FACTORY_RADIOMETRY);

  const expected = {
    projects: [
      await workspace.projects.get(id),
      await workspace.projects.get(empty.id),
    ],
    images: (await workspace.images.ofProject(id)).images,
    exports: [record],
  };
  await workspace.close();
  writeFileSync(`${dataDir}.json`, `${JSON.stringify(expected, null, 2)}\n`);
  for (const spare of ['reserve', `${DATABASE_FILE}-journal`]) {
    rmSync(path.join(dataDir, spare), {recursive: true});
  }
};

main();
