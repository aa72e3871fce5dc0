import {describeNeeding} from '../testing/needs';
import {inspectorAt} from './testing/inspector';
import {setUpRig} from './testing/rig';

describeNeeding(['chromium'], 'on the simulated camera', () => {
  const rig = setUpRig();

  const goLive = async options => {
    const visit = await rig.open(options);
    const user = inspectorAt(visit.page);
    await user.createProject({'Project name': 'Panel A'});
    await user.tap('Capture');
    await user.see('Connect a supported thermal camera');
    expect(await user.button('Shutter').isDisabled()).toBe(true);
    await user.tap('Use simulated camera');
    await user.read('MAX >120 °C');
    return {...visit, user};
  };

  test('create, live, capture, image detail, reload and export', async () => {
    const {page, user, screenshot} = await goLive({
      geolocation: {latitude: 53.5461, longitude: 9.9661, accuracy: 12},
    });
    await page.getByRole('switch', {name: 'GPS'}).click();
    await user.see(/^on$/);
    await user.tap('MSX');
    await user.shoot(1);
    await screenshot('simulated-live');
    await user.tap(/^Last image/);
    await user.type('Notes', 'Fuse F2 is overheating.');
    await user.tap('Back');
    await user.button('Shutter').waitFor();

    await page.reload();
    await user.tap(/^Panel A, 1\/5/);
    await user.tap(/^Image 1,/);
    await user.see('53.546100, 9.966100 (±12 m)');
    await screenshot('simulated-image');
    await user.tap('Back');
    const {name, manifest} = await user.exportZip();
    expect(name).toMatch(/^project-panel-a-\d{8}\.zip$/);
    expect(manifest.images).toMatchObject([
      {
        cameraModel: 'Simulated',
        mode: 'msx',
        maxC: null,
        notes: 'Fuse F2 is overheating.',
        lat: 53.5461,
      },
    ]);
  });

  test('the spot follows a drag, and reads the fuse as over the range', async () => {
    const {page, user} = await goLive();
    await user.shoot(1);
    await user.tap('Back');
    const [{maxX, maxY}] = (await user.exportZip()).manifest.images;
    await user.tap('Back');
    await user.tap('Capture');
    await user.button('Shutter').click({trial: true});

    const box = await page.getByLabel(/^Picture/).boundingBox();
    await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
    await page.mouse.down();
    await page.mouse.move(box.x + maxX * box.width, box.y + maxY * box.height, {
      steps: 5,
    });
    await page.mouse.up();
    await user.read('SPOT >120 °C');
  });

  test("a double tap's second half lands on nothing", async () => {
    const {page, user} = await goLive({viewport: {width: 360, height: 640}});
    const doubleTap = async control => {
      await control.click({trial: true});
      const {x, y, width, height} = await control.boundingBox();
      await page.mouse.click(x + width / 2, y + height / 2, {
        clickCount: 2,
        delay: 30,
      });
    };

    // Lava lies over the shutter, and Back over the next screen's Back.
    await user.tap(/^Palette/);
    await doubleTap(page.getByRole('radio', {name: 'Lava'}));
    await user.button('Palette: Lava').waitFor();
    await doubleTap(user.button('Back'));
    await user.button('Capture').click({trial: true});
    await user.see('0/5 images');
  });

  test('a date is picked, and Back closes only the question about it', async () => {
    const {page} = await rig.open();
    const user = inspectorAt(page);
    await user.tap('New project');
    await user.tap(/^Inspection date/);
    await user.tap('Next year');
    await user.tap(/day 15 /);
    await user.tap('Cancel');
    await user.button('Keep editing').waitFor();
    await page.goBack();
    await user.button('Keep editing').waitFor({state: 'hidden'});
    await user.button(/^Inspection date, 15 /).waitFor();
  });

  test('double taps, going back mid-save and a reload mid-export lose and double nothing', async () => {
    const {page, user} = await goLive();
    const clickInOneGo = names =>
      page.evaluate(labels => {
        const shown = label =>
          [...document.querySelectorAll(`[aria-label="${label}"]`)].find(node =>
            node.checkVisibility(),
          );
        labels.map(shown).forEach(node => node.click());
      }, names);

    await clickInOneGo(['Shutter', 'Shutter']);
    await user.see('Saved 1/5');
    await user.button('Shutter').click({trial: true});
    await clickInOneGo(['Shutter', 'Back', 'Back']);
    await user.button(/^Image 2,/).waitFor();

    await user.tap('Export');
    await page.reload();
    await user.tap(/^Panel A, 2\/5/);
    expect((await user.exportZip()).manifest.images).toHaveLength(2);
  });
});
