import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {ScriptedCamera} from '../testing/scriptedCamera';
import {
  CALIBRATE_MS,
  CONNECT_MS,
  GIVE_UP_MS,
  SETTLE_MS,
  STALL_MS,
} from './deadlines';
import {CameraSession} from './session';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const start = async (script = {}, link = 'usb') => {
  const camera = new ScriptedCamera(script);
  const session = new CameraSession(camera);
  session.connect(link);
  await pass();
  return {camera, session, phase: () => session.state.phase};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits for a USB camera for as long as it takes, then goes live', async () => {
  const {camera, phase} = await start({plugged: false});
  await pass(3_600_000);
  expect(phase()).toBe('absent');
  camera.plugIn();
  await pass();
  expect(phase()).toBe('live');
});

test('a build with no camera support stays absent, and takes no frame', async () => {
  const session = new CameraSession(null);
  session.connect();
  await pass(3_600_000);
  expect(session.state.phase).toBe('absent');
  await expect(session.grabFrame()).rejects.toThrow('not live');
});

test.each(['usb', 'handheld'])(
  'gives up on a %s camera that never answers',
  async link => {
    const {camera, session, phase} = await start({connect: 'hang'}, link);
    await pass(CONNECT_MS[link] - 1);
    expect(phase()).toBe('connecting');
    await pass(1);
    expect(session.state.failure.code).toBe('timeout');
    expect(camera.status.state).toBe('disconnected');
  },
);

test('neither time nor the background ends a permission prompt', async () => {
  const {camera, session, phase} = await start({connect: 'prompt'});
  session.setForeground(false);
  await pass(10 * CONNECT_MS.usb);
  camera.answerPrompt(true);
  session.setForeground(true);
  await pass();
  expect(phase()).toBe('live');
  expect(camera.connects).toHaveLength(1);
});

test('after a refusal it asks again only on Retry', async () => {
  const {camera, session, phase} = await start({connect: 'usb_denied'});
  session.setForeground(false);
  session.setForeground(true);
  await pass(60_000);
  expect(session.state.failure.code).toBe('usb_denied');
  expect(camera.connects).toHaveLength(1);
  camera.script.connect = 'ready';
  session.connect();
  await pass();
  expect(phase()).toBe('live');
});

test('an unplug drops the frame, and a replug resumes with the same settings', async () => {
  const {camera, session, phase} = await start();
  const radiometry = {...FACTORY_RADIOMETRY, emissivity: 0.7};
  session.configure({radiometry, autoNuc: false});
  for (let round = 0; round < 3; round++) {
    camera.unplug();
    await pass();
    expect(session.state).toMatchObject({phase: 'absent', unplugged: true});
    expect(session.frame).toBeNull();
    camera.setRadiometry(FACTORY_RADIOMETRY);
    session.connect();
    camera.plugIn();
    await pass();
    expect(phase()).toBe('live');
    expect(camera.settings).toEqual({radiometry, autoNuc: false});
  }
});

test('a replug needs no tap', async () => {
  const {camera, phase} = await start();
  camera.unplug();
  await pass();
  camera.plugIn();
  await pass();
  expect(phase()).toBe('live');
});

test('a stream that stalls is not live, recovers on a frame, and fails in the end', async () => {
  const {camera, session, phase} = await start();
  await pass(STALL_MS);
  expect(phase()).toBe('stalled');
  await expect(session.grabFrame()).rejects.toThrow('not live');
  camera.show();
  expect(phase()).toBe('live');
  await pass(STALL_MS + GIVE_UP_MS);
  expect(session.state.failure.code).toBe('stream_failed');
});

test('calibrating follows the camera', async () => {
  const {camera, session, phase} = await start();
  camera.startNuc();
  await pass(CALIBRATE_MS - 1);
  expect(phase()).toBe('calibrating');
  await expect(session.grabFrame()).rejects.toThrow();
  camera.endNuc();
  expect(phase()).toBe('live');
  expect(session.state.camera.lastNucAt).not.toBeNull();
});

test('a NUC after which no frame comes never turns the old picture live', async () => {
  const {camera, session, phase} = await start();
  camera.startNuc();
  camera.stall();
  camera.endNuc();
  expect(phase()).toBe('calibrating');
  await pass(GIVE_UP_MS);
  expect(session.state.failure.code).toBe('stream_failed');
});

test('a camera that is settling is not live, and fails if it never settles', async () => {
  const {camera, session, phase} = await start();
  camera.startSettling();
  await pass(SETTLE_MS - 1);
  expect(phase()).toBe('settling');
  await expect(session.grabFrame()).rejects.toThrow('not live');
  camera.endSettling();
  expect(phase()).toBe('live');
  camera.startSettling();
  await pass(SETTLE_MS);
  expect(session.state.failure).toMatchObject({
    code: 'not_calibrated',
    message: 'The camera did not finish settling.',
  });
});

test('no deadline runs while nobody watches, and it starts when somebody does', async () => {
  const {camera, session, phase} = await start();
  session.setWatched(false);
  camera.stall();
  await pass(3_600_000);
  session.setWatched(true);
  await pass(GIVE_UP_MS - 1);
  expect(phase()).toBe('standby');
  await expect(session.grabFrame()).rejects.toThrow('not live');
  await pass(1);
  expect(session.state.failure.code).toBe('stream_failed');
});

test('what the screen needs outlasts a pause and a change of camera', async () => {
  const {session, phase} = await start();
  session.configure({withPhoto: false});
  session.setWatched(false);
  const camera = new ScriptedCamera();
  session.replaceCamera(camera);
  session.connect();
  session.setForeground(false);
  session.setForeground(true);
  await pass(3_600_000);
  expect(camera.viewing).toEqual({withPhoto: false, watched: false});
  session.setWatched(true);
  expect(phase()).toBe('live');
});

test('the background releases the camera, and coming back takes the same link', async () => {
  const {camera, session, phase} = await start({}, 'handheld');
  session.setForeground(false);
  await pass();
  expect([phase(), camera.status.state, session.frame]).toEqual([
    'paused',
    'disconnected',
    null,
  ]);
  session.setForeground(true);
  await pass();
  expect(phase()).toBe('live');
  expect(camera.connects).toEqual(['handheld', 'handheld']);
});

test('200 reconnects, some cut short, leave no listener or timer', async () => {
  const {camera, session} = await start({paced: true});
  for (let round = 0; round < 200; round++) {
    session.connect();
    if (round % 3) {
      await pass(round);
    }
  }
  await session.close();
  expect(camera.events.eventNames()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
