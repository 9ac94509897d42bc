import {
  createRibbon,
  divideRange,
  evaluateBezier,
  formatCircle,
  formatClosedSpline,
  formatOpenSpline,
  formatOutline,
  formatPolyline,
  interpolateNumber,
  mergePaths,
  type Box,
  type Shape,
} from '../../../chart/scene';
import type { Point } from '../../../domain';
import type { ColorName } from '../../../ui/tokens';
import { createPoints, type Transform } from './coordinates';
import type { ToothProfile } from './toothProfiles';

const TOOTH_STROKE = { stroke: 'toothOutline', strokeWidth: 0.24 } as const;
export const TISSUE_STYLE = { fill: 'gingiva', stroke: 'acrylicBase', strokeWidth: 0.24 } as const;

const LABEL_FONT_SIZE_MM = 2.7;
const ARM_SEGMENT_COUNT = 10;
const MARROW_SPACING_MM = 2.1;

export function drawRoot({ root }: ToothProfile, transform: Transform): Shape {
  return {
    path: formatClosedSpline(createPoints(root, transform)),
    fill: 'toothRoot',
    ...TOOTH_STROKE,
  };
}

export function drawCrown({ crown, grooves }: ToothProfile, transform: Transform): Shape[] {
  const groovePaths = grooves.map((groove) => formatOpenSpline(createPoints(groove, transform)));
  return [
    {
      path: formatClosedSpline(createPoints(crown, transform)),
      fill: 'enamelGradient',
      ...TOOTH_STROKE,
    },
    ...mergePaths(groovePaths, { ...TOOTH_STROKE, strokeOpacity: 0.6 }),
  ];
}

/** Textures `box` as cancellous bone. Sines of the grid coordinates make the spacing irregular. */
export function drawMarrowSpaces({ x, y, width, height }: Box): Shape[] {
  const columns = divideRange(x, x + width, Math.round(width / MARROW_SPACING_MM));
  const rows = divideRange(y, y + height, Math.round(height / MARROW_SPACING_MM));
  const paths = columns.flatMap((columnX) =>
    rows.map((rowY) => {
      const phase = columnX * 12.9 + rowY * rowY * 7.3;
      const center = { x: columnX + 0.7 * Math.sin(phase), y: rowY + 0.7 * Math.sin(phase * 2.7) };
      return formatCircle(center, 0.32 + 0.14 * Math.sin(phase * 5.1));
    }),
  );
  return mergePaths(paths, { fill: 'toothOutline', fillOpacity: 0.3 });
}

/** Strokes all parts before it fills them, as the chart does, so that they form one casting. */
export function drawCasting(paths: readonly string[]): Shape[] {
  return [
    ...mergePaths(paths, { stroke: 'metalOutline', strokeWidth: 0.48 }),
    ...paths.map((path): Shape => ({ path, fill: 'metalGradient' })),
  ];
}

export function drawRest(path: string): Shape {
  return { path, fill: 'rest', stroke: 'metalOutline', strokeWidth: 0.24 };
}

export function drawWire(path: string): Shape {
  return { path, fill: 'wroughtWire', stroke: 'metalOutline', strokeWidth: 0.16 };
}

/** Outlines a Bézier curve whose width changes linearly from `startWidth` to `endWidth`. */
export function formatArm(
  controlPoints: readonly Point[],
  startWidth: number,
  endWidth: number,
): string {
  const centerline = divideRange(0, 1, ARM_SEGMENT_COUNT).map((fraction) =>
    evaluateBezier(controlPoints, fraction),
  );
  return formatOutline(
    createRibbon(centerline, (fraction) => interpolateNumber(startWidth, endWidth, fraction)),
  );
}

/** `x` is the centre of the text and `y` its baseline. */
export function drawLabel(text: string, { x, y }: Point, fill: ColorName = 'textSecondary'): Shape {
  return { text, x, y, fontSize: LABEL_FONT_SIZE_MM, fontWeight: 'semibold', fill };
}

/** Draws a label with a leader that runs from below the text to `target`. */
export function drawCallout(
  text: string,
  origin: Point,
  target: Point,
  color: ColorName = 'textSecondary',
): Shape[] {
  const leader = formatPolyline([{ x: origin.x, y: origin.y + 1.1 }, target]);
  return [{ path: leader, stroke: color, strokeWidth: 0.2 }, drawLabel(text, origin, color)];
}
