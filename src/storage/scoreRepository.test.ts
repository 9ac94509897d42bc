import { ok } from 'neverthrow';
import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { fillDisk, freeDisk } from '../../tests/helpers/databaseFaults';
import { unwrapResult } from '../../tests/helpers/storedCases';
import { openTestDatabase } from '../../tests/helpers/testDatabase';
import { listScores, observeScores, recordRound, resetPracticeScores } from './scoreRepository';
import { listTopicHistories, recordTopicResults } from './topicRepository';

const ROUND = { mode: 'nameClass', score: 7, playedAt: 1000 } as const;
const SCORE_AFTER_ROUND = { mode: 'nameClass', best: 7, attempts: 1, lastPlayedAt: 1000 };

describe('recordRound', () => {
  it('counts a lower round and keeps the best score', async () => {
    const database = openTestDatabase();
    await recordRound(database, ROUND);

    await recordRound(database, { mode: 'nameClass', score: 3, playedAt: 2000 });

    expect(await listScores(database)).toEqual(
      ok([{ mode: 'nameClass', best: 7, attempts: 2, lastPlayedAt: 2000 }]),
    );
  });

  it.each([
    [8, true],
    [7, false],
    [6, false],
  ])('reports a score of %i after 7 with isNewBest %s', async (score, isNewBest) => {
    const database = openTestDatabase();
    await recordRound(database, ROUND);

    const recordedRound = await unwrapResult(recordRound(database, { ...ROUND, score }));

    expect(recordedRound.isNewBest).toBe(isNewBest);
  });

  it('does not report a first score of 0 as a new best', async () => {
    const result = recordRound(openTestDatabase(), { ...ROUND, score: 0 });

    expect((await unwrapResult(result)).isNewBest).toBe(false);
  });

  it('leaves the score of another mode unchanged', async () => {
    const database = openTestDatabase();
    await recordRound(database, ROUND);

    await recordRound(database, { mode: 'whichClasp', score: 9, playedAt: 2000 });

    expect(await unwrapResult(listScores(database))).toContainEqual(SCORE_AFTER_ROUND);
  });

  it('counts a round once if it is retried after a full disk', async () => {
    const database = openTestDatabase();
    await fillDisk(database);
    await recordRound(database, ROUND);
    await freeDisk(database);

    await recordRound(database, ROUND);

    expect(await listScores(database)).toEqual(ok([SCORE_AFTER_ROUND]));
  });
});

describe('observeScores', () => {
  it('emits the stored scores at first and after a round', async () => {
    const database = openTestDatabase();
    const listener = jest.fn();
    observeScores(database, listener);

    await recordRound(database, ROUND);
    await waitForNextTask();

    expect(listener.mock.calls).toEqual([[ok([])], [ok([SCORE_AFTER_ROUND])]]);
  });

  it('drops a read that settles after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = observeScores(openTestDatabase(), listener);

    unsubscribe();
    await waitForNextTask();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('resetPracticeScores', () => {
  it('deletes scores and topic results together', async () => {
    const database = openTestDatabase();
    await recordRound(database, ROUND);
    await recordTopicResults(database, [{ topic: 'support', correct: true }]);

    await resetPracticeScores(database);

    expect(await listScores(database)).toEqual(ok([]));
    expect(await listTopicHistories(database)).toEqual(ok([]));
  });
});
