import type {Calibration, Converter} from '../radiometric/equations';
import {createConverter} from '../radiometric/equations';
import type {Thermogram} from '../radiometric/radiometricJpeg';
import {writeRadiometricJpeg} from '../radiometric/radiometricJpeg';
import type {Radiometry} from '../thermal/radiometry';
import {BaseCamera} from './baseCamera';
import type {CameraError, GrabbedFrame, RawFrame} from './camera';
import {disconnectedError} from './camera';
import {PendingCalls} from './pendingCalls';

/** The rate of the supported cameras, 8.7 Hz. */
export const FRAME_MS = 115;
export const NUC_MS = 1000;

/** What is in front of a camera, before any radiometry is applied. */
export interface Exposure extends Omit<Thermogram, 'radiometry'> {
  roughCalibration?: boolean;
}

/** A camera with no SDK behind it: it turns counts into frames and files itself. */
export abstract class SoftwareCamera extends BaseCamera {
  protected readonly calls = new PendingCalls();
  private isOpen = false;
  private frameTimer?: ReturnType<typeof setInterval>;
  private nucTimer?: ReturnType<typeof setTimeout>;
  private solved?: {
    calibration: Calibration;
    radiometry: Radiometry;
    convert: Converter;
  };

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

  async grabFrame(): Promise<GrabbedFrame> {
    this.assertStreaming();
    const exposure = this.expose();
    const frame = this.toFrame(exposure);
    const {radiometry} = frame;
    const takenAt = new Date();
    return this.grabbed(frame, preview =>
      writeRadiometricJpeg({...exposure, radiometry}, preview(), takenAt),
    );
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
    if (this.status.state === 'streaming') {
      this.emitFrame(this.toFrame(this.expose()));
    }
  }

  protected calibrate(): void {
    this.nucTimer = setTimeout(() => this.enter('streaming'), NUC_MS);
    this.enter('calibrating');
  }

  private toFrame(exposure: Exposure): RawFrame {
    const {counts, calibration, photoJpeg, roughCalibration = false} = exposure;
    const {radiometry} = this;
    if (
      this.solved?.calibration !== calibration ||
      this.solved.radiometry !== radiometry
    ) {
      const convert = createConverter(calibration, radiometry);
      this.solved = {calibration, radiometry, convert};
    }
    const grid = this.solved.convert(counts);
    return {grid, photoJpeg, radiometry, roughCalibration};
  }
}
