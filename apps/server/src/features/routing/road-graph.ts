import { type LngLat, segmentsOf } from '@fault-tracker/contract';
import { distance } from 'geokdbush';
import createGraph, { type Graph, type NodeId } from 'ngraph.graph';

import type { TaggedLine } from '../tracks/geojson';
import { type Road, roadOf } from './road';

/** A point of a road: a junction, or only a bend. */
export interface Vertex {
  id: NodeId;
  point: LngLat;
}

/** A straight piece of a road. As a link of the graph, it is one direction. */
export interface Segment {
  from: Vertex;
  to: Vertex;
  road: Road;
  lengthM: number;
}

export type RoadGraph = Graph<LngLat, Segment>;

const RESTRICTED_PENALTY = 10;

export const metresBetween = (a: LngLat, b: LngLat) =>
  distance(a[0], a[1], b[0], b[1]) * 1000;

export const secondsOn = ({ lengthM, road }: Segment) =>
  lengthM / road.speedMps;

/** What the search minimises. */
export const costOf = (segment: Segment) =>
  secondsOn(segment) * (segment.road.restricted ? RESTRICTED_PENALTY : 1);

export const segmentBetween = (
  from: Vertex,
  to: Vertex,
  road: Road,
): Segment => ({
  from,
  to,
  road,
  lengthM: metresBetween(from.point, to.point),
});

/** Links a segment's ends in each direction that its road allows. */
export function linkSegment(graph: RoadGraph, segment: Segment): void {
  const { from, to, road } = segment;
  const directions = [
    road.forward && segment,
    road.backward && { ...segment, from: to, to: from },
  ];
  for (const next of directions) {
    if (!next) continue;
    const twin = graph.getLink(next.from.id, next.to.id);
    if (twin && costOf(twin.data) <= costOf(next)) continue;
    graph.addLink(next.from.id, next.to.id, next);
  }
}

/** The segments along which one may drive away from a vertex. */
export function exitsOf(graph: RoadGraph, { id }: Vertex): Segment[] {
  return [...(graph.getLinks(id) ?? [])]
    .filter((link) => link.fromId === id)
    .map((link) => link.data as Segment);
}

/** Roads join where they share a point, so a bridge makes no junction. */
export function buildRoadGraph(lines: readonly TaggedLine[]) {
  const graph: RoadGraph = createGraph();
  const vertices = new Map<string, Vertex>();
  const vertexAt = (point: LngLat) => {
    const key = point.join();
    let vertex = vertices.get(key);
    if (!vertex) {
      vertex = { id: vertices.size, point };
      vertices.set(key, vertex);
      graph.addNode(vertex.id, point);
    }
    return vertex;
  };

  const segments = lines.flatMap(({ points, tags }) => {
    const road = roadOf(tags);
    if (!road) return [];
    return segmentsOf(points)
      .map(([from, to]) => segmentBetween(vertexAt(from), vertexAt(to), road))
      .filter(({ from, to }) => from !== to);
  });
  for (const segment of segments) linkSegment(graph, segment);
  return { graph, segments };
}
