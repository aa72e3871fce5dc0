import {AppError} from '../errors';
import {checked} from '../model/checked';
import type {Limits} from '../model/edition';
import {atProjectLimit, projectLimitMessage} from '../model/edition';
import type {
  Project,
  ProjectContents,
  ProjectFields,
  ProjectStatus,
  ProjectSummary,
} from '../model/project';
import {projectSchema} from '../model/projectSchema';
import {newId, timestamp} from '../model/stamps';
import type {Database, Query} from './database';
import type {SqlRow} from './sql';
import {found, whole} from './table';
import {PROJECTS} from './tables';

export interface ProjectStore {
  /** The latest change first. Without a status, all of them. */
  list(status?: ProjectStatus): Promise<ProjectSummary[]>;
  get(id: string): Promise<ProjectSummary>;
  getContents(id: string): Promise<ProjectContents>;
  create(fields: ProjectFields): Promise<Project>;
  update(id: string, fields: ProjectFields): Promise<void>;
  setStatus(id: string, status: ProjectStatus): Promise<void>;
  remove(id: string): Promise<void>;
}

const OWN_IMAGES = 'FROM images WHERE projectId = projects.id';

const SUMMARIES = `SELECT *,
  (SELECT count(*) ${OWN_IMAGES}) AS imageCount,
  (SELECT thermalPngPath ${OWN_IMAGES} ORDER BY sequence DESC LIMIT 1) AS coverPath
  FROM projects`;

const CONTENTS = `SELECT
  (SELECT count(*) ${OWN_IMAGES}) AS imageCount,
  (SELECT count(*) ${OWN_IMAGES} AND NOT EXISTS
    (SELECT 1 FROM exportedImages WHERE imageId = images.id)) AS unexportedCount,
  (SELECT count(*) FROM exports WHERE projectId = projects.id) AS zipCount
  FROM projects WHERE id = ?`;

const fieldsSchema = projectSchema();

const toSummary = (row: SqlRow): ProjectSummary => ({
  ...whole(PROJECTS.read(row)),
  imageCount: row.imageCount as number,
  coverPath: row.coverPath as string | null,
});

export const readProject = async (
  query: Query,
  id: string,
): Promise<ProjectSummary> =>
  toSummary(
    found('project', await query<SqlRow>(`${SUMMARIES} WHERE id = ?`, [id])),
  );

const nextRevision = async (query: Query): Promise<number> => {
  const [{revision}] = await query<{revision: number}>(
    'SELECT coalesce(max(revision), 0) + 1 AS revision FROM projects',
  );
  return revision;
};

/** Dates a change to a project or to one of its images. */
export const markChanged = async (query: Query, id: string): Promise<void> =>
  PROJECTS.update(
    query,
    id,
    {updatedAt: timestamp()},
    {revision: await nextRevision(query)},
  );

export const createProjectStore = (
  database: Database,
  limits: Limits,
): ProjectStore => {
  const assertFreeSlot = async (query: Query) => {
    const [{active}] = await query<{active: number}>(
      "SELECT count(*) AS active FROM projects WHERE status = 'active'",
    );
    if (atProjectLimit(active, limits)) {
      throw new AppError('project_limit', projectLimitMessage(limits));
    }
  };

  return {
    list: status =>
      database.run(async query =>
        (
          await query<SqlRow>(
            `${SUMMARIES} WHERE status = coalesce(?, status) ORDER BY revision DESC`,
            [status ?? null],
          )
        ).map(toSummary),
      ),
    get: id => database.run(query => readProject(query, id)),
    getContents: id =>
      database.run(async query =>
        found('project', await query<ProjectContents>(CONTENTS, [id])),
      ),
    create: fields =>
      database.transact(async query => {
        const now = timestamp();
        const project: Project = {
          id: newId(),
          status: 'active',
          ...checked(fieldsSchema, fields),
          createdAt: now,
          updatedAt: now,
        };
        await assertFreeSlot(query);
        const revision = await nextRevision(query);
        await PROJECTS.insert(query, project, {revision});
        return project;
      }),
    update: (id, fields) =>
      database.transact(async query => {
        await readProject(query, id);
        await PROJECTS.update(query, id, checked(fieldsSchema, fields));
        await markChanged(query, id);
      }),
    setStatus: (id, status) =>
      database.transact(async query => {
        const project = await readProject(query, id);
        if (status === 'active' && project.status !== 'active') {
          await assertFreeSlot(query);
        }
        await PROJECTS.update(query, id, {status});
      }),
    remove: id =>
      database.transact(async query => {
        await readProject(query, id);
        await query('DELETE FROM projects WHERE id = ?', [id]);
      }),
  };
};
