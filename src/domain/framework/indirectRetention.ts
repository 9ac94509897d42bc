import { getToothFrame } from '../dentition/archCoordinates';
import { getSide, isIncisor, isMolar, SIDES } from '../dentition/teeth';
import { isExtensionSide, type ArchAnalysis } from '../kennedy/analyzeArch';
import { getDistanceInFront, type FulcrumLine } from './fulcrumLine';
import { planSupportRests } from './restPlan';
import { getRestPoint, type RestSeat } from './restSeats';

/** A rest within this distance of the fulcrum line lies on it. */
export const FULCRUM_LINE_TOLERANCE_MM = 0.5;

/** Any rest at least this far in front of the fulcrum line provides indirect retention. */
export const MIN_INDIRECT_RETENTION_MM = 5;

const TIE_TOLERANCE_MM = 1e-6;

/** Returns millimetres in front of `line`. */
export function getSeatDistance(
  analysis: ArchAnalysis,
  line: FulcrumLine,
  { position, surface }: Pick<RestSeat, 'position' | 'surface'>,
): number {
  return getDistanceInFront(line, getRestPoint(analysis.dentition.arch, position, surface));
}

function isEligible(analysis: ArchAnalysis, line: FulcrumLine, position: number): boolean {
  const [start, end] = line.ends;
  if (position <= start.position || position >= end.position) return false;
  return planSupportRests(analysis, position).some(
    ({ detail }) =>
      getSeatDistance(analysis, line, { position, surface: detail }) > FULCRUM_LINE_TOLERANCE_MM,
  );
}

/** Returns at most one position. A tie goes to the side without the distal extension. */
function selectFurthestTooth(
  analysis: ArchAnalysis,
  line: FulcrumLine,
  positions: readonly number[],
): number[] {
  const distances = positions.map((position) =>
    getDistanceInFront(line, getToothFrame(analysis.dentition.arch, position).center),
  );
  const threshold = Math.max(...distances) - TIE_TOLERANCE_MM;
  const furthest = positions.filter((_, index) => distances[index] >= threshold);
  const preferred = furthest.filter((position) => !isExtensionSide(analysis, getSide(position)));
  return [...preferred, ...furthest].slice(0, 1);
}

/** Returns the teeth that should carry the indirect retainer, ascending; empty if none can. */
export function selectIndirectRetainerTeeth(
  analysis: ArchAnalysis,
  line: FulcrumLine | null,
): number[] {
  if (line === null) return [];
  const eligible = analysis.remainingPositions.filter((position) =>
    isEligible(analysis, line, position),
  );
  const strongTeeth = eligible.filter((position) => !isIncisor(position) && !isMolar(position));
  const candidates = strongTeeth.length > 0 ? strongTeeth : eligible.filter(isIncisor);
  if (analysis.kennedyClass === 'II') return selectFurthestTooth(analysis, line, candidates);
  return SIDES.flatMap((side) =>
    selectFurthestTooth(
      analysis,
      line,
      candidates.filter((position) => getSide(position) === side),
    ),
  );
}
