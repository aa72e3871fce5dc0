// @react-native-community/geolocation, after its AndroidLocationManager.java,
// GeolocationModule.java and RNCGeolocation.mm. Use it with fake timers.
import {Platform} from './phone';

type Grant = 'precise' | 'approximate' | 'denied';

const NEW_WORLD = {
  place: {lat: 0, lon: 0, accuracyM: 5},
  /** What the user says to a prompt. */
  answer: 'precise' as Grant,
  granted: null as Grant | null,
  prompts: 0,
  indoors: false,
  switchedOn: true,
  skipsPrompts: false,
  iosManagerExists: false,
};

export const world = {...NEW_WORLD};
const watches = new Map<number, {timer?; onError}>();
let lastWatchId = 0;

beforeEach(() => {
  Object.assign(world, NEW_WORLD);
  watches.clear();
});

const ios = () => Platform.OS === 'ios';
const error = code => ({code, PERMISSION_DENIED: 1, TIMEOUT: 3});
const allowed = () => world.granted !== null && world.granted !== 'denied';

const position = () => ({
  coords: {
    latitude: world.place.lat,
    longitude: world.place.lon,
    accuracy: world.place.accuracyM,
  },
  timestamp: Date.now(),
});

const prompt = () => {
  world.prompts++;
  world.granted = world.answer;
};

/** The user changes the permission in the system's settings. */
export const changeSetting = (grant: Grant) => {
  world.answer = grant;
  world.granted &&= grant;
  // Android ends the app instead.
  if (grant === 'denied' && ios()) {
    watches.forEach(({onError}) => onError(error(1)));
  }
};

const androidProvider = highAccuracy => {
  if (!world.skipsPrompts && world.granted !== 'precise') {
    prompt();
  }
  const permitted = highAccuracy ? world.granted === 'precise' : allowed();
  return world.switchedOn && permitted && (highAccuracy ? 'gps' : 'network');
};

export const PermissionsAndroid = {
  check: async name =>
    name.endsWith('FINE_LOCATION') ? world.granted === 'precise' : allowed(),
  requestMultiple: async () => prompt(),
};

export default {
  setRNConfiguration: config => {
    world.skipsPrompts = config.skipPermissionRequests;
  },

  /** On iOS, answers come with a new manager or a change of status, and never else. */
  requestAuthorization: (onGranted, onError) => {
    if (!world.iosManagerExists) {
      world.iosManagerExists = true;
      if (world.granted === null) {
        prompt();
      }
      allowed() ? onGranted() : onError(error(1));
    }
  },

  getCurrentPosition: (onPosition, onError, {enableHighAccuracy, timeout}) => {
    if (ios()) {
      if (!allowed()) {
        return onError(error(1));
      }
      // It pauses the watch, and fails to resume it.
      watches.forEach(({timer}) => clearInterval(timer));
    }
    const provider = ios() || androidProvider(enableHighAccuracy);
    if (!provider) {
      onError(error(2));
    } else if (timeout < 1000 || (provider === 'gps' && world.indoors)) {
      setTimeout(() => onError(error(3)), timeout);
    } else {
      setTimeout(() => onPosition(position()), 1000);
    }
  },

  watchPosition: (onPosition, onError, options) => {
    const {enableHighAccuracy, distanceFilter = 100} = options;
    const provider = ios() ? allowed() : androidProvider(enableHighAccuracy);
    // iOS says nothing more to a phone that lies still indoors.
    const repeats = distanceFilter === 0 && !(ios() && world.indoors);
    let last;
    const tick = () => {
      const heard = !(provider === 'gps' && world.indoors);
      if (heard && (repeats || last !== world.place)) {
        last = world.place;
        onPosition(position());
      }
    };
    if (!provider && !ios()) {
      setTimeout(() => onError(error(2)));
    }
    watches.set(++lastWatchId, {
      timer: provider ? setInterval(tick, 1000) : undefined,
      onError,
    });
    return lastWatchId;
  },

  clearWatch: id => {
    clearInterval(watches.get(id)?.timer);
    watches.delete(id);
  },
};
