import { groupBy, uniq } from 'es-toolkit/array';

import { RULE_TABLE } from '../check/ruleTable';
import { getTooth, type Dentition } from '../dentition/dentition';
import { formatList, formatToothRange, type Notation } from '../dentition/notation';
import { ARCH_LABELS, sortAnteriorFirst } from '../dentition/teeth';
import { formatUndercutDepth } from '../dentition/undercuts';
import { getComponentLabel } from '../framework/componentLabels';
import { filterComponents, type Clasp } from '../framework/components';
import type { Design } from '../framework/design';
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

/** Example: "Mandibular · Lingual bar". */
export function formatDesignSubtitle({ dentition, components }: Design): string {
  const connectorLabels = filterComponents(components, 'majorConnector').map(getComponentLabel);
  return [ARCH_LABELS[dentition.arch], ...connectorLabels].join(' · ');
}

export interface ClaspSummary {
  /** Example: "RPI on 45 and 35". */
  readonly title: string;
  /** Example: "MB · 0.25 mm". */
  readonly undercuts: string;
}

function formatClaspUndercuts(dentition: Dentition, { toothPositions }: Clasp): string {
  const teeth = sortAnteriorFirst(toothPositions).map((position) => getTooth(dentition, position));
  const locations = teeth.map((tooth) => tooth.undercutLocation);
  const depths = uniq(teeth.map((tooth) => formatUndercutDepth(tooth.undercutDepth)));
  return `${locations.join(', ')} · ${depths.join(', ')}`;
}

/** Lists the clasps of a card. Clasps of one type in equal undercuts share an entry. */
export function summarizeClasps(
  { dentition, components }: Design,
  notation: Notation,
): ClaspSummary[] {
  const groups = groupBy(
    filterComponents(components, 'clasp'),
    (clasp) => `${clasp.detail}:${formatClaspUndercuts(dentition, clasp)}`,
  );
  return Object.values(groups).map((clasps) => {
    const teeth = clasps.map((clasp) =>
      formatToothRange(dentition.arch, clasp.toothPositions, notation),
    );
    return {
      title: `${getComponentLabel(clasps[0])} on ${formatList(teeth)}`,
      undercuts: formatClaspUndercuts(dentition, clasps[0]),
    };
  });
}
