import { countBy } from 'es-toolkit/array';

import { generateSamples, hasRepeatedArch } from '../../../tests/helpers/practiceSamples';
import { createSeededRandom } from '../../../tests/helpers/seededRandom';
import { dentalCaseSchema } from '../framework/schemas';
import { generateTopicRound } from './rounds';
import { PRACTICE_TOPICS } from './topics';

describe('generateTopicRound', () => {
  describe.each(PRACTICE_TOPICS)('on %s', (topic) => {
    const rounds = generateSamples(10, (random) => generateTopicRound(random, [topic]));

    it('asks about that topic only', () => {
      expect(new Set(rounds.flat().map((item) => item.topic))).toEqual(new Set([topic]));
    });

    it('repeats no arch within a round', () => {
      expect(rounds.filter(hasRepeatedArch)).toEqual([]);
    });
  });

  it('gives the weakest of three topics the extra item', () => {
    const items = generateTopicRound(createSeededRandom(1), ['bases', 'support', 'connectors']);

    expect(countBy(items, ({ topic }) => String(topic))).toEqual({
      bases: 4,
      support: 3,
      connectors: 3,
    });
  });

  it('asks about retention with both cards and clasp choices', () => {
    const items = generateSamples(3, (random) => generateTopicRound(random, ['retention'])).flat();

    expect(new Set(items.map(({ mode }) => mode))).toEqual(
      new Set(['approveReturn', 'whichClasp']),
    );
  });

  it('returns the same round for the same seed', () => {
    expect(generateTopicRound(createSeededRandom(7), PRACTICE_TOPICS)).toEqual(
      generateTopicRound(createSeededRandom(7), PRACTICE_TOPICS),
    );
  });

  it('returns designs that can be saved as cases', () => {
    const rounds = generateSamples(30, (random) => generateTopicRound(random, PRACTICE_TOPICS));

    const metadata = { id: 'id', name: 'Practice', createdAt: 0, updatedAt: 0 };
    const results = rounds
      .flat()
      .map(({ design }) => dentalCaseSchema.safeParse({ ...metadata, design }));
    expect(results.filter(({ success }) => !success)).toEqual([]);
  });
});
