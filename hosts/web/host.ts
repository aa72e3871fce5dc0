import * as skia from '@shopify/react-native-skia';
import {ReplayCamera} from '../../core/camera/replayCamera';
import type {Host} from '../../core/host';
import {createLocationSource} from '../../core/model/location';
import {base64} from './adapters/base64';
import {openDatabase} from './adapters/database';
import {files} from './adapters/files';
import {watchGraphics} from './adapters/graphics';
import {keepAwake} from './adapters/keepAwake';
import {pause} from './adapters/pause';
import {readPoolFiles} from './adapters/poolFiles';
import {positionService} from './adapters/position';
import type {ListedFile} from './adapters/replayFile';
import {toReplayFile} from './adapters/replayFile';
import {share} from './adapters/share';

// server/site.mts fills these in as it builds the page.
declare const VIEWER_TEMPLATE: string;
declare const REPLAY_LISTING: ListedFile[] | null;

export const createHost = (): Host => {
  const replayFiles = REPLAY_LISTING?.map(toReplayFile);
  return {
    files,
    openDatabase,
    readDatabase: readPoolFiles,
    skia,
    pause,
    base64,
    viewerTemplate: VIEWER_TEMPLATE,
    location: createLocationSource(positionService),
    createCamera: replayFiles
      ? () => new ReplayCamera(skia, replayFiles)
      : null,
    share,
    keepAwake,
    watchGraphics,
  };
};
