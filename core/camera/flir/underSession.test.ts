import {CameraSession} from '../session/session';
import {createRig, outcome, wait} from './testing/rig';

jest.useFakeTimers();

let native, session;
beforeEach(() => {
  const rig = createRig();
  native = rig.native;
  session = new CameraSession(rig.camera);
});

afterEach(async () => {
  await outcome(session.close());
  expect([native.onWifi, native.listeners.size, jest.getTimerCount()]).toEqual([
    false,
    0,
    0,
  ]);
});

const phaseAfter = async ms => {
  await wait(ms);
  return session.state.phase;
};

test('a camera that is plugged in again comes back by itself', async () => {
  session.connect('usb');
  expect(await phaseAfter(1000)).toBe('live');
  native.unplug();
  expect(await phaseAfter(120_000)).toBe('absent');
  native.plugIn();
  expect(await phaseAfter(1000)).toBe('live');
});

test('a slow Wi-Fi prompt, which hides the app, neither times out nor pauses', async () => {
  native.takesMs.joinWifi = 70_000;
  session.connect('handheld');
  await wait(100);
  session.setForeground(false);
  expect(await phaseAfter(69_000)).toBe('connecting');
  session.setForeground(true);
  expect(await phaseAfter(2000)).toBe('live');
});
