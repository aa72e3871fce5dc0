import {pathToFileURL} from 'node:url';
import {strFromU8, unzipSync} from 'fflate';
import {scratchFolder} from '../../core/export/testing/exports';
import {launchBrowser} from './browser';
import {readPdf} from './pdf';

/** Exports a project, and extracts index.html alone, as Windows does. */
export const extractViewer = async (folder, project, options) => {
  const entries = unzipSync((await project.exportZip(options)).bytes);
  const file = folder.put('index.html', entries['viewer/index.html']);
  return {
    address: pathToFileURL(file).href,
    manifest: JSON.parse(strFromU8(entries['project.json'])),
  };
};

/**
 * Gives a function that opens a project's viewer offline in Chromium.
 * A test fails if its page asks for anything or logs an error.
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
    const {address, manifest} = await extractViewer(folder, project, options);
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
      manifest,
      /** The numbers of the images on show. */
      shown: async () => {
        const titles = page.getByRole('heading', {level: 2});
        return (await titles.allTextContents()).map(t => Number(t.slice(-2)));
      },
      /** The cells of each row of the table, with | between their lines. */
      rows: () =>
        page
          .locator('tbody tr')
          .evaluateAll(rows =>
            rows.map(row =>
              [...row.cells].map(cell =>
                cell.innerText.trim().replace(/\n+/g, ' | '),
              ),
            ),
          ),
      /** The text of each page of the PDF. */
      print: async (pdfOptions = {}) => {
        const pdf = await page.pdf({format: 'A4', ...pdfOptions});
        return readPdf(folder.put('report.pdf', pdf)).map(({text}) => text);
      },
    };
  };
};
