import {CENTRE} from '../../thermal/grid';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';

export const startStreaming = async camera => {
  await camera.connect();
  await camera.startStream();
};

/** Connects, grabs one frame and disconnects. */
export const grabOnce = async (
  camera,
  radiometry = FACTORY_RADIOMETRY,
  spot = CENTRE,
) => {
  camera.setRadiometry(radiometry);
  camera.setSpot(spot);
  try {
    await startStreaming(camera);
    return await camera.grabFrame();
  } finally {
    await camera.disconnect();
  }
};
