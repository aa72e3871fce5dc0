import {loadSkia} from '../../hosts/node/skia';
import {
  buildFile,
  cameraInfo,
  photo,
  rawData,
  replayFile,
} from '../radiometric/testing/buildFile';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {countingSkia} from '../thermal/testing/skia';
import {ReplayCamera} from './replayCamera';
import {describeCameraContract} from './testing/cameraContract';
import {grabOnce} from './testing/grabOnce';
import {startStreaming} from './testing/grab';
import {TINY_JPEG} from './testing/scene';

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

const fileBy = (model, ...more) =>
  replayFile(
    `${model}.jpg`,
    buildFile({records: [rawData(), cameraInfo({model}), ...more]}),
  );
const plain = replayFile('chat.jpg', TINY_JPEG);

describeCameraContract('The replay camera', () => {
  const counting = countingSkia(skia);
  const files = [fileBy('A', photo(TINY_JPEG)), fileBy('A')];
  return {
    camera: new ReplayCamera(counting.skia, files),
    leftovers: counting.live,
  };
});

describe('the replay camera', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('steps to the next file after each grab, and wraps', async () => {
    const camera = new ReplayCamera(skia, [fileBy('A'), fileBy('B')]);
    await startStreaming(camera);
    const grabs = await Promise.all([1, 2, 3].map(() => camera.grabFrame()));
    expect(grabs.map(({model}) => model)).toEqual(['A', 'B', 'A']);
    await jest.advanceTimersByTimeAsync(0);
    expect(camera.status).toMatchObject({state: 'streaming', model: 'B'});
  });

  test('reads a single file once, however often it is grabbed', async () => {
    const file = fileBy('A');
    const read = jest.spyOn(file, 'read');
    const camera = new ReplayCamera(skia, [file]);
    await startStreaming(camera);
    await camera.grabFrame();
    await camera.grabFrame();
    expect(read).toHaveBeenCalledTimes(1);
  });

  test('recomputes when the radiometry changes', async () => {
    const camera = new ReplayCamera(skia, [fileBy('A')]);
    await startStreaming(camera);
    const before = await camera.grabFrame();
    camera.setRadiometry({...FACTORY_RADIOMETRY, emissivity: 0.5});
    expect((await camera.grabFrame()).maxC).toBeGreaterThan(before.maxC + 2);
  });

  test('gives no photo and no false name where the file has none', async () => {
    expect(await grabOnce(new ReplayCamera(skia, [fileBy('*')]))).toMatchObject(
      {
        photoJpeg: null,
        model: 'Unknown camera',
      },
    );
  });

  test('names a bad file and its cause, then moves on', async () => {
    const camera = new ReplayCamera(skia, [plain, fileBy('B')]);
    const message = expect.stringMatching(/^chat\.jpg: No temperature data/);
    await expect(camera.connect()).rejects.toMatchObject({
      code: 'bad_file',
      message,
    });
    expect(camera.status).toMatchObject({
      state: 'error',
      error: {code: 'bad_file', message},
    });
    expect((await grabOnce(camera)).model).toBe('B');
  });

  test('keeps a grab whose following file is bad', async () => {
    const camera = new ReplayCamera(skia, [fileBy('A'), plain, fileBy('C')]);
    await startStreaming(camera);
    expect((await camera.grabFrame()).model).toBe('A');
    await jest.advanceTimersByTimeAsync(0);
    expect(camera.status.error.code).toBe('bad_file');
    expect(jest.getTimerCount()).toBe(0);
    expect((await grabOnce(camera)).model).toBe('C');
  });

  test('refuses a grab that was waiting for a file when disconnected', async () => {
    const slow = {name: 'slow.jpg', size: 1, read: () => new Promise(() => {})};
    const camera = new ReplayCamera(skia, [fileBy('A'), slow]);
    await startStreaming(camera);
    await camera.grabFrame();
    const waiting = camera.grabFrame().catch(error => error.code);
    await camera.disconnect();
    expect(await waiting).toBe('disconnected');
  });

  test('refuses a file over 32 MB without reading it', async () => {
    const huge = {name: 'huge.jpg', size: 32 * 2 ** 20 + 1, read: jest.fn()};
    await expect(new ReplayCamera(skia, [huge]).connect()).rejects.toThrow(
      'huge.jpg: The file is over 32 MB.',
    );
    expect(huge.read).not.toHaveBeenCalled();
  });

  test('names a file that cannot be read', async () => {
    const read = () => Promise.reject(new Error('Permission denied'));
    const camera = new ReplayCamera(skia, [{name: 'a.jpg', size: 1, read}]);
    await expect(camera.connect()).rejects.toThrow('a.jpg: Permission denied');
  });

  test('says so when it has no files', async () => {
    await expect(new ReplayCamera(skia, []).connect()).rejects.toThrow(
      'There are no files to replay.',
    );
  });
});
