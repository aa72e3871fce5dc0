export type AppErrorCode =
  | 'storage_full'
  | 'project_limit'
  | 'image_limit'
  | 'project_archived'
  | 'not_found'
  | 'invalid_input'
  | 'database_newer'
  | 'database_unreadable'
  | 'export_too_large';

/** A failure that the app expects. Its message is written for the user. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export const storageFull = (): AppError =>
  new AppError('storage_full', 'Not enough storage');

export const messageOf = (error: unknown): string =>
  (error as Partial<Error> | undefined)?.message ?? String(error);
