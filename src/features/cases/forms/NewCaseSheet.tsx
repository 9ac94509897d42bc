import type { ResultAsync } from 'neverthrow';
import { useState, type ReactElement } from 'react';

import { createDesign, type Arch } from '../../../domain';
import type { CaseError } from '../caseErrors';
import { openDesigner } from '../caseNavigation';
import { useCaseActions } from '../drafts/CaseDraftProvider';
import { ArchPicker } from './ArchPicker';
import { CaseNameSheet } from './CaseNameSheet';

interface NewCaseSheetProps {
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function NewCaseSheet({ visible, onClose }: NewCaseSheetProps): ReactElement {
  const { createCase } = useCaseActions();
  const [arch, setArch] = useState<Arch>('maxillary');

  function handleSubmit(name: string): ResultAsync<void, CaseError> {
    return createCase(name, createDesign(arch)).map(({ id }) => openDesigner(id));
  }

  return (
    <CaseNameSheet
      visible={visible}
      title="New case"
      initialName=""
      submitLabel="Create case"
      submitsOnReturn={false}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ArchPicker value={arch} onChange={setArch} />
    </CaseNameSheet>
  );
}
