import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countCorrectAnswers,
  isAnswerCorrect,
  listTopicResults,
  TARGET_ACCURACY,
  type AnsweredItem,
  type PracticeMode,
} from '../../../domain';
import type { RecordedRound } from '../../../storage';
import {
  Badge,
  Banner,
  Button,
  LOW_STORAGE_ADVICE,
  Screen,
  ScreenHeader,
  SectionHeader,
  spacing,
  Text,
  useAnnouncement,
} from '../../../ui';
import { formatScore } from '../exercises';
import { MissCard } from './MissCard';
import { ScoreRing } from './ScoreRing';
import { useSavedResult } from './useSavedResult';

interface RoundSummaryProps {
  title: string;
  mode?: PracticeMode;
  answeredItems: readonly AnsweredItem[];
  onRestart: () => void;
}

function getHeadline(score: number, answerCount: number): string {
  if (score === answerCount) return 'Perfect round';
  return score / answerCount >= TARGET_ACCURACY ? 'Well done' : 'Keep practising';
}

function describeScore(score: number, answerCount: number): string {
  if (answerCount === 0) return 'No answers this time. Choose a class, then tap Submit.';
  const missCount = answerCount - score;
  return `${score} correct, ${missCount === 0 ? 'nothing' : missCount} to review`;
}

function BestScoreBadge({ round }: { round: RecordedRound }): ReactElement {
  const { mode, best, isNewBest } = round;
  useAnnouncement(isNewBest ? `New best: ${best}` : null);
  return isNewBest ? (
    <Badge label="New best" tone="success" icon={Trophy} />
  ) : (
    <Badge label={`Your best: ${formatScore(mode, best)}`} tone="primary" icon={Trophy} />
  );
}

/** Shows the result of a finished round and saves it. */
export function RoundSummary({
  title,
  mode,
  answeredItems,
  onRestart,
}: RoundSummaryProps): ReactElement {
  const score = countCorrectAnswers(answeredItems);
  const answerCount = answeredItems.length;
  const { recordedRound, hasSaveFailed, retrySave } = useSavedResult({
    round: mode && { mode, score },
    topicResults: listTopicResults(answeredItems),
  });
  const headline = mode === 'nameClass' ? 'Time is up' : getHeadline(score, answerCount);
  const description = describeScore(score, answerCount);
  useAnnouncement(`${headline}. ${description}`);

  return (
    <Screen
      scrollable
      header={<ScreenHeader title={title} onClose={router.back} />}
      footer={
        <View style={styles.actions}>
          <Button label="Done" variant="secondary" onPress={router.back} style={styles.action} />
          <Button label="Play again" onPress={onRestart} style={styles.action} />
        </View>
      }
    >
      {hasSaveFailed && (
        <Banner
          message={`This result could not be saved. ${LOW_STORAGE_ADVICE}`}
          action={{ label: 'Retry', onPress: retrySave }}
        />
      )}
      <View style={styles.result}>
        <ScoreRing score={score} maxScore={answerCount} />
        <View>
          <Text role="heading" variant="title" align="center">
            {headline}
          </Text>
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        </View>
        {recordedRound && <BestScoreBadge round={recordedRound} />}
      </View>
      {score < answerCount && <SectionHeader title="Review your misses" />}
      {answeredItems.map(
        (item, index) =>
          !isAnswerCorrect(item) && <MissCard key={index} item={item} questionNumber={index + 1} />,
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
