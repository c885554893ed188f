import type { Position } from '@fault-tracker/contract';
import { getDistance, getGreatCircleBearing } from 'geolib';

import { type LocationFix, isCoarse } from './location';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** A place as the crow flies, which says nothing of a safe way to it. */
export interface DistanceAndBearing {
  distanceM: number;
  /** Whole degrees, clockwise from true north. */
  bearing: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
}

export const metresBetween = (from: Position, to: Position) =>
  getDistance(from, to, 0.1);

export function distanceAndBearing(
  from: Position,
  to: Position,
): DistanceAndBearing {
  const bearing = Math.round(getGreatCircleBearing(from, to)) % 360;
  return {
    distanceM: metresBetween(from, to),
    bearing,
    compassPoint: COMPASS_POINTS[Math.round(bearing / 45)] ?? 'n',
  };
}

/** Whether the fix is good enough to give a distance and direction to a place. */
export const isPreciseEnough = (from: LocationFix, to: Position) =>
  !isCoarse(from) || metresBetween(from, to) > 2 * (from.accuracyM ?? 0);
