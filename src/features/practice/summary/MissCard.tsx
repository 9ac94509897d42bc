import BookOpen from 'lucide-react-native/icons/book-open';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { explainAnswer, type AnsweredItem } from '../../../domain';
import { Button, Card, IconButton, spacing, Text, useHasLargeText } from '../../../ui';
import { openDesigner } from '../../cases';
import { useNotation } from '../../settings';
import { ChartTile } from '../ChartTile';
import { listAnswerHighlights } from '../itemHighlights';
import { ExplanationText } from '../round/ExplanationText';
import { openGuidePage } from '../round/guideLinks';
import { useSavedCase } from '../useSavedCase';

const THUMBNAIL_SIZE_POINTS = 88;

interface MissCardProps {
  item: AnsweredItem;
  questionNumber: number;
}

export const MissCard = memo(function MissCard({
  item,
  questionNumber,
}: MissCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const explanation = explainAnswer(item, useNotation());
  const { saveCase } = useSavedCase(`Practice: ${explanation.title}`, item.design);
  const chartOptions =
    item.mode === 'whichClasp'
      ? { closeUpPositions: [item.position], showUndercuts: true }
      : { highlights: listAnswerHighlights(item) };

  async function openInDesigner(): Promise<void> {
    const caseId = await saveCase();
    if (caseId !== null) openDesigner(caseId);
  }

  return (
    <Card style={styles.card}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <ChartTile
          dentition={item.design.dentition}
          components={item.design.components}
          {...chartOptions}
          style={styles.thumbnail}
        />
        <View style={!hasLargeText && styles.fill}>
          <Text variant="caption" color="textSecondary">
            Question {questionNumber}
          </Text>
          <Text role="heading" variant="bodyStrong">
            {explanation.title}
          </Text>
          <Text variant="callout" color="error">
            You chose {explanation.answerLabel}
          </Text>
        </View>
      </View>
      <ExplanationText explanation={explanation} />
      <View style={styles.row}>
        <Button
          label="Open in Designer"
          aria-label={`Open in Designer, question ${questionNumber}`}
          variant="tonal"
          size="compact"
          icon={PenTool}
          onPress={openInDesigner}
          style={styles.fill}
        />
        <IconButton
          icon={BookOpen}
          label={`Learn more, question ${questionNumber}`}
          color="primary"
          onPress={() => openGuidePage(item)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE_POINTS, height: THUMBNAIL_SIZE_POINTS },
  column: { gap: spacing.md },
  fill: { flex: 1 },
});
