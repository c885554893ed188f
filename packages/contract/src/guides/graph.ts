import type { GuideDraft, NodeDraft } from './guide';

interface Graph<Node extends NodeDraft> extends Pick<
  GuideDraft,
  'firstNodeId'
> {
  nodes: Node[];
}

/**
 * Visits each node that the first one leads to, once. In `order` a node comes
 * before all that it leads to; `loops` are the links that lead back.
 */
export function traverseGuide<Node extends NodeDraft>(guide: Graph<Node>) {
  const byId = new Map(guide.nodes.map((node) => [node.id, node]));
  const open = new Set<Node>();
  const done = new Set<Node>();
  const loops: { from: Node; to: Node }[] = [];

  const visit = (node: Node) => {
    open.add(node);
    for (const { nextId } of [...node.answers].reverse()) {
      const next = nextId === null ? undefined : byId.get(nextId);
      if (!next || done.has(next)) continue;
      if (open.has(next)) loops.push({ from: node, to: next });
      else visit(next);
    }
    open.delete(node);
    done.add(node);
  };

  const first = byId.get(guide.firstNodeId);
  if (first) visit(first);
  return { order: [...done].reverse(), loops };
}

/**
 * The safety steps on any path to an action, in the guide's order. Whoever
 * skips the questions could be on any of those paths, so all of them count.
 */
export function safetyStepsBefore<Node extends NodeDraft>(
  guide: Graph<Node>,
  actionId: string,
): Node[] {
  const { order } = traverseGuide(guide);
  const leading = new Set<string | null>();
  for (const node of [...order].reverse()) {
    const leadsThere = node.answers.some(
      (answer) => answer.actionId === actionId || leading.has(answer.nextId),
    );
    if (leadsThere) leading.add(node.id);
  }
  return order.filter(({ id, kind }) => kind === 'safety' && leading.has(id));
}
