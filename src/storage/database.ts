import { Database, Model, type DatabaseAdapter } from '@nozbe/watermelondb';

import { TABLES, type Table } from './schema';

/** Models declare no fields, because repositories read and write raw rows. */
function createModelClass(table: Table): typeof Model {
  return class extends Model {
    static table = table;
  };
}

/** `adapter` must be constructed with both `schema` and `migrations`. */
export function createDatabase(adapter: DatabaseAdapter): Database {
  return new Database({ adapter, modelClasses: Object.values(TABLES).map(createModelClass) });
}
