import {screen} from '@testing-library/react-native';
import {button, startLive, tap, type} from '../testing/app';
import {dragScaleBar, swipeSheetAway} from '../testing/gestures';

const expectScale = (low, high) => {
  expect(button(`Low ${low} °C, edit`)).toBeOnTheScreen();
  expect(button(`High ${high} °C, edit`)).toBeOnTheScreen();
};

const typeScale = async (low, high) => {
  await tap('FIX');
  await tap(/^Low/);
  await type('Low (°C)', low);
  await type('High (°C)', high);
};

const start = () => startLive({script: {scene: {backgroundC: 30, spotC: 100}}});

test('FIX starts from the bulk of the picture, and Fit goes back to it', async () => {
  await start();
  await tap('FIX');
  expectScale('29.5', '30.5');
  await dragScaleBar(10, -400);
  await tap('Fit');
  expectScale('29.5', '30.5');
});

test('typed values show at once, outlast AUTO, and Cancel takes them back', async () => {
  await start();
  await typeScale('20', '40');
  expectScale('20.0', '40.0');
  await tap('Done');
  await tap('AUTO');
  expect(screen.getByLabelText('High 100.0 °C')).toBeOnTheScreen();
  await tap('FIX');
  expectScale('20.0', '40.0');
  await typeScale('0', '10');
  await tap('Cancel');
  expectScale('20.0', '40.0');
});

test.each([
  ['top', 10, -100, '20.0', '50.0'],
  ['High button', -5, -100, '20.0', '50.0'],
  ['Low button', 205, -100, '30.0', '40.0'],
  ['middle', 100, 50, '15.0', '35.0'],
  ['bottom', 190, -100, '30.0', '40.0'],
])(
  'dragging the bar by its %s changes the scale, and not the spot',
  async (_, y, travel, low, high) => {
    await start();
    await typeScale('20', '40');
    await tap('Done');
    await dragScaleBar(y, travel);
    expectScale(low, high);
    expect(screen.getByLabelText('SPOT 100.0 °C')).toBeOnTheScreen();
  },
);

test('swiping the sheet down applies its values', async () => {
  await start();
  await typeScale('20', '40');
  await swipeSheetAway();
  expect(screen.queryByLabelText('Low (°C)')).toBeNull();
  expectScale('20.0', '40.0');
});
