import type { ImportResult } from '@fault-tracker/contract/admin';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { NewRow } from '../../core/scope/writer';
import { readNodes } from '../assets/records';
import type { Placement } from '../assets/rollup';
import { readNames } from '../assets/search';
import { assets } from '../assets/tables';
import { derivedId } from './derived-id';
import type { AssetDraft, DraftRow } from './file/draft';

/** The levels above an asset, and the node used where a row names none. */
const LEVELS = [
  ['region', 'Network'],
  ['line', 'Unassigned line'],
  ['section', 'Unassigned section'],
  ['group', 'Equipment'],
] as const;

/** All that an import may change of an asset; never its status. */
export const IMPORTED_FIELDS = [
  'parentId',
  'name',
  'type',
  'lat',
  'lng',
  'accessLat',
  'accessLng',
  'kmPost',
  'trackSide',
] as const;

type Node = NewRow<typeof assets>;
type Known = Node & Placement & { path: (string | undefined)[] };

export interface ImportPlan {
  result: ImportResult;
  /** The parents of `leaves`; some may exist. */
  parents: Node[];
  leaves: { before: Known | undefined; after: Node & Placement }[];
}

/** What importing some rows would change. */
export async function planImport(
  scope: Reader,
  rows: DraftRow[],
): Promise<ImportPlan> {
  const known = await readKnown(scope, rows);
  const result = emptyResult();
  const parents = new Map<string, Node>();
  const leaves: ImportPlan['leaves'] = [];

  for (const { row, draft } of rows) {
    const before = known.get(draft.id);
    if (before && before.level !== 'asset') {
      const detail = `id: "${draft.id}" is the id of a ${before.level}`;
      result.rejected.push({ row, detail });
      continue;
    }
    const leaf = leafOf(draft, before, placeInTree(draft, before, parents));
    if (before && IMPORTED_FIELDS.every((key) => before[key] === leaf[key])) {
      result.unchanged++;
    } else {
      result[before ? 'updated' : 'created']++;
      leaves.push({ before, after: leaf });
    }
  }
  return { result, parents: [...parents.values()], leaves };
}

export const emptyResult = (): ImportResult => ({
  created: 0,
  updated: 0,
  unchanged: 0,
  rejected: [],
});

async function readKnown(scope: Reader, rows: DraftRow[]) {
  const ids = rows.map(({ draft }) => draft.id);
  const found = await readNodes(scope, anyOf(assets.id, ids));
  const names = await readNames(scope, found);
  return new Map<string, Known>(
    found.map((asset) => [
      asset.id,
      { path: asset.ancestorIds.map((id) => names.get(id)), ...asset },
    ]),
  );
}

/** Adds a row's parents to `parents`, by path, and gives their ids. */
function placeInTree(
  draft: AssetDraft,
  before: Known | undefined,
  parents: Map<string, Node>,
): string[] {
  const ids: string[] = [];
  let path = '';
  for (const [depth, [level, fallback]] of LEVELS.entries()) {
    const name = draft[level] ?? before?.path[depth] ?? fallback;
    path += `\n${name.toLowerCase()}`;
    const node = parents.get(path) ?? {
      id: derivedId(level, [path]),
      parentId: ids.at(-1) ?? null,
      ancestorIds: [...ids],
      level,
      name,
      lat: draft.lat,
      lng: draft.lng,
    };
    parents.set(path, node);
    ids.push(node.id);
  }
  return ids;
}

const leafOf = (
  draft: AssetDraft,
  before: Known | undefined,
  ancestorIds: string[],
): Node & Placement => ({
  id: draft.id,
  parentId: ancestorIds.at(-1),
  ancestorIds,
  level: 'asset',
  status: before?.status ?? 'unknown',
  retired: before?.retired ?? false,
  name: draft.name,
  type: draft.type ?? before?.type ?? 'other',
  lat: draft.lat,
  lng: draft.lng,
  accessLat: draft.accessLat ?? before?.accessLat ?? null,
  accessLng: draft.accessLng ?? before?.accessLng ?? null,
  kmPost: draft.kmPost ?? before?.kmPost ?? null,
  trackSide: draft.trackSide ?? before?.trackSide ?? 'none',
});
