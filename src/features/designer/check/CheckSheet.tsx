import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import type { ArchAnalysis, Finding } from '../../../domain';
import { MessageState, useAnnouncement, type PressHandler } from '../../../ui';
import { EditorSheet } from '../editor/EditorSheet';
import type { Editor } from '../editor/useEditor';
import { formatCheckSummary } from './checkSummary';
import { FindingList } from './FindingList';

interface CheckSheetProps {
  editor: Editor;
  /** Null while there is no framework to check. */
  findings: readonly Finding[] | null;
  onGenerate: PressHandler;
}

export function CheckSheet(props: CheckSheetProps): ReactElement {
  const { sheet, closeSheet } = props.editor;
  return (
    <EditorSheet
      onClose={closeSheet}
      content={
        sheet?.type === 'check'
          ? { title: 'Design check', children: <CheckResult {...props} /> }
          : null
      }
    />
  );
}

function getNextStep({ remainingPositions, spans }: ArchAnalysis): string {
  if (remainingPositions.length === 0) return 'Bring back a tooth, then design a framework.';
  return spans.length === 0
    ? 'Mark the missing teeth, then design a framework.'
    : 'Place a component, or start from the automatic framework.';
}

function CheckResult({ editor, findings, onGenerate }: CheckSheetProps): ReactElement {
  const { analysis } = editor;
  useAnnouncement(formatCheckSummary(findings));
  if (findings === null) {
    return (
      <MessageState
        icon={ListChecks}
        title={formatCheckSummary(findings)}
        message={getNextStep(analysis)}
        action={
          analysis.spans.length > 0 ? { label: 'Draw it for me', onPress: onGenerate } : undefined
        }
      />
    );
  }
  if (findings.length === 0) {
    return (
      <MessageState
        icon={CircleCheck}
        tone="success"
        title={formatCheckSummary(findings)}
        message="This design passes every rule in the check. Confirm it with your instructor."
      />
    );
  }
  return <FindingList editor={editor} findings={findings} />;
}
