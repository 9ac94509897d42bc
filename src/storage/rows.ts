import type { Database, Q } from '@nozbe/watermelondb';
import { ResultAsync, type Result } from 'neverthrow';
import type { ZodType } from 'zod';

import type { Table } from './schema';

/** The database rejected a query or a transaction, for example because the disk is full. */
export interface StorageError {
  readonly type: 'storageFailure';
  readonly cause: unknown;
}

/** Column values as the adapter returns them, before validation. */
export type StoredRow = Readonly<{ id: string } & Record<string, unknown>>;

export type NewRow = Readonly<Record<string, string | number | boolean>>;

interface RowReplacement {
  readonly table: Table;
  /** Selects the rows to delete. An empty array selects the whole table. */
  readonly where: readonly Q.Clause[];
  readonly newRows: readonly NewRow[];
}

export type ResultListener<Value> = (result: Result<Value, StorageError>) => void;
export type Unsubscribe = () => void;

function createStorageError(cause: unknown): StorageError {
  return { type: 'storageFailure', cause };
}

/** Reads raw rows, since a model would replace an invalid value with a default and hide it. */
export function readRows(
  database: Database,
  table: Table,
  ...where: Q.Clause[]
): ResultAsync<StoredRow[], StorageError> {
  const query = database.get(table).query(where);
  return ResultAsync.fromPromise(query.unsafeFetchRaw(), createStorageError);
}

/** Reads all of `table`, and omits each row that `rowSchema` rejects. */
export function readValidRows<Value>(
  database: Database,
  table: Table,
  rowSchema: ZodType<Value>,
): ResultAsync<Value[], StorageError> {
  return readRows(database, table).map((rows) =>
    rows.flatMap((row) => rowSchema.safeParse(row).data ?? []),
  );
}

export function countRows(
  database: Database,
  table: Table,
  ...where: Q.Clause[]
): ResultAsync<number, StorageError> {
  const query = database.get(table).query(where);
  return ResultAsync.fromPromise(query.fetchCount(), createStorageError);
}

/** Runs `work` while no other writer runs, so what it reads is still current when it writes. */
export function runWriter<Value, Failure>(
  database: Database,
  work: () => ResultAsync<Value, Failure>,
): ResultAsync<Value, Failure | StorageError> {
  const writer = database.write(async () => work());
  return ResultAsync.fromPromise(writer, createStorageError).andThen((result) => result);
}

async function commitReplacements(
  database: Database,
  replacements: readonly RowReplacement[],
): Promise<void> {
  const oldRecords = await Promise.all(
    replacements.map(({ table, where }) =>
      database
        .get(table)
        .query(...where)
        .fetch(),
    ),
  );
  const deletions = oldRecords.flat().map((record) => record.prepareDestroyPermanently());
  const insertions = replacements.flatMap(({ table, newRows }) =>
    newRows.map((row) => database.get(table).prepareCreateFromDirtyRaw(row)),
  );
  await database.batch([...deletions, ...insertions]);
}

/**
 * Deletes and inserts rows in one transaction. Call it inside `runWriter`.
 *
 * No row is ever updated in place. After a failed batch, WatermelonDB's cached models keep the
 * unsaved values of an update, and a model whose deletion failed throws on its next update.
 * Deleting and inserting are both safe to repeat.
 */
export function replaceRows(
  database: Database,
  replacements: readonly RowReplacement[],
): ResultAsync<void, StorageError> {
  return ResultAsync.fromPromise(commitReplacements(database, replacements), createStorageError);
}

/** Deletes the rows that match `where` from all `tables` in one transaction. */
export function deleteRows(
  database: Database,
  tables: readonly Table[],
  ...where: Q.Clause[]
): ResultAsync<void, StorageError> {
  const replacements = tables.map((table) => ({ table, where, newRows: [] }));
  return runWriter(database, () => replaceRows(database, replacements));
}

/**
 * Calls `listener` with the result of `read`, at first and after every commit to `table`.
 * Unlike an observed query, this reports read errors.
 */
export function observeTable<Value>(
  database: Database,
  table: Table,
  read: (database: Database) => ResultAsync<Value, StorageError>,
  listener: ResultListener<Value>,
): Unsubscribe {
  const subscription = database.withChangesForTables([table]).subscribe(async () => {
    const result = await read(database);
    if (!subscription.closed) listener(result);
  });
  return () => subscription.unsubscribe();
}
