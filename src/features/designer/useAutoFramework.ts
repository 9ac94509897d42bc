import { useConfirm, useStableCallback } from '../../ui';
import type { Editor } from './editor/useEditor';

/** Returns the handler of the Auto framework button. */
export function useAutoFramework(editor: Editor): () => Promise<void> {
  const requestConfirmation = useConfirm();

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: 'Replace your edits?',
      message:
        'Auto framework redraws every component, including those you placed, changed or deleted. You can undo this.',
      confirmLabel: 'Replace',
      cancelLabel: 'Keep my edits',
      destructive: true,
    });
  }

  return useStableCallback(async () => {
    if (editor.analysis.spans.length === 0) {
      editor.selectTool('teeth');
      editor.showFeedback({
        message: 'Mark the teeth to replace first, by tapping them on the chart.',
        tone: 'tip',
      });
      return;
    }
    if (editor.design.frameworkStatus === 'edited' && !(await confirmReplacement())) return;
    editor.commitEdits(
      [{ type: 'generateFramework' }],
      'Framework drawn. Touch and hold a component to see why it was chosen.',
    );
  });
}
