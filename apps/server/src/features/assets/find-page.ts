import type { Page } from '@fault-tracker/contract';
import { and, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import { toPage } from '../../core/paging';
import type { Reader, RowOf } from '../../core/scope/reader';
import type { Directories, Directory, Ordering } from './directory';
import type { NodeFilter } from './node-table';
import { assets } from './tables';

type Node = RowOf<typeof assets>;
type SortKey = string | [...depth: number[], name: string, id: string];

export interface TreeOrder extends Ordering {
  /** A node's values of `columns`. */
  keyOf(node: Node): SortKey;
}

interface TreeSearch {
  filter: NodeFilter;
  order: TreeOrder;
  after: SortKey | undefined;
  limit: number;
}

/** A page of nodes, found in the directory and then read from the database. */
export async function findPage(
  scope: Reader,
  directories: Directories,
  { filter, order, after, limit }: TreeSearch,
): Promise<Page<Node>> {
  const ids = await directories.read(scope, async (directory) => {
    const sorted = await directory.sorted(scope, order);
    const start = after ? await placeAfter(scope, directory, order, after) : 0;
    const marks = directory.nodes.select(filter);
    const found: string[] = [];
    for (let place = start; place < sorted.length; place++) {
      const row = sorted[place] ?? -1;
      if (marks[row] && found.push(directory.nodes.ids[row] ?? '') > limit)
        break;
    }
    return found;
  });
  if (ids.length === 0) return { items: [], nextCursor: null };

  const rows = await scope
    .select(assets, anyOf(assets.id, ids))
    .orderBy(order.columns);
  const page = toPage(rows, limit, order.keyOf);
  // The feed may have changed a status meanwhile.
  const items = page.items.filter(
    ({ status }) => !filter.status || status === filter.status,
  );
  return { ...page, items };
}

async function placeAfter(
  scope: Reader,
  directory: Directory,
  order: Ordering,
  key: SortKey,
) {
  const [name, id] = typeof key === 'string' ? [undefined, key] : key.slice(-2);
  const row = directory.nodes.rowOf(String(id));
  const place = (await directory.sorted(scope, order)).indexOf(row);
  if (place >= 0 && (!name || name === directory.nodes.names[row])) {
    return place + 1;
  }
  // The node that ended the last page has been renamed since.
  const upToKey = sql`(${order.columns}) <= ${key}`;
  return scope.count(assets, and(order.where, upToKey));
}
