import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStableCallback } from '../../ui';
import { CaseDraftBoundary, type CaseDraft } from '../cases';
import { CaseModals, type CaseModal } from './CaseModals';
import { CheckSheet } from './check/CheckSheet';
import { useFindings } from './check/useFindings';
import { AssessedComponentForm } from './components/AssessedComponentForm';
import { ComponentSheet } from './components/ComponentSheet';
import { DesignerActions, getCheckStatus } from './DesignerActions';
import { DesignerHeader } from './DesignerHeader';
import { createChartInput } from './editor/chartInput';
import { EditorLayout } from './editor/EditorLayout';
import { COMPONENT_TOOLS, type Tool } from './editor/tools';
import { useEditor } from './editor/useEditor';
import { KennedyPanel } from './kennedy/KennedyPanel';
import { OverlayControls } from './OverlayControls';
import { SaveFailureOverlay } from './SaveFailureOverlay';
import { addSurveyInput } from './undercuts/surveyInput';
import { listSurveyPositions } from './undercuts/surveyPositions';
import { UndercutSheet } from './undercuts/UndercutSheet';
import { useAutoFramework } from './useAutoFramework';
import { useOverlays } from './useOverlays';

const TOOLS: readonly Tool[] = ['teeth', ...COMPONENT_TOOLS];

export function DesignerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CaseDraftBoundary caseId={id}>
      {(draft) => <Designer key={id} draft={draft} />}
    </CaseDraftBoundary>
  );
}

function Designer({ draft }: { draft: CaseDraft }): ReactElement {
  const { dentalCase } = draft;
  const editor = useEditor({
    design: dentalCase.design,
    onChange: draft.updateDesign,
    tools: TOOLS,
  });
  const { design, analysis, notation, showSheet } = editor;
  const findings = useFindings(design, notation);
  const generateFramework = useAutoFramework(editor);
  const [overlays, updateOverlays] = useOverlays(editor);
  const [openModal, setOpenModal] = useState<CaseModal | null>(null);
  const hasTeeth = analysis.remainingPositions.length > 0;

  const openOptions = useCallback(() => setOpenModal('options'), []);
  const openClassification = useCallback(() => setOpenModal('classification'), []);
  const openCheck = useCallback(() => showSheet({ type: 'check' }), [showSheet]);
  const openSurvey = useStableCallback(() => {
    const [position] = listSurveyPositions(analysis, design.components);
    showSheet({ type: 'undercut', position });
  });

  return (
    <EditorLayout
      editor={editor}
      input={addSurveyInput(editor, createChartInput(editor))}
      overlays={overlays}
      header={
        <DesignerHeader
          name={dentalCase.name}
          arch={design.dentition.arch}
          saveStatus={draft.saveStatus}
          canUndo={draft.canUndo}
          canRedo={draft.canRedo}
          onUndo={draft.undo}
          onRedo={draft.redo}
          onOpenOptions={openOptions}
        />
      }
      panel={
        <View>
          <KennedyPanel
            dentition={design.dentition}
            notation={notation}
            onEdit={editor.commitEdits}
            onExplain={openClassification}
          />
          {draft.saveStatus === 'failed' && <SaveFailureOverlay />}
        </View>
      }
      chartControls={
        <OverlayControls
          overlays={overlays}
          canSurvey={hasTeeth}
          onChange={updateOverlays}
          onSurvey={openSurvey}
        />
      }
      footer={
        <DesignerActions
          {...getCheckStatus(findings)}
          caseId={dentalCase.id}
          canGenerate={hasTeeth}
          onGenerate={generateFramework}
          onCheck={openCheck}
        />
      }
      sheets={
        <>
          <CheckSheet editor={editor} findings={findings} onGenerate={generateFramework} />
          <ComponentSheet editor={editor} Form={AssessedComponentForm} hasFixedHeight />
          <UndercutSheet editor={editor} />
          <CaseModals
            editor={editor}
            dentalCase={dentalCase}
            openModal={openModal}
            onOpenModalChange={setOpenModal}
          />
        </>
      }
    />
  );
}
