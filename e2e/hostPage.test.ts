import {writeFile} from '../core/storage/writeFile';
import {describeNeeding} from '../testing/needs';
import {remoteHost, startHostPage} from './testing/hostPage/remote';
import {setUpRig} from './testing/rig';

const heading = (page, name) =>
  page.getByRole('heading', {name, exact: true}).waitFor();
const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();

/** Counts this visit in the database, the files and AsyncStorage. */
const countVisit = async page => {
  const {call, files, openDatabase} = await remoteHost(page);
  const database = await openDatabase();
  await database.execute('CREATE TABLE IF NOT EXISTS visits (id)');
  await database.execute('INSERT INTO visits VALUES (1)');
  const rows = (await database.execute('SELECT * FROM visits')).length;
  await writeFile(files, `images/${rows}`, Uint8Array.of(1));
  const items = Number(await call('getItem', 'visits')) + 1;
  await call('setItem', 'visits', `${items}`);
  return [rows, (await files.list('images')).length, items];
};

describeNeeding(['chromium'], "the web host's page", () => {
  const rig = setUpRig(startHostPage);

  test('data survives reloads, none of which is taken for a second tab', async () => {
    const {page} = await rig.open();
    await page.addInitScript(`new MutationObserver(() => {
      if (document.querySelector('.notice')) console.error(document.body.innerText);
    }).observe(document, {childList: true, subtree: true})`);
    for (let visit = 1; visit <= 6; visit++) {
      expect(await countVisit(page)).toEqual([visit, visit, visit]);
      await page.reload();
    }
  });

  test('a second tab waits, and takes over the data when the first closes', async () => {
    let {page, context, url} = await rig.open();
    for (let visit = 1; visit <= 3; visit++) {
      const second = await context.newPage();
      await second.goto(url);
      await heading(second, 'Open in another tab');
      expect(await countVisit(page)).toEqual([visit, visit, visit]);
      await page.close();
      page = second;
      await heading(page, 'Level 1:');
    }
  });

  test('a write cut short by a reload is rolled back', async () => {
    const {page} = await rig.open();
    const before = await (await remoteHost(page)).openDatabase();
    for (const sql of [
      `CREATE TABLE t AS WITH RECURSIVE n(i) AS (SELECT 1 UNION SELECT i + 1 FROM n LIMIT 500)
       SELECT 'old' AS state, zeroblob(2000) FROM n`,
      // So small that changed pages reach the file before the commit.
      'PRAGMA cache_size = 5',
      'BEGIN',
      "UPDATE t SET state = 'new'",
    ]) {
      await before.execute(sql);
    }
    await page.reload();
    const after = await (await remoteHost(page)).openDatabase();
    expect(await after.execute('SELECT DISTINCT state FROM t')).toEqual([
      {state: 'old'},
    ]);
  });

  test('an idle page reads its storage well before a private window would drop it', async () => {
    const {page} = await rig.open();
    await page.clock.install();
    await page.addInitScript(`{
      const {keys} = FileSystemDirectoryHandle.prototype;
      window.listings = 0;
      FileSystemDirectoryHandle.prototype.keys = function () {
        window.listings++;
        return keys.call(this);
      };
    }`);
    await page.reload();
    await heading(page, 'Level 1:');
    for (let spell = 0; spell < 3; spell++) {
      const before = await page.evaluate('window.listings');
      await page.clock.fastForward('05:00');
      await page.evaluate('navigator.storage.getDirectory().then(() => {})');
      expect(await page.evaluate('window.listings')).toBeGreaterThan(before);
    }
  });

  test('Back pops a screen, and a covered one is out of reach', async () => {
    const {page} = await rig.open();
    await press(page, 'Push');
    await press(page, 'Push');
    await heading(page, 'Level 3:');
    expect(await page.getByRole('heading').count()).toBe(1);
    expect(await page.getByText('Level 1').isHidden()).toBe(true);
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);

    await page.goBack();
    await heading(page, 'Level 2: disappear appear');
    await press(page, 'Pop');
    await heading(page, 'Level 1: disappear appear');
    await page.waitForFunction('!history.state');
    await page.goBack();
    expect(page.url()).toBe('about:blank');
  });

  test('Back closes a dialog, and is then sent to a guarded screen', async () => {
    const {page} = await rig.open();
    await press(page, 'Push');
    await press(page, 'Guard');
    await press(page, 'Ask');
    await heading(page, 'Sure?');
    await page.goBack();
    await page.getByText('Sure?').waitFor({state: 'detached'});
    await page.waitForFunction('history.state.depth === 1');
    await heading(page, 'Level 2:');

    await page.goBack();
    await heading(page, 'Level 2: RNN.hardwareBackButton');
  });

  test('on a desktop, the menu opens inside the phone-wide column', async () => {
    const {page} = await rig.open({viewport: {width: 1400, height: 900}});
    await press(page, 'More');
    const item = page.getByRole('menuitem', {name: 'Archive'});
    await item.click({trial: true});
    const column = await page.locator('body').boundingBox();
    const {x, width} = await item.boundingBox();
    expect(column).toEqual({x: 494, y: 0, width: 412, height: 900});
    expect(x).toBeGreaterThan(700);
    expect(x + width).toBeLessThanOrEqual(column.x + column.width);
    await item.click();
    await heading(page, 'Level 1: archived');
  });
});
