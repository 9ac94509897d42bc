import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FixedBar, IconButton, spacing } from '../../../ui';

/** The close button, followed by the round's progress. */
export function RoundHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <FixedBar style={styles.header}>
      <IconButton icon={X} label="Leave round" onPress={router.back} style={styles.closeButton} />
      {children}
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
  // Negative margins align the glyph, not its touch target, with the content's edge.
  closeButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
