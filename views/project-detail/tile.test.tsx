import {screen} from '@testing-library/react-native';
import {FACTORY_RADIOMETRY} from '../../core/thermal/radiometry';
import {capture} from '../../core/workspace/capture';
import {captureRequest, tinyFrame} from '../../core/workspace/testing/samples';
import {sceneFrame} from '../../core/workspace/testing/site';
import {startApp, tap} from '../testing/app';

test.each([
  ['top', 0, 'flex-end'],
  ['bottom', 0.99, 'flex-start'],
])(
  'a tile has its picture’s shape, and keeps its labels off a warm object at the %s',
  async (_, y, justifyContent) => {
    const scene = {width: 16, height: 12, points: [{x: 0.4, y, celsius: 60}]};
    await startApp({
      projects: [{images: [{frame: sceneFrame(scene, FACTORY_RADIOMETRY)}]}],
    });
    await tap(/^Panel A,/);
    const picture = await screen.findByTestId('tile-picture');
    expect(picture).toHaveStyle({aspectRatio: 4 / 3, justifyContent});
    expect(picture).toHaveTextContent(/MAX 60.0 °C/);
  },
);

test('a tile has ΔT beside SPOT, from which it comes', async () => {
  const frame = tinyFrame([10, 25, 60]);
  const points = {spot: {x: 0.5, y: 0.5}, reference: {x: 0.1, y: 0.5}};
  const {workspace} = await startApp({projects: [{}]});
  const [{id}] = await workspace.projects.list();
  await capture(workspace, captureRequest(id, {frame, points}));
  await tap(/^Panel A,/);
  expect(await screen.findByTestId('tile-picture')).toHaveTextContent(
    ['SPOT 25.0 °C', 'ΔT 15.0 °C'].join(''),
  );
});
