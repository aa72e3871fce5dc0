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

const MAX_FIX_AGE_MS = 60_000;

export const createLocationSource = (
  service: PositionService,
): LocationSource => {
  let run: {fix?: Fix; unwatch?: () => void} | undefined;

  const stop = () => {
    run?.unwatch?.();
    run = undefined;
  };

  return {
    stop,
    start: async onDenied => {
      stop();
      const own: typeof run = {};
      run = own;
      const deny = () => {
        if (run === own) {
          stop();
          onDenied();
        }
      };
      if (!(await service.requestPermission())) {
        deny();
      } else if (run === own) {
        own.unwatch = service.watch(fix => (own.fix = fix), deny);
      }
    },
    getFix: () =>
      run?.fix && Date.now() - run.fix.takenAt <= MAX_FIX_AGE_MS
        ? run.fix
        : null,
  };
};
