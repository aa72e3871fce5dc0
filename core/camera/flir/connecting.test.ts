import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {describeCameraContract} from '../testing/cameraContract';
import {createRig, outcome, wait} from './testing/rig';
import {
  LISTEN_FOR_HANDHELDS_MS,
  RELEASE_LIMIT_MS,
  RESCAN_PAUSE_MS,
  SDK_CONNECT_LIMIT_MS,
} from './tuning';

describeCameraContract('The FLIR camera', () => {
  const {camera, native} = createRig();
  return {camera, leftovers: () => native.listeners.size};
});

describe('connecting', () => {
  let camera, native, states, stream, requestNearbyAccess, isEmulated;
  beforeEach(() => {
    jest.useFakeTimers();
    ({camera, native, states, stream, requestNearbyAccess, isEmulated} =
      createRig());
  });
  afterEach(() => jest.clearAllTimers());

  const never = () => new Promise(() => {});

  const expectFailure = async (call, code, ms?) => {
    expect(await outcome(call, ms)).toMatchObject({code});
    expect(camera.status).toMatchObject({
      state: 'error',
      error: {code},
      prompting: false,
    });
    expect(native.calls.at(-1).name).toBe('disconnect');
  };

  describe('over USB', () => {
    test('waits, disconnected, for a camera, and then asks for it', async () => {
      native.present.usb = [];
      const connecting = camera.connect();
      expect(await outcome(connecting, 600_000)).toBe('pending');
      expect(states).toEqual([]);

      native.plugIn();
      expect(await outcome(connecting)).toBeUndefined();
      expect(states).toEqual([
        'connecting',
        'connecting, prompting',
        'connecting',
      ]);
      expect(camera.status).toMatchObject({
        model: 'FLIR ONE Pro',
        serial: 'F0123',
      });
      expect(requestNearbyAccess).not.toHaveBeenCalled();
    });

    test('a camera is found after the system has ended the scan', async () => {
      native.present.usb = [];
      const connecting = camera.connect();
      for (let round = 0; round < 3; round++) {
        await wait(RESCAN_PAUSE_MS);
        native.emit('scanEnded');
      }
      native.present.usb = ['one'];
      expect(await outcome(connecting, RESCAN_PAUSE_MS)).toBeUndefined();
      expect(native.argsOf('scan')).toHaveLength(4);
    });

    test('a scan that ends once its camera is found is not started again', async () => {
      await stream();
      native.emit('scanEnded');
      await wait(10 * RESCAN_PAUSE_MS);
      expect(native.argsOf('scan')).toHaveLength(1);
    });

    test('a refusal is reported, and a retry may succeed', async () => {
      native.usbAnswers = ['DENIED'];
      await expectFailure(camera.connect(), 'usb_denied');
      expect(native.argsOf('connect')).toEqual([]);
      await stream();
      expect(camera.status).toMatchObject({
        state: 'streaming',
        error: null,
      });
    });

    const BUSY = 'DEVICE_UNAVAILABLE_WHEN_ASKED_PERMISSION';

    test('a camera that re-enumerates is asked for once more', async () => {
      native.usbAnswers = [BUSY];
      expect(await outcome(camera.connect())).toBeUndefined();
    });

    test.each([[[BUSY, BUSY]], [['INVALID_IDENTITY']]])(
      '%j is no refusal',
      async answers => {
        native.usbAnswers = [...answers];
        await expectFailure(camera.connect(), 'connection_failed');
      },
    );

    test('an unplug during the prompt goes back to waiting', async () => {
      native.usbAnswers = [never()];
      const connecting = camera.connect();
      await wait(0);
      native.emit('lost', 'one');
      expect(await outcome(connecting)).toBe('pending');
      expect(states.at(-1)).toBe('disconnected');

      native.plugIn('two');
      await outcome(connecting);
      expect(native.argsOf('connect')).toEqual([['two']]);
    });

    test('an answer that comes after a disconnect connects nothing', async () => {
      let grant;
      native.usbAnswers = [new Promise(resolve => (grant = resolve))];
      const connecting = camera.connect();
      await outcome(connecting);
      await camera.disconnect();
      grant('GRANTED');
      expect(await outcome(connecting)).toMatchObject({code: 'disconnected'});
      expect([states.at(-1), native.argsOf('connect')]).toEqual([
        'disconnected',
        [],
      ]);
    });
  });

  describe('to a handheld', () => {
    test('asks, searches, joins and connects, with prompts marked', async () => {
      native.present.handheld = [];
      const connecting = camera.connect('handheld');
      await outcome(connecting);
      expect(states).toEqual([
        'connecting',
        'connecting, prompting',
        'connecting',
      ]);

      native.takesMs.joinWifi = 5000;
      native.emit('found', 'first');
      await wait(LISTEN_FOR_HANDHELDS_MS + 100);
      expect(camera.status.prompting).toBe(true);
      expect(await outcome(connecting, 5000)).toBeUndefined();
      expect([states.at(-1), native.argsOf('connect')]).toEqual([
        'connecting',
        [['first']],
      ]);
    });

    const offeredAfterListening = async wanted => {
      await outcome(
        camera.connect('handheld', wanted),
        LISTEN_FOR_HANDHELDS_MS,
      );
      return camera.status.handheldsToPick;
    };

    test('of two, neither is joined, though one is heard late', async () => {
      setTimeout(
        () => native.emit('found', 'late'),
        LISTEN_FOR_HANDHELDS_MS - 1,
      );
      expect(await offeredAfterListening(null)).toEqual(['edge', 'late']);
      native.emit('lost', 'late');
      await wait(600_000);
      expect(camera.status.handheldsToPick).toEqual(['edge']);
      expect(native.argsOf('joinWifi')).toEqual([]);
    });

    test('the one that is named is joined as soon as it is heard', async () => {
      native.present.handheld = ['edge', 'mine'];
      expect(
        await outcome(camera.connect('handheld', 'mine'), 0),
      ).toBeUndefined();
      expect(native.argsOf('joinWifi')).toEqual([['mine']]);
    });

    test('another is never taken in place of the one that is named', async () => {
      expect(await offeredAfterListening('mine')).toEqual(['edge']);
      native.emit('found', 'mine');
      await wait(0);
      expect(native.argsOf('joinWifi')).toEqual([['mine']]);
      expect(camera.status).toMatchObject({
        handheld: 'mine',
        handheldsToPick: [],
      });
    });

    test('a refusal starts no search', async () => {
      requestNearbyAccess.mockResolvedValue(false);
      await expectFailure(camera.connect('handheld'), 'nearby_denied');
      expect(native.argsOf('scan')).toEqual([]);
    });

    test('a join that never ends times out, though it counts as a prompt', async () => {
      native.joinWifi = never;
      await expectFailure(camera.connect('handheld'), 'timeout', 100_000);
    });

    test('a search that fails gives the SDK’s reason', async () => {
      native.present.handheld = [];
      const connecting = camera.connect('handheld');
      await outcome(connecting);
      native.emit('scanError', 'Bluetooth is off');
      await expectFailure(connecting, 'connection_failed');
      expect(camera.status.error.message).toBe('Bluetooth is off');
    });

    test('a failure leaves the camera’s Wi-Fi', async () => {
      native.fails.connect = 'Refused';
      await expectFailure(
        camera.connect('handheld', 'edge'),
        'connection_failed',
      );
      expect([native.argsOf('joinWifi').length, native.onWifi]).toEqual([
        1,
        false,
      ]);
    });

    test.each([
      ['streaming', () => {}],
      ['lost', () => native.emit('disconnected')],
    ])(
      'when %s, disconnect waits until the Wi-Fi is released',
      async (_, happen) => {
        await stream('handheld');
        native.takesMs.disconnect = 3000;
        happen();
        const released = camera.disconnect();
        expect([await outcome(released, 2900), native.onWifi]).toEqual([
          'pending',
          true,
        ]);
        expect([await outcome(released, 200), native.onWifi]).toEqual([
          undefined,
          false,
        ]);
      },
    );
  });

  test('a camera with no thermal stream is named', async () => {
    native.hasThermalStream = false;
    await expectFailure(camera.connect(), 'no_thermal_stream');
    expect(camera.status.error.message).toBe(
      'FLIR ONE Pro sends no temperatures.',
    );
  });

  test('a stream that will not start is an error', async () => {
    native.fails.startStream = 'Busy';
    await outcome(camera.connect());
    await expectFailure(camera.startStream(), 'stream_failed');
  });

  test('a disconnect that fails natively does not reject', async () => {
    await stream();
    native.fails.disconnect = 'Gone';
    expect(await outcome(camera.disconnect())).toBeUndefined();
  });

  describe('when a native call never returns', () => {
    beforeEach(async () => {
      native.takesMs.connect = 600_000;
      await outcome(camera.connect('handheld', 'edge'));
    });

    test('disconnect stops waiting for it', async () => {
      const released = camera.disconnect();
      expect(await outcome(released, RELEASE_LIMIT_MS)).toBeUndefined();
    });

    test('the next connect says so, and works once the call is over', async () => {
      await expectFailure(camera.connect(), 'timeout', 60_000);
      expect(camera.status.error.message).toContain('restart the app');

      native.takesMs = {};
      await wait(600_000);
      await stream();
      expect(camera.status.state).toBe('streaming');
    });
  });

  test('a connect outwaits one that runs to the SDK’s own limit', async () => {
    native.takesMs.connect = SDK_CONNECT_LIMIT_MS;
    await outcome(camera.connect());
    native.takesMs = {};
    expect(await outcome(camera.connect(), 60_000)).toBeUndefined();
  });

  test('a second connect takes the place of the first', async () => {
    native.present.usb = [];
    const first = camera.connect('usb');
    await outcome(first);
    await stream('handheld');
    expect(await outcome(first)).toMatchObject({code: 'disconnected'});
    expect([camera.status.state, native.listeners.size]).toEqual([
      'streaming',
      1,
    ]);
  });

  test('the emulator needs no permission and no Wi-Fi', async () => {
    isEmulated.mockReturnValue(true);
    await stream('handheld');
    expect(states).toEqual(['connecting', 'streaming']);
    expect(native.argsOf('connect')).toEqual([['emulated']]);
  });

  test('auto-NUC and the fusion distance are sent on every connect, and on a change', async () => {
    camera.setOptions({autoNuc: false});
    camera.setRadiometry({...FACTORY_RADIOMETRY, distanceM: 0.5});
    await stream();
    await camera.disconnect();
    await stream();
    camera.setOptions({autoNuc: true});
    camera.setRadiometry({...FACTORY_RADIOMETRY, distanceM: 0.5, airC: 5});
    camera.setRadiometry({...FACTORY_RADIOMETRY, distanceM: 80});
    expect(native.argsOf('setNucInterval').flat()).toEqual([0, 0, 180]);
    expect(native.argsOf('setFusionDistance').flat()).toEqual([0.5, 0.5, 10]);
  });

  test('a camera that takes neither setting still streams', async () => {
    native.fails = {
      setNucInterval: 'Unsupported',
      setFusionDistance: 'Unsupported',
    };
    await stream();
    expect(camera.status.state).toBe('streaming');
  });
});
