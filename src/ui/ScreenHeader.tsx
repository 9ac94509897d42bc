import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixedBar } from './FixedBar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './tokens';
import type { PressHandler } from './Touchable';

interface LargeTitleHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab. */
export function LargeTitleHeader({ title, actions }: LargeTitleHeaderProps): ReactElement {
  return (
    <FixedBar style={styles.largeHeader}>
      <Text role="heading" variant="display" style={styles.largeTitle}>
        {title}
      </Text>
      {actions}
    </FixedBar>
  );
}

interface ScreenHeaderProps extends LargeTitleHeaderProps {
  subtitle?: string;
  onBack?: PressHandler;
  onClose?: PressHandler;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <FixedBar style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.navigation} />
      )}
      {onClose && <IconButton icon={X} label="Close" onPress={onClose} style={styles.navigation} />}
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong" align="left" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="left" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  largeHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  // Taller than a compact button, so that the title has one position on every tab.
  largeTitle: { paddingVertical: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  // Negative margins align the glyphs, not their touch targets, with the content's edges.
  navigation: { marginLeft: -spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1, paddingVertical: spacing.xs },
});
