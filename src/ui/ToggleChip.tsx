import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET_POINTS, radii, spacing, toneColors } from './tokens';
import { Touchable } from './Touchable';

interface ToggleChipProps {
  label: string;
  /** Defaults to `label`. */
  'aria-label'?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function ToggleChip({
  label,
  'aria-label': ariaLabel = label,
  checked,
  onChange,
}: ToggleChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, container } = toneColors[checked ? 'primary' : 'neutral'];
  return (
    <Touchable
      role="switch"
      aria-label={ariaLabel}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, { backgroundColor: colors[container] }]}>
        {checked && <Icon icon={Check} color={foreground} size="small" />}
        <Text variant="calloutStrong" color={foreground}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET_POINTS, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_POINTS,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
