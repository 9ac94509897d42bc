import { useRef, useState } from 'react';

import type { Design } from '../../domain';
import { useToast } from '../../ui';
import { getCaseErrorMessage, useCaseActions } from '../cases';

interface SavedCase {
  readonly isSaved: boolean;
  /** Resolves to the case ID, or to null when the save fails or another one is in progress. */
  readonly saveCase: () => Promise<string | null>;
}

/** Stores `design` as one case, however often `saveCase` is called. A failure shows a toast. */
export function useSavedCase(name: string, design: Design): SavedCase {
  const { createCase } = useCaseActions();
  const showToast = useToast();
  const [savedCase, setSavedCase] = useState<{ design: Design; caseId: string } | null>(null);
  const isSavingRef = useRef(false);
  const savedCaseId = savedCase?.design === design ? savedCase.caseId : null;

  async function saveCase(): Promise<string | null> {
    if (savedCaseId !== null || isSavingRef.current) return savedCaseId;
    isSavingRef.current = true;
    const result = await createCase(name, design);
    isSavingRef.current = false;
    if (result.isErr()) {
      showToast({ message: getCaseErrorMessage(result.error), tone: 'error' });
      return null;
    }
    setSavedCase({ design, caseId: result.value.id });
    return result.value.id;
  }

  return { isSaved: savedCaseId !== null, saveCase };
}
