import { shareAsync } from 'expo-sharing';
import { ResultAsync } from 'neverthrow';

import {
  createServiceError,
  type PdfFile,
  type ServiceError,
  type ShareAnchor,
  type SharingService,
} from '../services';
import { PDF_MIME_TYPE } from './pdfFiles';

export function createSharingService(): SharingService {
  let pendingShare: Promise<void> | null = null;

  function sharePdf(file: PdfFile, anchor?: ShareAnchor): ResultAsync<void, ServiceError> {
    // A second share sheet rejects on Android and can crash an iPad, so the open one is reused.
    pendingShare ??= shareAsync(file.uri, {
      mimeType: PDF_MIME_TYPE,
      UTI: 'com.adobe.pdf',
      anchor,
    }).finally(() => {
      pendingShare = null;
    });
    return ResultAsync.fromPromise(pendingShare, createServiceError);
  }

  return { sharePdf };
}
