import type { Component, Point } from '../../../domain';
import { formatOutline, orientOutline, type Outline } from '../geometry/outlines';

/** The paint layers of a framework. Each layer of all parts is drawn as one path. */
export type PartLayer =
  | 'acrylicBase'
  | 'casting'
  | 'finishLine'
  | 'armEnd'
  | 'arm'
  | 'sheen'
  | 'wire'
  | 'rest'
  | 'indirectRetainerMark'
  | 'retentiveTip';

export const SHEEN_WIDTH_MM = 0.36;

export interface PartGeometry {
  /** The silhouette of the metal, for hit-testing and selection. */
  readonly outlines: readonly Outline[];
  /** A point on the metal, at which a label's leader ends. */
  readonly anchor: Point;
  readonly paths: Partial<Record<PartLayer, string>>;
}

/** What one component draws on one tooth. */
export interface FrameworkPart {
  readonly component: Component;
  /** Null for the major connector; the middle tooth for meshwork. */
  readonly position: number | null;
  readonly geometry: PartGeometry;
}

/** Formats metal that unites with every other casting path under the nonzero fill rule. */
export function formatCasting(
  outlines: readonly Outline[],
  holes: readonly Outline[] = [],
): string {
  return [
    ...outlines.map((outline) => orientOutline(outline, 'clockwise')),
    ...holes.map((hole) => orientOutline(hole, 'counterclockwise')),
  ]
    .map(formatOutline)
    .join('');
}
