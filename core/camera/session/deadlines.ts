import type {CameraLink} from '../camera';
import type {SessionState} from './state';

/** A handheld must be found and its Wi-Fi joined, which takes longer. */
export const CONNECT_MS: Record<CameraLink, number> = {
  usb: 20_000,
  handheld: 60_000,
};
export const CALIBRATE_MS = 30_000;
export const SETTLE_MS = 60_000;
export const STALL_MS = 2_000;
export const GIVE_UP_MS = 10_000;

/** How long a state may go without news before a `deadline` event is due. */
export const deadlineMs = ({
  phase,
  link,
  camera,
  watched,
}: SessionState): number | null => {
  if (!watched) {
    return null;
  }
  switch (phase) {
    case 'connecting':
      return camera.prompting ? null : CONNECT_MS[link];
    case 'live':
      return STALL_MS;
    case 'calibrating':
      return camera.state === 'calibrating' ? CALIBRATE_MS : GIVE_UP_MS;
    case 'settling':
      return SETTLE_MS;
    case 'standby':
    case 'stalled':
      return GIVE_UP_MS;
    default:
      return null;
  }
};
