import {SimulatedCamera} from '../core/camera/simulated/simulatedCamera';
import {grabOnce} from '../core/camera/testing/grabOnce';
import {projectWith} from '../core/export/testing/exports';
import {TEXT_FIELDS} from '../core/model/project';
import {tinyFrame} from '../core/workspace/testing/samples';
import {loadSkia} from '../hosts/node/skia';
import {describeNeeding} from '../testing/needs';
import {setUpViewer} from './testing/viewerRig';

const HOSTILE = [
  '</script><img src=x onerror="document.title=1">',
  '<!--<script>',
  '<!-- project data -->',
  `"a" 'b' \\u003c &amp;`,
  "$& $' $` $1",
  'one\ntwo\r\n\u2028three',
  '🔥👩‍🔧',
  'لوحة كهربائية',
].join(' ');

const withMax = (maxC, change = {}) => ({
  frame: tinyFrame([-30, -25, maxC], change),
});

describeNeeding(['chromium', 'pdftotext'], 'the viewer', () => {
  const openViewer = setUpViewer();

  test('"Max above" works in °C, and ">120" passes it', async () => {
    const made = await projectWith([-22, -4, 50.5, 150].map(c => withMax(c)));
    const {page, shown} = await openViewer(made);
    const field = page.getByLabel('Max above', {exact: true});
    expect(await page.getByRole('search').innerText()).toContain('°C');
    for (const [typed, numbers] of [
      ['100', [4]],
      ['5000', [4]],
      ['50,4', [3, 4]],
      ['50.5', [4]],
      [' −5 ', [2, 3, 4]],
      ['', [1, 2, 3, 4]],
    ]) {
      await field.fill(typed);
      expect([typed, await shown()]).toEqual([typed, numbers]);
      expect(await page.getByRole('alert').textContent()).toBe('');
    }

    await field.fill('12abc');
    expect(await page.getByRole('alert').textContent()).toBe(
      'Max above must be a number',
    );
    expect(await page.getByRole('status').textContent()).toBe(
      '4 of 4 images · Filter: none',
    );
  });

  test('"Max above" works in °F', async () => {
    const made = await projectWith([30, 50, 150].map(c => withMax(c)));
    const {page, shown, print} = await openViewer(made, {unit: 'F'});
    expect(await page.getByRole('search').innerText()).toContain('°F');
    await page.getByLabel('Max above').fill('100');
    expect(await shown()).toEqual([2, 3]);
    const [cover, second, third] = await print();
    expect(cover).toContain('2 of 3 images · Filter: max above 100 °F');
    expect(second).toContain('122.0 °F');
    expect(third).toContain('>248 °F');
    expect(cover + second + third).not.toContain('°C');
  });

  test('filters combine, and say when nothing is left', async () => {
    const made = await projectWith([
      {notes: 'Lose Klemme, München', tags: ['Fuse']},
      {notes: 'ЩИТ at 50% load', tags: ['fuse', 'cable']},
      {tags: ['fuse box']},
    ]);
    const {page, shown} = await openViewer(made);
    const tag = page.getByLabel('Tag');
    const text = page.getByLabel('Text');
    expect(await tag.locator('option').allTextContents()).toEqual([
      'All',
      'cable',
      'Fuse',
      'fuse box',
    ]);
    await text.fill('MÜNCHEN lose');
    expect(await shown()).toEqual([1]);
    await text.fill('');
    await tag.selectOption('Fuse');
    expect(await shown()).toEqual([1, 2]);
    await text.fill('щит 50%');
    expect(await shown()).toEqual([2]);
    await text.fill('box');
    expect(await page.locator('main').innerText()).toMatch(
      /0 of 3 images · Filter: tag “Fuse”, text “box”\s+No image matches/,
    );
  });

  test('markers sit on their pixels, and rough readings are marked', async () => {
    const made = await projectWith([withMax(60, {roughCalibration: true})]);
    const {page} = await openViewer(made);
    const picture = await page.getByAltText('Thermal picture').boundingBox();
    for (const [name, share] of [
      ['min', 1 / 6],
      ['spot', 1 / 2],
      ['max', 5 / 6],
    ]) {
      const box = await page.locator(`.frame .${name}`).boundingBox();
      const across = (box.x + box.width / 2 - picture.x) / picture.width;
      const down = (box.y + box.height / 2 - picture.y) / picture.height;
      expect(across).toBeCloseTo(share);
      expect(down).toBeCloseTo(0.5);
    }
    expect(await page.locator('article').innerText()).toMatch(
      /≈<−20 °C\s+MAX\s+≈60.0 °C.*≈ marks an approximate reading/s,
    );
  });

  test('an image from the simulated camera says so', async () => {
    const frame = await grabOnce(new SimulatedCamera(await loadSkia()));
    const {page} = await openViewer(await projectWith([{frame}, {}]));
    const headers = await page.locator('article header').allInnerTexts();
    expect(headers.map(text => text.includes('Simulated'))).toEqual([
      true,
      false,
    ]);
  });

  test('what users wrote stays text in project.json, viewer and report', async () => {
    const name = HOSTILE.slice(0, 75);
    const tags = [name, '$& "🔥" لوحة'];
    const texts = Object.fromEntries(TEXT_FIELDS.map(key => [key, HOSTILE]));
    const frame = tinyFrame(undefined, {model: HOSTILE, serial: ''});
    const made = await projectWith([{frame, notes: HOSTILE, tags}, {}], {
      ...texts,
      name,
      tags,
    });
    const {page, manifest, shown, print} = await openViewer(made);
    expect(manifest.project).toMatchObject({...texts, name, tags});
    expect(manifest.images[0]).toMatchObject({notes: HOSTILE, tags});

    const written = await page.locator('.written').allTextContents();
    const copies = TEXT_FIELDS.length + ['notes', 'camera'].length;
    expect(written.filter(text => text === HOSTILE)).toHaveLength(copies);
    expect(await page.locator('h1').textContent()).toBe(name);
    expect(await page.locator('li').allTextContents()).toEqual([
      ...tags,
      ...tags,
    ]);
    expect(await page.title()).toContain(name);
    expect(await page.locator('img').count()).toBe(2);

    await page.getByLabel('Tag').selectOption(name);
    expect(await shown()).toEqual([1]);
    // A PDF holds glyphs, so only those that every machine has are read back.
    const ascii = HOSTILE.slice(0, HOSTILE.indexOf('\u2028'));
    const squeezed = text => text.replace(/\s/g, '');
    const report = squeezed((await print()).join(''));
    expect(report.split(squeezed(ascii)).length - 1).toBe(copies);
  });

  test('the policy lets the page load and run nothing else', async () => {
    const {page, problems} = await openViewer(await projectWith([]));
    expect(await page.locator('main').innerText()).toContain('holds no images');
    expect(
      await page.locator('meta[http-equiv]').getAttribute('content'),
    ).toMatch(/^default-src 'none'; script-src 'sha256-[^' ]+';/);
    const outcome = await page.evaluate(`{
      const script = document.createElement('script');
      script.textContent = 'window.ran = true';
      document.body.append(script);
      fetch('data:,x').then(() => 'fetched', () => ['refused', window.ran]);
    }`);
    expect(outcome).toEqual(['refused', undefined]);
    expect(problems.splice(0).join()).toContain('Content Security Policy');
  });
});
