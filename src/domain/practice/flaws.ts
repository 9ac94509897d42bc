import { uniq } from 'es-toolkit/array';

import { checkDesign } from '../check/checkDesign';
import type { Finding } from '../check/findings';
import { DEFAULT_NOTATION, type Notation } from '../dentition/notation';
import { applyEdits } from '../framework/applyEdit';
import type { Component } from '../framework/components';
import type { Design } from '../framework/design';
import type { DesignEdit } from '../framework/edits';
import { analyzeArch } from '../kennedy/analyzeArch';
import { FLAW_TABLE, type ComponentChange, type FlawRuleId } from './flawTable';
import { pickElement, sampleUntilAccepted, type RandomSource } from './random';
import { clearUnclaspedUndercuts } from './survey';
import { generateUncheckedCase } from './surveyedCase';

export type { FlawRuleId };

/** `RULE_TABLE[ruleId]` holds the title and the topic of each. */
export const FLAW_RULE_IDS = Object.keys(FLAW_TABLE) as readonly FlawRuleId[];

export interface FlawedCase {
  readonly ruleId: FlawRuleId;
  /** The generated design. The check has no finding for it, not even a tip. */
  readonly correctDesign: Design;
  /** The check's only finding for it is an error of `ruleId`. */
  readonly flawedDesign: Design;
  /** The component of `correctDesign` that the flaw removes or replaces. */
  readonly correctComponent: Component;
  /** The teeth on which the two designs differ; empty for a major connector. */
  readonly toothPositions: readonly number[];
}

export function listDesignFindings(
  { dentition, components }: Design,
  notation: Notation = DEFAULT_NOTATION,
): Finding[] {
  return checkDesign(dentition, components, notation).unwrapOr([]);
}

function createEdit({ component, replacement }: ComponentChange): DesignEdit {
  return replacement
    ? { type: 'replaceComponent', component, replacement }
    : { type: 'removeComponent', component };
}

function hasOnlyError(design: Design, ruleId: FlawRuleId): boolean {
  const findings = listDesignFindings(design);
  return findings.length === 1 && findings[0].ruleId === ruleId && findings[0].severity === 'error';
}

/** Returns null when the design has no site for the flaw, or the check does not confirm it. */
function injectFlaw(random: RandomSource, design: Design, ruleId: FlawRuleId): FlawedCase | null {
  const { dentition, components } = design;
  const analysis = analyzeArch(dentition);
  const mutations = FLAW_TABLE[ruleId].listMutations({ analysis, components });
  // A student could defend returning a design that has a tip.
  if (mutations.length === 0 || listDesignFindings(design).length > 0) return null;
  const correctDesign = clearUnclaspedUndercuts(design);
  const mutation = pickElement(random, mutations);
  const outcome = applyEdits(correctDesign, mutation.map(createEdit));
  if (outcome.isErr() || !hasOnlyError(outcome.value.design, ruleId)) return null;
  return {
    ruleId,
    correctDesign,
    flawedDesign: outcome.value.design,
    correctComponent: mutation[0].component,
    toothPositions: uniq(mutation.flatMap(({ component }) => component.toothPositions)),
  };
}

/** Returns one case with and without an error of `ruleId`. Only its clasped teeth are surveyed. */
export function generateFlawedCase(random: RandomSource, ruleId: FlawRuleId): FlawedCase {
  const { condition, kennedyClasses } = FLAW_TABLE[ruleId];
  return sampleUntilAccepted(() => {
    const kennedyClass = kennedyClasses && pickElement(random, kennedyClasses);
    const design = generateUncheckedCase(random, { kennedyClass, condition });
    return injectFlaw(random, design, ruleId);
  });
}
