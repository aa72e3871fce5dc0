import {useEffect, useEffectEvent, useRef} from 'react';

/** Starts a screen's job once, however often its effects run. */
export const useOnOpen = (start: () => unknown): void => {
  const hasStarted = useRef(false);
  const startJob = useEffectEvent(start);
  useEffect(() => {
    if (!hasStarted.current) {
      hasStarted.current = true;
      startJob();
    }
  }, []);
};
