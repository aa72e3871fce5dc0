import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Storage} from 'redux-persist';

/**
 * After a read that failed, redux-persist would write the factory settings over
 * the stored ones. So nothing is written then until the user has changed something.
 */
export const createSettingsStorage = (hasChanges: () => boolean): Storage => {
  let readFailed = false;
  return {
    getItem: key =>
      AsyncStorage.getItem(key).catch(() => {
        readFailed = true;
        return null;
      }),
    setItem: async (key, text) => {
      if (!readFailed || hasChanges()) {
        await AsyncStorage.setItem(key, text);
      }
    },
    removeItem: key => AsyncStorage.removeItem(key),
  };
};
