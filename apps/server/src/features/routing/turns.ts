import type { Maneuver } from '@fault-tracker/contract';
import { getGreatCircleBearing } from 'geolib';

import type { Road } from './road';
import { exitsOf, type RoadGraph, type Segment } from './road-graph';

const MANEUVERS = {
  straight: 'straight',
  'slight left': 'slight_left',
  left: 'left',
  'sharp left': 'left',
  'slight right': 'slight_right',
  right: 'right',
  'sharp right': 'right',
  uturn: 'u_turn',
} as const satisfies Record<string, Maneuver>;

type Modifier = keyof typeof MANEUVERS;

/** Something to tell the driver, in the terms of OSRM's route steps. */
export interface Turn {
  type:
    | 'depart'
    | 'turn'
    | 'continue'
    | 'new name'
    | 'fork'
    | 'roundabout'
    | 'exit roundabout'
    | 'arrive';
  modifier?: Modifier;
  bearing?: number;
  exit?: number;
  /** The road that it leads onto. */
  road?: Road;
}

/** Up to this many degrees, a road runs straight on. */
const STRAIGHT_ON = 30;

const bearingOf = ({ from, to }: Segment) =>
  getGreatCircleBearing(from.point, to.point);

/** From -180 to 180; positive is to the right. */
const angleBetween = (before: Segment, after: Segment) =>
  ((bearingOf(after) - bearingOf(before) + 540) % 360) - 180;

const labelOf = (road: Road) => road.name || road.ref;

function modifierOf(angle: number): Modifier {
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size <= STRAIGHT_ON) return 'straight';
  if (size <= 55) return `slight ${side}`;
  if (size <= 135) return side;
  return size <= 170 ? `sharp ${side}` : 'uturn';
}

export function maneuverOf({ type, modifier = 'straight' }: Turn): Maneuver {
  if (type === 'depart' || type === 'arrive') return type;
  return type.endsWith('roundabout') ? 'roundabout' : MANEUVERS[modifier];
}

/** `ahead` is the rest of the drive, from its first segment on the ring. */
function roundaboutTurn(graph: RoadGraph, ahead: Segment[]): Turn {
  const turn = { type: 'roundabout', modifier: 'straight' } as const;
  const leaveAt = ahead.findIndex(({ road }) => !road.roundabout);
  if (leaveAt < 0) return turn;
  const exit = ahead
    .slice(0, leaveAt)
    .filter(({ to }) =>
      exitsOf(graph, to).some(({ road }) => !road.roundabout),
    ).length;
  return { ...turn, exit, road: ahead[leaveAt]?.road };
}

function junctionTurn(
  graph: RoadGraph,
  before: Segment,
  after: Segment,
): Turn | undefined {
  const { road } = after;
  const angle = angleBetween(before, after);
  const modifier = modifierOf(angle);
  const label = labelOf(road);
  const renamed = label !== labelOf(before.road);
  // The first and last segment are parts of ones that the graph has whole.
  const others = exitsOf(graph, after.from).filter(
    (exit) =>
      Math.abs(angleBetween(after, exit)) > 1 &&
      Math.abs(angleBetween(before, exit)) < 179,
  );

  if (modifier !== 'straight' && (others.length > 0 || renamed)) {
    return { type: label && !renamed ? 'continue' : 'turn', modifier, road };
  }
  const rival = others.find(
    (exit) =>
      Math.abs(angleBetween(before, exit)) <= STRAIGHT_ON &&
      (renamed || labelOf(exit.road) === label),
  );
  if (rival) {
    const side = angle < angleBetween(before, rival) ? 'left' : 'right';
    return { type: 'fork', modifier: `slight ${side}`, road };
  }
  return renamed && label ? { type: 'new name', modifier, road } : undefined;
}

/** What to say where a segment of a drive begins; nothing at a mere bend. */
export function turnAt(
  graph: RoadGraph,
  path: Segment[],
  index: number,
): Turn | undefined {
  const [before, after] = [path[index - 1], path[index]];
  if (!after) return { type: 'arrive' };
  const { road } = after;
  if (!before) return { type: 'depart', bearing: bearingOf(after), road };

  if (road.roundabout) {
    if (before.road.roundabout) return undefined;
    return roundaboutTurn(graph, path.slice(index));
  }
  if (before.road.roundabout) {
    return { type: 'exit roundabout', modifier: 'straight', road };
  }
  return junctionTurn(graph, before, after);
}
