import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DatabaseX from 'lucide-react-native/icons/database-x';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatTopicList,
  PRACTICE_TOPICS,
  selectWeakestTopics,
  TARGET_ACCURACY,
  type TopicAccuracy,
} from '../../../domain';
import {
  Button,
  Card,
  Icon,
  ListGroup,
  LoadingState,
  MessageState,
  READ_FAILURE_MESSAGE,
  Screen,
  ScreenHeader,
  SectionHeader,
  spacing,
  Text,
  type Action,
} from '../../../ui';
import { useRankedTopics } from '../useStoredProgress';
import { openTopicRound } from './topicRoundRoute';
import { formatPercentage, TopicRow } from './TopicRow';

const MIXED_ROUND_ACTION: Action = {
  label: 'Start a mixed round',
  onPress: () => openTopicRound(PRACTICE_TOPICS),
};

function WeakTopicsHeader(): ReactElement {
  return <ScreenHeader title="Weak topics" onBack={router.back} />;
}

function TopicReport({ rankedTopics }: { rankedTopics: readonly TopicAccuracy[] }): ReactElement {
  const weakestTopics = selectWeakestTopics(rankedTopics);
  const hasWeakTopic = weakestTopics.length > 0;
  const tone = hasWeakTopic ? 'warning' : 'success';
  const target = formatPercentage(TARGET_ACCURACY);
  const unaskedTopics = PRACTICE_TOPICS.filter((topic) =>
    rankedTopics.every((ranked) => ranked.topic !== topic),
  );
  const action = hasWeakTopic
    ? { label: 'Practise weak topics', onPress: () => openTopicRound(weakestTopics) }
    : MIXED_ROUND_ACTION;
  return (
    <Screen scrollable header={<WeakTopicsHeader />} footer={<Button {...action} />}>
      <Card tone={tone} style={styles.advice}>
        <Icon icon={hasWeakTopic ? Target : CircleCheck} color={tone} size="large" />
        <View style={styles.adviceTexts}>
          <Text role="heading" variant="bodyStrong">
            {hasWeakTopic ? `Work on ${formatTopicList(weakestTopics)}` : 'No weak topics'}
          </Text>
          <Text variant="callout">
            {hasWeakTopic
              ? `A topic needs work until ${target} of your recent answers are right.`
              : `You score ${target} or more in every topic you have tried.`}
          </Text>
        </View>
      </Card>
      <SectionHeader title="Recent accuracy in all exercises" />
      <ListGroup>
        {rankedTopics.map((ranked) => (
          <TopicRow key={ranked.topic} topic={ranked.topic} topicAccuracy={ranked} />
        ))}
        {unaskedTopics.map((topic) => (
          <TopicRow key={topic} topic={topic} />
        ))}
      </ListGroup>
    </Screen>
  );
}

export function WeakTopicsScreen(): ReactElement {
  const { result, retryRead } = useRankedTopics();
  if (result?.isOk() && result.value.length > 0) return <TopicReport rankedTopics={result.value} />;
  return (
    <Screen header={<WeakTopicsHeader />}>
      {result === undefined && <LoadingState label="Loading your results" />}
      {result?.isErr() && (
        <MessageState
          icon={DatabaseX}
          tone="error"
          title="Your results could not be loaded"
          message={READ_FAILURE_MESSAGE}
          action={{ label: 'Retry', onPress: retryRead }}
        />
      )}
      {result?.isOk() && (
        <MessageState
          icon={Target}
          title="No results yet"
          message="Finish any exercise to see your accuracy by topic. A mixed round covers every topic."
          action={MIXED_ROUND_ACTION}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  advice: { flexDirection: 'row', gap: spacing.md },
  adviceTexts: { flex: 1, gap: spacing.xs },
});
