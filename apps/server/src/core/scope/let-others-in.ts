import { performance } from 'node:perf_hooks';
import { setImmediate, setTimeout } from 'node:timers/promises';

/** A shorter write holds nobody up. */
const LONG_MS = 20;
const IDLE_MS = 0.5;

/**
 * Embedded queries never yield, so requests get in only between writes, and
 * each needs several turns of the event loop. After a long write this waits
 * until they are all served, but no longer than the write took.
 */
export async function letOthersIn(writeMs: number) {
  if (writeMs < LONG_MS) return setImmediate();
  const start = performance.eventLoopUtilization();
  for (;;) {
    await setTimeout(1);
    const { idle, active } = performance.eventLoopUtilization(start);
    if (idle >= IDLE_MS || active >= writeMs) return;
  }
}
