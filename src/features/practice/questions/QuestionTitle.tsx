import type { ReactElement } from 'react';

import { Text, useAnnouncement } from '../../../ui';
import { useIsCompactHeight } from '../useIsCompactHeight';

export function QuestionTitle({ title }: { title: string }): ReactElement {
  useAnnouncement(title);
  return (
    <Text role="heading" variant={useIsCompactHeight() ? 'heading' : 'title'}>
      {title}
    </Text>
  );
}
