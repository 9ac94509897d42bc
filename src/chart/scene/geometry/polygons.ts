import { clamp } from 'es-toolkit/math';

import type { Point } from '../../../domain';
import { getDistance, interpolatePoint } from './points';

type Edge = readonly [start: Point, end: Point];

export function listEdges(polygon: readonly Point[]): Edge[] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

export function isInsidePolygon(polygon: readonly Point[], { x, y }: Point): boolean {
  const crossedEdges = listEdges(polygon).filter(
    ([start, end]) =>
      start.y > y !== end.y > y &&
      x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x),
  );
  return crossedEdges.length % 2 === 1;
}

function getDistanceToEdge([start, end]: Edge, point: Point): number {
  const projection =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = clamp(projection / getDistance(start, end) ** 2, 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}

/** Returns 0 for a point inside `polygon`. */
export function getDistanceToPolygon(polygon: readonly Point[], point: Point): number {
  if (isInsidePolygon(polygon, point)) return 0;
  return Math.min(...listEdges(polygon).map((edge) => getDistanceToEdge(edge, point)));
}
