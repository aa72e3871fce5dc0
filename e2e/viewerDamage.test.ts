import {projectWith} from '../core/export/testing/exports';
import {describeNeeding} from '../testing/needs';
import {setUpViewer} from './testing/viewerRig';

const ACCEPTED = {acceptDamage: true};

const lose = ({host}, ...paths) =>
  paths.forEach(path => host.files.contents.delete(path));

const spoilRecord = async ({host}, {id}) => {
  const {execute} = await host.openDatabase();
  await execute("UPDATE images SET tagsJson = '[' WHERE id = ?", [id]);
};

const needs = ['../shared', 'chromium', 'pdftotext'];

describeNeeding(needs, 'a damaged export', () => {
  const openViewer = setUpViewer();

  test('prints all that is left of each finding, and says what is not', async () => {
    const notes = ['No photo left', 'No thermal left', 'Gone', 'No file left'];
    const site = await projectWith(
      notes.map(note => ({capture: 'c2-breaker-panel', notes: note})),
    );
    const [first, second, third, fourth] = site.images;
    lose(site, first.visualJpgPath, second.thermalPngPath);
    lose(
      site,
      fourth.radiometricPath,
      fourth.thermalPngPath,
      fourth.visualJpgPath,
    );
    await spoilRecord(site, third);

    const {page, manifest, shown, print} = await openViewer(site, ACCEPTED);
    expect(await shown()).toEqual([1, 2, 4]);
    expect(await page.evaluate('[...document.images].map(i => i.alt)')).toEqual(
      ['Thermal picture 1', 'Photo 2'],
    );
    expect(await page.getByLabel('Temperature scale').count()).toBe(1);

    const [cover, ...pages] = (await print()).map(t => t.replace(/\s+/g, ' '));
    expect(cover).toContain(
      'Panel A 3 of 4 images (1 cannot be shown) Exported',
    );
    expect(cover).toContain(
      'Damaged or missing ' +
        'Image 01: its photo is missing. ' +
        'Image 02: its thermal picture is missing. ' +
        'Image 03: its record cannot be read (its note was “Gone”). ' +
        'Image 04: its radiometric file is missing and its thermal picture',
    );
    expect(pages).toHaveLength(3);
    manifest.images.forEach(({number, maxC}, i) => {
      const {problem} = manifest.damaged[number - 1];
      expect(pages[i]).toContain(`This image is incomplete: ${problem}.`);
      expect(pages[i]).toContain(`MAX ${maxC.toFixed(1)} °C`);
      expect(pages[i]).toContain(notes[number - 1]);
    });
  });

  test('under a filter, still names an image that no filter can judge', async () => {
    const site = await projectWith([{tags: ['fuse']}, {}, {tags: ['fuse']}]);
    lose(site, site.images[1].thermalPngPath);
    await spoilRecord(site, site.images[2]);
    const {page} = await openViewer(site, ACCEPTED);
    await page.getByLabel('Tag').selectOption('fuse');
    expect(await page.locator('.cover').innerText()).toMatch(
      /1 of 3 images \(1 cannot be shown\) · Filter: tag “fuse”.*Damaged or missing\s+Image 03: its record cannot be read.\s+Image\s+Note/s,
    );
  });

  test('with no record left, does not pass for an empty project', async () => {
    const site = await projectWith([{}]);
    await spoilRecord(site, site.images[0]);
    const {page} = await openViewer(site, ACCEPTED);
    expect(await page.locator('main').innerText()).toMatch(
      /0 of 1 image .*Image 01: .*No image of this export can be shown/s,
    );
  });
});
