import { useRef } from 'react';

import type { Design } from '../../domain';
import { useToast } from '../../ui';
import { getCaseErrorMessage, openDesigner, useCaseActions } from '../cases';

/** Returns a handler that saves `design` as a case on its first call and opens that case. */
export function useOpenInDesigner(caseName: string, design: Design): () => Promise<void> {
  const { createCase } = useCaseActions();
  const showToast = useToast();
  const caseIdRef = useRef<string | null>(null);

  return async function openInDesigner(): Promise<void> {
    if (caseIdRef.current === null) {
      const result = await createCase(caseName, design);
      if (result.isErr()) {
        showToast({ message: getCaseErrorMessage(result.error), tone: 'error' });
        return;
      }
      caseIdRef.current = result.value.id;
    }
    openDesigner(caseIdRef.current);
  };
}
