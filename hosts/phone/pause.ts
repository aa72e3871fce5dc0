// React Native has it, though its types leave it out.
declare const requestIdleCallback: (callback: () => void) => unknown;

/**
 * React Native draws at the end of a task, and runs an idle callback as a task
 * behind those that wait. `setImmediate` is only a microtask there, and timers
 * stall in the background.
 */
export const pause = (): Promise<void> =>
  new Promise(resolve => requestIdleCallback(() => resolve()));
