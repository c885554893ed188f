import type { DeviceClock } from './types';

export const deviceClock: DeviceClock = {
  wallMs: () => Date.now(),
  monotonicMs: () => performance.now(),
};
