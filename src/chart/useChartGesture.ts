import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Point } from '../domain';
import { useStableCallback } from '../ui';

const LONG_PRESS_DURATION_MS = 450;
const MAX_TOUCH_TRAVEL_POINTS = 16;

/** Reports taps and long-presses in points from the top left corner of the detector's view. */
export function useChartGesture(
  onTap: (viewPoint: Point) => void,
  onLongPress: (viewPoint: Point) => void,
): ComposedGesture {
  const handleTap = useStableCallback(onTap);
  const handleLongPress = useStableCallback(onLongPress);
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.LongPress()
          .withTestId('chart-long-press')
          .minDuration(LONG_PRESS_DURATION_MS)
          .maxDistance(MAX_TOUCH_TRAVEL_POINTS)
          .runOnJS(true)
          .onStart(handleLongPress),
        Gesture.Tap()
          .withTestId('chart-tap')
          .maxDistance(MAX_TOUCH_TRAVEL_POINTS)
          .runOnJS(true)
          .onStart(handleTap),
      ),
    [handleTap, handleLongPress],
  );
}
