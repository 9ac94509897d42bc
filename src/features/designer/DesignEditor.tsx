import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Design } from '../../domain';
import { Badge, spacing } from '../../ui';
import { ComponentSheet } from './components/ComponentSheet';
import { PlainComponentForm } from './components/PlainComponentForm';
import { createChartInput } from './editor/chartInput';
import { EditorLayout, type EditorSlots } from './editor/EditorLayout';
import { COMPONENT_TOOLS } from './editor/tools';
import { useEditor } from './editor/useEditor';

interface DesignEditorProps extends EditorSlots {
  value: Design;
  onChange: (design: Design) => void;
}

/** A whole screen that edits the framework of `value`. It locks the dentition and judges nothing. */
export function DesignEditor({ value, onChange, ...slots }: DesignEditorProps): ReactElement {
  const editor = useEditor({ design: value, onChange, tools: COMPONENT_TOOLS });
  // The depth badges cover the connectors, and only the choice of a clasp depends on them.
  const showUndercutDepths = editor.tool === 'clasp';
  const legend = showUndercutDepths ? 'Undercut depths are in mm' : 'Hatching marks an undercut';
  return (
    <EditorLayout
      {...slots}
      editor={editor}
      input={createChartInput(editor)}
      overlays={{ showFulcrumLine: false, showUndercuts: true, showUndercutDepths }}
      chartControls={<Badge label={legend} tone="undercut" style={styles.legend} />}
      sheets={<ComponentSheet editor={editor} Form={PlainComponentForm} />}
    />
  );
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'center', marginBottom: spacing.sm },
});
