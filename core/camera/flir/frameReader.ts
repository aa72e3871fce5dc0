import type {Base64} from '../../base64';
import {messageOf} from '../../errors';
import {CameraError} from '../camera';
import type {DecodedFrame} from './decodeFrame';
import {decodeFrame} from './decodeFrame';
import type {FrameRequest} from './nativeCamera';
import type {NativeSession} from './nativeSession';
import {
  GRAB_LIMIT_MS,
  MAX_BAD_FRAMES,
  MAX_BAD_GRABS,
  PHOTO_LONG_SIDE,
} from './tuning';

export interface FrameClient {
  /** What to read the next frame with, or null while none is wanted. */
  settings(): Pick<FrameRequest, 'radiometry' | 'quarterTurns'> | null;
  onFrame(frame: DecodedFrame): void;
  /** Frame after frame has been unusable. */
  onBroken(cause: string): void;
}

interface Grab {
  resolve(frame: DecodedFrame): void;
  reject(error: CameraError): void;
  failures: number;
}

/** Reads a stream's frames, one at a time, and always the newest. */
export class FrameReader {
  private readonly grabs = new Set<Grab>();
  private frameWaits = false;
  private reading = false;
  private lastSequence: number | null = null;
  private failures = 0;

  constructor(
    private readonly session: NativeSession,
    private readonly base64: Base64,
    private readonly client: FrameClient,
  ) {
    session.on('frame', () => {
      this.frameWaits = true;
      if (!this.reading) {
        void this.readWaiting();
      }
    });
  }

  /** The next frame to be read, with its radiometric JPEG. */
  grab(): Promise<DecodedFrame> {
    let grab: Grab;
    const frame = new Promise<DecodedFrame>((resolve, reject) => {
      grab = {resolve, reject, failures: 0};
      this.grabs.add(grab);
    });
    return this.session
      .within(GRAB_LIMIT_MS, 'The camera sent no frame.', frame)
      .finally(() => this.grabs.delete(grab));
  }

  rejectGrabs(error: CameraError): void {
    this.grabs.forEach(grab => grab.reject(error));
  }

  private async readWaiting(): Promise<void> {
    this.reading = true;
    try {
      while (this.frameWaits && !this.session.ended) {
        this.frameWaits = false;
        await this.readOne();
      }
    } finally {
      this.reading = false;
    }
  }

  private async readOne(): Promise<void> {
    const settings = this.client.settings();
    if (!settings) {
      return;
    }
    const grabs = [...this.grabs];
    const keep = grabs.length > 0;
    const frame = await this.fetch({
      ...settings,
      photoLongSide: keep ? PHOTO_LONG_SIDE.kept : PHOTO_LONG_SIDE.live,
      withRadiometricJpeg: keep,
    }).catch(error => this.countFailure(messageOf(error), grabs));

    if (frame && !this.session.ended && this.client.settings()) {
      this.failures = 0;
      grabs.forEach(grab => {
        this.grabs.delete(grab);
        grab.resolve(frame);
      });
      this.client.onFrame(frame);
    }
  }

  private async fetch(request: FrameRequest): Promise<DecodedFrame | null> {
    const frame = await this.session.during(
      this.session.native.readFrame(request),
    );
    const previous = this.lastSequence;
    if (!frame || (previous !== null && frame.sequence <= previous)) {
      return null;
    }
    this.lastSequence = frame.sequence;
    // The first read asks the SDK for the photo, but was rendered before that.
    return previous === null ? null : decodeFrame(this.base64, frame, request);
  }

  private countFailure(cause: string, grabs: Grab[]): null {
    if (this.session.ended) {
      return null;
    }
    for (const grab of grabs) {
      if (++grab.failures === MAX_BAD_GRABS) {
        grab.reject(
          new CameraError('stream_failed', `No image was taken. ${cause}`),
        );
      }
    }
    if (++this.failures === MAX_BAD_FRAMES) {
      this.client.onBroken(cause);
    }
    return null;
  }
}
