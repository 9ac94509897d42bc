import { range } from 'es-toolkit/math';
import type { ResultAsync } from 'neverthrow';

import { createDesign, type DentalCase } from '../../src/domain';
import { insertCase, listCaseSummaries, loadCase, type Database } from '../../src/storage';
import { encodeCase } from '../../src/storage/caseRows';
import { replaceRows } from '../../src/storage/rows';

type NewCase = Pick<DentalCase, 'name' | 'design' | 'createdAt'>;

/** Throws if `result` is an error. */
export async function unwrapResult<Value>(result: ResultAsync<Value, unknown>): Promise<Value> {
  return (await result)._unsafeUnwrap({ withStackTrace: true });
}

export function buildCase(overrides: Partial<NewCase> = {}): NewCase {
  return { name: 'Seminar', design: createDesign('mandibular'), createdAt: 1000, ...overrides };
}

/** Stores "Case 1" to "Case <caseCount>", oldest first, with one transaction for speed. */
export function storeNumberedCases(database: Database, caseCount: number): Promise<void> {
  const caseRows = range(1, caseCount + 1).map((caseNumber) =>
    encodeCase({
      ...buildCase({ name: `Case ${caseNumber}` }),
      id: `case${caseNumber}`,
      updatedAt: caseNumber,
    }),
  );
  return database.write(() =>
    unwrapResult(
      replaceRows(database, [
        { table: 'cases', where: [], newRows: caseRows.map((rows) => rows.caseRow) },
        { table: 'tooth_states', where: [], newRows: caseRows.flatMap((rows) => rows.toothRows) },
      ]),
    ),
  );
}

export function storeCase(database: Database, overrides?: Partial<NewCase>): Promise<DentalCase> {
  return unwrapResult(insertCase(database, buildCase(overrides)));
}

export function loadStoredCase(database: Database, caseId: string): Promise<DentalCase> {
  return unwrapResult(loadCase(database, caseId));
}

export async function listStoredNames(database: Database): Promise<string[]> {
  const summaries = await unwrapResult(listCaseSummaries(database));
  return summaries.map(({ name }) => name);
}

/** Counts the queries and transactions that reach the adapter while `operation` runs. */
export async function countQueries(
  database: Database,
  operation: () => PromiseLike<unknown>,
): Promise<number> {
  const spies = (['find', 'query', 'queryIds', 'unsafeQueryRaw', 'count', 'batch'] as const).map(
    (method) => jest.spyOn(database.adapter.underlyingAdapter, method),
  );
  await operation();
  const queryCount = spies.flatMap((spy): unknown[] => spy.mock.calls).length;
  spies.forEach((spy) => spy.mockRestore());
  return queryCount;
}
