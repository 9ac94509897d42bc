import { Directory, File } from 'expo-file-system';
import { err, ok, ResultAsync, type Result } from 'neverthrow';
import { z } from 'zod';

import {
  createServiceError,
  type FileService,
  type PdfFile,
  type SaveOutcome,
  type ServiceError,
} from '../services';
import { findUnusedPdfFileName, PDF_MIME_TYPE } from './pdfFiles';

/** Cancelling the picker rejects with the first code on iOS and with the second on Android. */
const cancellationSchema = z.object({
  code: z.enum(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']),
});

async function copyToPickedDirectory(file: PdfFile): Promise<SaveOutcome> {
  // The system may evict the cached file while the picker is open, so it is read first.
  const content = await new File(file.uri).bytes();
  const directory = await Directory.pickDirectoryAsync();
  const existingNames = directory.list().map((entry) => entry.name);
  const fileName = findUnusedPdfFileName(file.fileName, existingNames);
  // Android returns a content:// URI, so a child URI must come from createFile, not a path join.
  const savedFile = directory.createFile(fileName, PDF_MIME_TYPE);
  try {
    savedFile.write(content);
  } catch (error) {
    savedFile.delete();
    throw error;
  }
  return { status: 'saved', fileName };
}

function recoverFromCancellation(cause: unknown): Result<SaveOutcome, ServiceError> {
  return cancellationSchema.safeParse(cause).success
    ? ok({ status: 'cancelled' })
    : err(createServiceError(cause));
}

export const fileService: FileService = {
  savePdf: (file) =>
    ResultAsync.fromPromise(copyToPickedDirectory(file), (cause) => cause).orElse(
      recoverFromCancellation,
    ),
};
