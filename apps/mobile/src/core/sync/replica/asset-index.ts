import {
  type Asset,
  type AssetRow,
  type AssetStatus,
  fromAssetRow,
} from '@fault-tracker/contract';

import { AssetSearch } from './asset-search';
import { LazyTable } from './lazy-table';

/** Where a piece of equipment is. */
type Place = Pick<Asset, 'id' | 'lat' | 'lng'>;

export type AssetCounts = Readonly<Record<AssetStatus, number>>;

const CHUNK_SIZE = 250;

const idOf = (row: AssetRow) => row[0];
const parentOf = (row: AssetRow) => row[1];
const statusOf = (row: AssetRow) => row[5];
const isRetired = (row: AssetRow) => row[13];
const isEquipment = (row: AssetRow) => row[2] === 'asset' && !isRetired(row);

/** Parent, level, name, type, position and whether it is retired. */
const LAYOUT_FIELDS = [1, 2, 3, 4, 6, 7, 13] as const;

let lastLayoutVersion = 0;

const collator = new Intl.Collator(undefined, { numeric: true });
const byName = (a: Asset, b: Asset) => collator.compare(a.name, b.name);

/**
 * The asset tree. A change costs the same in any size of network: whatever
 * takes a pass over all of it is worked out only when asked for, and kept.
 */
export class AssetIndex {
  readonly rows = new LazyTable(idOf, CHUNK_SIZE);
  /** Rises when an asset is added, moved, renamed or retired, across indexes. */
  layoutVersion = ++lastLayoutVersion;

  private readonly assets = new WeakMap<AssetRow, Asset>();
  private readonly sortedChildren = new Map<string | null, Asset[]>();
  private childIds?: Map<string | null, string[]>;
  private searchIndex?: AssetSearch;
  private places?: Place[];
  private tally?: AssetCounts;

  constructor(private readonly orgId: string) {}

  /** Takes saved chunks without reading them; the counts would need them all. */
  restore(chunks: string[], idsByChunk: string[], counts: AssetCounts) {
    if (!chunks.every((text) => text.endsWith(']]'))) {
      throw new Error('A chunk is cut short');
    }
    this.rows.restoreTexts(chunks, idsByChunk);
    this.tally = counts;
  }

  get(id: string): Asset | undefined {
    const row = this.rows.get(id);
    return row && this.assetOf(row);
  }

  statusOf(id: string): AssetStatus | undefined {
    const row = this.rows.get(id);
    return row && statusOf(row);
  }

  put(row: AssetRow) {
    const before = this.rows.get(idOf(row));
    this.rows.put(row);
    this.sortedChildren.delete(parentOf(row));
    if (before) this.sortedChildren.delete(parentOf(before));
    if (!before || LAYOUT_FIELDS.some((at) => before[at] !== row[at])) {
      this.layoutVersion = ++lastLayoutVersion;
      this.childIds = undefined;
      this.searchIndex = undefined;
      this.places = undefined;
    }
    this.recount(before, row);
  }

  /** Equipment in service, by status. */
  counts(): AssetCounts {
    if (this.tally) return this.tally;
    const tally = { failed: 0, degraded: 0, unknown: 0, ok: 0 };
    for (const row of this.equipment()) tally[statusOf(row)] += 1;
    return (this.tally = tally);
  }

  /** Every piece of equipment in service. */
  all(): Place[] {
    return (this.places ??= this.equipment().map((row) => ({
      id: idOf(row),
      lat: row[6],
      lng: row[7],
    })));
  }

  idsOfStatus(status: AssetStatus): string[] {
    return this.equipment()
      .filter((row) => statusOf(row) === status)
      .map(idOf);
  }

  children(parentId: string | null): Asset[] {
    let children = this.sortedChildren.get(parentId);
    if (!children) {
      this.childIds ??= this.groupByParent();
      children = this.getEach(this.childIds.get(parentId) ?? []).sort(byName);
      this.sortedChildren.set(parentId, children);
    }
    return children;
  }

  /** From the region down to the asset's parent. */
  ancestors(id: string): Asset[] {
    const chain: Asset[] = [];
    let parent = this.get(this.get(id)?.parentId ?? '');
    while (parent && !chain.includes(parent)) {
      chain.unshift(parent);
      parent = this.get(parent.parentId ?? '');
    }
    return chain;
  }

  /** The ids of the nodes above an asset, from the region down, and its own. */
  placeIds(id: string): string[] {
    return [...this.ancestors(id).map((node) => node.id), id];
  }

  /** The ids of the equipment that a search finds, best first. */
  search(text: string, limit: number): string[] {
    if (!text.trim()) return [];
    return this.prepareSearch()
      .find(text, limit)
      .flatMap((group) => this.getEach(group).sort(byName))
      .slice(0, limit)
      .map((asset) => asset.id);
  }

  /** Does the slow part of a first search. */
  prepareSearch() {
    return (this.searchIndex ??= new AssetSearch(
      this.rows.all().filter((row) => !isRetired(row)),
    ));
  }

  getEach(ids: readonly string[]): Asset[] {
    return ids.flatMap((id) => this.get(id) ?? []);
  }

  private equipment() {
    return this.rows.all().filter(isEquipment);
  }

  private assetOf(row: AssetRow): Asset {
    let asset = this.assets.get(row);
    if (!asset) {
      asset = fromAssetRow(row, this.orgId);
      this.assets.set(row, asset);
    }
    return asset;
  }

  private recount(before: AssetRow | undefined, after: AssetRow) {
    const from = before && isEquipment(before) ? statusOf(before) : null;
    const to = isEquipment(after) ? statusOf(after) : null;
    if (!this.tally || from === to) return;
    const tally = { ...this.tally };
    if (from) tally[from] -= 1;
    if (to) tally[to] += 1;
    this.tally = tally;
  }

  private groupByParent() {
    const groups = new Map<string | null, string[]>();
    for (const row of this.rows.all()) {
      if (isRetired(row)) continue;
      const siblings = groups.get(parentOf(row));
      if (siblings) siblings.push(idOf(row));
      else groups.set(parentOf(row), [idOf(row)]);
    }
    return groups;
  }
}
