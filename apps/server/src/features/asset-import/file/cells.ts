import {
  ASSET_TYPES,
  type AssetType,
  TRACK_SIDES,
  type TrackSide,
} from '@fault-tracker/contract';

/** A header or word without its letter case, spaces and punctuation. */
export const keyOf = (text: string) =>
  text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^([+-]?\d{1,3}([.,' ])\d{3})(?!\2)[.,](\d+)$/;

/**
 * A number with a decimal point or comma. A lone separator is always the
 * decimal one: degrees and kilometres are written that way.
 */
export function readDecimal(cell: string): number | undefined {
  const text = cell.replace('−', '-').replace(/\s/g, ' ');
  const [, whole, , fraction] = GROUPED.exec(text) ?? [];
  const plain = whole ? `${whole.replace(/[.,' ]/, '')}.${fraction}` : text;
  const value = DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

/** Kilometres, with any metres after a plus: `12,48`, `173,1 + 13`. */
export function readKmPost(cell: string): number | undefined {
  const [kmText = '', metresText = '0', ...more] = cell
    .replace(/^km\s*|\s*km$/i, '')
    .split(/(?<=\d)\s*\+\s*/);
  const km = readDecimal(kmText);
  const metres = readDecimal(metresText);
  if (km === undefined || metres === undefined || more.length > 0) return;
  return Number((km + metres / 1000).toFixed(6));
}

const wordReader = <Word extends string>(
  words: readonly Word[],
  aliases: Record<string, Word>,
) => {
  const byKey = new Map([
    ...words.map((word) => [keyOf(word), word] as const),
    ...Object.entries(aliases),
  ]);
  return (cell: string) => byKey.get(keyOf(cell));
};

export const readAssetType = wordReader<AssetType>(ASSET_TYPES, {
  point: 'points',
  pointmachine: 'points',
  switch: 'points',
  turnout: 'points',
  weiche: 'points',
  aiguille: 'points',
  gleisstromkreis: 'track_circuit',
  circuitdevoie: 'track_circuit',
  achszähler: 'axle_counter',
  compteurdessieux: 'axle_counter',
  stellwerk: 'interlocking',
  postedaiguillage: 'interlocking',
  crossing: 'level_crossing',
  bahnübergang: 'level_crossing',
  passageàniveau: 'level_crossing',
  powersupply: 'power',
  stromversorgung: 'power',
  alimentation: 'power',
});

export const readTrackSide = wordReader<TrackSide>(TRACK_SIDES, {
  l: 'left',
  links: 'left',
  gauche: 'left',
  r: 'right',
  rechts: 'right',
  droite: 'right',
});
