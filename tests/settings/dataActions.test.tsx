import { screen } from '@testing-library/react-native';

import { createDesign } from '../../src/domain';
import {
  listCaseSummaries,
  listScores,
  listTopicHistories,
  type Database,
} from '../../src/storage';
import { pressButton, renderApp } from '../helpers';
import { fillDisk, freeDisk } from '../helpers/databaseFaults';

/** Opens Settings with one case, one score and one topic stored. */
async function renderSettingsWithData(): Promise<Database> {
  const { services } = await renderApp({
    rounds: [{ mode: 'nameClass', score: 7 }],
    topicResults: [{ topic: 'classification', correct: false }],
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
