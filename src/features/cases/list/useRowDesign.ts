import { startTransition, useEffect, useState } from 'react';

import type { CaseSummary } from '../../../storage';
import type { DesignLoader, LoadedDesign } from './createDesignLoader';

export interface RowDesign {
  readonly design: LoadedDesign;
  /** False until the load settles. A recycled row holds its previous case's design until then. */
  readonly isCurrent: boolean;
}

export function useRowDesign({ id, revision }: CaseSummary, loadDesign: DesignLoader): RowDesign {
  const [loaded, setLoaded] = useState<{ caseId: string; design: LoadedDesign } | null>(null);

  useEffect(() => {
    let isCancelled = false;
    void loadDesign({ id, revision }).then((design) => {
      // The chart is the slowest part of a row. A transition lets typing and scrolling go first.
      if (!isCancelled) startTransition(() => setLoaded({ caseId: id, design }));
    });
    return () => {
      isCancelled = true;
    };
  }, [loadDesign, id, revision]);

  return { design: loaded?.design ?? 'unavailable', isCurrent: loaded?.caseId === id };
}
