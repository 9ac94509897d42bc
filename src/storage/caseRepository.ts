import { Q, type Database } from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';
import { err, ok, ResultAsync, type Result } from 'neverthrow';

import { dentalCaseSchema, type DentalCase } from '../domain';
import { decodeCase, decodeCaseSummary, encodeCase, getCaseId, type CaseSummary } from './caseRows';
import {
  countRows,
  deleteRows,
  observeTable,
  readRows,
  replaceRows,
  runWriter,
  type ResultListener,
  type StorageError,
  type Unsubscribe,
} from './rows';
import { TABLES } from './schema';

const MAX_CASE_COUNT = 500;

const CASE_TABLES = [TABLES.cases, TABLES.toothStates, TABLES.components];

export type LoadCaseError = StorageError | { readonly type: 'caseNotFound' | 'caseUnreadable' };

export type WriteCaseError =
  | StorageError
  | { readonly type: 'caseLimitReached' | 'caseNotFound' }
  | { readonly type: 'invalidCase'; readonly cause: unknown };

function matchCaseIds(caseIds: string[]): Q.Clause {
  // The `id` condition finds a row whose `case_id` is invalid: see `getCaseId`.
  return Q.or(Q.where('case_id', Q.oneOf(caseIds)), Q.where('id', Q.oneOf(caseIds)));
}

/** Runs before every write, so that a readable case is never replaced by an unreadable one. */
function validateCase(dentalCase: DentalCase): Result<DentalCase, WriteCaseError> {
  const parsed = dentalCaseSchema.safeParse(dentalCase);
  return parsed.success ? ok(parsed.data) : err({ type: 'invalidCase', cause: parsed.error });
}

function writeCase(
  database: Database,
  dentalCase: DentalCase,
): ResultAsync<DentalCase, WriteCaseError> {
  return validateCase(dentalCase).asyncAndThrough((validCase) => {
    const { caseRow, toothRows, componentRows } = encodeCase(validCase);
    const where = [Q.where('case_id', validCase.id)];
    return replaceRows(database, [
      { table: TABLES.cases, where, newRows: [caseRow] },
      { table: TABLES.toothStates, where, newRows: toothRows },
      { table: TABLES.components, where, newRows: componentRows },
    ]);
  });
}

/**
 * Lists all cases, last edited first, with one query that reads no tooth or component row.
 * An unchanged case keeps its object from `previousSummaries` and is not validated again.
 */
export function listCaseSummaries(
  database: Database,
  previousSummaries: readonly CaseSummary[] = [],
): ResultAsync<CaseSummary[], StorageError> {
  const summariesByRevision = new Map(
    previousSummaries.map((summary) => [summary.revision, summary]),
  );
  return readRows(database, TABLES.cases).map((rows) =>
    rows
      .map((row) => summariesByRevision.get(row.id) ?? decodeCaseSummary(row))
      .sort((first, second) => second.updatedAt - first.updatedAt),
  );
}

export function observeCaseSummaries(
  database: Database,
  listener: ResultListener<CaseSummary[]>,
): Unsubscribe {
  let latestSummaries: CaseSummary[] = [];

  function refreshSummaries(): ResultAsync<CaseSummary[], StorageError> {
    return listCaseSummaries(database, latestSummaries).andTee((summaries) => {
      latestSummaries = summaries;
    });
  }

  return observeTable(database, TABLES.cases, refreshSummaries, listener);
}

/** Maps each stored ID among `caseIds` to its case, or to null if the case is unreadable. */
export function loadCases(
  database: Database,
  caseIds: string[],
): ResultAsync<Map<string, DentalCase | null>, StorageError> {
  // The adapter runs calls in order, so no write can land between queries issued in one tick.
  const queries = CASE_TABLES.map((table) => readRows(database, table, matchCaseIds(caseIds)));
  return ResultAsync.combine(queries).map(([caseRows, toothRows, componentRows]) => {
    const casesById = new Map<string, DentalCase | null>();
    for (const caseRow of caseRows) {
      const caseId = getCaseId(caseRow);
      const dentalCase = decodeCase({
        caseRow,
        toothRows: toothRows.filter((row) => row.case_id === caseId),
        componentRows: componentRows.filter((row) => row.case_id === caseId),
      });
      casesById.set(caseId, dentalCase);
    }
    return casesById;
  });
}

export function loadCase(
  database: Database,
  caseId: string,
): ResultAsync<DentalCase, LoadCaseError> {
  return loadCases(database, [caseId]).andThen((casesById): Result<DentalCase, LoadCaseError> => {
    const dentalCase = casesById.get(caseId);
    if (dentalCase === undefined) return err({ type: 'caseNotFound' });
    return dentalCase === null ? err({ type: 'caseUnreadable' }) : ok(dentalCase);
  });
}

/** Stores a new case under a generated ID, unless `MAX_CASE_COUNT` cases are stored already. */
export function insertCase(
  database: Database,
  { name, design, createdAt }: Pick<DentalCase, 'name' | 'design' | 'createdAt'>,
): ResultAsync<DentalCase, WriteCaseError> {
  return runWriter(database, () =>
    countRows(database, TABLES.cases).andThen((caseCount) =>
      caseCount < MAX_CASE_COUNT
        ? writeCase(database, { id: randomId(), name, design, createdAt, updatedAt: createdAt })
        : err<never, WriteCaseError>({ type: 'caseLimitReached' }),
    ),
  );
}

/** Overwrites a stored case in one transaction. It never recreates a deleted case. */
export function saveCase(
  database: Database,
  dentalCase: DentalCase,
): ResultAsync<DentalCase, WriteCaseError> {
  return runWriter(database, () =>
    countRows(database, TABLES.cases, Q.where('case_id', dentalCase.id)).andThen((matchCount) =>
      matchCount > 0
        ? writeCase(database, dentalCase)
        : err<never, WriteCaseError>({ type: 'caseNotFound' }),
    ),
  );
}

export function deleteCase(database: Database, caseId: string): ResultAsync<void, StorageError> {
  return deleteRows(database, CASE_TABLES, matchCaseIds([caseId]));
}

export function deleteAllCases(database: Database): ResultAsync<void, StorageError> {
  return deleteRows(database, CASE_TABLES);
}
