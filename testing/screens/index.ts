import AsyncStorage from '@react-native-async-storage/async-storage';
import {act} from '@testing-library/react-native';
import {pressBack} from '../../hosts/web/standIns/hardwareBack';
import {setStack} from '../../hosts/web/standIns/stack';

export {ScreenStack} from '../../hosts/web/standIns/ScreenStack';

export const pressHardwareBack = () => act(async () => pressBack());

/** Between tests: no screens, and nothing in AsyncStorage. */
export const resetScreens = async () => {
  await act(async () => setStack([]));
  await AsyncStorage.clear();
};
