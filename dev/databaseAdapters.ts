import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

import { migrations, schema } from '../src/storage';
import { getFault } from './scenario';

/** Stores the database in IndexedDB. Like SQLite, it reports a batch only once that is durable. */
class DurableLokiAdapter extends LokiJSAdapter {
  constructor() {
    super({
      dbName: 'dental-design-learning',
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    });
  }

  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    super.batch(operations, (result) => {
      this.unsafeExecute(
        {
          loki: (loki) =>
            loki.saveDatabase((error?: Error) => callback(error ? { error } : result)),
        },
        () => {},
      );
    });
  }
}

/** Applies the scenario's database faults, with the error messages that SQLite reports. */
export class FaultInjectingAdapter extends DurableLokiAdapter {
  override unsafeQueryRaw(query: SerializedQuery, callback: ResultCallback<unknown[]>): void {
    const fault = getFault('databaseRead');
    if (fault === undefined) {
      super.unsafeQueryRaw(query, callback);
    } else if (fault === 'error') {
      callback({ error: new Error('unable to open database file') });
    }
  }

  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    const fault = getFault('databaseWrite');
    if (fault === undefined) {
      super.batch(operations, callback);
    } else if (fault === 'error') {
      callback({ error: new Error('database or disk is full') });
    }
  }
}
