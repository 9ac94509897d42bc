import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { err, ResultAsync } from 'neverthrow';

import {
  createServiceError,
  type PdfFile,
  type PdfRequest,
  type PdfService,
  type ServiceError,
} from '../services';
import { createPdfFileName } from './pdfFiles';

const PRINT_TIMEOUT_MS = 30_000;
const EXPORT_DIRECTORY_NAME = 'exports';

function applyTimeout<Value>(
  operation: ResultAsync<Value, ServiceError>,
  timeoutMs: number,
): ResultAsync<Value, ServiceError> {
  return new ResultAsync(
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(err({ reason: 'timeout' })), timeoutMs);
      void operation.then((result) => {
        clearTimeout(timer);
        resolve(result);
      });
    }),
  );
}

/** Resolves to the URI of the printed file. expo-print has no timeout of its own. */
function printDocument({ html, pageSize }: PdfRequest): ResultAsync<string, ServiceError> {
  const printing = printToFileAsync({
    html,
    // The Android module declares both dimensions as integers.
    width: Math.round(pageSize.width),
    height: Math.round(pageSize.height),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Without textZoom, Android scales the document's text by the system font size.
    textZoom: 100,
  });
  return applyTimeout(ResultAsync.fromPromise(printing, createServiceError), PRINT_TIMEOUT_MS).map(
    ({ uri }) => uri,
  );
}

/** The previous export is deleted only now, because the receiving app may read a file late. */
async function replaceExportedFile(printedUri: string, fileName: string): Promise<PdfFile> {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }
  exportDirectory.create();
  const exportedFile = new File(exportDirectory, fileName);
  await new File(printedUri).move(exportedFile);
  return { uri: exportedFile.uri, fileName };
}

export function createPdfService(): PdfService {
  let previousCall: Promise<unknown> = Promise.resolve();

  function createPdf(request: PdfRequest): ResultAsync<PdfFile, ServiceError> {
    const fileName = createPdfFileName(request.caseName);
    // Overlapping print calls never settle on Android, so each one waits for the previous one.
    const result = ResultAsync.fromSafePromise(previousCall)
      .andThen(() => printDocument(request))
      .andThen((printedUri) =>
        ResultAsync.fromPromise(replaceExportedFile(printedUri, fileName), createServiceError),
      );
    previousCall = Promise.resolve(result);
    return result;
  }

  return { createPdf };
}
