import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  ListGroup,
  ListRow,
  SectionHeader,
  spacing,
  Text,
  toneColors,
  type IconComponent,
  type Tone,
} from '../../../ui';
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

interface NoteCardProps extends Note {
  readonly tone: Tone;
  readonly icon: IconComponent;
}

export function NoteCard({ title, text, tone, icon }: NoteCardProps): ReactElement {
  const { foreground } = toneColors[tone];
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={icon} color={foreground} />
        <Text role="heading" variant="bodyStrong" color={foreground} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="callout">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
  card: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
