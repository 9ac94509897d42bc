import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MessageState, SearchField } from '../../../ui';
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
        // The wrapper does not grow, which keeps the message above the keyboard.
        <View>
          <MessageState
            title="No matching terms"
            message="Check the spelling, or try the start of the word."
            tone="neutral"
            icon={SearchX}
            secondaryAction={{ label: 'Show all terms', onPress: () => setQuery('') }}
          />
        </View>
      )}
    </>
  );
}
