import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countCorrectAnswers,
  formatKennedyLabel,
  isAnswerCorrect,
  type Answered,
  type ClassAnswer,
  type ClassItem,
} from '../../../domain';
import { Badge, FixedBar, spacing, Text, useAnnouncement } from '../../../ui';
import { ProgressBar } from '../ProgressBar';
import { ClassQuestion } from '../questions/ClassQuestion';
import { RoundHeader } from '../round/RoundHeader';
import { useAnswerFeedback } from '../round/useAnswerFeedback';
import { useIsCompactHeight } from '../useIsCompactHeight';
import { TIME_LIMIT_SECONDS } from './timedRoundMachine';

const SECONDS_PER_MINUTE = 60;
const WARNING_SECONDS = 10;

interface TimedQuestionProps {
  item: ClassItem;
  answeredItems: readonly Answered<ClassItem>[];
  remainingSeconds: number;
  onAnswer: (answer: ClassAnswer) => void;
}

function formatCountdown(seconds: number): string {
  const paddedSeconds = String(seconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${paddedSeconds}`;
}

function PreviousAnswerBadge({ item }: { item: Answered<ClassItem> }): ReactElement {
  const isCorrect = isAnswerCorrect(item);
  const label = isCorrect ? 'Correct' : `That was ${formatKennedyLabel(item.correctAnswer)}`;
  useAnswerFeedback(isCorrect, label);
  return (
    <Badge label={label} tone={isCorrect ? 'success' : 'error'} icon={isCorrect ? Check : X} />
  );
}

export function TimedQuestion({
  item,
  answeredItems,
  remainingSeconds,
  onAnswer,
}: TimedQuestionProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const isNearDeadline = remainingSeconds <= WARNING_SECONDS;
  const score = countCorrectAnswers(answeredItems);
  const previousItem = answeredItems.at(-1);
  useAnnouncement(isNearDeadline ? `${WARNING_SECONDS} seconds left` : null);

  const countdown = (
    <Text
      role="timer"
      aria-label={`Seconds left: ${remainingSeconds}`}
      variant={isCompact ? 'heading' : 'display'}
      color={isNearDeadline ? 'error' : 'text'}
      style={styles.countdown}
    >
      {formatCountdown(remainingSeconds)}
    </Text>
  );

  return (
    <ClassQuestion
      item={item}
      onAnswer={({ answer }) => onAnswer(answer)}
      header={
        <RoundHeader>
          {isCompact && countdown}
          <ProgressBar
            fraction={remainingSeconds / TIME_LIMIT_SECONDS}
            color={isNearDeadline ? 'error' : 'primary'}
            style={styles.timeBar}
          />
          <View accessible role="group" aria-label={`${score} correct`}>
            <Badge label={String(score)} tone="success" icon={Check} />
          </View>
        </RoundHeader>
      }
      prompt={
        <FixedBar style={styles.prompt}>
          {!isCompact && countdown}
          <View style={styles.previousAnswer}>
            {previousItem ? (
              <PreviousAnswerBadge key={answeredItems.length} item={previousItem} />
            ) : (
              <Badge label="Class, then modifications" />
            )}
          </View>
        </FixedBar>
      }
    />
  );
}

const styles = StyleSheet.create({
  timeBar: { flex: 1 },
  prompt: { alignItems: 'center', gap: spacing.sm },
  countdown: { fontVariant: ['tabular-nums'] },
  previousAnswer: { maxWidth: '100%' },
});
