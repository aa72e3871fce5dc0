import EventEmitter from 'eventemitter3';
import type {Radiometry} from '../../thermal/radiometry';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import type {CameraLink, Frame, GrabbedFrame, ThermalCamera} from '../camera';
import {asCameraError, CameraError} from '../camera';
import type {SessionEvent} from './state';
import {CLOSED, nextState, patienceMs, wantsCamera} from './state';

export interface CameraSettings {
  radiometry: Radiometry;
  autoNuc: boolean;
}

/**
 * Keeps a camera in step with the state machine in `state.ts`: connects it,
 * times it out, and lets go of it.
 */
export class CameraSession {
  state = CLOSED;
  /** The latest frame. It is current only while the phase is `live`. */
  frame: Frame | null = null;
  settings: CameraSettings = {
    radiometry: FACTORY_RADIOMETRY,
    autoNuc: true,
  };

  private readonly events = new EventEmitter<'change'>();
  private attempt: {unlisten: (() => void)[]} | null = null;
  private released = Promise.resolve();
  private timer?: ReturnType<typeof setTimeout>;

  /** `camera` is null in a build with no camera support. */
  constructor(private camera: ThermalCamera | null) {}

  /** The listener is called on each frame and each change of state. */
  subscribe = (listener: () => void): (() => void) => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  /** Also the way to retry. */
  connect(link: CameraLink = this.state.link): void {
    this.release();
    this.send({type: 'connect', link});
  }

  /** Resolves once the camera, and with it a handheld's Wi-Fi, is released. */
  close(): Promise<void> {
    this.send({type: 'close'});
    return this.released;
  }

  /** Swaps the camera for another, or for none, and closes the session. */
  replaceCamera(camera: ThermalCamera | null): void {
    void this.close();
    this.camera = camera;
    this.state = CLOSED;
  }

  setForeground(foreground: boolean): void {
    this.send({type: foreground ? 'foreground' : 'background'});
  }

  configure(change: Partial<CameraSettings>): void {
    this.settings = {...this.settings, ...change};
    if (change.radiometry) {
      this.camera?.setRadiometry(change.radiometry);
    }
    if (change.autoNuc !== undefined) {
      this.camera?.setAutoNuc(change.autoNuc);
    }
  }

  async runNuc(): Promise<void> {
    await this.camera?.runNuc();
  }

  async grabFrame(): Promise<GrabbedFrame> {
    if (!this.camera || this.state.phase !== 'live') {
      throw new CameraError('disconnected', 'The picture is not live.');
    }
    return this.camera.grabFrame();
  }

  private send(event: SessionEvent): void {
    const before = this.state;
    const state = nextState(before, event);
    this.state = state;

    if (!wantsCamera(state) || (state.unplugged && !before.unplugged)) {
      this.release();
    }
    if (wantsCamera(state) && !this.attempt && this.camera) {
      void this.engage(this.camera);
    }

    const patience = patienceMs(state);
    if (
      patience !== patienceMs(before) ||
      event.type === 'frame' ||
      event.type === 'connect'
    ) {
      clearTimeout(this.timer);
      if (patience !== null) {
        this.timer = setTimeout(() => this.send({type: 'deadline'}), patience);
      }
    }
    this.events.emit('change');
  }

  private async engage(camera: ThermalCamera): Promise<void> {
    const attempt: typeof this.attempt = {unlisten: []};
    this.attempt = attempt;
    await this.released;
    if (this.attempt !== attempt) {
      return;
    }
    attempt.unlisten = [
      camera.on('state', status => this.send({type: 'status', status})),
      camera.on('frame', frame => {
        this.frame = frame;
        this.send({type: 'frame'});
      }),
    ];
    try {
      this.configure(this.settings);
      await camera.connect(this.state.link);
      if (this.attempt === attempt) {
        await camera.startStream();
      }
    } catch (error) {
      if (this.attempt === attempt) {
        const {code, message} = asCameraError(error, 'connection_failed');
        this.send({type: 'fail', failure: {code, message}});
      }
    }
  }

  private release(): void {
    const {attempt, camera} = this;
    this.attempt = null;
    this.frame = null;
    if (attempt) {
      attempt.unlisten.forEach(unlisten => unlisten());
      this.released = this.released.then(() => camera?.disconnect());
    }
  }
}
