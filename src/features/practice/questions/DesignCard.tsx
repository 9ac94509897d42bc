import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatDesignSubtitle,
  getKennedyLabel,
  listClinicalNotes,
  summarizeClasps,
} from '../../../domain';
import { Card, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import { ClinicalNoteBadges } from '../ClinicalNoteBadges';
import { ItemChart } from '../ItemChart';

const FACT_ROW_HEIGHT_POINTS = 24;

interface DesignCardProps extends ComponentProps<typeof ItemChart> {
  /** Puts the chart above the case facts, where it stays visible over a feedback panel. */
  isChartFirst?: boolean;
}

/** A design with every fact that judging it needs, in the same form whether or not it has a flaw. */
export function DesignCard({
  isChartFirst = false,
  reservedHeightPoints,
  ...chartProps
}: DesignCardProps): ReactElement {
  const notation = useNotation();
  const { design } = chartProps;
  const claspSummaries = summarizeClasps(design, notation);
  const tableRowCount = claspSummaries.length + 1;
  const factRowCount = tableRowCount + listClinicalNotes(design.dentition).length;
  const chart = (
    <ItemChart
      {...chartProps}
      reservedHeightPoints={reservedHeightPoints + factRowCount * FACT_ROW_HEIGHT_POINTS}
    />
  );
  return (
    <Card style={styles.card}>
      {isChartFirst && chart}
      <View style={styles.facts}>
        <View>
          <Text variant="bodyStrong">{getKennedyLabel(design.dentition)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDesignSubtitle(design)}
          </Text>
        </View>
        <ClinicalNoteBadges dentition={design.dentition} />
      </View>
      {!isChartFirst && chart}
      <View style={styles.facts}>
        <View aria-hidden style={styles.claspRow}>
          <Text variant="caption" color="textSecondary">
            Clasp
          </Text>
          <Text variant="caption" color="textSecondary">
            Undercut
          </Text>
        </View>
        {claspSummaries.map(({ title, undercuts }) => (
          <View key={title} accessible style={styles.claspRow}>
            <Text variant="captionStrong">{title}</Text>
            <Text variant="caption" color="onUndercutContainer">
              {undercuts}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: 0, paddingVertical: spacing.md },
  facts: { gap: spacing.xs, paddingHorizontal: spacing.md },
  claspRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
