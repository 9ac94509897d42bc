import { once } from 'es-toolkit/function';

/**
 * Marks that a writer may leave out: Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel
 * points, and emoji variation selectors. Other marks, such as Devanagari vowel signs and Japanese
 * voicing marks, distinguish words and must stay.
 */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;

/** Characters that have no Unicode decomposition. iOS types curly quotes by default. */
const CHARACTER_FOLDS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character])
    .trim();
}

/** Returns a function that lists the cases matching a query. Its first search normalizes the names. */
export function createCaseSearch<Case extends { readonly name: string }>(
  cases: readonly Case[],
): (query: string) => readonly Case[] {
  const getNormalizedNames = once(() => cases.map(({ name }) => normalizeSearchText(name)));
  return (query) => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === '') return cases;
    return cases.filter((_, index) => getNormalizedNames()[index].includes(normalizedQuery));
  };
}
