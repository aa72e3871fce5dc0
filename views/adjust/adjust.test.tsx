import {screen} from '@testing-library/react-native';
import {storageFull} from '../../core/errors';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {capture} from '../../core/workspace/capture';
import {captureRequest} from '../../core/workspace/testing/samples';
import {sceneFrame} from '../../core/workspace/testing/site';
import {pressHardwareBack} from '../../testing/screens/index';
import {button, layOutStage, pass, startApp, tap, type} from '../testing/app';

const WRONG = {...FACTORY_RADIOMETRY, emissivity: 0.65};

const openAdjust = async (
  frame = sceneFrame({spotC: 60, width: 12, height: 16}, WRONG),
) => {
  const app = await startApp({projects: [{images: [{frame}]}]});
  await tap(/^Panel A,/);
  await tap(/^Image 1,/);
  await tap('Adjust');
  await layOutStage();
  return {...app, captured: await app.images()};
};

const correctEmissivity = async () => {
  await tap(/^Radiometry/);
  await type('Emissivity', '0,95');
  await tap('Done');
};

test('readings follow at once, Save stores them, and the image can go back', async () => {
  const {images, captured} = await openAdjust();
  await correctEmissivity();
  expect(screen.getByLabelText('SPOT 60.0 °C')).toBeOnTheScreen();
  await tap('REF');
  await tap('Turn');
  await tap('Save');
  expect(await screen.findByText('Emissivity at capture')).toBeOnTheScreen();
  expect(screen.getByLabelText('ΔT 38.0 °C')).toBeOnTheScreen();
  expect(await images()).toMatchObject([{emissivity: 0.95, gridWidth: 16}]);

  await tap('Adjust');
  await tap('As captured');
  await tap('Save');
  expect(screen.queryByText('Adjusted')).toBeNull();
  expect(await images()).toEqual(captured);
});

test('Cancel asks, and changes neither the image nor the radiometry in force', async () => {
  const {images, captured, workspace} = await openAdjust();
  await correctEmissivity();
  await tap('Cancel');
  await tap('Discard');
  expect(await images()).toEqual(captured);
  expect(await workspace.projects.list()).toMatchObject([
    {liveRadiometry: null},
  ]);
});

test('a full disk changes nothing, and keeps the choices for another try', async () => {
  const {host, images, captured} = await openAdjust();
  await correctEmissivity();
  jest.spyOn(host.files, 'create').mockRejectedValueOnce(storageFull());
  await tap('Save');
  expect(
    screen.getByText('Not enough storage. The image was not changed.'),
  ).toBeOnTheScreen();
  expect(await images()).toEqual(captured);
  await tap('Save');
  expect(await images()).toMatchObject([{spotC: 60}]);
});

test('the system Back closes a sheet first, and then still asks about the changes', async () => {
  await openAdjust();
  await tap(/^Radiometry/);
  await type('Emissivity', '0.7');
  await pressHardwareBack();
  await pass();
  expect(screen.queryByLabelText('Emissivity')).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await pressHardwareBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('four turns are no adjustment', async () => {
  const {images, captured} = await openAdjust();
  for (const name of ['Turn', 'Turn', 'Turn', 'Turn', 'Save']) {
    await tap(name);
  }
  expect(await images()).toEqual(captured);
});

test('a box turns with the picture, and As captured brings it back', async () => {
  const spot = {
    reads: 'hottest',
    left: 0.25,
    top: 0.5,
    right: 0.75,
    bottom: 0.75,
  };
  const {images, workspace} = await startApp({projects: [{}]});
  const [{id}] = await workspace.projects.list();
  const frame = sceneFrame(
    {spotC: 60, width: 12, height: 16},
    FACTORY_RADIOMETRY,
  );
  await capture(workspace, captureRequest(id, {frame, points: {spot}}));
  const captured = await images();
  await tap(/^Panel A,/);
  await tap(/^Image 1,/);
  await tap('Adjust');
  await tap('Turn');
  await tap('Save');
  expect(await images()).toMatchObject([
    {spotC: 60, spotBox: {left: 0.25, top: 0.25, right: 0.5, bottom: 0.75}},
  ]);
  await tap('Adjust');
  await tap('Pixel');
  await tap('As captured');
  await tap('Save');
  expect(await images()).toEqual(captured);
});

test('Save looks off while a sheet is open, as a tap there only closes the sheet', async () => {
  await openAdjust();
  await tap(/^Radiometry/);
  expect(button('Save')).toBeDisabled();
  await tap('Done');
  expect(button('Save')).toBeEnabled();
});

test('an adjusted image says so on its tile', async () => {
  await openAdjust();
  await tap('Turn');
  await tap('Save');
  await tap('Back');
  expect(button(/^Image 1,.*Adjusted$/)).toBeOnTheScreen();
});
