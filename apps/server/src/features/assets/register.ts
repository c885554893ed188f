import type { AssetStatus } from '@fault-tracker/contract';

import type { NewRow, Writer } from '../../core/scope/writer';
import { storeSearchTexts } from './search';
import { assets, assetStatuses } from './tables';

type NewNode = NewRow<typeof assets> & { status?: AssetStatus };

/** Adds those of some nodes that are new, each with its status and search text. */
export async function addNodes(tx: Writer, nodes: NewNode[]) {
  const added = await tx.insertMany(assets, nodes, {
    onConflict: 'skip',
    returning: ['id', 'level', 'ancestorIds'],
  });
  if (added.length === 0) return;
  await tx.insertMany(
    assetStatuses,
    nodes.map(({ id, status }) => ({ id, status, statusUpdatedAt: tx.now })),
    { onConflict: 'skip' },
  );
  await storeSearchTexts(tx, added);
}
