import { uniq } from 'es-toolkit/array';

const COMPONENT_TYPES = [
  'majorConnector',
  'minorConnector',
  'rest',
  'clasp',
  'indirectRetainer',
  'meshwork',
] as const;
export type ComponentType = (typeof COMPONENT_TYPES)[number];

export const COMPONENT_SOURCES = ['auto', 'manual'] as const;
export type ComponentSource = (typeof COMPONENT_SOURCES)[number];

export const MAJOR_CONNECTOR_TYPES = [
  'lingualBar',
  'lingualPlate',
  'palatalStrap',
  'anteriorPosteriorStrap',
  'fullPalate',
  'horseshoe',
] as const;
export type MajorConnectorType = (typeof MAJOR_CONNECTOR_TYPES)[number];

export const MINOR_CONNECTOR_TYPES = ['mesial', 'distal', 'lingual', 'embrasure'] as const;
export type MinorConnectorType = (typeof MINOR_CONNECTOR_TYPES)[number];

export const REST_SURFACES = ['mesial', 'distal', 'cingulum'] as const;
export type RestSurface = (typeof REST_SURFACES)[number];

export const CLASP_TYPES = [
  'akers',
  'reverseAkers',
  'combination',
  'ring',
  'embrasure',
  'rpi',
  'rpa',
  'reverseRpa',
  'iBar',
  'modifiedTBar',
] as const;
export type ClaspType = (typeof CLASP_TYPES)[number];

interface BaseComponent<Type extends ComponentType, Detail extends string> {
  readonly type: Type;
  /** Ascending. */
  readonly toothPositions: readonly number[];
  readonly detail: Detail;
  readonly source: ComponentSource;
}

/** `toothPositions` is empty: the extent follows from the dentition and the other components. */
export type MajorConnector = BaseComponent<'majorConnector', MajorConnectorType>;

/**
 * A `mesial` or `distal` connector is a proximal plate when that surface faces a span. `lingual`
 * joins a cingulum rest. `embrasure` serves the facing surfaces of two neighbouring teeth.
 */
export type MinorConnector = BaseComponent<'minorConnector', MinorConnectorType>;

export type Rest = BaseComponent<'rest', RestSurface>;

/** An embrasure clasp has two neighbouring teeth; every other clasp has one tooth. */
export type Clasp = BaseComponent<'clasp', ClaspType>;

/** Has one tooth, or one on each side. `listRestSeats` resolves the surface on each tooth. */
export type IndirectRetainer = BaseComponent<'indirectRetainer', 'auxiliaryRest'>;

/** Covers consecutive missing teeth. */
export type Meshwork = BaseComponent<'meshwork', 'lattice'>;

export type Component =
  MajorConnector | MinorConnector | Rest | Clasp | IndirectRetainer | Meshwork;

export type ComponentOfType<Type extends ComponentType> = Extract<Component, { type: Type }>;

export function createComponent<Type extends ComponentType>(
  type: Type,
  toothPositions: readonly number[],
  detail: ComponentOfType<Type>['detail'],
  source: ComponentSource,
): ComponentOfType<Type> {
  return { type, toothPositions, detail, source } as ComponentOfType<Type>;
}

/** Identifies a component within one design. `source` is not part of the identity. */
export function getComponentKey({ type, detail, toothPositions }: Component): string {
  return `${type}:${detail}:${toothPositions.join(',')}`;
}

export function isSameComponent(first: Component, second: Component): boolean {
  return first.detail === second.detail && getComponentKey(first) === getComponentKey(second);
}

export function filterComponents<Type extends ComponentType>(
  components: readonly Component[],
  type: Type,
): ComponentOfType<Type>[] {
  return components.filter(
    (component): component is ComponentOfType<Type> => component.type === type,
  );
}

/** Returns each tooth that has a component of `type`, once. */
export function listComponentPositions(
  components: readonly Component[],
  type: ComponentType,
): number[] {
  return uniq(filterComponents(components, type).flatMap(({ toothPositions }) => toothPositions));
}

export function findMajorConnector(components: readonly Component[]): MajorConnector | undefined {
  return components.find((component) => component.type === 'majorConnector');
}

export function findClasp(components: readonly Component[], position: number): Clasp | undefined {
  return filterComponents(components, 'clasp').find((clasp) =>
    clasp.toothPositions.includes(position),
  );
}

/** Sorts by type, first tooth and detail: the order in which a design holds its components. */
export function sortComponents(components: readonly Component[]): Component[] {
  return [...components].sort(
    (first, second) =>
      COMPONENT_TYPES.indexOf(first.type) - COMPONENT_TYPES.indexOf(second.type) ||
      first.toothPositions[0] - second.toothPositions[0] ||
      (first.detail < second.detail ? -1 : 1),
  );
}
