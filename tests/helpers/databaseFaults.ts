import type { Database } from '../../src/storage';

const MAX_SQLITE_PAGE_COUNT = 1_073_741_823;

/** Omits `cases`, so that a case transaction fails after its first statement has succeeded. */
const TRIGGER_TABLES = ['tooth_states', 'practice_scores', 'topic_results', 'settings'];

export function executeSql(database: Database, ...statements: string[]): Promise<void> {
  return database.adapter.unsafeExecute({ sqls: statements.map((statement) => [statement, []]) });
}

/**
 * Makes every write fail with a real SQLITE_FULL. On a full disk even a deletion fails, because its
 * journal needs space. `max_page_count` ignores the journal, so triggers allocate that space.
 */
export function fillDisk(database: Database): Promise<void> {
  const triggers = TRIGGER_TABLES.flatMap((table) =>
    ['insert', 'delete'].map(
      (event) =>
        `create temp trigger if not exists ${table}_${event} after ${event} on ${table}
         begin insert into journal_space values (zeroblob(65536)); end`,
    ),
  );
  return executeSql(
    database,
    'create table if not exists journal_space (bytes)',
    ...triggers,
    // SQLite raises a lower limit to the current page count.
    'pragma max_page_count = 1',
  );
}

export function freeDisk(database: Database): Promise<void> {
  return executeSql(database, `pragma max_page_count = ${MAX_SQLITE_PAGE_COUNT}`);
}
