import './testing/mocks';
import {readdirSync} from 'node:fs';
import {describeSqlContract} from '../testing/sqlContract';
import {openDatabase} from './database';
import {ROOT} from './folder';
import {onPhone} from './testing/phone';

onPhone('android');

describeSqlContract('op-sqlite', openDatabase);

test('the database is in the folder that is kept out of backups', async () => {
  await (await openDatabase()).close();
  expect(readdirSync(ROOT)).toEqual(['inspections.db']);
});
