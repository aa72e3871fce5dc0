import type {CameraLink} from '../camera';

// What FLIR's documentation leaves open. docs/phones.md says how to check each.

/** Clockwise quarter turns that stand each camera's picture upright. */
export const QUARTER_TURNS: Record<CameraLink, number> = {usb: 0, handheld: 0};

/** The longest gap between automatic NUCs. Zero is "off" on a FLIR ONE. */
export const NUC_INTERVAL_S = {on: 180, off: 0};

/** A photo is encoded and decoded for each live frame, so those are small. */
export const PHOTO_LONG_SIDE = {live: 640, captured: 1440};

/** The SDK's noise filter may hold this many frames back. */
export const SDK_DELAY_FRAMES = 2;

/** After the first handheld is heard, others have this long to be heard too. */
export const LISTEN_FOR_HANDHELDS_MS = 3_000;
/** Between the system ending a scan and the next one. */
export const RESCAN_PAUSE_MS = 2_000;

export const SDK_CONNECT_LIMIT_MS = 20_000;
/** Joining a camera's Wi-Fi includes the user's answers to system prompts. */
export const WIFI_JOIN_LIMIT_MS = 90_000;
/** A call that hangs in the SDK blocks all later ones, so releasing and opening time out. */
export const RELEASE_LIMIT_MS = 10_000;
export const OPEN_LIMIT_MS = SDK_CONNECT_LIMIT_MS;
export const GRAB_LIMIT_MS = 5_000;
/** An unplug may break the stream just before it is reported as an unplug. */
export const UNPLUG_GRACE_MS = 500;

/** A stream's first frames may fail: this is about three seconds of them. */
export const MAX_BAD_FRAMES = 25;
export const GRAB_TRIES = 3;
