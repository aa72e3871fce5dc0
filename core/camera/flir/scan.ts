import noop from 'lodash-es/noop';
import type {CameraLink} from '../camera';
import type {Connection} from './connection';
import {RESCAN_PAUSE_MS} from './tuning';

/** The cameras that are present. A scan that the system ends is started again. */
export class Scan {
  private readonly present = new Set<string>();
  private running = false;
  private wake: () => void = noop;

  constructor(
    private readonly connection: Connection,
    private readonly source: CameraLink | 'emulator',
  ) {
    connection.on('found', name => {
      this.present.add(name);
      this.wake();
    });
    connection.on('lost', name => {
      this.present.delete(name);
      this.wake();
    });
    connection.on('scanEnded', () =>
      connection.after(RESCAN_PAUSE_MS, () => {
        this.running = false;
        this.wake();
      }),
    );
  }

  /** The first camera, whenever there is one. */
  async first(): Promise<string> {
    const [name] = await this.until(names => names.length > 0);
    return name;
  }

  /** The names, in the order found, once they pass a test or `limitMs` is over. */
  async until(
    isDone: (names: string[]) => boolean,
    limitMs?: number,
  ): Promise<string[]> {
    const {connection} = this;
    let late = false;
    const cancel =
      limitMs === undefined
        ? noop
        : connection.after(limitMs, () => {
            late = true;
            this.wake();
          });
    for (;;) {
      const names = [...this.present];
      if (late || isDone(names)) {
        cancel();
        return names;
      }
      await connection.during(this.running ? this.nextChange() : this.start());
    }
  }

  private nextChange(): Promise<void> {
    return new Promise(resolve => (this.wake = resolve));
  }

  private start(): Promise<void> {
    this.running = true;
    return this.connection.native.scan(this.source);
  }
}
