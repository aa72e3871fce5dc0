import remove from 'lodash-es/remove';
import path from 'node:path';
import type {BrowserContextOptions} from 'playwright-core';
import {ROOT} from '../../testing/needs';
import {launchBrowser} from './browser';
import {startWeb} from './server';

const START_TIMEOUT_MS = 180_000;

const PHONE: BrowserContextOptions = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  locale: 'en-US',
};

const watch = (context, url) => {
  const requests = [];
  const errors = [];
  context.on('request', request => requests.push(request.url()));
  context.on('weberror', event => errors.push(event.error().stack));
  context.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  const isOwn = address =>
    [url, `blob:${url}`, 'data:'].some(start => address.startsWith(start));
  return {
    requests,
    errors,
    outsideRequests: () => requests.filter(address => !isOwn(address)),
  };
};

/**
 * Gives the tests of the enclosing `describe` one server and one browser.
 * Each test fails if a page logged an error or asked anything of another host.
 *
 *     const rig = setUpRig(() => startWeb(['--replay', folder]));
 *     test('…', async () => {
 *       const {page, screenshot} = await rig.open({colorScheme: 'dark'});
 */
export const setUpRig = (startServer = () => startWeb()) => {
  let server;
  let browser;
  const visits = [];

  beforeAll(async () => {
    server = await startServer();
    browser = await launchBrowser();
  }, START_TIMEOUT_MS);

  afterEach(async () => {
    const checked = [...visits];
    const ended = remove(visits, visit => !visit.kept);
    await Promise.all(ended.map(visit => visit.context.close()));
    expect(checked.flatMap(visit => visit.outsideRequests())).toEqual([]);
    expect(checked.flatMap(visit => visit.errors.splice(0))).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), server?.stop()]));

  return {
    /**
     * The app as freshly installed, until the test ends or, if `kept`, the last
     * one does. Giving a `geolocation` also grants it.
     */
    open: async (options: BrowserContextOptions = {}, {kept = false} = {}) => {
      const {url} = server;
      const context = await browser.newContext({
        ...PHONE,
        permissions: options.geolocation ? ['geolocation'] : [],
        ...options,
      });
      context.setDefaultTimeout(20_000);
      const visit = {url, context, kept, ...watch(context, url)};
      visits.push(visit);
      const page = await context.newPage();
      await page.goto(url);
      const screenshot = name =>
        page.screenshot({path: path.join(ROOT, `e2e/screenshots/${name}.png`)});
      return {...visit, page, screenshot};
    },
  };
};
