import clamp from 'lodash-es/clamp';
import noop from 'lodash-es/noop';
import type {Base64} from '../../base64';
import {storageFull} from '../../errors';
import type {Radiometry} from '../../thermal/radiometry';
import {BaseCamera} from '../baseCamera';
import type {CameraLink, CameraOptions, GrabbedFrame} from '../camera';
import {
  asCameraError,
  CameraError,
  disconnectedError,
  measured,
} from '../camera';
import type {NativeCamera} from './connection';
import {Connection} from './connection';
import {FrameStream} from './frameStream';
import {CONNECT_BY} from './reachCamera';
import {NUC_INTERVAL_S, OPEN_LIMIT_MS, QUARTER_TURNS} from './tuning';

export interface FlirPlatform {
  native: NativeCamera;
  base64: Base64;
  /** Asks for what finding a handheld and joining its Wi-Fi need. */
  requestNearbyAccess(): Promise<boolean>;
  /** Whether a full disk caused an error. The SDK makes its JPEG through a file. */
  isDiskFull(error: unknown): Promise<boolean>;
  /** Whether FLIR's emulator stands in for every camera. */
  isEmulated(): boolean;
}

const FUSION_DISTANCE_M = {min: 0.1, max: 10};

/** A FLIR ONE or FLIR ONE Edge, through the wrappers round FLIR's SDK. */
export class FlirCamera extends BaseCamera {
  private connection: Connection | null = null;
  /** Null until a camera is connected. */
  private stream: FrameStream | null = null;
  private link: CameraLink = 'usb';
  private released: Promise<void> = Promise.resolve();

  constructor(private readonly platform: FlirPlatform) {
    super();
  }

  async connect(
    link: CameraLink = 'usb',
    wantedHandheld: string | null = null,
  ): Promise<void> {
    const {native, requestNearbyAccess, isEmulated} = this.platform;
    this.endConnection(disconnectedError());
    const connection = new Connection(native);
    this.connection = connection;
    this.link = link;
    connection.on('disconnected', () => this.disconnect());
    connection.on('scanError', cause => {
      if (!this.stream) {
        this.abort(connection, new CameraError('connection_failed', cause));
      }
    });
    this.enter('disconnected');

    try {
      await connection.during(this.released);
      await connection.within(
        OPEN_LIMIT_MS,
        'The last connection has not ended. Switch the camera off, or restart the app.',
        native.open(connection.id),
      );
      const info = await CONNECT_BY[isEmulated() ? 'emulator' : link]({
        connection,
        wantedHandheld,
        requestNearbyAccess,
        enter: state => connection.ended || this.enter(state),
        report: change => connection.ended || this.updateStatus(change),
      });
      connection.assertOpen();
      if (!info.hasThermalStream) {
        throw new CameraError(
          'no_thermal_stream',
          `${info.model || 'This camera'} sends no temperatures.`,
        );
      }
      this.stream = this.createStream(connection, link);
      this.sendAutoNuc();
      this.sendDistance();
      this.updateStatus({model: info.model, serial: info.serial});
    } catch (error) {
      throw this.abort(connection, asCameraError(error, 'connection_failed'));
    }
  }

  async startStream(): Promise<void> {
    const stream = this.connected();
    try {
      await stream.start();
    } catch (error) {
      throw this.abort(
        stream.connection,
        asCameraError(error, 'stream_failed'),
      );
    }
  }

  /** Allowed while calibrating too: a bad NUC, or one that hangs, needs another. */
  async runNuc(): Promise<void> {
    if (this.status.state !== 'calibrating') {
      this.assertStreaming();
    }
    try {
      const {connection} = this.connected();
      await connection.during(connection.native.runNuc());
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

  override setOptions(change: Partial<CameraOptions>): void {
    if (change.watched && !this.options.watched) {
      this.stream?.skipStaleFrames();
    }
    super.setOptions(change);
    if ('autoNuc' in change) {
      this.sendAutoNuc();
    }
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
        sdkFile: {turns: QUARTER_TURNS[this.link]},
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
    this.endConnection(disconnectedError());
    const {released} = this;
    this.enter('disconnected');
    return released;
  }

  private connected(): FrameStream {
    if (!this.stream) {
      throw disconnectedError();
    }
    return this.stream;
  }

  private createStream(connection: Connection, link: CameraLink): FrameStream {
    return new FrameStream(connection, this.platform.base64, {
      settings: () => ({
        radiometry: this.radiometry,
        quarterTurns: QUARTER_TURNS[link],
        ...this.options,
      }),
      enter: state => this.enter(state),
      emit: frame => this.emitFrame(measured(frame)),
      fail: cause =>
        this.abort(connection, new CameraError('stream_failed', cause)),
    });
  }

  // Failures of the next two are ignored: a camera that lacks the setting still measures.

  private sendAutoNuc(): void {
    this.stream?.connection.native
      .setNucInterval(NUC_INTERVAL_S[this.options.autoNuc ? 'on' : 'off'])
      .catch(noop);
  }

  private sendDistance(): void {
    const {min, max} = FUSION_DISTANCE_M;
    this.stream?.connection.native
      .setFusionDistance(clamp(this.radiometry.distanceM, min, max))
      .catch(noop);
  }

  /** Shows the error, unless the connection was over already. */
  private abort(connection: Connection, error: CameraError): CameraError {
    if (!connection.ended) {
      this.endConnection(error);
      this.fail(error);
    }
    return error;
  }

  private endConnection(reason: CameraError): void {
    this.released = this.connection?.end(reason) ?? this.released;
    this.connection = null;
    this.stream = null;
  }
}
