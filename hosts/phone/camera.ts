import {DevSettings, PermissionsAndroid, Platform} from 'react-native';
import {FlirCamera} from '../../core/camera/flir/flirCamera';
import type {Host} from '../../core/host';
import NativeVendorCamera from '../../modules/vendor-camera/src/NativeVendorCamera';
import {base64} from './base64';
import {isDiskFull} from './folder';

const requestNearbyAccess = async (): Promise<boolean> => {
  if (Platform.OS === 'ios') {
    return NativeVendorCamera.requestBluetoothAccess();
  }
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.NEARBY_WIFI_DEVICES',
  ]);
  return Object.values(answers).every(answer => answer === 'granted');
};

/** Null in a build without FLIR's SDK. */
export const cameraFactory = (): Host['createCamera'] => {
  if (!NativeVendorCamera.hasSdk()) {
    return null;
  }
  let emulated = false;
  if (__DEV__) {
    DevSettings.addMenuItem('Toggle FLIR emulator', () => {
      emulated = !emulated;
    });
  }
  return () =>
    new FlirCamera({
      native: NativeVendorCamera,
      base64,
      requestNearbyAccess,
      isDiskFull,
      isEmulated: () => emulated,
    });
};
