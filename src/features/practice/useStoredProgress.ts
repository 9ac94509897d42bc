import type { Result } from 'neverthrow';
import { useEffect, useState } from 'react';

import { rankTopics, type TopicAccuracy } from '../../domain';
import { useServices } from '../../services';
import {
  observeScores,
  observeTopicHistories,
  type Database,
  type PracticeScore,
  type StorageError,
} from '../../storage';

interface StoredQuery<Value> {
  /** Undefined until the first read settles. */
  readonly result: Result<Value, StorageError> | undefined;
  readonly retryRead: () => void;
}

type QueryObserver<Value> = (
  database: Database,
  listener: (result: Result<Value, StorageError>) => void,
) => () => void;

function useStoredQuery<Value>(observeQuery: QueryObserver<Value>): StoredQuery<Value> {
  const { database } = useServices();
  const [result, setResult] = useState<Result<Value, StorageError>>();
  const [retryCount, setRetryCount] = useState(0);
  // A new subscription starts with a new read.
  useEffect(() => observeQuery(database, setResult), [database, observeQuery, retryCount]);
  return { result, retryRead: () => setRetryCount(retryCount + 1) };
}

export function usePracticeScores(): StoredQuery<PracticeScore[]> {
  return useStoredQuery(observeScores);
}

/** The topics that have been asked, weakest first. */
export function useRankedTopics(): StoredQuery<TopicAccuracy[]> {
  const { result, retryRead } = useStoredQuery(observeTopicHistories);
  return { result: result?.map(rankTopics), retryRead };
}
