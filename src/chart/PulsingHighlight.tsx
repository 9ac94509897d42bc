import { memo, useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Arch } from '../domain';
import { drawHighlight, type ToothHighlight } from './scene/overlays/markers';
import { convertToViewPoint, getCloseUpViewBox, getViewScale } from './scene/viewBoxes';
import { SceneSvg } from './SceneSvg';

interface PulsingHighlightProps extends ToothHighlight {
  readonly arch: Arch;
  readonly chartWidth: number;
}

const FADE_DURATION_MS = 600;
/** Even, so that the pulse ends at full opacity, and under WCAG's limit of 5 seconds in total. */
const FADE_COUNT = 8;
const MIN_OPACITY = 0.3;

/** Has its own small SVG, because Android redraws an SVG as one bitmap. */
export const PulsingHighlight = memo(function PulsingHighlight({
  arch,
  position,
  tone,
  chartWidth,
}: PulsingHighlightProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }), FADE_COUNT, true),
    );
  }, [isMotionReduced, opacity]);

  const viewBox = getCloseUpViewBox(arch, [position]);
  const { x: left, y: top } = convertToViewPoint(arch, viewBox, chartWidth);
  const size = viewBox.width * getViewScale(chartWidth);
  return (
    <Animated.View
      style={[
        { position: 'absolute', pointerEvents: 'none', left, top, width: size, height: size },
        animatedStyle,
      ]}
    >
      <SceneSvg viewBox={viewBox} groups={[drawHighlight(arch, position, position, tone)]} />
    </Animated.View>
  );
});
