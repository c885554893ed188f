import type { Asset } from '@fault-tracker/contract';

export interface TreeRow {
  id: string;
  depth: number;
  /** Undefined for an asset, which has nothing to open. */
  isOpen: boolean | undefined;
}

/** Among so few, regions and lines start open: their sections fit a screen. */
const FEW_SIBLINGS = 3;

/** The rows that show, given the nodes that the user opened or closed. */
export function visibleRows(
  childrenOf: (parentId: string | null) => Asset[],
  chosen: ReadonlyMap<string, boolean>,
): TreeRow[] {
  const rows: TreeRow[] = [];
  function add(parentId: string | null, depth: number) {
    const nodes = childrenOf(parentId);
    for (const { id, level } of nodes) {
      const startsOpen =
        (level === 'region' || level === 'line') &&
        nodes.length <= FEW_SIBLINGS;
      const isOpen =
        level === 'asset' ? undefined : (chosen.get(id) ?? startsOpen);
      rows.push({ id, depth, isOpen });
      if (isOpen) add(id, depth + 1);
    }
  }
  add(null, 0);
  return rows;
}
