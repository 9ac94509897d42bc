import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Scene } from './scene';
import { SceneSvg } from './SceneSvg';

const FADE_IN_DURATION_MS = 320;

/** Fades the framework in when its first component appears. Reduced motion skips `withTiming`. */
export function FrameworkLayer({ scene }: { readonly scene: Scene }): ReactElement {
  const hasFramework = scene.parts.length > 0;
  const opacity = useSharedValue(hasFramework ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(hasFramework ? withTiming(1, { duration: FADE_IN_DURATION_MS }) : 0);
  }, [hasFramework, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
      <SceneSvg viewBox={scene.viewBox} groups={scene.framework} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
