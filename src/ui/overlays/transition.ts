import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const ENTER_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 160, easing: Easing.in(Easing.quad) };

/** Animates between 0 (hidden) and 1 (visible). With reduced motion, Reanimated jumps to the end. */
export function useTransitionProgress(visible: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(visible ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
  }, [visible, progress]);
  return progress;
}

/**
 * Returns `props` while `props.visible`, then the last visible props for the duration of the exit
 * transition, then null. A caller can therefore clear a sheet's content when it closes the sheet.
 */
export function useRetainedProps<Props extends { visible: boolean }>(props: Props): Props | null {
  const [retainedProps, setRetainedProps] = useState<Props | null>(null);
  if (props.visible && retainedProps !== props) setRetainedProps(props);
  const isExiting = !props.visible && retainedProps !== null;

  useEffect(() => {
    if (!isExiting) return;
    const timeoutId = setTimeout(() => setRetainedProps(null), EXIT_TIMING.duration);
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return retainedProps && { ...retainedProps, visible: props.visible };
}
