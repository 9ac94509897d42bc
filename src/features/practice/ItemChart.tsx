import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chart, type ChartProps } from '../../chart';
import { describePracticeChart, type Design } from '../../domain';
import { useHasLargeText } from '../../ui';
import { useNotation } from '../settings';

/** Below this height the tooth numbers are illegible, so the screen scrolls instead. */
const MIN_CHART_HEIGHT_POINTS = 190;
/** Large text adds this much to the height of a question's title and footer. */
const LARGE_TEXT_EXTRA_HEIGHT_POINTS = 60;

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
  const extraHeight = useHasLargeText() ? LARGE_TEXT_EXTRA_HEIGHT_POINTS : 0;
  const freeHeight = safeHeight - reservedHeightPoints - extraHeight;
  const maxHeight = Math.max(freeHeight, MIN_CHART_HEIGHT_POINTS);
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
