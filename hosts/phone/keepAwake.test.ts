import {keepAwake} from './keepAwake';

let mockAwake = false;
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockAwake = true),
  deactivateKeepAwake: () => (mockAwake = false),
}));

test('the screen stays on until its last holder lets go', () => {
  const first = keepAwake();
  const second = keepAwake();
  first();
  first();
  expect(mockAwake).toBe(true);
  second();
  expect(mockAwake).toBe(false);
});
