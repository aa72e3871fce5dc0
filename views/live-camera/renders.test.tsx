import {screen} from '@testing-library/react-native';
import countBy from 'lodash-es/countBy';
import {outside, pass, startLive} from '../testing/app';

const mockCreated = [];
const mockPictures = [];

// Whatever renders makes elements, and in a test build each element goes through here.
jest.mock('react/jsx-runtime', () => {
  const runtime = jest.requireActual('react/jsx-runtime');
  const counted =
    create =>
    (type, ...rest) => {
      mockCreated.push(type);
      return create(type, ...rest);
    };
  return {...runtime, jsx: counted(runtime.jsx), jsxs: counted(runtime.jsxs)};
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

const nameOf = type =>
  type.displayName ?? type.name ?? (type.type && nameOf(type.type));

beforeEach(() => (mockPictures.length = 0));

test('a frame renders the picture, its markers and the figures, and nothing else', async () => {
  const {camera} = await startLive({
    script: {paced: false, scene: {spotC: 30}},
  });
  mockCreated.length = 0;
  await outside(() => camera.show({spotC: 35}));
  const names = mockCreated
    .filter(type => typeof type === 'function' || type.type)
    .map(nameOf);
  // Every component that is rendered, or offered new props, is in this list.
  expect(countBy(names)).toEqual({
    Readouts: 1,
    Drawing: 1,
    Markers: 1,
    MarkerShape: 3,
    PictureLabel: 1,
    ScaleBar: 1,
    PaletteGradient: 1,
    ChromeText: 17,
    Text: 17,
    View: 18,
  });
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
