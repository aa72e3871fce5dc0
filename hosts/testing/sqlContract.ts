import pick from 'lodash-es/pick';
import {LIMITS} from '../../core/model/edition';
import {MIGRATIONS} from '../../core/storage/migrations';
import type {Repository} from '../../core/storage/repository';
import {openRepository} from '../../core/storage/repository';
import type {SqlDriver} from '../../core/storage/sql';
import {RENDITION_FIELDS} from '../../core/storage/tables';
import {MemoryFiles} from '../../core/storage/testing/memoryFiles';
import {
  imageRecord,
  outcomeOf,
  projectFields,
  tinyFrame,
} from '../../core/workspace/testing/samples';
import {storedPaths} from '../../core/workspace/testing/site';

const AWKWARD = `'); DROP TABLE images; -- "$&" %_\\ \n配电柜 🔥 שלום`;

/**
 * What the repository must do on every driver. `openDriver` gives an empty
 * database each time, which is closed after each test.
 */
export const describeSqlContract = (
  name: string,
  openDriver: () => Promise<SqlDriver>,
) =>
  describe(`SQL contract: ${name}`, () => {
    let driver: SqlDriver;
    let stores: Repository;
    let id: string;
    let files: MemoryFiles;

    const reopen = () =>
      openRepository(
        {
          files,
          openDatabase: async () => ({
            execute: (sql, params) => driver.execute(sql, params),
            close: async () => {},
          }),
        },
        LIMITS.demo,
      );
    const pragma = async key => (await driver.execute(`PRAGMA ${key}`))[0][key];
    const create = (change = {}) =>
      stores.projects.create(projectFields(change));
    const add = (imageId, checks = []) =>
      stores.images.add(imageRecord(id, imageId), {
        folder: `images/${imageId}`,
        checks,
      });
    const addZip = (zipId, projectId = id) =>
      stores.zips.add(
        {
          id: zipId,
          projectId,
          filePath: 'a',
          createdAt: '2027-01-06T10:00:00.000+01:00',
          sizeBytes: 4e9,
          imageCount: 0,
          fingerprint: 'f',
        },
        `exports/${zipId}`,
      );
    const listImages = async () => (await stores.images.ofProject(id)).images;
    const race = async (...calls) =>
      (await Promise.all(calls.map(outcomeOf))).sort();

    beforeEach(async () => {
      files = new MemoryFiles();
      driver = await openDriver();
      stores = await reopen();
      ({id} = await create());
    });
    afterEach(() => driver.close());

    test('sets up foreign keys, full flushing and the schema version', async () => {
      expect(await pragma('foreign_keys')).toBe(1);
      expect(await pragma('synchronous')).toBe(2);
      expect(await pragma('user_version')).toBe(MIGRATIONS.length);
      await expect(addZip('z', 'no such project')).rejects.toMatchObject({
        message: expect.stringContaining('FOREIGN KEY'),
      });
      expect(await stores.zips.list(id)).toEqual([]);
    });

    test('a project comes back as it was given, after reopening', async () => {
      const line = AWKWARD.replace('\n', '');
      const fields = {
        name: line,
        siteAddress: AWKWARD,
        deviceId: '007',
        tags: [line, '1e3'],
      };
      const project = await create(fields);
      expect(await (await reopen()).projects.get(project.id)).toEqual({
        ...project,
        ...projectFields(fields),
        imageCount: 0,
        zipCount: 0,
        unreadableFields: [],
        coverPath: null,
      });
    });

    test('an image and its checks come back exactly', async () => {
      const image = imageRecord(id, 'a', {
        frame: tinyFrame([-5.015625, 20, 150]),
        fix: {lat: 48.137154123, lon: -11.5, accuracyM: 0, takenAt: 0},
      });
      const check = {path: 'p', sizeBytes: 123, crc32: 0xffffffff};
      const note = {notes: AWKWARD, tags: ['fuse']};
      await stores.images.add(image, {folder: 'images/a', checks: [check]});
      await stores.images.annotate('a', note);
      const {images, checks} = await stores.zips.readRows(id);
      expect(images).toEqual([{...image, ...note, number: 1}]);
      expect(images[0]).toMatchObject({minC: -5.015625, maxC: null});
      expect([...checks]).toEqual([['p', check]]);
    });

    test('numbers images in capture order, for good', async () => {
      await race(add('c'), add('b'), add('a'));
      await stores.images.remove('b');
      const images = await listImages();
      expect(images).toMatchObject([
        {id: 'c', number: 1},
        {id: 'a', number: 3},
      ]);
      expect(await stores.images.find(image => image.id === 'a')).toEqual([
        images[1],
      ]);
      expect(await stores.projects.list('active')).toMatchObject([
        {imageCount: 2, coverPath: 'images/a/thermal.png'},
      ]);
    });

    test('racing calls cannot pass the limit on active projects', async () => {
      expect(await race(create(), create())).toEqual(['done', 'project_limit']);
      await stores.projects.setStatus(id, 'archived');
      expect(
        await race(create(), stores.projects.setStatus(id, 'active')),
      ).toEqual(['done', 'project_limit']);
      expect(await stores.projects.list('active')).toHaveLength(2);
    });

    test('racing calls cannot pass the limit on images', async () => {
      await race(add('a'), add('b'), add('c'), add('d'));
      expect(await race(add('e'), add('f'))).toEqual(['done', 'image_limit']);
      await stores.images.remove('a');
      expect(await add('g')).toMatchObject({image: {number: 6}, imageCount: 5});
    });

    test('an archived project takes no image', async () => {
      await stores.projects.setStatus(id, 'archived');
      expect(await outcomeOf(add('a'))).toBe('project_archived');
    });

    test('no read sees a write that is then rolled back', async () => {
      const twice = {path: 'p', sizeBytes: 1, crc32: 1};
      let outcome;
      outcomeOf(add('a', [twice, twice])).then(result => (outcome = result));
      while (!outcome) {
        expect(await listImages()).toEqual([]);
      }
      expect(outcome).not.toBe('done');
    });

    test('lists ZIPs, the latest first', async () => {
      await race(addZip('y'), addZip('z'));
      expect(await stores.zips.list(id)).toMatchObject([
        {id: 'z', sizeBytes: 4e9},
        {id: 'y'},
      ]);
      expect(await stores.projects.get(id)).toMatchObject({zipCount: 2});
    });

    test('a folder is kept exactly while a row owns it', async () => {
      const fill = (folder, storeRow) =>
        stores.housekeeper.fill(folder, async () => {
          files.contents.set(`${folder}/f`, new Uint8Array(1));
          await storeRow();
        });
      const adjust = folder =>
        fill(folder, () =>
          stores.images.setRendition('a', {
            rendition: pick(imageRecord(id, 'a'), RENDITION_FIELDS),
            folder,
            checks: [],
          }),
        );
      await fill('images/a', () => add('a'));
      await fill('images/b', async () => {});
      await adjust('images/a/1');
      await adjust('images/a/2');
      await fill('exports/z', () => addZip('z'));
      expect(storedPaths(files)).toEqual([
        'exports/z/f',
        'images/a/2/f',
        'images/a/f',
      ]);
      await stores.projects.remove(id);
      expect(storedPaths(files)).toEqual([]);
    });

    test('a real SQLITE_FULL rolls back, and the write succeeds once there is room', async () => {
      await add('a');
      const annotate = () =>
        stores.images.annotate('a', {notes: '🔥'.repeat(2000), tags: []});
      const before = await stores.zips.readRows(id);
      await driver.execute('VACUUM');
      await driver.execute(
        `PRAGMA max_page_count = ${await pragma('page_count')}`,
      );
      await expect(annotate()).rejects.toMatchObject({
        code: 'storage_full',
        message: 'Not enough storage',
      });
      expect(await stores.zips.readRows(id)).toEqual(before);
      await driver.execute('PRAGMA max_page_count = 100000');
      await annotate();
      expect((await listImages())[0].notes).toHaveLength(4000);
    });

    test('a database from a newer version is refused and kept', async () => {
      await driver.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
      expect(await outcomeOf(reopen())).toBe('database_newer');
      expect(await pragma('user_version')).toBe(MIGRATIONS.length + 1);
      expect(await driver.execute('SELECT id FROM projects')).toEqual([{id}]);
    });
  });
