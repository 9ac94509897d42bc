import { executeSql } from '../../../../tests/helpers/databaseFaults';
import { buildDesign } from '../../../../tests/helpers/designBuilders';
import { countQueries, storeCase } from '../../../../tests/helpers/storedCases';
import { openTestDatabase } from '../../../../tests/helpers/testDatabase';
import { saveCase } from '../../../storage';
import { createDesignLoader } from './createDesignLoader';

async function createLoaderWithCase() {
  const database = openTestDatabase();
  const dentalCase = await storeCase(database);
  const summary = { id: dentalCase.id, revision: 'first' };
  return { database, dentalCase, summary, loadDesign: createDesignLoader(database) };
}

describe('createDesignLoader', () => {
  it('serves the requests of one tick with 3 queries', async () => {
    const { database, summary, loadDesign } = await createLoaderWithCase();
    const { id } = await storeCase(database);

    const queryCount = await countQueries(database, () =>
      Promise.all([loadDesign(summary), loadDesign({ id, revision: 'first' })]),
    );

    expect(queryCount).toBe(3);
  });

  it('does not query a loaded revision again', async () => {
    const { database, summary, loadDesign } = await createLoaderWithCase();
    await loadDesign(summary);

    expect(await countQueries(database, () => loadDesign(summary))).toBe(0);
  });

  it('loads the design of a new revision', async () => {
    const { database, dentalCase, summary, loadDesign } = await createLoaderWithCase();
    const design = buildDesign({ missing: [36, 37] });
    await loadDesign(summary);
    await saveCase(database, { ...dentalCase, design });

    expect(await loadDesign({ ...summary, revision: 'second' })).toEqual(design);
  });

  it('does not report a failed read as an unreadable case', async () => {
    const { database, summary, loadDesign } = await createLoaderWithCase();
    await executeSql(database, 'drop table components');

    expect(await loadDesign(summary)).toBe('unavailable');
  });
});
