import { ok } from 'neverthrow';

import { openTestDatabase } from '../../tests/helpers/testDatabase';
import { listTopicHistories, recordTopicResults } from './topicRepository';

describe('recordTopicResults', () => {
  it('appends each result to its own topic', async () => {
    const database = openTestDatabase();
    await recordTopicResults(database, [
      { topic: 'retention', correct: false },
      { topic: 'support', correct: true },
    ]);

    await recordTopicResults(database, [{ topic: 'support', correct: false }]);

    expect(await listTopicHistories(database)).toEqual(
      ok([
        { topic: 'retention', recentResults: [false] },
        { topic: 'support', recentResults: [true, false] },
      ]),
    );
  });

  it('keeps the latest 20 results of a topic', async () => {
    const database = openTestDatabase();
    await recordTopicResults(database, [{ topic: 'bases', correct: false }]);

    await recordTopicResults(database, Array(20).fill({ topic: 'bases', correct: true }));

    expect(await listTopicHistories(database)).toEqual(
      ok([{ topic: 'bases', recentResults: Array(20).fill(true) }]),
    );
  });
});
