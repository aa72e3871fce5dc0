import {projectWith} from '../core/export/testing/exports';
import {formatSiteTime} from '../core/model/facts';
import {MARKER_NAMES} from '../core/thermal/markers';
import {PALETTE_NAMES} from '../core/thermal/palettes';
import {decodePixels} from '../core/thermal/testing/skia';
import {adjust, openImage} from '../core/workspace/adjust';
import {choicesOf} from '../core/model/adjustments';
import {tinyFrame} from '../core/workspace/testing/samples';
import {describeNeeding} from '../testing/needs';
import {setUpViewer} from './testing/viewerRig';

const ENDS = {spot: {x: 0.9, y: 0.5}, reference: {x: 0.1, y: 0.5}};

const FIXED = {mode: 'fix', lowC: 10, highC: 60};

const boxesOf = locator =>
  locator.evaluateAll(all => all.map(e => e.getBoundingClientRect().toJSON()));

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const coloursOf = (skia, png) => decodePixels(skia, Uint8Array.from(png)).at;

const flatTextsOf = async locator =>
  (await locator.allInnerTexts()).map(text => text.replace(/\s+/g, ' '));

describeNeeding(['../shared', 'chromium'], "an image's entry", () => {
  const openViewer = setUpViewer();

  test('both pictures have hollow markers on their pixels, and the thermal one values that hide none', async () => {
    const points = {spot: {x: 0.6, y: 0.55}, reference: {x: 0.7, y: 0.55}};
    const site = await projectWith([{capture: 'c2-breaker-panel', points}]);
    const [image] = site.images;
    const {page} = await openViewer(site);
    const frames = await page.locator('.frame').all();
    expect(frames).toHaveLength(2);
    for (const frame of frames) {
      const [picture] = await boxesOf(frame.locator('img'));
      for (const name of MARKER_NAMES) {
        const {x, y, fill} = await frame
          .locator(`.${name}`)
          .evaluate(marker => {
            const {e, f} = marker.getScreenCTM();
            return {x: e, y: f, fill: getComputedStyle(marker.lastChild).fill};
          });
        expect((x - picture.x) / picture.width).toBeCloseTo(image[`${name}X`]);
        expect((y - picture.y) / picture.height).toBeCloseTo(image[`${name}Y`]);
        expect(fill).toBe('none');
      }
    }
    const [thermal, photo] = frames;
    expect(await thermal.locator('.label').allTextContents()).toEqual([
      `MIN ${image.minC.toFixed(1)} °C`,
      `MAX ${image.maxC.toFixed(1)} °C`,
      `SPOT ${image.spotC.toFixed(1)} °C`,
      `REF ${image.referenceC.toFixed(1)} °C`,
    ]);
    const markers = await boxesOf(thermal.locator('.marker'));
    for (const label of await boxesOf(thermal.locator('.label'))) {
      expect(markers.filter(marker => overlap(label, marker))).toEqual([]);
    }
    expect(await photo.locator('.label').count()).toBe(0);
  });

  test('both pictures show the boxes, and the readings say how each was read', async () => {
    const points = {
      spot: {reads: 'hottest', left: 0.6, top: 0.5, right: 0.75, bottom: 0.7},
      reference: {
        reads: 'average',
        left: 0.1,
        top: 0.2,
        right: 0.3,
        bottom: 0.4,
      },
    };
    const site = await projectWith([{capture: 'c2-breaker-panel', points}]);
    const {page} = await openViewer(site);
    for (const [name, {left, top, right, bottom}] of Object.entries(points)) {
      const drawn = await page
        .locator(`.frame .${name}-box`)
        .evaluateAll(boxes =>
          boxes.map(box => {
            const {x, y, width, height} = box.getBBox();
            const picture = box.ownerSVGElement.viewBox.baseVal;
            return [
              x / picture.width,
              y / picture.height,
              (x + width) / picture.width,
              (y + height) / picture.height,
            ];
          }),
        );
      const edges = [left, top, right, bottom].map(edge =>
        expect.closeTo(edge),
      );
      expect(drawn).toEqual([edges, edges]);
    }
    const [{spotC, referenceC}] = site.images;
    expect((await flatTextsOf(page.locator('.readings')))[0]).toContain(
      `SPOT, hottest in box ${spotC.toFixed(1)} °C REF, average of box ${referenceC.toFixed(1)} °C`,
    );
  });

  test('boxes lie where they were stored, and SPOT on the peak takes its label', async () => {
    const points = {
      spot: {reads: 'hottest', left: 0.3, top: 0.4, right: 0.8, bottom: 0.7},
      reference: {
        reads: 'average',
        left: 0.3,
        top: 0.1,
        right: 0.5,
        bottom: 0.3,
      },
    };
    const site = await projectWith([{capture: 'c2-breaker-panel', points}]);
    const {page} = await openViewer(site);
    for (const frame of await page.locator('.frame').all()) {
      const {width, height} = await frame
        .locator('svg')
        .evaluate(({viewBox}) => ({
          width: viewBox.baseVal.width,
          height: viewBox.baseVal.height,
        }));
      for (const [name, {left, bottom}] of Object.entries(points)) {
        const sides = await frame
          .locator(`.${name}-box`)
          .evaluate(box => [
            box.getBBox().x,
            box.getBBox().y + box.getBBox().height,
          ]);
        expect(sides).toEqual([
          expect.closeTo(left * width, 1),
          expect.closeTo(bottom * height, 1),
        ]);
      }
      expect(await frame.locator('.marker.reference').count()).toBe(0);
    }
    const labels = await page.locator('.label').allTextContents();
    expect(labels.map(text => text.split(' ')[0])).toEqual([
      'MIN',
      'SPOT',
      'REF',
    ]);
  });

  test("each figure of a scale stands at the picture's colour for that temperature", async () => {
    // Most of it is cool, so AUTO's scale is far from linear.
    const celsius = Array.from(
      {length: 640},
      (_, i) => 20 + 20 * (i / 639) ** 3,
    );
    const site = await projectWith(
      PALETTE_NAMES.map(palette => ({frame: tinyFrame(celsius), palette})),
    );
    // The bar is as high as its picture.
    await (
      await site.host.openDatabase()
    ).execute('UPDATE images SET gridHeight = 480, rowCheck = NULL');
    const {page} = await openViewer(site);
    for (const [i, image] of site.images.entries()) {
      const picture = coloursOf(
        site.host.skia,
        await site.host.files.read(image.thermalPngPath),
      );
      const scale = page.locator('.scale').nth(i);
      const bar = coloursOf(
        site.host.skia,
        await scale.getByRole('img').screenshot(),
      );
      const [{top, width, height}] = await boxesOf(scale.getByRole('img'));
      const figures = (await scale.locator('.tick').allInnerTexts()).map(
        parseFloat,
      );
      expect([figures.length, figures[0], figures[4]]).toEqual([5, 40, 20]);
      expect(figures[2]).toBeLessThan(29);
      (await boxesOf(scale.locator('.tick'))).forEach(({y}, n) => {
        const row = Math.min(Math.max(y - top, 2), height - 3);
        const onBar = bar(width / 2, row);
        const column = celsius.findIndex(value => value >= figures[n]);
        picture(column, 0).forEach((value, channel) =>
          expect(Math.abs(value - onBar[channel])).toBeLessThan(14),
        );
      });
    }
  });

  test.each([
    ['C', ['50.0', '>110.0', '≈50.0'], '−20 to 120'],
    ['F', ['90.0', '>198.0', '≈90.0'], '−4 to 248'],
  ])(
    'ΔT in °%s is a figure, a bound, approximate or unknown',
    async (unit, deltas, range) => {
      const frames = [
        tinyFrame([10, 20, 60]),
        tinyFrame([10, 20, 150]),
        tinyFrame([10, 20, 60], {roughCalibration: true}),
        tinyFrame([130, 20, 150]),
      ];
      const site = await projectWith(
        frames.map(frame => ({frame, points: ENDS, scale: FIXED})),
      );
      const {page} = await openViewer(site, {unit});
      const readings = await flatTextsOf(page.locator('.readings'));
      expect(readings.map(text => text.split('ΔT ')[1])).toEqual([
        ...deltas.map(delta => `${delta} °${unit}`),
        '–',
      ]);
      expect(readings[0]).toContain(
        unit === 'C' ? 'REF, one pixel 10.0 °C' : 'REF, one pixel 50.0 °F',
      );

      const outside = `Part of the picture is outside the demo’s range, ${range} °${unit}.`;
      const delta = 'ΔT is SPOT minus REF, before rounding.';
      expect(await flatTextsOf(page.locator('article .legend'))).toEqual([
        delta,
        `${outside} ${delta}`,
        `${delta} ≈ marks an approximate reading.`,
        `${outside} ${delta} It is unknown (–) where both lie beyond the same end of the range.`,
      ]);
    },
  );

  test('an adjusted image says when and how, and what differed at the shutter', async () => {
    const site = await projectWith([{capture: 'c2-breaker-panel'}, {}]);
    const opened = await openImage(site.workspace, site.images[0].id);
    const choices = choicesOf(opened.image);
    const {adjustedAt} = await adjust(site.workspace, opened, {
      ...choices,
      radiometry: {...choices.radiometry, emissivity: 0.65},
      points: {spot: {x: 0.2, y: 0.2}},
      quarterTurns: 1,
    });
    const {page} = await openViewer(site);
    const [adjusted, untouched] = await flatTextsOf(page.getByRole('article'));
    expect(adjusted).toMatch(/^Image 01 Adjusted .* Emissivity 0\.65 /);
    expect(adjusted).toContain(
      `Adjusted ${formatSiteTime(adjustedAt)} Changed Radiometry, SPOT, rotation Emissivity at capture 0.95`,
    );
    expect(untouched).not.toMatch(/Adjusted|Changed|at capture/);
    const turned = await boxesOf(page.getByAltText(/ 1$/));
    expect(turned.map(({width, height}) => width / height)).toEqual(
      Array(2).fill(expect.closeTo(3 / 4)),
    );
  });

  test('only a picture in AUTO says that its colours cannot be compared', async () => {
    const site = await projectWith([{}, {scale: FIXED}]);
    const {page} = await openViewer(site);
    expect(await page.locator('article .legend').allTextContents()).toEqual([
      'AUTO scale: the colours are spread over this picture alone, and cannot be compared with another’s.',
      '',
    ]);
  });

  test('a narrow window cuts nothing off', async () => {
    const site = await projectWith([
      {capture: 'c2-breaker-panel', points: ENDS},
    ]);
    const {page} = await openViewer(site);
    await page.setViewportSize({width: 360, height: 640});
    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(
      360,
    );
  });
});
