import type { ComponentProps, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../ui';

/** A single row of controls that scrolls horizontally when they do not fit. */
export function ScrollRow({
  style,
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
