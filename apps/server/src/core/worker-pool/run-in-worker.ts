import PQueue from 'p-queue';
import { Piscina } from 'piscina';

import { hasCode } from '../errors';
import { ProblemError } from '../problem';
import type { Outcome, Task } from './task-handler';

// A workbook of 200,000 full rows needs about 350 MB. Garbage fills the rest.
const LIMITS = { waiting: 4, heapMb: 448, seconds: 120 };

// One thread bounds the memory. It ends when idle, which gives that back.
const pool = new Piscina<unknown, Outcome>({
  filename: new URL('./task-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 3000,
  resourceLimits: { maxOldGenerationSizeMb: LIMITS.heapMb },
});
// An answer that comes just after its time is up would end the server.
pool.on('error', () => undefined);

// The pool's own queue would stand still after a thread has been stopped.
const queue = new PQueue({ concurrency: 1 });

/**
 * Runs a task of `src/worker-tasks.ts` off the thread that takes alarms. Its
 * result is copied back in one go, so pack a large one into strings or buffers.
 */
export async function runInWorker<Work extends Task>(
  name: string,
  input: Parameters<Work>[0],
): Promise<Awaited<ReturnType<Work>>> {
  if (queue.size >= LIMITS.waiting) {
    throw new ProblemError(
      'rate_limited',
      'The server is reading other files. Try again in a minute.',
    );
  }
  const outcome = await queue.add(() => runWithinLimits(name, input));
  if ('code' in outcome) throw new ProblemError(outcome.code, outcome.detail);
  return outcome.result as Awaited<ReturnType<Work>>;
}

function runWithinLimits(name: string, input: unknown) {
  const signal = AbortSignal.timeout(LIMITS.seconds * 1000);
  return pool.run({ name, input }, { signal }).catch((error: unknown) => {
    if (!signal.aborted && !hasCode(error, 'ERR_WORKER_OUT_OF_MEMORY'))
      throw error;
    const limit = signal.aborted
      ? `${LIMITS.seconds} seconds`
      : `${LIMITS.heapMb} MB of memory`;
    throw new ProblemError(
      'too_large',
      `Reading the file takes more than ${limit}. Split it.`,
    );
  });
}
