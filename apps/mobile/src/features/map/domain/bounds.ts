import { METRES_PER_DEGREE, type Position } from '@fault-tracker/contract';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** What a map shows. At zoom 0 the world is 256 points wide. */
export interface Viewport extends Bounds {
  zoom: number;
}

/** The longitude that one point of the screen covers. */
export const degreesPerPoint = (zoom: number) => 360 / (256 * 2 ** zoom);

/** The smallest box around some positions; there must be at least one. */
export function boundsOf(positions: Iterable<Position>): Bounds {
  const box = { west: 180, south: 90, east: -180, north: -90 };
  for (const { lat, lng } of positions) {
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
  }
  return box;
}

export function padBounds(box: Bounds, metres: number): Bounds {
  const dLat = metres / METRES_PER_DEGREE;
  const dLng = dLat / Math.cos((box.south * Math.PI) / 180);
  return {
    west: Math.max(-180, box.west - dLng),
    south: Math.max(-90, box.south - dLat),
    east: Math.min(180, box.east + dLng),
    north: Math.min(90, box.north + dLat),
  };
}

export const boundsAround = (position: Position, metres: number) =>
  padBounds(boundsOf([position]), metres);

/** The longer side, measured as if at the equator. */
export const spanM = ({ west, south, east, north }: Bounds) =>
  Math.max(east - west, north - south) * METRES_PER_DEGREE;

export const overlaps = (a: Bounds, b: Bounds) =>
  a.west <= b.east &&
  a.east >= b.west &&
  a.south <= b.north &&
  a.north >= b.south;

/** The part of a view that is left when panels cover these shares of it. */
export function uncovered(
  view: Bounds,
  covered: { top: number; bottom: number; left: number },
): Bounds {
  // Latitude is not linear on a Mercator map.
  const radians = Math.PI / 180;
  const yOf = (lat: number) => Math.asinh(Math.tan(lat * radians));
  const [south, north] = [yOf(view.south), yOf(view.north)];
  const latAt = (share: number) =>
    Math.atan(Math.sinh(south + (north - south) * share)) / radians;
  return {
    west: view.west + (view.east - view.west) * covered.left,
    east: view.east,
    south: latAt(covered.bottom),
    north: latAt(1 - covered.top),
  };
}

export const contains = (box: Bounds, { lat, lng }: Position) =>
  lng >= box.west && lng <= box.east && lat >= box.south && lat <= box.north;
