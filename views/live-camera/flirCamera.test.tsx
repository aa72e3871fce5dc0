import {screen} from '@testing-library/react-native';
import {createRig} from '../../core/camera/flir/testing/rig';
import {LISTEN_FOR_HANDHELDS_MS} from '../../core/camera/flir/tuning';
import {CALIBRATE_MS} from '../../core/camera/session/deadlines';
import {button, outside, pass, startLive, tap} from '../testing/app';

const startWith = async script => {
  const {camera, native} = createRig();
  Object.assign(native, script);
  await startLive({createCamera: () => camera});
  await pass(1000);
  return native;
};

const seekAmong = async handheld => {
  const native = await startWith({present: {usb: [], handheld}});
  await tap('Find handheld camera');
  await pass(LISTEN_FOR_HANDHELDS_MS);
  return native;
};

const expectNoReadings = message => {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(button('Shutter')).toBeDisabled();
  expect(screen.queryByLabelText(/^MIN ≈?\d/)).toBeNull();
};

const expectLive = async () => {
  await pass(1000);
  expect(screen.getByLabelText('MIN 20.0 °C')).toBeOnTheScreen();
};

test('of two handhelds, the user picks one by its name', async () => {
  const native = await seekAmong(['Edge 0017', 'Edge 0042']);
  expectNoReadings('Choose your camera');
  native.takesMs.joinWifi = 500;
  await tap('Edge 0042');
  expectNoReadings('Joining Edge 0042.');
  await pass(500);
  await expectLive();
  expect(native.argsOf('joinWifi')).toEqual([['Edge 0042']]);
});

test('the list follows the handhelds in range, and can be left', async () => {
  const native = await seekAmong(['Edge 0017', 'Edge 0042']);
  await outside(() => native.emit('lost', 'Edge 0017'));
  await outside(() => native.emit('found', 'Edge 0099'));
  expect(screen.queryByText('Edge 0017')).toBeNull();
  expect(button('Edge 0099')).toBeOnTheScreen();
  await tap('Cancel');
  expectNoReadings('Connect a supported thermal camera');
  expect(native.argsOf('joinWifi')).toEqual([]);
});

test('a camera that is settling says so, before its first picture and after', async () => {
  const settling = frame => ({...frame, quality: 'SETTLING'});
  const native = await startWith({tamper: settling});
  expectNoReadings('The camera is settling…');
  native.tamper = frame => frame;
  await expectLive();
  native.tamper = settling;
  await pass(200);
  expectNoReadings('The camera is settling…');
});

test('a NUC that never ends leads to Retry', async () => {
  const native = await startWith({});
  await outside(() => native.emit('nuc', 'PROGRESS'));
  expectNoReadings('Calibrating…');
  await pass(CALIBRATE_MS);
  expectNoReadings('The camera did not finish calibrating.');
  await tap('Retry');
  await expectLive();
});
