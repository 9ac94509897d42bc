import { useNavigation } from 'expo-router';
import { okAsync, type ResultAsync } from 'neverthrow';
import { useRef, useState } from 'react';

import {
  useServices,
  type PdfFile,
  type PdfRequest,
  type ServiceError,
  type ShareAnchor,
} from '../../services';
import { LOW_STORAGE_ADVICE, useToast } from '../../ui';

type ExportAction = 'share' | 'save';

interface ExportFailure {
  readonly action: ExportAction;
  readonly message: string;
}

interface PdfExport {
  readonly pendingAction: ExportAction | null;
  readonly failure: ExportFailure | null;
  /** Does nothing while another export is pending. */
  readonly exportPdf: (action: ExportAction) => Promise<void>;
}

const CREATION_ERROR_MESSAGES: Record<ServiceError['reason'], string> = {
  failed: `The PDF could not be created. ${LOW_STORAGE_ADVICE}`,
  timeout: 'Creating the PDF took too long.',
};
const SHARE_ERROR_MESSAGE = 'The PDF could not be shared.';
const SAVE_ERROR_MESSAGE = 'The PDF could not be saved. Try another folder.';

export function usePdfExport(
  request: PdfRequest,
  measureShareAnchor: () => ShareAnchor | undefined,
): PdfExport {
  const { pdf, sharing, files, haptics } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState<ExportAction | null>(null);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  // Two presses can arrive before the render that disables the buttons.
  const isPendingRef = useRef(false);

  function shareFile(file: PdfFile): ResultAsync<void, string> {
    return sharing.sharePdf(file, measureShareAnchor()).mapErr(() => SHARE_ERROR_MESSAGE);
  }

  function saveFile(file: PdfFile): ResultAsync<void, string> {
    return files
      .savePdf(file)
      .map((outcome) => {
        if (outcome.status === 'cancelled') return;
        haptics.playFeedback('success');
        showToast({ tone: 'success', message: `Saved as ${outcome.fileName}` });
      })
      .mapErr(() => SAVE_ERROR_MESSAGE);
  }

  function deliverFile(action: ExportAction, file: PdfFile): ResultAsync<void, string> {
    // Leaving during a slow print cancels the export, so no system sheet opens over another screen.
    if (!navigation.isFocused()) return okAsync();
    return action === 'share' ? shareFile(file) : saveFile(file);
  }

  async function exportPdf(action: ExportAction): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingAction(action);
    setFailure(null);

    const result = await pdf
      .createPdf(request)
      .mapErr(({ reason }) => CREATION_ERROR_MESSAGES[reason])
      .andThen((file) => deliverFile(action, file));

    isPendingRef.current = false;
    setPendingAction(null);
    if (result.isErr()) setFailure({ action, message: result.error });
  }

  return { pendingAction, failure, exportPdf };
}
