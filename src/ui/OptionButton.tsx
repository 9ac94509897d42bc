import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_TARGET_POINTS, radii, spacing } from './tokens';
import { Touchable, type PressHandler } from './Touchable';

interface OptionButtonProps {
  label: string;
  selected: boolean;
  onPress: PressHandler;
  /** Selected look: `filled` is solid primary; `outlined` is a tinted frame that suits a drawing. */
  variant?: 'filled' | 'outlined';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the visible label. Use the `onPrimary` colour in a selected `filled` option. */
  children?: ReactNode;
}

export function OptionButton({
  label,
  selected,
  onPress,
  variant = 'filled',
  disabled,
  style,
  children,
}: OptionButtonProps): ReactElement {
  const styles = useStyles();
  const labelColor = selected && variant === 'filled' ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, selected && styles[variant], style]}
    >
      {children ?? (
        <Text variant="calloutStrong" color={labelColor} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_POINTS,
    minHeight: MIN_TOUCH_TARGET_POINTS,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  outlined: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    // A shadow thickens the border without changing the layout.
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
