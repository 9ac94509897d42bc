import type { ReactElement } from 'react';

import { Chart } from '../../../chart';
import type { Component, Design } from '../../../domain';
import { createThemedStyles, radii } from '../../../ui';

const MIN_WIDTH_POINTS = 116;
const HEIGHT_POINTS = 88;

interface ComponentDrawingProps {
  design: Design;
  component: Component;
}

/** A close-up of the teeth of `component`, or the whole arch for a major connector. */
export function ComponentDrawing({ design, component }: ComponentDrawingProps): ReactElement {
  const styles = useStyles();
  const isWholeArch = component.type === 'majorConnector';
  return (
    <Chart
      label={null}
      dentition={design.dentition}
      components={design.components}
      showUndercuts={component.type === 'clasp'}
      closeUpPositions={isWholeArch ? undefined : component.toothPositions}
      isThumbnail={isWholeArch}
      aspectRatio={MIN_WIDTH_POINTS / HEIGHT_POINTS}
      style={styles.drawing}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  drawing: {
    alignSelf: 'stretch',
    minWidth: MIN_WIDTH_POINTS,
    height: HEIGHT_POINTS,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
}));
