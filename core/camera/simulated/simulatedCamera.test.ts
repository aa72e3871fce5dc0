import {loadSkia} from '../../../hosts/node/skia';
import {celsiusAt, CENTRE} from '../../thermal/grid';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {countingSkia, decodePixels} from '../../thermal/testing/skia';
import {grabOnce} from '../testing/grabOnce';
import {describeCameraContract} from '../testing/cameraContract';
import {startStreaming} from '../testing/grab';
import {AUTO_NUC_MS, SimulatedCamera} from './simulatedCamera';

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

describeCameraContract('The simulated camera', () => {
  const counting = countingSkia(skia);
  return {camera: new SimulatedCamera(counting.skia), leftovers: counting.live};
});

describe('the simulated camera', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('shows a portrait panel with a 150 °C fuse, and the spot in range', async () => {
    const frame = await grabOnce(new SimulatedCamera(skia));
    expect(frame.model).toBe('Simulated');
    expect(frame.grid).toMatchObject({width: 120, height: 160});
    expect(frame.maxC).toBeCloseTo(150, 0);
    expect(frame.minC).toBeGreaterThan(15);
    expect(celsiusAt(frame.grid, CENTRE)).toBeLessThan(100);
    expect(decodePixels(skia, frame.photoJpeg)).toMatchObject({
      width: 480,
      height: 640,
    });
  });

  test('follows the radiometry', async () => {
    const camera = new SimulatedCamera(skia);
    const black = await grabOnce(camera, {
      ...FACTORY_RADIOMETRY,
      emissivity: 1,
    });
    const grey = await grabOnce(camera, {
      ...FACTORY_RADIOMETRY,
      emissivity: 0.6,
    });
    expect(black.maxC).toBeLessThan(148);
    expect(grey.maxC).toBeGreaterThan(190);
  });

  test('moves its photo with its temperatures', async () => {
    const camera = new SimulatedCamera(skia);
    await startStreaming(camera);
    const before = await camera.grabFrame();
    await jest.advanceTimersByTimeAsync(2000);
    const after = await camera.grabFrame();
    // Where the wall ends and the enclosure begins, in photo pixels.
    const edges = ({grid, photoJpeg}) => {
      const photo = decodePixels(skia, photoJpeg);
      const row = grid.codes.subarray(110 * grid.width);
      const half = (row[0] + row[8]) / 2;
      const cell = row.findIndex(code => code > half);
      const heat =
        cell + 0.5 - (row[cell] - half) / (row[cell] - row[cell - 1]);
      const light = [...Array(60).keys()].find(x => photo.at(x, 440)[2] > 190);
      return {heat: heat * 4, light};
    };
    const [from, to] = [edges(before), edges(after)];
    expect(Math.abs(to.light - from.light)).toBeGreaterThanOrEqual(4);
    expect(Math.abs(from.heat - from.light)).toBeLessThan(2);
    expect(Math.abs(to.heat - to.light)).toBeLessThan(2);
  });

  test('calibrates by itself now and then, only while auto NUC is on', async () => {
    const camera = new SimulatedCamera(skia);
    const nucs = [];
    camera.on(
      'state',
      ({state}) => state === 'calibrating' && nucs.push(state),
    );
    await startStreaming(camera);
    jest.advanceTimersByTime(60_000);
    expect(nucs).toHaveLength(0);
    jest.advanceTimersByTime(AUTO_NUC_MS - 55_000);
    expect(nucs).toHaveLength(1);
    expect(camera.status.lastNucAt).not.toBeNull();
    camera.setOptions({autoNuc: false});
    jest.advanceTimersByTime(AUTO_NUC_MS);
    expect(nucs).toHaveLength(1);
  });
});
