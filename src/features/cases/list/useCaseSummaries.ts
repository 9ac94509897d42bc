import type { Result } from 'neverthrow';
import { useEffect, useState } from 'react';

import { useServices } from '../../../services';
import {
  listCaseSummaries,
  observeCaseSummaries,
  type CaseSummary,
  type StorageError,
} from '../../../storage';

interface CaseSummariesQuery {
  /** Null until the first read settles. */
  readonly result: Result<CaseSummary[], StorageError> | null;
  readonly retryRead: () => Promise<void>;
}

export function useCaseSummaries(): CaseSummariesQuery {
  const { database } = useServices();
  const [result, setResult] = useState<CaseSummariesQuery['result']>(null);

  useEffect(() => observeCaseSummaries(database, setResult), [database]);

  return { result, retryRead: async () => setResult(await listCaseSummaries(database)) };
}
