import { getToothFrame, type Arch, type Point } from '../../domain';
import { listCrownPoints } from './anatomy/crowns';
import { createCenteredBox, getBoundingBox, getBoxCenter, type Box } from './geometry/points';

const CHART_WIDTH_MM = 86;
const CHART_HEIGHT_MM = 73;
export const CHART_ASPECT_RATIO = CHART_WIDTH_MM / CHART_HEIGHT_MM;

const UNLABELLED_WIDTH_MM = 79;
const UNLABELLED_HEIGHT_MM = UNLABELLED_WIDTH_MM / CHART_ASPECT_RATIO;

/** Wide enough for the approach arm of a bar clasp. */
const CLOSE_UP_MARGIN_MM = 5;

/** The whole arch with its tooth numbers. */
export const LABELLED_VIEW_BOXES: Record<Arch, Box> = {
  maxillary: createCenteredBox({ x: 0, y: 22.5 }, CHART_WIDTH_MM, CHART_HEIGHT_MM),
  mandibular: createCenteredBox({ x: 0, y: -23 }, CHART_WIDTH_MM, CHART_HEIGHT_MM),
};

export const UNLABELLED_VIEW_BOXES: Record<Arch, Box> = {
  maxillary: createCenteredBox({ x: 0, y: 24.5 }, UNLABELLED_WIDTH_MM, UNLABELLED_HEIGHT_MM),
  mandibular: createCenteredBox({ x: 0, y: -25 }, UNLABELLED_WIDTH_MM, UNLABELLED_HEIGHT_MM),
};

/** Frames the teeth at `positions` with their clasps. `aspectRatio` is width over height. */
export function getCloseUpViewBox(arch: Arch, positions: readonly number[], aspectRatio = 1): Box {
  const crownPoints = positions.flatMap((position) => listCrownPoints(arch, position));
  const bounds = getBoundingBox(crownPoints, CLOSE_UP_MARGIN_MM);
  const width = Math.max(bounds.width, bounds.height * aspectRatio);
  return createCenteredBox(getBoxCenter(bounds), width, width / aspectRatio);
}

/** Returns the points per millimetre of a labelled chart that is `viewWidth` points wide. */
export function getViewScale(viewWidth: number): number {
  return viewWidth / CHART_WIDTH_MM;
}

export function convertToViewPoint(arch: Arch, chartPoint: Point, viewWidth: number): Point {
  const origin = LABELLED_VIEW_BOXES[arch];
  const scale = getViewScale(viewWidth);
  return { x: (chartPoint.x - origin.x) * scale, y: (chartPoint.y - origin.y) * scale };
}

export function convertToChartPoint(arch: Arch, viewPoint: Point, viewWidth: number): Point {
  const origin = LABELLED_VIEW_BOXES[arch];
  const scale = getViewScale(viewWidth);
  return { x: origin.x + viewPoint.x / scale, y: origin.y + viewPoint.y / scale };
}

export function getToothViewPoint(arch: Arch, position: number, viewWidth: number): Point {
  return convertToViewPoint(arch, getToothFrame(arch, position).center, viewWidth);
}
