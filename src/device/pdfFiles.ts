export const PDF_MIME_TYPE = 'application/pdf';

const PDF_EXTENSION = '.pdf';
const DEFAULT_BASE_NAME = 'RPD design';

/** At four bytes each, the name, a suffix and the extension fit within 255 bytes. */
const MAX_BASE_NAME_CODE_POINTS = 60;

/**
 * Control characters, unpaired surrogates, the characters that file systems reserve, and brackets,
 * which expo-file-system leaves unescaped although Android's `java.net.URI` rejects them.
 */
const INVALID_CHARACTERS = /[\p{Cc}\p{Cs}/\\:*?"<>|[\]]/gu;

/** A leading dot hides a file, and Windows rejects a trailing dot or space. */
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

export function createPdfFileName(caseName: string): string {
  const validName = caseName.replace(INVALID_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...validName]
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES, '');
  return `${baseName || DEFAULT_BASE_NAME}${PDF_EXTENSION}`;
}

/** Shared storage ignores letter case, and iOS lists names in decomposed form. */
function normalizeFileName(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

export function findUnusedPdfFileName(fileName: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames.map(normalizeFileName));
  const baseName = fileName.slice(0, -PDF_EXTENSION.length);
  let candidateName = fileName;
  for (let copyNumber = 2; usedNames.has(normalizeFileName(candidateName)); copyNumber += 1) {
    candidateName = `${baseName} (${copyNumber})${PDF_EXTENSION}`;
  }
  return candidateName;
}
