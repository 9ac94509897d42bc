import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { NoteCard, SearchField } from '../../../ui';
import { searchGlossary } from '../content/glossary';
import { NoteList } from '../parts/Notes';

export function GlossaryPage(): ReactElement {
  const [query, setQuery] = useState('');
  const entries = searchGlossary(query);
  return (
    <>
      <SearchField label="Search terms" value={query} onChangeText={setQuery} />
      {entries.length > 0 ? (
        <NoteList notes={entries} />
      ) : (
        <NoteCard
          title="No matching terms"
          text="Check the spelling, or try the start of the word."
          tone="neutral"
          icon={SearchX}
        />
      )}
    </>
  );
}
