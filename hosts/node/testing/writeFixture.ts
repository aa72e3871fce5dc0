// Writes hosts/node/fixtures/v<schema version>, which later versions must open.
// Run it once for each new version: npx tsx hosts/node/testing/writeFixture.ts
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {SimulatedCamera} from '../../../core/camera/simulated/simulatedCamera';
import {grabOnce} from '../../../core/camera/testing/grabOnce';
import {openWorkspace} from '../../../core/workspace/openWorkspace';
import {
  captureRequest,
  projectFields,
} from '../../../core/workspace/testing/samples';
import {MIGRATIONS} from '../../../core/storage/migrations';
import {DATABASE_FILE, createNodeHost} from '../host';

const main = async () => {
  const dataDir = path.join(__dirname, `../fixtures/v${MIGRATIONS.length}`);
  mkdirSync(dataDir);
  const host = await createNodeHost({dataDir});
  const viewerTemplate = '<!-- project data -->';
  const workspace = await openWorkspace({...host, viewerTemplate}, 'demo');

  const empty = await workspace.createProject(projectFields({name: 'Roof'}));
  const {record} = await workspace.exportProject(empty.id, {unit: 'C'});
  await workspace.setProjectStatus(empty.id, 'archived');

  const {id} = await workspace.createProject(
    projectFields({
      name: 'Schaltschrank Süd',
      siteName: 'Hall 2',
      tags: ['yearly'],
    }),
  );
  const frame = await grabOnce(new SimulatedCamera(host.skia), {
    emissivity: 0.85,
    reflectedC: -5,
    distanceM: 2,
    airC: 18,
    humidityPct: 60,
  });
  const image = await workspace.capture(
    captureRequest(id, {
      frame,
      palette: 'gray',
      scale: {mode: 'fix', lowC: -20, highC: 120},
      fix: {lat: 48.1, lon: 11.5, accuracyM: 12, takenAt: Date.now()},
    }),
  );
  await workspace.annotateImage(image.id, {
    notes: 'Loose connector 🔥',
    tags: ['fuse'],
  });

  const expected = {
    projects: [
      await workspace.getProject(id),
      await workspace.getProject(empty.id),
    ],
    images: await workspace.listImages(id),
    exports: [record],
  };
  await workspace.close();
  writeFileSync(`${dataDir}.json`, `${JSON.stringify(expected, null, 2)}\n`);
  for (const spare of ['reserve', 'tmp', `${DATABASE_FILE}-journal`]) {
    rmSync(path.join(dataDir, spare), {recursive: true});
  }
};

main();
