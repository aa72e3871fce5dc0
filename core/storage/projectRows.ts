import type {Project, ProjectSummary} from '../model/project';
import {blankProject, shownName} from '../model/projectSchema';
import {timestamp} from '../model/stamps';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import type {Query} from './database';
import type {SqlRow} from './sql';
import {found} from './table';
import {PROJECTS} from './tables';

const OWN_IMAGES = 'FROM images WHERE projectId = projects.id';

/**
 * Deleting a project only marks its row, which fits on a full disk however many
 * images it has. The housekeeper then removes it, and no summary shows it meanwhile.
 */
export const IS_DELETED = "status = 'deleted'";

export const SUMMARIES = `SELECT *,
  (SELECT count(*) ${OWN_IMAGES}) AS imageCount,
  (SELECT count(*) FROM exports WHERE projectId = projects.id) AS zipCount,
  (SELECT iif(mode = 'visual', visualJpgPath, thermalPngPath) ${OWN_IMAGES}
    ORDER BY sequence DESC LIMIT 1) AS coverPath
  FROM (SELECT * FROM projects WHERE NOT ${IS_DELETED}) AS projects`;

/** Stands in for the fields that damage has cost, so that the images can be reached. */
const placeholder = (): Project => ({
  ...blankProject(FACTORY_RADIOMETRY),
  id: '',
  name: 'Damaged project',
  status: 'active',
  liveRadiometry: null,
  createdAt: timestamp(),
  updatedAt: timestamp(),
});

export const toSummary = (row: SqlRow): ProjectSummary => {
  const {fields, unreadable} = PROJECTS.read(row);
  const project = (
    unreadable.length > 0 ? {...placeholder(), ...fields} : fields
  ) as Project;
  return {
    ...project,
    name: shownName(project.name),
    unreadableFields: unreadable,
    imageCount: row.imageCount as number,
    zipCount: row.zipCount as number,
    coverPath: row.coverPath as string | null,
  };
};

export const readProject = async (
  query: Query,
  id: string,
): Promise<ProjectSummary> =>
  toSummary(found('project', await query(`${SUMMARIES} WHERE id = ?`, [id])));

/** Dates a change to a project or to one of its images, which puts it first in the list. */
export const markChanged = async (query: Query, id: string): Promise<void> => {
  await query(
    `UPDATE projects SET updatedAt = ?,
      revision = (SELECT max(revision) + 1 FROM projects) WHERE id = ?`,
    [timestamp(), id],
  );
};

export const takeImageNumber = async (
  query: Query,
  id: string,
): Promise<number> => {
  const [{number}] = await query<{number: number}>(
    `UPDATE projects SET lastImageNumber = lastImageNumber + 1 WHERE id = ?
      RETURNING lastImageNumber AS number`,
    [id],
  );
  return number;
};
