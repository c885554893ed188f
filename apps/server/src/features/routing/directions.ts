import type { AppLanguage, RoadRoute } from '@fault-tracker/contract';
import instructions from 'osrm-text-instructions';

import { type RoadGraph, secondsOn, type Segment } from './road-graph';
import { maneuverOf, type Turn, turnAt } from './turns';

const phrases = instructions('v5');

const instructionOf = ({ road, bearing, ...turn }: Turn, language: string) =>
  phrases.compile(language, {
    name: road?.name,
    ref: road?.ref || undefined,
    maneuver: { ...turn, bearing_after: bearing },
  });

function totalsOf(segments: Segment[]) {
  const sum = (valueOf: (segment: Segment) => number) =>
    Math.round(segments.reduce((total, next) => total + valueOf(next), 0));
  return {
    distanceM: sum((segment) => segment.lengthM),
    durationS: sum(secondsOn),
  };
}

/** A drive as the API gives it. */
export function describeDrive(
  graph: RoadGraph,
  path: Segment[],
  language: AppLanguage,
): RoadRoute {
  const coordinates = path.flatMap(({ from, to }, index) =>
    index === 0 ? [from.point, to.point] : [to.point],
  );
  const turns = coordinates.flatMap((_, pointIndex) => {
    const turn = turnAt(graph, path, pointIndex);
    return turn ? [{ turn, pointIndex }] : [];
  });
  return {
    ...totalsOf(path),
    geometry: { type: 'LineString', coordinates },
    steps: turns.map(({ turn, pointIndex }, index) => ({
      maneuver: maneuverOf(turn),
      instruction: instructionOf(turn, language),
      pointIndex,
      ...totalsOf(path.slice(pointIndex, turns[index + 1]?.pointIndex)),
    })),
  };
}
