import type {ListedFile} from 'virtual:served';
import type {SourceFile} from '../../../core/camera/sourceFile';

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
