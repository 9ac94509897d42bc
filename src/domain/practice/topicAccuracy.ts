import { isAnswerCorrect, type AnsweredItem } from './items';
import type { PracticeTopic } from './topics';

/** A topic is weak while its accuracy is below this fraction. */
export const TARGET_ACCURACY = 0.8;

const MAX_ROUND_TOPIC_COUNT = 3;

export interface TopicResult {
  readonly topic: PracticeTopic;
  readonly correct: boolean;
}

export interface TopicAccuracy {
  readonly topic: PracticeTopic;
  readonly correctCount: number;
  readonly answerCount: number;
  /** In 0..1. */
  readonly accuracy: number;
  readonly isWeak: boolean;
}

export function listTopicResults(answeredItems: readonly AnsweredItem[]): TopicResult[] {
  return answeredItems.flatMap((item) =>
    item.topic === null ? [] : { topic: item.topic, correct: isAnswerCorrect(item) },
  );
}

/** Returns the accuracy of each topic, lowest first. No `recentResults` may be empty. */
export function rankTopics(
  histories: readonly { topic: PracticeTopic; recentResults: readonly boolean[] }[],
): TopicAccuracy[] {
  return histories
    .map(({ topic, recentResults }) => {
      const correctCount = recentResults.filter(Boolean).length;
      const answerCount = recentResults.length;
      const accuracy = correctCount / answerCount;
      return { topic, correctCount, answerCount, accuracy, isWeak: accuracy < TARGET_ACCURACY };
    })
    .sort(
      (first, second) => first.accuracy - second.accuracy || second.answerCount - first.answerCount,
    );
}

/** Returns the topics for a weak-topic round, weakest first, from the output of `rankTopics`. */
export function selectWeakestTopics(rankedTopics: readonly TopicAccuracy[]): PracticeTopic[] {
  return rankedTopics
    .filter(({ isWeak }) => isWeak)
    .slice(0, MAX_ROUND_TOPIC_COUNT)
    .map(({ topic }) => topic);
}
