import {storageFull} from '../../errors';

export const FAULTS = [
  'an error',
  'an error reported after the step took effect',
  'a full disk',
  'a stop with no clean-up',
];
const [ERROR, LATE_ERROR, FULL_DISK, STOP] = FAULTS;

const NEEDS_ROOM = /^(create|write|finish|INSERT|UPDATE|DELETE|COMMIT)/;

const ONLY_READS = /^(read|sizeOf|list|SELECT|PRAGMA)/;

/** Whether a fault at a step does what no other fault or step does. */
export const isOwnCase = (fault, step) =>
  fault === ERROR ||
  (fault === FULL_DISK ? NEEDS_ROOM.test(step) : !ONLY_READS.test(step));

/** Wraps `MemoryFiles` and a driver, so that any one of their steps can fail. */
export const withFaults = (files, driver) => {
  let plan;
  let steps = [];

  const endTransaction = () => driver.execute('ROLLBACK').catch(() => {});

  const step = async (name, act, actPartly = async () => {}) => {
    const index = steps.push(name) - 1;
    const reached = plan && index >= plan.at;
    if (reached && plan.fault === FULL_DISK && NEEDS_ROOM.test(name)) {
      await actPartly();
      throw /^[A-Z]/.test(name)
        ? new Error('database or disk is full')
        : storageFull();
    }
    if (reached && plan.fault === STOP) {
      if (index === plan.at) {
        await actPartly();
      }
      throw new Error('stopped');
    }
    if (index === plan?.at && plan.fault === LATE_ERROR) {
      await act();
    }
    if (index === plan?.at && [ERROR, LATE_ERROR].includes(plan.fault)) {
      throw new Error('disk I/O error');
    }
    return act();
  };

  const plain =
    name =>
    (...args) =>
      step(name, () => files[name](...args));
  const create = async path => {
    const writer = await plain('create')(path);
    return {
      write: (bytes, at) =>
        step(
          'write',
          () => writer.write(bytes, at),
          () => writer.write(bytes.subarray(0, bytes.length >> 1), at),
        ),
      finish: () => step('finish', writer.finish),
      abandon: writer.abandon,
    };
  };
  // SQLite itself rolls back when the disk is full, and after a crash.
  const execute = (sql, params) =>
    step(sql, () => driver.execute(sql, params), endTransaction);

  return {
    host: {
      files: {
        create,
        read: plain('read'),
        readPart: plain('readPart'),
        sizeOf: plain('sizeOf'),
        remove: plain('remove'),
        list: plain('list'),
      },
      openDatabase: async () => ({execute, close: async () => {}}),
    },
    /** Counts steps from now. With `{fault, at}`, fails from the step `at`. */
    arm: next => {
      plan = next;
      steps = [];
    },
    steps: () => steps,
    /** Ends the fault. After a stop, what was not flushed is gone. */
    recover: async () => {
      if (plan?.fault === STOP) {
        await endTransaction();
        files.loseUnflushed();
      }
      plan = undefined;
    },
  };
};
