import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Content that fills its viewport can measure slightly taller, because layout rounds to pixels. */
const ROUNDING_TOLERANCE_POINTS = 1;

interface ScrollOverflow {
  readonly hasOverflow: boolean;
  readonly measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the `ScrollView` that receives `measurementProps` has content to scroll. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    hasOverflow: contentHeight > viewportHeight + ROUNDING_TOLERANCE_POINTS,
    measurementProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
