import EventEmitter from 'eventemitter3';
import type {Radiometry} from '../../thermal/radiometry';
import type {
  CameraLink,
  CameraOptions,
  Frame,
  GrabbedFrame,
  ThermalCamera,
} from '../camera';
import {asCameraError, CameraError} from '../camera';
import {deadlineMs} from './deadlines';
import type {SessionEvent} from './state';
import {CLOSED, nextState, wantsCamera} from './state';

type CameraSettings = Partial<CameraOptions & {radiometry: Radiometry}>;

/**
 * Keeps a camera in step with the state machine in `state.ts`: connects it,
 * times it out, and lets go of it.
 */
export class CameraSession {
  state = CLOSED;
  /** The latest frame. It is current only while the phase is `live`. */
  frame: Frame | null = null;

  private settings: CameraSettings = {};
  private readonly events = new EventEmitter<'change'>();
  private attempt: {unlisten: (() => void)[]} | null = null;
  private released = Promise.resolve();
  private deadline?: ReturnType<typeof setTimeout>;

  /** `camera` is null in a build with no camera support. */
  constructor(private camera: ThermalCamera | null) {}

  /** The listener is called on each frame and each change of state. */
  subscribe = (listener: () => void): (() => void) => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  /** Also the way to retry, and to pick a handheld by its name. */
  connect(
    link: CameraLink = this.state.link,
    handheld: string | null = null,
  ): void {
    this.release();
    this.send({type: 'connect', link, handheld});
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
    this.state = {...this.state, link: CLOSED.link};
  }

  setForeground(foreground: boolean): void {
    this.send({type: foreground ? 'foreground' : 'background'});
  }

  /** While nobody looks, the camera stays connected, but no frame is read. */
  setWatched(watched: boolean): void {
    this.send({type: 'watch', watched});
    this.configure({watched});
  }

  /** The settings also hold for any later camera. */
  configure(change: CameraSettings): void {
    const {radiometry, ...options} = change;
    this.settings = {...this.settings, ...change};
    if (radiometry) {
      this.camera?.setRadiometry(radiometry);
    }
    this.camera?.setOptions(options);
  }

  async runNuc(): Promise<void> {
    await this.camera?.runNuc();
  }

  async grabFrame(): Promise<GrabbedFrame> {
    if (!this.camera || this.state.phase !== 'live') {
      throw new CameraError('disconnected', 'The picture is not live.');
    }
    const {lastNucAt} = this.state.lastNuc;
    const frame = await this.camera.grabFrame();
    return {...frame, lastNucAt: frame.lastNucAt ?? lastNucAt};
  }

  private send(event: SessionEvent): void {
    const before = this.state;
    const state = nextState(before, event);
    this.state = state;

    if (!wantsCamera(state) || (state.unplugged && !before.unplugged)) {
      this.release();
    }
    if (wantsCamera(state) && !this.attempt && this.camera) {
      void this.start(this.camera);
    }

    const limitMs = deadlineMs(state);
    if (
      limitMs !== deadlineMs(before) ||
      event.type === 'frame' ||
      event.type === 'connect'
    ) {
      clearTimeout(this.deadline);
      if (limitMs !== null) {
        this.deadline = setTimeout(
          () => this.send({type: 'deadline'}),
          limitMs,
        );
      }
    }
    this.events.emit('change');
  }

  private async start(camera: ThermalCamera): Promise<void> {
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
      await camera.connect(this.state.link, this.state.handheld);
      if (this.attempt === attempt) {
        this.send({type: 'connected'});
      }
      // If the app is in the background, `connected` has released the camera.
      if (this.attempt === attempt) {
        await camera.startStream();
      }
    } catch (error) {
      if (this.attempt === attempt) {
        const failure = asCameraError(error, 'connection_failed');
        this.send({type: 'fail', failure});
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
