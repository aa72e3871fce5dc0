import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import once from 'lodash-es/once';

/** The library has one switch for the whole app, so its holders are counted. */
let holders = 0;

export const keepAwake = (): (() => void) => {
  holders++;
  activateKeepAwake();
  return once(() => {
    if (--holders === 0) {
      deactivateKeepAwake();
    }
  });
};
