import {rmSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import {outputOf, scratchFolder} from '../../core/export/testing/exports';
import {ROOT} from '../../testing/needs';
import {inspectorAt, replayFolder} from './inspector';
import {setUpRig} from './rig';
import {startWeb} from './server';

export const NEEDS = ['../shared', 'chromium', 'pdftotext', 'unzip'];

/** Gives a function that opens an empty app, whose camera replays these captures. */
export const setUpJob = captures => {
  let folder;
  const scratch = scratchFolder();
  const rig = setUpRig(() =>
    startWeb(['--replay', (folder = replayFolder(captures))]),
  );
  afterAll(() => rmSync(folder, {recursive: true}));

  return async options => {
    const visit = await rig.open(options);
    const printReport = async ({name, entries}, filter = async () => {}) => {
      const viewer = await visit.context.newPage();
      const address = pathToFileURL(
        scratch.put('index.html', entries['viewer/index.html']),
      ).href;
      await viewer.goto(address);
      visit.requests.splice(visit.requests.indexOf(address), 1);
      await filter(viewer);
      const pdf = `${ROOT}/e2e/screenshots/${name.replace('.zip', '.pdf')}`;
      await viewer.pdf({path: pdf});
      return outputOf('pdftotext', pdf, '-').replace(/\s+/g, ' ');
    };
    return {...visit, user: inspectorAt(visit.page), printReport};
  };
};
