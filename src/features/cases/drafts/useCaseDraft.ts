import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { DentalCase, Design } from '../../../domain';
import { useCaseDraftStore } from './CaseDraftProvider';
import type { SaveStatus, UnavailableDraftStatus } from './CaseDraftStore';
import { canRedoHistory, canUndoHistory } from './history';

/** The functions keep their identity for as long as the case ID stays the same. */
export interface CaseDraft {
  readonly status: 'ready';
  readonly dentalCase: DentalCase;
  readonly saveStatus: SaveStatus;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  /** Adds one undo step, unless `design` equals the current design. */
  readonly updateDesign: (design: Design) => void;
  readonly undo: () => void;
  readonly redo: () => void;
}

export interface UnavailableCaseDraft {
  readonly status: UnavailableDraftStatus;
  readonly retryLoad: () => Promise<void>;
}

/** Opens the case while the calling component is mounted, and saves it on unmount. */
export function useCaseDraft(caseId: string): CaseDraft | UnavailableCaseDraft {
  const store = useCaseDraftStore();
  const state = useSyncExternalStore(store.subscribe, () => store.getDraftState(caseId));

  useEffect(() => {
    void store.openDraft(caseId);
    return () => void store.closeDraft(caseId);
  }, [store, caseId]);

  const commands = useMemo(
    () => ({
      updateDesign: (design: Design) => store.updateDesign(caseId, design),
      undo: () => store.undoEdit(caseId),
      redo: () => store.redoEdit(caseId),
    }),
    [store, caseId],
  );

  if (state.status !== 'ready') {
    return { status: state.status, retryLoad: () => store.loadDraft(caseId) };
  }
  return {
    status: 'ready',
    dentalCase: state.dentalCase,
    saveStatus: state.saveStatus,
    canUndo: canUndoHistory(state.history),
    canRedo: canRedoHistory(state.history),
    ...commands,
  };
}
