import { remove } from 'es-toolkit/array/remove';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import type * as z from 'zod';

import type { AssetRow } from './asset-row';
import {
  ASSET_LEVELS,
  ASSET_STATUSES,
  ASSET_TYPES,
  TRACK_SIDES,
} from './assets';

/**
 * By field name, what stands in for a value that only a newer server knows.
 * When in doubt, an alarm is serious and untaken.
 */
const STAND_INS: Record<string, string> = {
  severity: 'critical',
  state: 'raised',
  source: 'feed',
  workOrderSync: 'pending',
  role: 'maintainer',
  mmsType: 'adapterA',
  level: 'group',
  type: 'other',
  status: 'unknown',
  trackSide: 'none',
  result: 'open',
  lineKinds: 'answer',
};

type Path = PropertyKey[];
type Container = Record<PropertyKey, unknown>;

const valueAt = (root: unknown, path: Path) =>
  path.reduce((value, key) => value[key] as Container, root as Container);

/** The list item to leave out: an alarm's event, or else a whole record. */
function itemPathOf(path: Path): Path | undefined {
  const index = path.includes('events')
    ? path.indexOf('events') + 1
    : path.findIndex((key) => typeof key === 'number');
  return index === -1 ? undefined : path.slice(0, index + 1);
}

/** Changes `json` in place, for those issues that come from a newer contract. */
function removeUnknown(json: unknown, issues: z.core.$ZodIssue[]) {
  const unknownItems = new Set<unknown>();
  const lists: Path[] = [];
  for (const issue of issues) {
    const { code, path } = issue;
    const field = path.findLast((key) => typeof key === 'string') ?? '';
    const standIn = STAND_INS[field];
    const item = itemPathOf(path);
    if (code === 'unrecognized_keys') {
      const record = valueAt(json, path);
      for (const key of issue.keys) Reflect.deleteProperty(record, key);
    } else if (code === 'invalid_value' && issue.values.includes(standIn)) {
      valueAt(json, path.slice(0, -1))[path.at(-1) as PropertyKey] = standIn;
    } else if (item && (code === 'invalid_value' || code === 'invalid_union')) {
      unknownItems.add(valueAt(json, item));
      lists.push(item.slice(0, -1));
    }
  }
  // Inner lists come first, while the paths to them still hold.
  for (const path of lists.sort((a, b) => b.length - a.length)) {
    remove(valueAt(json, path) as unknown as unknown[], (item) =>
      unknownItems.has(item),
    );
  }
}

/**
 * Reads a reply that may come from a newer server. Unknown fields and events
 * are left out, and an unknown value gets its stand-in. A record with a value
 * that has none, such as a guide with a new kind of step, is left out whole.
 */
export function readTolerantly<Schema extends z.ZodType>(
  schema: Schema,
  json: unknown,
): z.ZodSafeParseResult<z.output<Schema>> {
  const read = schema.safeParse(json);
  if (read.success) return read;
  const known = cloneDeep(json);
  removeUnknown(known, read.error.issues);
  return schema.safeParse(known);
}

const ASSET_ROW_VALUES = [
  [2, ASSET_LEVELS, STAND_INS.level],
  [4, ASSET_TYPES, STAND_INS.type],
  [5, ASSET_STATUSES, STAND_INS.status],
  [10, TRACK_SIDES, STAND_INS.trackSide],
] as const;

/** The same for a synced asset, which is too frequent to check by a schema. */
export function readAssetRowTolerantly(row: AssetRow): AssetRow {
  let known: unknown[] = row;
  for (const [index, values, standIn] of ASSET_ROW_VALUES) {
    if (!(values as readonly string[]).includes(row[index])) {
      known = Object.assign([...known], { [index]: standIn });
    }
  }
  return known as AssetRow;
}
