import clamp from 'lodash-es/clamp';
import noop from 'lodash-es/noop';
import type {Base64} from '../../base64';
import {storageFull} from '../../errors';
import type {Radiometry} from '../../thermal/radiometry';
import {BaseCamera} from '../baseCamera';
import type {CameraLink, GrabbedFrame} from '../camera';
import {
  asCameraError,
  CameraError,
  disconnectedError,
  measured,
} from '../camera';
import {CONNECT_BY} from './connection';
import type {NativeCamera} from './nativeCamera';
import {NativeSession} from './nativeSession';
import {NUC_INTERVAL_S, QUARTER_TURNS} from './tuning';
import {VendorStream} from './vendorStream';

export interface VendorPlatform {
  native: NativeCamera;
  base64: Base64;
  /** Asks for what finding a handheld and joining its Wi-Fi need. */
  requestNearbyAccess(): Promise<boolean>;
  /** Whether this is why a write failed. The SDK saves through a file. */
  isDiskFull(error: unknown): Promise<boolean>;
  /** Whether FLIR's emulator stands in for every camera. */
  isEmulated(): boolean;
}

const FUSION_DISTANCE_M = {min: 0.1, max: 10};

/** A FLIR ONE or FLIR ONE Edge, through the wrappers round FLIR's SDK. */
export class VendorCamera extends BaseCamera {
  private session: NativeSession | null = null;
  /** There from when a camera is connected. */
  private stream: VendorStream | null = null;
  private link: CameraLink = 'usb';
  private released: Promise<void> = Promise.resolve();

  constructor(private readonly platform: VendorPlatform) {
    super();
  }

  async connect(link: CameraLink = 'usb'): Promise<void> {
    const {native, requestNearbyAccess, isEmulated} = this.platform;
    this.endSession(disconnectedError());
    const session = new NativeSession(native);
    this.session = session;
    this.link = link;
    session.on('disconnected', () => this.disconnect());
    session.on('discoveryError', cause => {
      if (!this.stream) {
        this.abort(session, new CameraError('connection_failed', cause));
      }
    });
    this.enter('disconnected');

    try {
      await session.during(this.released);
      const info = await CONNECT_BY[isEmulated() ? 'emulator' : link]({
        session,
        requestNearbyAccess,
        enter: state => session.ended || this.enter(state),
        prompt: step => this.prompt(session, step),
      });
      session.assertOpen();
      if (!info.hasThermalStream) {
        throw new CameraError(
          'no_thermal_stream',
          `${info.model || 'This camera'} sends no temperatures.`,
        );
      }
      this.stream = this.createStream(session, link);
      this.sendAutoNuc();
      this.sendDistance();
      this.updateStatus({model: info.model, serial: info.serial});
    } catch (error) {
      throw this.abort(session, asCameraError(error, 'connection_failed'));
    }
  }

  async startStream(): Promise<void> {
    const stream = this.connected();
    try {
      await stream.start();
    } catch (error) {
      throw this.abort(stream.session, asCameraError(error, 'stream_failed'));
    }
  }

  /** It may be asked while the calibration is bad, as that is the way out. */
  async runNuc(): Promise<void> {
    if (this.status.state !== 'calibrating') {
      this.assertStreaming();
    }
    try {
      await this.connected().runNuc();
    } catch (error) {
      throw asCameraError(error, 'stream_failed');
    }
  }

  override setRadiometry(radiometry: Radiometry): void {
    const moved = radiometry.distanceM !== this.radiometry.distanceM;
    super.setRadiometry(radiometry);
    if (moved) {
      this.sendDistance();
    }
  }

  override setAutoNuc(on: boolean): void {
    super.setAutoNuc(on);
    this.sendAutoNuc();
  }

  async grabFrame(): Promise<GrabbedFrame> {
    this.assertStreaming();
    try {
      const {frame, radiometricJpeg} = await this.connected().grab();
      this.assertStreaming();
      const {model, serial, lastNucAt} = this.status;
      return {
        ...measured(frame),
        model,
        serial,
        lastNucAt,
        fileTurns: QUARTER_TURNS[this.link],
        radiometricJpeg: () => radiometricJpeg,
      };
    } catch (error) {
      const saveFailed = (error as CameraError).code === 'stream_failed';
      throw saveFailed && (await this.platform.isDiskFull(error))
        ? storageFull()
        : error;
    }
  }

  disconnect(): Promise<void> {
    this.endSession(disconnectedError());
    const {released} = this;
    this.enter('disconnected');
    return released;
  }

  private connected(): VendorStream {
    if (!this.stream) {
      throw disconnectedError();
    }
    return this.stream;
  }

  private createStream(session: NativeSession, link: CameraLink): VendorStream {
    return new VendorStream(session, this.platform.base64, {
      settings: () => ({
        radiometry: this.radiometry,
        quarterTurns: QUARTER_TURNS[link],
      }),
      enter: state => this.enter(state),
      emit: frame => this.emitFrame(frame),
      fail: cause =>
        this.abort(session, new CameraError('stream_failed', cause)),
    });
  }

  private async prompt<Result>(
    session: NativeSession,
    step: () => Promise<Result>,
  ): Promise<Result> {
    session.assertOpen();
    this.updateStatus({prompting: true});
    const result = await step();
    session.assertOpen();
    this.updateStatus({prompting: false});
    return result;
  }

  // Not every camera takes these two settings, and it measures without them.

  private sendAutoNuc(): void {
    this.stream?.session.native
      .setNucInterval(this.autoNuc ? NUC_INTERVAL_S.on : NUC_INTERVAL_S.off)
      .catch(noop);
  }

  private sendDistance(): void {
    const {min, max} = FUSION_DISTANCE_M;
    this.stream?.session.native
      .setFusionDistance(clamp(this.radiometry.distanceM, min, max))
      .catch(noop);
  }

  /** Shows the error, unless the session was over already. */
  private abort(session: NativeSession, error: CameraError): CameraError {
    if (!session.ended) {
      this.endSession(error);
      this.fail(error);
    }
    return error;
  }

  private endSession(reason: CameraError): void {
    this.released = this.session?.end(reason) ?? this.released;
    this.session = null;
    this.stream = null;
  }
}
