import {describeNeeding} from '../testing/needs';
import {inspectorAt} from './testing/inspector';
import {setUpRig} from './testing/rig';

describeNeeding(['chromium'], 'at 320 × 568', () => {
  const rig = setUpRig();

  test('a refused Unarchive leaves the last row of a long list within reach', async () => {
    const {page, screenshot} = await rig.open({
      viewport: {width: 320, height: 568},
    });
    const user = inspectorAt(page);
    const choose = async (project, action) => {
      await user.tap(`Menu for ${project}`);
      await page.getByRole('menuitem', {name: action}).click();
    };
    for (let job = 1; job <= 8; job++) {
      await user.tap('New project');
      await user.type('Project name', `Job ${job}`);
      await user.tap('Save');
      if (job <= 6) {
        await choose(`Job ${job}`, 'Archive');
      }
    }
    await user.tap(/^Archived/);
    await choose('Job 6', 'Unarchive');
    await user.button('Dismiss').waitFor();

    await user.button(/^Job 1,/).evaluate(last => last.scrollIntoView());
    await screenshot('message-under-list');
    const row = await user.button(/^Job 1,/).boundingBox();
    const message = await page
      .locator('[aria-live]', {has: user.button('Dismiss')})
      .boundingBox();
    expect(row.y + row.height).toBeLessThanOrEqual(message.y);
  });
});
