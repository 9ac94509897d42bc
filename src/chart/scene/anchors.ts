import type { Component, Point } from '../../domain';
import type { Scene } from './buildScene';

export interface ComponentAnchor {
  readonly component: Component;
  /** Null for the major connector. Meshwork has one anchor, on its middle tooth. */
  readonly position: number | null;
  /** A point on the drawn metal. */
  readonly point: Point;
}

export function listComponentAnchors(scene: Scene): ComponentAnchor[] {
  return scene.parts.map(({ component, position, geometry }) => ({
    component,
    position,
    point: geometry.anchor,
  }));
}
