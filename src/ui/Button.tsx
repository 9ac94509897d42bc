import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET_POINTS, radii, spacing, type ColorName, type Tone } from './tokens';
import { Touchable, type PressHandler } from './Touchable';

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  destructive: { foreground: 'onError', background: 'error' },
  successTonal: { foreground: 'success', background: 'successContainer' },
  errorTonal: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
} satisfies Record<string, VariantColors>;

/** A labelled command that a message, banner or toast offers. */
export interface Action {
  label: string;
  onPress: PressHandler;
  icon?: IconComponent;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  /** `compact` is a 44-point pill; `regular` is 52 points high. */
  size?: 'regular' | 'compact';
  iconPosition?: 'leading' | 'trailing';
  badge?: { label: string; tone: Tone };
  busy?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconPosition = 'leading',
  badge,
  busy = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border }: VariantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={ariaLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      dimWhenDisabled={!busy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        iconPosition === 'trailing' && styles.reversed,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!busy && icon && <Icon icon={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
      {badge && <Badge {...badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_TARGET_POINTS,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 52, borderRadius: radii.button },
  compact: { minHeight: MIN_TOUCH_TARGET_POINTS, borderRadius: MIN_TOUCH_TARGET_POINTS / 2 },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
