import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing, toneColors, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, container } = toneColors[tone];
  return (
    // The outer row keeps the pill at its content width inside a column.
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: colors[container] }]}>
        {icon && <Icon icon={icon} color={foreground} size="small" />}
        <Text variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
