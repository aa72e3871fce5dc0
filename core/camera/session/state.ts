import {NO_CAMERA} from '../baseCamera';
import type {CameraErrorCode, CameraLink, CameraStatus} from '../camera';

export type Phase =
  /** Nobody has asked for a camera. */
  | 'closed'
  /** Waiting for a USB camera to be plugged in. */
  | 'absent'
  | 'connecting'
  | 'live'
  | 'calibrating'
  /** The camera says that it streams, but no frames come. */
  | 'stalled'
  /** The camera is released while the app is in the background. */
  | 'paused'
  | 'failed';

export interface Failure {
  code: CameraErrorCode;
  message: string;
}

export interface SessionState {
  phase: Phase;
  link: CameraLink;
  camera: CameraStatus;
  /** Why the phase is `failed`. */
  failure: Failure | null;
  /** The phase is `absent` because a connected camera went away. */
  unplugged: boolean;
}

export type SessionEvent =
  | {type: 'connect'; link: CameraLink}
  | {type: 'status'; status: CameraStatus}
  | {type: 'fail'; failure: Failure}
  | {type: 'frame' | 'deadline' | 'background' | 'foreground' | 'close'};

export const CLOSED: SessionState = {
  phase: 'closed',
  link: 'usb',
  camera: NO_CAMERA,
  failure: null,
  unplugged: false,
};

/** A handheld must be found and its Wi-Fi joined, which takes longer. */
export const CONNECT_MS: Record<CameraLink, number> = {
  usb: 20_000,
  handheld: 60_000,
};
export const STALL_MS = 2_000;
export const GIVE_UP_MS = 10_000;

/** Whether the camera should be switched on in this state. */
export const wantsCamera = ({phase}: SessionState): boolean =>
  phase !== 'closed' && phase !== 'paused' && phase !== 'failed';

/** How long a state may go without news before a `deadline` event is due. */
export const patienceMs = ({
  phase,
  link,
  camera,
}: SessionState): number | null => {
  switch (phase) {
    case 'connecting':
      return camera.prompting ? null : CONNECT_MS[link];
    case 'live':
      return STALL_MS;
    case 'calibrating':
      return camera.state === 'calibrating' ? null : GIVE_UP_MS;
    case 'stalled':
      return GIVE_UP_MS;
    default:
      return null;
  }
};

const connect = (link: CameraLink): SessionState => ({
  ...CLOSED,
  link,
  phase: link === 'usb' ? 'absent' : 'connecting',
});

const fail = ({link}: SessionState, failure: Failure): SessionState => ({
  ...CLOSED,
  link,
  phase: 'failed',
  failure,
});

const follow = (state: SessionState, camera: CameraStatus): SessionState => {
  switch (camera.state) {
    case 'error':
      return fail(state, {
        code: camera.errorCode ?? 'connection_failed',
        message: camera.errorMessage ?? '',
      });
    case 'disconnected':
      return state.camera.state === 'disconnected'
        ? {...state, camera}
        : {...connect('usb'), unplugged: true};
    case 'streaming':
      // Only a frame makes the picture live, and one is now due.
      return state.camera.state === 'streaming'
        ? {...state, camera}
        : {
            ...state,
            camera,
            phase: state.phase === 'calibrating' ? 'calibrating' : 'connecting',
          };
    default:
      return {...state, camera, phase: camera.state, unplugged: false};
  }
};

const runOut = (state: SessionState): SessionState => {
  if (state.phase === 'live') {
    return {...state, phase: 'stalled'};
  }
  return fail(
    state,
    state.phase === 'connecting'
      ? {code: 'timeout', message: 'The camera did not answer in time.'}
      : {
          code: 'stream_failed',
          message: 'The camera stopped sending pictures.',
        },
  );
};

export const nextState = (
  state: SessionState,
  event: SessionEvent,
): SessionState => {
  switch (event.type) {
    case 'connect':
      return connect(event.link);
    case 'close':
      return {...CLOSED, link: state.link};
    case 'foreground':
      return state.phase === 'paused' ? connect(state.link) : state;
  }
  if (!wantsCamera(state)) {
    return state;
  }
  switch (event.type) {
    case 'status':
      return follow(state, event.status);
    case 'frame':
      return state.phase === 'live' ? state : {...state, phase: 'live'};
    case 'deadline':
      return runOut(state);
    case 'fail':
      return fail(state, event.failure);
    case 'background':
      // Android reports its own permission prompt as the app going away.
      return state.camera.prompting
        ? state
        : {...CLOSED, link: state.link, phase: 'paused'};
  }
};
