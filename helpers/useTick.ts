import {useEffect, useState} from 'react';

/** The time in milliseconds, renewed each second. */
export const useTick = (): number => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return now;
};
