import { getSide, getToothGroup, isAnterior, isIncisor } from '../../dentition/teeth';
import { CLASP_TABLE } from '../../framework/claspTable';
import { findClasp } from '../../framework/components';
import { planClaspRests, planSupportRests } from '../../framework/restPlan';
import { hasRestSeat, type RestSeat } from '../../framework/restSeats';
import { getAbutment } from '../../kennedy/analyzeArch';
import type { CheckContext, ClaspedTooth } from '../checkContext';
import type { Finding } from '../findings';
import { createAddRestsFix, createMesialRestFix, type Fix } from '../fixActions';

function createSupportFix(context: CheckContext, position: number): Fix {
  const { analysis, components } = context;
  const clasp = findClasp(components, position);
  // A clasp that requires a distal rest on a terminal abutment is at fault itself.
  const rests =
    clasp && getAbutment(analysis, position).role !== 'terminal'
      ? planClaspRests(analysis, clasp).filter((rest) => rest.toothPositions[0] === position)
      : planSupportRests(analysis, position);
  return createAddRestsFix(context, rests);
}

function diagnoseUnrestedTooth(
  context: CheckContext,
  position: number,
): Pick<Finding, 'ruleId' | 'severity' | 'message'> | null {
  const { analysis, components, platedPositions, formatTooth } = context;
  if (findClasp(components, position)) {
    return {
      ruleId: 'clasp-without-rest',
      severity: 'error',
      message: `Without a rest, the clasp on ${formatTooth(position)} slides towards the gum under load and loses its grip.`,
    };
  }
  const { role, spanFacingHalves } = getAbutment(analysis, position);
  const isWeak = isIncisor(position) || spanFacingHalves.length === 2;
  if (role !== 'auxiliary' && !isWeak) {
    return {
      ruleId: 'abutment-without-rest',
      severity: 'error',
      message: `The saddle beside ${formatTooth(position)} has no tooth support there, so it sinks and strips the gum.`,
    };
  }
  if (position === platedPositions.at(0) || position === platedPositions.at(-1)) {
    return {
      ruleId: 'plate-without-terminal-rests',
      severity: 'error',
      message: `The plate ends on ${formatTooth(position)} without a rest, so it slides down the lingual slopes and pushes the teeth outwards.`,
    };
  }
  if (role === 'auxiliary') return null;
  return {
    ruleId: 'abutment-without-rest',
    severity: 'tip',
    message: `${formatTooth(position)} borders a space but has no rest. Some designs spare a weak or lone-standing tooth, at the cost of support for the saddle.`,
  };
}

function checkUnrestedTooth(context: CheckContext, position: number): Finding | null {
  if (hasRestSeat(context.seats, position)) return null;
  const diagnosis = diagnoseUnrestedTooth(context, position);
  if (!diagnosis) return null;
  return { ...diagnosis, toothPosition: position, ...createSupportFix(context, position) };
}

function checkMesialRest(context: CheckContext, claspedTooth: ClaspedTooth): Finding | null {
  const { clasp, position, role } = claspedTooth;
  const { isStressReleasing, phrase } = CLASP_TABLE[clasp.detail];
  if (!isStressReleasing || role !== 'terminal' || isAnterior(position)) return null;
  if (hasRestSeat(context.seats, position, 'mesial')) return null;
  return {
    ruleId: 'mesial-rest-required',
    severity: 'error',
    toothPosition: position,
    component: context.seats.find((seat) => seat.position === position)?.component,
    message: `On ${context.formatTooth(position)}, ${phrase} releases only if the denture rotates about a mesial rest. Otherwise it levers the tooth.`,
    ...createMesialRestFix(context, position),
  };
}

function checkDistalRest(context: CheckContext, seat: RestSeat): Finding | null {
  const { position, surface, component } = seat;
  if (surface !== 'distal' || getAbutment(context.analysis, position).role !== 'terminal') {
    return null;
  }
  const claspType = findClasp(context.components, position)?.detail;
  if (claspType === 'combination' || claspType === 'modifiedTBar') return null;
  return {
    ruleId: 'extension-distal-rest',
    severity: 'warning',
    toothPosition: position,
    component,
    message: `As the free-end saddle sinks, a distal rest tips ${context.formatTooth(position)} backwards.`,
    ...createMesialRestFix(context, position),
  };
}

function checkBoundedRest(context: CheckContext, seat: RestSeat): Finding | null {
  const { analysis, seats, formatTooth } = context;
  const { position, surface, component } = seat;
  const { role, spanFacingHalves } = getAbutment(analysis, position);
  if (role !== 'bounded' || surface === 'cingulum') return null;
  if (spanFacingHalves.some((half) => hasRestSeat(seats, position, half))) return null;
  return {
    ruleId: 'bounded-rest-opposite-span',
    severity: 'tip',
    toothPosition: position,
    component,
    message: `The only rest on ${formatTooth(position)} faces away from the space. A rest beside a bounded saddle supports it most directly.`,
    ...createAddRestsFix(context, planSupportRests(analysis, position)),
  };
}

function checkAbutmentCount({ analysis }: CheckContext): Finding | null {
  const { remainingPositions } = analysis;
  const hasFewTeeth = remainingPositions.length < 3;
  if (!hasFewTeeth && new Set(remainingPositions.map(getSide)).size === 2) return null;
  const cause = hasFewTeeth ? 'Fewer than three teeth remain' : 'All the teeth are on one side';
  return {
    ruleId: 'insufficient-abutments',
    severity: 'warning',
    toothPosition: null,
    message: `${cause}, so a cast framework rocks and may overload what is left.`,
    fix: 'Discuss an acrylic denture, an overdenture or implants with your instructor.',
  };
}

/** A Class IV span without a rest at one end is reported as `abutment-without-rest`. */
function checkAnteriorSupport({ analysis, formatRange }: CheckContext): Finding | null {
  if (analysis.kennedyClass !== 'IV') return null;
  const { positions } = analysis.spans[0];
  if (!positions.some((position) => getToothGroup(position) === 'canine')) return null;
  return {
    ruleId: 'class-4-anterior-support',
    severity: 'tip',
    toothPosition: null,
    message: `The space at ${formatRange(positions)} includes a canine. Its teeth stand well in front of the rests, so it tips like a free end.`,
    fix: 'Cover the anterior ridge fully for support, and keep the clasps as far back as possible.',
  };
}

export function checkRests(context: CheckContext): Finding[] {
  return [
    ...context.analysis.remainingPositions.map((position) => checkUnrestedTooth(context, position)),
    ...context.claspedTeeth.map((claspedTooth) => checkMesialRest(context, claspedTooth)),
    ...context.seats.map((seat) => checkDistalRest(context, seat)),
    ...context.seats.map((seat) => checkBoundedRest(context, seat)),
    checkAbutmentCount(context),
    checkAnteriorSupport(context),
  ].filter((finding) => finding !== null);
}
