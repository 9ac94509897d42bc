import { router } from 'expo-router';
import DatabaseX from 'lucide-react-native/icons/database-x';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';

import {
  LoadingState,
  MessageState,
  READ_FAILURE_MESSAGE,
  Screen,
  ScreenHeader,
} from '../../../ui';
import { OPEN_CASES_ACTION, openCasesTab } from '../caseNavigation';
import { useConfirmedDeletion } from '../useConfirmedDeletion';
import { useCaseDraft, type CaseDraft, type UnavailableCaseDraft } from './useCaseDraft';

interface CaseDraftBoundaryProps {
  readonly caseId: string;
  /** Called only while the draft is ready, so it must not call hooks itself. */
  readonly children: (draft: CaseDraft) => ReactElement;
}

/** Opens a case, and shows a whole screen in place of `children` while it is unavailable. */
export function CaseDraftBoundary({ caseId, children }: CaseDraftBoundaryProps): ReactElement {
  const draft = useCaseDraft(caseId);
  if (draft.status === 'ready') return children(draft);
  return (
    <Screen header={<ScreenHeader title="Case" onBack={() => router.back()} />}>
      <UnavailableCaseState caseId={caseId} draft={draft} />
    </Screen>
  );
}

interface UnavailableCaseStateProps {
  readonly caseId: string;
  readonly draft: UnavailableCaseDraft;
}

function UnavailableCaseState({ caseId, draft }: UnavailableCaseStateProps): ReactElement {
  const confirmDeletion = useConfirmedDeletion();

  switch (draft.status) {
    case 'loading':
      return <LoadingState label="Opening case" />;
    case 'caseNotFound':
      return (
        <MessageState
          icon={FileQuestionMark}
          title="Case not found"
          message="This case is not on this device. It may have been deleted."
          action={OPEN_CASES_ACTION}
        />
      );
    case 'caseUnreadable':
      return (
        <MessageState
          icon={FileExclamationPoint}
          tone="warning"
          title="This case cannot be read"
          message="Its saved data is damaged. It stays on this device until you delete it, and your other cases are not affected."
          action={OPEN_CASES_ACTION}
          secondaryAction={{
            label: 'Delete this case',
            onPress: () => confirmDeletion({ id: caseId, name: '', onDeleted: openCasesTab }),
          }}
        />
      );
    case 'storageFailure':
      return (
        <MessageState
          icon={DatabaseX}
          tone="error"
          title="This case could not be opened"
          message={READ_FAILURE_MESSAGE}
          action={{ label: 'Retry', onPress: draft.retryLoad }}
          secondaryAction={OPEN_CASES_ACTION}
        />
      );
  }
}
