import EventEmitter from 'eventemitter3';
import {CameraError} from '../camera';
import type {NativeCamera} from './nativeCamera';
import {RELEASE_LIMIT_MS} from './tuning';

type EventType =
  | 'found'
  | 'lost'
  | 'frame'
  | 'nuc'
  | 'discoveryError'
  | 'streamError'
  | 'disconnected';

/** The module is one for the whole app, so the count is too. */
let sessionCount = 0;

/**
 * One attempt to use a camera, from discovery to its end. It hears only its
 * own events, and once it has ended, nothing that waits on it goes on.
 */
export class NativeSession {
  readonly id = ++sessionCount;
  private readonly events = new EventEmitter<EventType | 'end'>();
  private readonly subscription: {remove(): void};
  private endedWith: CameraError | null = null;

  constructor(readonly native: NativeCamera) {
    this.subscription = native.onCameraEvent(({session, type, detail}) => {
      if (session === this.id) {
        this.events.emit(type as EventType, detail);
      }
    });
  }

  get ended(): boolean {
    return this.endedWith !== null;
  }

  on(type: EventType, listener: (detail: string) => void): void {
    this.events.on(type, listener);
  }

  /** Settles as `work` does, or rejects as soon as the session ends. */
  async during<Result>(work: Promise<Result>): Promise<Result> {
    const result = await new Promise<Result>((resolve, reject) => {
      this.events.once('end', reject);
      work.then(resolve, reject).finally(() => this.events.off('end', reject));
      this.assertOpen();
    });
    this.assertOpen();
    return result;
  }

  /** As `during`, but with a time limit. */
  within<Result>(
    limitMs: number,
    message: string,
    work: Promise<Result>,
  ): Promise<Result> {
    let timer: ReturnType<typeof setTimeout>;
    const late = new Promise<never>((_, reject) => {
      timer = setTimeout(
        () => reject(new CameraError('timeout', message)),
        limitMs,
      );
    });
    return this.during(Promise.race([work, late])).finally(() =>
      clearTimeout(timer),
    );
  }

  assertOpen(): void {
    if (this.endedWith) {
      throw this.endedWith;
    }
  }

  /**
   * Resolves once the wrapper has let go of the camera and of its Wi-Fi, or has
   * had its time. It then still lets go as soon as it can.
   */
  async end(reason: CameraError): Promise<void> {
    this.endedWith = reason;
    this.subscription.remove();
    this.events.emit('end', reason);
    this.events.removeAllListeners();
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, RELEASE_LIMIT_MS);
      const done = () => {
        clearTimeout(timer);
        resolve();
      };
      // The wrapper tries every step of its teardown, so a failure leaves no work.
      this.native.disconnect().then(done, done);
    });
  }
}
