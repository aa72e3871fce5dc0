require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  __esModule: true,
  default: require('../../hosts/web/standIns/hardwareBack').BackHandler,
}));
// The test renderer has no native views, and the sheet warns without a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// The gesture and sheet libraries earn this from StrictMode. It is theirs to mend.
const {error} = console;
console.error = (...parts) =>
  /^%s is deprecated in StrictMode/.test(parts[0]) || error(...parts);
