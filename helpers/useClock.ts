import {useSyncExternalStore} from 'react';

// A timer set for midnight would miss it on a phone that sleeps or changes zone.
const eachSecond = (check: () => void) => {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
};

/** Reads a value each second, and renders again only when it has changed. */
export const useClock = <Value>(read: () => Value): Value =>
  useSyncExternalStore(eachSecond, read);
