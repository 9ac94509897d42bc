import fc from 'fast-check';
import { err } from 'neverthrow';

import { editedDesignArbitrary, PROPERTY_SEED } from '../../tests/helpers/arbitraries';
import { buildBlankDesign, buildComponent, buildDesign } from '../../tests/helpers/designBuilders';
import {
  listStoredNames,
  loadStoredCase,
  storeCase,
  unwrapResult,
} from '../../tests/helpers/storedCases';
import { createDatabasePath, openTestDatabase } from '../../tests/helpers/testDatabase';
import {
  deleteAllCases,
  deleteCase,
  listCaseSummaries,
  loadCase,
  saveCase,
  type Database,
} from '.';
import { countRows } from './rows';

const CLASS_I_DESIGN = buildDesign({ missing: [36, 37, 46, 47] });

async function countCaseRows(database: Database) {
  return {
    cases: await unwrapResult(countRows(database, 'cases')),
    toothStates: await unwrapResult(countRows(database, 'tooth_states')),
    components: await unwrapResult(countRows(database, 'components')),
  };
}

describe('insertCase', () => {
  it('stores a case that a new connection loads', async () => {
    const databasePath = createDatabasePath();

    const { id } = await storeCase(openTestDatabase(databasePath), {
      name: '  Free ends ',
      design: CLASS_I_DESIGN,
      createdAt: 1000,
    });

    expect(await loadStoredCase(openTestDatabase(databasePath), id)).toEqual({
      id,
      name: 'Free ends',
      createdAt: 1000,
      updatedAt: 1000,
      design: CLASS_I_DESIGN,
    });
  });
});

describe('saveCase', () => {
  it('stores any edited design so that it reloads equal', async () => {
    const database = openTestDatabase();
    const dentalCase = await storeCase(database);

    await fc.assert(
      fc.asyncProperty(editedDesignArbitrary, async (design) => {
        await unwrapResult(saveCase(database, { ...dentalCase, design }));

        expect(await loadStoredCase(database, dentalCase.id)).toEqual({ ...dentalCase, design });
      }),
      { seed: PROPERTY_SEED, numRuns: 100 },
    );
  });

  it('does not recreate a deleted case', async () => {
    const database = openTestDatabase();
    const dentalCase = await storeCase(database);
    await deleteCase(database, dentalCase.id);

    expect(await saveCase(database, dentalCase)).toEqual(err({ type: 'caseNotFound' }));
  });

  it('refuses to overwrite a case with one that would be unreadable', async () => {
    const database = openTestDatabase();
    const dentalCase = await storeCase(database);
    const design = { ...dentalCase.design, components: [buildComponent('rest', 'mesial')] };

    const result = await saveCase(database, { ...dentalCase, design });

    expect(result).toMatchObject({ error: { type: 'invalidCase' } });
    expect(await loadStoredCase(database, dentalCase.id)).toEqual(dentalCase);
  });
});

describe('loadCase', () => {
  it.each(['unknown', "' or 1 = 1 --"])('reports the ID %s as not found', async (caseId) => {
    const database = openTestDatabase();
    await storeCase(database);

    expect(await loadCase(database, caseId)).toEqual(err({ type: 'caseNotFound' }));
  });
});

describe('listCaseSummaries', () => {
  it('lists the last edited case first', async () => {
    const database = openTestDatabase();
    const oldestCase = await storeCase(database, { name: 'Edited', createdAt: 1 });
    await storeCase(database, { name: 'Older', createdAt: 2 });
    await storeCase(database, { name: 'Newer', createdAt: 3 });
    await saveCase(database, { ...oldestCase, updatedAt: 4 });

    expect(await listStoredNames(database)).toEqual(['Edited', 'Newer', 'Older']);
  });

  it('reuses the previous summary of an unchanged case only', async () => {
    const database = openTestDatabase();
    await storeCase(database, { name: 'Unchanged', createdAt: 1 });
    const dentalCase = await storeCase(database, { createdAt: 2 });
    const previousSummaries = await unwrapResult(listCaseSummaries(database));
    await saveCase(database, { ...dentalCase, name: 'Renamed' });

    const summaries = await unwrapResult(listCaseSummaries(database, previousSummaries));

    expect(summaries[0].name).toBe('Renamed');
    expect(summaries[1]).toBe(previousSummaries[1]);
  });

  it.each([
    ['Kennedy class: none', { missing: [] }],
    ['Class II, modification 1', { missing: [36, 37, 45] }],
    ['Complete edentulism – not an RPD case', { remaining: [] }],
  ])('labels a case "%s"', async (kennedyLabel, teeth) => {
    const database = openTestDatabase();
    await storeCase(database, { design: buildBlankDesign({ arch: 'mandibular', ...teeth }) });

    expect(await unwrapResult(listCaseSummaries(database))).toMatchObject([{ kennedyLabel }]);
  });
});

describe('deleteCase', () => {
  it('deletes every row of that case and no row of another', async () => {
    const database = openTestDatabase();
    await storeCase(database);
    const { id } = await storeCase(database, { design: CLASS_I_DESIGN });

    await deleteCase(database, id);

    expect(await countCaseRows(database)).toEqual({ cases: 1, toothStates: 16, components: 0 });
  });
});

describe('deleteAllCases', () => {
  it('leaves no case, tooth or component row', async () => {
    const database = openTestDatabase();
    await storeCase(database);
    await storeCase(database, { design: CLASS_I_DESIGN });

    await deleteAllCases(database);

    expect(await countCaseRows(database)).toEqual({ cases: 0, toothStates: 0, components: 0 });
  });
});
