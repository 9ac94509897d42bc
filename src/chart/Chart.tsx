import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import type { Component, Dentition } from '../domain';
import { buildScene, listShapeGroups, type SceneOptions } from './scene/buildScene';
import { CHART_ASPECT_RATIO, getCloseUpViewBox } from './scene/viewBoxes';
import { SceneSvg } from './SceneSvg';

export interface ChartProps extends Omit<SceneOptions, 'visibleBox'> {
  readonly dentition: Dentition;
  readonly components?: readonly Component[];
  /** Null hides a decorative chart from screen readers. */
  readonly label: string | null;
  /** Frames these teeth instead of the whole arch. */
  readonly closeUpPositions?: readonly number[];
  /** Width over height. Defaults to 1 for a close-up and to `CHART_ASPECT_RATIO` otherwise. */
  readonly aspectRatio?: number;
  /** With a height or a flex factor, the drawing is centred in the resulting box. */
  readonly style?: StyleProp<ViewStyle>;
}

/** A chart that takes no input. By default it fills the width of its parent. */
export const Chart = memo(function Chart({
  dentition,
  components = [],
  label,
  closeUpPositions,
  aspectRatio = closeUpPositions ? 1 : CHART_ASPECT_RATIO,
  style,
  ...options
}: ChartProps): ReactElement {
  const { height, flex } = StyleSheet.flatten([style]);
  const hasOwnHeight = height !== undefined || flex !== undefined;
  const closeUpBox =
    closeUpPositions && getCloseUpViewBox(dentition.arch, closeUpPositions, aspectRatio);
  // A view with its own height can show more than the view box.
  const visibleBox = hasOwnHeight ? undefined : closeUpBox;
  const scene = buildScene(dentition, components, { ...options, visibleBox });
  const accessibilityProps: ViewProps =
    label === null
      ? { 'aria-hidden': true }
      : { accessible: true, role: 'img', 'aria-label': label };
  return (
    <View
      {...accessibilityProps}
      style={[styles.chart, !hasOwnHeight && { width: '100%', aspectRatio }, style]}
    >
      <SceneSvg viewBox={closeUpBox ?? scene.viewBox} groups={listShapeGroups(scene)} />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
});
