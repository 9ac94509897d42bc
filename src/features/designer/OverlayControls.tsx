import Ruler from 'lucide-react-native/icons/ruler';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, MIN_TOUCH_TARGET_POINTS, spacing, Text, ToggleChip, Touchable } from '../../ui';
import type { ChartOverlays } from './editor/EditorChart';
import { ScrollRow } from './editor/ScrollRow';
import { useEditorMetrics } from './editor/useEditorMetrics';

interface OverlayControlsProps {
  overlays: ChartOverlays;
  canSurvey: boolean;
  onChange: (changes: Partial<ChartOverlays>) => void;
  onSurvey: () => void;
}

export const OverlayControls = memo(function OverlayControls({
  overlays,
  canSurvey,
  onChange,
  onSurvey,
}: OverlayControlsProps): ReactElement {
  const { widthClass } = useEditorMetrics();
  return (
    <ScrollRow contentContainerStyle={styles.row}>
      <ToggleChip
        label={widthClass === 'wide' ? 'Fulcrum line' : 'Fulcrum'}
        checked={overlays.showFulcrumLine}
        onChange={(showFulcrumLine) => onChange({ showFulcrumLine })}
      />
      <ToggleChip
        label="Undercuts"
        checked={overlays.showUndercuts}
        onChange={(showUndercuts) => onChange({ showUndercuts })}
      />
      <Touchable
        role="button"
        aria-label="Survey undercuts"
        disabled={!canSurvey}
        onPress={onSurvey}
        style={styles.surveyButton}
      >
        <Icon icon={Ruler} color="primary" />
        {widthClass !== 'narrow' && (
          <Text variant="calloutStrong" color="primary">
            Survey
          </Text>
        )}
      </Touchable>
    </ScrollRow>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  surveyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET_POINTS,
    minHeight: MIN_TOUCH_TARGET_POINTS,
    paddingHorizontal: spacing.sm,
  },
});
