import type {SkiaKit} from '../thermal/painter';
import {alignPhoto} from './alignPhoto';
import {startsWith} from '../bytes';
import type {CameraInfo} from './cameraInfo';
import {readCameraInfo, writeCameraInfo} from './cameraInfo';
import type {Calibration, Counts} from './equations';
import type {FindRecord} from './fff';
import {readFff, RECORD_TYPES, writeFff} from './fff';
import {
  assertComplete,
  insertChunks,
  joinChunks,
  JPEG_START,
  readSegments,
} from './jpeg';
import type {Orientation} from './orientation';
import {readOrientation, uprightCounts} from './orientation';
import {readPhoto, writePhoto} from './photoRecords';
import {readRawData, writeRawData} from './rawData';
import {noTemperatureData, Refusal} from './refusal';

const MAX_MEGABYTES = 32;

/** What a FLIR radiometric JPEG holds, upright. */
export interface Thermogram extends CameraInfo {
  counts: Counts;
  /** Covers exactly what the counts cover. */
  photoJpeg: Uint8Array | null;
}

export type ThermalData = Omit<Thermogram, 'photoJpeg'>;

/** To be called before a file is read into memory. */
export const assertReadableSize = (sizeBytes: number): void => {
  if (sizeBytes > MAX_MEGABYTES * 1024 * 1024) {
    throw new Refusal(`The file is over ${MAX_MEGABYTES} MB.`);
  }
};

/** A file's records, and the turn that makes their pictures upright. */
interface Container {
  findRecord: FindRecord;
  orientation: Orientation;
}

/**
 * Only EXIF turns the data: an editor that turned the visible JPEG and reset
 * the tag has not said which way.
 */
const openContainer = (file: Uint8Array): Container => {
  assertReadableSize(file.length);
  if (!startsWith(file, JPEG_START)) {
    throw noTemperatureData(file.length ? 'it is not a JPEG' : 'it is empty');
  }
  const segments = readSegments(file);
  assertComplete(file, segments);
  return {
    findRecord: readFff(joinChunks(segments)),
    orientation: readOrientation(segments),
  };
};

const NEEDED_RECORDS = {rawData: 'thermal picture', cameraInfo: 'calibration'};

const recordIn = (
  {findRecord}: Container,
  name: keyof typeof NEEDED_RECORDS,
) => {
  const record = findRecord(RECORD_TYPES[name]);
  if (!record) {
    throw noTemperatureData(`it holds no ${NEEDED_RECORDS[name]}`);
  }
  return record;
};

const thermalDataIn = (container: Container): ThermalData => {
  const rawData = recordIn(container, 'rawData');
  return {
    ...readCameraInfo(recordIn(container, 'cameraInfo')),
    counts: uprightCounts(readRawData(rawData), container.orientation),
  };
};

/** Leaves the photo unread. Throws a `Refusal` for a file that cannot be used. */
export const readThermalData = (file: Uint8Array): ThermalData =>
  thermalDataIn(openContainer(file));

/** Works even if the counts are unreadable. Throws a `Refusal` without a usable calibration. */
export const readCalibration = (file: Uint8Array): Calibration =>
  readCameraInfo(recordIn(openContainer(file), 'cameraInfo')).calibration;

/** Throws a `Refusal` for a file that cannot be used. A bad photo only leaves it without one. */
export const readRadiometricJpeg = (
  skia: SkiaKit,
  file: Uint8Array,
): Thermogram => {
  const container = openContainer(file);
  const {findRecord, orientation} = container;
  const data = thermalDataIn(container);
  const photo = readPhoto(findRecord);
  return {
    ...data,
    photoJpeg: photo && alignPhoto(skia, photo, data.counts, orientation),
  };
};

/**
 * `previewJpeg` is what ordinary picture viewers show. The file is built anew,
 * so nothing else of a source file, such as its location, carries over.
 */
export const writeRadiometricJpeg = (
  {counts, photoJpeg, ...info}: Thermogram,
  previewJpeg: Uint8Array,
  takenAt: Date,
): Uint8Array =>
  insertChunks(
    previewJpeg,
    writeFff([
      writeCameraInfo(info, counts, takenAt),
      writeRawData(counts),
      ...(photoJpeg ? writePhoto(photoJpeg, counts) : []),
    ]),
  );
