import {
  applyEdits,
  collectFindings,
  type Finding,
  type Notation,
  type RuleId,
} from '../../../domain';
import { buildExample, type Example } from './buildExample';
import { MISTAKE_EXAMPLES } from './mistakeExamples';

export interface Mistake {
  readonly example: Example;
  readonly finding: Finding;
  /** Null when the fix is advice and not an edit. */
  readonly correctedExample: Example | null;
}

/** Runs the check on the example for `ruleId`, so that the guide shows the check's own wording. */
export function buildMistake(ruleId: RuleId, notation: Notation): Mistake {
  const example = buildExample(MISTAKE_EXAMPLES[ruleId]);
  const finding = collectFindings(example.dentition, example.components, notation).find(
    (candidate) => candidate.ruleId === ruleId,
  );
  if (!finding) throw new Error(`MISTAKE_EXAMPLES["${ruleId}"] does not violate its rule`);
  if (finding.action?.type !== 'applyEdits') return { example, finding, correctedExample: null };
  const correctedExample = applyEdits(example, finding.action.edits)
    .map(({ design }) => ({ ...example, ...design }))
    .unwrapOr(null);
  return { example, finding, correctedExample };
}
