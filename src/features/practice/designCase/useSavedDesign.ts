import { getKennedyLabel, type Design } from '../../../domain';
import { useToast } from '../../../ui';
import { openExport } from '../../cases';
import { useSavedCase } from '../useSavedCase';
import { EXERCISE_TITLE } from './exerciseTitle';

export interface SavedDesign {
  readonly isSaved: boolean;
  readonly saveDesign: () => Promise<string | null>;
  /** Saves the design first, because the export screen opens a stored case. */
  readonly exportDesign: () => Promise<void>;
}

/** Stores `design` as one case, however often it is saved or exported. */
export function useSavedDesign(design: Design): SavedDesign {
  const showToast = useToast();
  const name = `${EXERCISE_TITLE}: ${getKennedyLabel(design.dentition)}`;
  const { isSaved, saveCase } = useSavedCase(name, design);

  async function saveDesign(): Promise<string | null> {
    const caseId = await saveCase();
    if (caseId !== null && !isSaved) showToast({ message: `Saved as “${name}”.`, tone: 'success' });
    return caseId;
  }

  async function exportDesign(): Promise<void> {
    const caseId = await saveDesign();
    if (caseId !== null) openExport(caseId);
  }

  return { isSaved, saveDesign, exportDesign };
}
