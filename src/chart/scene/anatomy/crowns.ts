import { meanBy, range } from 'es-toolkit/math';

import {
  getFacingHalf,
  getToothFrame,
  getToothPoint,
  getToothType,
  type Arch,
  type Point,
  type ToothFace,
  type ToothHalf,
} from '../../../domain';
import { formatOutline } from '../geometry/outlines';
import { formatClosedSpline, formatOpenSpline } from '../geometry/paths';
import { divideRange, interpolateNumber, movePoint } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import { CROWN_TEMPLATES, type CrownPoint, type CrownTemplate } from './crownTemplates';

/**
 * A direction of travel around a crown. Angle 0 is the proximal surface of `half`, 90 the middle of
 * `face`, 180 the other proximal surface, and -90 or 270 the middle of the other face.
 */
export interface CrownTrack {
  readonly arch: Arch;
  readonly position: number;
  readonly half: ToothHalf;
  readonly face: ToothFace;
}

const FULL_TURN = 2 * Math.PI;
const TRACE_STEP_DEGREES = 16;

/** Averaging over these offsets makes the edge bridge the grooves, as cast metal does. */
const SMOOTHING_OFFSETS_RADIANS = [-0.36, -0.18, 0, 0.18, 0.36];

function getTemplate(arch: Arch, position: number): CrownTemplate {
  return CROWN_TEMPLATES[arch][getToothType(position)];
}

function convertToChartPoints(
  arch: Arch,
  position: number,
  points: readonly CrownPoint[],
): Point[] {
  return points.map((point) => getToothPoint(arch, position, ...point));
}

export function listCrownPoints(arch: Arch, position: number): Point[] {
  return convertToChartPoints(arch, position, getTemplate(arch, position).outline);
}

export const getCrownPath = memoizeByArguments((arch: Arch, position: number) =>
  formatClosedSpline(listCrownPoints(arch, position)),
);

export function formatFissures(arch: Arch, position: number): string {
  return getTemplate(arch, position)
    .fissures.map((fissure) => formatOpenSpline(convertToChartPoints(arch, position, fissure)))
    .join('');
}

/** Returns the outline in polar crown coordinates over three turns, so that look-ups never wrap. */
const getPolarOutline = memoizeByArguments((arch: Arch, position: number) =>
  getTemplate(arch, position)
    .outline.flatMap(([distal, buccal]) =>
      [-FULL_TURN, 0, FULL_TURN].map((turn) => ({
        angle: Math.atan2(buccal, distal) + turn,
        radius: Math.hypot(distal, buccal),
      })),
    )
    .sort((first, second) => first.angle - second.angle),
);

function getSmoothedRadius(arch: Arch, position: number, centerAngle: number): number {
  const polarPoints = getPolarOutline(arch, position);
  return meanBy(SMOOTHING_OFFSETS_RADIANS, (offset) => {
    const angle = centerAngle + offset;
    const nextIndex = polarPoints.findIndex((point) => point.angle > angle);
    const previous = polarPoints[nextIndex - 1];
    const next = polarPoints[nextIndex];
    const fraction = (angle - previous.angle) / (next.angle - previous.angle);
    return interpolateNumber(previous.radius, next.radius, fraction);
  });
}

/** Returns the point `outsetMm` outside the crown's edge; a negative `outsetMm` is on the crown. */
export function getCrownEdgePoint(track: CrownTrack, degrees: number, outsetMm: number): Point {
  const { arch, position, half, face } = track;
  const radians = (degrees * Math.PI) / 180;
  const distal = Math.cos(radians) * (half === 'distal' ? 1 : -1);
  const buccal = Math.sin(radians) * (face === 'buccal' ? 1 : -1);
  const radius = getSmoothedRadius(arch, position, Math.atan2(buccal, distal));
  const edgePoint = getToothPoint(arch, position, distal * radius, buccal * radius);
  return movePoint(edgePoint, getToothFrame(arch, position).center, -outsetMm);
}

/** Follows the crown's edge. `getOutsetMm` takes 0 at `startDegrees` and 1 at `endDegrees`. */
export function traceCrownEdge(
  track: CrownTrack,
  startDegrees: number,
  endDegrees: number,
  getOutsetMm: (fraction: number) => number,
): Point[] {
  const stepCount = Math.ceil(Math.abs(endDegrees - startDegrees) / TRACE_STEP_DEGREES);
  return divideRange(startDegrees, endDegrees, stepCount).map((degrees, index) =>
    getCrownEdgePoint(track, degrees, getOutsetMm(index / stepCount)),
  );
}

/** Encloses the crowns from `firstPosition` to `lastPosition`, which may be equal, in one ring. */
export function formatCrownRing(
  arch: Arch,
  firstPosition: number,
  lastPosition: number,
  outsetMm: number,
): string {
  const traceEnd = (position: number, neighborPosition: number, face: ToothFace): Point[] => {
    const half = getFacingHalf(position, neighborPosition);
    return traceCrownEdge({ arch, position, half, face }, -90, 90, () => outsetMm);
  };
  const traceSide = (face: ToothFace): Point[] =>
    range(firstPosition + 1, lastPosition).map((position) =>
      getCrownEdgePoint({ arch, position, half: 'mesial', face }, 90, outsetMm),
    );
  return formatOutline([
    ...traceEnd(firstPosition, firstPosition - 1, 'buccal'),
    ...traceSide('buccal'),
    ...traceEnd(lastPosition, lastPosition + 1, 'lingual'),
    ...traceSide('lingual').reverse(),
  ]);
}
