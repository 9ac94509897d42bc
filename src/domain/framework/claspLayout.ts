import { getTooth } from '../dentition/dentition';
import { getFacingHalf, getOppositeHalf, type ToothHalf } from '../dentition/teeth';
import {
  getUndercutFace,
  getUndercutHalf,
  UNDERCUT_ZONES,
  type ToothFace,
  type UndercutZone,
} from '../dentition/undercuts';
import { getAbutment, type Abutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import { CLASP_TABLE, isBarClasp, type RelativeHalf } from './claspTable';
import { createComponent, type Clasp, type Rest } from './components';
import { getRestSurface, hasRestSeat, type RestSeat } from './restSeats';

/** The course of a clasp on one of its teeth. */
interface ClaspLayout {
  /** Where the arms leave their minor connector. A bar approaches from the saddle on this half. */
  readonly originHalf: ToothHalf;
  /** Where the retentive tip ends. This is the recorded undercut only if the clasp reaches it. */
  readonly tipHalf: ToothHalf;
  readonly tipFace: ToothFace;
}

function resolveHalf(half: RelativeHalf, abutment: Abutment, clasp: Clasp): ToothHalf {
  switch (half) {
    case 'spanAdjacent':
      return abutment.adjacentHalf;
    case 'spanOpposite':
      return getOppositeHalf(abutment.adjacentHalf);
    case 'embrasureAdjacent': {
      const [first, second] = clasp.toothPositions;
      return getFacingHalf(abutment.position, abutment.position === first ? second : first);
    }
    case 'embrasureOpposite':
      return getOppositeHalf(resolveHalf('embrasureAdjacent', abutment, clasp));
    default:
      return half;
  }
}

/** Returns null when the clasp reaches either half. */
function findReachedHalf(abutment: Abutment, clasp: Clasp): ToothHalf | null {
  const { reachedHalf } = CLASP_TABLE[clasp.detail];
  if (reachedHalf !== 'any') return resolveHalf(reachedHalf, abutment, clasp);
  // A distal I-bar tip cannot disengage when a distal extension sinks.
  return abutment.role === 'terminal' ? 'mesial' : null;
}

export function listReachableZones(
  analysis: ArchAnalysis,
  clasp: Clasp,
  position: number,
): UndercutZone[] {
  const reachedHalf = findReachedHalf(getAbutment(analysis, position), clasp);
  return UNDERCUT_ZONES.filter(
    (zone) =>
      (reachedHalf === null || getUndercutHalf(zone) === reachedHalf) &&
      (!CLASP_TABLE[clasp.detail].isBuccalOnly || getUndercutFace(zone) === 'buccal'),
  );
}

/** Returns an empty list for a clasp that accepts any rest. */
export function listRequiredRests(analysis: ArchAnalysis, clasp: Clasp): Rest[] {
  const { requiredRest } = CLASP_TABLE[clasp.detail];
  if (requiredRest === 'any') return [];
  return clasp.toothPositions.flatMap((position) => {
    if (isUnsurveyedAkers(analysis, clasp, position)) return [];
    const half = resolveHalf(requiredRest, getAbutment(analysis, position), clasp);
    return createComponent('rest', [position], getRestSurface(position, half), clasp.source);
  });
}

/** Without a recorded undercut, an Akers clasp starts at whichever rest the tooth has. */
function isUnsurveyedAkers(analysis: ArchAnalysis, clasp: Clasp, position: number): boolean {
  return (
    clasp.detail === 'akers' && getTooth(analysis.dentition, position).undercutLocation === 'none'
  );
}

function getRestedHalf(abutment: Abutment, seats: readonly RestSeat[]): ToothHalf {
  const { position, role, adjacentHalf } = abutment;
  const halves = [adjacentHalf, getOppositeHalf(adjacentHalf)];
  const defaultHalf = role === 'terminal' ? 'mesial' : adjacentHalf;
  return halves.find((half) => hasRestSeat(seats, position, half)) ?? defaultHalf;
}

/** Differs from `adjacentHalf` where a distal extension crosses the midline to reach the tooth. */
function getSaddleHalf({ spanFacingHalves, adjacentHalf }: Abutment): ToothHalf {
  return spanFacingHalves.length === 1 ? spanFacingHalves[0] : adjacentHalf;
}

function getTipFace(analysis: ArchAnalysis, clasp: Clasp, position: number): ToothFace {
  const { undercutLocation } = getTooth(analysis.dentition, position);
  if (CLASP_TABLE[clasp.detail].isBuccalOnly) return 'buccal';
  if (undercutLocation !== 'none') return getUndercutFace(undercutLocation);
  // Mandibular molars tilt lingually and maxillary molars buccally.
  return clasp.detail === 'ring' && analysis.dentition.arch === 'mandibular' ? 'lingual' : 'buccal';
}

export function getClaspLayout(
  analysis: ArchAnalysis,
  seats: readonly RestSeat[],
  clasp: Clasp,
  position: number,
): ClaspLayout {
  const abutment = getAbutment(analysis, position);
  const tipFace = getTipFace(analysis, clasp, position);
  if (isUnsurveyedAkers(analysis, clasp, position)) {
    const originHalf = getRestedHalf(abutment, seats);
    return { originHalf, tipHalf: getOppositeHalf(originHalf), tipFace };
  }
  const { undercutLocation } = getTooth(analysis.dentition, position);
  const undercutHalf = undercutLocation === 'none' ? 'mesial' : getUndercutHalf(undercutLocation);
  const tipHalf = findReachedHalf(abutment, clasp) ?? undercutHalf;
  if (isBarClasp(clasp.detail)) return { originHalf: getSaddleHalf(abutment), tipHalf, tipFace };
  const originHalf = clasp.detail === 'ring' ? tipHalf : getOppositeHalf(tipHalf);
  return { originHalf, tipHalf, tipFace };
}
