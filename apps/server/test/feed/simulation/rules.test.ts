import { expect, test } from 'vitest';

import { inMemorySystem } from './in-memory-system';
import { simulate } from './simulate';

const events = Number(process.env.FEED_SIMULATION_EVENTS ?? 15_000);
const seed = Number(process.env.FEED_SIMULATION_SEED ?? 1);

test(
  "the feed's rules leave no live serious failure unheard",
  { timeout: 60_000 + events },
  async () => {
    const system = inMemorySystem(20);
    const options = { seed, events, serverClockJumps: 0.01 };
    const { stuck, lookalikes, ...counts } = await simulate(system, options);
    if (process.env.FEED_SIMULATION_EVENTS) {
      console.log({
        ...counts,
        lookalikes,
        pushes: system.pushes,
        reminders: system.watch.reminders,
      });
    }

    expect(stuck).toEqual([]);
    expect(system.watch.reminders).toBeGreaterThan(0);
    expect(Math.min(...Object.values(counts))).toBeGreaterThan(0);
    expect(counts.checks).toBeGreaterThan(events);
  },
);
