// Import this before anything of the phone host's.
import './phone';
import './fakeFs';
import './fakeGeolocation';

jest.mock('react-native', () => ({
  Platform: require('./phone').Platform,
  PermissionsAndroid: require('./fakeGeolocation').PermissionsAndroid,
  // react-native-quick-base64's own JavaScript runs, over this in place of its C++.
  TurboModuleRegistry: {
    getEnforcing: () => ({
      base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
      base64ToArrayBuffer: text =>
        Uint8Array.from(Buffer.from(text, 'base64')).buffer,
    }),
  },
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFs'));
jest.mock('react-native-share', () => require('./fakeShare'));
jest.mock('@op-engineering/op-sqlite', () => require('./fakeSqlite'));
jest.mock('@react-native-community/geolocation', () =>
  require('./fakeGeolocation'),
);
jest.mock('../../../modules/vendor-camera/src/NativeDiskFlush', () => ({
  flush: require('./fakeFs').flush,
}));
