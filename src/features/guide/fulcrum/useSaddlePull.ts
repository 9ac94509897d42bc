import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../services';
import { MAX_PULL_LEVEL } from './fulcrumMechanics';

const DRAG_POINTS_PER_LEVEL = 56;
/** Below the scroll view's own threshold, so that the drag activates before the page scrolls. */
const ACTIVATION_DISTANCE_POINTS = 4;

interface SaddlePull {
  /** Follows the finger, in 0..MAX_PULL_LEVEL. */
  readonly pull: SharedValue<number>;
  /** The integer nearest to `pull`. */
  readonly pullLevel: number;
  readonly dragGesture: PanGesture;
  readonly selectPullLevel: (level: number) => void;
}

/**
 * A released saddle settles at the nearest level instead of at 0, so that its outcome stays readable.
 * With reduced motion, `withTiming` jumps to its target.
 */
export function useSaddlePull(): SaddlePull {
  const { haptics } = useServices();
  const [pullLevel, setPullLevel] = useState(0);
  const pull = useSharedValue(0);
  const startPull = useSharedValue(0);

  function handleLevelCrossed(level: number): void {
    setPullLevel(level);
    haptics.playFeedback('tap');
  }

  function selectPullLevel(level: number): void {
    setPullLevel(level);
    pull.set(withTiming(level));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('saddle-drag')
    .activeOffsetY([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
    .onStart(() => {
      startPull.set(pull.get());
    })
    .onUpdate(({ translationY }) => {
      const nextPull = clamp(
        startPull.get() - translationY / DRAG_POINTS_PER_LEVEL,
        0,
        MAX_PULL_LEVEL,
      );
      const nextLevel = Math.round(nextPull);
      if (nextLevel !== Math.round(pull.get())) scheduleOnRN(handleLevelCrossed, nextLevel);
      pull.set(nextPull);
    })
    .onEnd(() => {
      scheduleOnRN(selectPullLevel, Math.round(pull.get()));
    });

  return { pull, pullLevel, dragGesture, selectPullLevel };
}
