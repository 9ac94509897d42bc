import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { iconSizes, type ColorName } from './tokens';

/** A Lucide icon, or a custom drawing with the same props. */
export type IconComponent = ComponentType<{ color: string; size: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 'medium',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={iconSizes[size]} />
    </View>
  );
});
