import { assessComponent } from '../../check/assessComponent';
import type { Finding } from '../../check/findings';
import { formatClasp } from '../../check/fixActions';
import { SIDES, type Side } from '../../dentition/teeth';
import { listSideClasps, replanClasp } from '../../framework/claspPlan';
import { isBarClasp } from '../../framework/claspTable';
import { formatComponentTitle } from '../../framework/componentLabels';
import { findClasp, listComponentPositions, type Clasp } from '../../framework/components';
import { explainComponent } from '../../framework/explainComponent';
import { listFindingRemarks } from './findingRemarks';
import type { GradingContext } from './gradingContext';
import type { Remark } from './marks';

/** Returns the members of `clasps` that share no tooth with any of `otherClasps`. */
function listUnmatchedClasps(clasps: readonly Clasp[], otherClasps: readonly Clasp[]): Clasp[] {
  return clasps.filter(({ toothPositions }) =>
    toothPositions.every((position) => !findClasp(otherClasps, position)),
  );
}

/** The check accepts one clasp on a side, wherever it is. */
function findDistributionRemark(context: GradingContext, side: Side): Remark | null {
  const { components, modelComponents, findings, formatTeeth } = context;
  const clasps = listSideClasps(components, side);
  if (clasps.length === 0) return null;
  const modelClasps = listSideClasps(modelComponents, side);
  const omitted = listComponentPositions(listUnmatchedClasps(modelClasps, clasps), 'clasp');
  const modelTeeth = formatTeeth(listComponentPositions(modelClasps, 'clasp'));
  if (clasps.length < modelClasps.length) {
    return {
      mark: 'acceptable',
      title: 'Too little retention',
      reason: `This case calls for ${modelClasps.length} clasps on the patient's ${side}, on ${modelTeeth}. With ${clasps.length}, that side lifts more easily.`,
      toothPositions: omitted,
    };
  }
  if (omitted.length > 0) {
    return {
      mark: 'acceptable',
      title: 'A better tooth to clasp',
      reason: `The patient's ${side} is held, but clasping ${modelTeeth} resists lifting and tipping better.`,
      toothPositions: omitted,
    };
  }
  const isExcessReported = findings.some(({ ruleId }) => ruleId === 'clasp-count-excessive');
  if (clasps.length === modelClasps.length || isExcessReported) return null;
  return {
    mark: 'acceptable',
    title: 'More clasps than this side needs',
    reason: `The patient's ${side} has ${clasps.length} clasps where ${modelClasps.length} would do. Each extra one covers enamel and holds plaque.`,
    toothPositions: listComponentPositions(listUnmatchedClasps(clasps, modelClasps), 'clasp'),
  };
}

function hasClaspFinding(findings: readonly Finding[], { toothPositions }: Clasp): boolean {
  return findings.some(
    ({ component }) =>
      component?.type === 'clasp' && component.toothPositions.includes(toothPositions[0]),
  );
}

function findAlternativeRemark(context: GradingContext, clasp: Clasp): Remark | null {
  const { analysis, design, clasps, findings, modelFindings, notation } = context;
  if (hasClaspFinding(findings, clasp)) return null;
  // In Class I the table's cast clasp is a mistake on any tooth but a terminal abutment.
  if (analysis.kennedyClass === 'I' && !findClasp(context.modelComponents, clasp.toothPositions[0]))
    return null;
  if (assessComponent(design, clasp, notation).suitability === 'best') return null;
  // A bar that avoids the generated clasp's tip, such as a visible arm on a canine, is no worse.
  if (isBarClasp(clasp.detail) && hasClaspFinding(modelFindings, clasp)) return null;
  const firstChoice = replanClasp(analysis, clasps, clasp.toothPositions[0]);
  const explanation = explainComponent(design.dentition, design.components, firstChoice, notation);
  return {
    mark: 'acceptable',
    title: formatComponentTitle(design.dentition.arch, clasp, notation),
    reason: `It works here, but the first choice is ${formatClasp(context, firstChoice)}. ${explanation}`,
    toothPositions: clasp.toothPositions,
  };
}

export function listRetentionRemarks(context: GradingContext): Remark[] {
  const remarks = [
    ...listFindingRemarks(context, 'retention'),
    ...SIDES.map((side) => findDistributionRemark(context, side)),
    ...context.clasps.map((clasp) => findAlternativeRemark(context, clasp)),
  ].filter((remark) => remark !== null);
  if (remarks.length > 0) return remarks;
  return [
    {
      mark: 'best',
      title: 'Every clasp suits its tooth',
      reason: 'Each one reaches its undercut, and together they hold both sides of the arch.',
      toothPositions: listComponentPositions(context.components, 'clasp'),
    },
  ];
}
