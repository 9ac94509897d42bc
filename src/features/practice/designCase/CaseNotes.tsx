import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  formatToothNumber,
  formatUndercutDepth,
  getSide,
  getTooth,
  listClinicalNotes,
  SIDES,
  sortAnteriorFirst,
  UNDERCUT_LABELS,
  type Dentition,
  type Side,
} from '../../../domain';
import { Badge, spacing, Text } from '../../../ui';
import { useNotation } from '../../settings';
import { ClinicalNoteBadges } from '../ClinicalNoteBadges';

/** At a font scale of 1. The two sides stack when they do not both fit. */
const MIN_COLUMN_WIDTH_POINTS = 136;

function UndercutColumn({ dentition, side }: { dentition: Dentition; side: Side }): ReactElement {
  const notation = useNotation();
  const { fontScale } = useWindowDimensions();
  const surveyedPositions = dentition.teeth
    .filter((tooth) => getSide(tooth.position) === side && tooth.undercutLocation !== 'none')
    .map((tooth) => tooth.position);
  return (
    <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH_POINTS * fontScale }]}>
      <Text variant="captionStrong" color="textSecondary">{`Patient’s ${side}`}</Text>
      {sortAnteriorFirst(surveyedPositions).map((position) => {
        const { undercutLocation, undercutDepth } = getTooth(dentition, position);
        return (
          <View key={position} accessible style={styles.undercut}>
            <Badge label={formatToothNumber(dentition.arch, position, notation)} tone="undercut" />
            <View style={styles.undercutLabels}>
              <Text variant="calloutStrong">{UNDERCUT_LABELS[undercutLocation]}</Text>
              <Text variant="caption" color="textSecondary">
                {formatUndercutDepth(undercutDepth)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** The clinical notes and the surveyed undercuts of a case, as text. */
export function CaseNotes({ dentition }: { dentition: Dentition }): ReactElement {
  return (
    <View style={styles.notes}>
      <View style={styles.section}>
        <Text role="heading" variant="bodyStrong">
          Examination
        </Text>
        <ClinicalNoteBadges dentition={dentition} />
        <Text variant="callout" color="textSecondary">
          {listClinicalNotes(dentition).length > 0
            ? 'Nothing else limits the design.'
            : 'Nothing in the mouth limits the design.'}
        </Text>
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="bodyStrong">
          Undercuts
        </Text>
        <View style={styles.columns}>
          {SIDES.map((side) => (
            <UndercutColumn key={side} dentition={dentition} side={side} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.lg },
  section: { gap: spacing.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  undercut: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  undercutLabels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
