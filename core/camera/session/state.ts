import {NO_CAMERA} from '../baseCamera';
import type {CameraLink, CameraStatus} from '../camera';
import {CameraError} from '../camera';

export type Phase =
  /** Nobody has asked for a camera. */
  | 'closed'
  /** Waiting for a USB camera to be plugged in. */
  | 'absent'
  | 'connecting'
  /** The user must pick one of `camera.handheldsToPick`. */
  | 'picking'
  | 'live'
  | 'calibrating'
  | 'settling'
  /** Nobody watches the picture, or the first frame since is yet to come. */
  | 'standby'
  /** The camera says that it streams, but no frames come. */
  | 'stalled'
  /** The camera is released while the app is in the background. */
  | 'paused'
  | 'failed';

export interface SessionState {
  phase: Phase;
  link: CameraLink;
  /** The only handheld to join: the one picked, or in use before a pause. */
  handheld: string | null;
  camera: CameraStatus;
  /** Why the phase is `failed`. */
  failure: CameraError | null;
  /** The phase is `absent` because a connected camera went away. */
  unplugged: boolean;
  foreground: boolean;
  watched: boolean;
  /** Held here, as the camera's status forgets it at every pause. */
  lastNuc: Pick<CameraStatus, 'model' | 'serial' | 'lastNucAt'>;
}

export type SessionEvent =
  | {type: 'connect'; link: CameraLink; handheld: string | null}
  | {type: 'status'; status: CameraStatus}
  | {type: 'fail'; failure: CameraError}
  | {type: 'watch'; watched: boolean}
  | {type: 'connected' | 'frame' | 'deadline'}
  | {type: 'background' | 'foreground' | 'close'};

export const CLOSED: SessionState = {
  phase: 'closed',
  link: 'usb',
  handheld: null,
  camera: NO_CAMERA,
  failure: null,
  unplugged: false,
  foreground: true,
  watched: true,
  lastNuc: NO_CAMERA,
};

/** Whether the camera should be switched on in this state. */
export const wantsCamera = ({phase}: SessionState): boolean =>
  phase !== 'closed' && phase !== 'paused' && phase !== 'failed';

/** Forgets all that was known of the connection. */
const reset = (
  {link, foreground, watched, lastNuc}: SessionState,
  change: Partial<SessionState>,
): SessionState => ({...CLOSED, link, foreground, watched, lastNuc, ...change});

const connect = (
  state: SessionState,
  link: CameraLink,
  handheld: string | null,
): SessionState =>
  reset(state, {
    link,
    handheld,
    phase: link === 'usb' ? 'absent' : 'connecting',
  });

const fail = (state: SessionState, failure: CameraError): SessionState =>
  reset(state, {phase: 'failed', failure});

const pause = (state: SessionState): SessionState =>
  reset(state, {
    phase: 'paused',
    handheld: state.camera.handheld ?? state.handheld,
  });

/** A NUC stands until a later one, or until another camera names itself. */
const withLastNuc = (
  state: SessionState,
  camera: CameraStatus,
): SessionState => {
  const {model, serial} = state.lastNuc;
  const isAnother =
    camera.model !== '' && (camera.model !== model || camera.serial !== serial);
  return camera.lastNucAt || isAnother ? {...state, lastNuc: camera} : state;
};

const follow = (state: SessionState, camera: CameraStatus): SessionState => {
  switch (camera.state) {
    case 'error':
      return fail(state, camera.error!);
    case 'disconnected':
      return state.camera.state === 'disconnected'
        ? {...state, camera}
        : {...connect(state, 'usb', null), unplugged: true};
    case 'streaming':
      // Only a frame makes the picture live, and one is now due.
      return {
        ...state,
        camera,
        phase: state.phase === 'absent' ? 'connecting' : state.phase,
      };
    default:
      return {
        ...state,
        camera,
        phase: camera.handheldsToPick.length > 0 ? 'picking' : camera.state,
        unplugged: false,
      };
  }
};

const failureAtDeadline = ({phase, camera}: SessionState): CameraError => {
  if (phase === 'connecting') {
    return new CameraError('timeout', 'The camera did not answer in time.');
  }
  return camera.state === 'streaming'
    ? new CameraError('stream_failed', 'The camera stopped sending pictures.')
    : new CameraError(
        'not_calibrated',
        `The camera did not finish ${camera.state}.`,
      );
};

export const nextState = (
  state: SessionState,
  event: SessionEvent,
): SessionState => {
  switch (event.type) {
    case 'connect':
      return {...connect(state, event.link, event.handheld), foreground: true};
    case 'close':
      return reset(state, {});
    case 'watch': {
      const showsFrames = state.phase === 'live' || state.phase === 'stalled';
      const phase = showsFrames && !event.watched ? 'standby' : state.phase;
      return {...state, phase, watched: event.watched};
    }
    case 'foreground':
      return {
        ...(state.phase === 'paused'
          ? connect(state, state.link, state.handheld)
          : state),
        foreground: true,
      };
  }
  if (!wantsCamera(state)) {
    return state;
  }
  switch (event.type) {
    case 'status':
      return follow(withLastNuc(state, event.status), event.status);
    case 'frame':
      return state.phase === 'live' ? state : {...state, phase: 'live'};
    case 'deadline':
      return state.phase === 'live'
        ? {...state, phase: 'stalled'}
        : fail(state, failureAtDeadline(state));
    case 'fail':
      return fail(state, event.failure);
    // Android reports its own prompts as the app going away. Whether the user
    // has really left is known once the camera is connected.
    case 'background':
      return {
        ...(state.camera.prompting ? state : pause(state)),
        foreground: false,
      };
    case 'connected':
      return state.foreground ? state : pause(state);
  }
};
