import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../theme';

interface ScrimProps {
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which use the overlay's own Close or Cancel button. */
export function Scrim({ progress, onPress }: ScrimProps): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <Pressable
        testID="scrim"
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
