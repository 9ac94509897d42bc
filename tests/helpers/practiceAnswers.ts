import { createSeededRandom } from '../../dev/seededRandom';
import {
  CLASP_TABLE,
  VERDICT_LABELS,
  type PracticeItem,
  type PracticeTopic,
  type RandomSource,
  type TopicResult,
} from '../../src/domain';
import { findSeed } from './seededRandom';

// This module loads in Jest and in Playwright.

export type Outcome = 'correct' | 'wrong';

interface Control {
  readonly role: 'button' | 'radio';
  readonly name: string;
}

/** Returns the controls to press, in order, to answer `item` with the given outcome. */
export function listAnswerControls(item: PracticeItem, outcome: Outcome): Control[] {
  const isCorrect = outcome === 'correct';
  switch (item.mode) {
    case 'approveReturn': {
      const verdict = (item.correctAnswer === 'approve') === isCorrect ? 'approve' : 'return';
      return [{ role: 'button', name: VERDICT_LABELS[verdict] }];
    }
    case 'whichClasp': {
      const answer = item.options.find((option) => (option === item.correctAnswer) === isCorrect)!;
      return [{ role: 'button', name: CLASP_TABLE[answer].label }];
    }
    case 'nameClass': {
      const { kennedyClass, modificationCount } = item.correctAnswer;
      const wrongClass = kennedyClass === 'III' ? 'II' : 'III';
      const increaseControl: Control = { role: 'button', name: 'Increase modifications' };
      return [
        { role: 'radio', name: `Class ${isCorrect ? kennedyClass : wrongClass}` },
        ...Array<Control>(modificationCount).fill(increaseControl),
        { role: 'button', name: 'Submit' },
      ];
    }
  }
}

/** Returns the lowest seed whose first round satisfies `predicate`, with that round. */
export function findSeededRound<Item>(
  generateRound: (random: RandomSource) => Item[],
  predicate: (items: Item[]) => boolean = () => true,
): { seed: number; items: Item[] } {
  const seed = findSeed((random) => predicate(generateRound(random)));
  return { seed, items: generateRound(createSeededRandom(seed)) };
}

export function buildTopicResults(
  topic: PracticeTopic,
  correctCount: number,
  answerCount: number,
): TopicResult[] {
  return Array.from({ length: answerCount }, (_, index) => ({
    topic,
    correct: index < correctCount,
  }));
}
