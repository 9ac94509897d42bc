import {
  formatToothNumber,
  getQuadrantIndex,
  getSide,
  getToothFrame,
  type Arch,
  type Notation,
  type Point,
  type Side,
} from '../../../domain';
import type { ColorName } from '../../../ui/tokens';
import { getBuccalPoint } from '../anatomy/toothRow';
import { formatPolyline } from '../geometry/paths';
import { createCenteredBox, getBoxCenter, type Box } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import type { Shape, TextShape } from '../shapes';

const NUMBER_FONT_SIZE_MM = 3;
const NUMBER_WIDTH_MM = 4;
const NUMBER_HEIGHT_MM = 3;
/** From the buccal margin of the teeth to the number's centre: beyond the reach of a bar clasp. */
const NUMBER_DISTANCE_MM = 6.6;

const PALMER_BRACKET_HALF_SIZE_MM = 1.65;

const SIDE_LABEL_SIZE_MM = 3.4;
const SIDE_LABEL_X_MM = 38.5;
const SIDE_LABEL_Y_MM = 8.5;

/** react-native-svg does not implement `dominantBaseline`. */
const BASELINE_OFFSET_EM = 0.36;

export function drawCenteredText(
  text: string,
  center: Point,
  style: Pick<TextShape, 'fontSize' | 'fontWeight' | 'fill'>,
): TextShape {
  return { text, x: center.x, y: center.y + style.fontSize * BASELINE_OFFSET_EM, ...style };
}

export function getToothNumberBox(arch: Arch, position: number): Box {
  const center = getBuccalPoint(arch, getToothFrame(arch, position).arcLength, NUMBER_DISTANCE_MM);
  return createCenteredBox(center, NUMBER_WIDTH_MM, NUMBER_HEIGHT_MM);
}

export function getSideLabelBox(arch: Arch, side: Side): Box {
  const center = {
    x: side === 'right' ? -SIDE_LABEL_X_MM : SIDE_LABEL_X_MM,
    y: arch === 'maxillary' ? -SIDE_LABEL_Y_MM : SIDE_LABEL_Y_MM,
  };
  return createCenteredBox(center, SIDE_LABEL_SIZE_MM, SIDE_LABEL_SIZE_MM);
}

/** The bracket's vertical line stands for the midline and its horizontal line for the bite. */
function formatPalmerBracket(arch: Arch, position: number, { x, y }: Point): string {
  const midlineOffset = PALMER_BRACKET_HALF_SIZE_MM * (getSide(position) === 'right' ? 1 : -1);
  const occlusalOffset = PALMER_BRACKET_HALF_SIZE_MM * (arch === 'maxillary' ? 1 : -1);
  return formatPolyline([
    { x: x - midlineOffset * 0.8, y: y + occlusalOffset },
    { x: x + midlineOffset, y: y + occlusalOffset },
    { x: x + midlineOffset, y: y - occlusalOffset * 0.8 },
  ]);
}

export const drawToothNumber = memoizeByArguments(
  (
    arch: Arch,
    position: number,
    notation: Notation,
    color: ColorName,
    fontWeight: TextShape['fontWeight'],
  ): readonly Shape[] => {
    const center = getBoxCenter(getToothNumberBox(arch, position));
    const style = { fontSize: NUMBER_FONT_SIZE_MM, fontWeight, fill: color };
    if (notation !== 'Palmer') {
      return [drawCenteredText(formatToothNumber(arch, position, notation), center, style)];
    }
    return [
      drawCenteredText(String(getQuadrantIndex(position) + 1), center, style),
      { path: formatPalmerBracket(arch, position, center), stroke: color, strokeWidth: 0.26 },
    ];
  },
);

export const drawSideLabels = memoizeByArguments((arch: Arch): readonly Shape[] => {
  const style = {
    fontSize: SIDE_LABEL_SIZE_MM,
    fontWeight: 'bold',
    fill: 'textSecondary',
  } as const;
  return [
    drawCenteredText('R', getBoxCenter(getSideLabelBox(arch, 'right')), style),
    drawCenteredText('L', getBoxCenter(getSideLabelBox(arch, 'left')), style),
  ];
});
