import { isEqual } from 'es-toolkit/predicate';

import type { ClaspType } from '../framework/components';
import type { Design } from '../framework/design';
import type { KennedyClass } from '../kennedy/classifyArch';
import type { FlawedCase } from './flaws';
import type { PracticeMode, PracticeTopic } from './topics';

export type Verdict = 'approve' | 'return';

export interface ClassAnswer {
  readonly kennedyClass: KennedyClass;
  readonly modificationCount: number;
}

interface BaseItem<Mode extends PracticeMode, Answer> {
  readonly mode: Mode;
  /** The topic that the answer counts towards. Null when a miss would not identify one. */
  readonly topic: PracticeTopic | null;
  readonly design: Design;
  readonly correctAnswer: Answer;
}

/** `design` is the flawed design of `flawedCase` when the answer is `return`, else the correct one. */
export interface ReviewItem extends BaseItem<'approveReturn', Verdict> {
  readonly flawedCase: FlawedCase;
}

/** `design` includes the clasp that is asked for. */
export interface ClaspItem extends BaseItem<'whichClasp', ClaspType> {
  readonly position: number;
  readonly options: readonly ClaspType[];
}

/** `design` has no framework. */
export type ClassItem = BaseItem<'nameClass', ClassAnswer>;

export type PracticeItem = ReviewItem | ClaspItem | ClassItem;

/** An item with the answer that the student gave. */
export type Answered<Item extends PracticeItem> = Item & { readonly answer: Item['correctAnswer'] };

export type AnsweredItem = Answered<ReviewItem> | Answered<ClaspItem> | Answered<ClassItem>;

export function isAnswerCorrect({ answer, correctAnswer }: AnsweredItem): boolean {
  return isEqual(answer, correctAnswer);
}

export function countCorrectAnswers(answeredItems: readonly AnsweredItem[]): number {
  return answeredItems.filter(isAnswerCorrect).length;
}
