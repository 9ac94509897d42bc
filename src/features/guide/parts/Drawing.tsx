import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Chart, type ChartProps } from '../../../chart';
import { createThemedStyles, radii } from '../../../ui';
import { useNotation } from '../../settings';
import type { Example } from '../examples/buildExample';

export const CLOSE_UP_ASPECT_RATIO = 1.4;

/** On a tablet, a full-width arch would push its own caption off the screen. */
const MAX_ARCH_WIDTH_POINTS = 420;

/** A rounded backdrop that clips a drawing. */
export function DrawingFrame({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.frame, style]} />;
}

/** The whole arch, with tooth numbers in the user's notation. */
export function NumberedChart(chartProps: ChartProps): ReactElement {
  const styles = useStyles();
  const notation = useNotation();
  return (
    <View style={styles.arch}>
      <Chart {...chartProps} notation={notation} />
    </View>
  );
}

interface ExampleChartProps extends Omit<ChartProps, 'dentition'> {
  readonly example: Example;
}

/** The example's close-up, or its whole arch without tooth numbers. */
export function ExampleChart({ example, ...chartProps }: ExampleChartProps): ReactElement {
  const { dentition, components, closeUpPositions } = example;
  return (
    <Chart
      dentition={dentition}
      components={components}
      closeUpPositions={closeUpPositions}
      {...chartProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  arch: { alignSelf: 'center', width: '100%', maxWidth: MAX_ARCH_WIDTH_POINTS },
}));
