import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatToothNumber,
  MARK_TABLE,
  TOPIC_LABELS,
  type Arch,
  type Remark,
  type StageGrade,
} from '../../../../domain';
import { Badge, Card, createThemedStyles, Icon, spacing, Text, Touchable } from '../../../../ui';
import { useNotation } from '../../../settings';
import { MARK_STYLES } from './markStyles';

/** A remark on more teeth shows them on the chart instead of in a badge. */
const MAX_BADGE_TOOTH_COUNT = 2;

interface RemarkRowProps {
  arch: Arch;
  remark: Remark;
  onPress: () => void;
}

function RemarkRow({ arch, remark, onPress }: RemarkRowProps): ReactElement {
  const styles = useStyles();
  const notation = useNotation();
  const { mark, title, reason, toothPositions } = remark;
  const { icon, tone } = MARK_STYLES[mark];
  const teeth = toothPositions
    .map((position) => formatToothNumber(arch, position, notation))
    .join(', ');
  const showsTeeth =
    mark !== 'best' && toothPositions.length > 0 && toothPositions.length <= MAX_BADGE_TOOTH_COUNT;
  return (
    <Touchable
      role="button"
      aria-label={showsTeeth ? `${title}, ${teeth}` : title}
      accessibilityHint={`${MARK_TABLE[mark].label}. ${reason}`}
      onPress={onPress}
      style={styles.remark}
    >
      <View style={styles.remarkHeader}>
        <Icon icon={icon} color={tone} size="small" />
        <Text variant="calloutStrong" style={styles.remarkTitle}>
          {title}
        </Text>
        {showsTeeth && <Badge label={teeth} />}
        <Icon icon={ChevronRight} color="textSecondary" size="small" />
      </View>
      <Text variant="callout" color="textSecondary">
        {reason}
      </Text>
    </Touchable>
  );
}

interface StageCardProps {
  arch: Arch;
  stage: StageGrade;
  onSelectRemark: (remark: Remark) => void;
}

export function StageCard({ arch, stage, onSelectRemark }: StageCardProps): ReactElement {
  const styles = useStyles();
  const title = TOPIC_LABELS[stage.topic];
  const { label } = MARK_TABLE[stage.mark];
  return (
    <Card style={styles.card}>
      <View accessible role="heading" aria-label={`${title}: ${label}`} style={styles.header}>
        <Text variant="bodyStrong">{title}</Text>
        <Badge label={label} tone={MARK_STYLES[stage.mark].tone} />
      </View>
      {stage.remarks.map((remark, index) => (
        <RemarkRow key={index} arch={arch} remark={remark} onPress={() => onSelectRemark(remark)} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: 0, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  remark: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  remarkHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  remarkTitle: { flex: 1 },
}));
