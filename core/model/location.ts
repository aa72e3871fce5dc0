export interface Fix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** When it was taken, in milliseconds since 1970. */
  takenAt: number;
}

export interface LocationSource {
  /**
   * Asks for permission if need be, and follows the position until `stop`.
   * Resolves once the user has answered. `onDenied` is called if they refuse,
   * then or later.
   */
  start(onDenied: () => void): Promise<void>;
  stop(): void;
  /** Never waits. Null when stopped or denied, or with no fix of the last 60 s. */
  getFix(): Fix | null;
}

/** A platform's location service. */
export interface PositionService {
  /** An approximate position counts as granted. */
  requestPermission(): Promise<boolean>;
  /** Reports each new fix, also while standing still, until told to stop. */
  watch(onFix: (fix: Fix) => void, onDenied: () => void): () => void;
}

// Every host has `performance`, but React Native's types do not declare it.
declare const performance: {now(): number};

const MAX_FIX_AGE_MS = 60_000;

/**
 * Tells a fix's age by two clocks, since the wall clock can be set back and the
 * steady one may stop while the phone sleeps.
 */
const ageing = (fix: Fix): (() => number) => {
  const [wall, steady] = [Date.now(), performance.now()];
  const ageOnArrival = Math.abs(wall - fix.takenAt);
  return () =>
    ageOnArrival +
    Math.max(Math.abs(Date.now() - wall), performance.now() - steady);
};

interface Watch {
  latest?: {fix: Fix; ageMs: () => number};
  end?: () => void;
}

export const createLocationSource = (
  service: PositionService,
): LocationSource => {
  let current: Watch | undefined;

  const stop = () => {
    current?.end?.();
    current = undefined;
  };

  return {
    stop,
    start: async onDenied => {
      stop();
      const watch: Watch = {};
      current = watch;
      const deny = () => {
        if (current === watch) {
          stop();
          onDenied();
        }
      };
      if (!(await service.requestPermission())) {
        deny();
      } else if (current === watch) {
        watch.end = service.watch(
          fix => (watch.latest = {fix, ageMs: ageing(fix)}),
          deny,
        );
      }
    },
    getFix: () => {
      const latest = current?.latest;
      return latest && latest.ageMs() <= MAX_FIX_AGE_MS ? latest.fix : null;
    },
  };
};
