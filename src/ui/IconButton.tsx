import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_TARGET_POINTS, radii, type ColorName } from './tokens';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  outlined?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  color,
  outlined = false,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, outlined && styles.outlined, style]}
    >
      <Icon icon={icon} color={color} size="large" />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: MIN_TOUCH_TARGET_POINTS,
    minHeight: MIN_TOUCH_TARGET_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));
