import once from 'lodash-es/once';
import {readFile} from 'node:fs/promises';
import {writeFile} from '../core/storage/writeFile';
import {describeFilesContract} from '../hosts/testing/filesContract';
import {describeLocationContract} from '../hosts/testing/locationContract';
import {describeShareContract} from '../hosts/testing/shareContract';
import {describeSqlContract} from '../hosts/testing/sqlContract';
import {describeNeeding} from '../testing/needs';
import {remoteHost, startHostPage} from './testing/hostPage/remote';
import {setUpRig} from './testing/rig';

const EMPTY_DATABASE = [
  'PRAGMA writable_schema = ON',
  'DELETE FROM sqlite_schema',
  'PRAGMA writable_schema = RESET',
  'PRAGMA user_version = 0',
  'VACUUM',
];

describeNeeding(['chromium'], "the web host's adapters", () => {
  const rig = setUpRig(startHostPage);
  const open = async (...options) => {
    const visit = await rig.open(...options);
    return {...visit, ...(await remoteHost(visit.page))};
  };
  // A page takes a second or more to load, so these suites empty one instead.
  const openShared = once(() => open({}, {kept: true}));

  describeFilesContract('web', async () => {
    const {files} = await openShared();
    await Promise.all((await files.list('')).map(files.remove));
    return files;
  });

  describeSqlContract('web', async () => {
    const {openDatabase} = await openShared();
    const used = await openDatabase();
    for (const sql of EMPTY_DATABASE) {
      await used.execute(sql);
    }
    await used.close();
    return openDatabase();
  });

  describeShareContract('web', async () => {
    const {page, files, call} = await openShared();
    let download;
    return {
      files,
      share: async path => {
        download = new Promise(resolve => page.once('download', resolve));
        await call('share', path);
      },
      accept: async () => ({
        name: (await download).suggestedFilename(),
        bytes: await readFile(await (await download).path()),
      }),
      cancel: async () => (await download).cancel(),
    };
  });

  describeLocationContract('web', async () => {
    const {context, call} = await open();
    return {
      start: () => call('start'),
      stop: () => call('stop'),
      getFix: () => call('getFix'),
      denials: () => call('denials'),
      setPermitted: async permitted => {
        await context.clearPermissions();
        await context.grantPermissions(permitted ? ['geolocation'] : []);
      },
      moveTo: ({lat, lon, accuracyM}) =>
        context.setGeolocation({
          latitude: lat,
          longitude: lon,
          accuracy: accuracyM,
        }),
    };
  });

  test('a fix is renewed while the user stands still', async () => {
    const {page, call} = await open({geolocation: {latitude: 1, longitude: 2}});
    await page.clock.install();
    await page.evaluate(`{
      const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
      // The browser's own stamps do not follow the test's clock.
      navigator.geolocation.watchPosition = (onFix, ...rest) =>
        watch(({coords}) => onFix({coords, timestamp: Date.now()}), ...rest);
    }`);
    const nextFix = async () => {
      let fix = null;
      for (let tries = 0; !fix && tries < 100; tries++) {
        await page.waitForTimeout(50);
        fix = await call('getFix');
      }
      return fix;
    };
    await call('start');
    const first = await nextFix();
    await page.clock.fastForward(90_000);
    expect((await nextFix()).takenAt - first.takenAt).toBeGreaterThan(60_000);
  });

  test("a file's address follows its content, and ends with it", async () => {
    const {files, call, errors} = await open();
    const put = async value => {
      await writeFile(files, 'images/a/b.png', Uint8Array.of(value));
      return files.uriFor('images/a/b.png');
    };
    const first = await put(1);
    expect(await files.uriFor('images/a/b.png')).toBe(first);
    const second = await put(2);
    expect([...(await call('fetchBytes', second))]).toEqual([2]);

    await files.remove('images/a');
    await put(3);
    for (const ended of [first, second]) {
      await expect(call('fetchBytes', ended)).rejects.toThrow(
        'Failed to fetch',
      );
    }
    // Chromium logs those two failures.
    errors.length = 0;
  });

  test('a spent quota is a full disk, until there is room again', async () => {
    const {context, page, url, files, openDatabase} = await open();
    const database = await openDatabase();
    await database.execute('CREATE TABLE blobs (content)');
    const devTools = await context.newCDPSession(page);
    const setQuota = quotaSize =>
      devTools.send('Storage.overrideQuotaForOrigin', {
        origin: new URL(url).origin,
        quotaSize,
      });
    const write = () => writeFile(files, 'tmp/a', new Uint8Array(500_000));
    const insert = () =>
      database.execute('INSERT INTO blobs VALUES (zeroblob(5000000))');

    await setQuota(1);
    await expect(write()).rejects.toMatchObject({code: 'storage_full'});
    await expect(insert()).rejects.toThrow('database or disk is full');

    await setQuota(100_000_000);
    await write();
    await insert();
    expect(await files.read('tmp/a')).toHaveLength(500_000);
    expect(await database.execute('SELECT count(*) AS n FROM blobs')).toEqual([
      {n: 1},
    ]);
  });

  test("base64 agrees with Node's", async () => {
    const {call} = await open();
    const bytes = new Uint8Array(200_001).map((_, index) => index);
    const text = Buffer.from(bytes).toString('base64');
    expect(await call('encode', bytes)).toBe(text);
    expect(Buffer.compare(await call('decode', text), bytes)).toBe(0);
  });
});
