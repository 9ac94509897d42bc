import type { Design } from '../../../domain';
import { loadCases, type CaseSummary, type Database } from '../../../storage';

/** `unavailable` means that the read failed, or that the case has been deleted. */
export type LoadedDesign = Design | 'unreadable' | 'unavailable';

export type DesignLoader = (summary: Pick<CaseSummary, 'id' | 'revision'>) => Promise<LoadedDesign>;

interface Batch {
  readonly caseIds: string[];
  readonly result: Promise<Awaited<ReturnType<typeof loadCases>>>;
}

/**
 * Loads designs for the rows that the list renders. Requests made in one tick share one set of
 * queries, and a design is cached until its case is saved again.
 */
export function createDesignLoader(database: Database): DesignLoader {
  const cache = new Map<string, { revision: string; design: LoadedDesign }>();
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const caseIds: string[] = [];
    const result = Promise.resolve().then(() => {
      openBatch = null;
      return loadCases(database, caseIds);
    });
    return { caseIds, result };
  }

  return async ({ id, revision }) => {
    const cacheEntry = cache.get(id);
    if (cacheEntry?.revision === revision) return cacheEntry.design;

    openBatch ??= createBatch();
    openBatch.caseIds.push(id);
    const dentalCase = (await openBatch.result).unwrapOr(null)?.get(id);
    if (dentalCase === undefined) return 'unavailable';

    const design = dentalCase?.design ?? 'unreadable';
    cache.set(id, { revision, design });
    return design;
  };
}
