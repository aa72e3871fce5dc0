import type {CameraLink} from '../camera';
import {CameraError} from '../camera';
import type {NativeCamera} from './nativeCamera';
import type {NativeSession} from './nativeSession';
import {
  DISCOVERY_START_LIMIT_MS,
  SDK_CONNECT_LIMIT_MS,
  WIFI_JOIN_LIMIT_MS,
} from './tuning';

type CameraInfo = Awaited<ReturnType<NativeCamera['connect']>>;

/** What the steps towards a camera need, and how they tell of their progress. */
export interface Approach {
  session: NativeSession;
  requestNearbyAccess(): Promise<boolean>;
  enter(state: 'disconnected' | 'connecting'): void;
  /** Runs a step that may show a system prompt. */
  prompt<Result>(step: () => Promise<Result>): Promise<Result>;
}

/** Starts discovery. Of several cameras, the one that was seen first is taken. */
const discover = async (
  session: NativeSession,
  source: CameraLink | 'emulator',
): Promise<() => Promise<string>> => {
  const present = new Set<string>();
  let onFound = (_id: string) => {};
  session.on('found', id => {
    present.add(id);
    onFound(id);
  });
  session.on('lost', id => present.delete(id));
  await session.within(
    DISCOVERY_START_LIMIT_MS,
    'The last connection has not ended. Switch the camera off, or restart the app.',
    session.native.discover(session.id, source),
  );
  return () =>
    session.during(
      new Promise(resolve => {
        onFound = resolve;
        present.forEach(id => resolve(id));
      }),
    );
};

const open = (session: NativeSession, id: string): Promise<CameraInfo> =>
  session.during(session.native.connect(id, SDK_CONNECT_LIMIT_MS));

/** False if the camera was unplugged before the user had answered. */
const askUsbAccess = async (
  session: NativeSession,
  id: string,
): Promise<boolean> => {
  const unplugged = new Promise<null>(resolve =>
    session.on('lost', lost => lost === id && resolve(null)),
  );
  const ask = () =>
    session.during(
      Promise.race([unplugged, session.native.requestUsbAccess(id)]),
    );

  let answer = await ask();
  // A FLIR ONE may re-enumerate just as it is asked for.
  if (answer === 'DEVICE_UNAVAILABLE_WHEN_ASKED_PERMISSION') {
    answer = await ask();
  }
  if (answer === 'DENIED') {
    throw new CameraError('usb_denied', 'USB access needed');
  }
  if (answer !== null && answer !== 'GRANTED') {
    throw new CameraError(
      'connection_failed',
      'The camera does not answer. Check that it is charged and switched on.',
    );
  }
  return answer !== null;
};

const usb = async ({session, enter, prompt}: Approach): Promise<CameraInfo> => {
  const nextCamera = await discover(session, 'usb');
  for (;;) {
    const id = await nextCamera();
    enter('connecting');
    if (await prompt(() => askUsbAccess(session, id))) {
      return open(session, id);
    }
    enter('disconnected');
  }
};

const handheld = async (approach: Approach): Promise<CameraInfo> => {
  const {session, requestNearbyAccess, enter, prompt} = approach;
  enter('connecting');
  if (!(await prompt(() => session.during(requestNearbyAccess())))) {
    throw new CameraError(
      'nearby_denied',
      'The handheld camera needs Bluetooth and Wi-Fi access.',
    );
  }
  const nextCamera = await discover(session, 'handheld');
  const id = await nextCamera();
  // Android asks the user while joining, and iOS while connecting.
  return prompt(() =>
    session.within(
      WIFI_JOIN_LIMIT_MS,
      'The phone could not join the camera’s Wi-Fi.',
      session.during(session.native.joinWifi(id)).then(() => open(session, id)),
    ),
  );
};

const emulator = async ({session, enter}: Approach): Promise<CameraInfo> => {
  enter('connecting');
  const nextCamera = await discover(session, 'emulator');
  return open(session, await nextCamera());
};

/** The way to each kind of camera, as far as an open connection. */
export const CONNECT_BY = {usb, handheld, emulator};
