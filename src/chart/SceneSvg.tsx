import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop, Text } from 'react-native-svg';

import { fontFamilies, useTheme, type Palette } from '../ui';
import type { ShapeGroup } from './scene/buildScene';
import { formatViewBox } from './scene/geometry/paths';
import type { Box } from './scene/geometry/points';
import {
  ENAMEL_STOPS,
  METAL_GRADIENT_AXIS,
  METAL_STOPS,
  resolvePaint,
  type GradientStop,
  type PathShape,
  type TextShape,
} from './scene/shapes';

interface PaintProps {
  readonly palette: Palette;
  readonly idPrefix: string;
}

interface SceneSvgProps {
  readonly viewBox: Box;
  readonly groups: readonly ShapeGroup[];
}

function renderStops(stops: readonly GradientStop[], palette: Palette): ReactElement[] {
  return stops.map(({ offset, color }) => (
    <Stop key={offset} offset={offset} stopColor={palette[color]} />
  ));
}

const Gradients = memo(function Gradients({ palette, idPrefix }: PaintProps): ReactElement {
  return (
    <Defs>
      <RadialGradient id={`${idPrefix}enamelGradient`}>
        {renderStops(ENAMEL_STOPS, palette)}
      </RadialGradient>
      <LinearGradient
        id={`${idPrefix}metalGradient`}
        gradientUnits="userSpaceOnUse"
        {...METAL_GRADIENT_AXIS}
      >
        {renderStops(METAL_STOPS, palette)}
      </LinearGradient>
    </Defs>
  );
});

// Shapes are spread into primitive props, so that `memo` also skips an equal copy of a shape.
const PathElement = memo(function PathElement({
  path,
  fill,
  stroke,
  palette,
  idPrefix,
  ...style
}: PathShape & PaintProps): ReactElement {
  return (
    <Path
      d={path}
      fill={resolvePaint(fill, palette, idPrefix)}
      stroke={stroke && palette[stroke]}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...style}
    />
  );
});

const TextElement = memo(function TextElement({
  text,
  x,
  y,
  fontSize,
  fontWeight,
  fill,
  palette,
}: TextShape & PaintProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fontSize={fontSize}
      fontFamily={fontFamilies[fontWeight]}
      fill={palette[fill]}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
});

const GroupElements = memo(function GroupElements({
  shapes,
  ...paintProps
}: PaintProps & { readonly shapes: ShapeGroup }): ReactElement[] {
  return shapes.map((shape, index) =>
    'path' in shape ? (
      // On iOS, react-native-svg keeps a removed strokeDasharray, so the key forces a remount.
      <PathElement key={`${index}:${shape.strokeDasharray}`} {...shape} {...paintProps} />
    ) : (
      <TextElement key={index} {...shape} {...paintProps} />
    ),
  );
});

/** Draws `groups` over the whole parent view, with `viewBox` centred inside it. */
export function SceneSvg({ viewBox, groups }: SceneSvgProps): ReactElement {
  const { colors } = useTheme();
  const idPrefix = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={formatViewBox(viewBox)} style={styles.svg}>
      <Gradients palette={colors} idPrefix={idPrefix} />
      {groups.map((shapes, index) => (
        <GroupElements key={index} shapes={shapes} palette={colors} idPrefix={idPrefix} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
