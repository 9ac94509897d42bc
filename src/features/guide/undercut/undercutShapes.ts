import {
  formatCircle,
  formatClosedSpline,
  formatOpenSpline,
  mergePaths,
  type Box,
  type Shape,
} from '../../../chart/scene';
import { formatUndercutDepth, GAUGE_DEPTHS, type GaugeDepth } from '../../../domain';
import { createPoints, type Transform } from '../sideView/coordinates';
import {
  drawCallout,
  drawCasting,
  drawCrown,
  drawLabel,
  drawMarrowSpaces,
  drawRest,
  drawRoot,
  drawWire,
  formatArm,
  TISSUE_STYLE,
} from '../sideView/sideViewShapes';
import {
  getUndercutCoordinate,
  HALF_WIDTHS_MM,
  SURVEY_LINE_Y_MM,
  TOOTH_PROFILES,
  traceMesialFlank,
  traceUndercutBorder,
  type PosteriorTooth,
} from '../sideView/toothProfiles';
import { formatDepthInInches } from './depthSuitability';

export interface ClaspedTooth {
  readonly tooth: PosteriorTooth;
  readonly depth: GaugeDepth;
  readonly isCastArm: boolean;
}

export const UNDERCUT_VIEW_BOX: Box = { x: 0, y: 0, width: 35, height: 48 };

const OVERVIEW_TRANSFORM: Transform = { x: 17.5, y: 9, scale: 2.3 };
const DETAIL_SCALE = 6.6;
/** Where the surveyor rod touches the tooth in the detail. */
const DETAIL_CONTACT_POINT = { x: 14, y: 13 } as const;
const TIP_RADIUS_MM = 0.4;
/** The buccal bulge is lower than the proximal ones, which keeps most of the arm above the line. */
const BUCCAL_DIP_MM = 1.9;

const OVERVIEW_BONE = 'M-1 30H36V49H-1Z';
const OVERVIEW_GUM =
  'M-1 28.4C5 28.4 7 26 12 26H23C28 26 30 28.4 36 28.4V34C28 34 26 32.6 17.5 32.6S7 34 -1 34Z';
const DETAIL_GUM = 'M-1 46C8 46 14 42 22 42H36V49H-1Z';

/** Draws the crown, its undercut zone, and a survey line that dips by `dipMm` towards the gum. */
function drawSurveyedCrown(tooth: PosteriorTooth, transform: Transform, dipMm: number): Shape[] {
  const border = createPoints(traceUndercutBorder(tooth), transform);
  const halfWidth = HALF_WIDTHS_MM[tooth];
  // prettier-ignore
  const [mesialEnd, control, distalEnd] = createPoints(
    [[-halfWidth, SURVEY_LINE_Y_MM], [halfWidth / 4, SURVEY_LINE_Y_MM + 2 * dipMm], [halfWidth, SURVEY_LINE_Y_MM]],
    transform,
  );
  const surveyCurve = `Q${control.x} ${control.y} ${distalEnd.x} ${distalEnd.y}`;
  return [
    ...drawCrown({ ...TOOTH_PROFILES[tooth], grooves: [] }, transform),
    { path: `${formatOpenSpline(border)}${surveyCurve}Z`, fill: 'undercutZone', fillOpacity: 0.3 },
    {
      path: `M${mesialEnd.x} ${mesialEnd.y}${surveyCurve}`,
      stroke: 'metalOutline',
      strokeWidth: 0.3,
      strokeDasharray: '0.9 0.8',
    },
  ];
}

function drawClasp({ tooth, depth, isCastArm }: ClaspedTooth): Shape[] {
  const distalX = HALF_WIDTHS_MM[tooth];
  const [surfaceX, tipY] = getUndercutCoordinate(tooth, depth);
  // prettier-ignore
  const [armCurve, connectorCurve, restOutline] = ([
    [[distalX, 2.4], [-0.4, 1.8], [0.4 - distalX / 4, tipY + 0.2], [surfaceX + TIP_RADIUS_MM, tipY]],
    [[distalX + 0.3, 1.9], [distalX + 0.6, 4], [distalX + 0.1, 7.2], [distalX + 2.2, 7.2], [9, 7.3]],
    [[distalX - 2, 0.8], [distalX - 0.4, 0.8], [distalX + 0.7, 1.6], [distalX - 0.1, 2], [distalX - 1.4, 1.6]],
  ] as const).map((coordinates) => createPoints(coordinates, OVERVIEW_TRANSFORM));
  const connector = formatArm(connectorCurve, 1.9, 2.4);
  const rest = drawRest(formatClosedSpline(restOutline));
  return isCastArm
    ? [...drawCasting([connector, formatArm(armCurve, 2.6, 1.2)]), rest]
    : [drawWire(formatArm(armCurve, 1.5, 1.5)), ...drawCasting([connector]), rest];
}

/** Draws the clasped tooth from the cheek, with the surveyor rod against its mesial surface. */
export function drawUndercutOverview(claspedTooth: ClaspedTooth): Shape[] {
  const { tooth } = claspedTooth;
  const [contact] = createPoints(traceMesialFlank(tooth), OVERVIEW_TRANSFORM);
  return [
    { path: OVERVIEW_BONE, fill: 'bone' },
    ...drawMarrowSpaces({ x: 0, y: 34, width: 35, height: 14 }),
    drawRoot(TOOTH_PROFILES[tooth], OVERVIEW_TRANSFORM),
    { path: OVERVIEW_GUM, ...TISSUE_STYLE },
    ...drawSurveyedCrown(tooth, OVERVIEW_TRANSFORM, BUCCAL_DIP_MM),
    { path: `M${contact.x - 0.6} 6.6V25`, stroke: 'textSecondary', strokeWidth: 1 },
    ...drawClasp(claspedTooth),
  ];
}

export function drawOverviewLabels(): Shape[] {
  return [drawLabel('Surveyor rod', { x: 11, y: 4.6 })];
}

/** Draws the surface of the tooth enlarged, with the clasp tip in cross-section. */
export function drawUndercutDetail({ tooth, depth, isCastArm }: ClaspedTooth): Shape[] {
  const rodX = DETAIL_CONTACT_POINT.x;
  const transform = {
    x: rodX + HALF_WIDTHS_MM[tooth] * DETAIL_SCALE,
    y: DETAIL_CONTACT_POINT.y - SURVEY_LINE_Y_MM * DETAIL_SCALE,
    scale: DETAIL_SCALE,
  };
  const [tip, ...gaugePoints] = createPoints(
    [depth, ...GAUGE_DEPTHS].map((depthMm) => getUndercutCoordinate(tooth, depthMm)),
    transform,
  );
  const tipRadius = TIP_RADIUS_MM * DETAIL_SCALE;
  const tipSection = formatCircle({ x: tip.x - tipRadius, y: tip.y }, tipRadius);
  return [
    { path: DETAIL_GUM, ...TISSUE_STYLE },
    ...drawSurveyedCrown(tooth, transform, 0),
    { path: `M${rodX} -1V41`, stroke: 'textSecondary', strokeWidth: 0.3 },
    ...drawCallout('Clasp tip', { x: 6.9, y: 16 }, { x: tip.x - tipRadius, y: tip.y }),
    ...(isCastArm ? drawCasting([tipSection]) : [drawWire(tipSection)]),
    ...mergePaths(
      gaugePoints.map((point) => formatCircle(point, 0.45)),
      { fill: 'undercutZone' },
    ),
    {
      path: `M${rodX} ${tip.y + 3.4}v2m0 -1H${tip.x}m0 1V${tip.y}`,
      stroke: 'undercutZone',
      strokeWidth: 0.4,
    },
    drawLabel('Survey line', { x: 25, y: DETAIL_CONTACT_POINT.y - 1.3 }, 'metalOutline'),
    drawLabel(formatUndercutDepth(depth), { x: tip.x + 9, y: tip.y }, 'metalOutline'),
    drawLabel(formatDepthInInches(depth), { x: tip.x + 9, y: tip.y + 3.4 }, 'metalOutline'),
  ];
}
