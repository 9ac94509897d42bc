import { sumBy } from 'es-toolkit/math';

import { DESIGN_TOPICS, type DesignTopic } from '../../check/ruleTable';
import type { Dentition } from '../../dentition/dentition';
import { DEFAULT_NOTATION, type Notation } from '../../dentition/notation';
import type { Design } from '../../framework/design';
import { analyzeArch } from '../../kennedy/analyzeArch';
import { formatKennedyLabel } from '../../kennedy/classifyArch';
import { explainClassification } from '../../kennedy/explainClassification';
import type { ClassAnswer } from '../items';
import type { TopicResult } from '../topicAccuracy';
import { listBaseRemarks } from './baseStage';
import { listConnectorRemarks } from './connectorStage';
import { createGradingContext, type GradingContext } from './gradingContext';
import { listIndirectRetentionRemarks } from './indirectRetentionStage';
import { createStageGrade, MARK_TABLE, type Remark, type StageGrade } from './marks';
import { listRetentionRemarks } from './retentionStage';
import { listSupportRemarks } from './supportStage';

const STAGE_RULES: Record<DesignTopic, (context: GradingContext) => Remark[]> = {
  support: listSupportRemarks,
  retention: listRetentionRemarks,
  indirectRetention: listIndirectRetentionRemarks,
  connectors: listConnectorRemarks,
  bases: listBaseRemarks,
};

export interface Attempt {
  /** Its dentition must have a span. */
  readonly design: Design;
  /** Null when there was nothing to classify, which leaves that stage unmarked. */
  readonly classAnswer: ClassAnswer | null;
  /** True when the student requested the Kennedy class, and so answered the modifications only. */
  readonly isClassGiven: boolean;
}

export interface AttemptGrade {
  /** In `PRACTICE_TOPICS` order. */
  readonly stages: readonly StageGrade[];
  readonly score: number;
  readonly maxScore: number;
}

export function isClassAnswerCorrect(dentition: Dentition, answer: ClassAnswer): boolean {
  const { kennedyClass, modificationCount } = analyzeArch(dentition);
  return answer.kennedyClass === kennedyClass && answer.modificationCount === modificationCount;
}

function gradeClassification(
  dentition: Dentition,
  answer: ClassAnswer,
  notation: Notation,
): StageGrade {
  const analysis = analyzeArch(dentition);
  const isCorrect = isClassAnswerCorrect(dentition, answer);
  const label = formatKennedyLabel(analysis);
  const explanation = explainClassification(dentition, notation);
  return createStageGrade('classification', [
    {
      mark: isCorrect ? 'best' : 'needsWork',
      title: isCorrect ? label : `This is ${label}`,
      reason: isCorrect ? explanation : `You chose ${formatKennedyLabel(answer)}. ${explanation}`,
      toothPositions: analysis.spans.flatMap((span) => span.positions),
    },
  ]);
}

/**
 * Marks the five design stages. An error or warning of the check gives `needsWork`. A tip, an
 * accepted alternative, or a component too many or too few that the check allows gives `acceptable`.
 */
export function gradeDesign(design: Design, notation: Notation): StageGrade[] {
  const context = createGradingContext(design, notation);
  return DESIGN_TOPICS.map((topic) => createStageGrade(topic, STAGE_RULES[topic](context)));
}

export function gradeAttempt({ design, classAnswer }: Attempt, notation: Notation): AttemptGrade {
  const stages = [
    ...(classAnswer ? [gradeClassification(design.dentition, classAnswer, notation)] : []),
    ...gradeDesign(design, notation),
  ];
  return {
    stages,
    score: sumBy(stages, ({ mark }) => MARK_TABLE[mark].score),
    maxScore: stages.length * MARK_TABLE.best.score,
  };
}

/** A given class would overstate the student's accuracy in classification, so it has no result. */
export function listAttemptTopicResults(attempt: Attempt): TopicResult[] {
  return gradeAttempt(attempt, DEFAULT_NOTATION)
    .stages.filter(({ topic }) => topic !== 'classification' || !attempt.isClassGiven)
    .map(({ topic, mark }) => ({ topic, correct: mark !== 'needsWork' }));
}
