import { fireEventAsync, screen } from '@testing-library/react-native';

import { createDesign, PRACTICE_TOPICS } from '../../src/domain';
import {
  listCaseSummaries,
  listScores,
  listTopicHistories,
  recordRound,
  recordTopicResults,
  type Database,
} from '../../src/storage';
import { advanceTime, createTestServices, renderApp } from '../helpers';
import { fillDisk, freeDisk } from '../helpers/databaseFaults';

/** Opens Settings with one case, one score and one topic stored. */
async function renderSettingsWithData(): Promise<Database> {
  jest.useRealTimers();
  const services = createTestServices();
  await recordRound(services.database, { mode: 'nameClass', score: 7, playedAt: 0 });
  await recordTopicResults(services.database, [{ topic: PRACTICE_TOPICS[0], correct: false }]);
  await renderApp({
    services,
    disclaimerAccepted: true,
    cases: [{ name: 'Seminar 4', design: createDesign('maxillary') }],
    initialUrl: '/settings',
  });
  return services.database;
}

async function countRecords(database: Database): Promise<Record<string, number>> {
  return {
    cases: (await listCaseSummaries(database))._unsafeUnwrap().length,
    scores: (await listScores(database))._unsafeUnwrap().length,
    topics: (await listTopicHistories(database))._unsafeUnwrap().length,
  };
}

async function pressButton(name: string): Promise<void> {
  await fireEventAsync.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

describe.each([
  {
    action: 'Reset practice scores',
    confirmLabel: 'Reset scores',
    expectedCounts: { cases: 1, scores: 0, topics: 0 },
    expectedFailure: /Your scores could not be reset/,
  },
  {
    action: 'Delete all cases',
    confirmLabel: 'Delete all',
    expectedCounts: { cases: 0, scores: 1, topics: 1 },
    expectedFailure: /Your cases could not be deleted/,
  },
])('$action', ({ action, confirmLabel, expectedCounts, expectedFailure }) => {
  it('deletes only its own records when confirmed', async () => {
    const database = await renderSettingsWithData();
    await pressButton(action);

    await pressButton(confirmLabel);

    expect(await countRecords(database)).toEqual(expectedCounts);
  });

  it('deletes nothing when cancelled', async () => {
    const database = await renderSettingsWithData();
    await pressButton(action);

    await pressButton('Cancel');

    expect(await countRecords(database)).toEqual({ cases: 1, scores: 1, topics: 1 });
  });

  it('shows a message when the disk is full', async () => {
    await fillDisk(await renderSettingsWithData());
    await pressButton(action);

    await pressButton(confirmLabel);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedFailure);
  });

  it('succeeds on Retry once the disk has free space', async () => {
    const database = await renderSettingsWithData();
    await fillDisk(database);
    await pressButton(action);
    await pressButton(confirmLabel);
    await freeDisk(database);

    await pressButton('Retry');

    expect(await countRecords(database)).toEqual(expectedCounts);
  });
});
