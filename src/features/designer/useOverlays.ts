import { useState } from 'react';

import { findFulcrumLine } from '../../domain';
import { useStableCallback } from '../../ui';
import type { ChartOverlays } from './editor/EditorChart';
import type { Editor } from './editor/useEditor';

/** Returns why an overlay that `changes` switches on draws nothing, or null if it draws. */
function explainEmptyOverlay(
  { analysis, design }: Editor,
  changes: Partial<ChartOverlays>,
): string | null {
  if (changes.showFulcrumLine && findFulcrumLine(analysis, design.components) === null) {
    return 'The fulcrum line shows in Class I and II, once two teeth can carry it.';
  }
  const hasUndercut = design.dentition.teeth.some((tooth) => tooth.undercutLocation !== 'none');
  return changes.showUndercuts && !hasUndercut
    ? 'No undercuts are recorded yet. Tap the ruler to survey the teeth.'
    : null;
}

/** Opening the undercut editor switches the undercut overlay on. */
export function useOverlays(
  editor: Editor,
): [ChartOverlays, (changes: Partial<ChartOverlays>) => void] {
  const [overlays, setOverlays] = useState<ChartOverlays>({
    showFulcrumLine: true,
    showUndercuts: false,
  });
  if (editor.sheet?.type === 'undercut' && !overlays.showUndercuts) {
    setOverlays({ ...overlays, showUndercuts: true });
  }

  const updateOverlays = useStableCallback((changes: Partial<ChartOverlays>) => {
    setOverlays({ ...overlays, ...changes });
    const message = explainEmptyOverlay(editor, changes);
    editor.showFeedback(message === null ? null : { message, tone: 'tip' });
  });
  return [overlays, updateOverlays];
}
