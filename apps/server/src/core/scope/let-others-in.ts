import { performance } from 'node:perf_hooks';
import { setImmediate, setTimeout } from 'node:timers/promises';

/** Anything shorter holds nobody up. */
const LONG_MS = 20;
const IDLE_MS = 0.5;

/**
 * Embedded queries never yield, so requests get in only between writes, and
 * each needs several turns of the event loop. After a long hold-up this waits
 * until they are all served, or have had as long as it took.
 */
export async function letOthersIn(writeMs: number) {
  // Whoever made the write goes on with their work before the next turn.
  const end = performance.now();
  await setImmediate();
  const heldMs = writeMs + performance.now() - end;
  if (heldMs < LONG_MS) return;

  const start = performance.eventLoopUtilization();
  for (;;) {
    await setTimeout(1);
    const { idle, active } = performance.eventLoopUtilization(start);
    if (idle >= IDLE_MS || active >= heldMs) return;
  }
}
