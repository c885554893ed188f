import type { AlarmFilter } from '@fault-tracker/contract';

import type { Reader } from '../../core/scope/reader';
import type { Directories } from '../assets/directory';
import type { NodeFilter, NodeTable } from '../assets/node-table';

/** Some of an organisation's assets. */
export interface AssetSet {
  size: number;
  /** Their part of the whole tree, from 0 to 1. */
  share: number;
  ids(): string[];
  has(id: string): boolean;
}

export interface WantedAssets {
  /** Those that pass the filters; undefined when there are no filters. */
  filtered?: AssetSet | undefined;
  /** Those of them whose name holds the search text, if there is one. */
  named?: AssetSet | undefined;
}

const only = (assetId: string): AssetSet => ({
  size: 1,
  share: 0,
  ids: () => [assetId],
  has: (id) => id === assetId,
});

function setOf(nodes: NodeTable, filter: NodeFilter): AssetSet {
  const marks = nodes.select({ ...filter, level: 'asset' });
  const rows: number[] = [];
  for (let row = 0; row < marks.length; row++) if (marks[row]) rows.push(row);
  return {
    size: rows.length,
    share: rows.length / marks.length,
    ids: () => rows.map((row) => nodes.ids[row] ?? ''),
    has: (id) => marks[nodes.rowOf(id)] === 1,
  };
}

/** The assets whose alarms a filter asks for. */
export async function wantedAssets(
  scope: Reader,
  directories: Directories,
  { assetId: id, assetType: type, areaId, search }: AlarmFilter,
): Promise<WantedAssets> {
  if (!type && !areaId && !search) return id ? { filtered: only(id) } : {};
  const filter = { id, type, areaId };
  return directories.read(scope, ({ nodes }) => ({
    filtered: id || type || areaId ? setOf(nodes, filter) : undefined,
    named: search ? setOf(nodes, { ...filter, partOfName: search }) : undefined,
  }));
}
