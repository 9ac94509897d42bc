import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chart, type ChartProps } from '../../chart';
import { describePracticeChart, type Design } from '../../domain';
import { useNotation } from '../settings';

/** Below this height the tooth numbers are illegible, so the screen scrolls instead. */
const MIN_CHART_HEIGHT_POINTS = 190;

interface ItemChartProps extends Pick<ChartProps, 'highlights' | 'showFulcrumLine'> {
  design: Design;
  /** The height that the rest of the screen needs. The chart shrinks to leave it free. */
  reservedHeightPoints: number;
}

/** The whole arch of a question, with tooth numbers and undercuts. */
export function ItemChart({
  design,
  reservedHeightPoints,
  ...chartProps
}: ItemChartProps): ReactElement {
  const notation = useNotation();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const maxHeight = Math.max(safeHeight - reservedHeightPoints, MIN_CHART_HEIGHT_POINTS);
  return (
    <Chart
      {...chartProps}
      dentition={design.dentition}
      components={design.components}
      label={describePracticeChart(design, notation)}
      notation={notation}
      showUndercuts
      // Yoga narrows a view with an aspect ratio when `maxHeight` applies.
      style={{ maxHeight, alignSelf: 'center' }}
    />
  );
}
