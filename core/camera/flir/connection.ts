import EventEmitter from 'eventemitter3';
import type {Spec} from '../../../modules/vendor-camera/src/NativeVendorCamera';
import {CameraError} from '../camera';

export type NativeCamera = Omit<Spec, 'hasSdk' | 'requestBluetoothAccess'>;

export type NativeEventType =
  /** `detail` is a camera's name. A handheld's is that of its Wi-Fi. */
  | 'found'
  | 'lost'
  /** The system, and not the app, has stopped the scan. */
  | 'scanEnded'
  /** A new frame can be read. */
  | 'frame'
  /** `detail` is a name of the Android SDK's `NucState`. */
  | 'nuc'
  /** For these three, `detail` is the cause. */
  | 'scanError'
  | 'streamError'
  | 'disconnected';

import {RELEASE_LIMIT_MS} from './tuning';

/** Global, as every connection hears the events of the one native module. */
let connectionCount = 0;

/**
 * One attempt to use a camera, from the scan to its end. It hears only its
 * own events, and once it has ended, nothing that waits on it goes on.
 */
export class Connection {
  readonly id = ++connectionCount;
  private readonly events = new EventEmitter<NativeEventType | 'end'>();
  private readonly subscription: {remove(): void};
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private endedWith: CameraError | null = null;

  constructor(readonly native: NativeCamera) {
    this.subscription = native.onCameraEvent(({connectionId, type, detail}) => {
      if (connectionId === this.id) {
        this.events.emit(type as NativeEventType, detail);
      }
    });
  }

  get ended(): boolean {
    return this.endedWith !== null;
  }

  on(type: NativeEventType, listener: (detail: string) => void): void {
    this.events.on(type, listener);
  }

  /** Calls back unless the connection ends, or the returned function is called, first. */
  after(delayMs: number, callback: () => void): () => void {
    const cancel = () => {
      clearTimeout(timer);
      this.timers.delete(timer);
    };
    const timer = setTimeout(() => {
      cancel();
      callback();
    }, delayMs);
    this.timers.add(timer);
    return cancel;
  }

  /** Settles as `work` does, or rejects as soon as the connection ends. */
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
    let cancel: () => void;
    const late = new Promise<never>((_, reject) => {
      cancel = this.after(limitMs, () =>
        reject(new CameraError('timeout', message)),
      );
    });
    return this.during(Promise.race([work, late])).finally(() => cancel());
  }

  assertOpen(): void {
    if (this.endedWith) {
      throw this.endedWith;
    }
  }

  /**
   * Resolves once the wrapper has released the camera and its Wi-Fi, or after
   * `RELEASE_LIMIT_MS`. A late wrapper still releases them when it can.
   */
  async end(reason: CameraError): Promise<void> {
    this.endedWith = reason;
    this.subscription.remove();
    this.timers.forEach(timer => clearTimeout(timer));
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
