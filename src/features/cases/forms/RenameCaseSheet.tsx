import { okAsync } from 'neverthrow';
import type { ReactElement } from 'react';

import { useCaseActions } from '../drafts/CaseDraftProvider';
import { CaseNameSheet } from './CaseNameSheet';

interface RenameCaseSheetProps {
  readonly visible: boolean;
  readonly caseId: string;
  readonly name: string;
  readonly onClose: () => void;
}

export function RenameCaseSheet({
  visible,
  caseId,
  name,
  onClose,
}: RenameCaseSheetProps): ReactElement {
  const { renameCase } = useCaseActions();
  return (
    <CaseNameSheet
      visible={visible}
      title="Rename case"
      initialName={name}
      submitLabel="Save name"
      submitsOnReturn
      onSubmit={(newName) => (newName === name ? okAsync() : renameCase(caseId, newName))}
      onClose={onClose}
    />
  );
}
