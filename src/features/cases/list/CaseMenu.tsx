import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { CaseSummary } from '../../../storage';
import { ListGroup, ListRow, Sheet, useToast } from '../../../ui';
import { getCaseErrorMessage } from '../caseErrors';
import { useCaseActions } from '../drafts/CaseDraftProvider';
import { RenameCaseSheet } from '../forms/RenameCaseSheet';
import { useConfirmedDeletion } from '../useConfirmedDeletion';
import { getDisplayName } from './CaseRow';

interface CaseMenuProps {
  readonly summary: CaseSummary;
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function CaseMenu({ summary, visible, onClose }: CaseMenuProps): ReactElement {
  const { duplicateCase } = useCaseActions();
  const confirmDeletion = useConfirmedDeletion();
  const showToast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);

  function handleRename(): void {
    onClose();
    setIsRenaming(true);
  }

  async function handleDuplicate(): Promise<void> {
    onClose();
    await duplicateCase(summary.id).match(
      ({ name }) => showToast({ tone: 'success', message: `Saved as “${name}”.` }),
      (error) =>
        showToast({
          tone: 'error',
          message: getCaseErrorMessage(error),
          action:
            error.type === 'storageFailure'
              ? { label: 'Retry', onPress: handleDuplicate }
              : undefined,
        }),
    );
  }

  async function handleDelete(): Promise<void> {
    onClose();
    await confirmDeletion(summary);
  }

  return (
    <>
      <Sheet visible={visible} title={getDisplayName(summary)} onClose={onClose}>
        <ListGroup>
          {summary.isReadable && <ListRow icon={Pencil} title="Rename" onPress={handleRename} />}
          {summary.isReadable && (
            <ListRow icon={Copy} title="Duplicate" onPress={handleDuplicate} />
          )}
          <ListRow icon={Trash} title="Delete" destructive onPress={handleDelete} />
        </ListGroup>
      </Sheet>
      <RenameCaseSheet
        visible={isRenaming}
        caseId={summary.id}
        name={summary.name}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
