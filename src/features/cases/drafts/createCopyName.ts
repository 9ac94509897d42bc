import { MAX_CASE_NAME_LENGTH } from '../../../domain';

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

function appendSuffix(baseName: string, suffix: string): string {
  const codePoints = [...baseName].slice(0, MAX_CASE_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/** Returns the first of "Name copy", "Name copy 2" and so on that is not in `existingNames`. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.normalize('NFC').replace(COPY_SUFFIX_PATTERN, '');
  let copyName = appendSuffix(baseName, ' copy');
  for (let copyNumber = 2; existingNames.includes(copyName); copyNumber += 1) {
    copyName = appendSuffix(baseName, ` copy ${copyNumber}`);
  }
  return copyName;
}
