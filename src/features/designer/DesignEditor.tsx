import type { ReactElement } from 'react';

import type { Design } from '../../domain';
import { ComponentSheet } from './components/ComponentSheet';
import { PlainComponentForm } from './components/PlainComponentForm';
import { createChartInput } from './editor/chartInput';
import type { ChartOverlays } from './editor/EditorChart';
import { EditorLayout, type EditorSlots } from './editor/EditorLayout';
import { COMPONENT_TOOLS } from './editor/tools';
import { useEditor } from './editor/useEditor';

const OVERLAYS: ChartOverlays = { showFulcrumLine: false, showUndercuts: true };

interface DesignEditorProps extends EditorSlots {
  value: Design;
  onChange: (design: Design) => void;
}

/** A whole screen that edits the framework of `value`. It locks the dentition and judges nothing. */
export function DesignEditor({ value, onChange, ...slots }: DesignEditorProps): ReactElement {
  const editor = useEditor({ design: value, onChange, tools: COMPONENT_TOOLS });
  return (
    <EditorLayout
      {...slots}
      editor={editor}
      input={createChartInput(editor)}
      overlays={OVERLAYS}
      sheets={<ComponentSheet editor={editor} Form={PlainComponentForm} />}
    />
  );
}
