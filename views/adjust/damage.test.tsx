import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {TINY_JPEG} from '../../core/camera/testing/scene';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {sceneFrame} from '../../core/workspace/testing/site';
import {layOutStage, outside, startApp, tap, type} from '../testing/app';

/** One image, whose file in `field` can be lost. */
const startLosing = async (field, choices = {}) => {
  const frame = sceneFrame({width: 12, height: 16});
  const app = await startApp({projects: [{images: [{frame, ...choices}]}]});
  const [captured] = await app.images();
  const lose = () => app.host.files.contents.delete(captured[field]);
  return {...app, captured, lose};
};

const openImage = async () => {
  await tap(/^Panel A,/);
  await tap(/^Image 1,/);
};

test('an adjustment that cannot be made again is dropped only after a question', async () => {
  const {images, captured, lose} = await startLosing('radiometricPath');
  await openImage();
  await tap('Adjust');
  await layOutStage();
  await tap('Turn');
  await tap('Save');
  const adjusted = await images();
  lose();
  await tap('Adjust');
  expect(screen.getByText(/radiometric file is missing/)).toBeOnTheScreen();

  await tap('Go back to how it was captured');
  await tap('Cancel');
  expect(await images()).toEqual(adjusted);
  await tap('Go back to how it was captured');
  await tap('Drop');
  expect(await images()).toEqual([captured]);
});

test('a lost picture says so, and Save with no change draws it again', async () => {
  const {host, images, lose} = await startLosing('thermalPngPath');
  lose();
  await openImage();
  for (const picture of screen.UNSAFE_getAllByType(Image)) {
    await outside(() => picture.props.onError?.());
  }
  expect(screen.getByText(/^Picture lost/)).toBeOnTheScreen();
  await tap('Adjust');
  await tap('Save');
  expect(screen.queryByText(/^Picture lost/)).toBeNull();
  expect(host.files.contents.has((await images())[0].thermalPngPath)).toBe(
    true,
  );
  expect(screen.queryByText('Adjusted')).toBeNull();
});

test('a radiometry that the files cannot give is refused at its field, and the rest is saved', async () => {
  const frame = {
    ...sceneFrame({spotC: 5}, {...FACTORY_RADIOMETRY, emissivity: 0.1}),
    sdkFile: {turns: 0},
    radiometricJpeg: () => TINY_JPEG,
  };
  const {images} = await startApp({projects: [{images: [{frame}]}]});
  const captured = await images();
  await openImage();
  await tap('Adjust');
  await layOutStage();
  await tap(/^Radiometry/);
  await type('Distance (m)', '3');
  await type('Emissivity', '0.95');
  await tap('Done');
  expect(
    screen
      .getAllByText(
        /^Emissivity$|file cannot give them|^Reflected temperature \(/,
      )
      .slice(-3)[1],
  ).toHaveTextContent(/file cannot give them/);
  expect(screen.getByLabelText(/^MAX ?≈?\d/)).toBeOnTheScreen();

  await tap('Use the values at capture');
  expect(screen.queryByText(/file cannot give them/)).toBeNull();
  await tap('Done');
  await tap('Turn');
  await tap('Save');
  expect(await images()).toMatchObject([{emissivity: 0.1, quarterTurns: 1}]);

  await tap('Adjust');
  await tap('As captured');
  await tap('Save');
  expect(await images()).toEqual(captured);
});

test('Turn works on an image whose photo cannot be decoded', async () => {
  const frame = {...sceneFrame({spotC: 60}), photoJpeg: Uint8Array.of(1, 2)};
  const {images} = await startApp({projects: [{images: [{frame}]}]});
  await openImage();
  await tap('Adjust');
  await layOutStage();
  await tap('Turn');
  expect(screen.getByLabelText('SPOT 60.0 °C')).toBeOnTheScreen();
  await tap('Save');
  expect(await images()).toMatchObject([{quarterTurns: 1}]);
});

test('Adjust says that a lost photo costs MSX', async () => {
  const {lose} = await startLosing('visualJpgPath', {mode: 'msx'});
  lose();
  await openImage();
  await tap('Adjust');
  expect(screen.getByText(/^The photo is lost/)).toBeOnTheScreen();
});
