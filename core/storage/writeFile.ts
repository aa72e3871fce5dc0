import type {Files, FileWriter} from './files';

/** Makes a file of what `write` writes, and resolves once it is flushed to disk. */
export const fillFile = async <Result>(
  files: Files,
  path: string,
  write: (writer: FileWriter) => Promise<Result>,
): Promise<Result> => {
  const writer = await files.create(path);
  const result = await write(writer).catch(async error => {
    await writer.abandon();
    throw error;
  });
  await writer.finish();
  return result;
};

export const writeFile = (
  files: Files,
  path: string,
  bytes: Uint8Array,
): Promise<void> => fillFile(files, path, writer => writer.write(bytes, 0));
