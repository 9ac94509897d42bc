import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, migrations, schema, type Database } from '../../src/storage';

const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'dental-design-test-'));

afterAll(() => rmSync(databaseDirectory, { recursive: true }));

/** Returns an unused path in a directory that is deleted after the test file. */
export function createDatabasePath(): string {
  return path.join(databaseDirectory, `${randomUUID()}.db`);
}

/** Opens a new connection, with an empty record cache, to the SQLite file at `databasePath`. */
export function openTestDatabase(databasePath: string = createDatabasePath()): Database {
  return createDatabase(
    new SQLiteAdapter({ dbName: databasePath, schema, migrations, jsi: false }),
  );
}

/** Returns the path of a temporary copy of the SQLite file at `sourcePath`. */
export function copyDatabaseFile(sourcePath: string): string {
  const copyPath = createDatabasePath();
  copyFileSync(sourcePath, copyPath);
  return copyPath;
}
