import { formatList } from '../../dentition/notation';
import { isMolar } from '../../dentition/teeth';
import { formatUndercutDepth, UNDERCUT_LABELS, type UndercutZone } from '../../dentition/undercuts';
import { listReachableZones, listRequiredRests } from '../../framework/claspLayout';
import { CLASP_TABLE, isCastClasp, isRigidClasp } from '../../framework/claspTable';
import { planSupportRests } from '../../framework/restPlan';
import { hasRestSeat } from '../../framework/restSeats';
import type { CheckContext, ClaspedTooth } from '../checkContext';
import type { Finding } from '../findings';
import { createAddRestsFix, createReplaceClaspFix, createUndercutAction } from '../fixActions';

function formatZone(zone: UndercutZone): string {
  return UNDERCUT_LABELS[zone].toLowerCase();
}

function checkRequiredRest(context: CheckContext, claspedTooth: ClaspedTooth): Finding | null {
  const { clasp, position, role } = claspedTooth;
  const rest = listRequiredRests(context.analysis, clasp).find(
    ({ toothPositions }) => toothPositions[0] === position,
  );
  if (!rest || hasRestSeat(context.seats, position, rest.detail)) return null;
  // A clasp that requires a distal rest on a terminal abutment is at fault itself.
  if (role === 'terminal' && rest.detail === 'distal') return null;
  const supportRests = role === 'auxiliary' ? [] : planSupportRests(context.analysis, position);
  const misplacedSeat = context.seats.find(
    (seat) =>
      seat.position === position && supportRests.every(({ detail }) => detail !== seat.surface),
  );
  return {
    ruleId: 'clasp-undercut-mismatch',
    severity: 'error',
    toothPosition: position,
    component: misplacedSeat?.component,
    message: `To use this undercut, ${CLASP_TABLE[clasp.detail].phrase} needs a ${rest.detail} rest, which ${context.formatTooth(position)} does not have.`,
    ...createAddRestsFix(context, [rest]),
  };
}

function checkUndercutLocation(context: CheckContext, claspedTooth: ClaspedTooth): Finding | null {
  const { clasp, position, role, tooth } = claspedTooth;
  if (tooth.undercutLocation === 'none') {
    return {
      ruleId: 'undercut-not-set',
      severity: 'warning',
      toothPosition: position,
      message: `A clasp holds only where its tip lies in an undercut, and none is recorded on ${context.formatTooth(position)}.`,
      fix: 'Set the undercut so that the clasp can be matched to it.',
      action: createUndercutAction(context, position),
    };
  }
  const reachableZones = listReachableZones(context.analysis, clasp, position);
  if (reachableZones.includes(tooth.undercutLocation)) {
    return checkRequiredRest(context, claspedTooth);
  }
  const rigidityNote =
    role === 'terminal' && isRigidClasp(clasp.detail)
      ? ' It is also too rigid for a free end.'
      : '';
  return {
    ruleId: 'clasp-undercut-mismatch',
    severity: 'error',
    toothPosition: position,
    component: clasp,
    message: `The undercut on ${context.formatTooth(position)} is ${formatZone(tooth.undercutLocation)}, but here ${CLASP_TABLE[clasp.detail].phrase} needs a ${formatList(reachableZones.map(formatZone), 'or')} one.${rigidityNote}`,
    ...createReplaceClaspFix(context, claspedTooth),
  };
}

function checkCastDepth(context: CheckContext, claspedTooth: ClaspedTooth): Finding | null {
  const { clasp, position, tooth } = claspedTooth;
  const maxDepthMm = isMolar(position) ? 0.5 : 0.25;
  if (!isCastClasp(clasp.detail) || tooth.undercutDepth <= maxDepthMm) return null;
  return {
    ruleId: 'cast-clasp-depth-exceeded',
    severity: tooth.undercutDepth > 0.5 ? 'warning' : 'tip',
    toothPosition: position,
    component: clasp,
    message: `A cast arm is stiff. Flexing out of ${formatUndercutDepth(tooth.undercutDepth)} strains ${context.formatTooth(position)} and can bend or break the arm.`,
    fix: `Set the tip nearer the survey line, in ${formatUndercutDepth(maxDepthMm)}, or use wrought wire where it reaches.`,
    action: createUndercutAction(context, position),
  };
}

function checkWireDepth(context: CheckContext, claspedTooth: ClaspedTooth): Finding | null {
  const { clasp, position, tooth } = claspedTooth;
  if (isCastClasp(clasp.detail) || tooth.undercutDepth !== 0.25) return null;
  return {
    ruleId: 'wire-undercut-depth',
    severity: 'tip',
    toothPosition: position,
    component: clasp,
    message: `Wrought wire is so flexible that 0.25 mm on ${context.formatTooth(position)} gives it little grip.`,
    fix: 'Set the tip in 0.50 mm if the tooth has that much undercut.',
    action: createUndercutAction(context, position),
  };
}

/** Checks each clasp against the recorded location and depth of its undercut. */
export function checkUndercuts(context: CheckContext): Finding[] {
  return context.claspedTeeth
    .flatMap((claspedTooth) => [
      checkUndercutLocation(context, claspedTooth),
      checkCastDepth(context, claspedTooth),
      checkWireDepth(context, claspedTooth),
    ])
    .filter((finding) => finding !== null);
}
