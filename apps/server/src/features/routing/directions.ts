import type { AppLanguage, LngLat, RoadRoute } from '@fault-tracker/contract';
import { sumBy } from 'es-toolkit';
import { getGreatCircleBearing } from 'geolib';
import instructions from 'osrm-text-instructions';

import { type RoadGraph, secondsOn, type Segment } from './road-graph';
import type { Snap } from './snapping';
import { maneuverOf, type Turn, turnAt } from './turns';

const phrases = instructions('v5');

const instructionOf = ({ road, bearing, ...turn }: Turn, language: string) =>
  phrases.compile(language, {
    name: road?.name,
    ref: road?.ref || undefined,
    maneuver: { ...turn, bearing_after: bearing },
  });

const totalsOf = (segments: Segment[]) => ({
  distanceM: Math.round(sumBy(segments, ({ lengthM }) => lengthM)),
  durationS: Math.round(sumBy(segments, secondsOn)),
});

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

/** Nearer to a road than this, the van is taken to be on it. */
const ON_ROAD_M = 40;
/** As on a track: 15 km/h. */
const UNMAPPED_SPEED_MPS = 15 / 3.6;

/** Puts the way from a place off the map's roads in front of a drive. */
export function withWayToRoad(
  drive: RoadRoute,
  from: LngLat,
  { point, offsetM }: Snap,
  language: AppLanguage,
): RoadRoute {
  if (offsetM <= ON_ROAD_M) return drive;
  const distanceM = Math.round(offsetM);
  const durationS = Math.round(offsetM / UNMAPPED_SPEED_MPS);
  const instruction = phrases.compile(language, {
    maneuver: {
      type: 'depart',
      bearing_after: getGreatCircleBearing(from, point),
    },
  });
  return {
    distanceM: distanceM + drive.distanceM,
    durationS: durationS + drive.durationS,
    geometry: {
      type: 'LineString',
      coordinates: [from, ...drive.geometry.coordinates],
    },
    steps: [
      {
        maneuver: 'unmapped',
        instruction,
        pointIndex: 0,
        distanceM,
        durationS,
      },
      ...drive.steps
        // A drive of no length has no direction to set off in.
        .filter((step) => drive.distanceM > 0 || step.maneuver === 'arrive')
        .map((step) => ({ ...step, pointIndex: step.pointIndex + 1 })),
    ],
  };
}
