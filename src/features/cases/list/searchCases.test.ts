import { createCaseSearch } from './searchCases';

function searchNames(names: string[], query: string): string[] {
  const searchCases = createCaseSearch(names.map((name) => ({ name })));
  return searchCases(query).map(({ name }) => name);
}

describe('createCaseSearch', () => {
  it.each([
    ['letter case', 'Tilted Molar', 'tilted mOLAR'],
    ['outer spaces', 'Tilted molar', '  molar '],
    ['an accent in the name', 'Émile', 'emile'],
    ['an accent in the query', 'Emile', 'ÉMILE'],
    ['a stroke through a letter', 'Łukasz Sørensen', 'lukasz sorensen'],
    ['Cyrillic letter case', 'Нижняя челюсть', 'НИЖНЯЯ'],
    ['a Greek final sigma', 'Περιστατικό', 'ΠΕΡΙΣ'],
    ['a Turkish dotless i', 'Sınıf', 'SINIF'],
    ['Arabic vowel points', 'حَالَة', 'حالة'],
    ['character width', 'Ｃａｓｅ１', 'case1'],
    ['the shape of an apostrophe', 'Ana’s case', "ana's"],
  ])('ignores %s', (_difference, name, query) => {
    expect(searchNames([name, 'Other'], query)).toEqual([name]);
  });

  it.each(['%', '_', '(', '.', '*', '\\'])('treats %s as text', (character) => {
    expect(searchNames([`a${character}b`, 'axb'], character)).toEqual([`a${character}b`]);
  });

  it('distinguishes Devanagari vowel signs', () => {
    expect(searchNames(['दिन', 'दान'], 'दान')).toEqual(['दान']);
  });

  it('returns every case in order for a blank query', () => {
    expect(searchNames(['B', 'A'], '  ')).toEqual(['B', 'A']);
  });
});
