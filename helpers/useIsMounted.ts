import {useEffect, useRef} from 'react';
import type {RefObject} from 'react';

/** For work that may end after its screen has closed. */
export const useIsMounted = (): RefObject<boolean> => {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
};
