import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FixedBar, Text, useTheme } from '../../../ui';

const SIZE_POINTS = 132;
const STROKE_WIDTH_POINTS = 10;
const CENTER_POINTS = SIZE_POINTS / 2;
const RADIUS_POINTS = (SIZE_POINTS - STROKE_WIDTH_POINTS) / 2;
const CIRCUMFERENCE_POINTS = 2 * Math.PI * RADIUS_POINTS;

const CIRCLE_PROPS = {
  cx: CENTER_POINTS,
  cy: CENTER_POINTS,
  r: RADIUS_POINTS,
  strokeWidth: STROKE_WIDTH_POINTS,
  fill: 'none',
};

interface ScoreRingProps {
  score: number;
  maxScore: number;
}

export function ScoreRing({ score, maxScore }: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FixedBar
      accessible
      role="img"
      aria-label={`Score: ${score} of ${maxScore}`}
      style={styles.ring}
    >
      <Svg aria-hidden width={SIZE_POINTS} height={SIZE_POINTS} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {score > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE_POINTS * score) / maxScore, CIRCUMFERENCE_POINTS]}
            transform={`rotate(-90 ${CENTER_POINTS} ${CENTER_POINTS})`}
          />
        )}
      </Svg>
      <Text variant="display">{score}</Text>
      <Text variant="calloutStrong" color="textSecondary">
        {maxScore > 0 ? `of ${maxScore}` : 'correct'}
      </Text>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: SIZE_POINTS, height: SIZE_POINTS },
});
