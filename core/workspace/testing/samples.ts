import type {GrabbedFrame} from '../../camera/camera';
import {CENTRE, toCode} from '../../thermal/grid';
import {measure} from '../../thermal/measure';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {LIMITS} from '../../model/edition';
import {imageFromFrame} from '../imageFromFrame';
import {blankProject} from '../../model/projectSchema';
import type {CaptureRequest} from '../workspace';

export const projectFields = (change = {}) => ({
  ...blankProject(FACTORY_RADIOMETRY),
  name: 'Panel A',
  inspectionDate: '2027-01-06',
  ...change,
});

/** A 3 × 1 frame with no photo. Its radiometric file is just its preview. */
export const tinyFrame = (celsius = [10, 20.5, 60], change = {}) => {
  const grid = {width: 3, height: 1, codes: Uint16Array.from(celsius, toCode)};
  return {
    grid,
    ...measure(grid, CENTRE),
    photoJpeg: null,
    radiometry: FACTORY_RADIOMETRY,
    roughCalibration: false,
    model: 'Test camera',
    serial: '0042',
    lastNucAt: null,
    radiometricJpeg: preview => preview(),
    ...change,
  } satisfies GrabbedFrame;
};

export const captureRequest = (projectId, change = {}): CaptureRequest => ({
  projectId,
  frame: tinyFrame(),
  mode: 'thermal',
  palette: 'iron',
  scale: {mode: 'auto'},
  fix: null,
  ...change,
});

/** An image's record alone, with its files under `images/<id>`. */
export const imageRecord = (projectId, id, request = {}) =>
  imageFromFrame(captureRequest(projectId, request), LIMITS.demo.range, {
    id,
    folder: `images/${id}`,
  });

/** The code of the error with which a call rejects, or 'done'. */
export const outcomeOf = call =>
  call.then(
    () => 'done',
    error => error.code ?? error.message,
  );
