import type { Point } from '../../../domain';
import { formatPoint } from './paths';
import { divideRange, evaluateBezier, getDistance, interpolatePoint, movePoint } from './points';

/** A polygon corner. Rounding starts up to `radius` away; without one, as far away as possible. */
export interface Vertex extends Point {
  readonly radius?: number;
}

/** A closed polygon whose corners are rounded with quadratic Béziers. */
export type Outline = readonly Vertex[];

type RoundedCorner = readonly [entry: Point, control: Point, exit: Point];

const MIN_SEGMENT_LENGTH_MM = 0.01;
const CORNER_SAMPLE_FRACTIONS = divideRange(0, 1, 4);

export function createCorner({ x, y }: Point, radius: number): Vertex {
  return { x, y, radius };
}

/** A corner may use half of an edge, plus whatever its neighbour leaves of the other half. */
function getTangentPoint(vertex: Vertex, neighbor: Vertex): Point {
  const length = Math.max(getDistance(vertex, neighbor), MIN_SEGMENT_LENGTH_MM);
  const availableLength = Math.max(length / 2, length - (neighbor.radius ?? Infinity));
  const fraction = Math.min(vertex.radius ?? Infinity, availableLength) / length;
  return interpolatePoint(vertex, neighbor, fraction);
}

function roundCorners(outline: Outline): RoundedCorner[] {
  return outline.map((vertex, index) => [
    getTangentPoint(vertex, outline[(index + outline.length - 1) % outline.length]),
    vertex,
    getTangentPoint(vertex, outline[(index + 1) % outline.length]),
  ]);
}

export function formatOutline(outline: Outline): string {
  const corners = roundCorners(outline);
  const segments = corners.map(([entry, control, exit], index) => {
    const curve = `Q${formatPoint(control)} ${formatPoint(exit)}`;
    if (index === 0) return `M${formatPoint(entry)}${curve}`;
    const isContinuous = getDistance(corners[index - 1][2], entry) < MIN_SEGMENT_LENGTH_MM;
    return isContinuous ? curve : `L${formatPoint(entry)}${curve}`;
  });
  return `${segments.join('')}Z`;
}

/** Approximates the drawn curve with a polygon. */
export function flattenOutline(outline: Outline): Point[] {
  const points = roundCorners(outline).flatMap((corner) =>
    CORNER_SAMPLE_FRACTIONS.map((fraction) => evaluateBezier(corner, fraction)),
  );
  return points.filter(
    (point, index) =>
      getDistance(point, points[(index + 1) % points.length]) >= MIN_SEGMENT_LENGTH_MM,
  );
}

/** Under the nonzero fill rule, clockwise outlines unite and a counterclockwise one is a hole. */
export function orientOutline(
  outline: Outline,
  winding: 'clockwise' | 'counterclockwise',
): Outline {
  const signedArea = outline.reduce((sum, vertex, index) => {
    const next = outline[(index + 1) % outline.length];
    return sum + vertex.x * next.y - next.x * vertex.y;
  }, 0);
  const currentWinding = signedArea > 0 ? 'clockwise' : 'counterclockwise';
  return currentWinding === winding ? outline : [...outline].reverse();
}

/** Outlines a centreline with round ends. `getWidth` takes 0 at the start and 1 at the end. */
export function createRibbon(
  centerline: readonly Point[],
  getWidth: (fraction: number) => number,
): Outline {
  const lastIndex = centerline.length - 1;
  const points = [
    movePoint(centerline[0], centerline[1], -getWidth(0) / 2),
    ...centerline.slice(1, -1),
    movePoint(centerline[lastIndex], centerline[lastIndex - 1], -getWidth(1) / 2),
  ];
  const traceEdge = (sideSign: number): Vertex[] =>
    points.map((point, index) => {
      const previous = points[Math.max(index - 1, 0)];
      const next = points[Math.min(index + 1, lastIndex)];
      const width = getWidth(index / lastIndex);
      const scale = (sideSign * width) / 2 / getDistance(previous, next);
      const edgePoint = {
        x: point.x + (next.y - previous.y) * scale,
        y: point.y - (next.x - previous.x) * scale,
      };
      return index === 0 || index === lastIndex ? createCorner(edgePoint, width * 0.6) : edgePoint;
    });
  return [...traceEdge(1), ...traceEdge(-1).reverse()];
}

/** A ribbon that tapers towards both ends. */
export function createSpindle(centerline: readonly Point[], maxWidth: number): Outline {
  return createRibbon(
    centerline,
    (fraction) => maxWidth * (0.25 + 0.75 * Math.sin(fraction * Math.PI)),
  );
}
