import { rankTopics, selectWeakestTopics } from './topicAccuracy';
import type { PracticeTopic } from './topics';

function buildHistory(topic: PracticeTopic, correctCount: number, answerCount: number) {
  const recentResults = Array.from({ length: answerCount }, (_, index) => index < correctCount);
  return { topic, recentResults };
}

describe('rankTopics', () => {
  it('computes the accuracy of a topic', () => {
    expect(rankTopics([buildHistory('support', 3, 4)])).toEqual([
      { topic: 'support', correctCount: 3, answerCount: 4, accuracy: 0.75, isWeak: true },
    ]);
  });

  it('ranks the topic with more answers first on a tie', () => {
    const ranked = rankTopics([buildHistory('bases', 1, 2), buildHistory('support', 5, 10)]);

    expect(ranked.map(({ topic }) => topic)).toEqual(['support', 'bases']);
  });
});

describe('selectWeakestTopics', () => {
  it('selects the three lowest, weakest first', () => {
    const ranked = rankTopics([
      buildHistory('support', 7, 10),
      buildHistory('retention', 2, 10),
      buildHistory('connectors', 5, 10),
      buildHistory('bases', 0, 10),
    ]);

    expect(selectWeakestTopics(ranked)).toEqual(['bases', 'retention', 'connectors']);
  });

  it('omits a topic at exactly 80%', () => {
    expect(selectWeakestTopics(rankTopics([buildHistory('support', 16, 20)]))).toEqual([]);
  });
});
