import { err } from 'neverthrow';

import { storeInitialData } from '../../dev/initialData';
import {
  buildCase,
  buildNumberedCases,
  countQueries,
  loadStoredCase,
  storeCase,
} from '../../tests/helpers/storedCases';
import {
  copyDatabaseFile,
  createDatabasePath,
  openTestDatabase,
} from '../../tests/helpers/testDatabase';
import { deleteCase, insertCase, listCaseSummaries, loadCase, saveCase, type Database } from '.';

const templatePath = createDatabasePath();

beforeAll(() =>
  storeInitialData(openTestDatabase(templatePath), { cases: buildNumberedCases(499) }),
);

function openDatabaseWith499Cases(): Database {
  return openTestDatabase(copyDatabaseFile(templatePath));
}

describe('case limit', () => {
  it('refuses the 501st case', async () => {
    const database = openDatabaseWith499Cases();
    await storeCase(database);

    expect(await insertCase(database, buildCase())).toEqual(err({ type: 'caseLimitReached' }));
  });

  it('accepts only the first of two concurrent insertions at 499 cases', async () => {
    const database = openDatabaseWith499Cases();

    const results = await Promise.all([
      insertCase(database, buildCase()),
      insertCase(database, buildCase()),
    ]);

    expect(results.map((result) => result.isOk())).toEqual([true, false]);
  });

  it('still saves one of 500 cases', async () => {
    const database = openDatabaseWith499Cases();
    const dentalCase = await storeCase(database);

    await saveCase(database, { ...dentalCase, name: 'Renamed' });

    expect(await loadStoredCase(database, dentalCase.id)).toMatchObject({ name: 'Renamed' });
  });

  it('accepts a case again after a deletion', async () => {
    const database = openDatabaseWith499Cases();
    const { id } = await storeCase(database);
    await deleteCase(database, id);

    expect((await insertCase(database, buildCase())).isOk()).toBe(true);
  });
});

describe.each([
  [1, () => openTestDatabase()],
  [500, openDatabaseWith499Cases],
])('query count with %i stored', (_caseCount, openDatabase) => {
  it('is 1 for the list', async () => {
    const database = openDatabase();
    await storeCase(database);

    expect(await countQueries(database, () => listCaseSummaries(database))).toBe(1);
  });

  it('is 3 for opening a case', async () => {
    const database = openDatabase();
    const { id } = await storeCase(database);

    expect(await countQueries(database, () => loadCase(database, id))).toBe(3);
  });

  it('is 5 for saving a case', async () => {
    const database = openDatabase();
    const dentalCase = await storeCase(database);

    expect(await countQueries(database, () => saveCase(database, dentalCase))).toBe(5);
  });
});
