// Whole jobs on real captures, each from an empty app to the printed report.
import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import mean from 'lodash-es/mean';
import {outputOf} from '../core/export/testing/exports';
import {describeNeeding, SHARED} from '../testing/needs';
import {isInFullView} from './testing/inspector';
import {NEEDS, setUpJob} from './testing/job';

/** The reference radiometry, as an inspector would type it in °C. */
const RADIOMETRY = {
  Emissivity: '0,85',
  'Reflected temperature (°C)': '10',
  'Distance (m)': ' 5 ',
  'Air temperature (°C)': '25',
  'Humidity (%)': '70',
};

const expectedOf = name =>
  JSON.parse(readFileSync(`${SHARED}/reference/expected.json`, 'utf8')).files[
    `${name}.jpg`
  ].override;

describeNeeding(NEEDS, 'an electrical inspection in °C', () => {
  const captures = [
    'c2-breaker-panel',
    'infracam-hot-neutral-wire',
    't420-steam-valves',
  ];
  const start = setUpJob(captures);

  test('goes from an empty app to the report', async () => {
    const {page, user, screenshot, printReport} = await start();
    await user.createProject({
      'Project name': 'Schaltschrank Süd',
      Site: 'Hall 2',
    });
    await user.tap('Capture');
    await user.tap(/^Radiometry/);
    await user.type('Reflected temperature (°C)', '298');
    await user.tap('Done');
    await user.see('Reflected temperature must be from −50 to 200 °C');
    for (const [name, text] of Object.entries(RADIOMETRY)) {
      await user.type(name, text);
    }
    await user.tap('Done');
    await user.tap('MSX');
    await user.read(`MAX ${expectedOf(captures[0]).maxC.toFixed(1)} °C`);
    await screenshot('electrical-live');
    await user.shoot(1);
    await user.read(`MAX ${expectedOf(captures[1]).maxC.toFixed(1)} °C`);
    await user.touch(await user.beside('max', 0, 7));
    await user.tap('REF');
    await user.touch(await user.beside('max', 4, -50));
    await screenshot('electrical-boxes');
    await user.shoot(2);
    await user.shoot(3);
    await user.tap('Back');
    await user.tap(/^Image 2,/);
    await user.type('Notes', 'Loose neutral.');
    await user.type('Tags', 'Neutral, urgent');
    await screenshot('electrical-image');
    await user.tap('Back');
    await user.button(/^Image 2,.*urgent$/).waitFor();

    await page.reload();
    await user.tap(/^Schaltschrank Süd, 3\/5/);
    await user.button(/^Image 3,/).waitFor();
    await screenshot('electrical-project');
    const zip = await user.exportZip();
    expect(outputOf('unzip', '-t', zip.file)).toContain('No errors detected');
    zip.manifest.images.forEach((image, index) => {
      const {minC, meanC} = expectedOf(captures[index]);
      expect(Math.abs(image.minC - minC)).toBeLessThan(0.02);
      expect(Math.abs(image.avgC - meanC)).toBeLessThan(0.02);
    });

    const wire = zip.manifest.images[1];
    expect(wire).toMatchObject({
      spotC: wire.maxC,
      referenceBox: {reads: 'hottest'},
    });
    expect(wire.deltaC).toBeGreaterThan(30);

    const report = await printReport(zip, viewer =>
      viewer.getByLabel('Text').fill('LOOSE'),
    );
    expect(report).toContain('1 of 3 images');
    expect(report).toContain('Loose neutral.');
    expect(report).toContain('REF, hottest in box');
  }, 120_000);
});

describeNeeding(NEEDS, 'a building survey in °F', () => {
  const start = setUpJob([
    'b60-tower-facade',
    'e60-underfloor-heating',
    'b360-air-leak',
  ]);

  test('goes from an empty app to the report, past a second tab', async () => {
    const {page, context, url, user, screenshot, printReport} = await start({
      colorScheme: 'dark',
    });
    await user.tap('Settings');
    await user.tap('°F');
    await user.tap('Save');
    await user.createProject({
      'Project name': 'Tower survey',
      Emissivity: '.85',
      'Reflected temperature (°F)': '50',
      'Distance (ft)': '16.4',
      'Air temperature (°F)': '77',
      'Humidity (%)': '70',
    });
    await user.tap('Capture');
    await user.read('MIN <−4 °F');
    await user.read(/^AVG ≈/);
    await screenshot('building-live');
    await user.shoot(1);

    const second = await context.newPage();
    await second.goto(url);
    await second.getByText('Open in another tab').waitFor();
    await second.close();

    const floorMaxF = (
      expectedOf('e60-underfloor-heating').maxC * 1.8 +
      32
    ).toFixed(1);
    await user.read(`MAX ${floorMaxF} °F`);
    await user.shoot(2);
    const leakF = (expectedOf('b360-air-leak').minC * 1.8 + 32).toFixed(1);
    await user.read(`MIN ${leakF} °F`);
    await user.touch(await user.beside('min', -6, 6));
    await user.read(`SPOT ${leakF} °F`);
    await user.tap('REF');
    await user.touch(await user.onPicture(0.4, 0.3));
    await user.tap('Average');
    await screenshot('building-leak');
    await user.shoot(3);

    await page.reload();
    await user.tap(/^Tower survey, 3\/5/);
    await user.button(/^Image 3,/).waitFor();
    await screenshot('building-project');
    const zip = await user.exportZip();
    expect(zip.manifest).toMatchObject({
      unit: 'F',
      images: [
        {minC: null, reflectedC: 10},
        {airC: 25},
        {spotBox: {reads: 'coldest'}},
      ],
    });
    const report = await printReport(zip, viewer =>
      viewer.getByLabel('Max above').fill('70'),
    );
    expect(report).toContain('1 of 3 images');
    expect(report).toContain(`${floorMaxF} °F`);
    expect(await printReport(zip)).toContain('SPOT, coldest in box');
  }, 120_000);
});

/** FLIR Tools' own figures for the pixels whose centres lie in a box. */
const flirToolsIn = (name, {left, top, right, bottom}) => {
  const within = (cells, from, to) =>
    cells.filter(
      (_, i) =>
        (i + 0.5) / cells.length >= from && (i + 0.5) / cells.length <= to,
    );
  const rows = gunzipSync(
    readFileSync(`${SHARED}/reference/flir-tools/${name}.tsv.gz`),
  )
    .toString()
    .trim()
    .split('\n');
  return within(rows, top, bottom).flatMap(row =>
    within(row.trim().split(/\s+/), left, right).map(Number),
  );
};

describeNeeding(
  NEEDS,
  'a solar roof in °F, whose tiles are hotter than the fault',
  () => {
    const roof = 'e30bx-solar-roof';
    const start = setUpJob([roof]);

    test.each([
      {width: 320, height: 568},
      {width: 412, height: 915},
    ])(
      'goes from an empty app to the report, at $width × $height',
      async viewport => {
        const {user, screenshot, printReport} = await start({viewport});
        const shoot = name => screenshot(`solar-${viewport.width}-${name}`);
        await user.tap('Settings');
        await user.tap('°F');
        await user.tap('Save');
        await user.createProject({
          'Project name': 'Solar roof',
          Emissivity: '0.98',
          'Reflected temperature (°F)': '50',
          'Distance (ft)': '16.4',
          'Air temperature (°F)': '37.4',
        });
        await user.tap('Capture');
        await user.read('MAX 63.7 °F');
        await user.touch(await user.onPicture(0.43, 0.62));
        await user.tap('Hottest');
        await user.tap('REF');
        await user.tap('Average');
        await user.touch(await user.onPicture(0.53, 0.44));
        await shoot('live');
        await user.shoot(1);
        await user.tap('Last image, 1/5');
        await user.see('SPOT, hottest in box · REF, average of box');
        await user.type('Notes', 'Hot cell in the lowest module.');
        await shoot('image');
        await user.tap('Back');
        await user.tap('Back');

        const zip = await user.exportZip();
        const [image] = zip.manifest.images;
        const cell = {left: 0.38, top: 0.57, right: 0.48, bottom: 0.66};
        expect(
          Math.abs(image.spotC - Math.max(...flirToolsIn(roof, cell))),
        ).toBeLessThan(0.02);
        expect(
          Math.abs(
            image.referenceC - mean(flirToolsIn(roof, image.referenceBox)),
          ),
        ).toBeLessThan(0.02);
        expect([image.spotC, image.maxC].map(Math.round)).toEqual([13, 18]);
        expect(image.referenceC).toBeCloseTo(-2.5, 0);
        const report = await printReport(zip);
        for (const text of [
          'SPOT, hottest in box',
          'REF, average of box',
          `${(image.spotC * 1.8 + 32).toFixed(1)} °F`,
          `${(image.referenceC * 1.8 + 32).toFixed(1)} °F`,
          `${(image.deltaC * 1.8).toFixed(1)} °F`,
        ]) {
          expect(report).toContain(text);
        }
      },
      120_000,
    );
  },
);

describeNeeding(NEEDS, 'a finding corrected afterwards', () => {
  const start = setUpJob(['infracam-hot-neutral-wire', 'edge-pro-beech']);

  test('goes from an empty app to the report, at 360 × 640', async () => {
    const viewport = {width: 360, height: 640};
    const {page, user, screenshot, printReport} = await start({viewport});
    const shoot = name => screenshot(`corrected-${name}`);
    await user.createProject({'Project name': 'Panel A', Emissivity: '0.65'});
    await user.tap('Capture');
    await user.read('MAX 111.3 °C');
    await user.tap('REF');
    await page.mouse.click(...(await user.onPicture(0.21, 0.71)));
    await user.shoot(1);

    await user.tap('FIX');
    await page.mouse.move(...(await user.onPicture(0.5, 0.5)));
    await page.mouse.down();
    await page.mouse.move(...(await user.onPicture(0.99, 0.4)), {steps: 3});
    await user.read('Enlarged view');
    await shoot('live');
    await page.mouse.up();
    const [picture, bar] = await Promise.all(
      [page.getByLabel(/^Picture/), page.getByTestId('scale')].map(part =>
        part.boundingBox(),
      ),
    );
    expect(picture.x + picture.width).toBeLessThanOrEqual(bar.x);
    expect(bar.height).toBeGreaterThan(120);
    const high = () => user.button(/^High/).getAttribute('aria-label');
    const before = await high();
    await user.drag([bar.x + 7, bar.y + 5], [bar.x + 7, bar.y + 60]);
    expect(parseFloat((await high()).slice(5))).toBeLessThan(
      parseFloat(before.slice(5)),
    );
    // MAX lies at this picture's lower edge.
    for (const marker of ['min', 'max']) {
      expect(
        await page
          .getByTestId(`marker-${marker}`)
          .locator('path')
          .first()
          .evaluate(isInFullView),
      ).toBe(true);
    }
    await user.shoot(2);

    await user.tap('Back');
    await user.tap(/^Image 1,/);
    await user.type('Notes', 'Loose neutral.');
    await user.tap('Adjust');
    await user.tap(/^Radiometry/);
    await user.type('Emissivity', '0.95');
    await user.read('MAX 87.8 °C');
    await user.tap('Done');
    await user.tap('Turn');
    await shoot('adjust');
    await user.tap('Save');
    await user.see('Emissivity at capture');
    await shoot('image');

    await page.reload();
    await user.tap(/^Panel A, 2\/5/);
    const zip = await user.exportZip();
    const [{deltaC, spotC, referenceC, referenceX, referenceY}] =
      zip.manifest.images;
    // Where it was tapped, after a quarter turn.
    expect([referenceX, referenceY]).toEqual([
      expect.closeTo(0.29, 1),
      expect.closeTo(0.21, 1),
    ]);
    expect(deltaC).toBe(spotC - referenceC);
    const report = await printReport(zip);
    for (const text of [
      '87.8 °C',
      `${deltaC.toFixed(1)} °C`,
      'Adjusted',
      'Emissivity at capture',
      'outside the demo’s range',
    ]) {
      expect(report).toContain(text);
    }
    expect(report).not.toContain('111.3');
  }, 120_000);

  test('a swiped sheet keeps its error, and a lost graphics context shows no readings', async () => {
    const {page, user} = await start();
    await user.createProject({'Project name': 'Panel A'});
    await user.tap('Capture');
    await user.tap(/^Radiometry/);
    await user.type('Emissivity', '70');
    const handle = page.getByRole('slider').last();
    await handle.hover();
    await page.mouse.down();
    await page.mouse.move(195, 840, {steps: 8});
    await page.mouse.up();
    await user.see('Emissivity must be from 0.01 to 1');
    await user.tap('Cancel');

    await page.evaluate(() =>
      document
        .querySelector('canvas')
        .getContext('webgl2')
        .getExtension('WEBGL_lose_context')
        .loseContext(),
    );
    await user.read('MAX no reading');
    await user.tap('Retry');
    await user.shoot(1);
  });
});
