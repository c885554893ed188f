import { Piscina } from 'piscina';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { runInWorker } from '../../src/core/worker-pool/run-in-worker';

const filename = new URL('./worker-pool-tasks.js', import.meta.url).href;
const runInPool = Piscina.prototype.run;

// The real pool with its real limits, but with other tasks.
beforeEach(() => {
  vi.spyOn(Piscina.prototype, 'run').mockImplementation(
    function (task, options) {
      return runInPool.call(this, task, { ...options, filename });
    },
  );
});
afterEach(() => vi.restoreAllMocks());

const run = (name, input?) =>
  runInWorker<(input) => unknown>(name, input).catch(
    ({ code, message }) => `${code}: ${message}`,
  );

test('a task that needs too much memory is refused, and the next one runs', async () => {
  expect(await Promise.all([run('grow'), run('echo', 'next')])).toEqual([
    'too_large: Reading the file takes more than 448 MB of memory. Split it.',
    'next',
  ]);
});

test('a task that takes too long is stopped, and the next one runs', async () => {
  await run('echo');
  const timeUp = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeUp.signal);
  const both = Promise.all([run('spin'), run('echo', 'next')]);
  timeUp.abort();
  expect(await both).toEqual([
    'too_large: Reading the file takes more than 120 seconds. Split it.',
    'next',
  ]);
});

test('one task runs, four wait, and a sixth is refused', async () => {
  await run('echo');
  const results = [1, 2, 3, 4, 5, 6].map((input) => run('echo', input));
  expect(await Promise.all(results)).toEqual([
    ...[1, 2, 3, 4, 5],
    'rate_limited: The server is reading other files. Try again in a minute.',
  ]);
});
