import {isStorageFull} from '../errors';
import type {Query} from './database';
import type {Housekeeper} from './housekeeper';
import {readProject} from './projectRows';

const removeLastImage = async (query: Query, id: string): Promise<boolean> => {
  const [{last}] = await query(
    'SELECT max(sequence) AS last FROM images WHERE projectId = ?',
    [id],
  );
  await query('DELETE FROM images WHERE sequence = ?', [last]);
  return last !== null;
};

/**
 * All at once, if there is room for that. On a full disk images go first, one
 * by one, until their files have made room for the rest.
 */
export const removeProject = async (
  housekeeper: Housekeeper,
  id: string,
): Promise<void> => {
  try {
    await housekeeper.discard(async query => {
      await readProject(query, id);
      await query('DELETE FROM projects WHERE id = ?', [id]);
    });
  } catch (error) {
    const hasMadeRoom =
      isStorageFull(error) &&
      (await housekeeper.discard(query => removeLastImage(query, id)));
    if (!hasMadeRoom) {
      throw error;
    }
    await removeProject(housekeeper, id);
  }
};
