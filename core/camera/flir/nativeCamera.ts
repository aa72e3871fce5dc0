import type {Size} from '../../thermal/grid';
import type {Radiometry} from '../../thermal/radiometry';
import type {CameraLink} from '../camera';

export type ScanSource = CameraLink | 'emulator';

export interface FrameRequest {
  /** Set on the frame before its temperatures are read. */
  radiometry: Radiometry;
  /** Clockwise, 0 to 3, for the grid and the photo but not the radiometric JPEG. */
  quarterTurns: number;
  withPhoto: boolean;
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
  /**
   * What the SDK says of the grid's pixels: `EXACT`, `ROUGH` (unreliable
   * throughout), `SETTLING` (not yet worked out) or `EMPTY` (all are invalid).
   */
  quality: string;
  /** Pixels whose codes lie beyond these are outside what the camera is calibrated for. */
  exactFrom?: number;
  exactTo?: number;
  /** Whether the SDK rendered this frame as a photo. */
  photoAvailable: boolean;
  /** A JPEG, if it was asked for and could be made. */
  photo?: string;
  /** Read back from the SDK, which keeps 32-bit floats. */
  radiometry: Radiometry;
  radiometricJpeg?: string;
}

export type NativeEventType =
  /** `detail` is a camera's name. A handheld's is that of its Wi-Fi. */
  | 'found'
  | 'lost'
  /** The system, and not the app, has stopped the scan. */
  | 'scanEnded'
  /** A new frame can be read. */
  | 'frame'
  /** `detail` is a name of the Android SDK's `NucState`. */
  | 'nuc'
  /** For these three, `detail` is the cause. */
  | 'scanError'
  | 'streamError'
  | 'disconnected';

export interface NativeEvent {
  /** The number that `open` was given. */
  connectionId: number;
  type: string;
  detail: string;
}

export interface ConnectedCamera {
  model: string;
  serial: string;
  hasThermalStream: boolean;
}

/**
 * The wrappers round FLIR's SDK. They decide nothing: each call is one step,
 * run in the order of the calls, that rejects with the SDK's own message.
 */
export interface NativeCamera {
  onCameraEvent(listener: (event: NativeEvent) => void): {remove(): void};
  /** Begins a connection, in place of any other. */
  open(connectionId: number): Promise<void>;
  /** Looks for cameras until `connect` has succeeded. */
  scan(source: ScanSource): Promise<void>;
  /** `GRANTED`, `DENIED` or a name of the Android SDK's `ErrorType`. */
  requestUsbAccess(cameraName: string): Promise<string>;
  /** On iOS this is left to `connect`. */
  joinWifi(cameraName: string): Promise<void>;
  /** Only the Android SDK takes a time limit. */
  connect(cameraName: string, timeoutMs: number): Promise<ConnectedCamera>;
  /** Starts `frame` and `nuc` events. */
  startStream(): Promise<void>;
  /** The newest frame, or null if the SDK says to skip it. */
  readFrame(request: FrameRequest): Promise<NativeFrame | null>;
  /** Has the SDK process the newest frame, and reads nothing of it. */
  skipFrame(): Promise<void>;
  runNuc(): Promise<void>;
  setNucInterval(seconds: number): Promise<void>;
  setFusionDistance(metres: number): Promise<void>;
  /** Ends the connection at whatever step it is, and leaves the camera's Wi-Fi. */
  disconnect(): Promise<void>;
}
