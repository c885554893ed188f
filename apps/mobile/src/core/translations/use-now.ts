import { useEffect, useState } from 'react';

const TICK = 20_000;

/** The time, renewed often enough for a text such as "4 min". */
export function useNow(clock: { now: () => number } = Date) {
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
