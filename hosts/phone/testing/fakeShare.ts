// react-native-share, after its ShareFile.java, RNShareImpl.java and RNShare.mm.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from '../../../testing/needs';
import {DOCUMENTS, Platform} from './phone';

/** The folder that the app's own resource lets Android's provider serve. */
const PROVIDED = path.join(
  DOCUMENTS,
  /<files-path [^>]*path="([^"]+)"/.exec(
    readFileSync(
      path.join(ROOT, 'android/app/src/main/res/xml/share_download_paths.xml'),
      'utf8',
    ),
  )[1],
);

/** The sheet that is showing. */
export const sheet = {
  file: '',
  close(_outcome: 'shared' | 'cancelled') {},
};

const open = async ({url, failOnCancel = true}) => {
  const file = decodeURIComponent(new URL(url).pathname);
  if (Platform.OS === 'android' && !file.startsWith(PROVIDED)) {
    throw new Error('Attempt to invoke a method on a null Uri');
  }
  const outcome = await new Promise(close =>
    Object.assign(sheet, {file, close}),
  );
  // Android's chooser reports a cancel even when the file was taken.
  const success = outcome === 'shared' && Platform.OS === 'ios';
  if (!success && failOnCancel) {
    throw new Error('User did not share');
  }
  return {success};
};

export default {open};
