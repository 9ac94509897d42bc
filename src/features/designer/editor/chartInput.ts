import type { ChartHit } from '../../../chart';
import {
  findMajorConnector,
  formatComponentTitle,
  getComponentLabel,
  listToothComponents,
  type Component,
  type ComponentType,
} from '../../../domain';
import { createComponentSheet } from './sheetState';
import {
  createToolComponent,
  findOccupyingComponent,
  listToothAreas,
  type ToothArea,
} from './tools';
import type { Editor } from './useEditor';

/** A screen reader's equivalent of a tap on one surface or of a long press. */
interface ToothAction {
  /** Unique among the actions of one tooth. */
  readonly label: string;
  readonly onSelect: () => void;
}

/** Maps chart gestures and screen reader actions to editor commands. */
export interface ChartInput {
  readonly onTap: (hit: ChartHit) => void;
  readonly onLongPress: (hit: ChartHit) => void;
  readonly listToothActions: (position: number) => ToothAction[];
}

/** A clasp arm is narrower than a finger, so a miss falls back to the components of the tooth. */
export function findHitComponent(
  components: readonly Component[],
  hit: ChartHit,
): Component | undefined {
  if (hit.component) return hit.component;
  return hit.isArchCenter
    ? findMajorConnector(components)
    : listToothComponents(components, hit.position).at(0);
}

function applyComponentTool(editor: Editor, type: ComponentType, area: ToothArea): void {
  const { analysis, design, claspType } = editor;
  const candidate = createToolComponent(analysis, { type, claspType }, area);
  const existing = findOccupyingComponent(design.components, candidate, area.position);
  if (existing) editor.showSheet(createComponentSheet(existing, area.position));
  else editor.placeComponent(candidate);
}

function applyTool(editor: Editor, hit: ChartHit): void {
  const { tool } = editor;
  if (hit.isArchCenter && tool !== 'majorConnector') return;
  if (tool === 'teeth') editor.commitEdits([{ type: 'toggleTooth', position: hit.position }]);
  else applyComponentTool(editor, tool, hit);
}

function selectHitComponent(editor: Editor, hit: ChartHit): void {
  const component = findHitComponent(editor.design.components, hit);
  if (component) editor.showSheet(createComponentSheet(component, hit.position));
  else if (editor.sheet) editor.closeSheet();
  else editor.showFeedback({ message: 'There is no component here to edit.', tone: 'tip' });
}

/** A sheet covers the toolbar, so a tap above it never applies the tool. */
function handleTap(editor: Editor, hit: ChartHit): void {
  if (editor.sheet === null) applyTool(editor, hit);
  else if (editor.sheet.type === 'component') selectHitComponent(editor, hit);
  else editor.closeSheet();
}

function listPlacementActions(editor: Editor, position: number): ToothAction[] {
  const { analysis, design, tool, claspType } = editor;
  if (tool === 'teeth') return [];
  return listToothAreas(tool, position)
    .map((area) => createToolComponent(analysis, { type: tool, claspType }, area))
    .filter((candidate) => !findOccupyingComponent(design.components, candidate, position))
    .map((candidate) => ({
      label: `Add: ${getComponentLabel(candidate)}`,
      onSelect: () => editor.placeComponent(candidate),
    }));
}

function listEditActions(editor: Editor, position: number): ToothAction[] {
  return listToothComponents(editor.design.components, position).map((component) => ({
    label: `Edit: ${formatComponentTitle(editor.design.dentition.arch, component, editor.notation)}`,
    onSelect: () => editor.showSheet(createComponentSheet(component, position)),
  }));
}

export function createChartInput(editor: Editor): ChartInput {
  return {
    onTap: (hit) => handleTap(editor, hit),
    onLongPress: (hit) => selectHitComponent(editor, hit),
    listToothActions: (position) => [
      ...listPlacementActions(editor, position),
      ...listEditActions(editor, position),
    ],
  };
}
