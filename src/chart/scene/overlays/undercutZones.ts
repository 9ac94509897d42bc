import {
  getToothFrame,
  getUndercutFace,
  getUndercutHalf,
  isToothCounted,
  type Arch,
  type Dentition,
  type UndercutDepth,
  type UndercutZone,
} from '../../../domain';
import { getCrownEdgePoint, traceCrownEdge, type CrownTrack } from '../anatomy/crowns';
import { getLingualPoint } from '../anatomy/toothRow';
import { createRibbon, formatOutline } from '../geometry/outlines';
import { formatPolyline } from '../geometry/paths';
import { divideRange } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import { mergePaths, type Shape } from '../shapes';
import { drawCenteredText } from './labels';

interface Undercut {
  readonly position: number;
  readonly zone: UndercutZone;
  readonly depth: UndercutDepth;
}

const ZONE_START_DEGREES = 32;
const ZONE_END_DEGREES = 70;
/** Wider than a clasp arm, so that the zone shows on both sides of one. */
const ZONE_WIDTH_MM = 3.2;
const ZONE_OUTSET_MM = -0.1;
const HATCH_LINE_COUNT = 4;

const DEPTH_LABEL_DISTANCE_MM = 3.8;
const DEPTH_LABEL_FONT_SIZE_MM = 2.3;
const DEPTH_BADGE_HALF_LENGTH_MM = 1.6;
const DEPTH_BADGE_HEIGHT_MM = 3.2;

function listUndercuts(dentition: Dentition): Undercut[] {
  return dentition.teeth.flatMap(({ position, missing, undercutLocation, undercutDepth }) =>
    missing || undercutLocation === 'none' || !isToothCounted(dentition, position)
      ? []
      : { position, zone: undercutLocation, depth: undercutDepth },
  );
}

const getZonePaths = memoizeByArguments((arch: Arch, position: number, zone: UndercutZone) => {
  const track: CrownTrack = {
    arch,
    position,
    half: getUndercutHalf(zone),
    face: getUndercutFace(zone),
  };
  const centerline = traceCrownEdge(
    track,
    ZONE_START_DEGREES,
    ZONE_END_DEGREES,
    () => ZONE_OUTSET_MM,
  );
  const hatchHalfLength = ZONE_WIDTH_MM * 0.36;
  const hatchLines = divideRange(ZONE_START_DEGREES, ZONE_END_DEGREES, HATCH_LINE_COUNT - 1).map(
    (degrees) =>
      formatPolyline([
        getCrownEdgePoint(track, degrees, ZONE_OUTSET_MM - hatchHalfLength),
        getCrownEdgePoint(track, degrees, ZONE_OUTSET_MM + hatchHalfLength),
      ]),
  );
  return {
    area: formatOutline(createRibbon(centerline, () => ZONE_WIDTH_MM)),
    hatching: hatchLines.join(''),
  };
});

/** Hatching keeps the zones distinct from metal in a greyscale print. */
export function drawUndercutZones(dentition: Dentition): Shape[] {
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
      { stroke: 'enamel', strokeWidth: 0.2, strokeOpacity: 0.85 },
    ),
  ];
}

export function drawUndercutDepths(dentition: Dentition): Shape[] {
  const { arch } = dentition;
  return listUndercuts(dentition).flatMap(({ position, depth }): Shape[] => {
    const { arcLength } = getToothFrame(arch, position);
    const { x, y } = getLingualPoint(arch, arcLength, DEPTH_LABEL_DISTANCE_MM);
    const badgeEnds = [
      { x: x - DEPTH_BADGE_HALF_LENGTH_MM, y },
      { x: x + DEPTH_BADGE_HALF_LENGTH_MM, y },
    ];
    return [
      {
        path: formatPolyline(badgeEnds),
        stroke: 'undercutContainer',
        strokeWidth: DEPTH_BADGE_HEIGHT_MM,
      },
      drawCenteredText(
        depth.toFixed(2),
        { x, y },
        { fontSize: DEPTH_LABEL_FONT_SIZE_MM, fontWeight: 'bold', fill: 'onUndercutContainer' },
      ),
    ];
  });
}
