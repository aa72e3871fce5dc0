// What only a real layout can show, on a small phone.
import {describeNeeding} from '../testing/needs';
import {inspectorAt, isInFullView} from './testing/inspector';
import {setUpRig} from './testing/rig';

const viewport = {width: 360, height: 640};
const EMAIL = 'facilities.management.department@verylongcompanyname.example';

/** Runs in the page: the colour and the ground of each text and icon under `root`. */
const coloursUnder = root => {
  const groundOf = element => {
    const {backgroundColor} = getComputedStyle(element);
    return backgroundColor.startsWith('rgb(')
      ? backgroundColor
      : groundOf(element.parentElement);
  };
  return Array.from(root.querySelectorAll('*'))
    .filter(element => element.textContent && !element.firstElementChild)
    .map(element => [getComputedStyle(element).color, groundOf(element)]);
};

const luminance = colour => {
  const [red, green, blue] = colour
    .match(/[\d.]+/g)
    .map(part => part / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** As WCAG defines it. */
const contrast = colours => {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

describeNeeding(['chromium'], 'at 360 × 640', () => {
  const rig = setUpRig();

  describe.each(['light', 'dark'])('in %s', colorScheme => {
    const open = async () => {
      const {page, screenshot} = await rig.open({viewport, colorScheme});
      const expectInFullView = async (text, name) => {
        const shown = page.getByText(text).filter({visible: true});
        expect(await shown.evaluate(isInFullView)).toBe(true);
        await screenshot(`small-${name}-${colorScheme}`);
      };
      return {page, screenshot, expectInFullView, user: inspectorAt(page)};
    };

    test('each refused Save brings the first error into view', async () => {
      const {page, user, expectInFullView} = await open();
      const saveAndSee = async (label, error) => {
        await user.tap('Save');
        await page.locator(`[aria-label="${label}"]:focus`).waitFor();
        await expectInFullView(error, 'error');
      };
      await user.tap('New project');
      await saveAndSee('Project name', 'Project name is required');
      await user.type('Wind', 'calm');
      await saveAndSee('Project name', 'Project name is required');
      await user.type('Humidity (%)', '101');
      await user.type('Project name', 'Loft');
      await saveAndSee('Humidity (%)', 'Humidity must be from');
    });

    test("the date picker's targets are 48 dp, and its text is readable", async () => {
      const {page, user, screenshot} = await open();
      await user.tap('New project');
      await user.tap(/^Inspection date/);
      await user.tap(/day 15 /);
      const picker = page.getByTestId('calendar');
      await picker.evaluate(node => node.scrollIntoView({block: 'center'}));
      const targets = await picker.getByRole('button').all();
      expect(targets.length).toBeGreaterThan(28);
      for (const target of targets) {
        const {width, height} = await target.boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
        expect(await target.evaluate(isInFullView)).toBe(true);
      }
      const contrasts = (await picker.evaluate(coloursUnder)).map(contrast);
      expect(contrasts.length).toBeGreaterThan(28);
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      await screenshot(`small-date-${colorScheme}`);
    });

    test('a long e-mail address wraps, and a late match is on show', async () => {
      const {page, user, expectInFullView} = await open();
      await user.createProject({
        'Project name': 'Panel A',
        Contact: EMAIL,
        Address: `${'Past the loading bay. '.repeat(8)}Basement B2`,
      });
      await user.see(EMAIL);
      await page.getByText(EMAIL).scrollIntoViewIfNeeded();
      await expectInFullView(EMAIL, 'e-mail');
      await user.tap('Back');
      await user.tap('Search');
      await user.type('Search', 'past basement');
      await expectInFullView(/Basement B2$/, 'search');
    });
  });
});
