import type { NodeId } from 'ngraph.graph';

import type { RoadGraph } from './road-graph';

/** The nodes in the order in which a depth-first search is done with them. */
function finishingOrder(graph: RoadGraph): NodeId[] {
  const order: NodeId[] = [];
  const seen = new Set<NodeId>();
  const stack: { id: NodeId; done?: true }[] = [];
  graph.forEachNode(({ id }) => {
    stack.push({ id });
  });
  for (let top = stack.pop(); top; top = stack.pop()) {
    if (top.done) order.push(top.id);
    if (seen.has(top.id)) continue;
    seen.add(top.id);
    stack.push({ id: top.id, done: true });
    for (const link of graph.getLinks(top.id) ?? []) {
      if (link.fromId === top.id) stack.push({ id: link.toId });
    }
  }
  return order;
}

/**
 * Groups the nodes into islands within which each can be driven to from every
 * other (Kosaraju's algorithm). An island is named by one of its nodes.
 */
export function findIslands(graph: RoadGraph) {
  const islandOf = new Map<NodeId, NodeId>();
  let largest = { island: 0 as NodeId, size: 0 };
  for (const island of finishingOrder(graph).reverse()) {
    if (islandOf.has(island)) continue;
    const members = new Set([island]);
    for (const id of members) {
      islandOf.set(id, island);
      for (const { fromId, toId } of graph.getLinks(id) ?? []) {
        if (toId === id && !islandOf.has(fromId)) members.add(fromId);
      }
    }
    if (members.size > largest.size) largest = { island, size: members.size };
  }
  return { islandOf, mainland: largest.island };
}
