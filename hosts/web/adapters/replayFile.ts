import type {ReplayFile} from '../../../core/camera/replayCamera';
import type {ListedFile} from 'virtual:served';

export const toReplayFile = ({name, size, url}: ListedFile): ReplayFile => ({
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
