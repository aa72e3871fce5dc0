import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import {loadSkia} from '../../hosts/node/skia';
import {capturePath, describeNeeding} from '../../testing/needs';
import {ReplayCamera} from '../camera/replayCamera';
import {SimulatedCamera} from '../camera/simulated/simulatedCamera';
import {grabOnce} from '../camera/testing/grabOnce';
import {readRadiometricJpeg} from '../radiometric/radiometricJpeg';
import {RADIOMETRY_QUANTITIES} from '../thermal/radiometry';
import {findingsOf} from '../thermal/findings';
import {pointsOf} from '../thermal/markers';
import {toReadings} from '../thermal/readings';
import {scaleFor} from '../thermal/scale';
import {EDITIONS} from '../model/edition';
import {openSite} from './testing/site';

const hundredths = (min, max) =>
  fc.integer({min: Math.round(min * 100), max: max * 100}).map(n => n / 100);

const settings = fc.noBias(
  fc.record({
    edition: fc.constantFrom(...EDITIONS),
    radiometry: fc.record(
      mapValues(RADIOMETRY_QUANTITIES, ({min, max}) => hundredths(min, max)),
    ),
    spot: fc.record({x: hundredths(0, 1), y: hundredths(0, 1)}),
    scale: fc.oneof(
      fc.constant({mode: 'auto'}),
      fc.record({
        mode: fc.constant('fix'),
        lowC: hundredths(-20, 40),
        highC: hundredths(41, 120),
      }),
    ),
  }),
);

const replaying = (skia, bytes) =>
  new ReplayCamera(skia, [
    {name: 'a', size: bytes.length, read: async () => bytes},
  ]);

const expectSameReadings = async createCamera => {
  const camera = createCamera(await loadSkia());
  await fc.assert(
    fc.asyncProperty(settings, async ({edition, radiometry, spot, scale}) => {
      const {host, workspace, id, capture} = await openSite({}, edition);
      const frame = await grabOnce(camera, radiometry);
      await capture({frame, scale, points: {spot}});
      const [image] = (await workspace.images.ofProject(id)).images;

      // Only what was stored is used from here: the file, and the spot's place.
      const file = await host.files.read(image.radiometricPath);
      const again = await grabOnce(
        replaying(host.skia, file),
        readRadiometricJpeg(host.skia, file).radiometry,
      );
      const {range} = workspace.limits;
      expect(image).toMatchObject({
        ...radiometry,
        ...toReadings(findingsOf(again, pointsOf(image)), again, range),
        scaleStopsC: scaleFor(scale, again, range),
        ...{maxX: again.hottest.x, maxY: again.hottest.y},
      });
    }),
    {numRuns: 15},
  );
};

test('re-measuring a simulated image gives exactly its stored readings', () =>
  expectSameReadings(skia => new SimulatedCamera(skia)));

describeNeeding(['../shared'], 'real captures', () => {
  test.each(['c2-breaker-panel', 'b60-tower-facade'])(
    're-measuring %s gives exactly its stored readings',
    name => {
      const bytes = new Uint8Array(readFileSync(capturePath(`${name}.jpg`)));
      return expectSameReadings(skia => replaying(skia, bytes));
    },
  );
});
