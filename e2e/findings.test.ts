// Jobs of five findings in a row, by the field guide's steps and with an unsteady hand.
import {celsiusAt, pointAt} from '../core/thermal/grid';
import {realFrame, sharedTargets} from '../core/workspace/testing/aimer';
import {describeNeeding} from '../testing/needs';
import {NEEDS, setUpJob} from './testing/job';

/** In dp. Each tap also slides a little before it lifts. */
const MISSES = [
  [3, -4],
  [-5, 2],
  [2, 4],
  [-3, -4],
  [4, 1],
];

const placeOf = ({file, x, y}) => {
  const {grid} = realFrame(file);
  return pointAt(grid, y * grid.width + x);
};
const celsiusOf = part => celsiusAt(realFrame(part.file).grid, placeOf(part));
const labelled = name => sharedTargets().find(({part}) => part === name);
const onPart = (user, part) => user.onPicture(placeOf(part).x, placeOf(part).y);

const WIRES = 'infracam-hot-neutral-wire';
const ROOF = 'e30bx-solar-roof';
const LEAK = 'b360-air-leak';

/** A finding is a file and its steps: a key in capitals, a labelled part, or a pixel. */
const JOBS = [
  {
    name: 'electrical',
    unit: 'C',
    viewport: {width: 360, height: 640},
    findings: [
      [WIRES, 'the hot wire', 'REF', 'the wire below it'],
      [WIRES, 'the hot wire'],
      ['c2-breaker-panel', 'the right breaker', 'REF', 'the left breaker'],
      ['zenmuse-xtr-conveyor', 'the upper roller', 'REF', 'the lower roller'],
      ['sc640-cooling-hoses', "the left hose's end"],
    ],
  },
  {
    name: 'building',
    unit: 'C',
    viewport: {width: 412, height: 915},
    findings: [
      [LEAK, [283, 165], 'REF', [238, 113]],
      [LEAK, [26, 124]],
      ['e60-underfloor-heating', 'Hottest', [108, 102], 'REF', [157, 104]],
      [LEAK, 'Coldest', [100, 170], 'REF', [238, 113]],
      ['b60-tower-facade', [37, 161]],
    ],
  },
  {
    name: 'solar',
    unit: 'F',
    viewport: {width: 320, height: 568},
    findings: [
      [ROOF, 'Hottest', 'the hot cell', 'REF', 'the smaller cell to its right'],
      [ROOF, 'the smaller cell to its right'],
      [ROOF, 'the corner cell', 'REF', 'the smaller cell to its right'],
      [ROOF, 'the smaller cell to its right', 'REF', 'the corner cell'],
      [ROOF, 'the hot cell'],
    ],
  },
];

JOBS.forEach(({name, unit, viewport, findings}) =>
  describeNeeding(NEEDS, `the ${name} job in °${unit}`, () => {
    const start = setUpJob(findings.map(([file]) => file));
    const [factor, zero] = unit === 'F' ? [1.8, 32] : [1, 0];
    const printed = value => `${value.toFixed(1).replace('-', '−')} °${unit}`;

    test('prints the figures of the parts that were meant', async () => {
      const {user, screenshot, printReport} = await start({viewport});
      await user.tap('Settings');
      await user.tap(`°${unit}`);
      await user.tap('Save');
      await user.createProject({'Project name': `Five ${name}`});
      await user.tap('Capture');
      const meant = [];
      for (const [index, [file, ...steps]] of findings.entries()) {
        await user.read(`MAX ${printed(realFrame(file).maxC * factor + zero)}`);
        const parts = [];
        for (const step of steps) {
          if (/^[A-Z]/.test(step)) {
            await user.tap(step);
            continue;
          }
          const part = labelled(step) ?? {file, x: step[0], y: step[1]};
          const [x, y] = await onPart(user, part);
          const [across, down] = MISSES[(index + parts.length) % 5];
          await user.touch(
            [x + across - 3, y + down + 2],
            [x + across, y + down],
          );
          parts.push(celsiusOf(part) * factor + zero);
        }
        meant.push(parts);
        await screenshot(`five-${name}-${index + 1}`);
        await user.shoot(index + 1);
      }
      await user.tap('Back');

      const report = await printReport(await user.exportZip());
      const pages = report.split(/Page \d of \d/).slice(-6, -1);
      meant.forEach(([spot, reference], index) => {
        const page = pages[index];
        expect(page).toContain(`Image 0${index + 1}`);
        expect(page).toContain(`SPOT ${printed(spot)}`);
        expect(page.includes('ΔT')).toBe(reference !== undefined);
        if (reference !== undefined) {
          expect(page).toContain(`REF ${printed(reference)}`);
          expect(page).toContain(` ${printed(spot - reference)}`);
        }
      });
    }, 180_000);
  }),
);

describeNeeding(NEEDS, 'a finger on a small phone', () => {
  const start = setUpJob([WIRES]);

  test('moves and resizes boxes exactly, and leaves them alone on the scale', async () => {
    const {user} = await start({viewport: {width: 320, height: 568}});
    const expectBox = async (point, bounds) =>
      expect(Object.values(await user.boundsOf(`box-${point}`))).toEqual(
        bounds.map(value => expect.closeTo(value, 0)),
      );
    await user.createProject({'Project name': 'Panel A'});
    await user.tap('Capture');
    await user.touch(await user.beside('max', 0, 0));
    const {x, y, width, height} = await user.boundsOf('box-spot');
    const [right, bottom] = [x + width, y + height];
    await user.touch([right + 4, bottom + 4], [right + 12, bottom + 4]);
    await expectBox('spot', [x, y, width + 8, height]);

    const [edge, middle] = await user.onPicture(1, 0.5);
    for (const across of [8, 12, 17, 40]) {
      await user.touch([edge + across, middle]);
    }
    await user.drag([edge + 12, middle], [edge + 12, middle + 40]);
    await expectBox('spot', [x, y, width + 8, height]);

    await user.tap('REF');
    await user.touch(await onPart(user, labelled('the wire below it')));
    await user.read('ΔT 29.2 °C');
    const small = await user.boundsOf('box-reference');
    expect(small.width).toBeLessThan(16);
    await user.drag([small.x + 1, small.y + 2], [small.x + 31, small.y + 42]);
    await expectBox('reference', [
      small.x + 30,
      small.y + 40,
      small.width,
      small.height,
    ]);

    await user.tap('FIX');
    expect((await user.boundsOf('scale')).height).toBeGreaterThan(180);
    await user.tap(/^Low/);
    await user.see('Fixed scale');
  });

  /** With both wires aimed at. `fingers` reports every finger that is down. */
  const startComparing = async () => {
    const {user, page, context} = await start({
      viewport: {width: 320, height: 568},
    });
    await user.createProject({'Project name': 'Panel A'});
    await user.tap('Capture');
    await user.touch(await user.beside('max', 0, 0));
    await user.tap('REF');
    await user.touch(await onPart(user, labelled('the wire below it')));
    await user.read('ΔT 29.2 °C');
    const session = await context.newCDPSession(page);
    const fingers = (type, ...places) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: places.map(([x, y], id) => ({x, y, id})),
      });
    return {user, fingers};
  };
  const exportedImages = async user => {
    await user.tap('Back');
    return (await user.exportZip()).manifest.images;
  };

  test('aims nothing once a second finger joins it', async () => {
    const {user, fingers} = await startComparing();
    const [x, y] = await user.onPicture(0.6, 0.3);
    for (const dragged of [0, 20]) {
      await fingers('touchStart', [x, y]);
      await fingers('touchMove', [x, y - dragged / 2]);
      await fingers('touchMove', [x, y - dragged]);
      await fingers('touchStart', [x, y - dragged], [x + 30, y]);
      for (const by of [3, 6, 9, 12]) {
        await fingers('touchMove', [x - by, y - dragged], [x + 30 + by, y]);
      }
      await fingers('touchEnd');
    }
    await user.shoot(1);
    await user.touch(await onPart(user, labelled('the wire above it')));
    await user.read('SPOT 60.4 °C');
    expect(await exportedImages(user)).toMatchObject([
      {spotC: expect.closeTo(87.75, 1), referenceC: expect.closeTo(58.59, 1)},
    ]);
  });

  test('does not bring REF back by a drag that outlasts the save', async () => {
    const {user, fingers} = await startComparing();
    const [x, y] = await user.onPicture(0.4, 0.8);
    await fingers('touchStart', [x, y]);
    await fingers('touchMove', [x + 10, y]);
    await user.shoot(1);
    await fingers('touchMove', [x + 30, y]);
    await fingers('touchEnd');
    await user.shoot(2);
    expect((await exportedImages(user))[1]).toMatchObject({
      spotC: expect.closeTo(87.75, 1),
      referenceC: null,
    });
  });
});
