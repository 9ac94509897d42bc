import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ABUTMENT_ROLE_LABELS,
  formatToothName,
  formatToothNumber,
  getAbutment,
} from '../../../domain';
import { IconButton } from '../../../ui';
import { EditorSheet } from '../editor/EditorSheet';
import type { Editor } from '../editor/useEditor';
import { useEditorMetrics } from '../editor/useEditorMetrics';
import { findAdjacentPositions, listSurveyPositions } from './surveyPositions';
import { UndercutForm } from './UndercutForm';

export function UndercutSheet({ editor }: { editor: Editor }): ReactElement {
  const { design, analysis, notation, sheet, closeSheet } = editor;
  const isWide = useEditorMetrics().widthClass === 'wide';
  if (sheet?.type !== 'undercut') return <EditorSheet content={null} onClose={closeSheet} />;

  const { position } = sheet;
  const { arch } = design.dentition;
  const role = ABUTMENT_ROLE_LABELS[getAbutment(analysis, position).role];
  const { previous, next } = findAdjacentPositions(
    listSurveyPositions(analysis, design.components),
    position,
  );
  const stepButtons = previous !== undefined && next !== undefined && (
    <View style={styles.stepButtons}>
      <IconButton
        icon={ChevronLeft}
        label="Previous abutment"
        color="primary"
        onPress={() => editor.showSheet({ type: 'undercut', position: previous })}
      />
      <IconButton
        icon={ChevronRight}
        label="Next abutment"
        color="primary"
        onPress={() => editor.showSheet({ type: 'undercut', position: next })}
      />
    </View>
  );

  return (
    <EditorSheet
      onClose={closeSheet}
      content={{
        title: `Undercut on ${formatToothNumber(arch, position, notation)}`,
        subtitle: isWide ? `${formatToothName(arch, position)} · ${role}` : role,
        headerAccessory: stepButtons,
        hasFixedHeight: true,
        children: <UndercutForm editor={editor} position={position} />,
      }}
    />
  );
}

const styles = StyleSheet.create({
  stepButtons: { flexDirection: 'row' },
});
