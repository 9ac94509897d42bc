import {
  findNeighborPosition,
  getArchPoint,
  getToothFrame,
  type Point,
  type ToothHalf,
} from '../../../domain';
import { getCrownEdgePoint, traceCrownEdge, type CrownTrack } from '../anatomy/crowns';
import { getBuccalPoint, getProximalArcLength } from '../anatomy/toothRow';
import { createRibbon, createSpindle, type Outline } from '../geometry/outlines';
import { divideRange, evaluateBezier, interpolateNumber } from '../geometry/points';
import { getMeshworkHalfWidth } from './meshwork';
import { SHEEN_WIDTH_MM } from './parts';

export interface ClaspArm {
  readonly outline: Outline;
  /** The terminal half. */
  readonly endOutline: Outline;
  readonly sheen: Outline;
  readonly anchor: Point;
  readonly end: Point;
}

const SHOULDER_WIDTH_MM = 1.55;
const TIP_WIDTH_MM = 0.5;
const RECIPROCAL_WIDTH_MM = 1.35;
const WIRE_WIDTH_MM = 0.85;
const BAR_START_WIDTH_MM = 1.3;
const BAR_END_WIDTH_MM = 0.75;
const ARM_OUTSET_MM = 0.12;

/** Angles from the arm's origin; see `CrownTrack`. */
const RETENTIVE_END_DEGREES = 130;
const RECIPROCAL_END_DEGREES = 112;
const RING_END_DEGREES = 180 + RETENTIVE_END_DEGREES;

/** Angles from the proximal surface of the tip's half. */
const I_BAR_TIP_DEGREES = 58;
const T_BAR_JUNCTION_DEGREES = 94;
const T_BAR_HEEL_DEGREES = 112;
const T_BAR_TIP_DEGREES = 180 - RETENTIVE_END_DEGREES;

/** From the buccal margin of the teeth to the control points of a bar's loop. */
const BAR_LOOP_DEPTH_MM = 3.6;
/** Where a bar leaves the meshwork, as a fraction of the first replaced tooth. */
const BAR_ORIGIN_FRACTION = 0.33;

function createArm(centerline: readonly Point[], getWidth: (fraction: number) => number): ClaspArm {
  const middleIndex = Math.floor(centerline.length / 2);
  const outline = createRibbon(centerline, getWidth);
  return {
    outline,
    endOutline: outline.slice(middleIndex - 1, 1 - middleIndex),
    sheen: createSpindle(centerline.slice(1, -1), SHEEN_WIDTH_MM),
    anchor: centerline[middleIndex + 1],
    end: centerline[centerline.length - 1],
  };
}

function traceArmCenterline(track: CrownTrack, startDegrees: number, endDegrees: number): Point[] {
  return traceCrownEdge(track, startDegrees, endDegrees, () => ARM_OUTSET_MM);
}

function getTaperedWidth(fraction: number): number {
  return interpolateNumber(SHOULDER_WIDTH_MM, TIP_WIDTH_MM, fraction);
}

export function createRetentiveArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(traceArmCenterline(track, startDegrees, RETENTIVE_END_DEGREES), getTaperedWidth);
}

export function createWireArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(
    traceArmCenterline(track, startDegrees, RETENTIVE_END_DEGREES),
    () => WIRE_WIDTH_MM,
  );
}

/** Runs along the face opposite `track.face`. */
export function createReciprocalArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(
    traceArmCenterline(track, -startDegrees, -RECIPROCAL_END_DEGREES),
    () => RECIPROCAL_WIDTH_MM,
  );
}

/** Braces the face opposite `track.face`, and tapers only after it has rounded the tooth. */
export function createRingArm(track: CrownTrack, startDegrees: number): ClaspArm {
  return createArm(traceArmCenterline(track, -startDegrees, -RING_END_DEGREES), (fraction) =>
    interpolateNumber(RECIPROCAL_WIDTH_MM, TIP_WIDTH_MM, fraction ** 3),
  );
}

/** Where a bar clasp starts. Without meshwork there, it starts at the proximal plate. */
interface BarOrigin {
  readonly half: ToothHalf;
  readonly hasMeshwork: boolean;
}

/** Loops from the saddle over the gingiva, and meets the crown at a right angle. */
function createApproachArm(tipTrack: CrownTrack, degrees: number, origin: BarOrigin): ClaspArm {
  const { arch, position } = tipTrack;
  const saddleTooth = getToothFrame(arch, findNeighborPosition(position, origin.half) ?? position);
  const arcLength = getProximalArcLength(
    arch,
    position,
    origin.half,
    saddleTooth.width * BAR_ORIGIN_FRACTION,
  );
  const start = origin.hasMeshwork
    ? getArchPoint(arch, arcLength, getMeshworkHalfWidth(arch, arcLength))
    : getCrownEdgePoint({ ...tipTrack, half: origin.half }, 20, SHOULDER_WIDTH_MM / 2);
  const end = getCrownEdgePoint(tipTrack, degrees, 0);
  const { buccalAxis } = getToothFrame(arch, position);
  const approach = {
    x: end.x + buccalAxis.x * BAR_LOOP_DEPTH_MM,
    y: end.y + buccalAxis.y * BAR_LOOP_DEPTH_MM,
  };
  const departure = getBuccalPoint(arch, arcLength, BAR_LOOP_DEPTH_MM);
  const apex = getBuccalPoint(
    arch,
    getProximalArcLength(arch, position, origin.half, -1),
    BAR_LOOP_DEPTH_MM,
  );
  const controlPoints = [start, departure, apex, approach, end];
  return createArm(
    divideRange(0, 1, 12).map((t) => evaluateBezier(controlPoints, t)),
    (fraction) => interpolateNumber(BAR_START_WIDTH_MM, BAR_END_WIDTH_MM, fraction),
  );
}

export function createIBarArms(tipTrack: CrownTrack, origin: BarOrigin): ClaspArm[] {
  return [createApproachArm(tipTrack, I_BAR_TIP_DEGREES, origin)];
}

export function createTBarArms(tipTrack: CrownTrack, origin: BarOrigin): ClaspArm[] {
  const terminal = createArm(
    traceArmCenterline(tipTrack, T_BAR_HEEL_DEGREES, T_BAR_TIP_DEGREES),
    (fraction) => getTaperedWidth((1 + fraction) / 2),
  );
  return [createApproachArm(tipTrack, T_BAR_JUNCTION_DEGREES, origin), terminal];
}
