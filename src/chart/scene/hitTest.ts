import { minBy } from 'es-toolkit/array';

import {
  getToothFrame,
  TOOTH_POSITIONS,
  type Arch,
  type Component,
  type ComponentType,
  type Point,
  type ToothFace,
  type ToothHalf,
} from '../../domain';
import type { Scene } from './buildScene';
import type { FrameworkPart } from './framework/parts';
import { flattenOutline } from './geometry/outlines';
import { getDistanceToPolygon } from './geometry/polygons';

export interface ChartHit {
  /** The tooth whose sector contains the point. A sector includes the tooth's number. */
  readonly position: number;
  readonly half: ToothHalf;
  readonly face: ToothFace;
  /** `half` or `face`, whichever side of the crown is nearer. */
  readonly surface: ToothHalf | ToothFace;
  readonly component: Component | null;
  /** True on the palate or the floor of the mouth, away from every tooth. */
  readonly isArchCenter: boolean;
}

const ARCH_CENTER_DISTANCE_MM = 5;
const TOUCH_TOLERANCE_MM = 2.5;

/** Subtracted from a part's distance, so that a small part wins over a large one beside it. */
const PRIORITY_MM: Record<ComponentType, number> = {
  rest: 1.3,
  indirectRetainer: 1.2,
  clasp: 1,
  minorConnector: 0.8,
  meshwork: 0.1,
  majorConnector: 0,
};

/** Returns millimetres from the crown's centre along its axes. */
function getCrownOffsets(
  arch: Arch,
  position: number,
  point: Point,
): { distal: number; buccal: number } {
  const { center, distalAxis, buccalAxis } = getToothFrame(arch, position);
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return {
    distal: deltaX * distalAxis.x + deltaY * distalAxis.y,
    buccal: deltaX * buccalAxis.x + deltaY * buccalAxis.y,
  };
}

/** Measures to each crown's mesiodistal axis, so that sectors meet at the contact points. */
function findNearestPosition(arch: Arch, point: Point): number {
  const distances = TOOTH_POSITIONS.map((position) => {
    const { distal, buccal } = getCrownOffsets(arch, position, point);
    const overhang = Math.abs(distal) - getToothFrame(arch, position).width / 2;
    return Math.hypot(Math.max(overhang, 0), buccal);
  });
  return TOOTH_POSITIONS[distances.indexOf(Math.min(...distances))];
}

function findComponent(parts: readonly FrameworkPart[], point: Point): Component | null {
  const candidates = parts
    .map(({ component, geometry }) => ({
      component,
      distance: Math.min(
        ...geometry.outlines.map((outline) => getDistanceToPolygon(flattenOutline(outline), point)),
      ),
    }))
    .filter(({ distance }) => distance <= TOUCH_TOLERANCE_MM);
  const nearest = minBy(
    candidates,
    ({ component, distance }) => distance - PRIORITY_MM[component.type],
  );
  return nearest?.component ?? null;
}

/** `point` is in chart millimetres. */
export function hitTestScene({ arch, parts }: Scene, point: Point): ChartHit {
  const position = findNearestPosition(arch, point);
  const { distal, buccal } = getCrownOffsets(arch, position, point);
  const { width, depth } = getToothFrame(arch, position);
  const half = distal > 0 ? 'distal' : 'mesial';
  const face = buccal < 0 ? 'lingual' : 'buccal';
  return {
    position,
    half,
    face,
    surface: Math.abs(distal) / width > Math.abs(buccal) / depth ? half : face,
    // A getter, because the search flattens every outline and a tap with a tool never reads it.
    get component() {
      return findComponent(parts, point);
    },
    isArchCenter: -buccal > depth / 2 + ARCH_CENTER_DISTANCE_MM,
  };
}
