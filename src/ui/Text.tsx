import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from './FixedBar';
import { useTheme } from './theme';
import { typography, type ColorName, type TextVariant } from './tokens';

/** Above this size a single word no longer fits the width of a small phone. */
const MAX_FONT_SIZE_POINTS = 36;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = typography[variant];
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_FONT_SIZE_POINTS / fontStyle.fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        fontStyle,
        // iOS does not scale lineHeight to fit. If rounding leaves the frame shorter than the line,
        // no font size fits and the text shrinks to 4 points.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
