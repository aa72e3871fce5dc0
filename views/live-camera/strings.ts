import type {CameraErrorCode} from '../../core/camera/camera';

export const strings = {
  shutter: 'Shutter',
  connectTitle: 'Connect a supported thermal camera',
  models:
    'Plug in a FLIR ONE (USB-C), or switch on a FLIR ONE Edge (handheld).',
  noSupport:
    'This build has no camera support, so it cannot use a FLIR ONE or FLIR ONE Edge.',
  disconnected: 'Disconnected',
  unplugged: 'The camera was disconnected.',
  useSimulated: 'Use simulated camera',
  findHandheld: 'Find handheld camera',
  useUsb: 'Use the USB camera',
  connecting: 'Connecting…',
  seeking: 'Looking for a FLIR ONE Edge nearby.',
  joining: (name: string): string => `Joining ${name}.`,
  pickHandheld: 'Choose your camera',
  pickHandheldHint: 'Each is listed under the name of its Wi-Fi network.',
  settling: 'The camera is settling…',
  paused: 'Paused',
  calibrating: 'Calibrating…',
  stalled: 'Not live: waiting for the camera',
  retry: 'Retry',
  cancel: 'Cancel',
  failures: {
    usb_denied: 'USB access needed',
    nearby_denied: 'Bluetooth and Wi-Fi access needed',
    timeout: 'No answer from the camera',
    no_thermal_stream: 'This camera is not supported',
    connection_failed: 'The camera could not connect',
    stream_failed: 'The picture stopped',
    not_calibrated: 'The camera has no temperatures',
    bad_file: 'This file cannot be replayed',
    disconnected: 'The camera was disconnected',
    calibrating: 'The camera is calibrating',
  } satisfies Record<CameraErrorCode, string>,
  nuc: 'NUC',
  nucSpoken: 'NUC: calibrate now',
  gps: 'GPS',
  gpsStates: {off: 'off', searching: 'no fix', fixed: 'on'},
  projectValues: 'Use the project’s values',
  lastImage: 'Last image',
  nucState: (auto: boolean, seconds: number | null): string => {
    const state = `Auto NUC ${auto ? 'on' : 'off'}`;
    if (seconds === null) {
      return `${state} · none yet`;
    }
    return `${state} · ${seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`} ago`;
  },
};
