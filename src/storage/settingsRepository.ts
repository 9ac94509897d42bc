import type { Database } from '@nozbe/watermelondb';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import { DEFAULT_NOTATION, NOTATIONS, type Notation } from '../domain';
import { booleanColumnSchema } from './columnSchemas';
import { readRows, replaceRows, runWriter, type StorageError, type StoredRow } from './rows';
import { TABLES } from './schema';

export interface Settings {
  readonly notation: Notation;
  readonly disclaimerAccepted: boolean;
}

const notationSchema = z.enum(NOTATIONS).catch(DEFAULT_NOTATION);
const disclaimerAcceptedSchema = booleanColumnSchema.catch(false);

function decodeSettings(row: StoredRow | undefined): Settings {
  return {
    notation: notationSchema.parse(row?.notation),
    disclaimerAccepted: disclaimerAcceptedSchema.parse(row?.disclaimer_accepted),
  };
}

/** A setting that is absent or invalid takes its default. */
export function loadSettings(database: Database): ResultAsync<Settings, StorageError> {
  return readRows(database, TABLES.settings).map((rows) => decodeSettings(rows.at(0)));
}

export function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): ResultAsync<Settings, StorageError> {
  return runWriter(database, () =>
    loadSettings(database)
      .map((settings) => ({ ...settings, ...changes }))
      .andThrough(({ notation, disclaimerAccepted }) => {
        const newRows = [{ notation, disclaimer_accepted: disclaimerAccepted }];
        return replaceRows(database, [{ table: TABLES.settings, where: [], newRows }]);
      }),
  );
}
