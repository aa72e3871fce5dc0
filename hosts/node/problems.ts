import {messageOf} from '../../core/errors';

/** Says that something was left out. The rest goes on, and the command exits with 1. */
export const reportProblem = (line: string): void => {
  console.error(line);
  process.exitCode = 1;
};

/** Passes an error on, with what it concerns before its cause. */
export const explainedBy =
  (subject: string) =>
  (error: unknown): never => {
    throw new Error(`${subject}: ${messageOf(error)}`, {cause: error});
  };
