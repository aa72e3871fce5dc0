import {
  mkdirSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startWeb} from './testing/server';

const BUILD_TIMEOUT_MS = 180_000;

describe('npm run web', () => {
  let folder;
  let server;
  const inSite = name => path.join(folder, 'site', name);

  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'thermal-replay-'));
    mkdirSync(path.join(folder, 'site/folder.jpg'), {recursive: true});
    mkdirSync(path.join(folder, 'site-2'));
    for (const name of [
      'B 50%.JPG',
      'a.jpg',
      'c.jpeg',
      'notes.txt',
      '._a.jpg',
      'folder.jpg/inside.jpg',
      '../site-2/outside.jpg',
      'swapped.jpg',
    ]) {
      writeFileSync(inSite(name), name);
    }
    for (const [name, target] of Object.entries({
      'd.jpg': 'folder.jpg/inside.jpg',
      '.hidden-link.jpg': 'a.jpg',
      'to-hidden.jpg': '._a.jpg',
      'to-outside.jpg': '../site-2/outside.jpg',
      'to-nothing.jpg': 'nothing.jpg',
      'to-itself.jpg': 'to-itself.jpg',
    })) {
      symlinkSync(target, inSite(name));
    }
    symlinkSync('site', path.join(folder, 'linked-site'));
    server = await startWeb(['--replay', 'linked-site'], folder);
  }, BUILD_TIMEOUT_MS);

  afterAll(async () => {
    await server?.stop();
    rmSync(folder, {recursive: true});
  });

  const get = address => fetch(server.url + address);

  test('serves the page as soon as it has printed its address', async () => {
    expect(await (await get('')).text()).toContain('Thermal Inspection');
  });

  test("serves the replay folder's JPEGs in order, but no hidden file and nothing outside it", async () => {
    const served = [];
    for (const address of [...Array(12).keys(), 'notes.txt']) {
      const response = await get(`replay/${address}`);
      if (response.status !== 404) {
        served.push(await response.text());
      }
    }
    expect(served).toEqual([
      'a.jpg',
      'B 50%.JPG',
      'c.jpeg',
      'folder.jpg/inside.jpg',
      'swapped.jpg',
    ]);
  });

  test('stops serving a file that has become a link to the outside', async () => {
    expect(await (await get('replay/4')).text()).toBe('swapped.jpg');
    rmSync(inSite('swapped.jpg'));
    symlinkSync('../site-2/outside.jpg', inSite('swapped.jpg'));
    expect((await get('replay/4')).status).toBe(404);
  });

  test.each([
    ['--replay nowhere', /Exit 1: --replay needs a folder, and .*nowhere/],
    ['--replay site/a.jpg', /Exit 1: --replay needs a folder/],
    ['--replay .', /Exit 1: There are no \.jpg or \.jpeg files in/],
    ['--port 80a', /Exit 1: --port needs a number/],
    ['--prot 80', /Exit 1: Unknown option '--prot'/],
  ])('refuses %s', async (args, message) => {
    await expect(startWeb(args.split(' '), folder)).rejects.toThrow(message);
  });

  test(
    'refuses a busy port',
    async () => {
      const {port} = new URL(server.url);
      await expect(startWeb(['--port', port])).rejects.toThrow(
        `Exit 1: Port ${port} is already in use`,
      );
    },
    BUILD_TIMEOUT_MS,
  );
});
