import noop from 'lodash-es/noop';

/** On a reload the page before may hold the lock for a moment longer. */
const RELOAD_GRACE_MS = 1000;

/** Resolves once this is the only tab in the app, which it stays until closed. */
export const takeTabLock = (onHeldByOtherTab: () => void): Promise<void> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(onHeldByOtherTab, RELOAD_GRACE_MS);
    navigator.locks
      .request('thermal-inspection', () => {
        clearTimeout(timer);
        resolve();
        return new Promise(noop);
      })
      .catch(reject);
  });
