import {strFromU8, strToU8} from 'fflate';
import mapValues from 'lodash-es/mapValues';
import round from 'lodash-es/round';
import type {Size} from '../thermal/grid';
import type {Radiometry} from '../thermal/radiometry';
import {viewOf} from './bytes';
import {checkCalibration} from './checkCalibration';
import type {Calibration, Conditions} from './equations';
import {toConditions, ZERO_C_IN_K} from './equations';
import type {FffRecord} from './fff';
import {readRecordHead, RECORD_TYPES, writeRecordHead} from './fff';
import {damaged} from './refusal';

export interface CameraInfo {
  model: string;
  serial: string;
  calibration: Calibration;
  radiometry: Radiometry;
}

const ORDER_MARK = 2;
const RECORD_BYTES = 2476;

// Offsets of 32-bit floats.
const CONDITION_OFFSETS: Record<keyof Conditions, number> = {
  emissivity: 0x20,
  distanceM: 0x24,
  reflectedK: 0x28,
  airK: 0x2c,
  humidity: 0x3c,
};
const CONSTANT_OFFSETS: Record<Exclude<keyof Calibration, 'o'>, number> = {
  windowK: 0x30,
  windowTransmission: 0x34,
  r1: 0x58,
  b: 0x5c,
  f: 0x60,
  alpha1: 0x70,
  alpha2: 0x74,
  beta1: 0x78,
  beta2: 0x7c,
  x: 0x80,
  rangeTopK: 0x90,
  rangeBottomK: 0x94,
  clipTopK: 0x98,
  clipBottomK: 0x9c,
  r2: 0x30c,
};
/** The one constant that is a signed integer. */
const PLANCK_O_OFFSET = 0x308;
/** Unix seconds, milliseconds, and the minutes to subtract for local time. */
const TIME_OFFSET = 0x384;
const MODEL_FIELD = {at: 0xd4, length: 32};
const SERIAL_FIELD = {at: 0x104, length: 16};

/** Rounds away what 32-bit floats added, to give back the values that were set. */
const toRadiometry = (stored: Conditions): Radiometry => ({
  emissivity: round(stored.emissivity, 6),
  reflectedC: round(stored.reflectedK - ZERO_C_IN_K, 4),
  distanceM: round(stored.distanceM, 4),
  airC: round(stored.airK - ZERO_C_IN_K, 4),
  // Most cameras store a fraction, and a few store percent.
  humidityPct: round(stored.humidity * (stored.humidity > 2 ? 1 : 100), 4),
});

export const readCameraInfo = ({bytes}: FffRecord): CameraInfo => {
  const {isLittleEndian} = readRecordHead(bytes);
  if (bytes.length < CONSTANT_OFFSETS.r2 + 4) {
    throw damaged('its calibration is cut short');
  }
  const view = viewOf(bytes);
  const float = (at: number) => view.getFloat32(at, isLittleEndian);
  const text = ({at, length}: typeof MODEL_FIELD) =>
    strFromU8(bytes.subarray(at, at + length), true).split('\0')[0];
  return {
    model: text(MODEL_FIELD),
    serial: text(SERIAL_FIELD),
    calibration: checkCalibration({
      ...mapValues(CONSTANT_OFFSETS, float),
      o: view.getInt32(PLANCK_O_OFFSET, isLittleEndian),
    }),
    radiometry: toRadiometry(mapValues(CONDITION_OFFSETS, float)),
  };
};

export const writeCameraInfo = (
  {model, serial, calibration, radiometry}: CameraInfo,
  size: Size,
  takenAt: Date,
): FffRecord => {
  const bytes = new Uint8Array(RECORD_BYTES);
  const view = viewOf(bytes);
  const setFloats = <Name extends string>(
    offsets: Record<Name, number>,
    values: Record<NoInfer<Name>, number>,
  ) => {
    for (const name in offsets) {
      view.setFloat32(offsets[name], values[name], true);
    }
  };
  const setText = ({at, length}: typeof MODEL_FIELD, text: string) =>
    bytes.set(strToU8(text.slice(0, length), true), at);
  bytes.set(writeRecordHead(ORDER_MARK, size));
  setFloats(CONDITION_OFFSETS, toConditions(radiometry));
  setFloats(CONSTANT_OFFSETS, calibration);
  view.setInt32(PLANCK_O_OFFSET, calibration.o, true);
  view.setUint32(TIME_OFFSET, Math.floor(takenAt.getTime() / 1000), true);
  view.setUint32(TIME_OFFSET + 4, takenAt.getMilliseconds(), true);
  view.setInt16(TIME_OFFSET + 8, takenAt.getTimezoneOffset(), true);
  setText(MODEL_FIELD, model);
  setText(SERIAL_FIELD, serial);
  return {type: RECORD_TYPES.cameraInfo, subtype: 1, bytes};
};
