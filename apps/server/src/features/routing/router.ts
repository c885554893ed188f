import {
  type AppLanguage,
  toLngLat,
  type Position,
  type RoadRoute,
} from '@fault-tracker/contract';

import { invalidFile } from '../../core/problem';
import { readLines } from '../tracks/geojson';
import { describeDrive, withWayToRoad } from './directions';
import { buildRoadGraph } from './road-graph';
import { createSearch } from './search';
import { createSnapper } from './snapping';

type RouteOutcome =
  | { kind: 'found'; route: RoadRoute }
  | { kind: 'no_road_nearby'; end: 'from' | 'to' }
  | { kind: 'no_route' };

export type Router = (
  from: Position,
  to: Position,
  language: AppLanguage,
) => RouteOutcome;

/** The van is on its road already, whereas the last stretch can be walked. */
const ORIGIN_WEIGHT = 4;

/** @throws {ProblemError} when the text holds no road that a van can use. */
export function createRouter(geoJson: string): Router {
  const { graph, segments } = buildRoadGraph(readLines(geoJson).lines);
  if (segments.length === 0) {
    throw invalidFile(
      'The file has no line whose "highway" property is a drivable road',
    );
  }
  const snap = createSnapper(graph, segments);
  const search = createSearch(
    graph,
    segments.reduce((top, { road }) => Math.max(top, road.speedMps), 0),
  );

  return (from, to, language) => {
    const [origins, goals] = [snap(toLngLat(from)), snap(toLngLat(to))];
    if (origins.length === 0) return { kind: 'no_road_nearby', end: 'from' };
    if (goals.length === 0) return { kind: 'no_road_nearby', end: 'to' };

    const pairs = origins
      .flatMap((origin) =>
        goals.map((goal) => ({
          origin,
          goal,
          offsetM: origin.offsetM * ORIGIN_WEIGHT + goal.offsetM,
        })),
      )
      .sort((a, b) => a.offsetM - b.offsetM);
    for (const { origin, goal } of pairs) {
      const path = search(origin, goal);
      if (path) {
        const drive = describeDrive(graph, path, language);
        const route = withWayToRoad(drive, toLngLat(from), origin, language);
        return { kind: 'found', route };
      }
    }
    return { kind: 'no_route' };
  };
}
