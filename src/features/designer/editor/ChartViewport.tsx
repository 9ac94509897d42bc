import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CHART_ASPECT_RATIO, getToothViewPoint } from '../../../chart';
import type { Arch } from '../../../domain';
import { MAX_CONTENT_WIDTH_POINTS, spacing } from '../../../ui';
import { useSlideStyle } from './useSlideStyle';

interface ChartViewportProps {
  arch: Arch;
  /** The height that an open sheet leaves uncovered; null while no sheet is open. */
  uncoveredHeight: number | null;
  /** The tooth that must stay uncovered. */
  focusPosition: number | null;
  children: (chartWidth: number) => ReactElement;
}

/** Fits the chart into the free space, and slides it into the part that a sheet leaves uncovered. */
export function ChartViewport({
  arch,
  uncoveredHeight,
  focusPosition,
  children,
}: ChartViewportProps): ReactElement {
  const columnWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH_POINTS) - 2 * spacing.lg;
  const [size, setSize] = useState({ width: columnWidth, height: columnWidth });
  const chartWidth = Math.min(size.width, size.height * CHART_ASPECT_RATIO);
  const chartHeight = chartWidth / CHART_ASPECT_RATIO;

  function getSlideDistance(): number {
    if (uncoveredHeight === null) return 0;
    const chartTop = (size.height - chartHeight) / 2;
    const overflow = chartHeight - uncoveredHeight;
    if (overflow <= 0) return Math.max(chartTop + overflow / 2, 0);
    if (focusPosition === null) return chartTop + overflow / 2;
    const toothY = getToothViewPoint(arch, focusPosition, chartWidth).y;
    return chartTop + clamp(toothY - uncoveredHeight / 2, 0, overflow);
  }

  const slideStyle = useSlideStyle(getSlideDistance());
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.chart, slideStyle]}>
        {children(chartWidth)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  chart: { alignItems: 'center', justifyContent: 'center' },
});
