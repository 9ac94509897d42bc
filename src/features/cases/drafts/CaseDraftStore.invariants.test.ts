import fc from 'fast-check';

import { PROPERTY_SEED } from '../../../../tests/helpers/arbitraries';
import { fillDisk, freeDisk } from '../../../../tests/helpers/databaseFaults';
import { buildDesign } from '../../../../tests/helpers/designBuilders';
import { listStoredNames, loadStoredCase, storeCase } from '../../../../tests/helpers/storedCases';
import { openTestDatabase } from '../../../../tests/helpers/testDatabase';
import type { DentalCase } from '../../../domain';
import type { Database } from '../../../storage';
import { CaseDraftStore } from './CaseDraftStore';

const DESIGNS = [[36], [36, 37], [31, 41], [45, 46]].map((missing) => buildDesign({ missing }));
const TRANSACTION_DURATION_MS = 400;

type ExpectedCase = Pick<DentalCase, 'name' | 'design'>;

interface Scenario {
  readonly database: Database;
  readonly store: CaseDraftStore;
  readonly expectedCases: Map<string, ExpectedCase>;
  /** One entry for each screen that has the case open. */
  readonly openCaseIds: string[];
}

function updateExpectedCase(scenario: Scenario, caseId: string, fields: Partial<ExpectedCase>) {
  const expectedCase = scenario.expectedCases.get(caseId);
  if (expectedCase) scenario.expectedCases.set(caseId, { ...expectedCase, ...fields });
}

/** Runs `edit` only where a user could: on a screen that shows the case. */
function editDraft(scenario: Scenario, caseId: string, edit: () => void) {
  const shownDraft = scenario.store.getDraftState(caseId);
  if (!scenario.openCaseIds.includes(caseId) || shownDraft.status !== 'ready') return;
  expect(shownDraft.dentalCase).toMatchObject(scenario.expectedCases.get(caseId)!);
  edit();
  const { dentalCase } = scenario.store.getDraftState(caseId) as typeof shownDraft;
  updateExpectedCase(scenario, caseId, { design: dentalCase.design });
}

/** No command is awaited, so each one may overlap the transactions of those before it. */
const COMMANDS = {
  openDraft({ store, openCaseIds }, caseId) {
    openCaseIds.push(caseId);
    void store.openDraft(caseId);
  },
  closeDraft({ store, openCaseIds }, caseId) {
    if (!openCaseIds.includes(caseId)) return;
    openCaseIds.splice(openCaseIds.indexOf(caseId), 1);
    void store.closeDraft(caseId);
  },
  updateDesign(scenario, caseId, stepIndex) {
    const design = DESIGNS[stepIndex % DESIGNS.length];
    editDraft(scenario, caseId, () => scenario.store.updateDesign(caseId, design));
  },
  undoEdit: (scenario, caseId) =>
    editDraft(scenario, caseId, () => scenario.store.undoEdit(caseId)),
  redoEdit: (scenario, caseId) =>
    editDraft(scenario, caseId, () => scenario.store.redoEdit(caseId)),
  renameCase(scenario, caseId, stepIndex) {
    const name = `Name ${stepIndex}`;
    void scenario.store
      .renameCase(caseId, name)
      .map(() => updateExpectedCase(scenario, caseId, { name }));
  },
  duplicateCase: ({ store, expectedCases }, caseId) =>
    store.duplicateCase(caseId).map((copy) => expectedCases.set(copy.id, copy)),
  deleteCase: ({ store, expectedCases }, caseId) =>
    store.deleteCase(caseId).map(() => expectedCases.delete(caseId)),
  flushDrafts: ({ store }) => store.flushDrafts(),
  fillDisk: ({ database }) => fillDisk(database),
  freeDisk: ({ database }) => freeDisk(database),
} satisfies Record<string, (scenario: Scenario, caseId: string, stepIndex: number) => unknown>;

const stepArbitrary = fc.record({
  command: fc.oneof(
    fc.constantFrom('openDraft', 'updateDesign', 'updateDesign', 'closeDraft'),
    fc.constantFrom(...(Object.keys(COMMANDS) as (keyof typeof COMMANDS)[])),
  ),
  caseIndex: fc.constantFrom(0, 1),
  delayMs: fc.constantFrom(0, 0, 300, 1100),
});

/** Has two cases, slow transactions and a wall clock that runs backwards. */
async function createScenario(): Promise<Scenario> {
  const database = openTestDatabase();
  const expectedCases = new Map<string, ExpectedCase>();
  for (const name of ['First', 'Second']) {
    const { id, design } = await storeCase(database, { name });
    expectedCases.set(id, { name, design });
  }
  const runBatch = database.adapter.batch.bind(database.adapter);
  jest.spyOn(database.adapter, 'batch').mockImplementation(async (operations) => {
    await new Promise((resolve) => setTimeout(resolve, TRANSACTION_DURATION_MS));
    return runBatch(operations);
  });
  const clock = { getWallTimeMs: () => 2 ** 42 - Date.now(), getMonotonicTimeMs: jest.now };
  return { database, store: new CaseDraftStore(database, clock), expectedCases, openCaseIds: [] };
}

beforeEach(() => jest.useFakeTimers());

it('stores every edit and every successful action, however they overlap or fail', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await createScenario();
    const { database, store, expectedCases } = scenario;
    const caseIds = [...expectedCases.keys()];

    for (const [stepIndex, { command, caseIndex, delayMs }] of steps.entries()) {
      void COMMANDS[command](scenario, caseIds[caseIndex], stepIndex);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await freeDisk(database);
    await Promise.all([store.flushDrafts(), jest.runAllTimersAsync()]);

    expect(await listStoredNames(database)).toHaveLength(expectedCases.size);
    for (const [caseId, expectedCase] of expectedCases) {
      expect(await loadStoredCase(database, caseId)).toMatchObject(expectedCase);
    }
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
});
