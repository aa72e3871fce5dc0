// The temperatures that a camera's SDK gave at the shutter, which the file that
// it saved need not repeat: a grid's codes, low byte first, and nothing else.
import type {ThermalImage} from '../model/image';
import {capturedRendition, gridSizeOf} from '../model/image';
import type {Grid} from '../thermal/grid';
import type {Fault} from './checkedFiles';
import {readChecked} from './checkedFiles';
import type {FileCheck, Files} from './files';
import {imageFolder} from './folders';

export const keptGridPath = (imageId: string): string =>
  `${imageFolder(imageId)}/temperatures.u16`;

export const readKeptGrid = async (
  files: Files,
  image: ThermalImage,
  checks: Map<string, FileCheck>,
): Promise<Grid | Fault> => {
  const path = keptGridPath(image.id);
  const bytes = await readChecked(files, path, checks.get(path));
  return typeof bytes === 'string'
    ? bytes
    : {
        ...gridSizeOf(capturedRendition(image)),
        codes: new Uint16Array(new Uint8Array(bytes).buffer),
      };
};
