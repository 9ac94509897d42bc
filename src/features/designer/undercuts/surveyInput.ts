import type { ChartHit } from '../../../chart';
import { getTooth } from '../../../domain';
import { findHitComponent, type ChartInput } from '../editor/chartInput';
import type { Editor } from '../editor/useEditor';

/** Extends `input` with the gestures and the screen reader action that select a tooth to survey. */
export function addSurveyInput(editor: Editor, input: ChartInput): ChartInput {
  const { design, sheet } = editor;

  function isPresent(position: number): boolean {
    return !getTooth(design.dentition, position).missing;
  }

  function isOnPresentTooth(hit: ChartHit): boolean {
    return !hit.isArchCenter && isPresent(hit.position);
  }

  function surveyTooth(position: number): void {
    editor.showSheet({ type: 'undercut', position });
  }

  return {
    onTap(hit) {
      if (sheet?.type !== 'undercut') input.onTap(hit);
      else if (isOnPresentTooth(hit)) surveyTooth(hit.position);
    },
    onLongPress(hit) {
      const isOnBareTooth = isOnPresentTooth(hit) && !findHitComponent(design.components, hit);
      if (isOnBareTooth) surveyTooth(hit.position);
      else input.onLongPress(hit);
    },
    listToothActions(position) {
      const surveyAction = { label: 'Set the undercut', onSelect: () => surveyTooth(position) };
      return [...input.listToothActions(position), ...(isPresent(position) ? [surveyAction] : [])];
    },
  };
}
