import type { Result } from 'neverthrow';
import { useEffect, useState } from 'react';

import type { Database, StorageError } from '../storage';
import { useServices } from './ServicesProvider';

export interface StoredQuery<Value> {
  /** Undefined until the first read settles. */
  readonly result: Result<Value, StorageError> | undefined;
  readonly retryRead: () => void;
}

type QueryObserver<Value> = (
  database: Database,
  listener: (result: Result<Value, StorageError>) => void,
) => () => void;

/** `observeQuery` must have a stable identity. */
export function useStoredQuery<Value>(observeQuery: QueryObserver<Value>): StoredQuery<Value> {
  const { database } = useServices();
  const [result, setResult] = useState<Result<Value, StorageError>>();
  const [retryCount, setRetryCount] = useState(0);
  // A new subscription starts with a new read.
  useEffect(() => observeQuery(database, setResult), [database, observeQuery, retryCount]);
  return { result, retryRead: () => setRetryCount(retryCount + 1) };
}
