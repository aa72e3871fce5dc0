import {messageOf} from '../../core/errors';

/** Where the command's lines go. */
export interface Reporter {
  saved(line: string): void;
  /** Something was left out, and the rest goes on. */
  problem(line: string): void;
}

/** Passes an error on, with what it concerns before its cause. */
export const explainedBy =
  (subject: string) =>
  (error: unknown): never => {
    throw new Error(`${subject}: ${messageOf(error)}`, {cause: error});
  };
