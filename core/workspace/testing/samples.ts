import type {GrabbedFrame} from '../../camera/camera';
import {TINY_JPEG} from '../../camera/testing/scene';
import {LIMITS} from '../../model/edition';
import {blankProject} from '../../model/projectSchema';
import {FIRST_CHOICES} from '../../thermal/choices';
import {toCode} from '../../thermal/grid';
import {measure} from '../../thermal/measure';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {createAnalyser} from '../analyse';
import type {CaptureRequest} from '../capture';
import {newImage} from '../capture';

export const projectFields = (change = {}) => ({
  ...blankProject(FACTORY_RADIOMETRY),
  name: 'Panel A',
  inspectionDate: '2027-01-06',
  ...change,
});

/** A 3 × 1 frame with no photo. Its radiometric file holds no temperatures. */
export const tinyFrame = (celsius = [10, 20.5, 60], change = {}) => {
  const grid = {
    width: celsius.length,
    height: 1,
    codes: Uint16Array.from(celsius, toCode),
  };
  return {
    grid,
    ...measure(grid),
    photoJpeg: null,
    radiometry: FACTORY_RADIOMETRY,
    roughCalibration: false,
    model: 'Test camera',
    serial: '0042',
    lastNucAt: null,
    radiometricJpeg: () => TINY_JPEG,
    ...change,
  } satisfies GrabbedFrame;
};

/** `change` may name any choice too. */
export const captureRequest = (
  projectId,
  {frame = tinyFrame(), fix = null, ...choices} = {},
): CaptureRequest => ({
  projectId,
  frame,
  choices: {...FIRST_CHOICES, ...choices},
  fix,
});

export const demoReadingsOf = (frame, points = FIRST_CHOICES.points) =>
  createAnalyser(null, LIMITS.demo.range)(frame, {...FIRST_CHOICES, points})
    .readings;

/** An image's record alone, with its files under `images/<id>`. */
export const imageRecord = (projectId, id, change = {}) => {
  const request = captureRequest(projectId, change);
  const analyse = createAnalyser(null, LIMITS.demo.range);
  return newImage(request, analyse(request.frame, request.choices), id);
};

/** The code of the error with which a call rejects, or 'done'. */
export const outcomeOf = call =>
  call.then(
    () => 'done',
    error => error.code ?? error.message,
  );
