// Typing at a limit, with as little room as a small phone has above its keyboard.
import {describeNeeding} from '../testing/needs';
import {inspectorAt, isInFullView} from './testing/inspector';
import {setUpRig} from './testing/rig';

const ABOVE_KEYBOARD = {width: 360, height: 340};
const FULL = 'The lug of L2 is loose. '.repeat(100).slice(0, 2000);

describeNeeding(['chromium'], 'with the keyboard open', () => {
  const rig = setUpRig();

  test.each([
    ['Conclusion', []],
    ['Notes', [/^Image 1,/]],
  ])(
    'a key that %s has no room for moves nothing, and says why in view',
    async (name, wayThere) => {
      const {page, screenshot} = await rig.open();
      const user = inspectorAt(page);
      const field = page.getByRole('textbox', {name});
      const walk = async (...controls) => {
        for (const control of controls) {
          await user.tap(control);
        }
      };
      await user.createProject({'Project name': 'Panel A'});
      await walk('Capture', 'Use simulated camera');
      await user.shoot(1);
      await walk('Back', ...wayThere);
      await page.setViewportSize(ABOVE_KEYBOARD);

      await field.fill(FULL);
      await field.press('Control+Home');
      await field.press('ArrowRight');
      await field.press('x');
      expect(await field.inputValue()).toBe(FULL);
      const reason = page.getByText(/^Not added.*2000 characters/);
      expect(await reason.evaluate(isInFullView)).toBe(true);
      await screenshot(`limit-${name.toLowerCase()}`);

      await field.press('Backspace');
      expect(await field.inputValue()).toBe(FULL.slice(1));
    },
  );
});
