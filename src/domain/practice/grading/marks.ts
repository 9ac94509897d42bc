import { uniqBy } from 'es-toolkit/array';

import { SUITABILITY_LABELS } from '../../check/assessComponent';
import { explainFinding, type Finding } from '../../check/findings';
import { RULE_TABLE, type RuleId } from '../../check/ruleTable';
import type { PracticeTopic } from '../topics';

/** Lowest first. */
const MARKS = ['needsWork', 'acceptable', 'best'] as const;
export type Mark = (typeof MARKS)[number];

export const MARK_TABLE: Record<Mark, { readonly label: string; readonly score: number }> = {
  needsWork: { label: 'Needs work', score: 0 },
  acceptable: { label: SUITABILITY_LABELS.acceptable, score: 1 },
  best: { label: SUITABILITY_LABELS.best, score: 2 },
};

export interface Remark {
  readonly mark: Mark;
  readonly title: string;
  readonly reason: string;
  /** Empty when the remark concerns no particular tooth. */
  readonly toothPositions: readonly number[];
  /** Set when the remark reports a finding of the check. */
  readonly ruleId?: RuleId;
}

export interface StageGrade {
  readonly topic: PracticeTopic;
  readonly mark: Mark;
  /** Never empty, lowest mark first. */
  readonly remarks: readonly Remark[];
}

export function createFindingRemark(finding: Finding): Remark {
  const { ruleId, severity, toothPosition } = finding;
  return {
    mark: severity === 'tip' ? 'acceptable' : 'needsWork',
    title: RULE_TABLE[ruleId].title,
    reason: explainFinding(finding),
    toothPositions: toothPosition === null ? [] : [toothPosition],
    ruleId,
  };
}

/** A stage takes the lowest mark of `remarks`, which must not be empty, and one remark per tooth. */
export function createStageGrade(topic: PracticeTopic, remarks: readonly Remark[]): StageGrade {
  const sortedRemarks = MARKS.flatMap((mark) => remarks.filter((remark) => remark.mark === mark));
  return {
    topic,
    mark: sortedRemarks[0].mark,
    remarks: uniqBy(sortedRemarks, ({ toothPositions, title }) => toothPositions.at(0) ?? title),
  };
}
