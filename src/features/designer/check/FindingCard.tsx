import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { explainFinding, RULE_TABLE, type Finding, type FixAction } from '../../../domain';
import {
  Badge,
  Button,
  Card,
  Icon,
  MIN_TOUCH_TARGET_POINTS,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { TONE_ICONS } from '../editor/toneIcons';

interface FindingCardProps {
  finding: Finding;
  toothNumber: string | null;
  selected: boolean;
  onSelect: () => void;
  onFix: (action: FixAction) => void;
}

export function FindingCard({
  finding,
  toothNumber,
  selected,
  onSelect,
  onFix,
}: FindingCardProps): ReactElement {
  const { ruleId, severity, message, action } = finding;
  const severityColor = useTheme().colors[severity];
  const { title } = RULE_TABLE[ruleId];
  // The button of any other action already states the fix.
  const description =
    !action || action.type === 'openComponentEditor' ? explainFinding(finding) : message;

  return (
    <Card
      style={[
        styles.card,
        selected && { borderColor: severityColor, boxShadow: `0 0 0 1px ${severityColor}` },
      ]}
    >
      <Touchable
        role="button"
        aria-label={toothNumber === null ? title : `${title}, tooth ${toothNumber}`}
        accessibilityHint={description}
        onPress={onSelect}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <Icon icon={TONE_ICONS[severity]} color={severity} />
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {toothNumber !== null && (
            <Badge label={toothNumber} tone={selected ? severity : 'neutral'} />
          )}
        </View>
        <Text variant="callout" color="textSecondary">
          {description}
        </Text>
      </Touchable>
      {action && (
        <Button
          label={action.label}
          variant="tonal"
          size="compact"
          onPress={() => onFix(action)}
          style={styles.action}
        />
      )}
      <Touchable
        role="button"
        aria-label={`Learn more: ${title}`}
        onPress={() => router.navigate(`/guide/rule/${ruleId}`)}
        style={styles.link}
      >
        <Icon icon={BookOpen} color="primary" size="small" />
        <Text variant="calloutStrong" color="primary">
          Learn more
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: {
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET_POINTS,
    padding: spacing.md,
    paddingBottom: 0,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { marginTop: spacing.sm, marginHorizontal: spacing.md, paddingHorizontal: spacing.sm },
  link: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET_POINTS,
    paddingHorizontal: spacing.md,
  },
});
