import { sum } from 'es-toolkit/math';

import { getQuadrantIndex, getSide, TOOTH_POSITIONS, type Arch } from './teeth';

/**
 * A point in millimetres. The origin is the midline of the tooth row, +x is the patient's left and
 * +y is down on the chart: the maxillary arch extends to +y and the mandibular arch to -y.
 */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A crown's size and local axes. */
interface ToothFrame {
  /** Signed arc length from the midline to the crown's centre; negative on the patient's right. */
  readonly arcLength: number;
  readonly center: Point;
  /** Unit vector. */
  readonly distalAxis: Point;
  /** Unit vector. */
  readonly buccalAxis: Point;
  /** Mesiodistal size. */
  readonly width: number;
  /** Buccolingual size. */
  readonly depth: number;
}

interface ArchDimensions {
  /** Control points of a cubic Bézier for half an arch, from the midline towards +x and +y. */
  readonly curveX: readonly number[];
  readonly curveY: readonly number[];
  readonly crownWidths: readonly number[];
  readonly crownDepths: readonly number[];
}

const ARCH_DIMENSIONS: Record<Arch, ArchDimensions> = {
  maxillary: {
    curveX: [0, 20, 27, 29.5],
    curveY: [0, 0, 24, 62],
    crownWidths: [8.5, 6.5, 7.5, 7, 6.8, 10, 9, 8.5],
    crownDepths: [7, 6, 8, 9, 9, 11, 10.6, 10],
  },
  mandibular: {
    curveX: [0, 17, 24, 30.5],
    curveY: [0, 0, 24, 62],
    crownWidths: [5.4, 5.8, 6.9, 7, 7, 11, 10.3, 9.6],
    crownDepths: [5.8, 6.2, 7.5, 7.6, 8.2, 10.4, 10, 9.5],
  },
};

const SAMPLE_SPACING_MM = 0.25;
const MAX_ARC_LENGTH_MM = 90;

function evaluateBezier(values: readonly number[], t: number): number {
  const s = 1 - t;
  return (
    s * s * s * values[0] + 3 * s * t * (s * values[1] + t * values[2]) + t * t * t * values[3]
  );
}

function evaluateBezierDerivative(values: readonly number[], t: number): number {
  const s = 1 - t;
  return (
    3 * s * s * (values[1] - values[0]) +
    6 * s * t * (values[2] - values[1]) +
    3 * t * t * (values[3] - values[2])
  );
}

/** Returns the Bézier parameter at every `SAMPLE_SPACING_MM` of arc length (midpoint method). */
function sampleCurveParameters({ curveX, curveY }: ArchDimensions): number[] {
  const getParameterStep = (t: number): number =>
    SAMPLE_SPACING_MM /
    Math.hypot(evaluateBezierDerivative(curveX, t), evaluateBezierDerivative(curveY, t));
  const parameters = [0];
  for (let index = 0; index < MAX_ARC_LENGTH_MM / SAMPLE_SPACING_MM; index++) {
    const t = parameters[index];
    parameters.push(t + getParameterStep(t + getParameterStep(t) / 2));
  }
  return parameters;
}

const CURVE_PARAMETERS: Record<Arch, number[]> = {
  maxillary: sampleCurveParameters(ARCH_DIMENSIONS.maxillary),
  mandibular: sampleCurveParameters(ARCH_DIMENSIONS.mandibular),
};

function getCurveParameter(arch: Arch, distanceMm: number): number {
  const parameters = CURVE_PARAMETERS[arch];
  const sampleOffset = distanceMm / SAMPLE_SPACING_MM;
  const index = Math.min(Math.floor(sampleOffset), parameters.length - 2);
  return parameters[index] + (parameters[index + 1] - parameters[index]) * (sampleOffset - index);
}

/**
 * Converts arch coordinates to a point. `arcLength` runs along the tooth row from the midline and is
 * negative on the patient's right. `buccalOffset` is negative on the lingual side.
 */
export function getArchPoint(arch: Arch, arcLength: number, buccalOffset: number): Point {
  const { curveX, curveY } = ARCH_DIMENSIONS[arch];
  const t = getCurveParameter(arch, Math.abs(arcLength));
  const tangentX = evaluateBezierDerivative(curveX, t);
  const tangentY = evaluateBezierDerivative(curveY, t);
  const offsetScale = buccalOffset / Math.sqrt(tangentX * tangentX + tangentY * tangentY);
  const x = evaluateBezier(curveX, t) + tangentY * offsetScale;
  const y = evaluateBezier(curveY, t) - tangentX * offsetScale;
  return { x: arcLength < 0 ? -x : x, y: arch === 'maxillary' ? y : -y };
}

function getUnitVector(from: Point, to: Point): Point {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

function computeToothFrame(arch: Arch, position: number): ToothFrame {
  const { crownWidths, crownDepths } = ARCH_DIMENSIONS[arch];
  const quadrantIndex = getQuadrantIndex(position);
  const width = crownWidths[quadrantIndex];
  const mesialDistance = sum(crownWidths.slice(0, quadrantIndex));
  const distalSign = getSide(position) === 'right' ? -1 : 1;
  const arcLength = distalSign * (mesialDistance + width / 2);
  const center = getArchPoint(arch, arcLength, 0);
  const tangentStep = distalSign * SAMPLE_SPACING_MM;
  return {
    arcLength,
    center,
    distalAxis: getUnitVector(
      getArchPoint(arch, arcLength - tangentStep, 0),
      getArchPoint(arch, arcLength + tangentStep, 0),
    ),
    buccalAxis: getUnitVector(center, getArchPoint(arch, arcLength, 1)),
    width,
    depth: crownDepths[quadrantIndex],
  };
}

const TOOTH_FRAMES: Record<Arch, ToothFrame[]> = {
  maxillary: TOOTH_POSITIONS.map((position) => computeToothFrame('maxillary', position)),
  mandibular: TOOTH_POSITIONS.map((position) => computeToothFrame('mandibular', position)),
};

export function getToothFrame(arch: Arch, position: number): ToothFrame {
  return TOOTH_FRAMES[arch][position - 1];
}

/** Converts crown coordinates to a point. The crown spans -1..1 in `distal` and in `buccal`. */
export function getToothPoint(arch: Arch, position: number, distal: number, buccal: number): Point {
  const { center, distalAxis, buccalAxis, width, depth } = getToothFrame(arch, position);
  const distalMm = (distal * width) / 2;
  const buccalMm = (buccal * depth) / 2;
  return {
    x: center.x + distalAxis.x * distalMm + buccalAxis.x * buccalMm,
    y: center.y + distalAxis.y * distalMm + buccalAxis.y * buccalMm,
  };
}
