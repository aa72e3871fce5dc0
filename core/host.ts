import type {Base64} from './base64';
import type {ThermalCamera} from './camera/camera';
import type {LocationSource} from './model/location';
import type {Files} from './storage/files';
import type {SqlDriver} from './storage/sql';
import type {Pause, SkiaKit} from './thermal/painter';

/** All that the app needs from a platform. Nothing else asks where it runs. */
export interface Host {
  files: Files;
  openDatabase(): Promise<SqlDriver>;
  /** The database's files as they are, by name, whether or not it opens. */
  readDatabase(): Promise<Record<string, Uint8Array>>;
  skia: SkiaKit;
  /** Must not wait for a timer: those stall in the background. */
  pause: Pause;
  base64: Base64;
  /** The built viewer, before a project's data is put into it. */
  viewerTemplate: string;
  location: LocationSource;
  /** Null in a build with no camera support, which offers the simulated one. */
  createCamera: (() => ThermalCamera) | null;
  /** Offers a stored file to the user. Whether they took it cannot be known. */
  share(path: string): Promise<void>;
  /** Reports a lost graphics context, where a view does not make a new one by itself. */
  watchGraphics?(onLost: () => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}
