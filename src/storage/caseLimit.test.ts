import { err } from 'neverthrow';

import {
  buildCase,
  countQueries,
  loadStoredCase,
  storeNumberedCases,
} from '../../tests/helpers/storedCases';
import { openTestDatabase } from '../../tests/helpers/testDatabase';
import { deleteCase, insertCase, listCaseSummaries, loadCase, saveCase, type Database } from '.';

async function openDatabaseWithCases(caseCount: number): Promise<Database> {
  const database = openTestDatabase();
  await storeNumberedCases(database, caseCount);
  return database;
}

describe('case limit', () => {
  it('refuses the 501st case', async () => {
    const database = await openDatabaseWithCases(500);

    expect(await insertCase(database, buildCase())).toEqual(err({ type: 'caseLimitReached' }));
  });

  it('accepts only the first of two concurrent insertions at 499 cases', async () => {
    const database = await openDatabaseWithCases(499);

    const results = await Promise.all([
      insertCase(database, buildCase()),
      insertCase(database, buildCase()),
    ]);

    expect(results.map((result) => result.isOk())).toEqual([true, false]);
  });

  it('still saves one of 500 cases', async () => {
    const database = await openDatabaseWithCases(500);
    const dentalCase = await loadStoredCase(database, 'case1');

    await saveCase(database, { ...dentalCase, name: 'Renamed' });

    expect(await loadStoredCase(database, 'case1')).toMatchObject({ name: 'Renamed' });
  });

  it('accepts a case again after a deletion', async () => {
    const database = await openDatabaseWithCases(500);
    await deleteCase(database, 'case1');

    expect((await insertCase(database, buildCase())).isOk()).toBe(true);
  });
});

describe.each([5, 500])('query count with %i cases', (caseCount) => {
  it('is 1 for the list', async () => {
    const database = await openDatabaseWithCases(caseCount);

    expect(await countQueries(database, () => listCaseSummaries(database))).toBe(1);
  });

  it('is 3 for opening a case', async () => {
    const database = await openDatabaseWithCases(caseCount);

    expect(await countQueries(database, () => loadCase(database, 'case1'))).toBe(3);
  });

  it('is 5 for saving a case', async () => {
    const database = await openDatabaseWithCases(caseCount);
    const dentalCase = await loadStoredCase(database, 'case1');

    expect(await countQueries(database, () => saveCase(database, dentalCase))).toBe(5);
  });
});
