import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatTopicList, type AttemptGrade, type Mark } from '../../../../domain';
import { spacing, Text, useAnnouncement } from '../../../../ui';
import { ScoreRing } from '../../summary/ScoreRing';

/** At a font scale of 1. Narrower text wraps below the ring. */
const MIN_TEXT_WIDTH_POINTS = 130;
const MAX_NAMED_STAGE_COUNT = 2;

function formatStages({ stages }: AttemptGrade, mark: Mark): string {
  const topics = stages.filter((stage) => stage.mark === mark).map(({ topic }) => topic);
  if (topics.length === stages.length) return 'every stage';
  return topics.length > MAX_NAMED_STAGE_COUNT
    ? `${topics.length} of the ${stages.length} stages`
    : formatTopicList(topics);
}

function describeGrade(grade: AttemptGrade): { headline: string; description: string } {
  if (grade.score === grade.maxScore) {
    return { headline: 'Full marks', description: 'The best choice at every stage.' };
  }
  if (grade.stages.some(({ mark }) => mark === 'needsWork')) {
    return {
      headline: 'Not there yet',
      description: `Look again at ${formatStages(grade, 'needsWork')}.`,
    };
  }
  return {
    headline: 'A sound design',
    description: `You could refine ${formatStages(grade, 'acceptable')}.`,
  };
}

export function ScoreSummary({ grade }: { grade: AttemptGrade }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { headline, description } = describeGrade(grade);
  useAnnouncement(`${grade.score} of ${grade.maxScore}. ${headline}. ${description}`);
  return (
    <View style={styles.summary}>
      <ScoreRing score={grade.score} maxScore={grade.maxScore} />
      <View style={[styles.labels, { flexBasis: MIN_TEXT_WIDTH_POINTS * fontScale }]}>
        <Text role="heading" variant="heading">
          {headline}
        </Text>
        <Text variant="callout" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
