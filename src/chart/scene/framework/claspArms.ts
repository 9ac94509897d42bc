import {
  findNeighborPosition,
  getArchPoint,
  getToothFrame,
  type Point,
  type ToothHalf,
} from '../../../domain';
import { getCrownEdgePoint, traceCrownEdge, type CrownTrack } from '../anatomy/crowns';
import { getArcDirection, getBuccalPoint, getProximalArcLength } from '../anatomy/toothRow';
import { createRibbon, type Outline } from '../geometry/outlines';
import { divideRange, evaluateBezier, interpolateNumber } from '../geometry/points';
import { getMeshworkHalfWidth } from './meshwork';

export interface ClaspArm {
  readonly outline: Outline;
  readonly middle: Point;
  readonly end: Point;
}

const SHOULDER_WIDTH_MM = 1.55;
const TIP_WIDTH_MM = 0.5;
const RECIPROCAL_WIDTH_MM = 1.35;
const WIRE_WIDTH_MM = 0.85;
const BAR_END_WIDTH_MM = 0.85;
const ARM_OUTSET_MM = 0.12;

/** Angles from the arm's origin; see `CrownTrack`. */
const RETENTIVE_END_DEGREES = 130;
const RECIPROCAL_END_DEGREES = 122;
const RING_END_DEGREES = 180 + RETENTIVE_END_DEGREES;

/** Angles from the proximal surface of the tip's half. */
const I_BAR_TIP_DEGREES = 62;
const T_BAR_JUNCTION_DEGREES = 98;
const T_BAR_HEEL_DEGREES = 108;
const T_BAR_TIP_DEGREES = 180 - RETENTIVE_END_DEGREES;

/** From the buccal margin of the teeth to the control points of a bar's loop. */
const BAR_LOOP_DEPTH_MM = 4.2;
/** Where a bar leaves the meshwork, as a fraction of the first replaced tooth. */
const BAR_ORIGIN_FRACTION = 0.33;

function createArm(centerline: readonly Point[], getWidth: (fraction: number) => number): ClaspArm {
  return {
    outline: createRibbon(centerline, getWidth),
    middle: centerline[Math.floor(centerline.length * 0.6)],
    end: centerline[centerline.length - 1],
  };
}

function traceAroundCrown(track: CrownTrack, startDegrees: number, endDegrees: number): Point[] {
  return traceCrownEdge(track, startDegrees, endDegrees, () => ARM_OUTSET_MM);
}

function getTaperedWidth(fraction: number): number {
  return interpolateNumber(SHOULDER_WIDTH_MM, TIP_WIDTH_MM, fraction);
}

export function createRetentiveArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(traceAroundCrown(track, startDegrees, RETENTIVE_END_DEGREES), getTaperedWidth);
}

export function createWireArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(
    traceAroundCrown(track, startDegrees, RETENTIVE_END_DEGREES),
    () => WIRE_WIDTH_MM,
  );
}

/** Runs along the face opposite `track.face`. */
export function createReciprocalArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(
    traceAroundCrown(track, -startDegrees, -RECIPROCAL_END_DEGREES),
    () => RECIPROCAL_WIDTH_MM,
  );
}

/** Braces the face opposite `track.face`, and tapers only after it has rounded the tooth. */
export function createRingArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(traceAroundCrown(track, -startDegrees, -RING_END_DEGREES), (fraction) =>
    interpolateNumber(RECIPROCAL_WIDTH_MM, TIP_WIDTH_MM, fraction ** 3),
  );
}

/** Where a bar clasp starts. Without meshwork there, it starts at the proximal plate. */
export interface BarOrigin {
  readonly half: ToothHalf;
  readonly hasMeshwork: boolean;
}

/** Loops from the saddle over the gingiva, and meets the crown at a right angle. */
function createApproachArm(tipTrack: CrownTrack, degrees: number, origin: BarOrigin): ClaspArm {
  const { arch, position } = tipTrack;
  const saddleTooth = getToothFrame(arch, findNeighborPosition(position, origin.half) ?? position);
  const proximalArcLength = getProximalArcLength(arch, position, origin.half);
  const arcLength =
    proximalArcLength +
    getArcDirection(arch, position, origin.half) * saddleTooth.width * BAR_ORIGIN_FRACTION;
  const start = origin.hasMeshwork
    ? getArchPoint(arch, arcLength, getMeshworkHalfWidth(arch, arcLength))
    : getCrownEdgePoint({ ...tipTrack, half: origin.half }, 20, SHOULDER_WIDTH_MM / 2);
  const end = getCrownEdgePoint(tipTrack, degrees, 0);
  const { buccalAxis } = getToothFrame(arch, position);
  const controlPoints = [
    start,
    getBuccalPoint(arch, arcLength, BAR_LOOP_DEPTH_MM),
    { x: end.x + buccalAxis.x * BAR_LOOP_DEPTH_MM, y: end.y + buccalAxis.y * BAR_LOOP_DEPTH_MM },
    end,
  ];
  return createArm(
    divideRange(0, 1, 12).map((t) => evaluateBezier(controlPoints, t)),
    (fraction) => interpolateNumber(SHOULDER_WIDTH_MM, BAR_END_WIDTH_MM, Math.sqrt(fraction)),
  );
}

export function createIBarArms(tipTrack: CrownTrack, origin: BarOrigin): ClaspArm[] {
  return [createApproachArm(tipTrack, I_BAR_TIP_DEGREES, origin)];
}

export function createTBarArms(tipTrack: CrownTrack, origin: BarOrigin): ClaspArm[] {
  const terminal = createArm(
    traceAroundCrown(tipTrack, T_BAR_HEEL_DEGREES, T_BAR_TIP_DEGREES),
    (fraction) => getTaperedWidth((1 + fraction) / 2),
  );
  return [createApproachArm(tipTrack, T_BAR_JUNCTION_DEGREES, origin), terminal];
}
