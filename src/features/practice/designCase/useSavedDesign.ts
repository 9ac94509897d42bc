import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { analyzeArch, formatKennedyLabel, type Design } from '../../../domain';
import { useToast } from '../../../ui';
import { getCaseErrorMessage, useCaseActions } from '../../cases';
import { EXERCISE_TITLE } from './exerciseTitle';

export interface SavedDesign {
  readonly isSaved: boolean;
  readonly saveDesign: () => Promise<unknown>;
  /** Saves the design first, because the export screen opens a stored case. */
  readonly exportDesign: () => Promise<void>;
}

/** Stores `design` as one case, however often it is saved or exported. */
export function useSavedDesign(design: Design): SavedDesign {
  const { createCase } = useCaseActions();
  const showToast = useToast();
  const [savedCase, setSavedCase] = useState<{ design: Design; caseId: string } | null>(null);
  const isSavingRef = useRef(false);
  const savedCaseId = savedCase?.design === design ? savedCase.caseId : null;

  /** Resolves to null when the save fails or another one is in progress. */
  async function saveDesign(): Promise<string | null> {
    if (savedCaseId !== null || isSavingRef.current) return savedCaseId;
    isSavingRef.current = true;
    const name = `${EXERCISE_TITLE}: ${formatKennedyLabel(analyzeArch(design.dentition))}`;
    const result = await createCase(name, design);
    isSavingRef.current = false;
    if (result.isErr()) {
      showToast({ message: getCaseErrorMessage(result.error), tone: 'error' });
      return null;
    }
    setSavedCase({ design, caseId: result.value.id });
    showToast({ message: `Saved as “${name}”.`, tone: 'success' });
    return result.value.id;
  }

  async function exportDesign(): Promise<void> {
    const caseId = await saveDesign();
    if (caseId !== null) router.navigate(`/case/${caseId}/export`);
  }

  return { isSaved: savedCaseId !== null, saveDesign, exportDesign };
}
