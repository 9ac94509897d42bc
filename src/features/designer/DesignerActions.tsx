import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Finding } from '../../domain';
import {
  Button,
  IconButton,
  MIN_TOUCH_TARGET_POINTS,
  spacing,
  type PressHandler,
  type Tone,
} from '../../ui';
import { openExport } from '../cases';
import { formatCheckSummary } from './check/checkSummary';
import { useEditorMetrics } from './editor/useEditorMetrics';

/** Fits a two-digit badge, so that the buttons keep their widths as the count changes. */
const CHECK_BUTTON_WIDTH_POINTS = 92;

/** Primitive values, so that an edit that leaves them unchanged does not re-render the buttons. */
interface CheckStatus {
  checkSummary: string;
  /** Null while there is no framework to check. */
  findingCount: number | null;
  checkTone: Tone;
}

export function getCheckStatus(findings: readonly Finding[] | null): CheckStatus {
  return {
    checkSummary: formatCheckSummary(findings),
    findingCount: findings && findings.length,
    checkTone: findings?.at(0)?.severity ?? 'success',
  };
}

interface DesignerActionsProps extends CheckStatus {
  caseId: string;
  canGenerate: boolean;
  onGenerate: PressHandler;
  onCheck: () => void;
}

export const DesignerActions = memo(function DesignerActions({
  caseId,
  canGenerate,
  checkSummary,
  findingCount,
  checkTone,
  onGenerate,
  onCheck,
}: DesignerActionsProps): ReactElement {
  const { density, widthClass, textScale } = useEditorMetrics();
  const isNarrow = widthClass === 'narrow';
  const buttonStyle = [styles.button, density !== 'regular' && styles.shortButton];
  const badgeLabel = findingCount === 0 ? '✓' : String(findingCount);

  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      <Button
        label={isNarrow && textScale > 1 ? 'Auto' : 'Auto framework'}
        aria-label="Auto framework"
        disabled={!canGenerate}
        onPress={onGenerate}
        style={[buttonStyle, styles.paddedButton]}
      />
      <Button
        label="Check"
        aria-label={`Check: ${checkSummary}`}
        variant="secondary"
        badge={findingCount === null ? undefined : { label: badgeLabel, tone: checkTone }}
        onPress={onCheck}
        style={[buttonStyle, { flexBasis: CHECK_BUTTON_WIDTH_POINTS * textScale }]}
      />
      {isNarrow ? (
        <IconButton icon={Share} label="Export" outlined onPress={() => openExport(caseId)} />
      ) : (
        <Button
          label="Export"
          variant="secondary"
          onPress={() => openExport(caseId)}
          style={[buttonStyle, styles.paddedButton]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  narrowRow: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  // Without vertical padding, the badge cannot make the row taller and so resize the chart.
  button: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: 0 },
  shortButton: { minHeight: MIN_TOUCH_TARGET_POINTS },
  paddedButton: { paddingHorizontal: spacing.xs },
});
