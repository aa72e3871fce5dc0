require('react-native-gesture-handler/jestSetup');

// React takes a stack trace for each element, and Jest's are 100 calls deep.
Error.stackTraceLimit = 8;

// Screens take only the view from here. They draw with their host's Skia.
jest.mock('@shopify/react-native-skia', () => ({
  SkiaPictureView: require('react-native').View,
}));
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
