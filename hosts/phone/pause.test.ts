import {pause} from './pause';

afterEach(() => {
  delete globalThis.requestIdleCallback;
  jest.useRealTimers();
});

test('a pause lasts until React Native is idle, and needs no timer', async () => {
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  const idle = (globalThis.requestIdleCallback = jest.fn());
  const goOn = jest.fn();
  const paused = pause().then(goOn);
  await new Promise(setImmediate);
  expect(goOn).not.toHaveBeenCalled();

  idle.mock.calls[0][0]();
  await paused;
  expect(goOn).toHaveBeenCalled();
});
