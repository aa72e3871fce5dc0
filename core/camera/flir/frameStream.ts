import noop from 'lodash-es/noop';
import once from 'lodash-es/once';
import type {FrameRequest} from '../../../modules/vendor-camera/src/NativeVendorCamera';
import type {Base64} from '../../base64';
import {messageOf} from '../../errors';
import type {CameraOptions, CameraState, RawFrame} from '../camera';
import {calibratingError, settlingError} from '../camera';
import type {Trust} from './trust';
import {trustIn} from './trust';
import type {Connection} from './connection';
import type {DecodedFrame} from './decodeFrame';
import {decodeFrame} from './decodeFrame';
import type {Grab, Grabbed} from './pendingGrabs';
import {PendingGrabs} from './pendingGrabs';
import {
  MAX_BAD_FRAMES,
  PHOTO_LONG_SIDE,
  SDK_DELAY_FRAMES,
  UNPLUG_GRACE_MS,
} from './tuning';

export interface StreamOwner {
  settings(): CameraOptions & Pick<FrameRequest, 'radiometry' | 'quarterTurns'>;
  enter(state: Exclude<CameraState, 'disconnected' | 'error'>): void;
  emit(frame: RawFrame): void;
  fail(cause: string): void;
}

/** Reads a connected camera's frames, one at a time, and always the newest. */
export class FrameStream {
  private readonly grabs: PendingGrabs;
  private trust: Trust = 'rough';
  private frameWaits = false;
  private reading = false;
  private hasStreamed = false;
  private photoBroken = false;
  private lastSequence: number | null = null;
  private staleFrames = 0;
  private failures = 0;

  readonly start: () => Promise<void> = once(() =>
    this.connection.during(this.connection.native.startStream()),
  );

  constructor(
    readonly connection: Connection,
    private readonly base64: Base64,
    private readonly owner: StreamOwner,
  ) {
    this.grabs = new PendingGrabs(connection);
    connection.on('frame', () => this.takeWaitingFrames());
    connection.on('nuc', state => this.follow(trustIn(state)));
    connection.on('streamError', cause =>
      connection.after(UNPLUG_GRACE_MS, () => owner.fail(cause)),
    );
  }

  /** The next frame to be read, with its photo and its radiometric JPEG. */
  grab(): Promise<Grabbed> {
    return this.grabs.add();
  }

  /** Passes over the frame being read, and those that the SDK may hold back. */
  skipStaleFrames(): void {
    this.staleFrames = SDK_DELAY_FRAMES;
  }

  private follow(trust: Trust): void {
    const before = this.trust;
    if (trust === before) {
      return;
    }
    this.trust = trust;
    this.skipStaleFrames();
    if (trust === 'unusable') {
      this.grabs.rejectAll(calibratingError());
      this.owner.enter('calibrating');
    } else if (before === 'unusable') {
      this.owner.enter(this.hasStreamed ? 'streaming' : 'connecting');
    }
  }

  private async takeWaitingFrames(): Promise<void> {
    this.frameWaits = true;
    if (this.reading) {
      return;
    }
    this.reading = true;
    try {
      while (this.frameWaits && !this.connection.ended) {
        this.frameWaits = false;
        await this.takeFrame();
      }
    } finally {
      this.reading = false;
    }
  }

  private async takeFrame(): Promise<void> {
    const {watched, withPhoto, radiometry, quarterTurns} =
      this.owner.settings();
    const grabs = this.grabs.list();
    const isCapture = grabs.length > 0;
    if (!watched && !isCapture) {
      return;
    }
    // The SDK may report the end of a NUC only while its frames are processed.
    if (this.trust === 'unusable' || this.staleFrames > 0) {
      this.staleFrames = Math.max(this.staleFrames - 1, 0);
      await this.connection.native.skipFrame().catch(noop);
      return;
    }
    const request: FrameRequest = {
      radiometry,
      quarterTurns,
      // The screen stops asking for a broken photo, so ask here until one comes whole.
      withPhoto: withPhoto || isCapture || this.photoBroken,
      photoLongSide: isCapture
        ? PHOTO_LONG_SIDE.captured
        : PHOTO_LONG_SIDE.live,
      withRadiometricJpeg: isCapture,
    };
    const frame = await this.read(request).catch(error =>
      this.countFailure(messageOf(error), grabs),
    );
    if (frame && !this.connection.ended && this.staleFrames === 0) {
      this.failures = 0;
      this.deliver(frame, grabs);
    }
  }

  private async read(request: FrameRequest): Promise<DecodedFrame | null> {
    const frame = await this.connection.native.readFrame(request);
    const previous = this.lastSequence;
    if (!frame || (previous !== null && frame.sequence <= previous)) {
      return null;
    }
    this.lastSequence = frame.sequence;
    // The first read asks the SDK for the photo, but was rendered before that.
    return previous === null || frame.quality === 'EMPTY'
      ? null
      : decodeFrame(this.base64, frame, request);
  }

  private deliver(decoded: DecodedFrame, grabs: Grab[]): void {
    const {quality, radiometricJpeg, photoBroken, ...rest} = decoded;
    if (quality === 'SETTLING') {
      this.grabs.rejectAll(settlingError());
      this.owner.enter('settling');
      return;
    }
    this.photoBroken = photoBroken;
    const roughCalibration = this.trust !== 'exact' || quality !== 'EXACT';
    const frame: RawFrame = {...rest, roughCalibration};
    if (radiometricJpeg) {
      this.grabs.offer(grabs, {frame, radiometricJpeg}, this.photoBroken);
    }
    this.hasStreamed = true;
    this.owner.enter('streaming');
    // A listener may have answered the change of state by disconnecting.
    const {watched, withPhoto} = this.owner.settings();
    if (watched && !this.connection.ended) {
      this.owner.emit(withPhoto ? frame : {...frame, photoJpeg: null});
    }
  }

  private countFailure(cause: string, grabs: Grab[]): null {
    this.grabs.countFailure(grabs, cause);
    if (++this.failures === MAX_BAD_FRAMES) {
      this.owner.fail(cause);
    }
    return null;
  }
}
