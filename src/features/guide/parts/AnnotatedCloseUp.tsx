import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  buildScene,
  drawCenteredText,
  formatCircle,
  getCloseUpViewBox,
  listComponentAnchors,
  SceneSvg,
  type ComponentAnchor,
  type Shape,
} from '../../../chart';
import { formatComponentTitle, formatToothList, type ComponentType } from '../../../domain';
import { createThemedStyles, radii, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import type { Example } from '../examples/buildExample';
import { CLOSE_UP_ASPECT_RATIO, DrawingFrame, ExampleChart } from './Drawing';

const MARKER_RADIUS_MM = 1.25;
const MARKER_FONT_SIZE_MM = 1.6;

function drawMarker({ point }: ComponentAnchor, index: number): Shape[] {
  return [
    {
      path: formatCircle(point, MARKER_RADIUS_MM),
      fill: 'primary',
      stroke: 'onPrimary',
      strokeWidth: 0.18,
    },
    drawCenteredText(String(index + 1), point, {
      fontSize: MARKER_FONT_SIZE_MM,
      fontWeight: 'semibold',
      fill: 'onPrimary',
    }),
  ];
}

interface AnnotatedCloseUpProps {
  readonly example: Example;
  readonly componentTypes: readonly ComponentType[];
}

/** A close-up with a numbered marker on each component of `componentTypes`, and a legend. */
export function AnnotatedCloseUp({ example, componentTypes }: AnnotatedCloseUpProps): ReactElement {
  const styles = useStyles();
  const notation = useNotation();
  const { dentition, components, closeUpPositions = [] } = example;
  const anchors = listComponentAnchors(buildScene(dentition, components)).filter(
    ({ component, position }) =>
      componentTypes.includes(component.type) &&
      position !== null &&
      closeUpPositions.includes(position),
  );
  return (
    <>
      <DrawingFrame>
        <ExampleChart
          example={example}
          aspectRatio={CLOSE_UP_ASPECT_RATIO}
          label={`Close-up of ${formatToothList(dentition.arch, closeUpPositions, notation)}`}
        />
        <SceneSvg
          viewBox={getCloseUpViewBox(dentition.arch, closeUpPositions, CLOSE_UP_ASPECT_RATIO)}
          groups={anchors.map(drawMarker)}
        />
      </DrawingFrame>
      {anchors.map(({ component }, index) => (
        <View key={index} style={styles.legendRow}>
          <View style={styles.marker}>
            <Text variant="captionStrong" color="onPrimary">
              {index + 1}
            </Text>
          </View>
          <Text variant="callout" style={styles.legendText}>
            {formatComponentTitle(dentition.arch, component, notation)}
          </Text>
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  legendText: { flex: 1 },
}));
