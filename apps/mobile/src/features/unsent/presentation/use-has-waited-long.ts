import { useEffect, useState } from 'react';

import type { QueuedWrite } from '@/core/sync';
import { useServices } from '@/wiring';

const LONG_WAIT_MS = 20_000;

export function useHasWaitedLong(write: QueuedWrite | undefined) {
  const { clock } = useServices();
  const madeAt = write?.madeAt;
  const [overdue, setOverdue] = useState('');

  useEffect(() => {
    if (!madeAt) return;
    const left = Date.parse(madeAt) + LONG_WAIT_MS - clock.now();
    const timer = setTimeout(
      () => setOverdue(madeAt),
      Math.min(left, LONG_WAIT_MS),
    );
    return () => clearTimeout(timer);
  }, [clock, madeAt]);

  // Whatever is older than an overdue write is overdue too.
  return madeAt !== undefined && madeAt <= overdue;
}
