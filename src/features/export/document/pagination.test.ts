import { paginateSections, type Section } from './pagination';

/** Each row is 10 points high, and the brackets around the rows add 5 points. */
function createSection(...rowTexts: string[]): Section {
  return {
    rows: rowTexts.map((html) => ({ html, heightPoints: 10 })),
    wrapperHeightPoints: 5,
    wrapRows: (rowsHtml) => `[${rowsHtml}]`,
  };
}

it('keeps sections that exactly fill the page on one page', () => {
  expect(paginateSections([createSection('a', 'b'), createSection('c')], 40)).toEqual(['[ab][c]']);
});

it('repeats the wrapper on each page of a split section', () => {
  expect(paginateSections([createSection('a', 'b', 'c', 'd', 'e')], 30)).toEqual([
    '[ab]',
    '[cd]',
    '[e]',
  ]);
});

it('leaves no empty wrapper at the end of a page', () => {
  expect(paginateSections([createSection('a', 'b'), createSection('c')], 39)).toEqual([
    '[ab]',
    '[c]',
  ]);
});

it('omits a section without rows', () => {
  expect(paginateSections([createSection(), createSection('a')], 15)).toEqual(['[a]']);
});
