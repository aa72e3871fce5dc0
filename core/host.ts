import type {ThermalCamera} from './camera/camera';
import type {LocationSource} from './inspection/location';
import type {Files} from './storage/files';
import type {SqlDriver} from './storage/sql';
import type {SkiaKit} from './thermal/painter';

/** One native call each way: base64 in JavaScript costs 170 ms per MB on Hermes. */
export interface Base64 {
  encode(bytes: Uint8Array): string;
  /** The result spans its whole buffer, as Skia needs on a phone. */
  decode(text: string): Uint8Array;
}

/** All that the app needs from a platform. Nothing else asks where it runs. */
export interface Host {
  files: Files;
  openDatabase(): Promise<SqlDriver>;
  skia: SkiaKit;
  base64: Base64;
  /** The built viewer, before a project's data is put into it. */
  viewerTemplate: string;
  location: LocationSource;
  /** Null in a build with no camera support, which offers the simulated one. */
  createCamera: (() => ThermalCamera) | null;
  /** Offers a stored file to the user. Whether they took it cannot be known. */
  share(path: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}
