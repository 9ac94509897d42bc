import { errAsync, okAsync, ResultAsync } from 'neverthrow';

import {
  createServiceError,
  type FileService,
  type PdfFile,
  type PdfService,
  type ServiceError,
  type SharingService,
} from '../src/services';
import { getFault, type Operation } from './scenario';

function runOperation<Value>(
  operation: Operation,
  computeValue: () => Value,
): ResultAsync<Value, ServiceError> {
  switch (getFault(operation)) {
    case 'error':
      return errAsync(createServiceError(new Error(`Injected fault in ${operation}.`)));
    case 'pending':
      return new ResultAsync(new Promise(() => {}));
    case undefined:
      return okAsync(computeValue());
  }
}

function downloadFile({ uri, fileName }: PdfFile): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** A page cannot print to a file, so the preview's file holds the export HTML. */
export const htmlPdfService: PdfService = {
  createPdf: ({ html, caseName }) =>
    runOperation('createPdf', () => ({
      uri: URL.createObjectURL(new Blob([html], { type: 'text/html' })),
      fileName: `${caseName}.html`,
    })),
};

export const downloadSharingService: SharingService = {
  sharePdf: (file) => runOperation('sharePdf', () => downloadFile(file)),
};

export const downloadFileService: FileService = {
  savePdf: (file) =>
    runOperation('savePdf', () => {
      downloadFile(file);
      return { status: 'saved', fileName: file.fileName };
    }),
};
