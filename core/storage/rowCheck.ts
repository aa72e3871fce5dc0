// SQLite cannot tell that a flipped bit has turned 4.06 into 16.25. So each
// image's row holds a check of all its columns but those that the user types.
import {strToU8} from 'fflate';
import {crc32} from '../crc32';
import type {Query} from './database';
import type {SqlRow} from './sql';

const UNCHECKED = ['notes', 'tagsJson', 'rowCheck'];

/** "54:1c291ca3". It says how many columns it covers, since migrations append more. */
const checkOf = (row: SqlRow, columnCount?: number): string => {
  const values = Object.keys(row)
    .filter(name => !UNCHECKED.includes(name))
    .slice(0, columnCount)
    .map(name => row[name]);
  const crc = crc32(strToU8(JSON.stringify(values)));
  return `${values.length}:${crc.toString(16)}`;
};

/** Needs the whole row. A row from before database 3 passes until it gets its check. */
export const passesRowCheck = (row: SqlRow): boolean =>
  row.rowCheck === null ||
  row.rowCheck === checkOf(row, parseInt(String(row.rowCheck), 10));

/** Must follow every write to an image's checked columns, or the row reads as damaged. */
export const writeRowCheck = async (
  query: Query,
  id: string,
): Promise<void> => {
  const [row] = await query('SELECT * FROM images WHERE id = ?', [id]);
  await query('UPDATE images SET rowCheck = ? WHERE id = ?', [
    checkOf(row),
    id,
  ]);
};
