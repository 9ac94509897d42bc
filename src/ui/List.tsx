import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { useHasLargeText } from './fontScale';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable, type PressHandler } from './Touchable';

export function SectionHeader({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text role="heading" variant="calloutStrong" color="textSecondary" style={styles.sectionHeader}>
      {title}
    </Text>
  );
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  /** `icon` and `leading` are decorative, and large text omits them. */
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it the row is static text. */
  onPress?: PressHandler;
  /** Marks a row that opens another screen or sheet. */
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  showChevron = false,
  destructive = false,
  disabled,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && leading}
      {!hasLargeText && icon && (
        <View style={[styles.iconTile, destructive && styles.destructiveIconTile]}>
          <Icon icon={icon} color={destructive ? 'error' : 'primary'} />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="callout" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {showChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sectionHeader: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
  group: { paddingVertical: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  iconTile: {
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.primaryContainer,
  },
  destructiveIconTile: { backgroundColor: colors.errorContainer },
  labels: { flex: 1 },
}));
