import { clamp, round } from 'es-toolkit/math';

import {
  getArchPoint,
  getPosition,
  getToothFrame,
  type Arch,
  type Point,
  type ToothHalf,
} from '../../../domain';
import { divideRange, interpolateNumber } from '../geometry/points';

/** Signed arc lengths along the tooth row, with `start` <= `end`. */
export interface ArcRange {
  readonly start: number;
  readonly end: number;
}

const TRACE_STEP_MM = 6;
const CENTRAL_INCISOR = getPosition('left', 'centralIncisor');
const FIRST_MOLAR = getPosition('left', 'firstMolar');

/** Returns the range that the ascending, consecutive `positions` occupy. */
export function getArcRange(arch: Arch, positions: readonly number[]): ArcRange {
  const first = getToothFrame(arch, positions[0]);
  const last = getToothFrame(arch, positions[positions.length - 1]);
  return { start: first.arcLength - first.width / 2, end: last.arcLength + last.width / 2 };
}

/** Returns the arc length `distanceMm` past the proximal surface of `half`. */
export function getProximalArcLength(
  arch: Arch,
  position: number,
  half: ToothHalf,
  distanceMm = 0,
): number {
  const { arcLength, width } = getToothFrame(arch, position);
  const direction = Math.sign(arcLength) * (half === 'distal' ? 1 : -1);
  return arcLength + direction * (width / 2 + distanceMm);
}

/** Half the buccolingual size of the tooth row, eased from the incisors to the molars. */
export function getRowHalfDepth(arch: Arch, arcLength: number): number {
  const incisor = getToothFrame(arch, CENTRAL_INCISOR);
  const molar = getToothFrame(arch, FIRST_MOLAR);
  const t = clamp(Math.abs(arcLength) / molar.arcLength, 0, 1);
  return interpolateNumber(incisor.depth, molar.depth, t * t * (3 - 2 * t)) / 2;
}

/** Returns the point `distanceMm` lingual of the tooth row's lingual margin. */
export function getLingualPoint(arch: Arch, arcLength: number, distanceMm: number): Point {
  return getArchPoint(arch, arcLength, -getRowHalfDepth(arch, arcLength) - distanceMm);
}

/** Returns the point `distanceMm` buccal of the tooth row's buccal margin. */
export function getBuccalPoint(arch: Arch, arcLength: number, distanceMm: number): Point {
  return getArchPoint(arch, arcLength, getRowHalfDepth(arch, arcLength) + distanceMm);
}

/** Returns arc lengths from `from` to `to`, close enough for a smooth curve along the arch. */
export function sampleArcLengths(from: number, to: number, stepMm = TRACE_STEP_MM): number[] {
  return divideRange(from, to, Math.max(1, Math.ceil(round(Math.abs(to - from) / stepMm, 3))));
}
