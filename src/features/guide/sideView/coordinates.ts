import type { Point } from '../../../domain';

/** Millimetres. +x is distal, and +y points from the cusp tips towards the roots. */
export type Coordinates = readonly (readonly [x: number, y: number])[];

/** Maps local coordinates into a drawing: scales them, then moves their origin to `x` and `y`. */
export interface Transform extends Point {
  readonly scale: number;
}

const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

function transformPoint({ x, y }: Point, transform: Transform): Point {
  return { x: transform.x + x * transform.scale, y: transform.y + y * transform.scale };
}

export function createPoints(
  coordinates: Coordinates,
  transform: Transform = IDENTITY_TRANSFORM,
): Point[] {
  return coordinates.map(([x, y]) => transformPoint({ x, y }, transform));
}
