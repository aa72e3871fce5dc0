import {messageOf} from '../errors';
import type {Thermogram} from '../radiometric/radiometricJpeg';
import {
  assertReadableSize,
  readRadiometricJpeg,
} from '../radiometric/radiometricJpeg';
import type {SkiaKit} from '../thermal/painter';
import type {GrabbedFrame} from './camera';
import {CameraError, disconnectedError} from './camera';
import type {Exposure} from './softwareCamera';
import {SoftwareCamera} from './softwareCamera';

export interface ReplayFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Some cameras leave a name empty, or write a lone asterisk. */
const named = (text: string): string => text.trim().replace(/^\*$/, '');

/** Plays FLIR radiometric JPEGs, and steps to the next one after each capture. */
export class ReplayCamera extends SoftwareCamera {
  private index = 0;
  private playing?: Thermogram;
  private stepping?: Promise<void>;

  constructor(
    private readonly skia: SkiaKit,
    private readonly files: ReplayFile[],
  ) {
    super();
  }

  connect(): Promise<void> {
    this.halt();
    const loading = this.load();
    this.enter('connecting');
    return loading;
  }

  override async grabFrame(): Promise<GrabbedFrame> {
    this.assertStreaming();
    while (this.stepping) {
      await this.stepping;
    }
    const frame = super.grabFrame();
    if (this.files.length > 1 && this.status.state === 'streaming') {
      this.advance();
      this.stepping = this.load();
      // A file that fails shows in the camera's status.
      this.stepping.catch(() => {});
    }
    return frame;
  }

  protected expose(): Exposure {
    if (!this.playing) {
      throw disconnectedError();
    }
    return this.playing;
  }

  protected override halt(): void {
    super.halt();
    this.playing = undefined;
    this.stepping = undefined;
  }

  private advance(): void {
    this.index = (this.index + 1) % this.files.length;
  }

  private load(): Promise<void> {
    return this.calls.after(
      this.read(this.files[this.index]),
      thermogram => {
        this.playing = thermogram;
        this.stepping = undefined;
        this.opened({
          model: named(thermogram.model) || 'Unknown camera',
          serial: named(thermogram.serial),
        });
      },
      cause => {
        const error = new CameraError('bad_file', messageOf(cause));
        this.advance();
        this.fail(error);
        return error;
      },
    );
  }

  private async read(file: ReplayFile | undefined): Promise<Thermogram> {
    if (!file) {
      throw new Error('There are no files to replay.');
    }
    try {
      assertReadableSize(file.size);
      return readRadiometricJpeg(this.skia, await file.read());
    } catch (error) {
      throw new Error(`${file.name}: ${messageOf(error)}`);
    }
  }
}
