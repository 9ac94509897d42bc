import { sumBy } from 'es-toolkit/math';

// The document is paginated before a font is known. These widths are about 15% above Helvetica's,
// so that text in a wider system font takes no more lines than were reserved for it.
const CHARACTER_CLASSES = [
  { pattern: /[ ijlI.,:;'!]/, widthEm: 0.28 },
  { pattern: /[frt()/]/, widthEm: 0.39 },
  { pattern: /[mwMW@%]/, widthEm: 1.05 },
  { pattern: /[a-z–-]/, widthEm: 0.6 },
  { pattern: /\d/, widthEm: 0.66 },
  { pattern: /[!-\u024f]/, widthEm: 0.78 },
];

/** Covers every other script, and emoji. */
const FALLBACK_WIDTH_EM = 1.3;

function estimateCharacterWidthEm(character: string): number {
  const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character));
  return characterClass?.widthEm ?? FALLBACK_WIDTH_EM;
}

/** Returns an upper estimate, in the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy([...text], estimateCharacterWidthEm) * fontSize;
}

/** Wraps items as a browser wraps words. An item wider than `lineWidth` breaks across lines. */
export function countWrappedLines(
  itemWidths: readonly number[],
  gapWidth: number,
  lineWidth: number,
): number {
  let lineCount = 1;
  let offset = 0;
  for (const itemWidth of itemWidths) {
    if (offset > 0 && offset + itemWidth > lineWidth) {
      lineCount += 1;
      offset = 0;
    }
    const breakCount = Math.floor(itemWidth / lineWidth);
    lineCount += breakCount;
    offset += itemWidth - breakCount * lineWidth + gapWidth;
  }
  return lineCount;
}

export function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  const wordWidths = text.split(' ').map((word) => estimateTextWidth(word, fontSize));
  return countWrappedLines(wordWidths, estimateTextWidth(' ', fontSize), lineWidth);
}
