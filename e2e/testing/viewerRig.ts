import {pathToFileURL} from 'node:url';
import {strFromU8, unzipSync} from 'fflate';
import {outputOf, scratchFolder} from '../../core/export/testing/exports';
import {launchBrowser} from './browser';

/**
 * Gives a function that exports a project, extracts index.html alone and opens
 * it offline. A test fails if its page asks for anything or logs an error.
 */
export const setUpViewer = () => {
  const folder = scratchFolder();
  const problems = [];
  let browser;
  let page;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    await page?.close();
    expect(problems.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  return async (project, options) => {
    const entries = unzipSync((await project.exportZip(options)).bytes);
    const file = folder.put('index.html', entries['viewer/index.html']);
    const address = pathToFileURL(file).href;
    // Far from any site, whose own time the report must still give.
    page = await browser.newPage({offline: true, timezoneId: 'Asia/Kathmandu'});
    page.on('request', request => {
      if (request.url() !== address) {
        problems.push(`Asked for ${request.url()}`);
      }
    });
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => problems.push(message.text()));
    await page.goto(address);
    return {
      page,
      problems,
      manifest: JSON.parse(strFromU8(entries['project.json'])),
      /** The numbers of the images on show. */
      shown: async () => {
        const titles = page.getByRole('heading', {level: 2});
        return (await titles.allTextContents()).map(t => Number(t.slice(-2)));
      },
      /** The text of each page of the PDF, printed without backgrounds. */
      print: async (format = 'A4') => {
        const pdf = folder.put('report.pdf', await page.pdf({format}));
        return outputOf('pdftotext', '-raw', pdf, '-').split('\f').slice(0, -1);
      },
    };
  };
};
