import {TINY_JPEG} from '../testing/scene';
import {FRAME_MS, jpegOf} from './testing/fakeNativeCamera';
import {createRig, outcome, wait} from './testing/rig';

jest.useFakeTimers();

let camera, native, frames, states, stream, isDiskFull;
beforeEach(() => {
  ({camera, native, frames, states, stream, isDiskFull} = createRig());
});
afterEach(() => jest.clearAllTimers());

const cut = field => frame => ({...frame, [field]: frame[field]?.slice(0, -4)});

/** The numbers of the frames that are shown in the next while. */
const shownIn = async ms => {
  const before = frames.length;
  await wait(ms);
  return frames.slice(before).map(frame => frame.maxC - 30);
};

test('the first picture, which is not yet the photo, is never shown', async () => {
  await stream();
  expect(frames[0]).toMatchObject({
    minC: 20,
    photoJpeg: TINY_JPEG,
    photoAvailable: true,
  });
});

describe('while streaming', () => {
  beforeEach(() => stream());

  test('slow reads skip to the newest frame, one at a time', async () => {
    native.takesMs.readFrame = 3 * FRAME_MS;
    expect(await shownIn(10 * FRAME_MS)).toEqual([9, 12, 15]);
    expect(native.mostReadsAtOnce).toBe(1);
  });

  test('a frame that is announced twice is shown once', async () => {
    native.emit('frame');
    native.emit('frame');
    expect(await shownIn(FRAME_MS)).toEqual([6]);
  });

  test.each([
    ['a cut grid', cut('grid')],
    ['a wholly invalid frame', frame => ({...frame, quality: 'EMPTY'})],
    ['an empty grid', frame => ({...frame, grid: '', width: 0})],
    ['no radiometry', frame => ({...frame, radiometry: {}})],
    ['a frame to skip', () => null],
    ['an older frame', frame => ({...frame, sequence: 1})],
  ])('%s is dropped, and the stream goes on', async (_, tamper) => {
    native.tamper = tamper;
    expect(await shownIn(2 * FRAME_MS)).toEqual([]);
    native.tamper = frame => frame;
    expect(await shownIn(FRAME_MS)).toEqual([8]);
  });

  test('seconds of unusable frames are an error, and scattered ones are not', async () => {
    native.tamper = frame => (frame.sequence % 2 ? cut('grid')(frame) : frame);
    await wait(20_000);
    expect(camera.status.state).toBe('streaming');
    native.fails.readFrame = 'Bad frame';
    await wait(4000);
    expect(camera.status).toMatchObject({
      error: {code: 'stream_failed', message: 'Bad frame'},
    });
  });

  test('a frame that is still being read at a disconnect is not shown', async () => {
    native.takesMs.readFrame = 1000;
    await wait(2 * FRAME_MS);
    camera.disconnect();
    expect(await shownIn(3000)).toEqual([]);
  });

  test('the events of an ended connection reach neither it nor the next', async () => {
    const old = native.connectionId;
    const haunt = async () => {
      const before = [...states];
      native.emit('nuc', 'PROGRESS', old);
      for (const type of ['frame', 'found', 'streamError', 'disconnected']) {
        native.emit(type, '', old);
      }
      await wait(2000);
      expect(states).toEqual(before);
    };
    await camera.disconnect();
    await haunt();
    await stream();
    await haunt();
  });

  test('a broken stream is an error', async () => {
    native.emit('streamError', 'Stream timed out');
    await wait(1000);
    expect(camera.status).toMatchObject({
      error: {code: 'stream_failed', message: 'Stream timed out'},
    });
  });

  test('an unplug that first breaks the stream is only an unplug', async () => {
    native.emit('streamError', 'I/O error');
    await wait(100);
    native.unplug();
    await wait(1000);
    expect(states.slice(-2)).toEqual(['streaming', 'disconnected']);
  });

  test.each(['PROGRESS', 'VALID_IMG', 'INVALID', 'BAD'])(
    'the NUC state %s is calibrating: frames are processed, not shown, and a NUC can be asked for',
    async state => {
      native.takesMs.readFrame = FRAME_MS;
      await wait(2 * FRAME_MS);
      native.emit('nuc', state);
      expect([await shownIn(10_000), camera.status.state]).toEqual([
        [],
        'calibrating',
      ]);
      expect(native.argsOf('skipFrame').length).toBeGreaterThan(80);
      await outcome(camera.runNuc());
      expect(native.argsOf('runNuc')).toHaveLength(1);
    },
  );

  test.each([
    ['RAD_APPROX', true],
    ['VALID_RAD', false],
    ['DESIRED', false],
    ['UNKNOWN', true],
    ['A_LATER_ONE', true],
  ])(
    'in the NUC state %s, frames come, and rough is %s',
    async (state, roughCalibration) => {
      native.emit('nuc', state);
      expect(await outcome(camera.grabFrame())).toMatchObject({
        roughCalibration,
      });
      expect(frames.at(-1)).toMatchObject({roughCalibration});
    },
  );

  test.each([
    ['EXACT', false],
    ['ROUGH', true],
    ['A_LATER_ONE', true],
  ])(
    'with pixels that are %s, rough is %s',
    async (quality, roughCalibration) => {
      native.tamper = frame => ({...frame, quality});
      expect(await outcome(camera.grabFrame())).toMatchObject({
        roughCalibration,
      });
      expect(frames.at(-1)).toMatchObject({roughCalibration});
    },
  );

  test('a frame that a whole NUC overtakes is not shown', async () => {
    native.takesMs.readFrame = 1000;
    await wait(FRAME_MS);
    native.emit('nuc', 'PROGRESS');
    native.emit('nuc', 'VALID_RAD');
    expect(await shownIn(1000)).toEqual([]);
  });

  test('a camera that is settling gives no frame and no grab, until it has settled', async () => {
    native.tamper = frame => ({...frame, quality: 'SETTLING'});
    const refusal = {message: 'The camera is settling.'};
    const before = frames.length;
    expect(await outcome(camera.grabFrame())).toMatchObject(refusal);
    native.emit('nuc', 'RAD_APPROX');
    expect(await outcome(camera.grabFrame(), 10_000)).toMatchObject(refusal);
    expect([frames.length, states.slice(-2)]).toEqual([
      before,
      ['streaming', 'settling'],
    ]);

    native.tamper = frame => frame;
    expect(await shownIn(FRAME_MS)).toHaveLength(1);
    expect(camera.status).toMatchObject({state: 'streaming', lastNucAt: null});
  });

  describe('the photo', () => {
    const asksForPhoto = () => native.argsOf('readFrame').at(-1)[0].withPhoto;

    test('is not made while it is not shown, except for a grab', async () => {
      camera.setOptions({withPhoto: false});
      await wait(FRAME_MS);
      expect(asksForPhoto()).toBe(false);
      expect((await outcome(camera.grabFrame())).photoJpeg).toEqual(TINY_JPEG);
      for (const frame of frames.slice(-5)) {
        expect(frame).toMatchObject({photoJpeg: null, photoAvailable: true});
      }
    });

    test.each([
      ['is cut short', cut('photo')],
      ['cannot be made', frame => ({...frame, photo: undefined})],
      [
        'is not to be had',
        frame => ({...frame, photo: undefined, photoAvailable: false}),
      ],
    ])(
      'that %s costs neither the temperatures nor a capture',
      async (_, tamper) => {
        native.tamper = tamper;
        const without = {minC: 20, photoJpeg: null, photoAvailable: false};
        expect(await shownIn(40 * FRAME_MS)).toHaveLength(40);
        expect(frames.at(-1)).toMatchObject(without);
        expect(await outcome(camera.grabFrame())).toMatchObject(without);
      },
    );

    test('that is broken is not offered again until it has mended', async () => {
      native.tamper = cut('photo');
      await wait(FRAME_MS);
      camera.setOptions({withPhoto: false});
      await wait(3 * FRAME_MS);
      expect(frames.at(-1).photoAvailable).toBe(false);
      native.tamper = frame => frame;
      await wait(2 * FRAME_MS);
      expect([frames.at(-1).photoAvailable, asksForPhoto()]).toEqual([
        true,
        false,
      ]);
    });

    test('of a grab is that of the next frame, if one is broken', async () => {
      native.tamper = frame =>
        frame.sequence === 6 ? cut('photo')(frame) : frame;
      expect(await outcome(camera.grabFrame())).toMatchObject({
        maxC: 37,
        photoJpeg: TINY_JPEG,
      });
    });
  });

  describe('while nobody watches', () => {
    test('the wrapper is asked nothing', async () => {
      camera.setOptions({watched: false});
      const before = native.calls.length;
      await wait(60_000);
      expect(native.calls).toHaveLength(before);
    });

    test('frames go stale: the one being read, and those that the SDK holds back', async () => {
      native.takesMs.readFrame = 50;
      await wait(FRAME_MS - 30);
      native.takesMs = {};
      camera.setOptions({watched: false});
      camera.setOptions({watched: true});
      expect(await shownIn(3 * FRAME_MS)).toEqual([9]);
    });

    test('a grab that was under way is still served', async () => {
      const grabbing = camera.grabFrame();
      camera.setOptions({watched: false});
      expect(await shownIn(500)).toEqual([]);
      expect(await outcome(grabbing)).toMatchObject({maxC: 36});
    });
  });

  test('a NUC that the camera refuses is told, and ends nothing', async () => {
    native.fails.runNuc = 'Unsupported';
    expect(await outcome(camera.runNuc())).toMatchObject({
      message: 'Unsupported',
    });
    expect(camera.status.state).toBe('streaming');
  });

  describe('a grab', () => {
    test('has the radiometric file of its very frame, and not of one under way', async () => {
      native.takesMs.readFrame = 50;
      await wait(FRAME_MS);
      const frame = await outcome(camera.grabFrame());
      expect(frame.radiometricJpeg()).toEqual(jpegOf(frame.maxC - 30));
      expect(
        native.argsOf('readFrame').filter(([ask]) => ask.withRadiometricJpeg),
      ).toHaveLength(1);
    });

    test('is refused by an unplug in the middle of it', async () => {
      native.takesMs.readFrame = 1000;
      const grabbing = camera.grabFrame();
      expect(await outcome(grabbing, 500)).toBe('pending');
      native.unplug();
      expect(await outcome(grabbing, 0)).toMatchObject({code: 'disconnected'});
    });

    test('is refused by a NUC in the middle of it', async () => {
      const grabbing = camera.grabFrame();
      native.emit('nuc', 'PROGRESS');
      native.emit('nuc', 'VALID_RAD');
      expect(await outcome(grabbing)).toMatchObject({code: 'calibrating'});
    });

    test.each([
      ['no frame comes', () => native.stall()],
      ['a read never ends', () => (native.takesMs.readFrame = 1e9)],
    ])('times out if %s', async (_, happen) => {
      happen();
      expect(await outcome(camera.grabFrame(), 6000)).toMatchObject({
        code: 'timeout',
      });
    });

    test('takes the next frame if a radiometric file is cut short', async () => {
      native.tamper = frame =>
        frame.sequence === 6 ? cut('radiometricJpeg')(frame) : frame;
      expect((await outcome(camera.grabFrame())).radiometricJpeg()).toEqual(
        jpegOf(7),
      );
    });

    test.each([
      [false, 'stream_failed'],
      [true, 'storage_full'],
    ])(
      'that cannot save, with a full disk %s, is %s and ends nothing',
      async (full, code) => {
        isDiskFull.mockResolvedValue(full);
        native.tamper = cut('radiometricJpeg');
        expect(await outcome(camera.grabFrame())).toMatchObject({code});
        expect(await shownIn(FRAME_MS)).toHaveLength(1);
      },
    );
  });
});

test('a camera that never tells its NUC state is rough', async () => {
  native.firstNucState = null;
  await stream();
  expect(frames.at(-1).roughCalibration).toBe(true);
});

test('a camera that starts with a picture only calibrates before it streams', async () => {
  native.firstNucState = 'VALID_IMG';
  await stream();
  expect([camera.status.state, frames]).toEqual(['calibrating', []]);
  native.emit('nuc', 'VALID_RAD');
  await wait(500);
  expect(states.slice(-3)).toEqual(['calibrating', 'connecting', 'streaming']);
});
