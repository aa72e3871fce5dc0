// What a migration leaves to do in each image's row. A transaction needs room
// for all that it rewrites, so this is done a few rows at a time, and goes on
// at the next start if it is cut short.
import chunk from 'lodash-es/chunk';
import type {Database, Query} from './database';
import {writeRowCheck} from './rowCheck';

const ROWS_AT_ONCE = 25;

const upgradeRows = async (
  database: Database,
  condition: string,
  upgrade: (query: Query, id: string) => Promise<unknown>,
): Promise<void> => {
  const rows = await database.run(query =>
    query<{id: string}>(`SELECT id FROM images WHERE ${condition}`),
  );
  for (const some of chunk(rows, ROWS_AT_ONCE)) {
    await database.transact(async query => {
      for (const {id} of some) {
        await upgrade(query, id);
      }
    });
  }
};

/** An image of database 1 keeps the number that it showed, and its linear scale. */
export const numberOldImages = (database: Database): Promise<void> =>
  upgradeRows(database, "number = 0 AND scaleStopsCJson = '[]'", (query, id) =>
    query(
      `UPDATE images SET
        scaleStopsCJson = json_array(scaleLowC, scaleHighC),
        number = (SELECT count(*) FROM images AS earlier
          WHERE earlier.projectId = images.projectId
          AND earlier.sequence <= images.sequence)
        WHERE id = ?`,
      [id],
    ),
  );

/** Images stored before database 3 have no row check. */
export const addMissingRowChecks = (database: Database): Promise<void> =>
  upgradeRows(database, 'rowCheck IS NULL', writeRowCheck);
