import { useEffect, useState } from 'react';

const TICK = 20_000;

/** The time, renewed often enough for a text such as "4 min". */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK);
    return () => clearInterval(timer);
  }, []);
  return now;
}
