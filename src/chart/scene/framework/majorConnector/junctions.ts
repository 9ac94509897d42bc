import { uniqBy } from 'es-toolkit/array';
import { clamp, round } from 'es-toolkit/math';

import {
  filterComponents,
  getAbutment,
  getArchPoint,
  getFacingHalf,
  getToothFrame,
  type Arch,
  type Attachment,
  type Span,
} from '../../../../domain';
import { getCrownEdgePoint, type CrownTrack } from '../../anatomy/crowns';
import {
  getArcRange,
  getLingualPoint,
  getProximalArcLength,
  sampleArcLengths,
  type ArcRange,
} from '../../anatomy/toothRow';
import { createCorner, type Vertex } from '../../geometry/outlines';
import { getDistance } from '../../geometry/points';
import { memoizeByArguments } from '../../memoizeByArguments';
import type { FrameworkContext } from '../context';
import { getMeshworkHalfWidth, getSaddleRange, SADDLE_OVERLAP_MM } from '../meshwork';
import { listJoinedHalves, STRUT_WIDTH_MM } from '../minorConnectors';

/** A range in which the major connector's border rises to a saddle, a strut or a plated tooth. */
export interface Junction extends ArcRange {
  /** The border within the range, in ascending arc length. Empty where it does not rise. */
  readonly crest: readonly Vertex[];
}

const MESHWORK_OVERLAP_MM = 0.78;
const MIN_SADDLE_JUNCTION_MM = 11;
const MAX_FREE_END_INSET_MM = 14;
const SADDLE_CORNER_RADIUS_MM = 0.1;

/** The scalloped edge of a plate, as [degrees from the contact point, millimetres onto the crown]. */
// prettier-ignore
const PLATE_SCALLOP = [[38, 0.55], [64, 1], [90, 1.25], [116, 1], [142, 0.55]];
/** From the lingual margin of the teeth into each embrasure. */
const PLATE_PEAK_HEIGHT_MM = 2.6;
const PLATE_PEAK_RADIUS_MM = 0.2;

const getSaddleJunction = memoizeByArguments((arch: Arch, start: number, end: number): Junction => {
  const arcLengths = sampleArcLengths(start, end);
  const crest = arcLengths.map((arcLength, index) => {
    const point = getArchPoint(
      arch,
      arcLength,
      MESHWORK_OVERLAP_MM - getMeshworkHalfWidth(arch, arcLength),
    );
    const isCorner = index === 0 || index === arcLengths.length - 1;
    return isCorner ? createCorner(point, SADDLE_CORNER_RADIUS_MM) : point;
  });
  return { start, end, crest };
});

const getStrutJunction = memoizeByArguments((arch: Arch, arcLength: number): Junction => {
  // Lingual of the tooth row, one unit of arc length is shorter than a millimetre.
  const millimetresPerUnit = getDistance(
    getLingualPoint(arch, arcLength - 0.5, 0),
    getLingualPoint(arch, arcLength + 0.5, 0),
  );
  const halfWidth = STRUT_WIDTH_MM / 2 / millimetresPerUnit;
  const start = arcLength - halfWidth;
  const end = arcLength + halfWidth;
  return {
    start,
    end,
    crest: [start, end].map((edge) => createCorner(getLingualPoint(arch, edge, 0), 0)),
  };
});

function createCingulumJunction(context: FrameworkContext, position: number): Junction {
  const { arch } = context;
  const { start, end, crest } = getStrutJunction(arch, getToothFrame(arch, position).arcLength);
  const edges = listJoinedHalves(context, position).map((half) =>
    getProximalArcLength(arch, position, half, SADDLE_OVERLAP_MM),
  );
  return { start: Math.min(start, ...edges), end: Math.max(end, ...edges), crest };
}

const getPlateJunction = memoizeByArguments((arch: Arch, position: number): Junction => {
  const { start, end } = getArcRange(arch, [position]);
  const track: CrownTrack = {
    arch,
    position,
    half: getFacingHalf(position, position - 1),
    face: 'lingual',
  };
  const createPeak = (arcLength: number): Vertex =>
    createCorner(getLingualPoint(arch, arcLength, -PLATE_PEAK_HEIGHT_MM), PLATE_PEAK_RADIUS_MM);
  return {
    start: start - SADDLE_OVERLAP_MM,
    end: end + SADDLE_OVERLAP_MM,
    crest: [
      createPeak(start + PLATE_PEAK_RADIUS_MM),
      ...PLATE_SCALLOP.map(([degrees, inset]) => getCrownEdgePoint(track, degrees, -inset)),
      createPeak(end - PLATE_PEAK_RADIUS_MM),
    ],
  };
});

/** Returns nothing for a proximal plate, which joins the junction of its saddle. */
function listStrutJunctions(
  context: FrameworkContext,
  { position, surface }: Attachment,
): Junction[] {
  const { arch, analysis } = context;
  if (surface === 'lingual') return [createCingulumJunction(context, position)];
  if (getAbutment(analysis, position).spanFacingHalves.includes(surface)) return [];
  return [getStrutJunction(arch, getProximalArcLength(arch, position, surface))];
}

/** A mandibular connector leaves the back of a distal extension to the acrylic flange. */
function createSpanJunction(
  context: FrameworkContext,
  { saddlePositions, freeEndSide }: Span,
): Junction {
  const { arch } = context;
  const { start, end } = getSaddleRange(context, saddlePositions);
  // Partial meshwork may lie anywhere on the saddle, so the connector then runs its whole length.
  const hasPartialMeshwork = filterComponents(context.components, 'meshwork').some(
    ({ toothPositions }) =>
      saddlePositions.includes(toothPositions[0]) && toothPositions.length < saddlePositions.length,
  );
  const inset =
    arch === 'mandibular' && !hasPartialMeshwork
      ? clamp(end - start - MIN_SADDLE_JUNCTION_MM, 0, MAX_FREE_END_INSET_MM)
      : 0;
  return getSaddleJunction(
    arch,
    freeEndSide === 'right' ? start + inset : start,
    freeEndSide === 'left' ? end - inset : end,
  );
}

/** Returns the junctions in ascending arc length. Every span has one, with or without meshwork. */
export function listJunctions(
  context: FrameworkContext,
  platedPositions: readonly number[] = [],
): Junction[] {
  const { arch, analysis, attachments } = context;
  const saddles = analysis.spans.map((span) => createSpanJunction(context, span));
  const plates = platedPositions.map((position) => getPlateJunction(arch, position));
  const struts = attachments
    .flatMap((attachment) => listStrutJunctions(context, attachment))
    .filter((strut) => !plates.some((plate) => strut.start < plate.end && plate.start < strut.end));
  // The two surfaces of an embrasure share one strut.
  const uniqueStruts = uniqBy(struts, (strut) => round(strut.start, 3));
  return [...saddles, ...plates, ...uniqueStruts].sort(
    (first, second) => first.start - second.start,
  );
}
