import {
  nearestOnSegment,
  type Position,
  type RoadRoute,
  type RouteStep,
  segmentsOf,
  toLngLat,
  toPosition,
} from '@fault-tracker/contract';

import { metresBetween } from '@/features/location/domain/bearing';

export interface Progress {
  /** How far along the route the driver is, and how far beside it. */
  alongM: number;
  offsetM: number;
  remainingM: number;
  remainingS: number;
  /** The steps still to come; the first on a road is `toNextStepM` away. */
  stepsAhead: RouteStep[];
  toNextStepM: number;
}

/** Until the van has moved this far, the next step is to set off. */
const DEPARTED_M = 20;

/**
 * Where a route passes a place twice, the pass nearer to the last position
 * wins: a jump along the route counts as a little distance from it.
 */
const jumpPenaltyM = (jumpM: number) => Math.min(Math.abs(jumpM) * 0.05, 25);

/** Measures a route once, and then places positions on it. */
export function followRoute({ geometry, steps }: RoadRoute) {
  let totalM = 0;
  const segments = segmentsOf(geometry.coordinates).map(([from, to]) => {
    const lengthM = metresBetween(toPosition(from), toPosition(to));
    totalM += lengthM;
    return { from, to, lengthM, startM: totalM - lengthM };
  });
  const startOf = (step: RouteStep | undefined) =>
    (step && segments[step.pointIndex]?.startM) ?? totalM;

  function place(position: Position, lastAlongM: number) {
    let best = { alongM: 0, offsetM: 0, cost: Infinity };
    for (const { from, to, lengthM, startM } of segments) {
      const { fraction, offsetM } = nearestOnSegment(
        toLngLat(position),
        from,
        to,
      );
      const alongM = startM + fraction * lengthM;
      const cost = offsetM + jumpPenaltyM(alongM - lastAlongM);
      if (cost < best.cost) best = { alongM, offsetM, cost };
    }
    return best;
  }

  return (position: Position, lastAlongM = 0): Progress => {
    const { alongM, offsetM } = place(position, lastAlongM);
    const secondsLeftOn = (step: RouteStep, index: number) => {
      const [startM, endM] = [startOf(step), startOf(steps[index + 1])];
      if (endM <= alongM) return 0;
      return step.durationS * Math.min(1, (endM - alongM) / (endM - startM));
    };
    const isAhead = (step: RouteStep) => {
      switch (step.maneuver) {
        case 'unmapped':
          return alongM < step.distanceM - DEPARTED_M;
        case 'depart':
          return alongM < startOf(step) + DEPARTED_M;
        default:
          return step.maneuver === 'arrive' || startOf(step) > alongM;
      }
    };
    const stepsAhead = steps.filter(isAhead);
    const turn = stepsAhead.find(({ maneuver }) => maneuver !== 'unmapped');
    return {
      alongM,
      offsetM,
      remainingM: totalM - alongM,
      remainingS: steps.map(secondsLeftOn).reduce((sum, s) => sum + s, 0),
      stepsAhead,
      toNextStepM: Math.max(0, startOf(turn) - alongM),
    };
  };
}
