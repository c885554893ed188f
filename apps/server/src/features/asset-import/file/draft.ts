import { ASSET_TYPES, assetIdSchema, text } from '@fault-tracker/contract';
import type { RowNote } from '@fault-tracker/contract/admin';
import { isEqual } from 'es-toolkit';
import * as z from 'zod';

import { describeIssues } from '../../../core/problem';
import { derivedId } from '../derived-id';
import { readAssetType, readKmPost, readTrackSide } from './cells';
import { columnPicker, type Mapping } from './columns';
import { type Axis, readCoordinate, readPosition } from './coordinates';
import { encodingHint, type Table } from './read-table';

const MAX_KM = 20_000;
const POSITIONS = [
  ['lat', 'lng'],
  ['accessLat', 'accessLng'],
] as const;

/** How a spreadsheet shows a long number, which loses its last digits when saved. */
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;

/** Control characters and the replacement character come from a wrong encoding. */
const UNREADABLE = /[\p{Cc}\uFFFD]/u;

const cell = <Value>(
  read: (cell: string) => Value | undefined,
  expected: string,
) =>
  z.string('is empty').transform((input, context) => {
    const value = read(input);
    if (value !== undefined) return value;
    context.addIssue(`"${input.slice(0, 40)}" is not ${expected}`);
    return z.NEVER;
  });

const degrees = (axis: Axis, limit: number) =>
  cell(
    (input) => readCoordinate(input, axis),
    `in degrees from -${limit} to ${limit}`,
  );

function readKm(input: string) {
  const km = readKmPost(input);
  return km !== undefined && Math.abs(km) <= MAX_KM ? km : undefined;
}

const name = z.string('is empty').pipe(text(1, 200));

const draftSchema = z
  .object({
    id: assetIdSchema
      .refine((id) => !ROUNDED_NUMBER.test(id), {
        error: ({ input }) =>
          `a spreadsheet has rounded it to "${String(input)}". Format the column as text, and export the register again`,
      })
      .optional(),
    name,
    type: cell(readAssetType, `one of ${ASSET_TYPES.join(', ')}`).optional(),
    region: name.optional(),
    line: name.optional(),
    section: name.optional(),
    group: name.optional(),
    lat: degrees('lat', 90),
    lng: degrees('lng', 180),
    accessLat: degrees('lat', 90).optional(),
    accessLng: degrees('lng', 180).optional(),
    kmPost: cell(readKm, 'a km post such as 12.48 or 243+710').optional(),
    trackSide: cell(readTrackSide, 'left, right or none').optional(),
  })
  .refine((row) => 'accessLat' in row === 'accessLng' in row, {
    path: ['accessLat'],
    message: 'an access point needs both accessLat and accessLng',
  })
  .superRefine((row, context) => {
    for (const [lat, lng] of POSITIONS) {
      if (row[lat] !== 0 || row[lng] !== 0) continue;
      context.addIssue({
        code: 'custom',
        path: [lat],
        message: '0, 0 is no position',
      });
    }
  });

/** An asset as a row gives it. What the row leaves empty is absent. */
export type AssetDraft = z.output<typeof draftSchema> & { id: string };

export interface DraftRow {
  row: number;
  draft: AssetDraft;
  /** The row has no id, so its name and position stand in for one. */
  hasDerivedId?: boolean;
}

/**
 * A `DraftRow` for each asset of a table, and the rows that gave none. To save
 * memory, drafts are kept as JSON, and the table is emptied as it is read.
 */
export function readDrafts(
  { headers, rows, encoding }: Table,
  mapping: Mapping,
) {
  const { pick, shareColumn } = columnPicker(headers, mapping);
  const pairs = POSITIONS.filter(([lat, lng]) => shareColumn(lat, lng));
  const byId = new Map<string, string>();
  const rejected: RowNote[] = [];

  function take(row: number, cells: string[]): string | undefined {
    if (cells.slice(headers.length).some(Boolean)) {
      return 'More cells than the header has. Is a separator inside a value not quoted?';
    }
    const picked = pick(cells);
    for (const [column, value] of Object.entries(picked)) {
      if (!UNREADABLE.test(value)) continue;
      const problem = `${column}: ${JSON.stringify(value.slice(0, 40))} has an unreadable character.`;
      return encoding ? `${problem} ${encodingHint(encoding)}` : problem;
    }
    for (const [lat, lng] of pairs) {
      const both = picked[lat];
      if (both === undefined) continue;
      const position = readPosition(both);
      if (!position)
        return `${lat}: "${both.slice(0, 40)}" is not a position such as 52.52, -1.405`;
      picked[lat] = String(position.lat);
      picked[lng] = String(position.lng);
    }
    const parsed = draftSchema.safeParse(picked);
    if (!parsed.success) return describeIssues(parsed.error, 'row');
    const { id, name, lat, lng } = parsed.data;
    const place = [name, lat.toFixed(6), lng.toFixed(6)];
    const draft = { ...parsed.data, id: id ?? derivedId('a', place) };

    const known = byId.get(draft.id);
    if (!known) {
      const draftRow: DraftRow = { row, draft, hasDerivedId: !id };
      byId.set(draft.id, JSON.stringify(draftRow));
      return undefined;
    }
    const first = JSON.parse(known) as DraftRow;
    if (isEqual(first.draft, draft)) return undefined;
    const same = id ? `id "${id}"` : 'name and position';
    return `Row ${first.row} has the same ${same} but different content`;
  }

  rows.reverse();
  for (let next = rows.pop(); next; next = rows.pop()) {
    const { row, cells } = next;
    // Printed or joined lists repeat their header.
    if (headers.every((header, at) => header === cells[at])) continue;
    const detail = take(row, cells);
    if (detail) rejected.push({ row, detail });
  }
  return { drafts: [...byId.values()], rejected };
}
