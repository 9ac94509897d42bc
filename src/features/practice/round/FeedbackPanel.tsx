import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { explainAnswer, isAnswerCorrect, type AnsweredItem } from '../../../domain';
import {
  Button,
  FixedBar,
  Icon,
  MAX_CONTENT_WIDTH_POINTS,
  MAX_FIXED_BAR_FONT_SCALE,
  radii,
  spacing,
  Text,
  toneColors,
  useHasLargeText,
  useTheme,
} from '../../../ui';
import { useNotation } from '../../settings';
import { ExplanationText } from './ExplanationText';
import { openGuidePage } from './guideLinks';
import { useAnswerFeedback } from './useAnswerFeedback';

const ENTER_DURATION_MS = 180;

interface FeedbackPanelProps {
  answeredItem: AnsweredItem;
  nextLabel: string;
  onNext: () => void;
}

function getHeadline(item: AnsweredItem): string {
  const isCorrect = isAnswerCorrect(item);
  if (item.mode !== 'approveReturn') return isCorrect ? 'Correct' : 'Not quite';
  return isCorrect ? `Correct to ${item.answer}` : `Not quite: ${item.correctAnswer} it`;
}

export function FeedbackPanel({
  answeredItem,
  nextLabel,
  onNext,
}: FeedbackPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const explanation = explainAnswer(answeredItem, useNotation());
  const { title, reason, objection = '' } = explanation;
  const isCorrect = isAnswerCorrect(answeredItem);
  const headline = getHeadline(answeredItem);
  const { foreground, container } = toneColors[isCorrect ? 'success' : 'error'];
  useAnswerFeedback(isCorrect, `${headline}. ${title}. ${reason} ${objection}`);

  return (
    <Animated.View
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      style={[
        styles.panel,
        { backgroundColor: colors[container], paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.headline}>
          <Icon icon={isCorrect ? CircleCheck : CircleX} color={foreground} size="large" />
          <Text
            role="heading"
            variant="heading"
            color={foreground}
            style={styles.headlineText}
            maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
          >
            {headline}
          </Text>
        </View>
        <Text variant={hasLargeText ? 'calloutStrong' : 'bodyStrong'}>{title}</Text>
        <ExplanationText explanation={explanation} />
      </ScrollView>
      <FixedBar style={styles.actions}>
        <Button
          label="Learn more"
          variant="secondary"
          icon={BookOpen}
          onPress={() => openGuidePage(answeredItem)}
          style={styles.guideButton}
        />
        <Button label={nextLabel} onPress={onNext} style={styles.nextButton} />
      </FixedBar>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_POINTS,
    maxHeight: '60%',
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headlineText: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  guideButton: { flexShrink: 1 },
  nextButton: { flexGrow: 1 },
});
