import {
  CLASP_TABLE,
  filterComponents,
  findNeighborPosition,
  getClaspLayout,
  isCastClasp,
  listComponentPositions,
  type Arch,
  type Clasp,
  type ClaspType,
  type ToothFace,
  type ToothHalf,
} from '../../../domain';
import type { CrownTrack } from '../anatomy/crowns';
import { formatCircle } from '../geometry/paths';
import { memoizeByArguments } from '../memoizeByArguments';
import {
  createIBarArms,
  createReciprocalArm,
  createRetentiveArm,
  createRingArm,
  createTBarArms,
  createWireArm,
  type ClaspArm,
} from './claspArms';
import { isSurfaceDetached, type FrameworkContext } from './context';
import { formatCasting, type FrameworkPart, type PartGeometry } from './parts';

interface ClaspCourse {
  /** From the origin half over the retentive face. */
  readonly track: CrownTrack;
  readonly tipHalf: ToothHalf;
  readonly startDegrees: number;
  readonly hasMeshwork: boolean;
}

/** The arms overlap their minor connector and each other. */
const ATTACHED_START_DEGREES = -10;
/** Without its minor connector a clasp has no shoulders, so its arms start this far round. */
const DETACHED_START_DEGREES = 56;
const TIP_RADIUS_MM = 0.62;

/** The last arm ends in the retentive tip. */
function createRetentiveArms(claspType: ClaspType, course: ClaspCourse): ClaspArm[] {
  const { track, tipHalf, startDegrees, hasMeshwork } = course;
  switch (CLASP_TABLE[claspType].retentiveArm) {
    case 'bar': {
      const createArms = claspType === 'modifiedTBar' ? createTBarArms : createIBarArms;
      return createArms({ ...track, half: tipHalf }, { half: track.half, hasMeshwork });
    }
    case 'wroughtWire':
      return [createWireArm(track, startDegrees)];
    case 'circumferential':
      return [
        claspType === 'ring'
          ? createRingArm(track, startDegrees)
          : createRetentiveArm(track, startDegrees),
      ];
  }
}

function createClaspGeometry(claspType: ClaspType, course: ClaspCourse): PartGeometry {
  const retentiveArms = createRetentiveArms(claspType, course);
  const hasReciprocalArm = claspType !== 'ring' && !CLASP_TABLE[claspType].isStressReleasing;
  const reciprocalArms = hasReciprocalArm
    ? [createReciprocalArm(course.track, course.startDegrees)]
    : [];
  const wireArms = isCastClasp(claspType) ? [] : retentiveArms;
  const castArms = isCastClasp(claspType) ? [...retentiveArms, ...reciprocalArms] : reciprocalArms;
  const casting = formatCasting(castArms.map((arm) => arm.outline));
  const tipPoint = retentiveArms[retentiveArms.length - 1].end;
  return {
    outlines: [...castArms, ...wireArms].map((arm) => arm.outline),
    anchor: retentiveArms[0].anchor,
    paths: {
      casting,
      armEnd: formatCasting(castArms.map((arm) => arm.endOutline)),
      arm: casting,
      sheen: formatCasting(castArms.map((arm) => arm.sheen)),
      wire: formatCasting(wireArms.map((arm) => arm.outline)),
      retentiveTip: formatCircle(tipPoint, TIP_RADIUS_MM),
    },
  };
}

const getClaspGeometry = memoizeByArguments(
  (
    arch: Arch,
    position: number,
    claspType: ClaspType,
    originHalf: ToothHalf,
    tipHalf: ToothHalf,
    tipFace: ToothFace,
    isDetached: boolean,
    hasMeshwork: boolean,
  ) =>
    createClaspGeometry(claspType, {
      track: { arch, position, half: originHalf, face: tipFace },
      tipHalf,
      startDegrees: isDetached ? DETACHED_START_DEGREES : ATTACHED_START_DEGREES,
      hasMeshwork,
    }),
);

function buildClaspPart(context: FrameworkContext, clasp: Clasp, position: number): FrameworkPart {
  const { arch, analysis, components, seats } = context;
  const { originHalf, tipHalf, tipFace } = getClaspLayout(analysis, seats, clasp, position);
  const isDetached = isSurfaceDetached(context, position, originHalf);
  const neighborPosition = findNeighborPosition(position, originHalf);
  const hasMeshwork =
    neighborPosition !== null &&
    listComponentPositions(components, 'meshwork').includes(neighborPosition);
  return {
    component: clasp,
    position,
    geometry: getClaspGeometry(
      arch,
      position,
      clasp.detail,
      originHalf,
      tipHalf,
      tipFace,
      isDetached,
      hasMeshwork,
    ),
  };
}

export function buildClaspParts(context: FrameworkContext): FrameworkPart[] {
  return filterComponents(context.components, 'clasp').flatMap((clasp) =>
    clasp.toothPositions.map((position) => buildClaspPart(context, clasp, position)),
  );
}
