import {createLocationSource} from './location';

const HOUR_MS = 3_600_000;

let source, report;
beforeEach(async () => {
  jest.useFakeTimers();
  source = createLocationSource({
    requestPermission: async () => true,
    watch: onFix => (report = onFix) && (() => {}),
  });
  await source.start(() => {});
});
afterEach(() => jest.useRealTimers());

const fixAtTime = takenAt => ({lat: 48, lon: 11, accuracyM: 5, takenAt});

test('a fix does not become fresh again when the clock is set back', () => {
  report(fixAtTime(Date.now()));
  expect(source.getFix()).not.toBeNull();
  jest.setSystemTime(Date.now() - HOUR_MS);
  expect(source.getFix()).toBeNull();
  jest.advanceTimersByTime(HOUR_MS);
  expect(source.getFix()).toBeNull();
});

test('a receiver whose clock is a little ahead still gives fixes', () => {
  report(fixAtTime(Date.now() + 5000));
  expect(source.getFix()).not.toBeNull();
});
