import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { VERDICT_LABELS, type Verdict } from '../../../domain';
import { createThemedStyles, Icon, radii, spacing, Text } from '../../../ui';

const PAN_ACTIVATION_POINTS = 10;
const COMMIT_DISTANCE_POINTS = 96;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const EXIT_DURATION_MS = 160;
const TILT_DEGREES_PER_POINT = 0.05;

interface SwipeCardProps {
  onSwipe: (verdict: Verdict) => void;
  children: ReactNode;
}

/** Follows the finger. A release far enough to the right approves, and to the left returns. */
export function SwipeCard({ onSwipe, children }: SwipeCardProps): ReactElement {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const offsetX = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId('review-card-swipe')
    .activeOffsetX([-PAN_ACTIVATION_POINTS, PAN_ACTIVATION_POINTS])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const direction = Math.sign(translationX);
      // Measured along the drag, so that a flick back towards the centre cancels it.
      const distance = direction * (translationX + velocityX * FLICK_PROJECTION_SECONDS);
      if (!isReleased || distance < COMMIT_DISTANCE_POINTS) {
        offsetX.set(withSpring(0));
        return;
      }
      offsetX.set(
        withTiming(direction * windowWidth, { duration: EXIT_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipe, direction > 0 ? 'approve' : 'return');
        }),
      );
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
    ],
  }));
  const approveStyle = useAnimatedStyle(() => ({
    opacity: clamp((2 * offsetX.get()) / COMMIT_DISTANCE_POINTS, 0, 1),
  }));
  const returnStyle = useAnimatedStyle(() => ({
    opacity: clamp((-2 * offsetX.get()) / COMMIT_DISTANCE_POINTS, 0, 1),
  }));

  return (
    <View>
      <View style={styles.nextCard} />
      <GestureDetector gesture={panGesture}>
        <Animated.View style={[styles.card, cardStyle]}>
          {children}
          <Animated.View aria-hidden style={[styles.stamp, styles.approveStamp, approveStyle]}>
            <Icon icon={Check} color="success" />
            <Text variant="bodyStrong" color="success">
              {VERDICT_LABELS.approve}
            </Text>
          </Animated.View>
          <Animated.View aria-hidden style={[styles.stamp, styles.returnStamp, returnStyle]}>
            <Icon icon={Undo2} color="error" />
            <Text variant="bodyStrong" color="error">
              {VERDICT_LABELS.return}
            </Text>
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  nextCard: {
    position: 'absolute',
    top: spacing.xl,
    right: spacing.md,
    bottom: -spacing.sm,
    left: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  card: { borderRadius: radii.card, boxShadow: `0 4px 16px -6px ${colors.shadow}` },
  stamp: {
    position: 'absolute',
    top: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  // Each stamp is on the trailing edge, which stays on screen during its swipe.
  approveStamp: {
    left: spacing.md,
    borderColor: colors.success,
    backgroundColor: colors.successContainer,
  },
  returnStamp: {
    right: spacing.md,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
}));
