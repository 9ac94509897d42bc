import { useMemo, type ReactElement } from 'react';

import { InteractiveChart, type ChartHit, type ToothDescription } from '../../../chart';
import { findFulcrumLine } from '../../../domain';
import { useServices } from '../../../services';
import type { ChartInput } from './chartInput';
import { listToolTargets } from './tools';
import { formatToothLabel } from './toothLabels';
import type { Editor } from './useEditor';

export interface ChartOverlays {
  readonly showFulcrumLine: boolean;
  readonly showUndercuts: boolean;
  /** Defaults to `showUndercuts`. */
  readonly showUndercutDepths?: boolean;
}

interface EditorChartProps {
  editor: Editor;
  input: ChartInput;
  overlays: ChartOverlays;
  width: number;
}

export function EditorChart({ editor, input, overlays, width }: EditorChartProps): ReactElement {
  const { haptics } = useServices();
  const { design, analysis, notation, tool, claspType, sheet, feedback } = editor;
  const { dentition, components } = design;
  const isSheetOpen = sheet !== null;
  const surveyedPosition = sheet?.type === 'undercut' ? sheet.position : null;

  const toolHint =
    tool === 'teeth' ? 'Switches between present and missing' : 'Uses the selected tool';

  const targets = useMemo(
    () =>
      tool === 'teeth' || isSheetOpen
        ? undefined
        : listToolTargets(analysis, components, { type: tool, claspType }, notation),
    [analysis, components, tool, claspType, notation, isSheetOpen],
  );

  const highlight = useMemo(() => {
    if (surveyedPosition !== null) return { position: surveyedPosition, tone: 'primary' as const };
    return feedback?.position ? { position: feedback.position, tone: feedback.tone } : undefined;
  }, [surveyedPosition, feedback]);

  const fulcrumLine = overlays.showFulcrumLine ? findFulcrumLine(analysis, components) : null;

  function describeTooth(position: number): ToothDescription {
    const toothLabel = formatToothLabel(design, position, notation);
    const isOnFulcrumLine = fulcrumLine?.ends.some((end) => end.position === position);
    return {
      label: isOnFulcrumLine ? `${toothLabel}, on the fulcrum line` : toothLabel,
      hint: isSheetOpen ? undefined : toolHint,
      selected: highlight?.position === position,
      actions: input.listToothActions(position).map(({ label }) => ({ name: label, label })),
    };
  }

  function handleLongPress(hit: ChartHit): void {
    haptics.playFeedback('tap');
    input.onLongPress(hit);
  }

  function handleToothAction(position: number, actionName: string): void {
    if (actionName === 'activate') {
      input.onTap({
        position,
        half: 'mesial',
        face: 'lingual',
        surface: 'lingual',
        component: null,
        isArchCenter: false,
      });
    } else {
      const action = input.listToothActions(position).find(({ label }) => label === actionName);
      action?.onSelect();
    }
  }

  return (
    <InteractiveChart
      width={width}
      dentition={dentition}
      components={components}
      notation={notation}
      {...overlays}
      showUndercutDepths={overlays.showUndercutDepths ?? overlays.showUndercuts}
      targets={targets}
      highlight={highlight}
      selectedComponent={sheet?.type === 'component' ? sheet.component : undefined}
      onTap={input.onTap}
      onLongPress={handleLongPress}
      describeTooth={describeTooth}
      onToothAction={handleToothAction}
    />
  );
}
