import once from 'lodash-es/once';
import type {Base64} from '../../base64';
import type {RawFrame} from '../camera';
import {calibratingError} from '../camera';
import type {DecodedFrame} from './decodeFrame';
import {FrameReader} from './frameReader';
import type {FrameRequest} from './nativeCamera';
import type {NativeSession} from './nativeSession';
import {UNPLUG_GRACE_MS} from './tuning';

export interface StreamClient {
  settings(): Pick<FrameRequest, 'radiometry' | 'quarterTurns'>;
  enter(state: 'connecting' | 'streaming' | 'calibrating'): void;
  emit(frame: RawFrame): void;
  fail(cause: string): void;
}

/** A NUC is running, or the camera has a picture but no temperatures to trust. */
const CALIBRATING = ['PROGRESS', 'VALID_IMG', 'BAD'];

/** A connected camera's frames and calibration. */
export class VendorStream {
  private readonly reader: FrameReader;
  private nucState = 'UNKNOWN';
  private hasStreamed = false;

  readonly start: () => Promise<void> = once(() =>
    this.session.during(this.session.native.startStream()),
  );

  constructor(
    readonly session: NativeSession,
    base64: Base64,
    private readonly client: StreamClient,
  ) {
    this.reader = new FrameReader(session, base64, {
      settings: () => (this.calibrating ? null : client.settings()),
      onFrame: frame => this.show(frame),
      onBroken: client.fail,
    });
    session.on('nuc', state => this.followNuc(state));
    session.on('streamError', cause => {
      const neverSettles = new Promise(() => {});
      session
        .within(UNPLUG_GRACE_MS, cause, neverSettles)
        .catch(() => client.fail(cause));
    });
  }

  async runNuc(): Promise<void> {
    if (this.nucState !== 'PROGRESS') {
      await this.session.during(this.session.native.runNuc());
    }
  }

  async grab(): Promise<{frame: RawFrame; radiometricJpeg: Uint8Array}> {
    const frame = await this.reader.grab();
    return {frame: this.toRaw(frame), radiometricJpeg: frame.radiometricJpeg!};
  }

  private get calibrating(): boolean {
    return CALIBRATING.includes(this.nucState);
  }

  private followNuc(state: string): void {
    this.nucState = state;
    if (this.calibrating) {
      this.reader.rejectGrabs(calibratingError());
      this.client.enter('calibrating');
    } else {
      this.client.enter(this.hasStreamed ? 'streaming' : 'connecting');
    }
  }

  private show(frame: DecodedFrame): void {
    this.hasStreamed = true;
    this.client.enter('streaming');
    // A listener may have answered the change of state by disconnecting.
    if (!this.session.ended) {
      this.client.emit(this.toRaw(frame));
    }
  }

  private toRaw({grid, photoJpeg, radiometry}: DecodedFrame): RawFrame {
    const roughCalibration = this.nucState === 'RAD_APPROX';
    return {grid, photoJpeg, radiometry, roughCalibration};
  }
}
