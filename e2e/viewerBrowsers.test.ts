import once from 'lodash-es/once';
import {pathToFileURL} from 'node:url';
import {projectWith, scratchFolder} from '../core/export/testing/exports';
import {describeNeeding} from '../testing/needs';
import {ENGINES, setUpTab} from './testing/tabs';
import {until} from './testing/until';
import {extractViewer} from './testing/viewerRig';

const folder = scratchFolder();
const viewer = once(async () => {
  const site = await projectWith([
    {capture: 'c2-breaker-panel', notes: 'Loose connector', tags: ['fuse']},
    {capture: 'ax8-pipe', notes: 'Loose ЩИТ', tags: ['pipe']},
    {capture: 'infracam-hot-neutral-wire', notes: 'Loose', tags: ['fuse']},
  ]);
  return extractViewer(folder, site);
});

const STATE = `({
  fields: [...document.querySelectorAll('select, input')].map(e => e.value),
  status: document.querySelector('[role=status]').textContent,
  shown: [...document.querySelectorAll('h2')]
    .filter(e => e.offsetHeight > 0)
    .map(e => e.textContent),
})`;

const PICTURES = `[...document.images].map(picture => {
  const box = picture.getBoundingClientRect();
  const figure = picture.closest('figure');
  const max = figure.querySelector('.marker.max').getScreenCTM();
  const bar = figure.querySelector('.scale rect')?.getBoundingClientRect();
  return {
    stretch: box.width / box.height / (picture.naturalWidth / picture.naturalHeight),
    maxX: (max.e - box.left) / box.width,
    maxY: (max.f - box.top) / box.height,
    barShare: bar ? bar.height / box.height : null,
    labelsFit: [...figure.querySelectorAll('.label')].every(
      ({children: [strip, text]}) =>
        text.getBBox().x + text.getBBox().width < strip.getBBox().width,
    ),
  };
})`;

for (const engine of ENGINES) {
  describeNeeding(
    ['../shared', ...engine.needs],
    `the viewer in ${engine.name}`,
    () => {
      const tab = setUpTab(engine);

      test('draws the pictures with their markers and scales', async () => {
        const {address, manifest} = await viewer();
        await tab.goto(address);
        const drawn = ({maxX, maxY}, barShare) => ({
          stretch: expect.closeTo(1, 1),
          maxX: expect.closeTo(maxX),
          maxY: expect.closeTo(maxY),
          barShare,
          labelsFit: true,
        });
        expect(await tab.evaluate(PICTURES)).toEqual(
          manifest.images.flatMap(image => [
            drawn(image, expect.closeTo(1)),
            ...(image.visualJpgPath ? [drawn(image, null)] : []),
          ]),
        );
      });

      test('filters, and lists what its fields say after Back', async () => {
        const {address} = await viewer();
        await tab.goto(address);
        await tab.choose('#tag', 'fuse');
        await tab.type('#text', 'LOOSE');
        await tab.type('#max-above', '>50');
        const filtered = {
          fields: ['fuse', 'LOOSE', '>50'],
          status:
            '1 of 3 images · Filter: tag “fuse”, text “LOOSE”, max above 50 °C',
          shown: ['Image 03'],
        };
        expect(await tab.evaluate(STATE)).toEqual(filtered);

        await tab.goto(pathToFileURL(folder.put('other.html', 'Other')).href);
        await tab.back();
        await until(async () =>
          expect(await tab.evaluate(STATE)).toEqual(filtered),
        );
      });
    },
  );
}
