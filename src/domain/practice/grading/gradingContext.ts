import { createCheckContext, type CheckContext } from '../../check/checkContext';
import { collectFindings } from '../../check/checkDesign';
import type { Finding } from '../../check/findings';
import type { Notation } from '../../dentition/notation';
import { findClasp, type Component } from '../../framework/components';
import type { Design } from '../../framework/design';
import { generateFramework } from '../../framework/generateFramework';
import { getAbutment } from '../../kennedy/analyzeArch';

/** The facts that the stages share, derived once per submitted design. */
export interface GradingContext extends CheckContext {
  readonly design: Design;
  readonly notation: Notation;
  /** Every violation before suppression, except the tips in `modelFindings`. */
  readonly findings: readonly Finding[];
  readonly modelComponents: readonly Component[];
  readonly modelFindings: readonly Finding[];
}

/** A tip that the generated design also carries follows from the case, not from a choice. */
function isForcedTip(finding: Finding, modelFindings: readonly Finding[]): boolean {
  return (
    finding.severity === 'tip' &&
    modelFindings.some(
      ({ ruleId, toothPosition }) =>
        ruleId === finding.ruleId && toothPosition === finding.toothPosition,
    )
  );
}

export function createGradingContext(design: Design, notation: Notation): GradingContext {
  const { dentition, components } = design;
  const modelComponents = generateFramework(dentition);
  const modelFindings = collectFindings(dentition, modelComponents, notation);
  return {
    ...createCheckContext(dentition, components, notation),
    design,
    notation,
    findings: collectFindings(dentition, components, notation).filter(
      (finding) => !isForcedTip(finding, modelFindings),
    ),
    modelComponents,
    modelFindings,
  };
}

/** False for a tooth that borders no span and has no clasp. */
export function isSupportingTooth(
  { analysis, components }: GradingContext,
  position: number,
): boolean {
  return (
    getAbutment(analysis, position).role !== 'auxiliary' ||
    findClasp(components, position) !== undefined
  );
}
