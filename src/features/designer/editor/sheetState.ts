import { getTooth, isSameComponent, type Component, type Design } from '../../../domain';

export interface ComponentSelection {
  readonly component: Component;
  /** The tooth that keeps the clasp when an embrasure clasp is replaced. */
  readonly position: number;
}

export type SheetState =
  | ({ readonly type: 'component' } & ComponentSelection)
  | { readonly type: 'undercut'; readonly position: number }
  | { readonly type: 'check' };

/** Stands in for a major connector, which has no tooth: a second premolar is halfway down the chart. */
const MID_ARCH_POSITION = 4;

export function createComponentSheet(
  component: Component,
  preferredPosition = MID_ARCH_POSITION,
): SheetState {
  const { toothPositions } = component;
  const position = toothPositions.includes(preferredPosition)
    ? preferredPosition
    : (toothPositions.at(0) ?? MID_ARCH_POSITION);
  return { type: 'component', component, position };
}

/** Returns the selected component, or the one of its type that an edit or an undo put in its place. */
function findCurrentComponent(
  components: readonly Component[],
  { component, position }: ComponentSelection,
): Component | undefined {
  return (
    components.find((candidate) => isSameComponent(candidate, component)) ??
    components.find(
      ({ type, toothPositions }) =>
        type === component.type && (type === 'majorConnector' || toothPositions.includes(position)),
    )
  );
}

/** Updates `sheet` for `design`. Returns null when its tooth or component no longer exists. */
export function resolveSheet(sheet: SheetState, design: Design): SheetState | null {
  switch (sheet.type) {
    case 'check':
      return sheet;
    case 'undercut':
      return getTooth(design.dentition, sheet.position).missing ? null : sheet;
    case 'component': {
      const component = findCurrentComponent(design.components, sheet);
      return component ? { ...sheet, component } : null;
    }
  }
}
