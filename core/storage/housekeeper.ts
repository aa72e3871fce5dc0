import {Mutex} from 'async-mutex';
import difference from 'lodash-es/difference';
import type {Database, Query} from './database';
import type {Files} from './files';
import {listImageFolders, listOldZipDrafts, RESCUE_FOLDER} from './folders';
import {IS_DELETED} from './projectRows';
import {freeingReserveIfFull, keepReserve} from './reserve';
import {addMissingRowChecks} from './rowUpgrades';

/** One image's or ZIP's folder. A damaged row may name any other, such as "images". */
const OWNED_FOLDER = /^(images|exports)(\/[-\w]+){1,2}$/;

// Tidying that fails is done by a later sweep. It must neither fail an action
// that succeeded, nor hide the error of one that did not.
const leaveForLater = () => {};

/**
 * Keeps folders and rows in step. The database lists a folder as a leftover
 * from before its first file is written until its row is added, and again once
 * that row is gone. Only those are removed, never one that is merely unknown:
 * a database that was lost, emptied or restored thus costs no image file.
 */
export class Housekeeper {
  private readonly turn = new Mutex();

  constructor(
    private readonly files: Files,
    private readonly database: Database,
  ) {}

  /**
   * Runs a job while no other changes files. An export thus sees one state of
   * its project, and a sweep never meets a folder that is still being filled.
   */
  exclusively<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(job);
  }

  /** Clears what an interrupted run left behind, and ends an upgrade. */
  async start(): Promise<void> {
    for (const draft of await listOldZipDrafts(this.files).catch(() => [])) {
      await this.files.remove(draft).catch(leaveForLater);
    }
    await this.finishDeleting();
    // Row checks take room too, so they wait until the reserve is whole.
    if (await keepReserve(this.files)) {
      await addMissingRowChecks(this.database).catch(leaveForLater);
    }
  }

  /**
   * Runs a job that writes into a new folder and then stores the row that owns
   * it. The folder stays only if that row did. The database decides, not the
   * job's result, because a COMMIT can report a failure and still have landed.
   */
  async fill<Result>(
    folder: string,
    job: () => Promise<Result>,
  ): Promise<Result> {
    try {
      await this.database.transact(query =>
        query('INSERT INTO leftovers VALUES (?)', [folder]),
      );
      return await job();
    } finally {
      await this.sweep();
    }
  }

  /** Deletes rows in one transaction, and then the folders that they owned. */
  discard(removeRows: (query: Query) => Promise<void>): Promise<void> {
    return this.exclusively(async () => {
      try {
        await freeingReserveIfFull(this.files, () =>
          this.database.transact(removeRows),
        );
      } finally {
        await this.finishDeleting();
        await keepReserve(this.files);
      }
    });
  }

  /** Removes the folders that are listed as leftovers. */
  async sweep(): Promise<void> {
    const removed = await this.removeFoldersIn('leftovers');
    if (removed.length > 0) {
      await this.database
        .transact(query =>
          query(
            'DELETE FROM leftovers WHERE folder IN (SELECT value FROM json_each(?))',
            [JSON.stringify(removed)],
          ),
        )
        .catch(leaveForLater);
    }
  }

  /** The images that are on disk but in no project, as after a database was lost. */
  countStrandedImages(): Promise<number> {
    return this.exclusively(async () => {
      const known = [
        ...(await this.foldersIn(
          'images JOIN projects ON projects.id = projectId',
        )),
        ...(await this.foldersIn('leftovers')),
      ];
      return difference(await listImageFolders(this.files), known).length;
    });
  }

  private async finishDeleting(): Promise<void> {
    // A rescue ZIP holds a copy of whatever was deleted.
    await this.files.remove(RESCUE_FOLDER).catch(leaveForLater);
    await this.purgeDeletedProjects().catch(leaveForLater);
    await this.sweep();
  }

  /** A deleted project's files go before its rows, to make room for SQLite's journal. */
  private async purgeDeletedProjects(): Promise<void> {
    const deleted = `projects WHERE ${IS_DELETED}`;
    for (const table of ['images', 'exports']) {
      await this.removeFoldersIn(
        `${table} WHERE projectId IN (SELECT id FROM ${deleted})`,
      );
    }
    await this.database.transact(query => query(`DELETE FROM ${deleted}`));
  }

  /** Resolves to the folders that are now gone. */
  private async removeFoldersIn(source: string): Promise<string[]> {
    const removed: string[] = [];
    for (const folder of await this.foldersIn(source).catch(() => [])) {
      if (OWNED_FOLDER.test(folder)) {
        await this.files
          .remove(folder)
          .then(() => removed.push(folder), leaveForLater);
      }
    }
    return removed;
  }

  private async foldersIn(source: string): Promise<string[]> {
    const rows = await this.database.run(query =>
      query<{folder: string}>(`SELECT folder FROM ${source}`),
    );
    return rows.map(({folder}) => folder);
  }
}
