import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedBar } from '../FixedBar';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { MIN_TOUCH_TARGET_POINTS, radii, spacing } from '../tokens';
import { Touchable } from '../Touchable';
import { useOverlayCommands, type ToastOptions } from './overlayContext';
import { useTransitionProgress } from './transition';

const TONE_ICONS = { info: Info, success: CircleCheck, error: CircleAlert };

/** Clears the tab bar, or one row of footer buttons. */
const BOTTOM_OFFSET_POINTS = 80;
const SLIDE_DISTANCE_POINTS = 16;

export function Toast({ message, tone = 'info', action }: ToastOptions): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hideToast } = useOverlayCommands();
  const progress = useTransitionProgress(true);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE_POINTS }],
  }));

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <FixedBar
      style={[
        styles.layer,
        !action && styles.nonInteractive,
        { bottom: insets.bottom + BOTTOM_OFFSET_POINTS },
      ]}
    >
      <Animated.View style={[styles.toast, slideStyle]}>
        <Icon icon={TONE_ICONS[tone]} color="onInverseSurface" />
        <Text role="alert" variant="callout" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            role="button"
            aria-label={action.label}
            onPress={handleActionPress}
            style={styles.action}
          >
            <Text variant="calloutStrong" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </FixedBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_POINTS,
    minHeight: MIN_TOUCH_TARGET_POINTS,
  },
}));
