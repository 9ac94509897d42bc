import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCorrectAnswers, isAnswerCorrect, type AnsweredItem } from '../../../domain';
import { radii, spacing, useTheme, type ColorName } from '../../../ui';

interface ProgressSegmentsProps {
  itemCount: number;
  itemIndex: number;
  answeredItems: readonly AnsweredItem[];
}

export function ProgressSegments({
  itemCount,
  itemIndex,
  answeredItems,
}: ProgressSegmentsProps): ReactElement {
  const { colors } = useTheme();

  function getSegmentColor(index: number): ColorName {
    if (index >= answeredItems.length) return index === itemIndex ? 'primary' : 'border';
    return isAnswerCorrect(answeredItems[index]) ? 'success' : 'error';
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Question ${itemIndex + 1} of ${itemCount}, ${countCorrectAnswers(answeredItems)} correct`}
      style={styles.segments}
    >
      {range(itemCount).map((index) => {
        const color = getSegmentColor(index);
        // A miss is hollow, so that it differs from a right answer by more than its colour.
        const backgroundColor = colors[color === 'error' ? 'errorContainer' : color];
        return (
          <View
            key={index}
            style={[styles.segment, { backgroundColor, borderColor: colors[color] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.sm, borderWidth: 2, borderRadius: radii.pill },
});
