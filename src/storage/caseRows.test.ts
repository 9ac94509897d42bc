import { err } from 'neverthrow';

import { executeSql } from '../../tests/helpers/databaseFaults';
import { buildDesign } from '../../tests/helpers/designBuilders';
import {
  listStoredNames,
  loadStoredCase,
  storeCase,
  unwrapResult,
} from '../../tests/helpers/storedCases';
import { openTestDatabase } from '../../tests/helpers/testDatabase';
import { deleteCase, listCaseSummaries, loadCase } from '.';

describe.each([
  ['an unknown arch', `update cases set arch = 'upper'`],
  ['no name', 'update cases set name = null'],
  ['no case ID', 'update cases set case_id = null'],
  ['a timestamp outside the range of Date', 'update cases set updated_at = 1e30'],
  ['malformed JSON', `update cases set clinical_conditions = '{'`],
  ['a missing tooth row', 'delete from tooth_states where position = 7'],
  ['text in a boolean column', `update tooth_states set missing = 'yes'`],
  ['an unknown clasp type', `update components set detail = 'hook' where type = 'clasp'`],
  ['a tooth position above 16', `update components set tooth_positions = '[17]'`],
])('a stored case with %s', (_defect, corruptingSql) => {
  async function storeCorruptAndValidCase() {
    const database = openTestDatabase();
    await storeCase(database, { design: buildDesign({ missing: [36, 37] }), createdAt: 1 });
    await executeSql(database, corruptingSql);
    const validCase = await storeCase(database, { name: 'Valid', createdAt: 2 });
    const [, corruptSummary] = await unwrapResult(listCaseSummaries(database));
    return { database, validCase, corruptCaseId: corruptSummary.id };
  }

  it('loads as unreadable and stays stored', async () => {
    const { database, corruptCaseId } = await storeCorruptAndValidCase();

    expect(await loadCase(database, corruptCaseId)).toEqual(err({ type: 'caseUnreadable' }));
    expect(await listStoredNames(database)).toHaveLength(2);
  });

  it('does not affect another case', async () => {
    const { database, validCase } = await storeCorruptAndValidCase();

    expect(await loadStoredCase(database, validCase.id)).toEqual(validCase);
  });

  it('can be deleted', async () => {
    const { database, corruptCaseId } = await storeCorruptAndValidCase();

    await deleteCase(database, corruptCaseId);

    expect(await listStoredNames(database)).toEqual(['Valid']);
  });
});
