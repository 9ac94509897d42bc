import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '../../../chart';
import {
  ABUTMENT_ROLE_LABELS,
  analyzeArch,
  describePracticeChart,
  formatToothName,
  formatUndercutDepth,
  getAbutment,
  getTooth,
  UNDERCUT_LABELS,
  type ClaspItem,
} from '../../../domain';
import { Badge, Card, MAX_FIXED_BAR_FONT_SCALE, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import { ChartTile } from '../ChartTile';
import { ClinicalNoteBadges } from '../ClinicalNoteBadges';
import { listAnswerHighlights } from '../itemHighlights';

interface AbutmentCardProps {
  item: ClaspItem;
  /** Before the answer no metal is drawn, because the rests would reveal the clasp. */
  showsFramework: boolean;
}

export function AbutmentCard({ item, showsFramework }: AbutmentCardProps): ReactElement {
  const notation = useNotation();
  const { design, position } = item;
  const { dentition } = design;
  const components = showsFramework ? design.components : [];
  const analysis = analyzeArch(dentition);
  const { undercutLocation, undercutDepth } = getTooth(dentition, position);
  const roleLabel = ABUTMENT_ROLE_LABELS[getAbutment(analysis, position).role];
  return (
    <Card style={styles.card}>
      <View style={styles.charts}>
        <View style={styles.closeUp}>
          <ChartTile
            dentition={dentition}
            components={components}
            closeUpPositions={[position]}
            showUndercuts
          />
        </View>
        <View style={styles.overview}>
          <Chart
            isThumbnail
            dentition={dentition}
            components={components}
            highlights={listAnswerHighlights(item)}
            label={describePracticeChart({ ...design, components }, notation)}
          />
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
          >
            {formatToothName(dentition.arch, position)}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge
          tone="undercut"
          label={`${UNDERCUT_LABELS[undercutLocation]} undercut · ${formatUndercutDepth(undercutDepth)}`}
        />
        <Badge label={`Class ${analysis.kennedyClass} · ${roleLabel}`} />
        <ClinicalNoteBadges dentition={dentition} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  charts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  closeUp: { flex: 4 },
  overview: { flex: 3, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
