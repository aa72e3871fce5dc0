import groupBy from 'lodash-es/groupBy';
import type {DamagedImage, NumberedImage} from '../model/image';
import type {FileCheck, Files} from '../storage/files';
import type {PathField} from './manifest';
import {IMAGE_FILES, pathInZip} from './manifest';

export interface ImageFile extends FileCheck {
  image: NumberedImage;
  field: PathField;
  storedPath: string;
  /** Its name in the ZIP. */
  name: string;
}

export type Fault = 'is missing' | 'is damaged' | 'cannot be read';

export interface FaultyFile {
  file: ImageFile;
  fault: Fault;
}

export const listImageFiles = (
  images: NumberedImage[],
  checks: Map<string, FileCheck>,
): ImageFile[] =>
  images.flatMap(image =>
    (Object.keys(IMAGE_FILES) as PathField[]).flatMap(field => {
      const storedPath = image[field];
      if (storedPath === null) {
        return [];
      }
      const check = checks.get(storedPath);
      if (!check) {
        throw new Error(`No size and CRC were given for ${storedPath}`);
      }
      const name = pathInZip(image, field);
      return {...check, image, field, storedPath, name};
    }),
  );

/** The bytes, if they have the stored size. Their CRC is the caller's to check. */
export const readImageFile = async (
  files: Files,
  {storedPath, sizeBytes}: ImageFile,
): Promise<Uint8Array | Fault> => {
  try {
    const bytes = await files.read(storedPath);
    if (!bytes) {
      return 'is missing';
    }
    return bytes.length === sizeBytes ? bytes : 'is damaged';
  } catch {
    // One bad sector must not hold back the other images.
    return 'cannot be read';
  }
};

export const damagedImages = (faulty: FaultyFile[]): DamagedImage[] =>
  Object.values(groupBy(faulty, ({file}) => file.image.number)).map(own => ({
    id: own[0].file.image.id,
    number: own[0].file.image.number,
    problem: own
      .map(({file, fault}) => `its ${IMAGE_FILES[file.field].label} ${fault}`)
      .join(' and '),
  }));
