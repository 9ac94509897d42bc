import type { ReactElement } from 'react';

import { MAX_FIXED_BAR_FONT_SCALE, Text } from '../../../ui';
import { useIsCompactHeight } from '../useIsCompactHeight';

export function QuestionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant={useIsCompactHeight() ? 'heading' : 'title'}
      maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
    >
      {title}
    </Text>
  );
}
