import { getTooth } from '../dentition/dentition';
import {
  getPosition,
  getSide,
  getToothGroup,
  isAnterior,
  isMolar,
  SIDES,
  sortAnteriorFirst,
  sortPositions,
  type Side,
} from '../dentition/teeth';
import {
  getAbutment,
  isExtensionSide,
  listRemainingOnSide,
  type Abutment,
  type ArchAnalysis,
} from '../kennedy/analyzeArch';
import { listReachableZones } from './claspLayout';
import { selectClasp } from './claspSelection';
import { createComponent, filterComponents, type Clasp, type Component } from './components';

function planToothClasp(analysis: ArchAnalysis, position: number): Clasp {
  return createComponent('clasp', [position], selectClasp(analysis, position).claspType, 'auto');
}

/** Returns the side's [first, second] molars when both are present and border no span. */
function findAuxiliaryMolarPair(analysis: ArchAnalysis, side: Side): number[] | null {
  const positions = [getPosition(side, 'firstMolar'), getPosition(side, 'secondMolar')];
  const isAvailable = positions.every(
    (position) =>
      analysis.remainingPositions.includes(position) &&
      getAbutment(analysis, position).role === 'auxiliary',
  );
  return isAvailable ? positions : null;
}

function planMolarPairClasp(analysis: ArchAnalysis, molarPair: readonly number[]): Clasp {
  const embrasureClasp = createComponent('clasp', sortPositions(molarPair), 'embrasure', 'auto');
  const reachesUndercuts = molarPair.every((position) => {
    const { undercutLocation } = getTooth(analysis.dentition, position);
    return (
      undercutLocation === 'none' ||
      listReachableZones(analysis, embrasureClasp, position).includes(undercutLocation)
    );
  });
  if (reachesUndercuts) return embrasureClasp;
  const [firstMolar, secondMolar] = molarPair;
  const isSecondSurveyed = getTooth(analysis.dentition, secondMolar).undercutLocation !== 'none';
  return planToothClasp(analysis, isSecondSurveyed ? secondMolar : firstMolar);
}

function isClaspCandidate({ position, role, spanFacingHalves }: Abutment): boolean {
  if (role === 'terminal' || !isAnterior(position)) return true;
  return getToothGroup(position) === 'canine' && spanFacingHalves.includes('distal');
}

function planAuxiliaryClasps(analysis: ArchAnalysis, side: Side): Clasp[] {
  const molarPair = findAuxiliaryMolarPair(analysis, side);
  if (molarPair) return [planMolarPairClasp(analysis, molarPair)];
  const molars = sortAnteriorFirst(listRemainingOnSide(analysis, side).filter(isMolar));
  return molars.slice(0, 1).map((position) => planToothClasp(analysis, position));
}

function planSideClasps(analysis: ArchAnalysis, side: Side): Clasp[] {
  const hasExtension = isExtensionSide(analysis, side);
  const candidates = analysis.abutments
    .filter((abutment) => getSide(abutment.position) === side)
    .filter((abutment) =>
      hasExtension ? abutment.role === 'terminal' : isClaspCandidate(abutment),
    )
    .map((abutment) => abutment.position);
  const outermost = candidates.filter((_, index) => index === 0 || index === candidates.length - 1);
  const clasps = outermost.map((position) => planToothClasp(analysis, position));
  const needsMolarClasp =
    !hasExtension &&
    !outermost.some(isMolar) &&
    (analysis.kennedyClass === 'II' || clasps.length < 2);
  return needsMolarClasp ? [...clasps, ...planAuxiliaryClasps(analysis, side)] : clasps;
}

/** Returns the clasps of the automatic framework. */
export function planClasps(analysis: ArchAnalysis): Clasp[] {
  return SIDES.flatMap((side) => planSideClasps(analysis, side));
}

/**
 * Returns the generator's replacement for the clasp at `position`. On auxiliary molars the
 * choice may move within the pair, unless another of `designClasps` occupies the other molar.
 */
export function replanClasp(
  analysis: ArchAnalysis,
  designClasps: readonly Clasp[],
  position: number,
): Clasp {
  const molarPair = findAuxiliaryMolarPair(analysis, getSide(position));
  if (!molarPair?.includes(position)) return planToothClasp(analysis, position);
  const pairClasps = designClasps.filter((clasp) =>
    clasp.toothPositions.some((claspedPosition) => molarPair.includes(claspedPosition)),
  );
  return pairClasps.length > 1
    ? planToothClasp(analysis, position)
    : planMolarPairClasp(analysis, molarPair);
}

/** Returns the other tooth of the auxiliary molar pair that includes `position`. */
export function findPairedMolar(analysis: ArchAnalysis, position: number): number | undefined {
  const molarPair = findAuxiliaryMolarPair(analysis, getSide(position));
  return molarPair?.includes(position) ? molarPair.find((other) => other !== position) : undefined;
}

export function listSideClasps(components: readonly Component[], side: Side): Clasp[] {
  return filterComponents(components, 'clasp').filter(
    ({ toothPositions }) => getSide(toothPositions[0]) === side,
  );
}
