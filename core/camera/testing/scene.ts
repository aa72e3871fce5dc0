import {CENTRE, indexAt} from '../../thermal/grid';
import type {Exposure} from '../exposure';
import {CALIBRATION, sense} from '../simulated/sensor';

/**
 * Temperatures as they read under the factory radiometry. −Infinity gives a
 * pixel with no solution, and anything over 180 °C an overflowed one.
 */
export interface Scene {
  /** Of every pixel that is not named below. */
  backgroundC: number;
  /** Of the centre pixel, where the spot starts. */
  spotC?: number;
  /** Single pixels, each at a place 0–1 on the grid. */
  points?: {x: number; y: number; celsius: number}[];
  photo: boolean;
  roughCalibration: boolean;
  width: number;
  height: number;
}

export const DEFAULT_SCENE: Scene = {
  backgroundC: 22,
  photo: true,
  roughCalibration: false,
  width: 12,
  height: 16,
};

export const SCRIPTED_IDENTITY = {model: 'Scripted', serial: 'S-0001'};

/** A plain 24 × 32 JPEG: a dark square on grey. */
export const TINY_JPEG = Uint8Array.from(
  atob(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAgABgDASIAAhEBAxEB/8QAFwABAQEBAAAAAAAAAAAAAAAAAAQFBv/EAB0QAQEAAQQDAAAAAAAAAAAAAAATYQEVVOEWoqP/xAAWAQEBAQAAAAAAAAAAAAAAAAAAAQL/xAAVEQEBAAAAAAAAAAAAAAAAAAAAEf/aAAwDAQACEQMRAD8A3alUNWD5TrxPr0kHWVENQggqxdl05Pp2srkrlqIuqIa5CI//2Q==',
  ),
  character => character.charCodeAt(0),
);

const countFor = (celsius: number) =>
  celsius === -Infinity ? 0 : sense(Math.min(celsius, 1000));

export const exposeScene = (scene: Scene): Exposure => {
  const {width, height, backgroundC, spotC = backgroundC, points = []} = scene;
  const values = new Uint16Array(width * height).fill(countFor(backgroundC));
  for (const point of [{...CENTRE, celsius: spotC}, ...points]) {
    values[indexAt(scene, point)] = countFor(point.celsius);
  }
  return {
    ...SCRIPTED_IDENTITY,
    calibration: CALIBRATION,
    counts: {width, height, values},
    photoJpeg: scene.photo ? TINY_JPEG : null,
    roughCalibration: scene.roughCalibration,
  };
};
