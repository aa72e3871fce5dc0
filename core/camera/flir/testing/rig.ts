import {base64} from '../../../../hosts/node/base64';
import {FlirCamera} from '../flirCamera';
import {LISTEN_FOR_HANDHELDS_MS} from '../tuning';
import {FakeNativeCamera} from './fakeNativeCamera';

export const wait = ms => jest.advanceTimersByTimeAsync(ms);

/** What a call has come to after some time: its result, its error or 'pending'. */
export const outcome = async (call, ms = 500) => {
  let result = 'pending';
  const keep = value => (result = value);
  call.then(keep, keep);
  await wait(ms);
  return result as any;
};

export const createRig = () => {
  const native = new FakeNativeCamera();
  const platform = {
    native,
    base64,
    requestNearbyAccess: jest.fn(async () => true),
    isDiskFull: jest.fn(async () => false),
    isEmulated: jest.fn(() => false),
  };
  const camera = new FlirCamera(platform);
  const frames = [];
  const states = [];
  camera.on('frame', frame => frames.push(frame));
  camera.on('state', ({state, prompting}) => {
    const text = prompting ? `${state}, prompting` : state;
    if (text !== states.at(-1)) {
      states.push(text);
    }
  });
  const stream = (link?) =>
    outcome(
      camera.connect(link).then(() => camera.startStream()),
      (link === 'handheld' ? LISTEN_FOR_HANDHELDS_MS : 0) + 500,
    );
  return {...platform, camera, frames, states, stream};
};
