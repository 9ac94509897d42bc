import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatToothNumber, type Finding, type FixAction } from '../../../domain';
import { useServices } from '../../../services';
import { DOUBLE_TAP_TIMEOUT_MS, spacing, Text } from '../../../ui';
import { createComponentSheet } from '../editor/sheetState';
import type { Editor } from '../editor/useEditor';
import { groupFindings } from './checkSummary';
import { FindingCard } from './FindingCard';

interface FindingListProps {
  editor: Editor;
  findings: readonly Finding[];
}

export function FindingList({ editor, findings }: FindingListProps): ReactElement {
  const { clock } = useServices();
  const [selectedFinding, setSelectedFinding] = useState<Finding | null>(null);
  const lastFixTimeMsRef = useRef(-Infinity);

  function selectFinding(finding: Finding): void {
    setSelectedFinding(finding);
    editor.showFeedback({
      message: finding.fix,
      tone: finding.severity,
      position: finding.toothPosition,
    });
  }

  function runFixAction(action: FixAction): void {
    // A fix removes its card, so the second tap of a double tap lands on the next finding's button.
    const timeMs = clock.getMonotonicTimeMs();
    if (timeMs - lastFixTimeMsRef.current < DOUBLE_TAP_TIMEOUT_MS) return;
    lastFixTimeMsRef.current = timeMs;

    switch (action.type) {
      case 'applyEdits':
        return editor.commitEdits(action.edits);
      case 'openUndercutEditor':
        return editor.pushSheet({ type: 'undercut', position: action.position });
      case 'openComponentEditor':
        return editor.pushSheet(createComponentSheet(action.component));
    }
  }

  function formatFindingTooth({ toothPosition }: Finding): string | null {
    if (toothPosition === null) return null;
    return formatToothNumber(editor.design.dentition.arch, toothPosition, editor.notation);
  }

  return (
    <>
      {groupFindings(findings).map((group) => (
        <View key={group.severity} style={styles.group}>
          <Text role="heading" variant="calloutStrong" color={group.severity}>
            {group.title}
          </Text>
          {group.findings.map((finding) => (
            <FindingCard
              key={`${finding.ruleId}:${finding.toothPosition}`}
              finding={finding}
              toothNumber={formatFindingTooth(finding)}
              selected={finding === selectedFinding}
              onSelect={() => selectFinding(finding)}
              onFix={runFixAction}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
