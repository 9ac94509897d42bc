import type { FrameworkPart } from '../../src/chart/scene/framework/parts';
import { flattenOutline } from '../../src/chart/scene/geometry/outlines';
import { getBoundingBox, isInsideBox } from '../../src/chart/scene/geometry/points';
import { isInsidePolygon, listEdges } from '../../src/chart/scene/geometry/polygons';
import type { Point } from '../../src/domain';

export function listPartPolygons(part: FrameworkPart) {
  return part.geometry.outlines.map(flattenOutline);
}

function areOnOppositeSides([start, end]: readonly Point[], [first, second]: readonly Point[]) {
  const getSide = ({ x, y }: Point) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return getSide(first) * getSide(second) < -1e-12;
}

export function hasSelfIntersection(polygon: Point[]) {
  const edges = listEdges(polygon);
  return edges.some((edge, index) =>
    edges
      .slice(index + 2)
      .some((other) => areOnOppositeSides(edge, other) && areOnOppositeSides(other, edge)),
  );
}

/** Counts the groups of outlines that overlap, directly or through other outlines. */
export function countBodies(parts: readonly FrameworkPart[]) {
  const regions = parts
    .flatMap(listPartPolygons)
    .map((polygon) => ({ polygon, box: getBoundingBox(polygon, 0) }));
  type Region = (typeof regions)[number];
  const hasVertexInside = (inner: Region, outer: Region) =>
    inner.polygon.some(
      (point) => isInsideBox(outer.box, point) && isInsidePolygon(outer.polygon, point),
    );

  let bodies: Region[][] = [];
  for (const region of regions) {
    const touchedBodies = bodies.filter((body) =>
      body.some((other) => hasVertexInside(region, other) || hasVertexInside(other, region)),
    );
    bodies = [
      ...bodies.filter((body) => !touchedBodies.includes(body)),
      [region, ...touchedBodies.flat()],
    ];
  }
  return bodies.length;
}
