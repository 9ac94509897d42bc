import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MAX_FIXED_BAR_FONT_SCALE } from './tokens';

export const MaxFontScaleContext = createContext(Infinity);

/** A view that does not scroll, and therefore limits the scale of every `Text` inside it. */
export function FixedBar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FIXED_BAR_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
