import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_TABLE, type RuleId } from '../../../domain';
import { Badge, SegmentedChoice, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import { getTopicPage } from '../content/guidePages';
import { RULE_PAGES } from '../content/rulePages';
import { buildMistake, type Mistake } from '../examples/buildMistake';
import { CLOSE_UP_ASPECT_RATIO, DrawingFrame, ExampleChart, NumberedChart } from '../parts/Drawing';
import { Caption, ConditionBadges, Figure } from '../parts/Figure';

const VERSION_OPTIONS = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
] as const;

function CloseUpComparison({ example, finding, correctedExample }: Mistake): ReactElement {
  const showUndercuts = RULE_TABLE[finding.ruleId].topic === 'retention';
  return (
    <View style={styles.comparison}>
      <View style={styles.panel}>
        <DrawingFrame>
          <ExampleChart
            example={example}
            label="The example before the fix"
            aspectRatio={correctedExample ? 1 : CLOSE_UP_ASPECT_RATIO}
            showUndercuts={showUndercuts}
          />
        </DrawingFrame>
        {correctedExample && <Badge label="Before" tone={finding.severity} icon={X} />}
      </View>
      {correctedExample && (
        <View style={styles.panel}>
          <DrawingFrame>
            <ExampleChart
              example={correctedExample}
              label="The example after the fix"
              showUndercuts={showUndercuts}
            />
          </DrawingFrame>
          <Badge label="After" tone="success" icon={Check} />
        </View>
      )}
    </View>
  );
}

/** Two arches side by side are too small to compare on a phone, so the user switches between them. */
function ArchComparison({ example, finding, correctedExample }: Mistake): ReactElement {
  const [version, setVersion] = useState<'before' | 'after'>('before');
  const { ruleId, toothPosition, severity } = finding;
  const isCorrected = version === 'after' && correctedExample !== null;
  const { dentition, components } = isCorrected ? correctedExample : example;
  const tone = isCorrected ? 'success' : severity;
  return (
    <>
      <NumberedChart
        dentition={dentition}
        components={components}
        label={`The example ${version} the fix`}
        highlights={toothPosition === null ? [] : [{ position: toothPosition, tone }]}
        showUndercuts={RULE_TABLE[ruleId].topic === 'retention'}
        showFulcrumLine={RULE_PAGES[ruleId].path === getTopicPage('fulcrum-line').path}
      />
      {correctedExample && (
        <SegmentedChoice
          label="Before or after the fix"
          options={VERSION_OPTIONS}
          value={version}
          onChange={setVersion}
        />
      )}
    </>
  );
}

/** A worked example of one rule: a design that breaks it, the check's finding, and the fix. */
export function MistakeFigure({ ruleId }: { ruleId: RuleId }): ReactElement {
  const notation = useNotation();
  const mistake = buildMistake(ruleId, notation);
  const { example, finding } = mistake;
  return (
    <Figure>
      <View>
        <Text variant="captionStrong" color="textSecondary">
          In an example case
        </Text>
        <Text role="heading" variant="heading">
          {RULE_TABLE[ruleId].title}
        </Text>
      </View>
      <ConditionBadges dentition={example.dentition} />
      {example.closeUpPositions ? (
        <CloseUpComparison {...mistake} />
      ) : (
        <ArchComparison {...mistake} />
      )}
      <Caption title="Why it matters" text={finding.message} />
      <Caption title="The fix" text={finding.fix} />
    </Figure>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.sm },
  panel: { flex: 1, gap: spacing.sm },
});
