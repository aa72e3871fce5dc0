import type * as SkiaModule from '@shopify/react-native-skia';
import type {Grid, Size} from './grid';
import type {ImageMode} from './modes';
import type {PaletteName} from './palettes';
import type {TemperatureRange} from './scale';

/** The parts of Skia that a host hands in. */
export type SkiaKit = Pick<
  typeof SkiaModule,
  | 'Skia'
  | 'AlphaType'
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
  scale: TemperatureRange;
}

/** A drawn picture, ready to encode. */
export interface Still {
  png(): Uint8Array;
  jpeg(): Uint8Array;
  dispose(): void;
}

/** Draws frames with the one shader, for the live view and for saved files. */
export interface Painter {
  /** For the live view. The caller disposes of the picture. */
  record(
    subject: Subject,
    style: PictureStyle,
    size: Size,
  ): SkiaModule.SkPicture;
  /** At the grid's size, enlarged to 640 on the long side if smaller. */
  render(subject: Subject, style: PictureStyle): Still;
  dispose(): void;
}
