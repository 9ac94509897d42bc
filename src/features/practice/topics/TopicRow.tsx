import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOPIC_LABELS, type PracticeTopic, type TopicAccuracy } from '../../../domain';
import { Icon, spacing, Text, Touchable } from '../../../ui';
import { ProgressBar } from '../ProgressBar';
import { openTopicRound } from './topicRoundRoute';

interface TopicRowProps {
  topic: PracticeTopic;
  /** Absent for a topic that has not been asked. */
  topicAccuracy?: TopicAccuracy;
}

export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

function describeAccuracy({ correctCount, answerCount, isWeak }: TopicAccuracy): string {
  return `${isWeak ? 'Needs work' : 'On track'} · ${correctCount} of ${answerCount} correct`;
}

/** Shows the recent accuracy of `topic` and starts a round on it. */
export function TopicRow({ topic, topicAccuracy }: TopicRowProps): ReactElement {
  const description = topicAccuracy ? describeAccuracy(topicAccuracy) : 'No answers yet';
  const color = topicAccuracy?.isWeak ? 'warning' : 'success';
  return (
    <Touchable
      role="button"
      aria-label={`${TOPIC_LABELS[topic]}, ${description}`}
      accessibilityHint="Starts a round on this topic."
      onPress={() => openTopicRound([topic])}
      style={styles.row}
    >
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {TOPIC_LABELS[topic]}
          </Text>
          {topicAccuracy && (
            <Text variant="bodyStrong" color={color}>
              {formatPercentage(topicAccuracy.accuracy)}
            </Text>
          )}
        </View>
        <ProgressBar fraction={topicAccuracy?.accuracy ?? 0} color={color} />
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1 },
});
