import type { RuleId } from '../check/ruleTable';
import type { ClinicalCondition } from '../dentition/dentition';
import { getSide, isAnterior, SIDES } from '../dentition/teeth';
import {
  createComponent,
  filterComponents,
  findClasp,
  findMajorConnector,
  type Clasp,
  type ClaspType,
  type Component,
  type MajorConnectorType,
  type Rest,
} from '../framework/components';
import type { FrameworkState } from '../framework/componentEdits';
import { findFulcrumLine } from '../framework/fulcrumLine';
import { getSeatDistance, MIN_INDIRECT_RETENTION_MM } from '../framework/indirectRetention';
import { hasRestSeat, listRestSeats } from '../framework/restSeats';
import { getAbutment } from '../kennedy/analyzeArch';
import type { KennedyClass } from '../kennedy/classifyArch';
import { DISTAL_EXTENSION_CLASSES } from './surveyedCase';

/** Removes `component`, or replaces it when `replacement` is set. */
export interface ComponentChange {
  readonly component: Component;
  readonly replacement?: Component;
}

/** The changes that together make one error. The first one's component is its subject. */
type Mutation = readonly ComponentChange[];

interface FlawDefinition {
  /** The clinical condition without which the mutation is not an error. */
  readonly condition?: ClinicalCondition;
  /** The only classes that can have the flaw. Naming them avoids generating unusable cases. */
  readonly kennedyClasses?: readonly KennedyClass[];
  readonly listMutations: (framework: FrameworkState) => Mutation[];
}

function createRemoval(components: readonly Component[]): Mutation {
  return components.map((component) => ({ component }));
}

function changeDetail<Changed extends Component>(
  component: Changed,
  detail: Changed['detail'],
): ComponentChange {
  return {
    component,
    replacement: createComponent(component.type, component.toothPositions, detail, 'manual'),
  };
}

function listClasps({ components }: FrameworkState, claspTypes: readonly ClaspType[]): Clasp[] {
  return filterComponents(components, 'clasp').filter(({ detail }) => claspTypes.includes(detail));
}

function listClaspRests({ components }: FrameworkState, clasp: Clasp): Rest[] {
  return filterComponents(components, 'rest').filter((rest) =>
    clasp.toothPositions.includes(rest.toothPositions[0]),
  );
}

function isOnPosteriorTooth(component: Component): boolean {
  return !isAnterior(component.toothPositions[0]);
}

/** A plate hides the minor connectors, and some schools credit it with indirect retention. */
function hasPlate({ components }: FrameworkState): boolean {
  const connectorType = findMajorConnector(components)?.detail;
  return connectorType === 'lingualPlate' || connectorType === 'fullPalate';
}

function listMeshworkRemovals({ components }: FrameworkState): Mutation[] {
  return filterComponents(components, 'meshwork').map((meshwork) => createRemoval([meshwork]));
}

/** Only an embrasure clasp is large enough to look detached on a small phone. */
function listMinorConnectorRemovals(framework: FrameworkState): Mutation[] {
  if (hasPlate(framework)) return [];
  const { components } = framework;
  return filterComponents(components, 'minorConnector')
    .filter(
      ({ toothPositions }) => findClasp(components, toothPositions[0])?.detail === 'embrasure',
    )
    .map((connector) => createRemoval([connector]));
}

function listClaspRestRemovals(framework: FrameworkState): Mutation[] {
  return listClasps(framework, ['akers', 'ring', 'rpi', 'rpa'])
    .filter(isOnPosteriorTooth)
    .map((clasp) => createRemoval(listClaspRests(framework, clasp)));
}

/** A rest on the next tooth could be said to support the saddle, so there must be none. */
function listAbutmentRestRemovals({ components }: FrameworkState): Mutation[] {
  const seats = listRestSeats(components);
  return filterComponents(components, 'rest')
    .filter(
      ({ toothPositions: [position] }) =>
        !findClasp(components, position) &&
        !hasRestSeat(seats, position - 1) &&
        !hasRestSeat(seats, position + 1),
    )
    .map((rest) => createRemoval([rest]));
}

/** Some schools omit a retainer that lies close to the fulcrum line, so it must lie well in front. */
function listIndirectRetainerRemovals(framework: FrameworkState): Mutation[] {
  const { analysis, components } = framework;
  const line = findFulcrumLine(analysis, components);
  if (line === null || hasPlate(framework)) return [];
  const hasLeverage = listRestSeats(components)
    .filter((seat) => seat.isIndirectRetainer)
    .some((seat) => getSeatDistance(analysis, line, seat) >= MIN_INDIRECT_RETENTION_MM);
  return hasLeverage ? [createRemoval(filterComponents(components, 'indirectRetainer'))] : [];
}

function listSideClaspRemovals({ components }: FrameworkState): Mutation[] {
  const clasps = filterComponents(components, 'clasp');
  return SIDES.map((side) =>
    createRemoval(clasps.filter((clasp) => getSide(clasp.toothPositions[0]) === side)),
  );
}

function moveRestDistally(framework: FrameworkState, clasp: Clasp): Mutation {
  return listClaspRests(framework, clasp).map((rest) => changeDetail(rest, 'distal'));
}

function listDistalRestMutations(framework: FrameworkState): Mutation[] {
  return listClasps(framework, ['rpi', 'rpa'])
    .filter(isOnPosteriorTooth)
    .map((clasp) => moveRestDistally(framework, clasp));
}

function listRigidClaspMutations(framework: FrameworkState): Mutation[] {
  return listClasps(framework, ['rpi', 'rpa'])
    .filter(isOnPosteriorTooth)
    .map((clasp) => [changeDetail(clasp, 'akers'), ...moveRestDistally(framework, clasp)]);
}

function listCanineRingMutations(framework: FrameworkState): Mutation[] {
  return listClasps(framework, ['rpi', 'rpa'])
    .filter((clasp) => !isOnPosteriorTooth(clasp))
    .map((clasp) => [changeDetail(clasp, 'ring')]);
}

function listBarClaspMutations(framework: FrameworkState): Mutation[] {
  return listClasps(framework, ['rpa']).map((clasp) => [changeDetail(clasp, 'rpi')]);
}

/** These two clasps mark an undercut next to the span, which an Akers arm cannot reach. */
function listUndercutMismatches(framework: FrameworkState): Mutation[] {
  return listClasps(framework, ['ring', 'reverseAkers']).map((clasp) => {
    const { adjacentHalf } = getAbutment(framework.analysis, clasp.toothPositions[0]);
    const farRests = listClaspRests(framework, clasp).filter(
      (rest) => rest.detail !== adjacentHalf,
    );
    return [changeDetail(clasp, 'akers'), ...createRemoval(farRests)];
  });
}

function listConnectorMutations(
  { components }: FrameworkState,
  connectorType: MajorConnectorType,
): Mutation[] {
  return filterComponents(components, 'majorConnector').map((connector) => [
    changeDetail(connector, connectorType),
  ]);
}

function listLingualBarMutations(framework: FrameworkState): Mutation[] {
  return listConnectorMutations(framework, 'lingualBar');
}

function listTorusCoverageMutations(framework: FrameworkState): Mutation[] {
  const isToothSupported = framework.analysis.kennedyClass === 'III';
  return listConnectorMutations(framework, isToothSupported ? 'palatalStrap' : 'fullPalate');
}

const FLAW_DEFINITIONS = {
  'meshwork-missing': { listMutations: listMeshworkRemovals },
  'minor-connector-missing': { listMutations: listMinorConnectorRemovals },
  'clasp-without-rest': { listMutations: listClaspRestRemovals },
  'abutment-without-rest': { listMutations: listAbutmentRestRemovals },
  'indirect-retainer-missing': {
    kennedyClasses: DISTAL_EXTENSION_CLASSES,
    listMutations: listIndirectRetainerRemovals,
  },
  'cross-arch-retention-missing': { listMutations: listSideClaspRemovals },
  'extension-rigid-clasp': {
    kennedyClasses: DISTAL_EXTENSION_CLASSES,
    listMutations: listRigidClaspMutations,
  },
  'mesial-rest-required': {
    kennedyClasses: DISTAL_EXTENSION_CLASSES,
    listMutations: listDistalRestMutations,
  },
  'ring-clasp-not-molar': {
    kennedyClasses: DISTAL_EXTENSION_CLASSES,
    listMutations: listCanineRingMutations,
  },
  'bar-clasp-soft-tissue': {
    condition: 'shallowVestibule',
    kennedyClasses: DISTAL_EXTENSION_CLASSES,
    listMutations: listBarClaspMutations,
  },
  'clasp-undercut-mismatch': { listMutations: listUndercutMismatches },
  'lingual-bar-clearance': {
    condition: 'lingualPlateNeeded',
    listMutations: listLingualBarMutations,
  },
  'torus-coverage': { condition: 'palatalTorus', listMutations: listTorusCoverageMutations },
} satisfies Partial<Record<RuleId, FlawDefinition>>;

/** A kind of injected error, named after the check rule that reports it. */
export type FlawRuleId = keyof typeof FLAW_DEFINITIONS;

/** Holds only errors that no school accepts and that show on a phone-sized chart. */
export const FLAW_TABLE: Record<FlawRuleId, FlawDefinition> = FLAW_DEFINITIONS;
