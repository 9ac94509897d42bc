import { useSyncExternalStore, type ReactElement } from 'react';

import type { DentalCase } from '../../../domain';
import { Banner, FixedBar, LOW_STORAGE_ADVICE, useToast } from '../../../ui';
import { useCaseDraftStore } from './CaseDraftProvider';

function formatFailureMessage(failedCases: readonly DentalCase[]): string | null {
  if (failedCases.length === 0) return null;
  const subject = failedCases.length === 1 ? 'Changes' : `Changes to ${failedCases.length} cases`;
  return `${subject} not saved. ${LOW_STORAGE_ADVICE}`;
}

/** Renders nothing unless the latest save of some draft failed. */
export function SaveFailureBanner(): ReactElement | null {
  const store = useCaseDraftStore();
  const showToast = useToast();
  const message = useSyncExternalStore(store.subscribe, () =>
    formatFailureMessage(store.listFailedCases()),
  );

  async function retrySaves(): Promise<void> {
    await store.flushDrafts();
    showToast(
      store.listFailedCases().length === 0
        ? { tone: 'success', message: 'Changes saved.' }
        : {
            tone: 'error',
            message: 'Saving failed again. Your changes are kept until the app closes.',
          },
    );
  }

  if (message === null) return null;
  return (
    <FixedBar>
      <Banner message={message} action={{ label: 'Retry', onPress: retrySaves }} />
    </FixedBar>
  );
}
