import {objectUrlFor} from './objectUrls';
import {nameOf} from './opfs';

/** A browser's share sheet is a download. */
export const share = async (path: string): Promise<void> => {
  const href = await objectUrlFor(path);
  const download = nameOf(path);
  if (!href) {
    throw new Error(`${download} is no longer stored.`);
  }
  Object.assign(document.createElement('a'), {href, download}).click();
};
