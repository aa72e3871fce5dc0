import isEqual from 'lodash-es/isEqual';
import {AppError} from '../errors';
import {checked} from '../model/checked';
import type {Limits} from '../model/edition';
import {atProjectLimit, projectLimitMessage} from '../model/edition';
import type {
  Project,
  ProjectFields,
  ProjectStatus,
  ProjectSummary,
} from '../model/project';
import {radiometryAfterEdit} from '../model/project';
import {conclusionSchema, projectSchema} from '../model/projectSchema';
import {newId, timestamp} from '../model/stamps';
import type {Radiometry} from '../thermal/radiometry';
import type {Database, Query} from './database';
import type {Housekeeper} from './housekeeper';
import {
  IS_DELETED,
  markChanged,
  readProject,
  SUMMARIES,
  toSummary,
} from './projectRows';
import {PROJECTS} from './tables';

const fieldsSchema = projectSchema();

/** Matches the given status, or any for null. A damaged status counts as active. */
const HAS_STATUS = "(status = 'archived') = (coalesce(?, status) = 'archived')";

export class ProjectStore {
  constructor(
    private readonly database: Database,
    private readonly housekeeper: Housekeeper,
    private readonly limits: Limits,
  ) {}

  /** The latest change first. Without a status, all of them. */
  list(status?: ProjectStatus): Promise<ProjectSummary[]> {
    return this.database.run(async query => {
      const sql = `${SUMMARIES} WHERE ${HAS_STATUS} ORDER BY revision DESC`;
      return (await query(sql, [status ?? null])).map(toSummary);
    });
  }

  get(id: string): Promise<ProjectSummary> {
    return this.database.run(query => readProject(query, id));
  }

  create(fields: ProjectFields): Promise<ProjectSummary> {
    return this.database.transact(async query => {
      const now = timestamp();
      const project: Project = {
        id: newId(),
        status: 'active',
        ...checked(fieldsSchema, fields),
        liveRadiometry: null,
        createdAt: now,
        updatedAt: now,
      };
      await this.assertFreeSlot(query);
      await PROJECTS.insert(query, project, {revision: 0});
      await markChanged(query, project.id);
      return readProject(query, project.id);
    });
  }

  /** Saves the editor's form, which does not hold the conclusion. It also mends a damaged row. */
  update(id: string, typed: ProjectFields): Promise<void> {
    return this.database.transact(async query => {
      const stored = await readProject(query, id);
      const fields = checked(fieldsSchema, typed);
      const project = {
        ...stored,
        ...fields,
        conclusion: stored.conclusion,
        ...radiometryAfterEdit(stored, fields.defaultRadiometry),
      };
      if (!isEqual(project, stored) || stored.unreadableFields.length > 0) {
        await PROJECTS.update(query, id, project);
        await markChanged(query, id);
      }
    });
  }

  setConclusion(id: string, conclusion: string): Promise<void> {
    return this.database.transact(async query => {
      const change = checked(conclusionSchema, {conclusion});
      if (await PROJECTS.update(query, id, change)) {
        await markChanged(query, id);
      }
    });
  }

  /** Each value stays in force until it is set again, here or by `update`. */
  setLiveRadiometry(id: string, liveRadiometry: Radiometry): Promise<void> {
    return this.database.transact(async query => {
      await PROJECTS.update(query, id, {liveRadiometry});
    });
  }

  setStatus(id: string, status: ProjectStatus): Promise<void> {
    return this.database.transact(async query => {
      const project = await readProject(query, id);
      if (status === 'active' && project.status !== 'active') {
        await this.assertFreeSlot(query);
      }
      await PROJECTS.update(query, id, {status});
    });
  }

  remove(id: string): Promise<void> {
    return this.housekeeper.discard(async query => {
      await readProject(query, id);
      await query(`UPDATE projects SET ${IS_DELETED} WHERE id = ?`, [id]);
    });
  }

  private async assertFreeSlot(query: Query): Promise<void> {
    const [{active}] = await query<{active: number}>(
      `SELECT count(*) AS active FROM (${SUMMARIES}) WHERE ${HAS_STATUS}`,
      ['active'],
    );
    if (atProjectLimit(active, this.limits)) {
      throw new AppError('project_limit', projectLimitMessage(this.limits));
    }
  }
}
