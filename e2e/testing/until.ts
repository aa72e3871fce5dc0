import {setTimeout as sleep} from 'node:timers/promises';

const TIME_LIMIT_MS = 30_000;

/** Tries `attempt` until it stops throwing, and gives its result. */
export const until = async attempt => {
  const deadline = Date.now() + TIME_LIMIT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(100);
    }
  }
};
