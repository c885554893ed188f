import type { LngLat } from '@fault-tracker/contract';

import type { Outcome } from '@/core/failures';

export interface TrackRepository {
  /** The lines of that version; without signal, the last that were stored. */
  load(version: string): Outcome<LngLat[][]>;
  /** Stores each new version as sync announces it, and drops it at sign-out. */
  keepCurrent(): () => void;
}
