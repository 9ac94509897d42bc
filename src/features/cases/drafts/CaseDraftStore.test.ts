import { fillDisk, freeDisk } from '../../../../tests/helpers/databaseFaults';
import { buildDesign } from '../../../../tests/helpers/designBuilders';
import {
  countQueries,
  listStoredNames,
  loadStoredCase,
  storeCase,
  unwrapResult,
} from '../../../../tests/helpers/storedCases';
import { openTestDatabase } from '../../../../tests/helpers/testDatabase';
import type { Database } from '../../../storage';
import { CaseDraftStore } from './CaseDraftStore';

const STORED_DESIGN = buildDesign({ missing: [36] });
const FIRST_EDIT = buildDesign({ missing: [36, 37] });
const SECOND_EDIT = buildDesign({ missing: [36, 37, 45] });
const FIXED_CLOCK = { getWallTimeMs: () => 5000, getMonotonicTimeMs: () => 0 };

async function openStoredDraft() {
  const database = openTestDatabase();
  const { id } = await storeCase(database, { name: 'Seminar', design: STORED_DESIGN });
  const store = new CaseDraftStore(database, FIXED_CLOCK);
  await store.openDraft(id);
  return { database, store, id };
}

async function openDraftWithFailedSave() {
  const { database, store, id } = await openStoredDraft();
  await fillDisk(database);
  store.updateDesign(id, FIRST_EDIT);
  await store.flushDrafts();
  return { database, store, id };
}

async function loadStoredDesign(database: Database, caseId: string) {
  return (await loadStoredCase(database, caseId)).design;
}

function delayNextTransaction({ adapter }: Database, delayMs: number): void {
  const runBatch = adapter.batch.bind(adapter);
  jest.spyOn(adapter, 'batch').mockImplementationOnce(async (operations) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return runBatch(operations);
  });
}

beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  it('saves 1000 ms after a change, with the time of the change', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);

    await jest.advanceTimersByTimeAsync(1000);

    expect(await loadStoredCase(database, id)).toMatchObject({
      design: FIRST_EDIT,
      updatedAt: 5000,
    });
  });

  it('does not save before 1000 ms have passed', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);

    await jest.advanceTimersByTimeAsync(999);

    expect(await loadStoredDesign(database, id)).toEqual(STORED_DESIGN);
  });

  it('does not postpone the save for a further change', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);
    await jest.advanceTimersByTimeAsync(900);
    store.updateDesign(id, SECOND_EDIT);

    await jest.advanceTimersByTimeAsync(100);

    expect(await loadStoredDesign(database, id)).toEqual(SECOND_EDIT);
  });

  it('saves without a timer when the draft closes', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);

    await store.closeDraft(id);

    expect(await loadStoredDesign(database, id)).toEqual(FIRST_EDIT);
  });

  it('writes nothing after an edit that changes nothing', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, { ...STORED_DESIGN });

    expect(await countQueries(database, () => store.closeDraft(id))).toBe(0);
  });

  it('saves an undo', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);
    await store.flushDrafts();

    store.undoEdit(id);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await loadStoredDesign(database, id)).toEqual(STORED_DESIGN);
  });

  it('stores an edit made during a slow save after that save', async () => {
    const { database, store, id } = await openStoredDraft();
    delayNextTransaction(database, 5000);
    store.updateDesign(id, FIRST_EDIT);
    await jest.advanceTimersByTimeAsync(1000);

    store.updateDesign(id, SECOND_EDIT);
    await jest.runAllTimersAsync();

    expect(await loadStoredDesign(database, id)).toEqual(SECOND_EDIT);
  });

  it.each(['deleteCase', 'deleteAllCases'] as const)('is cancelled by %s', async (action) => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);

    await store[action](id);
    await jest.runAllTimersAsync();

    expect(await listStoredNames(database)).toEqual([]);
    expect(store.getDraftState(id)).toEqual({ status: 'caseNotFound' });
  });
});

describe('draft lifetime', () => {
  it('releases a saved draft when it closes', async () => {
    const { store, id } = await openStoredDraft();

    await store.closeDraft(id);

    expect(store.getDraftState(id)).toEqual({ status: 'loading' });
  });

  it('keeps the history when one of two screens closes the draft', async () => {
    const { store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);
    await store.openDraft(id);

    await store.closeDraft(id);

    expect(store.getDraftState(id)).toMatchObject({ history: { past: [STORED_DESIGN] } });
  });
});

describe('a failed save', () => {
  it('keeps the draft after it is closed and opened again', async () => {
    const { store, id } = await openDraftWithFailedSave();
    await store.closeDraft(id);

    await store.openDraft(id);

    expect(store.getDraftState(id)).toMatchObject({
      saveStatus: 'failed',
      dentalCase: { design: FIRST_EDIT },
    });
  });

  it('stays reported during further edits', async () => {
    const { store, id } = await openDraftWithFailedSave();

    store.updateDesign(id, SECOND_EDIT);

    expect(store.listFailedCases()).toMatchObject([{ id }]);
  });

  it('is stored by the next flush once the disk has space', async () => {
    const { database, store, id } = await openDraftWithFailedSave();
    await freeDisk(database);

    await store.flushDrafts();

    expect(await loadStoredDesign(database, id)).toEqual(FIRST_EDIT);
    expect(store.listFailedCases()).toEqual([]);
  });

  it('keeps the draft if deleting the case fails too', async () => {
    const { store, id } = await openDraftWithFailedSave();

    await store.deleteCase(id);

    expect(store.listFailedCases()).toMatchObject([{ design: FIRST_EDIT }]);
  });
});

describe('renameCase', () => {
  it('stores the name together with the unsaved changes', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);

    await store.renameCase(id, 'Exam');

    expect(await loadStoredCase(database, id)).toMatchObject({ name: 'Exam', design: FIRST_EDIT });
  });

  it('keeps the name and an edit that is made during the write', async () => {
    const { database, store, id } = await openStoredDraft();
    delayNextTransaction(database, 500);
    void store.renameCase(id, 'Exam');
    await jest.advanceTimersByTimeAsync(100);

    store.updateDesign(id, FIRST_EDIT);
    await jest.runAllTimersAsync();

    expect(await loadStoredCase(database, id)).toMatchObject({ name: 'Exam', design: FIRST_EDIT });
  });

  it('leaves the name of the draft unchanged if the write fails', async () => {
    const { database, store, id } = await openStoredDraft();
    await fillDisk(database);

    await store.renameCase(id, 'Exam');

    expect(store.getDraftState(id)).toMatchObject({ dentalCase: { name: 'Seminar' } });
  });
});

describe('duplicateCase', () => {
  it('copies the unsaved changes of the original', async () => {
    const { database, store, id } = await openStoredDraft();
    store.updateDesign(id, FIRST_EDIT);

    const copy = await unwrapResult(store.duplicateCase(id));

    expect(await loadStoredDesign(database, copy.id)).toEqual(FIRST_EDIT);
  });
});
