import { fillDisk, freeDisk } from '../../tests/helpers/databaseFaults';
import { buildDesign } from '../../tests/helpers/designBuilders';
import {
  buildCase,
  listStoredNames,
  loadStoredCase,
  storeCase,
} from '../../tests/helpers/storedCases';
import { createDatabasePath, openTestDatabase } from '../../tests/helpers/testDatabase';
import type { DentalCase } from '../domain';
import { deleteAllCases, deleteCase, insertCase, saveCase, type Database } from '.';

const STORED_DESIGN = buildDesign({ missing: [36, 37, 46, 47] });
const EDITED_DESIGN = buildDesign({ missing: [36, 37] });

interface WriteScenario {
  readonly operation: string;
  readonly runWrite: (database: Database, storedCase: DentalCase) => PromiseLike<unknown>;
  readonly expectedNamesAfterRetry: string[];
}

const WRITE_SCENARIOS: WriteScenario[] = [
  {
    operation: 'insertCase',
    runWrite: (database) => insertCase(database, buildCase({ name: 'New', createdAt: 2000 })),
    expectedNamesAfterRetry: ['New', 'Stored'],
  },
  {
    operation: 'saveCase',
    runWrite: (database, storedCase) =>
      saveCase(database, { ...storedCase, name: 'Edited', design: EDITED_DESIGN }),
    expectedNamesAfterRetry: ['Edited'],
  },
  {
    operation: 'deleteCase',
    runWrite: (database, { id }) => deleteCase(database, id),
    expectedNamesAfterRetry: [],
  },
  { operation: 'deleteAllCases', runWrite: deleteAllCases, expectedNamesAfterRetry: [] },
];

describe.each(WRITE_SCENARIOS)('$operation on a full disk', (scenario) => {
  async function runFailingWrite() {
    const databasePath = createDatabasePath();
    const database = openTestDatabase(databasePath);
    const storedCase = await storeCase(database, { name: 'Stored', design: STORED_DESIGN });
    await fillDisk(database);
    const result = await scenario.runWrite(database, storedCase);
    return { database, databasePath, storedCase, result };
  }

  it('reports SQLITE_FULL', async () => {
    const { result } = await runFailingWrite();

    expect(result).toHaveProperty('error.type', 'storageFailure');
    expect(result).toHaveProperty('error.cause.code', 'SQLITE_FULL');
  });

  it('leaves the stored case unchanged, for this connection and a new one', async () => {
    const { database, databasePath, storedCase } = await runFailingWrite();

    expect(await loadStoredCase(database, storedCase.id)).toEqual(storedCase);
    expect(await loadStoredCase(openTestDatabase(databasePath), storedCase.id)).toEqual(storedCase);
  });

  it('lists only what is stored', async () => {
    const { database } = await runFailingWrite();

    expect(await listStoredNames(database)).toEqual(['Stored']);
  });

  it('succeeds on retry once the disk has space', async () => {
    const { database, storedCase } = await runFailingWrite();
    await freeDisk(database);

    await scenario.runWrite(database, storedCase);

    expect(await listStoredNames(database)).toEqual(scenario.expectedNamesAfterRetry);
  });

  it('does not prevent a later edit of the stored case', async () => {
    const { database, storedCase } = await runFailingWrite();
    await freeDisk(database);

    await saveCase(database, { ...storedCase, design: EDITED_DESIGN });

    expect((await loadStoredCase(database, storedCase.id)).design).toEqual(EDITED_DESIGN);
  });
});
