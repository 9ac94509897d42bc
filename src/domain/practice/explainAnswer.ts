import { explainFinding } from '../check/findings';
import { RULE_TABLE } from '../check/ruleTable';
import type { Notation } from '../dentition/notation';
import { CLASP_TABLE } from '../framework/claspTable';
import { formatComponentTitle, getComponentLabel } from '../framework/componentLabels';
import { explainComponent } from '../framework/explainComponent';
import { createManualClasp, findPlacementProblem } from '../framework/placement';
import { analyzeArch } from '../kennedy/analyzeArch';
import { formatKennedyLabel } from '../kennedy/classifyArch';
import { explainClassification } from '../kennedy/explainClassification';
import { findClaspError } from './claspItem';
import { listDesignFindings } from './flaws';
import type { Answered, AnsweredItem, ClaspItem, ClassItem, ReviewItem, Verdict } from './items';

export const VERDICT_LABELS: Record<Verdict, string> = { approve: 'Approve', return: 'Return' };

export interface AnswerExplanation {
  /** Names the student's answer. */
  readonly answerLabel: string;
  /** Names the right answer: the flaw, the clasp or the class. */
  readonly title: string;
  /** Why that answer is right. */
  readonly reason: string;
  /** Why the chosen clasp fails. Absent for a right answer and in the other exercises. */
  readonly objection?: string;
}

function explainVerdict(item: Answered<ReviewItem>, notation: Notation): AnswerExplanation {
  const { design, flawedCase } = item;
  const answerLabel = VERDICT_LABELS[item.answer];
  if (item.correctAnswer === 'return') {
    const [finding] = listDesignFindings(design, notation);
    return {
      answerLabel,
      title: RULE_TABLE[finding.ruleId].title,
      reason: explainFinding(finding),
    };
  }
  const { dentition, components } = design;
  const subject = getComponentLabel(flawedCase.correctComponent);
  const purpose = explainComponent(dentition, components, flawedCase.correctComponent, notation);
  return { answerLabel, title: 'This design has no flaw', reason: `${subject}: ${purpose}` };
}

function explainClaspChoice(item: Answered<ClaspItem>, notation: Notation): AnswerExplanation {
  const { position, answer, correctAnswer } = item;
  const { dentition, components } = item.design;
  const analysis = analyzeArch(dentition);
  const correctClasp = createManualClasp(analysis, position, correctAnswer);
  const chosenClasp = createManualClasp(analysis, position, answer);
  return {
    answerLabel: CLASP_TABLE[answer].label,
    title: formatComponentTitle(dentition.arch, correctClasp, notation),
    reason: explainComponent(dentition, components, correctClasp, notation),
    objection:
      findPlacementProblem(analysis, chosenClasp, notation) ??
      findClaspError(analysis, chosenClasp, position, notation)?.message,
  };
}

function explainClassChoice(item: Answered<ClassItem>, notation: Notation): AnswerExplanation {
  return {
    answerLabel: formatKennedyLabel(item.answer),
    title: formatKennedyLabel(item.correctAnswer),
    reason: explainClassification(item.design.dentition, notation),
  };
}

export function explainAnswer(item: AnsweredItem, notation: Notation): AnswerExplanation {
  switch (item.mode) {
    case 'approveReturn':
      return explainVerdict(item, notation);
    case 'whichClasp':
      return explainClaspChoice(item, notation);
    case 'nameClass':
      return explainClassChoice(item, notation);
  }
}
