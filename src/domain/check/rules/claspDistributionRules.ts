import { getSide, isMolar, SIDES, type Side } from '../../dentition/teeth';
import type { ToothFace } from '../../dentition/undercuts';
import { getClaspLayout } from '../../framework/claspLayout';
import { listRemainingOnSide } from '../../kennedy/analyzeArch';
import type { CheckContext, ClaspedTooth } from '../checkContext';
import type { Finding } from '../findings';
import { createAddClaspsFix, createUndercutAction, listPlannedSideClasps } from '../fixActions';

function listClaspedTeethOnSide({ claspedTeeth }: CheckContext, side: Side): ClaspedTooth[] {
  return claspedTeeth.filter(({ position }) => getSide(position) === side);
}

function checkCrossArchRetention(context: CheckContext, side: Side): Finding | null {
  if (listClaspedTeethOnSide(context, side).length > 0) return null;
  if (listRemainingOnSide(context.analysis, side).length === 0) return null;
  const plannedClasps = listPlannedSideClasps(context, side);
  return {
    ruleId: 'cross-arch-retention-missing',
    severity: 'error',
    toothPosition: plannedClasps[0].toothPositions[0],
    message: `Nothing holds the denture on the patient's ${side}, so that side lifts away from the teeth.`,
    ...createAddClaspsFix(context, plannedClasps),
  };
}

function checkPosteriorRetention(context: CheckContext, side: Side): Finding | null {
  const { analysis } = context;
  if (analysis.kennedyClass !== 'II' && analysis.kennedyClass !== 'IV') return null;
  if (!listRemainingOnSide(analysis, side).some(isMolar)) return null;
  if (listClaspedTeethOnSide(context, side).some(({ position }) => isMolar(position))) return null;
  const molarClasps = listPlannedSideClasps(context, side).filter((clasp) =>
    clasp.toothPositions.some(isMolar),
  );
  return {
    ruleId: 'posterior-retainer-missing',
    severity: 'warning',
    toothPosition: molarClasps[0].toothPositions[0],
    message: `A Class ${analysis.kennedyClass} denture tips unless it is held far back, and no molar is clasped on the patient's ${side}.`,
    ...createAddClaspsFix(context, molarClasps),
  };
}

/** Returns the face of the clasp tips on the surveyed teeth, or null unless they all share one. */
function findCommonFace(
  { analysis, seats }: CheckContext,
  claspedTeeth: readonly ClaspedTooth[],
): ToothFace | null {
  const faces = claspedTeeth
    .filter(({ tooth }) => tooth.undercutLocation !== 'none')
    .map(({ clasp, position }) => getClaspLayout(analysis, seats, clasp, position).tipFace);
  return new Set(faces).size === 1 ? faces[0] : null;
}

function checkOpposedRetention(context: CheckContext): Finding | null {
  const sides = SIDES.map((side) => listClaspedTeethOnSide(context, side));
  const faces = sides.map((claspedTeeth) => findCommonFace(context, claspedTeeth));
  if (!faces.includes('buccal') || !faces.includes('lingual')) return null;
  const [{ position }] = sides[faces.indexOf('lingual')];
  return {
    ruleId: 'retention-not-opposed',
    severity: 'tip',
    toothPosition: null,
    message:
      'The clasp tips are buccal on one side and lingual on the other, so they all push the same way and the denture can slip off sideways.',
    fix: 'Where the teeth allow, use buccal undercuts on both sides, or lingual on both.',
    action: createUndercutAction(context, position),
  };
}

function checkClaspCount({ analysis, clasps }: CheckContext): Finding | null {
  const maxClaspCount = analysis.kennedyClass === 'I' ? 2 : 4;
  if (clasps.length <= maxClaspCount) return null;
  return {
    ruleId: 'clasp-count-excessive',
    severity: 'tip',
    toothPosition: null,
    message: `This design has ${clasps.length} clasps where ${maxClaspCount} are enough. Each extra one covers enamel and holds plaque.`,
    fix:
      analysis.kennedyClass === 'I'
        ? 'Keep the clasp beside each free end and remove the others.'
        : 'Keep the clasps that lie furthest apart and remove the others.',
  };
}

/** Checks the number of clasps and their spread around the arch. */
export function checkClaspDistribution(context: CheckContext): Finding[] {
  return [
    ...SIDES.map((side) => checkCrossArchRetention(context, side)),
    ...SIDES.map((side) => checkPosteriorRetention(context, side)),
    checkOpposedRetention(context),
    checkClaspCount(context),
  ].filter((finding) => finding !== null);
}
