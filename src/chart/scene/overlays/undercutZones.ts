import {
  getArchPoint,
  getToothFrame,
  getUndercutFace,
  getUndercutHalf,
  isIncisor,
  isToothCounted,
  type Arch,
  type Dentition,
  type Point,
  type UndercutDepth,
  type UndercutZone,
} from '../../../domain';
import { getCrownEdgePoint, type CrownTrack } from '../anatomy/crowns';
import { getLingualPoint } from '../anatomy/toothRow';
import { formatOutline, orientOutline } from '../geometry/outlines';
import { formatPolyline } from '../geometry/paths';
import { divideRange, interpolateNumber } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import { mergePaths, type PathShape, type Shape } from '../shapes';
import { drawCenteredText } from './labels';

interface Undercut {
  readonly position: number;
  readonly zone: UndercutZone;
  readonly depth: UndercutDepth;
}

const ZONE_START_DEGREES = 18;
const ZONE_END_DEGREES = 94;
/** The crescent is wider than a clasp arm, so that it shows on both sides of one. */
const ZONE_INSET_MM = 1.95;
const ZONE_OUTSET_MM = 1.95;
const TINT_OPACITY = 0.65;
const HATCH_FRACTIONS = divideRange(0.2, 0.8, 4);

const DEPTH_LABEL_DISTANCE_MM = 4.6;
const DEPTH_LABEL_FONT_SIZE_MM = 2.3;
const DEPTH_BADGE_HALF_LENGTH_MM = 1.6;
const DEPTH_BADGE_HEIGHT_MM = 3.2;
/** A badge is wider than a lower incisor, so every second badge moves lingually by this much. */
const INCISOR_BADGE_STAGGER_MM: Record<Arch, number> = { maxillary: 0, mandibular: 3.8 };

function listUndercuts(dentition: Dentition): Undercut[] {
  const undercuts: Undercut[] = [];
  for (const { position, missing, undercutLocation, undercutDepth } of dentition.teeth) {
    if (missing || undercutLocation === 'none' || !isToothCounted(dentition, position)) continue;
    undercuts.push({ position, zone: undercutLocation, depth: undercutDepth });
  }
  return undercuts;
}

const getZonePaths = memoizeByArguments((arch: Arch, position: number, zone: UndercutZone) => {
  const track: CrownTrack = {
    arch,
    position,
    half: getUndercutHalf(zone),
    face: getUndercutFace(zone),
  };
  const getCrescentPoint = (fraction: number, maxOutsetMm: number): Point =>
    getCrownEdgePoint(
      track,
      interpolateNumber(ZONE_START_DEGREES, ZONE_END_DEGREES, fraction),
      maxOutsetMm * 2 * Math.sqrt(fraction * (1 - fraction)),
    );
  const fractions = divideRange(0, 1, 8).slice(1);
  const outline = [
    ...fractions.map((fraction) => getCrescentPoint(fraction, ZONE_OUTSET_MM)),
    ...fractions.map((fraction) => getCrescentPoint(1 - fraction, -ZONE_INSET_MM)),
  ];
  const hatchLines = HATCH_FRACTIONS.map((fraction) =>
    formatPolyline(
      [-ZONE_INSET_MM, ZONE_OUTSET_MM].map((outset) => getCrescentPoint(fraction, outset * 0.75)),
    ),
  );
  return {
    area: formatOutline(orientOutline(outline, 'clockwise')),
    hatching: hatchLines.join(''),
  };
});

/** Hatching keeps the zones distinct from metal in a greyscale print. */
export function drawUndercutZones(dentition: Dentition): PathShape[] {
  const zones = listUndercuts(dentition).map(({ position, zone }) =>
    getZonePaths(dentition.arch, position, zone),
  );
  return [
    ...mergePaths(
      zones.map((zone) => zone.area),
      { fill: 'undercutZone' },
    ),
    ...mergePaths(
      zones.map((zone) => zone.hatching),
      { stroke: 'enamel', strokeWidth: 0.16, strokeOpacity: 0.55 },
    ),
  ];
}

/** Returns a translucent copy of `zones`, which shows them through a plate or a connector. */
export function drawUndercutTint(zones: readonly PathShape[]): PathShape[] {
  return zones.map((shape) => ({ fillOpacity: TINT_OPACITY, ...shape }));
}

/** Lingual of the incisors the arch is too narrow for a row of badges. */
function getDepthBadgeCenter(arch: Arch, position: number): Point {
  const { arcLength } = getToothFrame(arch, position);
  if (!isIncisor(position)) return getLingualPoint(arch, arcLength, DEPTH_LABEL_DISTANCE_MM);
  return getArchPoint(arch, arcLength, position % 2 === 0 ? 0 : -INCISOR_BADGE_STAGGER_MM[arch]);
}

export function drawUndercutDepths(dentition: Dentition): Shape[] {
  const badges = listUndercuts(dentition).map(({ position, depth }) => ({
    text: depth.toFixed(2),
    center: getDepthBadgeCenter(dentition.arch, position),
  }));
  // A short line with round caps draws as a pill.
  const backgrounds = badges.map(({ center: { x, y } }) =>
    formatPolyline([
      { x: x - DEPTH_BADGE_HALF_LENGTH_MM, y },
      { x: x + DEPTH_BADGE_HALF_LENGTH_MM, y },
    ]),
  );
  return [
    ...mergePaths(backgrounds, { stroke: 'undercutContainer', strokeWidth: DEPTH_BADGE_HEIGHT_MM }),
    ...badges.map(({ text, center }) =>
      drawCenteredText(text, center, {
        fontSize: DEPTH_LABEL_FONT_SIZE_MM,
        fontWeight: 'bold',
        fill: 'onUndercutContainer',
      }),
    ),
  ];
}
