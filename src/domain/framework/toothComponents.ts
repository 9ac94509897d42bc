import { filterComponents, type Component, type ComponentType } from './components';

export const TYPES_BY_PROMINENCE: readonly ComponentType[] = [
  'clasp',
  'indirectRetainer',
  'rest',
  'meshwork',
  'minorConnector',
];

/** Returns the components on the tooth at `position`, the most prominent first. */
export function listToothComponents(
  components: readonly Component[],
  position: number,
): Component[] {
  const toothComponents = components.filter(({ toothPositions }) =>
    toothPositions.includes(position),
  );
  return TYPES_BY_PROMINENCE.flatMap((type) => filterComponents(toothComponents, type));
}
