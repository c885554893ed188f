import type { LineString, Position } from './common';

/** A point as GeoJSON writes it: longitude first. */
export type LngLat = LineString['coordinates'][number];

export const toLngLat = ({ lat, lng }: Position): LngLat => [lng, lat];
export const toPosition = ([lng, lat]: LngLat): Position => ({ lat, lng });

export const METRES_PER_DEGREE = 111_319;

export interface SegmentPoint {
  point: LngLat;
  /** 0 at the segment's start, 1 at its end. */
  fraction: number;
  /** From the point that was asked about. */
  offsetM: number;
}

/** Treats the ground as flat, which holds for the few kilometres of a road. */
export function nearestOnSegment(
  [lng, lat]: LngLat,
  start: LngLat,
  end: LngLat,
): SegmentPoint {
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const [dLng, dLat] = [end[0] - start[0], end[1] - start[1]];
  const [x, y] = [(lng - start[0]) * squeeze, lat - start[1]];
  const dx = dLng * squeeze;
  const along = (x * dx + y * dLat) / (dx * dx + dLat * dLat) || 0;
  const fraction = Math.min(1, Math.max(0, along));
  const [offX, offY] = [x - fraction * dx, y - fraction * dLat];
  return {
    point: [start[0] + fraction * dLng, start[1] + fraction * dLat],
    fraction,
    offsetM: Math.sqrt(offX * offX + offY * offY) * METRES_PER_DEGREE,
  };
}

/** Each point of a line with the one after it. */
export function segmentsOf(line: readonly LngLat[]): [LngLat, LngLat][] {
  return line.slice(1).map((end, index) => [line[index] ?? end, end]);
}

/** Drops the points that move a line by no more than `toleranceM`. */
export function simplifyLine(line: LngLat[], toleranceM: number): LngLat[] {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || line.length < 3) return line;

  let farthest = { index: 0, offsetM: toleranceM };
  line.slice(1, -1).forEach((point, index) => {
    const { offsetM } = nearestOnSegment(point, first, last);
    if (offsetM > farthest.offsetM) farthest = { index: index + 1, offsetM };
  });
  if (farthest.index === 0) return [first, last];
  return [
    ...simplifyLine(line.slice(0, farthest.index + 1), toleranceM),
    ...simplifyLine(line.slice(farthest.index), toleranceM).slice(1),
  ];
}
