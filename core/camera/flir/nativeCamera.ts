import type {Size} from '../../thermal/grid';
import type {Radiometry} from '../../thermal/radiometry';
import type {CameraLink} from '../camera';

export interface FrameRequest {
  /** Set on the frame before its temperatures are read. */
  radiometry: Radiometry;
  /** Clockwise, for the grid and the photo alike. */
  quarterTurns: number;
  /** A larger photo is shrunk to this. */
  photoLongSide: number;
  withRadiometricJpeg: boolean;
}

/** Bytes are base64, as a module's spec allows no `ArrayBuffer`. */
export interface NativeFrame extends Size {
  /** How many frames the stream had delivered when this one was read. */
  sequence: number;
  /** A `Grid`'s codes, low byte first. */
  grid: string;
  /** A JPEG of what the SDK rendered. */
  photo: string;
  /** Read back from the SDK, which keeps 32-bit floats. */
  radiometry: Radiometry;
  radiometricJpeg?: string;
}

export interface NativeEvent {
  /** The number that `discover` was given. */
  session: number;
  /**
   * - `found`, `lost`: `detail` is a camera's id.
   * - `frame`: one can be read.
   * - `nuc`: `detail` is a name of the Android SDK's `NucState`.
   * - `discoveryError`, `streamError`, `disconnected`: `detail` is the cause.
   */
  type: string;
  detail: string;
}

/**
 * The wrappers round FLIR's SDK. They decide nothing: each call is one step,
 * run in the order of the calls, that rejects with the SDK's own message.
 */
export interface NativeCamera {
  onCameraEvent(listener: (event: NativeEvent) => void): {remove(): void};
  /** Opens a session, and looks for cameras until `connect` has succeeded. */
  discover(session: number, source: CameraLink | 'emulator'): Promise<void>;
  /** `GRANTED`, `DENIED` or a name of the Android SDK's `ErrorType`. */
  requestUsbAccess(cameraId: string): Promise<string>;
  /** On iOS this is left to `connect`. */
  joinWifi(cameraId: string): Promise<void>;
  /** Only the Android SDK takes a time limit. */
  connect(
    cameraId: string,
    timeoutMs: number,
  ): Promise<{model: string; serial: string; hasThermalStream: boolean}>;
  /** Starts `frame` and `nuc` events. */
  startStream(): Promise<void>;
  /** The newest frame, or null if the SDK says to skip it. */
  readFrame(request: FrameRequest): Promise<NativeFrame | null>;
  runNuc(): Promise<void>;
  setNucInterval(seconds: number): Promise<void>;
  setFusionDistance(metres: number): Promise<void>;
  /** Ends the session at whatever step it is, and leaves the camera's Wi-Fi. */
  disconnect(): Promise<void>;
}
