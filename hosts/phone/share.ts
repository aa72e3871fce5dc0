import {exists} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {absolute, fileUri} from './folder';

/** How long to wait for the share sheet to report that it cannot open. */
const OPENING_MS = 1000;

/**
 * Does not wait for the user: Android may call a good share cancelled, or never
 * report on it at all.
 */
export const share = async (path: string): Promise<void> => {
  if (!(await exists(absolute(path)))) {
    throw new Error('The file is no longer on this phone.');
  }
  await Promise.race([
    Share.open({
      url: fileUri(path),
      type: 'application/zip',
      failOnCancel: false,
    }),
    new Promise<void>(resolve => setTimeout(resolve, OPENING_MS)),
  ]);
};
