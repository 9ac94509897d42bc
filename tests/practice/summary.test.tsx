import { screen } from '@testing-library/react-native';

import type { InitialData } from '../../dev/initialData';
import { generateClassRound } from '../../src/domain';
import { listScores, listTopicHistories } from '../../src/storage';
import {
  advanceTime,
  answerItem,
  executeSql,
  fillDisk,
  findSeededRound,
  freeDisk,
  listStoredNames,
  pressAndSettle,
  pressSystemBack,
  renderPractice,
  unwrapResult,
  type RenderedApp,
} from '../helpers';

const { seed, items } = findSeededRound(
  generateClassRound,
  ([first]) => first.correctAnswer.kennedyClass === 'IV',
);

/** Misses a Class IV arch and then answers one arch correctly. */
async function answerTwoItems(initialData?: InitialData) {
  const app = await renderPractice('name-that-class', { ...initialData, seed });
  await pressAndSettle('Start');
  await answerItem(items[0], 'wrong');
  await answerItem(items[1], 'correct');
  return app;
}

async function expireTimeLimit({ services }: RenderedApp) {
  services.clock.advanceWithoutTimers(60_000);
  await advanceTime(1000);
  await advanceTime(1000);
}

describe('round summary', () => {
  it('lists a miss with its explanation', async () => {
    await expireTimeLimit(await answerTwoItems());

    expect(screen.getByText('You chose Class III, 0 modifications')).toBeOnTheScreen();
    expect(screen.getByText(/crosses the midline/)).toBeOnTheScreen();
  });

  it('shows the earlier best when the round does not exceed it', async () => {
    await expireTimeLimit(await answerTwoItems({ rounds: [{ mode: 'nameClass', score: 1 }] }));

    expect(screen.getByText('Your best: 1')).toBeOnTheScreen();
  });

  it('saves a miss as one case, however often it is opened in the Designer', async () => {
    const app = await answerTwoItems();
    await expireTimeLimit(app);
    await pressAndSettle('Open in Designer, question 1');
    await pressSystemBack();

    await pressAndSettle('Open in Designer, question 1');

    expect(app.getPathname()).toMatch(/^\/case\//);
    expect(await listStoredNames(app.services.database)).toEqual(['Practice: Class IV']);
  });

  it('shows an error when the case for the Designer cannot be saved', async () => {
    const app = await answerTwoItems();
    await expireTimeLimit(app);
    await fillDisk(app.services.database);

    await pressAndSettle('Open in Designer, question 1');

    expect(screen.getByText(/^The case could not be saved/)).toBeOnTheScreen();
  });

  it('shows the result with a message when the score cannot be saved', async () => {
    const app = await answerTwoItems();
    await fillDisk(app.services.database);

    await expireTimeLimit(app);

    expect(screen.getByLabelText('Score: 1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^This result could not be saved/);
  });

  it('saves the score on Retry once the disk has space', async () => {
    const app = await answerTwoItems();
    await fillDisk(app.services.database);
    await expireTimeLimit(app);
    await freeDisk(app.services.database);

    await pressAndSettle('Retry');

    expect(screen.getByText('New best')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('counts the attempt once when only the topic results need a retry', async () => {
    const app = await answerTwoItems();
    const { database } = app.services;
    await executeSql(database, 'alter table topic_results rename to unavailable');
    await expireTimeLimit(app);
    await executeSql(database, 'alter table unavailable rename to topic_results');

    await pressAndSettle('Retry');

    expect(await unwrapResult(listScores(database))).toMatchObject([{ attempts: 1 }]);
    expect(await unwrapResult(listTopicHistories(database))).toEqual([
      { topic: 'classification', recentResults: [false, true] },
    ]);
  });
});
