/** Well under ten minutes, also in a hidden tab, whose timers run once a minute. */
const READ_EVERY_MS = 60_000;

/**
 * In a private window, Chromium drops the origin's files when none has been
 * touched for ten minutes. Listing a folder counts; only getting it does not.
 */
export const keepStorageAlive = (): void => {
  setInterval(async () => {
    const root = await navigator.storage.getDirectory();
    await root.keys().next();
  }, READ_EVERY_MS);
};
