import EventEmitter from 'eventemitter3';
import {timestamp} from '../model/stamps';
import type {Radiometry} from '../thermal/radiometry';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import type {
  CameraError,
  CameraLink,
  CameraListeners,
  CameraOptions,
  CameraState,
  CameraStatus,
  Frame,
  GrabbedFrame,
  ThermalCamera,
} from './camera';
import {calibratingError, disconnectedError, settlingError} from './camera';

export const NO_CAMERA: CameraStatus = {
  state: 'disconnected',
  model: '',
  serial: '',
  lastNucAt: null,
  error: null,
  prompting: false,
  handheld: null,
  handheldsToPick: [],
};

/** What all cameras share: events, status, settings and a frame's readings. */
export abstract class BaseCamera implements ThermalCamera {
  status = NO_CAMERA;
  protected radiometry = FACTORY_RADIOMETRY;
  protected options = {autoNuc: true, withPhoto: true, watched: true};
  private readonly events = new EventEmitter<keyof CameraListeners>();

  abstract connect(link?: CameraLink, handheld?: string | null): Promise<void>;
  abstract startStream(): Promise<void>;
  abstract runNuc(): Promise<void>;
  abstract grabFrame(): Promise<GrabbedFrame>;
  abstract disconnect(): Promise<void>;

  on<Name extends keyof CameraListeners>(
    name: Name,
    listener: CameraListeners[Name],
  ): () => void {
    this.events.on(name, listener);
    return () => this.events.off(name, listener);
  }

  setRadiometry(radiometry: Radiometry): void {
    this.radiometry = radiometry;
  }

  setOptions(change: Partial<CameraOptions>): void {
    this.options = {...this.options, ...change};
  }

  protected updateStatus(change: Partial<CameraStatus>): void {
    this.status = {...this.status, ...change};
    this.events.emit('state', this.status);
  }

  /** Enters a state. Leaving `calibrating`, still connected, dates the NUC. */
  protected enter(state: Exclude<CameraState, 'error'>): void {
    const previous = this.status.state;
    if (state === previous) {
      return;
    }
    if (state === 'disconnected') {
      this.updateStatus(NO_CAMERA);
    } else if (previous === 'calibrating') {
      this.updateStatus({state, lastNucAt: timestamp()});
    } else {
      this.updateStatus({state, error: null});
    }
  }

  protected fail(error: CameraError): void {
    this.updateStatus({...NO_CAMERA, state: 'error', error});
  }

  protected assertStreaming(): void {
    if (this.status.state === 'calibrating') {
      throw calibratingError();
    }
    if (this.status.state === 'settling') {
      throw settlingError();
    }
    if (this.status.state !== 'streaming') {
      throw disconnectedError();
    }
  }

  protected emitFrame(frame: Frame): void {
    this.events.emit('frame', frame);
  }
}
