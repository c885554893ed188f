import type { Area } from '@fault-tracker/contract/admin';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { type NamedNode, readNames } from './search';
import { assets } from './tables';

/** Resolves to a function that names a path through these nodes' branches. */
export async function readPathNames(scope: Reader, nodes: NamedNode[]) {
  const names = await readNames(scope, nodes);
  return (path: string[]) => path.map((step) => names.get(step)).join(' › ');
}

export async function toAreas(
  scope: Reader,
  nodes: (NamedNode & { retired: boolean })[],
): Promise<Area[]> {
  const nameOf = await readPathNames(scope, nodes);
  return nodes.map(({ id, ancestorIds, retired }) => ({
    id,
    label: nameOf([...ancestorIds, id]) + (retired ? ' (has no assets)' : ''),
  }));
}

/** Those of some nodes that exist, by id. */
export async function readAreas(scope: Reader, ids: string[]) {
  const { id, ancestorIds, retired } = assets;
  const nodes = await scope.selectFields(
    { id, ancestorIds, retired },
    assets,
    anyOf(id, new Set(ids)),
  );
  return new Map((await toAreas(scope, nodes)).map((area) => [area.id, area]));
}
