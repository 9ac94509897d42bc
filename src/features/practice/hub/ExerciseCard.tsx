import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PracticeMode } from '../../../domain';
import type { PracticeScore } from '../../../storage';
import { PressableCard, spacing, Text, useHasLargeText } from '../../../ui';
import { ChartTile } from '../ChartTile';
import { EXERCISE_ILLUSTRATIONS } from '../exerciseIllustrations';
import { EXERCISES, formatScore } from '../exercises';

interface ExerciseCardProps {
  mode: PracticeMode;
  /** Undefined while the scores are loading or unreadable. */
  scores: readonly PracticeScore[] | undefined;
}

export function ExerciseCard({ mode, scores }: ExerciseCardProps): ReactElement {
  const { title, description, href } = EXERCISES[mode];
  const hasLargeText = useHasLargeText();
  const score = scores?.find((candidate) => candidate.mode === mode);
  const scoreText = score ? formatScore(mode, score.best) : scores && 'Not played yet';
  return (
    <PressableCard
      aria-label={scoreText ? `${title}, best score: ${scoreText}` : title}
      accessibilityHint={description}
      onPress={() => router.navigate(href)}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text variant="callout" color="textSecondary">
          {description}
        </Text>
        <View style={styles.score}>
          <Text variant="caption" color="textSecondary">
            Best score
          </Text>
          <Text variant={score ? 'title' : 'bodyStrong'} color="primary">
            {scoreText ?? '–'}
          </Text>
        </View>
      </View>
      {!hasLargeText && (
        <View style={styles.illustration}>
          <ChartTile {...EXERCISE_ILLUSTRATIONS[mode]} aspectRatio={1} isThumbnail={false} />
        </View>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  score: { marginTop: 'auto', paddingTop: spacing.xs },
  illustration: { alignSelf: 'center', width: '38%', maxWidth: 140 },
});
