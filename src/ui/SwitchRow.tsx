import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_TARGET_POINTS, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch; a nested native Switch would be a second, 31-point control. */
export function SwitchRow({
  label,
  description,
  checked,
  onChange,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={description}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && (
          <Text variant="callout" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, checked && styles.checkedTrack]}>
        <View style={styles.thumb}>
          {checked && <Icon icon={Check} color="primary" size="small" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: MIN_TOUCH_TARGET_POINTS,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1 },
  track: {
    alignItems: 'flex-start',
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
