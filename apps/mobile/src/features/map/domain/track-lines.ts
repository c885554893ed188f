import { type LngLat, toPosition } from '@fault-tracker/contract';

import {
  type Bounds,
  boundsOf,
  degreesPerPoint,
  overlaps,
  type Viewport,
} from './bounds';

/** What a map draws of the track at once. */
export const DRAWN_TRACK_LIMITS = { lines: 300, points: 6000 };

interface TrackLine {
  /** Its place in the organisation's track lines. */
  id: number;
  points: LngLat[];
}

interface BoxedLine extends TrackLine {
  bounds: Bounds;
}

const sizeOf = ({ bounds }: BoxedLine) =>
  Math.hypot(bounds.east - bounds.west, bounds.north - bounds.south);

/** Longest first, so that sidings are the first to be left out. */
export const boxLines = (lines: readonly LngLat[][]): BoxedLine[] =>
  lines
    .map((points, id) => ({
      id,
      points,
      bounds: boundsOf(points.map(toPosition)),
    }))
    .sort((a, b) => sizeOf(b) - sizeOf(a));

/** Keeps both ends, and between them points at least `degrees` apart. */
function thin(points: LngLat[], degrees: number): LngLat[] {
  let kept: LngLat = [Infinity, Infinity];
  return points.filter((point, index) => {
    const gap = Math.abs(point[0] - kept[0]) + Math.abs(point[1] - kept[1]);
    if (gap < degrees && index < points.length - 1) return false;
    kept = point;
    return true;
  });
}

/** The lines in view, with no more detail than the limits allow. */
export function trackIn(
  lines: readonly BoxedLine[],
  view: Viewport,
): TrackLine[] {
  let drawn: TrackLine[] = lines
    .filter((line) => overlaps(line.bounds, view))
    .slice(0, DRAWN_TRACK_LIMITS.lines);
  const pointCount = () =>
    drawn.reduce((sum, line) => sum + line.points.length, 0);

  let degrees = degreesPerPoint(view.zoom);
  while (pointCount() > DRAWN_TRACK_LIMITS.points) {
    drawn = drawn.map(({ id, points }) => ({
      id,
      points: thin(points, degrees),
    }));
    degrees *= 2;
  }
  return drawn;
}
