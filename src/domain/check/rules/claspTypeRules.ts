import { getToothFrame } from '../../dentition/archCoordinates';
import { getSide, getToothGroup, isAnterior, isIncisor, isMolar } from '../../dentition/teeth';
import { getUndercutHalf } from '../../dentition/undercuts';
import { CLASP_TABLE, isBarClasp, isCastClasp, isRigidClasp } from '../../framework/claspTable';
import { getDistanceInFront } from '../../framework/fulcrumLine';
import { hasRestSeat } from '../../framework/restSeats';
import { listRemainingOnSide } from '../../kennedy/analyzeArch';
import type { CheckContext, ClaspedTooth } from '../checkContext';
import type { Finding } from '../findings';
import {
  createClaspEditorAction,
  createRemoveClaspFix,
  createReplaceClaspFix,
} from '../fixActions';

type ClaspFinding = Omit<Finding, 'toothPosition' | 'component'> | null;

function isLeveringAkers({ seats }: CheckContext, { position, tooth }: ClaspedTooth): boolean {
  const { undercutLocation } = tooth;
  return (
    hasRestSeat(seats, position, 'distal') ||
    (undercutLocation !== 'none' && getUndercutHalf(undercutLocation) === 'mesial')
  );
}

function checkRigidClasp(context: CheckContext, claspedTooth: ClaspedTooth): ClaspFinding {
  const { clasp, position, role } = claspedTooth;
  if (role !== 'terminal' || !isRigidClasp(clasp.detail)) return null;
  const isAkers = clasp.detail === 'akers';
  if (isAkers && !isLeveringAkers(context, claspedTooth)) return null;
  return {
    ruleId: 'extension-rigid-clasp',
    severity: isAkers ? 'error' : 'warning',
    message: `When the free-end saddle sinks, ${CLASP_TABLE[clasp.detail].phrase} cannot release, so it levers ${context.formatTooth(position)} with every bite.`,
    ...createReplaceClaspFix(context, claspedTooth),
  };
}

function checkRingTooth(context: CheckContext, claspedTooth: ClaspedTooth): ClaspFinding {
  const { clasp, position } = claspedTooth;
  if (clasp.detail !== 'ring' || isMolar(position)) return null;
  return {
    ruleId: 'ring-clasp-not-molar',
    severity: isAnterior(position) ? 'error' : 'warning',
    message: `A ring clasp is made for a tilted molar. On ${context.formatTooth(position)} it covers most of a small crown and shows metal.`,
    ...createReplaceClaspFix(context, claspedTooth),
  };
}

function checkBarClearance(context: CheckContext, claspedTooth: ClaspedTooth): ClaspFinding {
  const { shallowVestibule } = context.analysis.dentition.clinicalConditions;
  if (!shallowVestibule || !isBarClasp(claspedTooth.clasp.detail)) return null;
  return {
    ruleId: 'bar-clasp-soft-tissue',
    severity: 'error',
    message: `The vestibule is shallow or undercut, so a bar on ${context.formatTooth(claspedTooth.position)} would rub the soft tissue and trap food.`,
    ...createReplaceClaspFix(context, claspedTooth),
  };
}

function checkIncisorClasp(context: CheckContext, claspedTooth: ClaspedTooth): ClaspFinding {
  const { position, role } = claspedTooth;
  if (!isIncisor(position) || role === 'terminal') return null;
  if (listRemainingOnSide(context.analysis, getSide(position)).every(isIncisor)) return null;
  return {
    ruleId: 'incisor-clasp',
    severity: 'warning',
    message: `${context.formatTooth(position)} has a slender root and is in full view. This side has a stronger tooth to clasp.`,
    ...createRemoveClaspFix(context, claspedTooth),
  };
}

function checkFulcrumSide(context: CheckContext, claspedTooth: ClaspedTooth): ClaspFinding {
  const { analysis, fulcrumLine, formatTooth } = context;
  const { clasp, position, role } = claspedTooth;
  if (analysis.kennedyClass !== 'I' || fulcrumLine === null) return null;
  if (role === 'terminal' || !isCastClasp(clasp.detail)) return null;
  const { center } = getToothFrame(analysis.dentition.arch, position);
  if (getDistanceInFront(fulcrumLine, center) <= 0) return null;
  return {
    ruleId: 'clasp-anterior-to-fulcrum',
    severity: 'warning',
    message: `When the saddles sink, the framework rises in front of the fulcrum line, and a cast clasp there pulls on ${formatTooth(position)}.`,
    ...createRemoveClaspFix(context, claspedTooth),
  };
}

function checkEsthetics(context: CheckContext, { clasp, position }: ClaspedTooth): ClaspFinding {
  const isCircumferential = CLASP_TABLE[clasp.detail].retentiveArm === 'circumferential';
  if (!isCircumferential || getToothGroup(position) !== 'canine') return null;
  return {
    ruleId: 'clasp-in-esthetic-zone',
    severity: 'tip',
    message: `A cast arm across the face of ${context.formatTooth(position)} may show when the patient smiles.`,
    fix: 'Where the undercut and the soft tissue allow, a bar or a wrought wire shows less metal.',
    action: createClaspEditorAction(context, clasp),
  };
}

function checkStressRelease(context: CheckContext, claspedTooth: ClaspedTooth): ClaspFinding {
  const { clasp, position, role } = claspedTooth;
  if (!CLASP_TABLE[clasp.detail].isStressReleasing || role === 'terminal') return null;
  return {
    ruleId: 'stress-release-not-indicated',
    severity: 'tip',
    message: `${context.formatTooth(position)} borders no free end, so there is no sinking saddle to release it from. A simpler clasp braces it better.`,
    ...createReplaceClaspFix(context, claspedTooth),
  };
}

const CLASP_TYPE_RULES = [
  checkRigidClasp,
  checkRingTooth,
  checkBarClearance,
  checkIncisorClasp,
  checkFulcrumSide,
  checkEsthetics,
  checkStressRelease,
];

/** Checks that each clasp type suits its tooth, whatever the undercut. */
export function checkClaspTypes(context: CheckContext): Finding[] {
  const findings: Finding[] = [];
  for (const claspedTooth of context.claspedTeeth) {
    const { position, clasp } = claspedTooth;
    for (const checkRule of CLASP_TYPE_RULES) {
      const finding = checkRule(context, claspedTooth);
      if (finding) findings.push({ toothPosition: position, component: clasp, ...finding });
    }
  }
  return findings;
}
