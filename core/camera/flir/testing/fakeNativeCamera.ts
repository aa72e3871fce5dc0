import mapValues from 'lodash-es/mapValues';
import {toCode} from '../../../thermal/grid';
import {TINY_JPEG} from '../../testing/scene';
import type {NativeCamera} from '../connection';

export const FRAME_MS = 115;
export const NUC_MS = 1000;

const after = ms => new Promise(resolve => setTimeout(resolve, ms));
const encode = bytes => Buffer.from(bytes).toString('base64');

/** A JPEG that says which frame it is of, in a comment. */
export const jpegOf = (sequence: number) =>
  Uint8Array.of(0xff, 0xd8, 0xff, 0xfe, 0, 3, sequence, ...TINY_JPEG.slice(2));

/** The SDK keeps 32-bit floats, and its temperatures in kelvin. */
const asStored = radiometry =>
  mapValues(radiometry, (value, key) =>
    key.endsWith('C')
      ? Math.fround(value + 273.15) - 273.15
      : Math.fround(value),
  );

/**
 * The wrappers and the SDK behind them, on Jest's fake timers. The left of its
 * two columns is 20 °C; the right one is 30 °C and a degree more each frame.
 */
export class FakeNativeCamera implements NativeCamera {
  present = {usb: ['one'], handheld: ['edge'], emulator: ['emulated']};
  /** Answers to USB prompts, as values or promises. After these, it is granted. */
  usbAnswers = [];
  serial = 'F0123';
  hasThermalStream = true;
  firstNucState = 'VALID_RAD';
  /** How long a step takes, by its name. */
  takesMs: Record<string, number> = {};
  /** The SDK's message for a step that fails, by its name. */
  fails: Record<string, string> = {};
  /** Changes each frame on its way out. */
  tamper = frame => frame;

  readonly calls: {name: string; args: unknown[]}[] = [];
  readonly listeners = new Set<(event) => void>();
  connectionId = 0;
  onWifi = false;
  mostReadsAtOnce = 0;

  private source = '';
  private sequence = 0;
  private reads = 0;
  private rendersPhoto = false;
  private timers = [];
  private queue: Promise<unknown> = Promise.resolve();

  argsOf = name =>
    this.calls.filter(call => call.name === name).map(call => call.args);

  emit(type, detail = '', connectionId = this.connectionId) {
    [...this.listeners].forEach(listener =>
      listener({connectionId, type, detail}),
    );
  }

  plugIn(id = 'one') {
    this.present.usb = [id];
    this.emit('found', id);
  }

  unplug() {
    this.stall();
    this.emit('lost', this.present.usb.pop());
    this.emit('disconnected', 'Connection lost');
  }

  stall() {
    this.timers.splice(0).forEach(timer => clearTimeout(timer));
  }

  onCameraEvent(listener) {
    this.listeners.add(listener);
    return {remove: () => this.listeners.delete(listener)};
  }

  open = connectionId =>
    this.step('open', [], () => {
      this.connectionId = connectionId;
    });

  scan = source =>
    this.step('scan', [source], () => {
      this.source = source;
      this.present[source].forEach(id => this.emit('found', id));
    });

  requestUsbAccess = id =>
    this.step('requestUsbAccess', [id]).then(
      () => this.usbAnswers.shift() ?? 'GRANTED',
    );

  joinWifi = id =>
    this.step('joinWifi', [id], () => {
      this.onWifi = true;
    });

  connect = id =>
    this.step('connect', [id], () => {
      if (this.source === 'handheld' && !this.onWifi) {
        throw new Error('No route to the camera');
      }
      const {serial, hasThermalStream} = this;
      return {model: 'FLIR ONE Pro', serial, hasThermalStream};
    });

  startStream = () =>
    this.step('startStream', [], () => {
      Object.assign(this, {sequence: 0, rendersPhoto: false});
      const deliver = () => {
        this.sequence++;
        this.emit('frame');
      };
      if (this.firstNucState) {
        this.emit('nuc', this.firstNucState);
      }
      this.timers.push(setTimeout(deliver), setInterval(deliver, FRAME_MS));
    });

  readFrame = request => {
    this.mostReadsAtOnce = Math.max(this.mostReadsAtOnce, ++this.reads);
    return this.step('readFrame', [request], () =>
      this.tamper(this.frame(request)),
    ).finally(() => this.reads--);
  };

  skipFrame = () => this.step('skipFrame', []);

  runNuc = () =>
    this.step('runNuc', [], () => {
      this.emit('nuc', 'PROGRESS');
      this.timers.push(setTimeout(() => this.emit('nuc', 'VALID_RAD'), NUC_MS));
    });

  setNucInterval = seconds => this.step('setNucInterval', [seconds]);

  setFusionDistance = metres => this.step('setFusionDistance', [metres]);

  disconnect = () =>
    this.step('disconnect', [], () => {
      this.stall();
      this.onWifi = false;
    });

  private frame({radiometry, withPhoto, withRadiometricJpeg}) {
    const {sequence, rendersPhoto} = this;
    this.rendersPhoto = true;
    const grid = Buffer.alloc(12);
    for (let pixel = 0; pixel < 6; pixel++) {
      grid.writeUInt16LE(toCode(pixel % 2 ? 30 + sequence : 20), pixel * 2);
    }
    return {
      sequence,
      width: 2,
      height: 3,
      grid: encode(grid),
      quality: 'EXACT',
      // Until it has been asked once for the photo, the SDK renders its own palette.
      photoAvailable: rendersPhoto,
      ...(withPhoto && rendersPhoto && {photo: encode(TINY_JPEG)}),
      radiometry: asStored(radiometry),
      ...(withRadiometricJpeg && {radiometricJpeg: encode(jpegOf(sequence))}),
    };
  }

  /** Steps run one after another, as on the wrappers' one thread. */
  private step(name, args, work: () => any = () => {}) {
    this.calls.push({name, args});
    const result = this.queue.then(async () => {
      if (this.takesMs[name]) {
        await after(this.takesMs[name]);
      }
      if (this.fails[name]) {
        throw new Error(this.fails[name]);
      }
      return work();
    });
    this.queue = result.catch(() => {});
    return result;
  }
}
