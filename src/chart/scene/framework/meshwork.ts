import { clamp } from 'es-toolkit/math';

import {
  filterComponents,
  getArchPoint,
  getFacingHalf,
  type Arch,
  type Point,
} from '../../../domain';
import {
  getArcRange,
  getBuccalPoint,
  getLingualPoint,
  getRowHalfDepth,
  sampleArcLengths,
  type ArcRange,
} from '../anatomy/toothRow';
import { createCorner, formatOutline, type Outline } from '../geometry/outlines';
import { formatOpenSpline } from '../geometry/paths';
import { divideRange } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import { isSurfaceDetached, type FrameworkContext } from './context';
import { formatCasting, type FrameworkPart, type PartGeometry } from './parts';

const SADDLE_INSET_MM = 0.6;
/** Metal that extends this far past a tooth overlaps the saddle beside it. */
export const SADDLE_OVERLAP_MM = SADDLE_INSET_MM + 0.2;
const DETACHED_INSET_MM = 2.6;
const MAX_INSET_FRACTION = 0.28;

const LATTICE_PITCH_MM = 2.9;
const LATTICE_BAR_WIDTH_MM = 0.8;
const HOLE_RADIUS_MM = 0.8;
const CORNER_RADIUS_MM = 1.4;

const BUCCAL_FLANGE_WIDTH_MM = 2.7;
const LINGUAL_FLANGE_WIDTH_MM = 1;
const FLANGE_RADIUS_MM = 3;

export function getMeshworkHalfWidth(arch: Arch, arcLength: number): number {
  return clamp(getRowHalfDepth(arch, arcLength) * 0.76, 2.9, 3.7);
}

/** Returns the extent of the metal over the ridge at the consecutive `positions`. */
export function getSaddleRange(context: FrameworkContext, positions: readonly number[]): ArcRange {
  const { start, end } = getArcRange(context.arch, positions);
  const getInset = (neighborPosition: number): number =>
    isSurfaceDetached(context, neighborPosition, getFacingHalf(neighborPosition, positions[0]))
      ? Math.min(DETACHED_INSET_MM, (end - start) * MAX_INSET_FRACTION)
      : SADDLE_INSET_MM;
  return {
    start: start + getInset(positions[0] - 1),
    end: end - getInset(positions[0] + positions.length),
  };
}

/** Outlines a strip along the arch. `getEdgePoint` takes 1 for the buccal edge and -1 for the lingual. */
function traceArchStrip(
  arcLengths: readonly number[],
  cornerRadius: number,
  getEdgePoint: (arcLength: number, edgeSign: number) => Point,
): Outline {
  const traceEdge = (edgeSign: number): Point[] =>
    arcLengths.map((arcLength, index) => {
      const isCorner = index === 0 || index === arcLengths.length - 1;
      const point = getEdgePoint(arcLength, edgeSign);
      return isCorner ? createCorner(point, cornerRadius) : point;
    });
  return [...traceEdge(1), ...traceEdge(-1).reverse()];
}

/** Returns the buccal and the lingual hole between the crossbars centred at `start` and `end`. */
function traceHoleRow(arch: Arch, start: number, end: number): Outline[] {
  const margin = LATTICE_BAR_WIDTH_MM / 2;
  return [1, -1].map((columnSign) =>
    traceArchStrip([start + margin, end - margin], HOLE_RADIUS_MM, (arcLength, edgeSign) => {
      const outerOffset = getMeshworkHalfWidth(arch, arcLength) - LATTICE_BAR_WIDTH_MM;
      return getArchPoint(arch, arcLength, columnSign * (edgeSign > 0 ? outerOffset : margin));
    }),
  );
}

function traceAcrylicBase(arch: Arch, start: number, end: number): Outline {
  return traceArchStrip(sampleArcLengths(start, end), FLANGE_RADIUS_MM, (arcLength, edgeSign) =>
    edgeSign > 0
      ? getBuccalPoint(arch, arcLength, BUCCAL_FLANGE_WIDTH_MM)
      : getLingualPoint(arch, arcLength, LINGUAL_FLANGE_WIDTH_MM),
  );
}

const getMeshworkGeometry = memoizeByArguments(
  (arch: Arch, start: number, end: number): PartGeometry => {
    const getEdgePoint = (arcLength: number, edgeSign: number): Point =>
      getArchPoint(arch, arcLength, edgeSign * getMeshworkHalfWidth(arch, arcLength));
    const rowCount = Math.max(
      1,
      Math.round((end - start - LATTICE_BAR_WIDTH_MM) / LATTICE_PITCH_MM),
    );
    const crossbars = divideRange(
      start + LATTICE_BAR_WIDTH_MM / 2,
      end - LATTICE_BAR_WIDTH_MM / 2,
      rowCount,
    );
    const holes = crossbars
      .slice(1)
      .flatMap((rowEnd, index) => traceHoleRow(arch, crossbars[index], rowEnd));
    const outline = traceArchStrip(
      divideRange(start, end, rowCount),
      CORNER_RADIUS_MM,
      getEdgePoint,
    );
    const finishLine = divideRange(
      start + LATTICE_BAR_WIDTH_MM,
      end - LATTICE_BAR_WIDTH_MM,
      rowCount,
    );
    return {
      outlines: [outline],
      anchor: getArchPoint(arch, crossbars[Math.floor(crossbars.length / 2)], 0),
      paths: {
        acrylicBase: formatOutline(traceAcrylicBase(arch, start, end)),
        casting: formatCasting([outline], holes),
        finishLine: formatOpenSpline(finishLine.map((arcLength) => getEdgePoint(arcLength, -1))),
      },
    };
  },
);

export function buildMeshworkParts(context: FrameworkContext): FrameworkPart[] {
  return filterComponents(context.components, 'meshwork').map((component) => {
    const positions = component.toothPositions;
    const { start, end } = getSaddleRange(context, positions);
    return {
      component,
      position: positions[Math.floor(positions.length / 2)],
      geometry: getMeshworkGeometry(context.arch, start, end),
    };
  });
}
