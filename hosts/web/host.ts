import * as skia from '@shopify/react-native-skia';
import {replayListing, viewerTemplate} from 'virtual:served';
import {ReplayCamera} from '../../core/camera/replayCamera';
import type {Host} from '../../core/host';
import {createLocationSource} from '../../core/model/location';
import {base64} from './adapters/base64';
import {openDatabase, readDatabase} from './adapters/database';
import {createFiles} from './adapters/files';
import {watchGraphics} from './adapters/graphics';
import {keepAwake} from './adapters/keepAwake';
import {pause} from './adapters/pause';
import {positionService} from './adapters/position';
import {toReplayFile} from './adapters/replayFile';
import {createShare} from './adapters/share';

export const createHost = (): Host => {
  const files = createFiles();
  const replayFiles = replayListing?.map(toReplayFile);
  return {
    files,
    openDatabase,
    readDatabase,
    skia,
    pause,
    base64,
    viewerTemplate,
    location: createLocationSource(positionService),
    createCamera: replayFiles
      ? () => new ReplayCamera(skia, replayFiles)
      : null,
    share: createShare(files),
    keepAwake,
    watchGraphics,
  };
};
