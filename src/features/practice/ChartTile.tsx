import type { ReactElement } from 'react';

import { Chart, type ChartProps } from '../../chart';
import { createThemedStyles, radii } from '../../ui';

/** A decorative chart on a rounded background, for use inside a card. */
export function ChartTile({ style, ...chartProps }: Omit<ChartProps, 'label'>): ReactElement {
  const styles = useStyles();
  return (
    <Chart
      isThumbnail={!chartProps.closeUpPositions}
      {...chartProps}
      label={null}
      style={[styles.tile, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: radii.button, backgroundColor: colors.background },
}));
