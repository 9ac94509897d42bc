import { clamp } from 'es-toolkit/math';

import type { Point } from '../../../../domain';
import type { Vertex } from '../../geometry/outlines';
import { getDistance, interpolateNumber, interpolatePoint } from '../../geometry/points';
import {
  extendJunctions,
  getBorderPoint,
  getFreeEdgeArcLength,
  traceGingivalBorder,
  traceWindow,
  type ConnectorOutline,
} from './gingivalBorder';
import type { Junction } from './junctions';

const ARCH = 'maxillary';

/** On a side without a junction behind the canine, the strap ends beside the first molar. */
const MIN_REACH_MM = 26;
const EXTENSION = { start: 33, end: 45 };

const MIN_WIDTH_MM = 11;
const MIN_POSTERIOR_EDGE_Y_MM = 24;
/** Each edge converges by up to this much where it leaves a long saddle. */
const MAX_NARROWING_MM = 1.2;
/** The strap has its full width at this fraction of its half-length from the midline. */
const SHOULDER_FRACTION = 0.66;
const ANTERIOR_SHOULDER_DEPTH_MM = 2.6;
/** In front of this arc length the palate is too narrow for the strap to flare forward. */
const MIN_FLARE_ARC_LENGTH_MM = 28;

/** A shorter gap across the midline is a window between two anterior junctions. */
const MIN_CROSSING_LENGTH_MM = 26;
const WINDOW_RECESS_MM = 3.5;

/** Each edge curves in by this share of the width that the strap has to spare at the midline. */
const WAIST_FRACTION = 0.4;

const MAX_WAIST_PER_LENGTH = 0.18;
/** A shoulder moves this share of the way to the waist's level, which smooths an oblique edge. */
const SHOULDER_LEVELLING_FRACTION = 0.4;
const ANCHOR_INSET_MM = 2.5;

/** Returns the point at which a free edge has flared enough to give the strap its width. */
function getShoulder(junction: Junction, edge: 'start' | 'end'): Point {
  const arcLength = getFreeEdgeArcLength(junction, edge);
  const { x, y } = getBorderPoint(ARCH, arcLength);
  const length = getFreeEdgeArcLength(junction, 'end') - getFreeEdgeArcLength(junction, 'start');
  const flare = Math.max((MIN_WIDTH_MM - length) / 2, -MAX_NARROWING_MM);
  const isPosteriorEdge = edge === (arcLength > 0 ? 'end' : 'start');
  if (isPosteriorEdge)
    return { x: x * SHOULDER_FRACTION, y: Math.max(y + flare, MIN_POSTERIOR_EDGE_Y_MM) };
  return Math.abs(arcLength) > MIN_FLARE_ARC_LENGTH_MM
    ? { x: x * SHOULDER_FRACTION, y: y - flare }
    : getBorderPoint(ARCH, arcLength, ANTERIOR_SHOULDER_DEPTH_MM);
}

/** Returns a free edge between two shoulders. Its waist curves towards the edge at `oppositeY`. */
function traceFreeEdge(from: Point, to: Point, oppositeY: number): [Point, Point, Point] {
  const middle = interpolatePoint(from, to, 0.5);
  const spareWidth = Math.abs(oppositeY - middle.y) - MIN_WIDTH_MM;
  const depth = clamp(spareWidth * WAIST_FRACTION, 0, getDistance(from, to) * MAX_WAIST_PER_LENGTH);
  const waist = { x: middle.x, y: middle.y + Math.sign(oppositeY - middle.y) * depth };
  const levelShoulder = ({ x, y }: Point): Point => ({
    x,
    y: interpolateNumber(y, waist.y, SHOULDER_LEVELLING_FRACTION),
  });
  return [levelShoulder(from), waist, levelShoulder(to)];
}

function traceGap(previous: Junction, next: Junction, posteriorY: number): Vertex[] {
  const crossesPalate =
    previous.end < 0 && next.start > 0 && next.start - previous.end > MIN_CROSSING_LENGTH_MM;
  if (!crossesPalate) return traceWindow(ARCH, previous.end, next.start, WINDOW_RECESS_MM);
  return [
    getBorderPoint(ARCH, getFreeEdgeArcLength(previous, 'end')),
    ...traceFreeEdge(getShoulder(previous, 'end'), getShoulder(next, 'start'), posteriorY),
    getBorderPoint(ARCH, getFreeEdgeArcLength(next, 'start')),
  ];
}

export function tracePalatalStrap(junctions: readonly Junction[]): ConnectorOutline {
  const allJunctions = extendJunctions(junctions, MIN_REACH_MM, EXTENSION);
  const rightShoulder = getShoulder(allJunctions[0], 'start');
  const leftShoulder = getShoulder(allJunctions[allJunctions.length - 1], 'end');
  const posteriorY = (rightShoulder.y + leftShoulder.y) / 2;
  const border = traceGingivalBorder(ARCH, allJunctions, (previous, next) =>
    traceGap(previous, next, posteriorY),
  );
  const anteriorMiddle = border.reduce((nearest, vertex) =>
    Math.abs(vertex.x) < Math.abs(nearest.x) ? vertex : nearest,
  );
  const posteriorEdge = traceFreeEdge(leftShoulder, rightShoulder, anteriorMiddle.y);
  const [, waist] = posteriorEdge;
  return {
    outline: [...border, ...posteriorEdge],
    anchor: { x: waist.x, y: waist.y - ANCHOR_INSET_MM },
  };
}
