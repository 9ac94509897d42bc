import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme, type ColorName } from '../../ui';

interface ProgressBarProps {
  /** In 0..1. */
  fraction: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the adjacent text states the value. */
export function ProgressBar({ fraction, color, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: spacing.sm, borderRadius: radii.pill },
}));
