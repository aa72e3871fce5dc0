import {startOfToday} from 'date-fns/startOfToday';
import {useSyncExternalStore} from 'react';

// A timer set for midnight would miss it on a phone that sleeps or changes zone.
const watchClock = (check: () => void) => {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
};

/** The start of this day, in milliseconds. It renders again only on another day. */
export const useToday = (): number =>
  useSyncExternalStore(watchClock, () => startOfToday().getTime());
