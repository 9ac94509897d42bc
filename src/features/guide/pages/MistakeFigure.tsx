import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_TABLE, type RuleId } from '../../../domain';
import { Badge, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import { getTopicPage } from '../content/guidePages';
import { RULE_PAGES } from '../content/rulePages';
import { buildMistake } from '../examples/buildMistake';
import { CLOSE_UP_ASPECT_RATIO, DrawingFrame, ExampleChart } from '../parts/Drawing';
import { Caption, ConditionBadges, Figure } from '../parts/Figure';

/** A worked example of one rule: a design that breaks it, the check's finding, and the fix. */
export function MistakeFigure({ ruleId }: { ruleId: RuleId }): ReactElement {
  const notation = useNotation();
  const { example, finding, correctedExample } = buildMistake(ruleId, notation);
  const { toothPosition, severity } = finding;
  const needsHighlight = toothPosition !== null && !example.closeUpPositions;
  const overlays = {
    showUndercuts: RULE_TABLE[ruleId].topic === 'retention',
    showFulcrumLine: RULE_PAGES[ruleId].path === getTopicPage('fulcrum-line').path,
  };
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
      <View style={styles.comparison}>
        <View style={styles.panel}>
          <DrawingFrame>
            <ExampleChart
              {...overlays}
              example={example}
              label="The example before the fix"
              aspectRatio={correctedExample ? undefined : CLOSE_UP_ASPECT_RATIO}
              highlights={needsHighlight ? [{ position: toothPosition, tone: severity }] : []}
            />
          </DrawingFrame>
          {correctedExample && <Badge label="Before" tone={severity} icon={X} />}
        </View>
        {correctedExample && (
          <View style={styles.panel}>
            <DrawingFrame>
              <ExampleChart
                {...overlays}
                example={correctedExample}
                label="The example after the fix"
              />
            </DrawingFrame>
            <Badge label="After" tone="success" icon={Check} />
          </View>
        )}
      </View>
      <Caption title="Why it matters" text={finding.message} />
      <Caption title="The fix" text={finding.fix} />
    </Figure>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.sm },
  panel: { flex: 1, gap: spacing.sm },
});
