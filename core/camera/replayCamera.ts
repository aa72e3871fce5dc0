import {messageOf} from '../errors';
import type {SkiaKit} from '../thermal/painter';
import type {GrabbedFrame} from './camera';
import {CameraError, disconnectedError} from './camera';
import type {Exposure} from './exposure';
import {identityOf} from './exposure';
import {SoftwareCamera} from './softwareCamera';
import type {SourceFile} from './sourceFile';
import {readSourceFile} from './sourceFile';

/** Plays FLIR radiometric JPEGs, and steps to the next one after each capture. */
export class ReplayCamera extends SoftwareCamera {
  private index = 0;
  private playing?: Exposure;
  private stepping?: Promise<void>;

  constructor(
    private readonly skia: SkiaKit,
    private readonly files: SourceFile[],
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
      exposure => {
        this.playing = exposure;
        this.stepping = undefined;
        this.opened(identityOf(exposure));
      },
      cause => {
        const error = new CameraError('bad_file', messageOf(cause));
        this.advance();
        this.fail(error);
        return error;
      },
    );
  }

  private async read(file: SourceFile | undefined): Promise<Exposure> {
    if (!file) {
      throw new Error('There are no files to replay.');
    }
    return readSourceFile(this.skia, file);
  }
}
