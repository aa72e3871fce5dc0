import type {Files} from './files';

/** Writes a whole file, and resolves once it is flushed to disk. */
export const writeFile = async (
  files: Files,
  path: string,
  bytes: Uint8Array,
): Promise<void> => {
  const writer = await files.create(path);
  try {
    await writer.write(bytes, 0);
  } catch (error) {
    await writer.abandon();
    throw error;
  }
  await writer.finish();
};
