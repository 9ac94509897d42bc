import type { ReactElement, ReactNode } from 'react';

import type { TopicResult } from '../../../domain';
import { Banner, LOW_STORAGE_ADVICE } from '../../../ui';
import { useSavedResult } from '../summary/useSavedResult';

interface TopicResultRecorderProps {
  topicResults: readonly TopicResult[];
  children: (saveFailureBanner: ReactNode) => ReactElement;
}

/** Stores `topicResults` on mount. It stays mounted across attempts, so a case is stored once. */
export function TopicResultRecorder({
  topicResults,
  children,
}: TopicResultRecorderProps): ReactElement {
  const { hasSaveFailed, retrySave } = useSavedResult({ topicResults });
  return children(
    hasSaveFailed && (
      <Banner
        message={`Your weak topics could not be updated. ${LOW_STORAGE_ADVICE}`}
        action={{ label: 'Retry', onPress: retrySave }}
      />
    ),
  );
}
