import { setTimeout } from 'node:timers/promises';

const LOOK_EVERY_MS = 100;

/** For work that should give way: waits until `holds`, or the time is up. */
export async function waitUntil(
  holds: () => boolean | Promise<boolean>,
  patienceMs: number,
) {
  const deadline = performance.now() + patienceMs;
  while (performance.now() < deadline && !(await holds())) {
    await setTimeout(LOOK_EVERY_MS);
  }
}
