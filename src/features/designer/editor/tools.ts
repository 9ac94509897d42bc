import type { ChartHit, ChartTarget } from '../../../chart';
import {
  createComponent,
  createManualClasp,
  createManualMeshwork,
  filterComponents,
  findMajorConnector,
  findPlacementProblem,
  getRestSurface,
  isAnterior,
  isSameComponent,
  listArchMajorConnectors,
  listAttachments,
  TOOTH_HALVES,
  TOOTH_POSITIONS,
  type ArchAnalysis,
  type ClaspType,
  type Component,
  type ComponentType,
  type Notation,
} from '../../../domain';

export type Tool = 'teeth' | ComponentType;

/** In the order in which a framework is usually designed. */
export const COMPONENT_TOOLS: readonly ComponentType[] = [
  'rest',
  'clasp',
  'indirectRetainer',
  'majorConnector',
  'minorConnector',
  'meshwork',
];

interface ComponentTool {
  readonly type: ComponentType;
  /** Applies when `type` is `clasp`. */
  readonly claspType: ClaspType;
}

export type ToothArea = Pick<ChartHit, 'position' | 'half' | 'surface'>;

/** Creates the component that `tool` places on `area`. The placement may still be refused. */
export function createToolComponent(
  analysis: ArchAnalysis,
  { type, claspType }: ComponentTool,
  { position, half, surface }: ToothArea,
): Component {
  switch (type) {
    case 'rest':
      return createComponent(type, [position], getRestSurface(position, half), 'manual');
    case 'clasp':
      return createManualClasp(analysis, position, claspType);
    case 'indirectRetainer':
      return createComponent(type, [position], 'auxiliaryRest', 'manual');
    case 'majorConnector': {
      const [defaultType] = listArchMajorConnectors(analysis.dentition.arch);
      return createComponent(type, [], defaultType, 'manual');
    }
    case 'minorConnector': {
      const detail = isAnterior(position) && surface === 'lingual' ? surface : half;
      return createComponent(type, [position], detail, 'manual');
    }
    case 'meshwork':
      return createManualMeshwork(analysis, position);
  }
}

/** Returns the component of the same type that occupies the tooth or surface of `candidate`. */
export function findOccupyingComponent(
  components: readonly Component[],
  candidate: Component,
  position: number,
): Component | undefined {
  switch (candidate.type) {
    case 'majorConnector':
      return findMajorConnector(components);
    case 'rest':
      return components.find((component) => isSameComponent(component, candidate));
    case 'minorConnector':
      return listAttachments(components).find(
        (attachment) => attachment.position === position && attachment.surface === candidate.detail,
      )?.component;
    default:
      return filterComponents(components, candidate.type).find((component) =>
        component.toothPositions.includes(position),
      );
  }
}

/** Returns one area for each distinct component of `type` that the tooth at `position` takes. */
export function listToothAreas(type: ComponentType, position: number): ToothArea[] {
  const halfAreas = TOOTH_HALVES.map((half): ToothArea => ({ position, half, surface: half }));
  const lingualArea: ToothArea = { position, half: 'mesial', surface: 'lingual' };
  switch (type) {
    case 'rest':
      return isAnterior(position) ? [lingualArea] : halfAreas;
    case 'minorConnector':
      return isAnterior(position) ? [lingualArea, ...halfAreas] : halfAreas;
    default:
      return halfAreas.slice(0, 1);
  }
}

function createToolTarget({ type, detail }: Component, position: number): ChartTarget {
  const isOnSurface = (type === 'rest' || type === 'minorConnector') && detail !== 'embrasure';
  return isOnSurface ? { position, surface: detail } : { position };
}

/** Returns the unoccupied teeth or surfaces on which `tool` can place its component. */
export function listToolTargets(
  analysis: ArchAnalysis,
  components: readonly Component[],
  tool: ComponentTool,
  notation: Notation,
): ChartTarget[] {
  if (tool.type === 'majorConnector') return [];
  const areas = TOOTH_POSITIONS.flatMap((position) => listToothAreas(tool.type, position));
  return areas.flatMap((area) => {
    const candidate = createToolComponent(analysis, tool, area);
    const isAvailable =
      findPlacementProblem(analysis, candidate, notation) === null &&
      findOccupyingComponent(components, candidate, area.position) === undefined;
    return isAvailable ? [createToolTarget(candidate, area.position)] : [];
  });
}
