import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from './FixedBar';
import { MAX_FIXED_BAR_FONT_SCALE } from './tokens';

/** Returns the system font scale, limited by an enclosing `FixedBar`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** True when a long word no longer fits beside a picture on a small phone. */
export function useHasLargeText(): boolean {
  return useFontScale() > MAX_FIXED_BAR_FONT_SCALE;
}
