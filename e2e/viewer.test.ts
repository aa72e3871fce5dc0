import {SimulatedCamera} from '../core/camera/simulated/simulatedCamera';
import {grabOnce} from '../core/camera/testing/grabOnce';
import {projectWith} from '../core/export/testing/exports';
import {oneLine} from '../core/model/oneLine';
import {TEXT_FIELDS} from '../core/model/project';
import {takesParagraphs} from '../core/model/projectSchema';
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

const withMax = maxC => ({frame: tinyFrame([-30, -25, maxC])});

describeNeeding(['chromium', 'pdftotext'], 'the viewer', () => {
  const openViewer = setUpViewer();

  test('"Max above" works in °C, and ">120" passes it', async () => {
    const site = await projectWith([-22, -4, 50.5, 150].map(c => withMax(c)));
    const {page, shown} = await openViewer(site);
    const field = page.getByLabel('Max above', {exact: true});
    expect(await page.getByRole('search').innerText()).toContain('°C');
    for (const [typed, numbers] of [
      ['100', [4]],
      ['5000', [4]],
      ['50,4', [3, 4]],
      ['50.5', [4]],
      ['50 °C', [3, 4]],
      ['>51', [4]],
      [' −5 ', [2, 3, 4]],
      ['', [1, 2, 3, 4]],
    ]) {
      await field.fill(typed);
      expect([typed, await shown()]).toEqual([typed, numbers]);
      expect(await page.getByRole('alert').textContent()).toBe('');
    }
  });

  test('an unusable "Max above" lists and prints no image', async () => {
    const site = await projectWith([withMax(30), withMax(60)]);
    const {page, shown, rows, print} = await openViewer(site);
    const button = page.getByRole('button', {name: 'Print report'});
    for (const [typed, problem] of [
      ['1,000', 'Max above must have no thousands separator'],
      ['12abc', 'Max above must be a number'],
    ]) {
      await page.getByLabel('Max above').fill(typed);
      expect(await page.getByRole('alert').textContent()).toBe(problem);
      expect([await shown(), await rows()]).toEqual([[], []]);
      expect(await button.isDisabled()).toBe(true);
    }
    // The browser's own Print still works.
    expect(await print()).toEqual([
      expect.stringMatching(
        /0 of 2 images · Filter: max above not usable.*Max above must be a number, so no image is listed/s,
      ),
    ]);

    await page.getByLabel('Max above').fill('50');
    expect(await shown()).toEqual([2]);
    expect(await button.isEnabled()).toBe(true);
  });

  test('"Max above" works in °F, and lengths are in feet', async () => {
    const fix = {lat: 48, lon: 11, accuracyM: 4, takenAt: Date.now()};
    const site = await projectWith(
      [30, 50, 150].map(c => ({...withMax(c), fix})),
    );
    const {page, shown, print} = await openViewer(site, {unit: 'F'});
    expect(await page.getByRole('search').innerText()).toContain('°F');
    await page.getByLabel('Max above').fill('100');
    expect(await shown()).toEqual([2, 3]);
    const [cover, second, third] = await print();
    expect(cover).toContain('2 of 3 images · Filter: max above 100 °F');
    expect(second).toContain('122.0 °F');
    expect(third).toContain('>248 °F');
    expect(third).toContain('(±13 ft)');
    expect(cover + second + third).not.toMatch(/°C|\d m\b/);
  });

  test('filters combine, and say when nothing is left', async () => {
    const site = await projectWith([
      {notes: 'Lose Klemme, München', tags: ['Fuse']},
      {notes: 'ЩИТ at 50% load', tags: ['fuse', 'cable']},
      {tags: ['fuse box']},
    ]);
    const {page, shown} = await openViewer(site);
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
    await text.fill('  ');
    expect(await page.getByRole('status').innerText()).toBe('3 of 3 images');
    await tag.selectOption('Fuse');
    expect(await shown()).toEqual([1, 2]);
    await text.fill('щит 50%');
    expect(await shown()).toEqual([2]);
    await text.fill('box');
    expect(await page.locator('main').innerText()).toMatch(
      /0 of 3 images · Filter: tag “Fuse”, text “box”.*No image matches/s,
    );
  });

  test('an image from the simulated camera says so', async () => {
    const frame = await grabOnce(new SimulatedCamera(await loadSkia()));
    const {page, rows} = await openViewer(await projectWith([{frame}, {}]));
    const headers = await page.locator('article header').allInnerTexts();
    expect(headers.map(text => text.includes('Simulated'))).toEqual([
      true,
      false,
    ]);
    expect((await rows()).map(([, note]) => note)).toEqual(['Simulated', '']);
  });

  test('what users wrote stays text in project.json, viewer and report', async () => {
    const name = HOSTILE.slice(0, 72);
    const tags = [name, '$& "🔥" لوحة'];
    const line = oneLine(HOSTILE);
    const texts = Object.fromEntries(
      TEXT_FIELDS.map(key => [key, takesParagraphs(key) ? HOSTILE : line]),
    );
    const frame = tinyFrame(undefined, {model: HOSTILE, serial: ''});
    const site = await projectWith([{frame, notes: HOSTILE, tags}, {}], {
      ...texts,
      name,
      tags,
    });
    const {page, manifest, shown, print} = await openViewer(site);
    expect(manifest.project).toMatchObject({...texts, name, tags});
    expect(manifest.images[0]).toMatchObject({notes: HOSTILE, tags});

    const written = await page.locator('.written').allTextContents();
    const copies = TEXT_FIELDS.length + ['notes', 'camera'].length;
    expect(written.filter(text => [HOSTILE, line].includes(text))).toHaveLength(
      copies,
    );
    expect(written.filter(text => text === HOSTILE)).toHaveLength(
      ['address', 'contact', 'conclusion', 'notes', 'camera'].length,
    );
    expect(await page.locator('h1').textContent()).toBe(name);
    expect(await page.locator('li').allTextContents()).toEqual([
      ...tags,
      ...tags,
      ...tags,
    ]);
    expect(await page.locator('.project-name').allTextContents()).toEqual(
      Array(3).fill(name),
    );
    expect(await page.locator('td .written').first().textContent()).toBe(
      HOSTILE.replace('\u2028', ''),
    );
    expect(await page.title()).toContain(name);
    expect(await page.locator('img').count()).toBe(2);

    await page.getByLabel('Tag').selectOption(name);
    expect(await shown()).toEqual([1]);
    // A PDF holds glyphs, so only those that every machine has are read back.
    const ascii = HOSTILE.slice(0, HOSTILE.indexOf('\u2028'));
    const squeezed = text => text.replace(/\s/g, '');
    const report = squeezed((await print()).join(''));
    expect(report.split(squeezed(ascii)).length - 1).toBe(
      copies + ['table'].length,
    );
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
