import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startWeb} from './testing/server';

const BUILD_TIMEOUT_MS = 180_000;

describe('npm run web', () => {
  let folder;
  let server;

  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'thermal-replay-'));
    mkdirSync(path.join(folder, 'site/folder.jpg'), {recursive: true});
    for (const name of ['B 50%.JPG', 'a.jpg', 'c.jpeg', 'notes.txt']) {
      writeFileSync(path.join(folder, 'site', name), name);
    }
    server = await startWeb(['--replay', 'site'], folder);
  }, BUILD_TIMEOUT_MS);

  afterAll(async () => {
    await server?.stop();
    rmSync(folder, {recursive: true});
  });

  const get = address => fetch(server.url + address);

  test('serves the page as soon as it has printed its address', async () => {
    expect(await (await get('')).text()).toContain('Thermal Inspection');
  });

  test("serves the replay folder's JPEGs in order, and nothing else of it", async () => {
    const names = [0, 1, 2].map(async at => (await get(`replay/${at}`)).text());
    expect(await Promise.all(names)).toEqual(['a.jpg', 'B 50%.JPG', 'c.jpeg']);
    for (const address of ['replay/3', 'replay/4', 'replay/notes.txt']) {
      expect((await get(address)).status).toBe(404);
    }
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
