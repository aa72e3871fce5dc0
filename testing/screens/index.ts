import AsyncStorage from '@react-native-async-storage/async-storage';
import {act} from '@testing-library/react-native';
import {pressBack} from '../../hosts/web/standIns/hardwareBack';
import {forgetScreens, launchApp} from '../../hosts/web/standIns/navigation';

export {ScreenStack} from '../../hosts/web/standIns/ScreenStack';

/** Calls the app-launched listeners, as a phone does once index.js has run. */
export const launch = () => act(async () => launchApp());

export const pressHardwareBack = () => act(async () => pressBack());

/** Between tests: no screens, none registered, and nothing in AsyncStorage. */
export const resetScreens = async () => {
  await act(async () => forgetScreens());
  await AsyncStorage.clear();
};
