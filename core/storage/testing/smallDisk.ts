import {statSync} from 'node:fs';
import sumBy from 'lodash-es/sumBy';
import {openSqlite} from '../../../hosts/node/sqlite';
import {storageFull} from '../../errors';
import {MemoryFiles} from './memoryFiles';

const sizeOf = file => statSync(file, {throwIfNoEntry: false})?.size ?? 0;

/** A disk of fixed size, which files share with a real database and its journal. */
export const smallDisk = async databaseFile => {
  const files = new MemoryFiles();
  const driver = await openSqlite(databaseFile);
  let capacity = Infinity;

  // Pages that a transaction has added reach the file only when it commits.
  const databaseBytes = async () =>
    (await driver.execute('PRAGMA page_count'))[0].page_count * 4096;
  const used = async () =>
    sumBy([...files.contents.values()], 'length') +
    (await databaseBytes()) +
    sizeOf(`${databaseFile}-journal`);

  const execute = async (sql, params) => {
    const rows = await driver.execute(sql, params);
    if (!/^(SELECT|PRAGMA|BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      const journalOfVacuum = sql === 'VACUUM' ? await databaseBytes() : 0;
      if ((await used()) + journalOfVacuum > capacity) {
        throw new Error('database or disk is full');
      }
    }
    return rows;
  };

  const create = files.create.bind(files);
  files.create = async path => {
    const writer = await create(path);
    const write = async (bytes, position) => {
      if ((await used()) + bytes.length > capacity) {
        throw storageFull();
      }
      await writer.write(bytes, position);
    };
    return {...writer, write};
  };

  return {
    files,
    openDatabase: async () => ({execute, close: async () => {}}),
    /** As when other apps take, or give up, all the rest. */
    leaveFree: async bytes => {
      capacity = (await used()) + bytes;
    },
  };
};
