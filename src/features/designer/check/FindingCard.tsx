import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_TABLE, type Finding, type FixAction } from '../../../domain';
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
  const { ruleId, severity, message, fix, action } = finding;
  const severityColor = useTheme().colors[severity];
  const { title } = RULE_TABLE[ruleId];
  // The button of a mechanical fix already states it.
  const description = action?.type === 'applyEdits' ? message : `${message} ${fix}`;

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
      <View style={styles.actions}>
        {action && (
          <Button
            label={action.label}
            variant="tonal"
            size="compact"
            onPress={() => onFix(action)}
            style={styles.action}
          />
        )}
        <Button
          label="Learn more"
          aria-label={`Learn more: ${title}`}
          variant="text"
          size="compact"
          onPress={() => router.navigate(`/guide/rule/${ruleId}`)}
          style={styles.link}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: {
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET_POINTS,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
  link: { paddingHorizontal: spacing.sm },
});
