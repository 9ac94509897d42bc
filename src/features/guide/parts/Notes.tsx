import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, SectionHeader, spacing, Text } from '../../../ui';
import type { Note } from '../content/notes';

/** The opening paragraph of a page. */
export function Introduction({ children }: { children: string }): ReactElement {
  return <Text style={styles.introduction}>{children}</Text>;
}

interface NoteListProps {
  readonly title?: string;
  readonly notes: readonly Note[];
}

export function NoteList({ title, notes }: NoteListProps): ReactElement {
  return (
    <>
      {title !== undefined && <SectionHeader title={title} />}
      <ListGroup>
        {notes.map((note) => (
          <ListRow key={note.title} title={note.title} description={note.text} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
});
