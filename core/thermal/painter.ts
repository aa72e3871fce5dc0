import type * as SkiaModule from '@shopify/react-native-skia';
import type {Grid, Point, Size} from './grid';
import type {ImageMode} from './modes';
import type {PaletteName} from './palettes';
import type {ScaleStops} from './stops';

/** The parts of Skia that a host hands in. */
export type SkiaKit = Pick<
  typeof SkiaModule,
  | 'Skia'
  | 'AlphaType'
  | 'ClipOp'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'TileMode'
>;

export interface Subject {
  grid: Grid;
  /** The visual picture, covering exactly what the grid covers. */
  photoJpeg: Uint8Array | null;
}

export interface PictureStyle {
  /** Without a photo, every mode draws the thermal picture. */
  mode: ImageMode;
  palette: PaletteName;
  stopsC: ScaleStops;
}

/** A window in a picture that shows the place `at` enlarged. */
export interface Loupe {
  window: Point & Size;
  at: Point;
  zoom: number;
}

/** Lets the screen draw in the middle of long work. */
export type Pause = () => Promise<void>;

/**
 * Draws frames in one colouring, for the screen and for saved files. It calls
 * Skia only as it draws, so making one cannot fail.
 */
export interface Painter {
  /** For the screen. The caller disposes of the picture. */
  record(
    subject: Subject,
    style: PictureStyle,
    size: Size,
    loupe?: Loupe,
  ): SkiaModule.SkPicture;
  /**
   * For a file: MSX in that mode, and the thermal picture otherwise. It has the
   * grid's size, enlarged to 640 on the long side if smaller.
   */
  renderPng(
    subject: Subject,
    style: PictureStyle,
    pause: Pause,
  ): Promise<Uint8Array>;
  /** Frees what it holds. It can still draw. */
  dispose(): void;
}
