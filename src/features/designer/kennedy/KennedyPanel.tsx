import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EDENTULISM_LABEL,
  explainClassification,
  getKennedyLabel,
  listMolarOptions,
  type Dentition,
  type Notation,
} from '../../../domain';
import {
  Button,
  Card,
  MIN_TOUCH_TARGET_POINTS,
  spacing,
  Text,
  typography,
  useAnnouncement,
} from '../../../ui';
import type { Editor } from '../editor/useEditor';
import { useEditorMetrics } from '../editor/useEditorMetrics';
import { CaseFactsRow } from './CaseFactsRow';
import { MolarOptionsRow } from './MolarOptionsRow';

const EXPLANATION_LINE_COUNT = 2;

interface KennedyPanelProps {
  dentition: Dentition;
  notation: Notation;
  onEdit: Editor['commitEdits'];
  onExplain: () => void;
}

/** Every row has a fixed height, so that a change of class never moves the chart. */
export const KennedyPanel = memo(function KennedyPanel({
  dentition,
  notation,
  onEdit,
  onExplain,
}: KennedyPanelProps): ReactElement {
  const { density, isNarrow, textScale } = useEditorMetrics();
  const label = getKennedyLabel(dentition);
  const molarOptions = listMolarOptions(dentition, notation);
  useAnnouncement(label);

  const rowHeight = Math.max(
    EXPLANATION_LINE_COUNT * typography.caption.lineHeight * textScale,
    MIN_TOUCH_TARGET_POINTS,
  );
  const explanation = (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={EXPLANATION_LINE_COUNT}
      adjustsFontSizeToFit
      style={styles.explanation}
    >
      {explainClassification(dentition, notation)}
    </Text>
  );
  const molarOptionsRow = molarOptions.length > 0 && (
    <MolarOptionsRow options={molarOptions} onEdit={onEdit} />
  );
  const isLongLabel = label === EDENTULISM_LABEL;

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isNarrow || isLongLabel ? 'bodyStrong' : 'heading'}
          numberOfLines={isLongLabel ? 2 : 1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {label}
        </Text>
        <WhyButton onPress={onExplain} />
      </View>
      {density === 'regular' && (
        <>
          <View style={[styles.row, { height: rowHeight }]}>{explanation}</View>
          <View style={styles.lastRow}>
            {molarOptionsRow || <CaseFactsRow dentition={dentition} notation={notation} />}
          </View>
        </>
      )}
      {density === 'compact' && (
        <View style={[styles.row, { height: rowHeight }]}>{molarOptionsRow || explanation}</View>
      )}
    </Card>
  );
});

const WhyButton = memo(function WhyButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Why?" variant="text" size="compact" onPress={onPress} />;
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_TARGET_POINTS + spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  // The title row is taller than its text in order to fit the button's touch target.
  row: { justifyContent: 'center', marginTop: -spacing.md, pointerEvents: 'box-none' },
  lastRow: { justifyContent: 'center', height: MIN_TOUCH_TARGET_POINTS, marginBottom: spacing.xs },
  explanation: { paddingHorizontal: spacing.lg, pointerEvents: 'none' },
});
