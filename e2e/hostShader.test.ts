import {IMAGE_MODES} from '../core/thermal/modes';
import {PALETTE_NAMES} from '../core/thermal/palettes';
import {drawJpeg} from '../core/thermal/pictures';
import {loadSkia} from '../hosts/node/skia';
import {describeNeeding} from '../testing/needs';
import {remoteHost, startHostPage} from './testing/hostPage/remote';
import {drawSample, GRID_SIZE} from './testing/hostPage/sample';
import {setUpRig} from './testing/rig';

const ENLARGED = {width: 200, height: 148};

const drawPhoto = skia =>
  drawJpeg(skia, {width: 162, height: 120}, (canvas, disposeLater) => {
    canvas.drawColor(skia.Skia.Color('tan'));
    canvas.drawCircle(80, 60, 35, disposeLater(skia.Skia.Paint()));
  });

const largestDifference = (ours, theirs) =>
  ours.reduce(
    (most, value, at) => Math.max(most, Math.abs(value - theirs[at])),
    0,
  );

describeNeeding(['chromium'], 'the shader in WebGL', () => {
  const rig = setUpRig(startHostPage);

  test('draws what it draws under Node, but for rounding', async () => {
    const skia = await loadSkia();
    const {call} = await remoteHost((await rig.open()).page);
    const photo = drawPhoto(skia);
    const cases = [
      ...PALETTE_NAMES.map(palette => ['thermal', palette, GRID_SIZE]),
      ...IMAGE_MODES.map(mode => [mode, 'iron', ENLARGED]),
    ];
    for (const [mode, palette, size] of cases) {
      const sample = [
        photo,
        {mode, palette, stopsC: [20, 24, 26, 29, 35]},
        size,
      ];
      const node = drawSample(skia, 'Make', ...sample);
      const webGl = await call('drawSample', 'MakeOffscreen', ...sample);
      expect(new Set(node).size).toBeGreaterThan(50);
      expect(webGl).toHaveLength(node.length);
      expect(largestDifference(node, webGl)).toBeLessThanOrEqual(1);
    }
  });
});
