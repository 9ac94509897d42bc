import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services';
import { CaseDraftStore } from './CaseDraftStore';

const CaseDraftContext = createContext<CaseDraftStore | null>(null);

type CaseActions = Pick<
  CaseDraftStore,
  'createCase' | 'renameCase' | 'duplicateCase' | 'deleteCase' | 'deleteAllCases'
>;

export function CaseDraftProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { database, clock } = useServices();
  const [store] = useState(() => new CaseDraftStore(database, clock));

  useEffect(() => {
    // Termination emits no event, so leaving `active` is the last chance to save. Returning to
    // `active` retries a failed save, since the user may have left to free some storage.
    const subscription = AppState.addEventListener('change', () => store.flushDrafts());
    return () => subscription.remove();
  }, [store]);

  return <CaseDraftContext value={store}>{children}</CaseDraftContext>;
}

export function useCaseDraftStore(): CaseDraftStore {
  const store = use(CaseDraftContext);
  if (store === null) {
    throw new Error('useCaseDraftStore must be called inside a CaseDraftProvider.');
  }
  return store;
}

/** Returns stable functions that may be destructured. The caller is not subscribed to drafts. */
export function useCaseActions(): CaseActions {
  return useCaseDraftStore();
}
