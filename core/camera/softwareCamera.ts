import {BaseCamera} from './baseCamera';
import type {CameraError, CameraOptions, GrabbedFrame} from './camera';
import {disconnectedError} from './camera';
import type {Exposure} from './exposure';
import {frameOf, grabExposure} from './exposure';
import {PendingCalls} from './pendingCalls';

/** The rate of the supported cameras, 8.7 Hz. */
export const FRAME_MS = 115;
const NUC_MS = 1000;

/** A camera with no SDK behind it: it turns counts into frames and files itself. */
export abstract class SoftwareCamera extends BaseCamera {
  protected readonly calls = new PendingCalls();
  private isOpen = false;
  private frameTimer?: ReturnType<typeof setInterval>;
  private nucTimer?: ReturnType<typeof setTimeout>;

  /** Only called while connected. */
  protected abstract expose(): Exposure;

  async startStream(): Promise<void> {
    if (!this.isOpen) {
      throw disconnectedError();
    }
    if (this.status.state === 'connecting') {
      this.startPacing();
      this.enter('streaming');
      this.tick();
    }
  }

  async runNuc(): Promise<void> {
    if (this.status.state !== 'calibrating') {
      this.assertStreaming();
      this.calibrate();
    }
  }

  override setOptions(change: Partial<CameraOptions>): void {
    const resumed = change.watched && !this.options.watched;
    super.setOptions(change);
    if (resumed && this.status.state === 'streaming') {
      this.tick();
    }
  }

  async grabFrame(): Promise<GrabbedFrame> {
    this.assertStreaming();
    const {lastNucAt} = this.status;
    return {...grabExposure(this.expose(), this.radiometry), lastNucAt};
  }

  async disconnect(): Promise<void> {
    this.halt();
    this.enter('disconnected');
  }

  /** Makes the camera ready to stream. */
  protected opened(identity: {model: string; serial: string}): void {
    this.isOpen = true;
    this.updateStatus(identity);
  }

  /** Stops every timer and ends every pending call. */
  protected halt(): void {
    this.isOpen = false;
    clearInterval(this.frameTimer);
    clearTimeout(this.nucTimer);
    this.calls.endAll();
  }

  protected override fail(error: CameraError): void {
    this.halt();
    super.fail(error);
  }

  protected startPacing(): void {
    this.frameTimer = setInterval(() => this.tick(), FRAME_MS);
  }

  protected tick(): void {
    if (this.status.state === 'streaming' && this.options.watched) {
      this.emitFrame(frameOf(this.expose(), this.radiometry));
    }
  }

  protected calibrate(): void {
    this.nucTimer = setTimeout(() => this.enter('streaming'), NUC_MS);
    this.enter('calibrating');
  }
}
