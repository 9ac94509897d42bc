import { searchGlossary } from './glossary';

function searchTerms(query: string) {
  return searchGlossary(query).map(({ title }) => title);
}

describe('searchGlossary', () => {
  it('lists every term alphabetically for an empty query', () => {
    const terms = searchTerms('');

    expect(terms).toEqual([...terms].sort((first, second) => first.localeCompare(second)));
  });

  it('ignores case and outer spaces', () => {
    expect(searchTerms(' TORUS ')).toEqual(['Torus']);
  });

  it('lists a matching term before a matching definition', () => {
    expect(searchTerms('meshwork')).toEqual([
      'Meshwork',
      'Framework',
      'Minor connector',
      'Tissue stop',
    ]);
  });
});
