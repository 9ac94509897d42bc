import { clamp } from 'es-toolkit/math';

import type { Point } from '../../../../domain';
import { createCorner, type Outline, type Vertex } from '../../geometry/outlines';
import { interpolatePoint } from '../../geometry/points';
import {
  BASE_SPREAD_MM,
  extendJunctions,
  getBorderPoint,
  traceGingivalBorder,
  traceWindow,
} from './gingivalBorder';
import type { Junction } from './junctions';

export interface ConnectorOutline {
  readonly outline: Outline;
  readonly opening?: Outline;
  readonly anchor: Point;
}

const ARCH = 'maxillary';

/** Arc lengths to which each connector extends at least. */
const STRAP_POSTERIOR_LIMIT_MM = 42;
const FRAME_POSTERIOR_LIMIT_MM = 53;
const FULL_PALATE_POSTERIOR_LIMIT_MM = 55;

const MIN_STRAP_SIDE_LENGTH_MM = 12;
const MIN_STRAP_WIDTH_MM = 9.5;
const STRAP_RECESS_MM = 5;
const STRAP_ANTERIOR_DEPTH_MM = 6;
const MAX_STRAP_BOW_MM = 6;

const ANTERIOR_STRAP_RECESS_MM = 2.4;
const POSTERIOR_STRAP_WIDTH_MM = 6;
const POSTERIOR_BOW_MM = 1.5;
const OPENING_ANTERIOR_Y_MM = 16.5;
const OPENING_RADIUS_MM = 8;

/** Half-widths of the opening. It is wider where a saddle adds to the lateral strap's width. */
const OPENING_CORNERS = {
  anterior: { halfWidth: 7, saddleHalfWidth: 9.5, saddleArcLengths: [24, 35] },
  posterior: { halfWidth: 12.5, saddleHalfWidth: 15, saddleArcLengths: [38, 53] },
};

const ANCHOR_INSET_MM = 3;

/** Returns the edge from the last junction to the first, bowed forward by `getBow(chordY)`. */
function tracePosteriorEdge(
  junctions: readonly Junction[],
  getBow: (chordY: number) => number,
): { vertices: Vertex[]; middle: Point } {
  const left = getBorderPoint(ARCH, junctions[junctions.length - 1].end + BASE_SPREAD_MM, 0.5);
  const right = getBorderPoint(ARCH, junctions[0].start - BASE_SPREAD_MM, 0.5);
  const bow = getBow((left.y + right.y) / 2);
  const [leftControl, rightControl] = [0.28, 0.72].map((fraction) => {
    const { x, y } = interpolatePoint(left, right, fraction);
    return { x, y: y - bow };
  });
  return {
    vertices: [left, leftControl, rightControl, right],
    middle: interpolatePoint(leftControl, rightControl, 0.5),
  };
}

function getAnchor(posteriorMiddle: Point): Point {
  return { x: posteriorMiddle.x, y: posteriorMiddle.y - ANCHOR_INSET_MM };
}

/** Gives one end of a strap its minimum width. `sideSign` is the sign of that side's arc lengths. */
function extendStrapSide(junctions: readonly Junction[], sideSign: number): Junction[] {
  const distances = junctions.flatMap(({ start, end }) => [start * sideSign, end * sideSign]);
  const anterior = Math.min(...distances);
  const posterior = Math.max(...distances);
  const shortfall =
    junctions.length === 0 ? 0 : Math.max(MIN_STRAP_SIDE_LENGTH_MM - (posterior - anterior), 0);
  const posteriorLimit = Math.max(posterior + shortfall * 0.25, STRAP_POSTERIOR_LIMIT_MM);
  const anteriorLimit = posteriorLimit - MIN_STRAP_SIDE_LENGTH_MM;
  return sideSign > 0
    ? extendJunctions(junctions, anteriorLimit, posteriorLimit)
    : extendJunctions(junctions, -posteriorLimit, -anteriorLimit);
}

function traceStrapGap(start: number, end: number): Vertex[] {
  const crossesPalate = start < 0 && end > 0 && end - start > 30;
  if (!crossesPalate) return traceWindow(ARCH, start, end, STRAP_RECESS_MM);
  return [
    getBorderPoint(ARCH, start + BASE_SPREAD_MM, 0.5),
    getBorderPoint(ARCH, start + BASE_SPREAD_MM, STRAP_ANTERIOR_DEPTH_MM),
    getBorderPoint(ARCH, end - BASE_SPREAD_MM, STRAP_ANTERIOR_DEPTH_MM),
    getBorderPoint(ARCH, end - BASE_SPREAD_MM, 0.5),
  ];
}

export function tracePalatalStrap(junctions: readonly Junction[]): ConnectorOutline {
  const allJunctions = [
    ...new Set([
      ...extendStrapSide(
        junctions.filter(({ start }) => start < 0),
        -1,
      ),
      ...extendStrapSide(
        junctions.filter(({ end }) => end > 0),
        1,
      ),
    ]),
  ];
  const border = traceGingivalBorder(allJunctions, traceStrapGap);
  const crossingIndex = border.findIndex(({ x }) => x > 0);
  const anteriorY = (border[crossingIndex - 1].y + border[crossingIndex].y) / 2;
  const { vertices, middle } = tracePosteriorEdge(allJunctions, (chordY) =>
    clamp((chordY - anteriorY - MIN_STRAP_WIDTH_MM) / 2, 0, MAX_STRAP_BOW_MM),
  );
  return { outline: [...border, ...vertices], anchor: getAnchor(middle) };
}

function tracePalatalPlate(
  junctions: readonly Junction[],
  posteriorLimit: number,
  anteriorRecess: number,
): ConnectorOutline {
  const allJunctions = extendJunctions(junctions, -posteriorLimit, posteriorLimit);
  const border = traceGingivalBorder(allJunctions, (start, end) =>
    traceWindow(ARCH, start, end, Math.abs(start + end) < 16 ? anteriorRecess : 0),
  );
  const { vertices, middle } = tracePosteriorEdge(allJunctions, () => POSTERIOR_BOW_MM);
  return { outline: [...border, ...vertices], anchor: getAnchor(middle) };
}

export function traceFullPalate(junctions: readonly Junction[]): ConnectorOutline {
  return tracePalatalPlate(junctions, FULL_PALATE_POSTERIOR_LIMIT_MM, 0);
}

export function traceAnteriorPosteriorStrap(junctions: readonly Junction[]): ConnectorOutline {
  const frame = tracePalatalPlate(junctions, FRAME_POSTERIOR_LIMIT_MM, ANTERIOR_STRAP_RECESS_MM);
  const posteriorY = frame.anchor.y + ANCHOR_INSET_MM - POSTERIOR_STRAP_WIDTH_MM;

  function createOpeningCorner(end: keyof typeof OPENING_CORNERS, sideSign: number): Vertex {
    const { halfWidth, saddleHalfWidth, saddleArcLengths } = OPENING_CORNERS[end];
    const isBesideSaddle = junctions.some((junction) =>
      saddleArcLengths.every(
        (distance) => junction.start <= distance * sideSign && distance * sideSign <= junction.end,
      ),
    );
    const x = sideSign * (isBesideSaddle ? saddleHalfWidth : halfWidth);
    return createCorner(
      { x, y: end === 'anterior' ? OPENING_ANTERIOR_Y_MM : posteriorY },
      OPENING_RADIUS_MM,
    );
  }

  return {
    ...frame,
    opening: [
      createOpeningCorner('anterior', -1),
      createOpeningCorner('anterior', 1),
      createOpeningCorner('posterior', 1),
      createOpeningCorner('posterior', -1),
    ],
  };
}
