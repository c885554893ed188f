import { type Position, toPosition } from '@fault-tracker/contract';

import type { GuidanceState } from './guidance';

/** The whole trip before setting off, and after that the way to the next turn. */
export function placesToShow(state: GuidanceState, destination: Position) {
  if (!('progress' in state)) return [destination];
  const points = state.route.geometry.coordinates;
  const [next] = state.progress.stepsAhead;
  const turn = next && next.pointIndex > 0 && points[next.pointIndex];
  return turn ? [toPosition(turn)] : [destination, ...points.map(toPosition)];
}
