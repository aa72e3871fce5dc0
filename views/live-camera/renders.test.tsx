import {screen} from '@testing-library/react-native';
import {outside, pass, startLive} from '../testing/app';

const mockRendered = new Set();
const mockPictures = [];

// Whatever renders makes elements, and a debug build notes who made each.
jest.mock('react/jsx-runtime', () => {
  const runtime = jest.requireActual('react/jsx-runtime');
  const noted =
    create =>
    (...parts) => {
      const element = create(...parts);
      mockRendered.add(element._owner?.type);
      return element;
    };
  return {...runtime, jsx: noted(runtime.jsx), jsxs: noted(runtime.jsxs)};
});

jest.mock('../../core/thermal/skiaPainter', () => ({
  createPainter: () => ({
    record: ({maxC}) => {
      const picture = {maxC, dispose: () => (picture.isDisposed = true)};
      mockPictures.push(picture);
      return picture;
    },
    dispose: () => {},
  }),
}));

/** By name, without React Native's own. */
const renderedComponents = () =>
  [...mockRendered]
    .map(type => type?.displayName ?? type?.name)
    .filter(name => name && !['View', 'Text'].includes(name))
    .sort();

beforeEach(() => (mockPictures.length = 0));

test('a frame renders the picture, its markers and the figures, and nothing else', async () => {
  const {camera} = await startLive({
    script: {paced: false, scene: {spotC: 30}},
  });
  mockRendered.clear();
  await outside(() => camera.show({spotC: 35}));
  expect(renderedComponents()).toEqual([
    'ChromeText',
    'Drawing',
    'MarkedPicture',
    'Markers',
    'PictureLabel',
    'PointLabels',
    'Readouts',
    'ScaleBar',
    'ScaleEnd',
    'ViewedBar',
    'ViewedReadouts',
  ]);
  expect(screen.getByLabelText('High 35.0 °C')).toBeOnTheScreen();
});

test('of frames that come faster than the screen, only the last is drawn', async () => {
  const {camera} = await startLive({script: {paced: false}});
  mockPictures.length = 0;
  await outside(() => [40, 50, 60].forEach(spotC => camera.show({spotC})));
  expect(mockPictures).toMatchObject([{maxC: expect.closeTo(60, 1)}]);
});

test('a picture is disposed of once the view has the next one, and not before', async () => {
  await startLive();
  for (let frame = 0; frame < 20; frame++) {
    await pass(115);
    const view = screen.UNSAFE_root.find(({props}) => props.picture);
    expect(mockPictures.filter(({isDisposed}) => !isDisposed)).toEqual([
      view.props.picture,
    ]);
  }
  expect(mockPictures.length).toBeGreaterThan(19);
});
