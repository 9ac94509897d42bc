import {
  getAbutment,
  getArchPoint,
  getRestPoint,
  getToothFrame,
  type Arch,
  type Attachment,
  type Point,
  type ToothHalf,
} from '../../../domain';
import { getCrownEdgePoint, traceCrownEdge, type CrownTrack } from '../anatomy/crowns';
import { getArcDirection, getLingualPoint, getProximalArcLength } from '../anatomy/toothRow';
import { createCorner, createRibbon, type Outline } from '../geometry/outlines';
import { memoizeByArguments } from '../memoizeByArguments';
import type { FrameworkContext } from './context';
import { getMeshworkHalfWidth } from './meshwork';
import { formatCasting, type FrameworkPart, type PartGeometry } from './parts';

export const STRUT_WIDTH_MM = 1.7;
/** Past the lingual margin of the teeth. The major connector flares up to meet the strut. */
const STRUT_LENGTH_MM = 1.2;

/** How far a plate extends into the saddle: up to the first holes of the meshwork. */
const PLATE_REACH_MM = 1.35;
const PLATE_CROWN_OVERLAP_MM = 0.35;
const PLATE_THICKNESS_MM = 1.2;
const PLATE_BUCCAL_DEGREES = -34;
const PLATE_LINGUAL_DEGREES = 46;
const CINGULUM_PLATE_START_DEGREES = 8;

function createGeometry(outlines: readonly Outline[], anchor: Point): PartGeometry {
  return { outlines, anchor, paths: { casting: formatCasting(outlines) } };
}

function traceStrut(arch: Arch, arcLength: number, start: Point): Outline {
  return createRibbon(
    [start, getLingualPoint(arch, arcLength, STRUT_LENGTH_MM)],
    () => STRUT_WIDTH_MM,
  );
}

function getPlateReach({ arch, position, half }: CrownTrack): number {
  return (
    getProximalArcLength(arch, position, half) +
    getArcDirection(arch, position, half) * PLATE_REACH_MM
  );
}

const getEmbrasureStrut = memoizeByArguments((arch: Arch, position: number, half: ToothHalf) => {
  const arcLength = getProximalArcLength(arch, position, half);
  const strut = traceStrut(arch, arcLength, getArchPoint(arch, arcLength, 0));
  return createGeometry([strut], getLingualPoint(arch, arcLength, STRUT_LENGTH_MM));
});

/** Hugs the guide plane, and fills the space between the crown and the saddle. */
const getProximalPlate = memoizeByArguments((arch: Arch, position: number, half: ToothHalf) => {
  const track: CrownTrack = { arch, position, half, face: 'lingual' };
  const reach = getPlateReach(track);
  const halfWidth = getMeshworkHalfWidth(arch, reach);
  const outerOutset = PLATE_THICKNESS_MM - PLATE_CROWN_OVERLAP_MM;
  const plate = [
    getCrownEdgePoint(track, PLATE_BUCCAL_DEGREES, outerOutset),
    ...traceCrownEdge(
      track,
      PLATE_BUCCAL_DEGREES,
      PLATE_LINGUAL_DEGREES,
      () => -PLATE_CROWN_OVERLAP_MM,
    ),
    getCrownEdgePoint(track, PLATE_LINGUAL_DEGREES, outerOutset),
    createCorner(getLingualPoint(arch, reach, STRUT_LENGTH_MM), 0),
    createCorner(getArchPoint(arch, reach, halfWidth), 0),
  ];
  return createGeometry(
    [plate],
    getCrownEdgePoint(track, PLATE_LINGUAL_DEGREES / 2, outerOutset / 2),
  );
});

/** Wraps the lingual corner of an anterior abutment, from its cingulum to the saddle. */
function traceCingulumPlate(arch: Arch, position: number, half: ToothHalf): Outline {
  const track: CrownTrack = { arch, position, half, face: 'lingual' };
  const reach = getPlateReach(track);
  return [
    ...traceCrownEdge(track, CINGULUM_PLATE_START_DEGREES, 90, () => -PLATE_CROWN_OVERLAP_MM),
    createCorner(
      getLingualPoint(arch, getToothFrame(arch, position).arcLength, STRUT_LENGTH_MM),
      0,
    ),
    createCorner(getLingualPoint(arch, reach, STRUT_LENGTH_MM), 0),
    createCorner(getArchPoint(arch, reach, 0), 0),
  ];
}

const getCingulumStrut = memoizeByArguments(
  (arch: Arch, position: number, ...spanFacingHalves: ToothHalf[]) => {
    const { arcLength } = getToothFrame(arch, position);
    const strut = traceStrut(arch, arcLength, getRestPoint(arch, position, 'cingulum'));
    const plates = spanFacingHalves.map((half) => traceCingulumPlate(arch, position, half));
    return createGeometry([strut, ...plates], getLingualPoint(arch, arcLength, STRUT_LENGTH_MM));
  },
);

function getConnectorGeometry(
  { arch, analysis }: FrameworkContext,
  { position, surface }: Attachment,
): PartGeometry {
  const { spanFacingHalves } = getAbutment(analysis, position);
  if (surface === 'lingual') return getCingulumStrut(arch, position, ...spanFacingHalves);
  return spanFacingHalves.includes(surface)
    ? getProximalPlate(arch, position, surface)
    : getEmbrasureStrut(arch, position, surface);
}

export function buildMinorConnectorParts(context: FrameworkContext): FrameworkPart[] {
  return context.attachments.map((attachment) => ({
    component: attachment.component,
    position: attachment.position,
    geometry: getConnectorGeometry(context, attachment),
  }));
}
