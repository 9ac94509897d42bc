import { createCorner, type Vertex } from '../../geometry/outlines';
import {
  extendJunctions,
  traceGingivalBorder,
  traceWindow,
  type ConnectorOutline,
} from './gingivalBorder';
import type { Junction } from './junctions';

const ARCH = 'maxillary';

/** On a side without a junction behind the first molar, the plate ends beside the second molar. */
const MIN_REACH_MM = 43;
const EXTENSION = { start: 54, end: 54 };

/** The posterior edge crosses the midline at a right angle, in front of the soft palate. */
const POSTERIOR_EDGE_Y_MM = 42.6;
const POSTERIOR_EDGE_HALF_LENGTH_MM = 12.5;
const POSTERIOR_STRAP_WIDTH_MM = 6;

/** Flattens the anterior strap, so that it lies behind the first rugae. */
const ANTERIOR_RECESS_MM = 2.6;
/** A window whose middle is further from the midline runs along a lateral strap. */
const MAX_ANTERIOR_WINDOW_OFFSET_MM = 8;
const MAX_ANTERIOR_WINDOW_LENGTH_MM = 48;

const OPENING_RADIUS_MM = 8;

interface OpeningEdge {
  readonly y: number;
  readonly halfWidth: number;
  /** Applies where a saddle covers `saddleArcLengths`, since it widens the lateral strap. */
  readonly saddleHalfWidth: number;
  readonly saddleArcLengths: readonly number[];
}

const ANTERIOR_OPENING_EDGE: OpeningEdge = {
  y: 16.5,
  halfWidth: 6.6,
  saddleHalfWidth: 10.5,
  saddleArcLengths: [24, 35],
};
const POSTERIOR_OPENING_EDGE: OpeningEdge = {
  y: POSTERIOR_EDGE_Y_MM - POSTERIOR_STRAP_WIDTH_MM,
  halfWidth: 12,
  saddleHalfWidth: 15,
  saddleArcLengths: [38, 53],
};

function isAnteriorWindow(start: number, end: number): boolean {
  return (
    Math.abs(start + end) / 2 < MAX_ANTERIOR_WINDOW_OFFSET_MM &&
    end - start < MAX_ANTERIOR_WINDOW_LENGTH_MM
  );
}

function tracePalatalPlate(
  junctions: readonly Junction[],
  anteriorRecessMm: number,
): ConnectorOutline {
  const allJunctions = extendJunctions(junctions, MIN_REACH_MM, EXTENSION);
  const border = traceGingivalBorder(ARCH, allJunctions, (previous, next) =>
    traceWindow(
      ARCH,
      previous.end,
      next.start,
      isAnteriorWindow(previous.end, next.start) ? anteriorRecessMm : 0,
    ),
  );
  return {
    outline: [
      ...border,
      { x: POSTERIOR_EDGE_HALF_LENGTH_MM, y: POSTERIOR_EDGE_Y_MM },
      { x: -POSTERIOR_EDGE_HALF_LENGTH_MM, y: POSTERIOR_EDGE_Y_MM },
    ],
    anchor: { x: 0, y: POSTERIOR_EDGE_Y_MM - POSTERIOR_STRAP_WIDTH_MM / 2 },
  };
}

/** `sideSign` is -1 on the patient's right and 1 on the left. */
function createOpeningCorner(
  junctions: readonly Junction[],
  edge: OpeningEdge,
  sideSign: number,
): Vertex {
  const arcLengths = edge.saddleArcLengths.map((arcLength) => arcLength * sideSign);
  const isBesideSaddle = junctions.some(({ start, end }) =>
    arcLengths.every((arcLength) => start <= arcLength && arcLength <= end),
  );
  const halfWidth = isBesideSaddle ? edge.saddleHalfWidth : edge.halfWidth;
  return createCorner({ x: sideSign * halfWidth, y: edge.y }, OPENING_RADIUS_MM);
}

export function traceFullPalate(junctions: readonly Junction[]): ConnectorOutline {
  return tracePalatalPlate(junctions, 0);
}

export function traceAnteriorPosteriorStrap(junctions: readonly Junction[]): ConnectorOutline {
  return {
    ...tracePalatalPlate(junctions, ANTERIOR_RECESS_MM),
    opening: [
      createOpeningCorner(junctions, ANTERIOR_OPENING_EDGE, -1),
      createOpeningCorner(junctions, ANTERIOR_OPENING_EDGE, 1),
      createOpeningCorner(junctions, POSTERIOR_OPENING_EDGE, 1),
      createOpeningCorner(junctions, POSTERIOR_OPENING_EDGE, -1),
    ],
  };
}
