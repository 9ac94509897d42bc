import {
  getBoxCenter,
  getToothNumberBox,
  interpolatePoint,
  type Box,
} from '../../../../chart/scene';
import {
  findNeighborPosition,
  getSide,
  getToothType,
  type Arch,
  type Point,
} from '../../../../domain';

// Lengths are millimetres in chart coordinates.

const LABEL_COLUMN_WIDTH_MM = 25.5;
const VERTICAL_MARGIN_MM = 2.5;

/** `baselineOffset` is relative to the slot's `textOrigin`. */
export const LABEL_LINES = {
  title: { fontSize: 2.3, baselineOffset: -0.45 },
  detail: { fontSize: 2.05, baselineOffset: 2.15 },
} as const;

const LEADER_START_X_MM = 42.5;
const TEXT_X_MM = 43.7;

/** A leader bends this far inside the gap between two numbers, so that it clears their corners. */
const BEND_INSET_MM = 2.2;

/** The incisors' numbers are side by side, so a central incisor's leader runs in front of them. */
const CENTRAL_INCISOR_SLOT_Y_MM: Record<Arch, number> = { maxillary: -12, mandibular: 12 };
const CENTRAL_INCISOR_BEND_OFFSET_MM = 3;

/** From a third molar's number to its leader, towards the open end of the arch. */
const THIRD_MOLAR_GAP_OFFSET_MM: Record<Arch, number> = { maxillary: 4.5, mandibular: -4.5 };

export interface LabelSlot {
  /** The vertical centre of the label's two lines, at the edge that `textAnchor` names. */
  readonly textOrigin: Point;
  readonly textAnchor: 'start' | 'middle' | 'end';
  /** The leader's fixed points, starting at the label. */
  readonly waypoints: readonly Point[];
}

/** On the midline at the open end of the arch, where there is no tooth number. */
export const MAJOR_CONNECTOR_SLOTS: Record<Arch, LabelSlot> = {
  maxillary: { textOrigin: { x: 0, y: 54 }, textAnchor: 'middle', waypoints: [{ x: 0, y: 50.5 }] },
  mandibular: {
    textOrigin: { x: 0, y: -50 },
    textAnchor: 'middle',
    waypoints: [{ x: 0, y: -46.5 }],
  },
};

/** Extends the chart's view box by a label column on each side. */
export function getFigureViewBox({ x, y, width, height }: Box): Box {
  return {
    x: x - LABEL_COLUMN_WIDTH_MM,
    y: y - VERTICAL_MARGIN_MM,
    width: width + 2 * LABEL_COLUMN_WIDTH_MM,
    height: height + 2 * VERTICAL_MARGIN_MM,
  };
}

/** Returns the midpoint between a tooth's number and the next number distally. */
function getNumberGap(arch: Arch, position: number): Point {
  const center = getBoxCenter(getToothNumberBox(arch, position));
  const neighborPosition = findNeighborPosition(position, 'distal');
  if (neighborPosition === null) {
    return { x: center.x, y: center.y + THIRD_MOLAR_GAP_OFFSET_MM[arch] };
  }
  const neighborCenter = getBoxCenter(getToothNumberBox(arch, neighborPosition));
  return interpolatePoint(center, neighborCenter, 0.5);
}

function getOutwardSign(position: number): number {
  return getSide(position) === 'right' ? -1 : 1;
}

function listLeaderBends(arch: Arch, position: number): Point[] {
  const outwardSign = getOutwardSign(position);
  const gap = getNumberGap(arch, position);
  if (getToothType(position) !== 'centralIncisor') {
    return [{ x: gap.x - outwardSign * BEND_INSET_MM, y: gap.y }];
  }
  const outerBend = {
    x: gap.x + outwardSign * CENTRAL_INCISOR_BEND_OFFSET_MM,
    y: CENTRAL_INCISOR_SLOT_Y_MM[arch],
  };
  return [outerBend, gap];
}

/** A slot depends only on the tooth, so no combination of components can make two labels collide. */
export function getToothSlot(arch: Arch, position: number): LabelSlot {
  const outwardSign = getOutwardSign(position);
  const bends = listLeaderBends(arch, position);
  const { y } = bends[0];
  return {
    textOrigin: { x: outwardSign * TEXT_X_MM, y },
    textAnchor: outwardSign < 0 ? 'end' : 'start',
    waypoints: [{ x: outwardSign * LEADER_START_X_MM, y }, ...bends],
  };
}
