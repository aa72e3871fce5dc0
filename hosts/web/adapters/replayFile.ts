import type {SourceFile} from '../../../core/camera/sourceFile';

/** A JPEG of the `--replay` folder. */
export interface ListedFile extends Omit<SourceFile, 'read'> {
  url: string;
}

export const toReplayFile = ({name, size, url}: ListedFile): SourceFile => ({
  name,
  size,
  read: async () => {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return new Uint8Array(await response.arrayBuffer());
  },
});
