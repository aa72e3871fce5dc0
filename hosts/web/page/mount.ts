import {AppRegistry} from 'react-native';
import {ScreenStack} from '../standIns/ScreenStack';
import {launchApp} from '../standIns/navigation';
import {followBackButton} from './backButton';
import {root} from './notice';

/** What a phone's native side does once index.js has run. */
export const mountApp = (): void => {
  AppRegistry.registerComponent('stack', () => ScreenStack);
  AppRegistry.runApplication('stack', {rootTag: root});
  followBackButton();
  launchApp();
};
