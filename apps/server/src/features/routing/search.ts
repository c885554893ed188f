import { nba } from 'ngraph.path';

import {
  costOf,
  linkSegment,
  metresBetween,
  type RoadGraph,
  type Segment,
  segmentBetween,
  type Vertex,
} from './road-graph';
import type { Snap } from './snapping';

/** Closer than this to a vertex, a place is that vertex. */
const SAME_PLACE_M = 0.5;

function vertexOf({ point, segment }: Snap, id: string): Vertex {
  const near = (vertex: Vertex) =>
    metresBetween(vertex.point, point) < SAME_PLACE_M;
  return [segment.from, segment.to].find(near) ?? { id, point };
}

/** Finds the quickest drive between two places on roads, if there is one. */
export function createSearch(graph: RoadGraph, topSpeedMps: number) {
  // Searching from both ends gives up soon when either is on a small island.
  const finder = nba(graph, {
    oriented: true,
    distance: (_from, _to, link) => costOf(link.data),
    heuristic: (from, to) => metresBetween(from.data, to.data) / topSpeedMps,
  });
  const link = (from: Vertex, to: Vertex, { road }: Segment) => {
    if (from !== to) linkSegment(graph, segmentBetween(from, to, road));
  };

  return (origin: Snap, goal: Snap): Segment[] | undefined => {
    const [start, end] = [vertexOf(origin, 'start'), vertexOf(goal, 'end')];
    if (metresBetween(start.point, end.point) < SAME_PLACE_M) {
      return [segmentBetween(start, end, origin.segment.road)];
    }

    // The two places join the graph for the length of this one search.
    try {
      for (const [vertex, { segment }] of [
        [start, origin],
        [end, goal],
      ] as const) {
        graph.addNode(vertex.id, vertex.point);
        link(segment.from, vertex, segment);
        link(vertex, segment.to, segment);
      }
      if (origin.segment === goal.segment) {
        if (origin.fraction < goal.fraction) link(start, end, goal.segment);
        else link(end, start, goal.segment);
      }

      const nodes = finder.find(start.id, end.id).reverse();
      const path = nodes.flatMap((node, index) => {
        const next = nodes[index + 1];
        return (next && graph.getLink(node.id, next.id)?.data) ?? [];
      });
      return path.length > 0 ? path : undefined;
    } finally {
      graph.removeNode('start');
      graph.removeNode('end');
    }
  };
}
