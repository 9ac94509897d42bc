import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, radii, spacing, Text, toneColors, typography, useTheme } from '../../../ui';
import { TONE_ICONS } from './toneIcons';
import type { Feedback } from './useEditor';
import { useEditorMetrics } from './useEditorMetrics';

const LINE_COUNT = 2;

interface HintLineProps {
  hint: string;
  feedback: Feedback | null;
}

/** Has a fixed height. Feedback that needs more lines grows upwards, over the chart's card. */
export const HintLine = memo(function HintLine({ hint, feedback }: HintLineProps): ReactElement {
  const { colors } = useTheme();
  const { textScale, density } = useEditorMetrics();
  const height =
    LINE_COUNT * typography.caption.lineHeight * textScale +
    (density === 'regular' ? spacing.lg + spacing.xs : spacing.sm);

  if (feedback === null) {
    return (
      <View style={[styles.line, { height }]}>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={LINE_COUNT}
          adjustsFontSizeToFit
        >
          {hint}
        </Text>
      </View>
    );
  }
  const { message, tone } = feedback;
  return (
    <View style={{ height }}>
      <View style={[styles.line, styles.feedbackLayer, { minHeight: height }]}>
        <View style={[styles.pill, { backgroundColor: colors[toneColors[tone].container] }]}>
          <Icon icon={TONE_ICONS[tone]} color={tone} size="small" />
          <Text variant="caption" style={styles.message}>
            {message}
          </Text>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { alignItems: 'center', justifyContent: 'center' },
  feedbackLayer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: spacing.xs / 2,
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    minHeight: spacing.xxl,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.button,
  },
  message: { flexShrink: 1 },
});
