import type {ConnectedCamera} from '../../../modules/vendor-camera/src/NativeVendorCamera';
import type {CameraStatus} from '../camera';
import {CameraError} from '../camera';
import type {Connection} from './connection';
import {Scan} from './scan';
import {
  LISTEN_FOR_HANDHELDS_MS,
  SDK_CONNECT_LIMIT_MS,
  WIFI_JOIN_LIMIT_MS,
} from './tuning';

/** What the steps towards a camera need, and how they tell of their progress. */
export interface ConnectContext {
  connection: Connection;
  /** The only handheld to join, if the user has named one. */
  wantedHandheld: string | null;
  requestNearbyAccess(): Promise<boolean>;
  enter(state: 'disconnected' | 'connecting'): void;
  report(change: Partial<CameraStatus>): void;
}

/** Runs a step that may show a system prompt. */
const prompting = async <Result>(
  {connection, report}: ConnectContext,
  step: () => Promise<Result>,
): Promise<Result> => {
  connection.assertOpen();
  report({prompting: true});
  const result = await connection.during(step());
  report({prompting: false});
  return result;
};

const connectTo = (
  connection: Connection,
  name: string,
): Promise<ConnectedCamera> =>
  connection.during(connection.native.connect(name, SDK_CONNECT_LIMIT_MS));

/** False if the camera was unplugged before the user had answered. */
const askUsbAccess = async (
  connection: Connection,
  name: string,
): Promise<boolean> => {
  const unplugged = new Promise<null>(resolve =>
    connection.on('lost', lost => lost === name && resolve(null)),
  );
  const ask = () =>
    connection.during(
      Promise.race([unplugged, connection.native.requestUsbAccess(name)]),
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

const usb = async (context: ConnectContext): Promise<ConnectedCamera> => {
  const {connection, enter} = context;
  const scan = new Scan(connection, 'usb');
  for (;;) {
    const name = await scan.first();
    enter('connecting');
    if (await prompting(context, () => askUsbAccess(connection, name))) {
      return connectTo(connection, name);
    }
    enter('disconnected');
  }
};

/** Any handheld in range may be a colleague's, so only a lone one is taken unasked. */
const findHandheld = async ({
  connection,
  wantedHandheld,
  report,
}: ConnectContext): Promise<string> => {
  const isWanted = (name: string) => name === wantedHandheld;
  const scan = new Scan(connection, 'handheld');
  await scan.first();
  const heard = await scan.until(
    names => names.some(isWanted),
    LISTEN_FOR_HANDHELDS_MS,
  );
  if (wantedHandheld === null && heard.length === 1) {
    return heard[0];
  }
  const present = await scan.until(names => {
    const found = names.some(isWanted);
    report({handheldsToPick: found ? [] : names});
    return found;
  });
  return present.find(isWanted)!;
};

const handheld = async (context: ConnectContext): Promise<ConnectedCamera> => {
  const {connection, requestNearbyAccess, enter, report} = context;
  enter('connecting');
  if (!(await prompting(context, requestNearbyAccess))) {
    throw new CameraError(
      'nearby_denied',
      'The handheld camera needs Bluetooth and Wi-Fi access.',
    );
  }
  const name = await findHandheld(context);
  report({handheld: name});
  // Android asks the user while joining, and iOS while connecting.
  return prompting(context, () =>
    connection.within(
      WIFI_JOIN_LIMIT_MS,
      'The phone could not join the camera’s Wi-Fi.',
      connection
        .during(connection.native.joinWifi(name))
        .then(() => connectTo(connection, name)),
    ),
  );
};

const emulator = async ({
  connection,
  enter,
}: ConnectContext): Promise<ConnectedCamera> => {
  enter('connecting');
  return connectTo(connection, await new Scan(connection, 'emulator').first());
};

/** The way to each kind of camera, as far as an open connection. */
export const CONNECT_BY = {usb, handheld, emulator};
