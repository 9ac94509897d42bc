import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  TOOTH_POSITIONS,
  type Component,
  type Dentition,
  type Notation,
  type Point,
} from '../domain';
import { useStableCallback } from '../ui';
import { FrameworkLayer } from './FrameworkLayer';
import { PulsingHighlight } from './PulsingHighlight';
import { buildScene, type SceneOptions } from './scene/buildScene';
import { hitTestScene, type ChartHit } from './scene/hitTest';
import {
  drawSelection,
  drawTargets,
  type ChartTarget,
  type ToothHighlight,
} from './scene/overlays/markers';
import { CHART_ASPECT_RATIO, convertToChartPoint } from './scene/viewBoxes';
import { SceneSvg } from './SceneSvg';
import { ToothAccessibilityView, type ToothDescription } from './ToothAccessibilityView';
import { useChartGesture } from './useChartGesture';

export interface InteractiveChartProps extends Pick<
  SceneOptions,
  'showFulcrumLine' | 'showUndercuts' | 'showUndercutDepths'
> {
  /** In points. The height is `width / CHART_ASPECT_RATIO`. */
  readonly width: number;
  readonly dentition: Dentition;
  readonly components: readonly Component[];
  readonly notation: Notation;
  readonly highlight?: ToothHighlight | null;
  readonly selectedComponent?: Component | null;
  readonly targets?: readonly ChartTarget[];
  readonly onTap: (hit: ChartHit) => void;
  readonly onLongPress: (hit: ChartHit) => void;
  readonly describeTooth: (position: number) => ToothDescription;
  /** Receives screen reader actions. A double tap is `activate`. */
  readonly onToothAction: (position: number, actionName: string) => void;
}

export function InteractiveChart({
  width,
  dentition,
  components,
  notation,
  showFulcrumLine,
  showUndercuts,
  showUndercutDepths,
  highlight,
  selectedComponent,
  targets = [],
  onTap,
  onLongPress,
  describeTooth,
  onToothAction,
}: InteractiveChartProps): ReactElement {
  const { arch } = dentition;
  const scene = useMemo(
    () =>
      buildScene(dentition, components, {
        notation,
        showFulcrumLine,
        showUndercuts,
        showUndercutDepths,
        highlights: highlight ? [highlight] : [],
      }),
    [
      dentition,
      components,
      notation,
      showFulcrumLine,
      showUndercuts,
      showUndercutDepths,
      highlight,
    ],
  );

  function findHit(viewPoint: Point): ChartHit {
    return hitTestScene(scene, convertToChartPoint(arch, viewPoint, width));
  }

  const gesture = useChartGesture(
    (viewPoint) => onTap(findHit(viewPoint)),
    (viewPoint) => onLongPress(findHit(viewPoint)),
  );
  const handleToothAction = useStableCallback(onToothAction);
  const selection = selectedComponent ? drawSelection(scene.parts, selectedComponent) : [];

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="interactive-chart"
        collapsable={false}
        style={{ width, height: width / CHART_ASPECT_RATIO }}
      >
        <SceneSvg viewBox={scene.viewBox} groups={scene.anatomy} />
        <FrameworkLayer scene={scene} />
        <SceneSvg
          viewBox={scene.viewBox}
          groups={[selection, drawTargets(arch, targets), ...scene.annotations]}
        />
        {highlight && (
          <PulsingHighlight
            key={highlight.position}
            arch={arch}
            chartWidth={width}
            {...highlight}
          />
        )}
        {TOOTH_POSITIONS.map((position) => (
          <ToothAccessibilityView
            key={position}
            arch={arch}
            position={position}
            chartWidth={width}
            onAction={handleToothAction}
            {...describeTooth(position)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
