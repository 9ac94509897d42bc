import { uniq } from 'es-toolkit/array';

import { isIncisor, isMolar, sortPositions } from '../../dentition/teeth';
import { filterComponents, listComponentPositions } from '../../framework/components';
import {
  FULCRUM_LINE_TOLERANCE_MM,
  getSeatDistance,
  selectIndirectRetainerTeeth,
} from '../../framework/indirectRetention';
import { hasRestSeat, type RestSeat } from '../../framework/restSeats';
import { hasDistalExtension } from '../../kennedy/analyzeArch';
import { hasMostRests, isUnfinished } from './completeness';
import { getFindingTopic, listFindingRemarks, MISSING_CLASP_RULE_IDS } from './findingRemarks';
import { createGradingContext, isSupportingTooth, type GradingContext } from './gradingContext';
import type { Remark } from './marks';

const UNFINISHED_REMARK: Remark = {
  mark: 'needsWork',
  title: 'Too little to mark',
  reason:
    'Whether the denture can rotate depends on the rest of the framework. Finish that, then decide if it needs an indirect retainer.',
  toothPositions: [],
};

const CLASS_III_REMARK: Remark = {
  mark: 'best',
  title: 'None needed',
  reason: 'Teeth support both ends of every saddle, so you were right to leave it out.',
  toothPositions: [],
};

const NO_ELIGIBLE_TOOTH_REMARK: Remark = {
  mark: 'best',
  title: 'No tooth can serve',
  reason: 'No suitable tooth stands in front of the fulcrum line.',
  toothPositions: [],
};

function isInFrontOfFulcrum({ analysis, fulcrumLine }: GradingContext, seat: RestSeat): boolean {
  return (
    fulcrumLine !== null && getSeatDistance(analysis, fulcrumLine, seat) > FULCRUM_LINE_TOLERANCE_MM
  );
}

/** Returns the teeth whose seat serves indirect retention alone, whichever tool placed it. */
export function listAuxiliaryRetainerPositions(context: GradingContext): number[] {
  const seats = context.seats
    .filter((seat) => !isSupportingTooth(context, seat.position))
    .filter((seat) => seat.isIndirectRetainer || isInFrontOfFulcrum(context, seat));
  const modelRestPositions = listComponentPositions(context.modelComponents, 'rest');
  return sortPositions(uniq(seats.map(({ position }) => position))).filter(
    (position) => !modelRestPositions.includes(position),
  );
}

function hasRetainer({ seats }: GradingContext): boolean {
  return seats.some((seat) => seat.isIndirectRetainer);
}

function hasRestFault({ findings }: GradingContext): boolean {
  return findings.some(
    (finding) =>
      finding.severity !== 'tip' &&
      (getFindingTopic(finding) === 'support' || MISSING_CLASP_RULE_IDS.includes(finding.ruleId)),
  );
}

/** Substitutes the generated rests, except those on incisors, which the check does not require. */
function substituteModelRests({
  design,
  modelComponents,
  notation,
}: GradingContext): GradingContext {
  const modelRests = filterComponents(modelComponents, 'rest').filter(
    ({ toothPositions }) => !isIncisor(toothPositions[0]),
  );
  const positions = listComponentPositions(modelRests, 'rest');
  const keptComponents = design.components.filter(
    ({ type, toothPositions }) => type !== 'rest' || !positions.includes(toothPositions[0]),
  );
  return createGradingContext(
    { ...design, components: [...keptComponents, ...modelRests] },
    notation,
  );
}

function createLeverageRemark(context: GradingContext): Remark {
  const { analysis, fulcrumLine, seats, formatTeeth } = context;
  const selected = selectIndirectRetainerTeeth(analysis, fulcrumLine);
  if (selected.length === 0) return NO_ELIGIBLE_TOOTH_REMARK;
  const unrested = selected.filter((position) => !hasRestSeat(seats, position));
  if (unrested.length > 0) {
    return {
      mark: 'acceptable',
      title:
        unrested.length < selected.length
          ? 'Better with one on each side'
          : 'A better position exists',
      reason: `Your design has a rest in front of the fulcrum line, which resists lifting. The first choice is an indirect retainer on ${formatTeeth(selected)}.`,
      toothPositions: unrested,
    };
  }
  const surplus = listAuxiliaryRetainerPositions(context).filter(
    (position) => !selected.includes(position),
  );
  if (surplus.length > 0) {
    return {
      mark: 'acceptable',
      title: 'More indirect retainers than needed',
      reason: `Resting on ${formatTeeth(selected)} is enough. Each extra seat costs sound enamel.`,
      toothPositions: surplus,
    };
  }
  return {
    mark: 'best',
    title: 'The best leverage available',
    reason: `Resting on ${formatTeeth(selected)} stops the denture rotating when sticky food lifts a free end.`,
    toothPositions: selected,
  };
}

function listFulcrumRemarks(context: GradingContext): Remark[] {
  const remarks = listFindingRemarks(context, 'indirectRetention');
  return remarks.length > 0 ? remarks : [createLeverageRemark(context)];
}

/** The rests define the fulcrum line, so their faults are corrected first and cost nothing here. */
function listExtensionRemarks(context: GradingContext): Remark[] {
  const submittedRemarks = listFulcrumRemarks(context);
  const suitsOwnRests = hasRetainer(context) && submittedRemarks[0].mark === 'best';
  if (suitsOwnRests || !hasRestFault(context)) return submittedRemarks;

  const correctedRemarks = listFulcrumRemarks(substituteModelRests(context));
  const [{ mark, toothPositions }] = correctedRemarks;
  if (mark === 'needsWork') return correctedRemarks;
  const isAttempted = hasRetainer(context) || listAuxiliaryRetainerPositions(context).length > 0;
  if (!isAttempted && (isUnfinished(context) || !hasMostRests(context))) return [UNFINISHED_REMARK];
  const unrested = toothPositions.filter((position) => !hasRestSeat(context.seats, position));
  if (mark !== 'best' || unrested.length === 0) return correctedRemarks;
  return [
    {
      mark,
      title: 'The missing rest would serve',
      reason: `The rest that belongs on ${context.formatTeeth(unrested)} also acts as the indirect retainer. Leaving it out is marked once, under Support.`,
      toothPositions: unrested,
    },
  ];
}

/** An anterior saddle rotates about its own abutments, so the molar rests retain it indirectly. */
function createAnteriorSaddleRemark({ components }: GradingContext): Remark {
  const positions = listComponentPositions(components, 'indirectRetainer');
  const surplus = positions.filter((position) => !isMolar(position));
  if (surplus.length > 0) {
    return {
      mark: 'acceptable',
      title: 'Indirect retainer adds little',
      reason: 'The rests of the molar clasps lie further from the front saddle and do this better.',
      toothPositions: surplus,
    };
  }
  return {
    mark: 'best',
    title: 'No separate retainer needed',
    reason:
      'In Class IV, the rests of the molar clasps stop the front saddle tipping off its ridge.',
    toothPositions: positions,
  };
}

export function listIndirectRetentionRemarks(context: GradingContext): Remark[] {
  if (hasDistalExtension(context.analysis)) return listExtensionRemarks(context);
  if (isUnfinished(context)) return [UNFINISHED_REMARK];
  if (context.analysis.kennedyClass === 'IV') return [createAnteriorSaddleRemark(context)];
  const remarks = listFindingRemarks(context, 'indirectRetention');
  return remarks.length > 0 ? remarks : [CLASS_III_REMARK];
}
