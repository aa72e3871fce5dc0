import type {Host} from '../../../core/host';

// A refusal (battery saver, a hidden tab) only means that the screen may dim.
const requestLock = (): Promise<WakeLockSentinel | null> =>
  navigator.wakeLock.request('screen').catch(() => null);

export const keepAwake: Host['keepAwake'] = () => {
  let lock = requestLock();
  const release = () => lock.then(held => held?.release());
  // The browser drops the lock whenever the tab is hidden.
  const renew = () => {
    void release();
    lock = requestLock();
  };
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    void release();
  };
};
