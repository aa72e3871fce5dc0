import path from 'node:path';
import {MemoryFiles} from '../../core/storage/testing/memoryFiles';
import {describeFilesContract} from '../testing/filesContract';
import {describeSqlContract} from '../testing/sqlContract';
import {createFiles} from './files';
import {openSqlite} from './sqlite';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();

describeFilesContract('Node', () => createFiles(newFolder()));
describeFilesContract('memory', () => new MemoryFiles());

describeSqlContract('better-sqlite3 on a file', () =>
  openSqlite(path.join(newFolder(), 'test.db')),
);
describeSqlContract('better-sqlite3 in memory', () => openSqlite(':memory:'));
