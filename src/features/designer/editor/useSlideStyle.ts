import type { ViewStyle } from 'react-native';
import { Easing, useAnimatedStyle, withTiming, type AnimatedStyle } from 'react-native-reanimated';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Animates a view upwards by `distance` points without changing the layout. */
export function useSlideStyle(distance: number): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-distance, SLIDE_TIMING) }],
  }));
}
