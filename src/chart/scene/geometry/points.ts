import type { Point } from '../../../domain';

/** An axis-aligned rectangle in millimetres. */
export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Moves `from` by `distance` towards `to`; a negative `distance` moves away from it. */
export function movePoint(from: Point, to: Point, distance: number): Point {
  return interpolatePoint(from, to, distance / getDistance(from, to));
}

/** Returns `stepCount + 1` evenly spaced values, `from` and `to` included. */
export function divideRange(from: number, to: number, stepCount: number): number[] {
  const values: number[] = [];
  for (let step = 0; step <= stepCount; step++) {
    values.push(interpolateNumber(from, to, step / stepCount));
  }
  return values;
}

/** Evaluates a Bézier curve of any degree (De Casteljau's algorithm). */
export function evaluateBezier(controlPoints: readonly Point[], t: number): Point {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(controlPoints[index], point, t));
  return evaluateBezier(reducedPoints, t);
}

export function createCenteredBox(center: Point, width: number, height: number): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function isInsideBox(box: Box, { x, y }: Point, margin = 0): boolean {
  return (
    x >= box.x - margin &&
    x <= box.x + box.width + margin &&
    y >= box.y - margin &&
    y <= box.y + box.height + margin
  );
}

export function getBoundingBox(points: readonly Point[], margin: number): Box {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return {
    x,
    y,
    width: Math.max(...xValues) + margin - x,
    height: Math.max(...yValues) + margin - y,
  };
}
