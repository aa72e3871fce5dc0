import {Mutex} from 'async-mutex';
import {AppError} from '../errors';
import type {Files} from './files';
import type {LeftoverStore} from './leftoverStore';
import {newId} from '../model/stamps';
import {writeFile} from './writeFile';

// For files being written. Only names that were made here are cleared: on a
// desktop, the app's folder may be one in which the user has a tmp of their own.
const SCRATCH = 'tmp';
const SCRATCH_NAME = /^inspection-[-0-9a-f]{36}\.part$/;

// Deleting a row takes room for SQLite's journal. This file holds that room
// back, so that the user of a full disk can still delete something.
const RESERVE_FOLDER = 'reserve';
const RESERVE_NAME = 'room';
const RESERVE_PATH = `${RESERVE_FOLDER}/${RESERVE_NAME}`;
const RESERVE_BYTES = 512 * 1024;

// Tidying that fails is done by a later sweep. It must neither fail an action
// that succeeded, nor hide the error of one that did not.
const leaveForLater = () => {};

/**
 * Keeps folders and rows in step. It removes only folders that the database
 * lists as leftovers, never those that it merely does not know: a database
 * that was lost, emptied or restored from a backup thus costs no image file.
 */
export class Housekeeper {
  private readonly turn = new Mutex();

  constructor(
    private readonly files: Files,
    private readonly leftovers: LeftoverStore,
  ) {}

  /**
   * Runs a job while no other changes files. An export thus sees one state of
   * its project, and a sweep never meets a folder that is still being filled.
   */
  exclusively<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(job);
  }

  /** Clears what an interrupted run left behind. */
  async start(): Promise<void> {
    const names = await this.files.list(SCRATCH).catch(() => []);
    for (const name of names.filter(each => SCRATCH_NAME.test(each))) {
      await this.files.remove(`${SCRATCH}/${name}`).catch(leaveForLater);
    }
    await this.sweep();
    await this.keepReserve();
  }

  /**
   * Runs a job that writes into a new folder and then adds the row that owns
   * it. The folder stays only if that row did. The database decides, not the
   * job's result, because a COMMIT can report a failure and still have landed.
   */
  async fill<Result>(
    folder: string,
    job: () => Promise<Result>,
  ): Promise<Result> {
    try {
      await this.leftovers.add(folder);
      return await job();
    } finally {
      await this.sweep();
    }
  }

  /** Removes rows, and then the folders that they owned. */
  async discard(removeRows: () => Promise<void>): Promise<void> {
    try {
      await removeRows().catch(async error => {
        if (!(error instanceof AppError && error.code === 'storage_full')) {
          throw error;
        }
        await this.files.remove(RESERVE_PATH);
        await removeRows();
      });
    } finally {
      await this.sweep();
      await this.keepReserve();
    }
  }

  /** Runs a job with a path that is removed afterwards. */
  async withScratchFile<Result>(
    job: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const path = `${SCRATCH}/inspection-${newId()}.part`;
    try {
      return await job(path);
    } finally {
      await this.files.remove(path).catch(leaveForLater);
    }
  }

  private async sweep(): Promise<void> {
    const removed: string[] = [];
    for (const folder of await this.leftovers.list().catch(() => [])) {
      await this.files
        .remove(folder)
        .then(() => removed.push(folder), leaveForLater);
    }
    if (removed.length > 0) {
      await this.leftovers.forget(removed).catch(leaveForLater);
    }
  }

  private async keepReserve(): Promise<void> {
    const {files} = this;
    try {
      if (!(await files.list(RESERVE_FOLDER)).includes(RESERVE_NAME)) {
        await this.withScratchFile(async path => {
          await writeFile(files, path, new Uint8Array(RESERVE_BYTES));
          await files.move(path, RESERVE_PATH);
        });
      }
    } catch {
      // There is no room to hold back now. Each start and deletion tries again.
    }
  }
}
