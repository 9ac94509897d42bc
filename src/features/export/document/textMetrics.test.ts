import { countWrappedLines, estimateLineCount, estimateTextWidth } from './textMetrics';

describe('countWrappedLines', () => {
  it.each([
    ['no items', [], 1],
    ['items that exactly fill the line', [45, 45], 1],
    ['an item that the gap pushes past the end', [45, 46], 2],
    ['an item wider than two lines', [250], 3],
    ['an overlong item after another item', [10, 150], 3],
  ])('counts the lines of %s', (_description, itemWidths, expectedCount) => {
    expect(countWrappedLines(itemWidths, 10, 100)).toBe(expectedCount);
  });
});

it('counts an emoji as one character', () => {
  expect(estimateTextWidth('🦷', 10)).toBe(13);
});

it('wraps text in a script without spaces', () => {
  expect(estimateLineCount('顎'.repeat(20), 10, 100)).toBe(3);
});
