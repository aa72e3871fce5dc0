import {measure} from '../../thermal/measure';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import type {ThermalCamera} from '../camera';
import {CameraError} from '../camera';
import {TINY_JPEG} from './scene';

export interface CameraRig {
  /** Plugged in. It streams and ends its NUCs as Jest's fake timers advance. */
  camera: ThermalCamera;
  /** How many listeners, images and the like the camera holds outside itself. */
  leftovers?(): number;
}

const PAINTED = {...FACTORY_RADIOMETRY, emissivity: 0.7, reflectedC: 5};

const wait = ms => jest.advanceTimersByTimeAsync(ms);

/** Lets time pass until a call is answered. */
const answer = async call => {
  let isAnswered = false;
  const done = () => (isAnswered = true);
  call.then(done, done);
  await wait(0);
  for (let steps = 0; !isAnswered && steps < 500; steps++) {
    await wait(20);
  }
  expect(isAnswered).toBe(true);
  return call;
};

const refusal = async call => {
  const error = await answer(call.catch(reason => reason));
  expect(error).toBeInstanceOf(CameraError);
  return error.code;
};

const expectOwnReadings = frame => {
  const {grid} = frame;
  expect(frame).toMatchObject(measure(grid));
};

/** What every `ThermalCamera` promises. */
export const describeCameraContract = (
  name: string,
  createRig: () => CameraRig | Promise<CameraRig>,
) =>
  describe(`${name} keeps the camera contract`, () => {
    let camera, leftovers, frames, states;

    const stream = async () => {
      const before = frames.length;
      await answer(camera.connect());
      await answer(camera.startStream());
      for (let steps = 0; frames.length === before && steps < 50; steps++) {
        await wait(20);
      }
      expect(camera.status.state).toBe('streaming');
    };

    beforeEach(async () => {
      jest.useFakeTimers();
      ({camera, leftovers = () => 0} = await createRig());
      frames = [];
      states = [];
      camera.on('frame', frame =>
        frames.push({...frame, state: camera.status.state}),
      );
      camera.on('state', ({state}) => {
        if (state !== states.at(-1)) {
          states.push(state);
        }
      });
    });

    afterEach(async () => {
      await answer(camera.disconnect());
      jest.useRealTimers();
      expect(frames.filter(({state}) => state !== 'streaming')).toEqual([]);
    });

    test('it connects, and streams only when asked to', async () => {
      expect(camera.status.state).toBe('disconnected');
      await answer(camera.connect());
      await wait(500);
      expect(camera.status.state).toBe('connecting');
      expect(frames).toHaveLength(0);

      await answer(camera.startStream());
      await wait(500);
      frames.length = 0;
      await wait(1000);
      expect(states).toEqual(['connecting', 'streaming']);
      expect(camera.status.model).not.toBe('');
      expect(frames.length).toBeGreaterThanOrEqual(8);
      expect(frames.length).toBeLessThanOrEqual(9);
    });

    test("a frame's readings are those of its own grid", async () => {
      await stream();
      const [frame] = frames;
      const {width, height, codes} = frame.grid;
      expect(codes.buffer.byteLength).toBe(width * height * 2);
      expectOwnReadings(frame);
    });

    test('the radiometry applies to the following frames', async () => {
      await stream();
      camera.setRadiometry(PAINTED);
      await wait(500);
      const frame = frames.at(-1);
      expect(frame.radiometry.emissivity).toBeCloseTo(PAINTED.emissivity);
    });

    test('a grab has the radiometry that was set an instant before', async () => {
      await stream();
      camera.setRadiometry(PAINTED);
      const frame = await answer(camera.grabFrame());
      expect(frame.radiometry.emissivity).toBeCloseTo(PAINTED.emissivity);
      expect(frame.radiometry.reflectedC).toBeCloseTo(PAINTED.reflectedC);
      expectOwnReadings(frame);
      expect(frame.model).toBe(camera.status.model);
      const file = frame.radiometricJpeg(() => TINY_JPEG);
      expect([file[0], file[1]]).toEqual([0xff, 0xd8]);
    });

    test('settings made while disconnected outlast a reconnect', async () => {
      camera.setRadiometry(PAINTED);
      await stream();
      await answer(camera.disconnect());
      await stream();
      expect(frames.at(-1).radiometry.emissivity).toBeCloseTo(
        PAINTED.emissivity,
      );
    });

    test('a NUC refuses grabs while it lasts, and is dated', async () => {
      await stream();
      await answer(camera.runNuc());
      await wait(200);
      expect(camera.status.state).toBe('calibrating');
      expect(await refusal(camera.grabFrame())).toBe('calibrating');

      const before = frames.length;
      await wait(3000);
      expect(states.slice(-2)).toEqual(['calibrating', 'streaming']);
      expect(frames.length).toBeGreaterThan(before);
      const {lastNucAt} = await answer(camera.grabFrame());
      expect(Date.now() - Date.parse(lastNucAt)).toBeLessThan(5000);
    });

    test('while it is not watched, it stays connected and emits nothing', async () => {
      await stream();
      camera.setOptions({watched: false});
      const before = frames.length;
      await wait(5000);
      expect(frames).toHaveLength(before);
      camera.setOptions({watched: true});
      await wait(500);
      expect(frames.length).toBeGreaterThan(before);
      expect(states).toEqual(['connecting', 'streaming']);
    });

    test('a grab has the photo that live frames may go without', async () => {
      camera.setOptions({withPhoto: false});
      await stream();
      const {photoJpeg} = await answer(camera.grabFrame());
      expect(frames.at(-1).photoAvailable).toBe(photoJpeg !== null);
    });

    test('it refuses a grab before streaming and after a disconnect', async () => {
      expect(await refusal(camera.grabFrame())).toBe('disconnected');
      await stream();
      await answer(camera.disconnect());
      expect(await refusal(camera.grabFrame())).toBe('disconnected');
    });

    test('nothing follows a disconnect, even in the middle of a NUC', async () => {
      await stream();
      await answer(camera.runNuc());
      await answer(camera.disconnect());
      const before = frames.length;
      await wait(5000);
      expect(frames).toHaveLength(before);
      expect(states.at(-1)).toBe('disconnected');
    });

    test('a disconnect ends a pending connect', async () => {
      const refused = camera.connect().catch(error => error);
      await answer(camera.disconnect());
      expect(await refusal(refused)).toBe('disconnected');
      await wait(1000);
      expect(camera.status).toMatchObject({state: 'disconnected', model: ''});
      await stream();
    });

    test('a removed listener hears no more', async () => {
      const listener = jest.fn();
      camera.on('frame', listener)();
      await stream();
      expect(listener).not.toHaveBeenCalled();
    });

    test('200 reconnects leave nothing behind, and the same frame rate', async () => {
      const idle = leftovers();
      for (let i = 0; i < 200; i++) {
        await stream();
        await answer(camera.disconnect());
      }
      expect(jest.getTimerCount()).toBe(0);
      expect(leftovers()).toBe(idle);

      await stream();
      const before = frames.length;
      await wait(1000);
      expect(frames.length - before).toBeLessThanOrEqual(9);
    });
  });
