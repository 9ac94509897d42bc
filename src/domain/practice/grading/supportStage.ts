import { formatComponentTitle } from '../../framework/componentLabels';
import {
  filterComponents,
  findClasp,
  isSameComponent,
  listComponentPositions,
  type Rest,
} from '../../framework/components';
import { planClaspRests } from '../../framework/restPlan';
import { getAbutment } from '../../kennedy/analyzeArch';
import { isNearlyBlank } from './completeness';
import { listFindingRemarks } from './findingRemarks';
import type { GradingContext } from './gradingContext';
import { listAuxiliaryRetainerPositions } from './indirectRetentionStage';
import type { Remark } from './marks';

/** The rests that go with the student's own clasp count as well as those of the generated design. */
function isPlannedRest(
  { analysis, components, modelComponents }: GradingContext,
  rest: Rest,
): boolean {
  const clasp = findClasp(components, rest.toothPositions[0]);
  const claspRests = clasp ? planClaspRests(analysis, clasp) : [];
  return [...modelComponents, ...claspRests].some((planned) => isSameComponent(planned, rest));
}

function describeOptionalRest({ analysis, components }: GradingContext, rest: Rest): string {
  const [position] = rest.toothPositions;
  if (getAbutment(analysis, position).role === 'terminal') {
    return 'This clasp is flexible enough for a distal rest, but a mesial rest alone tips a free-end abutment less.';
  }
  return findClasp(components, position)?.detail === 'ring'
    ? 'Many schools add this second rest to steady a ring clasp. The model answer does without it, to spare enamel.'
    : 'No saddle or clasp needs this rest, and its seat costs sound enamel.';
}

function createOptionalRestRemark(context: GradingContext, rest: Rest): Remark {
  return {
    mark: 'acceptable',
    title: formatComponentTitle(context.analysis.dentition.arch, rest, context.notation),
    reason: describeOptionalRest(context, rest),
    toothPositions: rest.toothPositions,
  };
}

function listOptionalRestRemarks(context: GradingContext): Remark[] {
  const retainerPositions = listAuxiliaryRetainerPositions(context);
  return filterComponents(context.components, 'rest')
    .filter((rest) => !retainerPositions.includes(rest.toothPositions[0]))
    .filter((rest) => !isPlannedRest(context, rest))
    .map((rest) => createOptionalRestRemark(context, rest));
}

export function listSupportRemarks(context: GradingContext): Remark[] {
  const remarks = [...listFindingRemarks(context, 'support'), ...listOptionalRestRemarks(context)];
  if (isNearlyBlank(context) && remarks.every(({ mark }) => mark !== 'needsWork')) {
    const restedPositions = listComponentPositions(context.components, 'rest');
    return [
      {
        mark: 'needsWork',
        title: 'Too few rests',
        reason:
          'A framework needs rests spread over both sides of the arch, or it rocks and sinks.',
        toothPositions: listComponentPositions(context.modelComponents, 'rest').filter(
          (position) => !restedPositions.includes(position),
        ),
      },
    ];
  }
  if (remarks.length > 0) return remarks;
  const toothPositions = listComponentPositions(context.components, 'rest');
  return [
    {
      mark: 'best',
      title: 'Every abutment has a rest',
      reason: 'The rests pass the bite to the teeth and keep the framework from sinking.',
      toothPositions,
    },
  ];
}
