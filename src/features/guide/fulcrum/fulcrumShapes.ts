import { divideRange, formatCircle, mergePaths, type Box, type Shape } from '../../../chart/scene';
import { createPoints } from '../sideView/coordinates';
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
import { TOOTH_PROFILES } from '../sideView/toothProfiles';
import { CINGULUM_REST_POINT, MESIAL_REST_POINT } from './fulcrumMechanics';

// Half of a mandible, cut at the midline and seen from the tongue. The origin is on the occlusal
// plane, above the contact between the premolars. Units are millimetres.

export const FULCRUM_VIEW_BOX: Box = { x: -31, y: -18.5, width: 70, height: 45 };

/** Centre of the drag handle. */
export const HANDLE_POINT = { x: 25.5, y: -5.2 } as const;

const NATURAL_TEETH = [
  { profile: TOOTH_PROFILES.incisor, transform: { x: -17.3, y: 0, scale: 1 } },
  { profile: TOOTH_PROFILES.canine, transform: { x: -10.9, y: 0, scale: 1 } },
  { profile: TOOTH_PROFILES.premolar, transform: { x: -3.7, y: 0, scale: 1 } },
  { profile: TOOTH_PROFILES.premolar, transform: { x: 3.7, y: 0, scale: 1 } },
];
const SECTIONED_INCISOR_TRANSFORM = { x: -22.6, y: 0, scale: 1 };
const DENTURE_TOOTH_TRANSFORMS = [
  { x: 13.7, y: 0, scale: 0.95 },
  { x: 23.9, y: 0, scale: 0.9 },
];

/** Continues a path from (8.6, 10.4) along the crest of the ridge to the retromolar pad. */
const RIDGE_CREST = 'C10.5 12.8 14 13.2 19 13.2C26 13.2 29.5 12 33.5 8.6';
const GUM_SURFACE = `M-22 5.6H6.4C7.6 6.6 7.4 8.8 8.6 10.4${RIDGE_CREST}C35.5 7 37.5 6.4 40 6.2`;
const BONE_CREST = 'V9C34 9.6 32 15.6 19 15.6C11 15.6 8.5 14.4 6 11H-22Z';
/** Translucent, so that the roots show behind the bar. */
const LINGUAL_MUCOSA = 'M-20 10H7L18 15.4C12 15.4 10 17.2 3 17.2H-20Z';
const MIDLINE_MUCOSA =
  'M-25.4 7.6C-27.6 10 -27.2 14 -27.6 18C-28 22 -29.6 25 -29.4 29H16C4 28 -1 20.6 -8 17.9' +
  'C-12 16.3 -16.6 17.6 -17.7 14.6C-18.4 12.4 -18.2 9.6 -19.9 7.6Z';
const MIDLINE_BONE =
  'M-25 11C-25.9 13 -25.6 16 -26 19C-26.4 22.5 -27.8 25.5 -27.6 29H-12.6' +
  'C-13 23 -17.6 20.6 -18.8 16C-19.2 14 -19 12.4 -19.7 10.8Z';

const ACRYLIC_BASE = `M8.6 10.4${RIDGE_CREST}C34.4 7.6 33.6 6.4 32 6C30.6 5.6 29.4 5 28 4.8H8.4Z`;
const LINGUAL_BAR =
  'M-15.6 12.1H4C7 12.1 7.6 11 7.9 9.2H28A1 1 0 0 1 28 11.4H13.4C11.6 11.4 11.4 15.9 5 15.9' +
  'H-14.6C-17.2 15.9 -17.4 12.1 -15.6 12.1Z';
const PROXIMAL_PLATE =
  'M7.5 2.6Q8 1.8 8.6 2.6C8.7 6 9 8.4 10.6 9.6L7.9 10.4C7.9 8 7.5 5.5 7.5 2.6Z';
const MESIAL_CONNECTOR = 'M-0.6 2H0.7V9.6Q0.7 12.2 2.8 12.3H-2.8Q-0.7 12.2 -0.7 9.6Z';
const MESIAL_REST = 'M-0.7 2.4C-0.9 1 0.6 0.7 2.3 0.7C2.7 2 1.4 3 -0.7 2.4Z';
const CINGULUM_CONNECTOR = 'M-11.6 6H-10.2V9.8Q-10.2 12.2 -8.2 12.3H-13.6Q-11.6 12.2 -11.6 9.8Z';
const CINGULUM_REST = 'M-10.9 4.7Q-9.2 5.4 -8.8 7.2Q-10.9 6.6 -13 7.2Q-12.6 5.4 -10.9 4.7Z';

export function drawJaw(): Shape[] {
  return [
    { path: `${GUM_SURFACE}V29H-22Z`, fill: 'bone' },
    ...drawMarrowSpaces({ x: -8, y: 13, width: 47, height: 15 }),
    ...NATURAL_TEETH.map(({ profile, transform }) => drawRoot(profile, transform)),
    { path: LINGUAL_MUCOSA, fill: 'gingiva', fillOpacity: 0.7 },
    { path: `${GUM_SURFACE}${BONE_CREST}`, ...TISSUE_STYLE },
    ...NATURAL_TEETH.flatMap(({ profile, transform }) => drawCrown(profile, transform)),
    { path: MIDLINE_MUCOSA, ...TISSUE_STYLE },
    { path: MIDLINE_BONE, ...TISSUE_STYLE, fill: 'bone' },
    ...drawMarrowSpaces({ x: -24.8, y: 21.5, width: 6.6, height: 6 }),
    drawRoot(TOOTH_PROFILES.sectionedIncisor, SECTIONED_INCISOR_TRANSFORM),
    ...drawCrown(TOOTH_PROFILES.sectionedIncisor, SECTIONED_INCISOR_TRANSFORM),
  ];
}

/** Draws every part that rotates with the denture. */
export function drawDenture(hasIndirectRetainer: boolean): Shape[] {
  const meshOpenings = divideRange(13, 27.4, 8).map((x) => formatCircle({ x, y: 10.3 }, 0.5));
  // prettier-ignore
  const claspCurve = createPoints([[7.8, 2.9], [5.4, 2.6], [5.4, 6.2], [1.9, 5.4]]);
  return [
    { path: ACRYLIC_BASE, fill: 'acrylicBase', stroke: 'missingToothOutline', strokeWidth: 0.2 },
    ...DENTURE_TOOTH_TRANSFORMS.flatMap((transform) => drawCrown(TOOTH_PROFILES.molar, transform)),
    drawWire(formatArm(claspCurve, 0.8, 0.8)),
    ...drawCasting([
      LINGUAL_BAR,
      PROXIMAL_PLATE,
      MESIAL_CONNECTOR,
      ...(hasIndirectRetainer ? [CINGULUM_CONNECTOR] : []),
    ]),
    ...mergePaths(meshOpenings, { fill: 'acrylicBase', stroke: 'metalOutline', strokeWidth: 0.2 }),
    drawRest(hasIndirectRetainer ? MESIAL_REST + CINGULUM_REST : MESIAL_REST),
  ];
}

/** Draws the labels that rotate with the denture, and the stem of the drag handle. */
export function drawDentureLabels(): Shape[] {
  return [
    ...drawCallout('Clasp', { x: 10, y: -4.4 }, { x: 6.3, y: 2.9 }),
    drawLabel('Lingual bar', { x: -5, y: 14.9 }, 'metalOutline'),
    { path: `M${HANDLE_POINT.x} ${HANDLE_POINT.y}V0.2`, stroke: 'primary', strokeWidth: 0.5 },
  ];
}

/** Concentric translucent circles stand in for a blur filter, which is slow on Android. */
export function drawTissuePressure(): Shape[] {
  return divideRange(1.6, 4.6, 6).map((radius) => ({
    path: formatCircle({ x: -12, y: 18 }, radius),
    fill: 'error',
    fillOpacity: 0.18,
  }));
}

/** The fulcrum line is perpendicular to the view, so it appears as a point. */
export function drawFulcrumMarker(): Shape[] {
  return [
    {
      path: formatCircle(MESIAL_REST_POINT, 0.85),
      fill: 'fulcrumLine',
      stroke: 'enamel',
      strokeWidth: 0.3,
    },
  ];
}

export function drawJawLabels(hasIndirectRetainer: boolean): Shape[] {
  const retainerCallout = drawCallout(
    'Indirect retainer',
    { x: -17, y: -5 },
    { x: CINGULUM_REST_POINT.x, y: CINGULUM_REST_POINT.y - 1.3 },
    'primary',
  );
  return [
    ...drawCallout('Fulcrum line', { x: -4, y: -12.5 }, MESIAL_REST_POINT, 'warning'),
    ...(hasIndirectRetainer ? retainerCallout : []),
    drawLabel('Ridge', { x: 21, y: 20.5 }, 'text'),
  ];
}
