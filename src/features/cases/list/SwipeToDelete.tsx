import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createThemedStyles,
  Icon,
  MAX_FIXED_BAR_FONT_SCALE,
  radii,
  spacing,
  Text,
} from '../../../ui';

const ACTIVATION_DISTANCE_POINTS = 12;
const DELETE_DISTANCE_POINTS = 80;
/** A release counts as if the finger had kept its velocity for this long, so a flick suffices. */
const PROJECTION_SECONDS = 0.05;

interface SwipeToDeleteProps {
  readonly gestureId: string;
  readonly onDelete: () => void;
  /** `isSwiping` is true until the row has slid back, and the row must ignore presses meanwhile. */
  readonly children: (isSwiping: boolean) => ReactNode;
}

/** Always slides back on release, so a recycled list cell never inherits an open row. */
export function SwipeToDelete({ gestureId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const panGesture = Gesture.Pan()
    .withTestId(gestureId)
    .activeOffsetX(-ACTIVATION_DISTANCE_POINTS)
    .failOffsetY([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
    .onStart(() => {
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      offsetX.set(Math.min(translationX, 0));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      offsetX.set(
        withTiming(0, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      if (isReleased && projectedX < -DELETE_DISTANCE_POINTS) scheduleOnRN(onDelete);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <View style={styles.label}>
              <Icon icon={Trash} color="onError" size="large" />
              <Text
                variant="captionStrong"
                color="onError"
                maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
              >
                Delete
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={[styles.content, slideStyle]}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
  label: { alignItems: 'center', gap: spacing.xs, minWidth: DELETE_DISTANCE_POINTS },
  content: { borderRadius: radii.card, backgroundColor: colors.background },
}));
