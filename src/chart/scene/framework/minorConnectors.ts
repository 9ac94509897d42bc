import {
  findNeighborPosition,
  getAbutment,
  getArchPoint,
  getFacingHalf,
  getRestPoint,
  getToothFrame,
  isMolar,
  TOOTH_HALVES,
  type Arch,
  type Attachment,
  type Point,
  type ToothHalf,
} from '../../../domain';
import { traceCrownEdge, type CrownTrack } from '../anatomy/crowns';
import { getLingualPoint, getProximalArcLength } from '../anatomy/toothRow';
import { createCorner, createRibbon, createSpindle, type Outline } from '../geometry/outlines';
import { formatOpenSpline } from '../geometry/paths';
import { movePoint } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import { includesSurface, type FrameworkContext } from './context';
import { getMeshworkHalfWidth, SADDLE_OVERLAP_MM } from './meshwork';
import { formatCasting, SHEEN_WIDTH_MM, type FrameworkPart, type PartGeometry } from './parts';

export const STRUT_WIDTH_MM = 1.7;
/** Past the lingual margin of the teeth. The major connector flares up to meet the strut. */
const STRUT_LENGTH_MM = 1.2;

/** Lingual of the contact point, where a strut passes under the rest. */
const STRUT_START_OFFSET_MM = -0.75;

/** How far a proximal plate extends into the saddle: up to the first holes of the meshwork. */
const PLATE_REACH_MM = 1.35;
const PLATE_THICKNESS_MM = 1.25;
const PLATE_OUTSET_MM = 0.15;
const PLATE_BUCCAL_DEGREES = -26;
const PLATE_LINGUAL_DEGREES = 36;
const NECK_CORNER_RADIUS_MM = 0.3;

const CINGULUM_PLATE_START_DEGREES = 8;
const CINGULUM_PLATE_OUTSET_MM = -0.35;

function createGeometry(
  outlines: readonly Outline[],
  anchor: Point,
  detailPaths: PartGeometry['paths'] = {},
): PartGeometry {
  return { outlines, anchor, paths: { casting: formatCasting(outlines), ...detailPaths } };
}

function traceStrut(arch: Arch, arcLength: number, start: Point): Outline {
  return createRibbon(
    [start, getLingualPoint(arch, arcLength, STRUT_LENGTH_MM)],
    () => STRUT_WIDTH_MM,
  );
}

const getEmbrasureStrut = memoizeByArguments((arch: Arch, position: number, half: ToothHalf) => {
  const arcLength = getProximalArcLength(arch, position, half);
  const strut = traceStrut(arch, arcLength, getArchPoint(arch, arcLength, STRUT_START_OFFSET_MM));
  return createGeometry([strut], getLingualPoint(arch, arcLength, STRUT_LENGTH_MM));
});

/** Widens from the ends of the plate to the corners of the meshwork. */
function tracePlateNeck(
  { arch, position, half }: CrownTrack,
  centerline: readonly Point[],
): Outline {
  const reach = getProximalArcLength(arch, position, half, PLATE_REACH_MM);
  const halfWidth = getMeshworkHalfWidth(arch, reach);
  const extendEnd = ([end, neighbor]: readonly Point[]): Point =>
    movePoint(end, neighbor, -PLATE_THICKNESS_MM / 2);
  return [
    extendEnd(centerline),
    ...centerline.slice(1, -1),
    extendEnd([...centerline].reverse()),
    getArchPoint(arch, reach, -halfWidth),
    getArchPoint(arch, reach, halfWidth),
  ].map((point) => createCorner(point, NECK_CORNER_RADIUS_MM));
}

/** A band along the guide plane, and a neck that joins it to the saddle. */
const getProximalPlate = memoizeByArguments((arch: Arch, position: number, half: ToothHalf) => {
  const track: CrownTrack = { arch, position, half, face: 'lingual' };
  const tracePlate = (outsetMm: number): Point[] =>
    traceCrownEdge(track, PLATE_BUCCAL_DEGREES, PLATE_LINGUAL_DEGREES, () => outsetMm);
  const centerline = tracePlate(PLATE_OUTSET_MM);
  return createGeometry(
    [createRibbon(centerline, () => PLATE_THICKNESS_MM), tracePlateNeck(track, centerline)],
    centerline[centerline.length - 1],
    {
      sheen: formatCasting([createSpindle(centerline, SHEEN_WIDTH_MM)]),
      finishLine: formatOpenSpline(tracePlate(PLATE_OUTSET_MM + PLATE_THICKNESS_MM / 2)),
    },
  );
});

/** Wraps the lingual corner of an anterior tooth, from its cingulum to the metal beside it. */
function traceCingulumPlate(arch: Arch, position: number, half: ToothHalf): Outline {
  const track: CrownTrack = { arch, position, half, face: 'lingual' };
  const reach = getProximalArcLength(arch, position, half, SADDLE_OVERLAP_MM);
  return [
    ...traceCrownEdge(track, CINGULUM_PLATE_START_DEGREES, 90, () => CINGULUM_PLATE_OUTSET_MM),
    createCorner(
      getLingualPoint(arch, getToothFrame(arch, position).arcLength, STRUT_LENGTH_MM),
      0,
    ),
    createCorner(getLingualPoint(arch, reach, STRUT_LENGTH_MM), 0),
    createCorner(getArchPoint(arch, reach, STRUT_START_OFFSET_MM), 0),
  ];
}

const getCingulumStrut = memoizeByArguments(
  (arch: Arch, position: number, ...joinedHalves: ToothHalf[]) => {
    const { arcLength } = getToothFrame(arch, position);
    const strut = traceStrut(arch, arcLength, getRestPoint(arch, position, 'cingulum'));
    const plates = joinedHalves.map((half) => traceCingulumPlate(arch, position, half));
    return createGeometry([strut, ...plates], getLingualPoint(arch, arcLength, STRUT_LENGTH_MM));
  },
);

/**
 * Returns the halves on which a lingual strut merges with the saddle or strut beside it. Only a molar
 * is wide enough to leave more than a slit between them.
 */
export function listJoinedHalves(
  { analysis, attachments }: FrameworkContext,
  position: number,
): ToothHalf[] {
  if (isMolar(position)) return [];
  const { spanFacingHalves } = getAbutment(analysis, position);
  return TOOTH_HALVES.filter((half) => {
    const neighborPosition = findNeighborPosition(position, half);
    return (
      spanFacingHalves.includes(half) ||
      includesSurface(attachments, position, half) ||
      (neighborPosition !== null &&
        includesSurface(attachments, neighborPosition, getFacingHalf(neighborPosition, position)))
    );
  });
}

function getConnectorGeometry(
  context: FrameworkContext,
  { position, surface }: Attachment,
): PartGeometry {
  const { arch, analysis } = context;
  if (surface === 'lingual') {
    return getCingulumStrut(arch, position, ...listJoinedHalves(context, position));
  }
  const { spanFacingHalves } = getAbutment(analysis, position);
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
