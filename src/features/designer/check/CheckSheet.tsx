import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ArchAnalysis, Finding } from '../../../domain';
import { Badge, MessageState, useAnnouncement, type PressHandler } from '../../../ui';
import { EditorSheet } from '../editor/EditorSheet';
import { TONE_ICONS } from '../editor/toneIcons';
import type { Editor } from '../editor/useEditor';
import { useEditorMetrics } from '../editor/useEditorMetrics';
import { formatCheckSummary, groupFindings } from './checkSummary';
import { FindingList } from './FindingList';

interface CheckSheetProps {
  editor: Editor;
  /** Null while there is no framework to check. */
  findings: readonly Finding[] | null;
  onGenerate: PressHandler;
}

export function CheckSheet(props: CheckSheetProps): ReactElement {
  const { sheet, closeSheet } = props.editor;
  const isNarrow = useEditorMetrics().widthClass === 'narrow';
  if (sheet?.type !== 'check') return <EditorSheet content={null} onClose={closeSheet} />;

  // The headings of the list repeat these counts, for screen readers and narrow screens.
  const countBadges = groupFindings(props.findings ?? []).map(({ severity, findings }) => (
    <View key={severity} aria-hidden>
      <Badge label={String(findings.length)} tone={severity} icon={TONE_ICONS[severity]} />
    </View>
  ));
  return (
    <EditorSheet
      onClose={closeSheet}
      content={{
        title: 'Design check',
        headerAccessory: !isNarrow && countBadges,
        hasFixedHeight: countBadges.length > 0,
        children: <CheckResult {...props} />,
      }}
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
  const { density } = useEditorMetrics();
  useAnnouncement(formatCheckSummary(findings));
  if (findings === null) {
    return (
      <MessageState
        icon={density === 'regular' ? ListChecks : undefined}
        title={formatCheckSummary(findings)}
        message={getNextStep(analysis)}
        action={
          analysis.spans.length > 0
            ? { label: 'Draw the framework', onPress: onGenerate }
            : undefined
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
