import {celsiusAt, CENTRE} from '../../thermal/grid';
import {grabOnce} from './grabOnce';
import {describeCameraContract} from './cameraContract';
import {startStreaming} from './grab';
import {ScriptedCamera} from './scriptedCamera';

describeCameraContract('The scripted camera', () => ({
  camera: new ScriptedCamera({paced: true}),
}));

const settled = () => new Promise(resolve => setImmediate(resolve));

describe('the scripted camera', () => {
  test('shows exactly the temperatures of its scene', async () => {
    const points = [{x: 0, y: 0, celsius: -20}];
    const scene = {spotC: 150, points, photo: false, roughCalibration: true};
    const frame = await grabOnce(new ScriptedCamera({scene}));
    expect(celsiusAt(frame.grid, CENTRE)).toBe(150);
    expect(frame).toMatchObject({
      minC: -20,
      maxC: 150,
      photoJpeg: null,
      roughCalibration: true,
    });
  });

  test('shows pixels with no solution and overflowed ones', async () => {
    const scene = {spotC: Infinity, points: [{x: 0, y: 0, celsius: -Infinity}]};
    expect(await grabOnce(new ScriptedCamera({scene}))).toMatchObject({
      minC: -Infinity,
      maxC: Infinity,
      avgC: 22,
    });
  });

  test('stays disconnected until it is plugged in', async () => {
    const camera = new ScriptedCamera({plugged: false});
    const connecting = camera.connect();
    await settled();
    expect(camera.status.state).toBe('disconnected');
    camera.plugIn();
    await connecting;
    expect(camera.status.state).toBe('connecting');
  });

  test('prompts, is refused, and connects on a second try', async () => {
    const camera = new ScriptedCamera({connect: 'prompt'});
    const refused = camera.connect();
    expect(camera.status.prompting).toBe(true);
    camera.answerPrompt(false);
    await expect(refused).rejects.toMatchObject({code: 'usb_denied'});
    expect(camera.status).toMatchObject({state: 'error', prompting: false});
    const granted = camera.connect();
    camera.answerPrompt(true);
    await granted;
    expect(camera.status).toMatchObject({state: 'connecting', error: null});
  });

  test('can hang until it is disconnected', async () => {
    const camera = new ScriptedCamera({connect: 'hang'});
    const ended = jest.fn();
    camera.connect().then(ended, ended);
    await settled();
    expect(ended).not.toHaveBeenCalled();
    await camera.disconnect();
    await settled();
    expect(ended.mock.calls).toMatchObject([[{code: 'disconnected'}]]);
  });

  test('emits nothing while stalled or calibrating', async () => {
    jest.useFakeTimers();
    const camera = new ScriptedCamera({paced: true});
    await startStreaming(camera);
    const onFrame = jest.fn();
    camera.on('frame', onFrame);
    camera.stall();
    jest.advanceTimersByTime(5000);
    camera.startNuc();
    camera.show();
    jest.advanceTimersByTime(5000);
    expect(onFrame).not.toHaveBeenCalled();
    camera.endNuc();
    expect(onFrame).toHaveBeenCalledTimes(1);
    jest.useRealTimers();
  });

  test('is unplugged in the middle of a grab', async () => {
    const camera = new ScriptedCamera();
    await startStreaming(camera);
    camera.unplugDuringNextGrab();
    await expect(camera.grabFrame()).rejects.toMatchObject({
      code: 'disconnected',
    });
    expect(camera.status.state).toBe('disconnected');
  });

  test('holds a grab until it is released', async () => {
    const camera = new ScriptedCamera();
    await startStreaming(camera);
    const release = camera.holdNextGrab();
    const grabbing = camera.grabFrame();
    await settled();
    camera.show({spotC: 40});
    release();
    expect((await grabbing).maxC).toBe(40);
  });
});
