import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { CorePorts } from '../ports/types';
import { KEYS } from '../storage/keys';
import { decode, encode } from '../storage/versioned';

/** A smaller difference is ordinary drift, or the time a reply took. */
const TOLERANCE_MS = 2000;

/** How far the time that screens show may fall behind. */
const DISPLAY_STEP_MS = 20_000;

const format = {
  version: 1,
  schema: z.object({ jumps: z.number(), toServer: z.number() }),
};

export type Clock = ReturnType<typeof createClock>;

/**
 * Time that a wrong or changing phone clock does not disturb.
 *
 * A jump shows as a difference between the wall clock and the monotonic one.
 * Sleep looks the same as a jump forward, so that only counts as a jump if the
 * app was on screen throughout.
 */
export function createClock({
  clock,
  foreground,
  storage,
}: Pick<CorePorts, 'clock' | 'foreground' | 'storage'>) {
  let offsets = { jumps: 0, toServer: 0 };
  let lastGap = clock.wallMs() - clock.monotonicMs();
  let mayHaveSlept = !foreground.isActive();

  function adjust(change: Partial<typeof offsets>) {
    offsets = { ...offsets, ...change };
    storage.set(KEYS.clock, encode(format, offsets)).catch(() => undefined);
  }

  function steadyNow(): number {
    const wall = clock.wallMs();
    const gap = wall - clock.monotonicMs();
    const jump = Math.round(gap - lastGap);
    lastGap = gap;
    if (jump < -TOLERANCE_MS || (jump > TOLERANCE_MS && !mayHaveSlept)) {
      adjust({ jumps: offsets.jumps + jump });
    }
    return wall - offsets.jumps;
  }

  const now = () => steadyNow() + offsets.toServer;

  const displayed = createStore(now);

  function tick() {
    const time = now();
    if (Math.abs(time - displayed.getState()) >= DISPLAY_STEP_MS) {
      displayed.setState(time);
    }
  }

  return {
    /** The phone's time without its jumps: intervals on it are true. */
    steadyNow,

    /** The best guess of the server's time. */
    now,

    /** `now` in steps, for screens: a render must not read the clock itself. */
    displayed,

    hearServerTime(serverTime: string) {
      const toServer = Date.parse(serverTime) - steadyNow();
      if (Math.abs(toServer - offsets.toServer) > TOLERANCE_MS) {
        adjust({ toServer });
      }
      tick();
    },

    async load() {
      const stored = await storage.get(KEYS.clock).catch(() => null);
      offsets = decode(format, stored) ?? offsets;
      tick();
    },

    watch() {
      const timer = setInterval(tick, TOLERANCE_MS);
      const stopListening = foreground.onChange((active) => {
        tick();
        mayHaveSlept = !active;
      });
      return () => {
        clearInterval(timer);
        stopListening();
      };
    },
  };
}
