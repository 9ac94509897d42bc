import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, useTheme } from './theme';
import { MIN_TOUCH_TARGET_POINTS, radii, spacing, toneColors, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Fills the card with the tone's container colour. */
  tone?: Tone;
}

export function Card({ tone, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const toneStyle = tone && { backgroundColor: colors[toneColors[tone].container], borderWidth: 0 };
  return <View {...viewProps} style={[styles.card, toneStyle, style]} />;
}

type PressableCardProps = Omit<ComponentProps<typeof Touchable>, 'role'>;

export function PressableCard({ style, ...touchableProps }: PressableCardProps): ReactElement {
  const styles = useStyles();
  return <Touchable role="button" {...touchableProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: MIN_TOUCH_TARGET_POINTS,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
