import type { Position } from '@fault-tracker/contract';

/** Where the device is. */
export interface LocationFix extends Position {
  /** The radius of uncertainty; null where the device gives none. */
  accuracyM: number | null;
}

const COARSE_M = 50;

/** Whether it is too imprecise to say that the user has reached anything. */
export const isCoarse = ({ accuracyM }: LocationFix) =>
  (accuracyM ?? 0) > COARSE_M;

export type LocationState =
  | { status: 'searching' }
  /** The user has not allowed it. */
  | { status: 'denied' }
  /** Location is switched off, or the device cannot find itself. */
  | { status: 'unavailable' }
  | { status: 'found'; fix: LocationFix };

export interface LocationPort {
  /**
   * Reports the position until the returned function is called. With `ask`,
   * the system asks for permission if it has not been refused for good.
   */
  watch(
    onChange: (state: LocationState) => void,
    options: { ask: boolean },
  ): () => void;
}
