import type { ReactElement } from 'react';

import { Text } from '../../../ui';
import { useIsCompactHeight } from '../useIsCompactHeight';

export function QuestionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant={useIsCompactHeight() ? 'heading' : 'title'}>
      {title}
    </Text>
  );
}
