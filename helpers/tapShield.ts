// The second half of a double tap, which gloves make common, would land on
// whatever the first half put under the finger: the shutter, say, or Delete.
// So nothing can be tapped for a moment after the shutter is pressed, or a screen,
// sheet or dialog changes.
import EventEmitter from 'eventemitter3';
import {useLayoutEffect, useSyncExternalStore} from 'react';

const DOUBLE_TAP_MS = 400;

const events = new EventEmitter<'change'>();
let timer: ReturnType<typeof setTimeout> | undefined;

export const raiseShield = (): void => {
  clearTimeout(timer);
  timer = setTimeout(() => {
    timer = undefined;
    events.emit('change');
  }, DOUBLE_TAP_MS);
  events.emit('change');
};

const subscribe = (listener: () => void) => {
  events.on('change', listener);
  return () => events.off('change', listener);
};

export const useShieldIsUp = (): boolean =>
  useSyncExternalStore(subscribe, () => timer !== undefined);

/** For what lies over a screen: raises the shield as it comes and as it goes. */
export const useShieldedLayer = (): void =>
  useLayoutEffect(() => {
    raiseShield();
    return raiseShield;
  }, []);
