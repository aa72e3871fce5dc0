export type AppErrorCode =
  | 'storage_full'
  | 'project_limit'
  | 'image_limit'
  | 'project_archived'
  | 'not_found'
  | 'image_unreadable'
  | 'invalid_input'
  | 'not_adjustable'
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

export const zipTooLarge = (limit: string): AppError =>
  new AppError(
    'export_too_large',
    `This is too much to export: a ZIP holds at most ${limit}.`,
  );

export const isStorageFull = (error: unknown): boolean =>
  error instanceof AppError && error.code === 'storage_full';

export const messageOf = (error: unknown): string =>
  (error as Partial<Error> | undefined)?.message ?? String(error);

/** The database cannot be relied on, though the image files may be whole. */
export const isDatabaseFailure = (error: unknown): boolean =>
  error instanceof AppError && error.code.startsWith('database_');

/** An error's message, ending in one full stop. */
export const asSentence = (error: unknown): string =>
  `${messageOf(error).replace(/\.$/, '')}.`;
