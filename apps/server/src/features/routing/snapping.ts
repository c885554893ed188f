import {
  type LngLat,
  MAX_ROAD_DISTANCE_M,
  nearestOnSegment,
  type SegmentPoint,
} from '@fault-tracker/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { NodeId } from 'ngraph.graph';

import { findIslands } from './islands';
import type { RoadGraph, Segment } from './road-graph';

/** A place on a road at which a route could start or end. */
export interface Snap extends SegmentPoint {
  segment: Segment;
}

/** The index holds points, so a long segment is entered once for each stretch. */
const STRETCH_M = 100;
const SEARCH_RADII_M = [100, 500, MAX_ROAD_DISTANCE_M];
const MAX_CANDIDATES = 4;

function indexSegments(segments: readonly Segment[]) {
  const entries = segments.flatMap((segment) => {
    const count = Math.ceil(segment.lengthM / STRETCH_M);
    return Array.from({ length: count }, (_, stretch) => ({
      segment,
      fraction: (stretch + 0.5) / count,
    }));
  });
  const index = new KDBush(entries.length);
  for (const { segment, fraction } of entries) {
    const [from, to] = [segment.from.point, segment.to.point];
    index.add(
      from[0] + (to[0] - from[0]) * fraction,
      from[1] + (to[1] - from[1]) * fraction,
    );
  }
  index.finish();

  return (point: LngLat, radiusM: number): Snap[] =>
    around(index, ...point, Infinity, (radiusM + STRETCH_M) / 1000)
      .flatMap((id) => entries[id]?.segment ?? [])
      .map((segment) => ({
        segment,
        ...nearestOnSegment(point, segment.from.point, segment.to.point),
      }))
      .filter((snap) => snap.offsetM <= radiusM)
      .sort((a, b) => a.offsetM - b.offsetM);
}

/**
 * Finds the nearest places on roads, nearest first. The very nearest may be a
 * yard that the file does not connect, so each island nearby offers one too.
 */
export function createSnapper(graph: RoadGraph, segments: readonly Segment[]) {
  const snapsWithin = indexSegments(segments);
  const { islandOf, mainland } = findIslands(graph);

  return (point: LngLat): Snap[] => {
    const nearest = new Map<NodeId | undefined, Snap>();
    for (const radiusM of SEARCH_RADII_M) {
      for (const snap of snapsWithin(point, radiusM)) {
        const { from, to } = snap.segment;
        // One-way streets that lead out of an island count as one more.
        const inside = islandOf.get(from.id) === islandOf.get(to.id);
        const island = inside ? islandOf.get(from.id) : undefined;
        if (island === mainland) return [...nearest.values(), snap];
        if (nearest.size < MAX_CANDIDATES && !nearest.has(island)) {
          nearest.set(island, snap);
        }
      }
    }
    return [...nearest.values()];
  };
}
