import {CameraSession} from '../session/session';
import {CALIBRATE_MS} from '../session/deadlines';
import {LISTEN_FOR_HANDHELDS_MS} from './tuning';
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
  session.connect('handheld', 'edge');
  await wait(100);
  session.setForeground(false);
  expect(await phaseAfter(69_000)).toBe('connecting');
  session.setForeground(true);
  expect(await phaseAfter(2000)).toBe('live');
});

test('Home during the Wi-Fi prompt pauses once the camera is joined, and no stream starts', async () => {
  native.takesMs.joinWifi = 5000;
  session.connect('handheld', 'edge');
  await wait(100);
  session.setForeground(false);
  expect(await phaseAfter(5000)).toBe('paused');
  expect([native.onWifi, native.argsOf('startStream')]).toEqual([false, []]);
  session.setForeground(true);
  expect(await phaseAfter(6000)).toBe('live');
});

test('the user may take their time to pick a handheld', async () => {
  native.present.handheld = ['theirs', 'mine'];
  session.connect('handheld');
  expect(await phaseAfter(600_000)).toBe('picking');
  session.connect('handheld', 'mine');
  expect(await phaseAfter(1000)).toBe('live');
  expect(native.argsOf('joinWifi')).toEqual([['mine']]);
});

test('after a pause, only the same handheld is joined unasked', async () => {
  session.connect('handheld');
  expect(await phaseAfter(LISTEN_FOR_HANDHELDS_MS + 1000)).toBe('live');
  const resumeAmong = handhelds => {
    session.setForeground(false);
    native.present.handheld = handhelds;
    session.setForeground(true);
    return phaseAfter(LISTEN_FOR_HANDHELDS_MS + 1000);
  };
  expect(await resumeAmong(['theirs'])).toBe('picking');
  expect(await resumeAmong(['theirs', 'edge'])).toBe('live');
  expect(native.argsOf('joinWifi')).toEqual([['edge'], ['edge']]);
});

test('a NUC whose end is never reported fails, and Retry recovers', async () => {
  session.connect('usb');
  await wait(1000);
  native.emit('nuc', 'PROGRESS');
  expect(await phaseAfter(CALIBRATE_MS - 1)).toBe('calibrating');
  await wait(1);
  expect(session.state.failure.code).toBe('not_calibrated');
  session.connect();
  expect(await phaseAfter(1000)).toBe('live');
});

describe('the last NUC', () => {
  const nucAtCapture = async () =>
    (await outcome(session.grabFrame())).lastNucAt;
  let nucAt;
  beforeEach(async () => {
    session.connect('usb');
    await wait(1000);
    await outcome(session.runNuc(), 2000);
    nucAt = await nucAtCapture();
    expect(nucAt).toMatch(/^\d{4}-/);
  });

  test.each([
    ['a pause', () => [false, true].forEach(on => session.setForeground(on))],
    ['Retry', () => session.connect()],
    [
      'an unplug',
      () => [native.unplug(), wait(100).then(() => native.plugIn())],
    ],
    [
      'leaving the project',
      () => [session.replaceCamera(createRig().camera), session.connect()],
    ],
  ])('is still known after %s', async (_, interrupt) => {
    await interrupt();
    expect(session.state.lastNuc.lastNucAt).toBe(nucAt);
    expect(await phaseAfter(1000)).toBe('live');
    expect(await nucAtCapture()).toBe(nucAt);
  });

  test('says nothing of another camera', async () => {
    native.serial = 'F0456';
    session.connect();
    await wait(1000);
    expect(await nucAtCapture()).toBeNull();
  });

  test('may be one that ended before the first picture', async () => {
    native.firstNucState = 'PROGRESS';
    session.connect();
    await wait(1000);
    native.emit('nuc', 'VALID_RAD');
    await wait(1000);
    expect(Date.parse(await nucAtCapture())).toBeGreaterThan(Date.parse(nucAt));
  });
});

test('coming back from another screen costs no reconnect, and shows only a new frame', async () => {
  session.connect('usb');
  await wait(1000);
  const old = session.frame;
  session.setWatched(false);
  expect(await phaseAfter(600_000)).toBe('standby');
  session.setWatched(true);
  expect(await phaseAfter(0)).toBe('standby');
  expect(await phaseAfter(500)).toBe('live');
  expect(session.frame).not.toBe(old);
  expect(native.argsOf('connect')).toHaveLength(1);
});
