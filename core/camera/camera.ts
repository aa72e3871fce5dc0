import {messageOf} from '../errors';
import type {Measurement} from '../thermal/measure';
import {measure} from '../thermal/measure';
import type {Doubts} from '../thermal/readings';
import type {Subject} from '../thermal/painter';
import type {Radiometry} from '../thermal/radiometry';

export type CameraState =
  | 'disconnected'
  | 'connecting'
  | 'streaming'
  | 'calibrating'
  /** Frames come, but the camera has yet to work out their temperatures. */
  | 'settling'
  | 'error';

export type CameraLink = 'usb' | 'handheld';

export type CameraErrorCode =
  /** The user refused access to the USB camera. */
  | 'usb_denied'
  /** The user refused Bluetooth or Wi-Fi access for the handheld. */
  | 'nearby_denied'
  | 'timeout'
  | 'no_thermal_stream'
  | 'connection_failed'
  | 'stream_failed'
  /** The camera went on calibrating or settling for too long. */
  | 'not_calibrated'
  /** The replay camera cannot use a file. The message names it and the cause. */
  | 'bad_file'
  /** The camera went away, or was told to, before the call could finish. */
  | 'disconnected'
  | 'calibrating';

export class CameraError extends Error {
  constructor(
    readonly code: CameraErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Anything thrown as a `CameraError`, with `code` unless it has one of its own. */
export const asCameraError = (
  error: unknown,
  code: CameraErrorCode,
): CameraError =>
  error instanceof CameraError
    ? error
    : new CameraError(code, messageOf(error));

export const disconnectedError = (): CameraError =>
  new CameraError('disconnected', 'The camera is disconnected.');

export const calibratingError = (): CameraError =>
  new CameraError('calibrating', 'The camera is calibrating.');

export const settlingError = (): CameraError =>
  new CameraError('calibrating', 'The camera is settling.');

export interface CameraStatus {
  state: CameraState;
  model: string;
  serial: string;
  /** ISO time, with its UTC offset, at which the last NUC ended. */
  lastNucAt: string | null;
  error: CameraError | null;
  /** A system permission prompt is showing, so time-outs should wait. */
  prompting: boolean;
  /** The name of the handheld that is being joined, or used. */
  handheld: string | null;
  /** The names of the handhelds in range, while the user must pick one. */
  handheldsToPick: string[];
}

/** What a camera delivers. All else is derived from it, once, for every camera. */
export interface RawFrame extends Subject, Doubts {
  /** The values under which this very grid was computed. */
  radiometry: Radiometry;
  /** Whether the camera can give a photo, though this frame may carry none. */
  photoAvailable: boolean;
}

export type Frame = RawFrame & Measurement;

export const measured = (raw: RawFrame): Frame => ({
  ...raw,
  ...measure(raw.grid),
});

/** The frame of a capture. */
export interface GrabbedFrame
  extends Frame, Pick<CameraStatus, 'model' | 'serial' | 'lastNucAt'> {
  /** Only where an SDK made the radiometric JPEG, which need not hold this very grid. */
  sdkFile?: {
    /** Clockwise quarter turns that are expected to line its picture up with the grid. */
    turns: number;
  };
  /**
   * This frame's radiometric JPEG. A camera whose SDK makes none calls
   * `preview` for the JPEG that ordinary picture viewers will show.
   */
  radiometricJpeg(preview: () => Uint8Array): Uint8Array;
}

export interface CameraOptions {
  autoNuc: boolean;
  /** While false, live frames may go without their photo. A grab never does. */
  withPhoto: boolean;
  /** While false, the camera stays connected but emits no frame. */
  watched: boolean;
}

export interface CameraListeners {
  state: (status: CameraStatus) => void;
  /** Only while `streaming` and watched. Late frames are dropped, not queued. */
  frame: (frame: Frame) => void;
}

export interface ThermalCamera {
  readonly status: CameraStatus;
  /** Returns the function that removes the listener. */
  on<Name extends keyof CameraListeners>(
    name: Name,
    listener: CameraListeners[Name],
  ): () => void;
  /**
   * Resolves once a camera is ready to stream, still in state `connecting`.
   * Over USB the state stays `disconnected` for as long as none is plugged in.
   * A failure sets the state `error` and rejects with a `CameraError`.
   * It may be called again after an unplug, an error or `disconnect`.
   * Only the `handheld` of that name is joined. Given none, one that is alone in
   * range is. Otherwise the status lists those to pick from, for another call.
   */
  connect(link?: CameraLink, handheld?: string | null): Promise<void>;
  /** The state turns `streaming` just before the first frame is emitted. */
  startStream(): Promise<void>;
  /** Starts a NUC. The state is `calibrating` for as long as the camera says. */
  runNuc(): Promise<void>;
  /** These two may be called in any state, and outlast a reconnect. */
  setRadiometry(radiometry: Radiometry): void;
  setOptions(change: Partial<CameraOptions>): void;

  /**
   * One whole frame, computed under the radiometry last set. Rejects with a
   * `CameraError` unless the camera streams from the call until it is done.
   */
  grabFrame(): Promise<GrabbedFrame>;
  /** Ends everything, a pending `connect` too. No frame follows. Never rejects. */
  disconnect(): Promise<void>;
}
