import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NoteCard, radii, spacing, useAnnouncement } from '../../../ui';

/** States the consequence of a choice, and announces its title whenever that changes. */
export function ReasonCard(props: Omit<ComponentProps<typeof NoteCard>, 'style'>): ReactElement {
  useAnnouncement(props.title);
  return <NoteCard {...props} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderRadius: radii.button },
});
