import type { ReactElement } from 'react';

import type { Component, DentalCase } from '../../domain';
import { Sheet } from '../../ui';
import { RenameCaseSheet } from '../cases';
import { createComponentSheet } from './editor/sheetState';
import type { Editor } from './editor/useEditor';
import { ClassificationSteps } from './kennedy/ClassificationSteps';
import { CaseOptions } from './options/CaseOptions';
import { ComponentList } from './options/ComponentList';

export type CaseModal = 'classification' | 'options' | 'rename' | 'components';

interface CaseModalsProps {
  editor: Editor;
  dentalCase: DentalCase;
  openModal: CaseModal | null;
  onOpenModalChange: (modal: CaseModal | null) => void;
}

/** The sheets that cover the chart. Their content mounts only while they are open. */
export function CaseModals({
  editor,
  dentalCase,
  openModal,
  onOpenModalChange,
}: CaseModalsProps): ReactElement {
  function closeModal(): void {
    onOpenModalChange(null);
  }

  function editComponent(component: Component): void {
    closeModal();
    editor.showSheet(createComponentSheet(component));
  }

  return (
    <>
      <Sheet visible={openModal === 'classification'} title="Why this class?" onClose={closeModal}>
        <ClassificationSteps editor={editor} />
      </Sheet>
      <Sheet visible={openModal === 'options'} title="Case options" onClose={closeModal}>
        <CaseOptions
          editor={editor}
          onRename={() => onOpenModalChange('rename')}
          onListComponents={() => onOpenModalChange('components')}
          onClose={closeModal}
        />
      </Sheet>
      <Sheet visible={openModal === 'components'} title="Components" onClose={closeModal}>
        <ComponentList editor={editor} onSelect={editComponent} />
      </Sheet>
      <RenameCaseSheet
        visible={openModal === 'rename'}
        caseId={dentalCase.id}
        name={dentalCase.name}
        onClose={closeModal}
      />
    </>
  );
}
