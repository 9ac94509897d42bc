import { getTooth } from '../dentition/dentition';
import { formatToothNumber, type Notation } from '../dentition/notation';
import {
  findNeighborPosition,
  getToothType,
  isAnterior,
  sortPositions,
  type ToothHalf,
} from '../dentition/teeth';
import { getUndercutHalf } from '../dentition/undercuts';
import { getAbutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import { isBarClasp } from './claspTable';
import {
  createComponent,
  type Clasp,
  type ClaspType,
  type Component,
  type Meshwork,
} from './components';
import { MAJOR_CONNECTOR_TABLE } from './majorConnectorTable';

function findMeshworkProblem(
  analysis: ArchAnalysis,
  position: number,
  tooth: string,
): string | null {
  if (analysis.spans.some((span) => span.saddlePositions.includes(position))) return null;
  if (!getTooth(analysis.dentition, position).missing) {
    return `${tooth} is present. Meshwork goes over a space.`;
  }
  return getToothType(position) === 'thirdMolar'
    ? `${tooth} is a third molar, which is not replaced.`
    : `${tooth} is not being replaced, so it needs no meshwork.`;
}

/** Returns why `component` cannot occupy the tooth at `position`, or null if it can. */
export function findToothProblem(
  analysis: ArchAnalysis,
  component: Component,
  position: number,
  notation: Notation,
): string | null {
  const tooth = formatToothNumber(analysis.dentition.arch, position, notation);
  if (component.type === 'meshwork') return findMeshworkProblem(analysis, position, tooth);
  if (getTooth(analysis.dentition, position).missing) {
    return `${tooth} is missing. Only meshwork goes over a space.`;
  }
  if (!analysis.remainingPositions.includes(position)) {
    return `${tooth} is a third molar that is not used as an abutment.`;
  }
  if (component.type === 'rest' && isAnterior(position) !== (component.detail === 'cingulum')) {
    return isAnterior(position)
      ? `${tooth} has no occlusal surface. It takes a cingulum rest.`
      : `${tooth} has no cingulum. It takes a mesial or distal rest.`;
  }
  if (component.type !== 'clasp') return null;
  if (component.detail === 'embrasure' && isAnterior(position)) {
    return `An embrasure clasp needs two neighbouring back teeth, and ${tooth} is a front tooth.`;
  }
  if (isBarClasp(component.detail) && getAbutment(analysis, position).role === 'auxiliary') {
    return `A bar clasp starts from a saddle, and ${tooth} is not beside a space.`;
  }
  return null;
}

/** Returns why `component` is impossible in this arch, or null if it can be placed. */
export function findPlacementProblem(
  analysis: ArchAnalysis,
  component: Component,
  notation: Notation,
): string | null {
  if (analysis.remainingPositions.length === 0) return 'No tooth is left to hold a framework.';
  if (analysis.spans.length === 0) return 'There is no space yet. Mark the missing teeth first.';
  if (component.type === 'majorConnector') {
    const { arch, label } = MAJOR_CONNECTOR_TABLE[component.detail];
    return arch === analysis.dentition.arch ? null : `${label} is for the ${arch} arch.`;
  }
  const isEmbrasureClasp = component.type === 'clasp' && component.detail === 'embrasure';
  const presentCount = component.toothPositions.filter((position) =>
    analysis.remainingPositions.includes(position),
  ).length;
  if (isEmbrasureClasp && presentCount === 1) {
    return 'An embrasure clasp needs two neighbouring back teeth.';
  }
  const problems = component.toothPositions.map((position) =>
    findToothProblem(analysis, component, position, notation),
  );
  return problems.find((problem) => problem !== null) ?? null;
}

/** Prefers a present posterior neighbour, on the half away from the undercut. */
function selectEmbrasurePartner(analysis: ArchAnalysis, position: number): number {
  const { undercutLocation } = getTooth(analysis.dentition, position);
  const halves: ToothHalf[] =
    undercutLocation !== 'none' && getUndercutHalf(undercutLocation) === 'distal'
      ? ['mesial', 'distal']
      : ['distal', 'mesial'];
  const neighbors = halves.flatMap((half) => findNeighborPosition(position, half) ?? []);
  return (
    neighbors.find(
      (neighbor) => analysis.remainingPositions.includes(neighbor) && !isAnterior(neighbor),
    ) ?? neighbors[0]
  );
}

/** Creates the clasp that a tap on `position` places. The placement may still be refused. */
export function createManualClasp(
  analysis: ArchAnalysis,
  position: number,
  claspType: ClaspType,
): Clasp {
  const positions =
    claspType === 'embrasure'
      ? sortPositions([position, selectEmbrasurePartner(analysis, position)])
      : [position];
  return createComponent('clasp', positions, claspType, 'manual');
}

/** Creates meshwork over the whole saddle at `position`. The placement may still be refused. */
export function createManualMeshwork(analysis: ArchAnalysis, position: number): Meshwork {
  const span = analysis.spans.find(({ saddlePositions }) => saddlePositions.includes(position));
  return createComponent('meshwork', span?.saddlePositions ?? [position], 'lattice', 'manual');
}
