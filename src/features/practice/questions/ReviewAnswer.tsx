import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createHighlights } from '../../../chart';
import { RULE_TABLE, type Answered, type ReviewItem } from '../../../domain';
import { FixedBar, Screen, SegmentedChoice, spacing } from '../../../ui';
import { DesignCard } from './DesignCard';
import type { AnswerProps } from './questionProps';

const RESERVED_HEIGHT_POINTS = 356;

const DESIGN_VERSIONS = [
  { value: 'shown', label: 'As shown' },
  { value: 'corrected', label: 'Corrected' },
] as const;

type DesignVersion = (typeof DESIGN_VERSIONS)[number]['value'];

/** Starts on the flaw for a student who missed it, and on the correction for one who found it. */
export function ReviewAnswer({ item, header }: AnswerProps<Answered<ReviewItem>>): ReactElement {
  const [version, setVersion] = useState<DesignVersion>(
    item.answer === 'return' ? 'corrected' : 'shown',
  );
  const { ruleId, flawedDesign, correctDesign, toothPositions } = item.flawedCase;
  const hasFlaw = item.correctAnswer === 'return';
  const showsFlaw = hasFlaw && version === 'shown';
  return (
    <Screen scrollable header={header} contentStyle={styles.content}>
      {hasFlaw && (
        <FixedBar>
          <SegmentedChoice
            label="Design"
            options={DESIGN_VERSIONS}
            value={version}
            onChange={setVersion}
          />
        </FixedBar>
      )}
      <DesignCard
        isChartFirst
        design={showsFlaw ? flawedDesign : correctDesign}
        highlights={createHighlights(toothPositions, showsFlaw ? 'error' : 'success')}
        showFulcrumLine={RULE_TABLE[ruleId].topic === 'indirectRetention'}
        reservedHeightPoints={RESERVED_HEIGHT_POINTS}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
