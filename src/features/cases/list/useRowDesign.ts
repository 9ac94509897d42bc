import { startTransition, useEffect, useState } from 'react';

import type { CaseSummary } from '../../../storage';
import type { DesignLoader, LoadedDesign } from './createDesignLoader';

interface RowDesign {
  readonly design: LoadedDesign;
  /** False until the load settles. A recycled row holds its previous case's design until then. */
  readonly isCurrent: boolean;
}

/** After each load, `onUnreadableChange` receives the case ID if the design is invalid, or null. */
export function useRowDesign(
  { id, revision }: CaseSummary,
  loadDesign: DesignLoader,
  onUnreadableChange: (caseId: string | null) => void,
): RowDesign {
  const [loaded, setLoaded] = useState<{ caseId: string; design: LoadedDesign } | null>(null);

  useEffect(() => {
    let isCancelled = false;
    void loadDesign({ id, revision }).then((design) => {
      if (isCancelled) return;
      // The chart is the slowest part of a row. A transition lets typing and scrolling go first.
      startTransition(() => {
        setLoaded({ caseId: id, design });
        onUnreadableChange(design === 'unreadable' ? id : null);
      });
    });
    return () => {
      isCancelled = true;
    };
  }, [loadDesign, id, revision, onUnreadableChange]);

  return { design: loaded?.design ?? 'unavailable', isCurrent: loaded?.caseId === id };
}
