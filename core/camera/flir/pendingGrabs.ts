import type {RawFrame} from '../camera';
import {CameraError} from '../camera';
import type {Connection} from './connection';
import {GRAB_LIMIT_MS, GRAB_TRIES} from './tuning';

export interface Grabbed {
  frame: RawFrame;
  radiometricJpeg: Uint8Array;
}

export interface Grab {
  resolve(grabbed: Grabbed): void;
  reject(error: CameraError): void;
  triesLeft: number;
}

/** The captures that wait for a frame. Each may pass over a few bad ones. */
export class PendingGrabs {
  private readonly grabs = new Set<Grab>();

  constructor(private readonly connection: Connection) {}

  add(): Promise<Grabbed> {
    let grab: Grab;
    const grabbed = new Promise<Grabbed>((resolve, reject) => {
      grab = {resolve, reject, triesLeft: GRAB_TRIES};
      this.grabs.add(grab);
    });
    return this.connection
      .within(GRAB_LIMIT_MS, 'The camera sent no frame.', grabbed)
      .finally(() => this.grabs.delete(grab));
  }

  /** The grabs that wait now. A frame serves only those made before it was read. */
  list(): Grab[] {
    return [...this.grabs];
  }

  /** A grab accepts a frame with a broken photo only on its last try. */
  offer(grabs: Grab[], grabbed: Grabbed, photoBroken: boolean): void {
    for (const grab of grabs) {
      if (!photoBroken || --grab.triesLeft === 0) {
        this.grabs.delete(grab);
        grab.resolve(grabbed);
      }
    }
  }

  countFailure(grabs: Grab[], cause: string): void {
    for (const grab of grabs) {
      if (--grab.triesLeft === 0) {
        this.grabs.delete(grab);
        grab.reject(
          new CameraError('stream_failed', `No image was taken. ${cause}`),
        );
      }
    }
  }

  rejectAll(error: CameraError): void {
    this.grabs.forEach(grab => grab.reject(error));
    this.grabs.clear();
  }
}
