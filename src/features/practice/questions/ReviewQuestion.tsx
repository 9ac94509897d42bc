import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VERDICT_LABELS, type ReviewItem, type Verdict } from '../../../domain';
import { Button, Screen, spacing, Text } from '../../../ui';
import { useIsCompactHeight } from '../useIsCompactHeight';
import { DesignCard } from './DesignCard';
import type { QuestionProps } from './questionProps';
import { QuestionTitle } from './QuestionTitle';
import { SwipeCard } from './SwipeCard';

const RESERVED_HEIGHT_POINTS = 262;

export function ReviewQuestion({
  item,
  header,
  onAnswer,
}: QuestionProps<ReviewItem>): ReactElement {
  const isCompact = useIsCompactHeight();

  function submitVerdict(answer: Verdict): void {
    onAnswer({ ...item, answer });
  }

  return (
    <Screen
      scrollable
      header={header}
      contentStyle={styles.content}
      footer={
        <View style={styles.verdicts}>
          <Button
            label={VERDICT_LABELS.return}
            variant="errorTonal"
            icon={ArrowLeft}
            onPress={() => submitVerdict('return')}
            style={styles.verdict}
          />
          <Button
            label={VERDICT_LABELS.approve}
            variant="successTonal"
            icon={ArrowRight}
            iconPosition="trailing"
            onPress={() => submitVerdict('approve')}
            style={styles.verdict}
          />
        </View>
      }
    >
      <QuestionTitle title="Is this ready for the lab?" />
      {!isCompact && <Text color="textSecondary">Swipe right to approve, or left to return.</Text>}
      <View style={styles.deck}>
        <SwipeCard onSwipe={submitVerdict}>
          <DesignCard design={item.design} reservedHeightPoints={RESERVED_HEIGHT_POINTS} />
        </SwipeCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  deck: { flexGrow: 1, justifyContent: 'center' },
  verdicts: { flexDirection: 'row', gap: spacing.sm },
  verdict: { flex: 1, paddingHorizontal: spacing.sm },
});
