import type {Radiometry} from '../../thermal/radiometry';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import type {GrabbedFrame, ThermalCamera} from '../camera';

/** Connects, grabs one frame and disconnects: a capture with no live view. */
export const grabOnce = async (
  camera: ThermalCamera,
  radiometry: Radiometry = FACTORY_RADIOMETRY,
): Promise<GrabbedFrame> => {
  camera.setRadiometry(radiometry);
  try {
    await camera.connect();
    await camera.startStream();
    return await camera.grabFrame();
  } finally {
    await camera.disconnect();
  }
};
