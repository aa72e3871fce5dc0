import type {CameraErrorCode, CameraLink} from '../camera';
import {CameraError} from '../camera';
import {SoftwareCamera} from '../softwareCamera';
import type {Scene} from './scene';
import {DEFAULT_SCENE, exposeScene, SCRIPTED_IDENTITY} from './scene';

export interface Script {
  /** While false, a USB `connect` waits for `plugIn`. */
  plugged: boolean;
  /**
   * How `connect` goes: it succeeds, waits for `answerPrompt`, never ends, or
   * fails with a code such as 'usb_denied'.
   */
  connect: 'ready' | 'prompt' | 'hang' | CameraErrorCode;
  /** Streams and ends NUCs on timers. Otherwise the test takes every step. */
  paced: boolean;
  scene: Partial<Scene>;
}

/** The test fake. `script` may be changed at any time. */
export class ScriptedCamera extends SoftwareCamera {
  readonly script: Script;
  /** The link of every `connect` so far. */
  readonly connects: CameraLink[] = [];
  private stalled = false;
  private grabGate?: () => Promise<void>;
  private onPlugIn?: () => void;
  private onAnswer?: (granted: boolean) => void;

  constructor(script: Partial<Script> = {}) {
    super();
    this.script = {
      plugged: true,
      connect: 'ready',
      paced: false,
      scene: {},
      ...script,
    };
  }

  /** What the app last set. */
  get settings() {
    return {radiometry: this.radiometry, autoNuc: this.options.autoNuc};
  }

  /** What the app last said of the screen that shows the frames. */
  get viewing() {
    return {withPhoto: this.options.withPhoto, watched: this.options.watched};
  }

  async connect(link: CameraLink = 'usb') {
    this.halt();
    this.connects.push(link);
    if (link === 'usb' && !this.script.plugged) {
      const plugged = this.until<void>(resolve => (this.onPlugIn = resolve));
      this.enter('disconnected');
      await plugged;
    }
    const outcome = this.script.connect;
    const answered = this.until<boolean>(resolve => {
      this.onAnswer = resolve;
      if (outcome !== 'prompt' && outcome !== 'hang') {
        resolve(true);
      }
    });
    this.enter('connecting');
    if (outcome === 'prompt') {
      this.updateStatus({prompting: true});
    }
    await this.calls.after(answered, granted => {
      if (!granted) {
        throw this.breakDown(link === 'usb' ? 'usb_denied' : 'nearby_denied');
      }
      if (outcome !== 'ready' && outcome !== 'prompt' && outcome !== 'hang') {
        throw this.breakDown(outcome);
      }
      this.opened(SCRIPTED_IDENTITY);
    });
  }

  override async grabFrame() {
    this.assertStreaming();
    const gate = this.grabGate;
    this.grabGate = undefined;
    if (gate) {
      await this.until<void>(resolve => gate().then(resolve));
    }
    return super.grabFrame();
  }

  plugIn() {
    this.script.plugged = true;
    this.onPlugIn?.();
  }

  unplug() {
    this.script.plugged = false;
    void this.disconnect();
  }

  answerPrompt(granted: boolean) {
    this.updateStatus({prompting: false});
    this.onAnswer?.(granted);
  }

  /** Changes the scene, if asked to, and emits one frame while streaming. */
  show(change: Partial<Scene> = {}) {
    this.script.scene = {...this.script.scene, ...change};
    this.stalled = false;
    this.tick();
  }

  /** No frame comes until the next `show`, and the state does not change. */
  stall() {
    this.stalled = true;
  }

  /** An automatic NUC, which lasts until `endNuc`. */
  startNuc() {
    this.assertStreaming();
    this.enter('calibrating');
  }

  endNuc() {
    if (this.status.state === 'calibrating') {
      this.enter('streaming');
      this.tick();
    }
  }

  /** No temperatures until `endSettling`. */
  startSettling() {
    this.enter('settling');
  }

  endSettling() {
    this.enter('streaming');
    this.tick();
  }

  /** Sets the state `error`. */
  breakDown(code: CameraErrorCode, message = `The camera failed (${code}).`) {
    const error = new CameraError(code, message);
    this.fail(error);
    return error;
  }

  /** The next `grabFrame` waits until the returned function is called. */
  holdNextGrab() {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    this.grabGate = () => released;
    return release;
  }

  unplugDuringNextGrab() {
    this.grabGate = () => Promise.resolve().then(() => this.unplug());
  }

  protected expose() {
    return exposeScene({...DEFAULT_SCENE, ...this.script.scene});
  }

  protected override startPacing() {
    if (this.script.paced) {
      super.startPacing();
    }
  }

  protected override tick() {
    if (!this.stalled) {
      super.tick();
    }
  }

  protected override calibrate() {
    if (this.script.paced) {
      super.calibrate();
    } else {
      this.startNuc();
    }
  }

  private until<T>(start: (resolve: (value: T) => void) => void) {
    return this.calls.after(new Promise<T>(start), value => value);
  }
}
