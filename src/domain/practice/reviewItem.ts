import { RULE_TABLE } from '../check/ruleTable';
import { generateFlawedCase, type FlawRuleId } from './flaws';
import type { ReviewItem, Verdict } from './items';
import type { RandomSource } from './random';

/**
 * A correct card shows a case that could have had the flaw of `ruleId`. Both verdicts therefore
 * draw on the same cases, and neither a class nor a clinical condition predicts the answer.
 */
export function generateReviewItem(
  random: RandomSource,
  ruleId: FlawRuleId,
  correctAnswer: Verdict,
): ReviewItem {
  const flawedCase = generateFlawedCase(random, ruleId);
  return {
    mode: 'approveReturn',
    topic: RULE_TABLE[ruleId].topic,
    design: correctAnswer === 'return' ? flawedCase.flawedDesign : flawedCase.correctDesign,
    correctAnswer,
    flawedCase,
  };
}
