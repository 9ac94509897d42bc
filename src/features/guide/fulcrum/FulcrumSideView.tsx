import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SceneSvg } from '../../../chart';
import type { Point } from '../../../domain';
import { createThemedStyles, Icon, MIN_TOUCH_TARGET_POINTS, radii } from '../../../ui';
import { DrawingFrame } from '../parts/Drawing';
import { getMechanics } from './fulcrumMechanics';
import {
  drawDenture,
  drawDentureLabels,
  drawFulcrumMarker,
  drawJaw,
  drawJawLabels,
  drawTissuePressure,
  FULCRUM_VIEW_BOX,
  HANDLE_POINT,
} from './fulcrumShapes';

type Percentage = `${number}%`;

function convertToPercentages(point: Point): { left: Percentage; top: Percentage } {
  const { x, y, width, height } = FULCRUM_VIEW_BOX;
  return { left: `${(100 * (point.x - x)) / width}%`, top: `${(100 * (point.y - y)) / height}%` };
}

interface FulcrumSideViewProps {
  readonly hasIndirectRetainer: boolean;
  /** In 0..MAX_PULL_LEVEL. */
  readonly pull: SharedValue<number>;
  readonly dragGesture: PanGesture;
}

/** The denture is a separate SVG inside a rotating view, so a drag redraws no shape. */
export function FulcrumSideView({
  hasIndirectRetainer,
  pull,
  dragGesture,
}: FulcrumSideViewProps): ReactElement {
  const styles = useStyles();
  const { pivot, outcomes } = getMechanics(hasIndirectRetainer);
  const { left, top } = convertToPercentages(pivot);
  const levels = outcomes.map((_, level) => level);
  const angles = outcomes.map(({ liftDegrees }) => liftDegrees);
  const pressures = outcomes.map(({ tissuePressure }) => tissuePressure);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-interpolate(pull.get(), levels, angles)}deg` }],
  }));
  const pressureStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pull.get(), levels, pressures),
  }));
  const layers = useMemo(
    () => ({
      jaw: [drawJaw()],
      pressure: [drawTissuePressure()],
      denture: [drawDenture(hasIndirectRetainer), drawDentureLabels()],
      labels: [drawJawLabels(hasIndirectRetainer), drawFulcrumMarker()],
    }),
    [hasIndirectRetainer],
  );

  return (
    <DrawingFrame
      accessible
      role="img"
      aria-label={`Side view of a lower free-end denture ${hasIndirectRetainer ? 'with' : 'without'} an indirect retainer`}
      style={styles.frame}
    >
      <SceneSvg viewBox={FULCRUM_VIEW_BOX} groups={layers.jaw} />
      <Animated.View style={[StyleSheet.absoluteFill, pressureStyle]}>
        <SceneSvg viewBox={FULCRUM_VIEW_BOX} groups={layers.pressure} />
      </Animated.View>
      <Animated.View
        testID="denture"
        style={[StyleSheet.absoluteFill, { transformOrigin: [left, top, 0] }, rotationStyle]}
      >
        <SceneSvg viewBox={FULCRUM_VIEW_BOX} groups={layers.denture} />
        <View testID="saddle-handle" style={[styles.handle, convertToPercentages(HANDLE_POINT)]}>
          <Icon icon={ArrowUp} color="onPrimary" size="large" />
        </View>
      </Animated.View>
      <SceneSvg viewBox={FULCRUM_VIEW_BOX} groups={layers.labels} />
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.dragArea} />
      </GestureDetector>
    </DrawingFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { aspectRatio: FULCRUM_VIEW_BOX.width / FULCRUM_VIEW_BOX.height },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET_POINTS,
    height: MIN_TOUCH_TARGET_POINTS,
    margin: -MIN_TOUCH_TARGET_POINTS / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  // Covers only the saddle and its handle, so that a drag elsewhere scrolls the page.
  dragArea: { position: 'absolute', top: 0, right: 0, width: '45%', height: '70%' },
}));
