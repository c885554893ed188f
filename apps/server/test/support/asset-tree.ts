import { addNodes } from '../../src/features/assets/register';
import { rollUp } from '../../src/features/assets/rollup';
import { assets } from '../../src/features/assets/tables';

/** Adds nodes below their `parentId`. A parent comes before its children. */
export async function addToTree(tx, nodes) {
  const known = await tx.select(assets);
  const paths = new Map(known.map((node) => [node.id, node.ancestorIds]));
  const placed = nodes.map(({ parentId, ...node }) => {
    const ancestorIds = parentId ? [...paths.get(parentId), parentId] : [];
    paths.set(node.id, ancestorIds);
    return {
      status: 'unknown',
      retired: false,
      parentId,
      ancestorIds,
      ...node,
    };
  });
  await addNodes(tx, placed);
  const leaves = placed.filter(({ level }) => level === 'asset');
  await rollUp(
    tx,
    leaves.map((after) => ({ after })),
  );
}
