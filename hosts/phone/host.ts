import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import * as skia from '@shopify/react-native-skia';
import type {Host} from '../../core/host';
import {createLocationSource} from '../../core/model/location';
import {readDatabaseFiles} from '../../core/storage/folders';
import viewerTemplate from '../../viewer/template';
import {base64} from './base64';
import {cameraFactory} from './camera';
import {openDatabase} from './database';
import {files} from './files';
import {excludeFromBackup} from './folder';
import {pause} from './pause';
import {createPositionService} from './position';
import {share} from './share';

export const createPhoneHost = (): Host => {
  // If this fails, as on a full disk, the user must still reach their projects.
  excludeFromBackup().catch(console.warn);
  return {
    files,
    openDatabase,
    readDatabase: () => readDatabaseFiles(files),
    skia,
    pause,
    base64,
    viewerTemplate,
    location: createLocationSource(createPositionService()),
    createCamera: cameraFactory(),
    share,
    keepAwake: () => {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
  };
};
