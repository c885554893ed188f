import { round } from 'es-toolkit';
import Dms from 'geodesy/dms.js';

import { readDecimal } from './cells';

const AXES = {
  lat: { limit: 90, hemispheres: 'NS' },
  lng: { limit: 180, hemispheres: 'EW' },
};
export type Axis = keyof typeof AXES;

const LONGEST_POSITION = 80;

// The library takes any text for a separator, so the form is checked here:
// degrees, then perhaps minutes and seconds, with a fraction only on the last.
const ANGLE =
  /^([NSEW]?) ?(-?\d{1,3}(?:(?: ?[°º:] ?| )[0-5]?\d(?:(?: ?['′’:] ?| )[0-5]?\d)?)?(?:\.\d+)?) ?[°º'′’"″”]{0,2} ?([NSEW]?)$/;

function readAngle(cell: string, axis: Axis) {
  const text = cell.toUpperCase().replace('−', '-').replace(',', '.');
  const [, before = '', angle, after = ''] = ANGLE.exec(text) ?? [];
  const hemisphere = before + after;
  if (!angle || hemisphere.length > 1) return undefined;
  if (hemisphere && angle.startsWith('-')) return undefined;
  if (!AXES[axis].hemispheres.includes(hemisphere)) return undefined;
  return round(Dms.parse(angle + hemisphere), 9);
}

/** Decimal degrees, or degrees with minutes and seconds, with a sign or a hemisphere. */
export function readCoordinate(cell: string, axis: Axis): number | undefined {
  if (cell.length > LONGEST_POSITION) return undefined;
  const degrees = readDecimal(cell) ?? readAngle(cell, axis);
  return degrees !== undefined && Math.abs(degrees) <= AXES[axis].limit
    ? degrees
    : undefined;
}

/** A latitude and a longitude in one cell. Undefined unless there is just one way to read it. */
export function readPosition(cell: string) {
  if (cell.length > LONGEST_POSITION || readDecimal(cell) !== undefined)
    return undefined;
  const text = cell.replace(/^[([] ?(.*?) ?[)\]]$/, '$1');
  const readings = [...text.matchAll(/ ?[,;/] ?| /g)].flatMap((gap) => {
    const lat = readCoordinate(text.slice(0, gap.index), 'lat');
    const lng = readCoordinate(text.slice(gap.index + gap[0].length), 'lng');
    return lat === undefined || lng === undefined ? [] : { lat, lng };
  });
  return readings.length === 1 ? readings[0] : undefined;
}
