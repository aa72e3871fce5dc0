import {screen} from '@testing-library/react-native';
import {outside, pass, startLive} from '../testing/app';

const mockCreated = [];
const mockPictures = {recorded: [], disposed: 0};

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
    record: frame => {
      mockPictures.recorded.push(frame.maxC);
      return {dispose: () => mockPictures.disposed++};
    },
    dispose: () => {},
  }),
}));

const OURS =
  /^(Page|LiveBar|Controls|Stage|LivePicture|Spot|Pinned|Marker|ScaleBar|Segments|Shutter|Key|Readouts|PictureLabel)$/;

beforeEach(() => Object.assign(mockPictures, {recorded: [], disposed: 0}));

test('a frame renders the readouts and the labels, and nothing else', async () => {
  const {camera} = await startLive({
    script: {paced: false, scene: {spotC: 30}},
  });
  mockCreated.length = 0;
  for (let frame = 1; frame <= 5; frame++) {
    await outside(() => camera.show({spotC: 30 + frame}));
  }
  const names = mockCreated
    .map(({name}) => name)
    .filter(name => OURS.test(name));
  // The labels are the spot's and the scale's high end. The low end has not changed.
  expect(names.sort()).toEqual([
    ...Array(10).fill('PictureLabel'),
    ...Array(5).fill('Readouts'),
  ]);
  expect(screen.getByLabelText('High 35.0 °C')).toBeOnTheScreen();
});

test('of frames that come faster than the screen, only the last is drawn', async () => {
  const {camera} = await startLive({script: {paced: false}});
  mockPictures.recorded = [];
  await outside(() => [40, 50, 60].forEach(spotC => camera.show({spotC})));
  expect(mockPictures.recorded).toEqual([expect.closeTo(60, 1)]);
});

test('pictures are disposed of as frames come', async () => {
  await startLive();
  await pass(30_000);
  expect(mockPictures.recorded.length).toBeGreaterThan(200);
  expect(mockPictures.recorded.length - mockPictures.disposed).toBeLessThan(5);
});
