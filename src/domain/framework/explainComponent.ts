import type { Dentition } from '../dentition/dentition';
import { createToothFormatter, type Notation, type ToothFormatter } from '../dentition/notation';
import { isIncisor } from '../dentition/teeth';
import { analyzeArch, getAbutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import { getClaspLayout } from './claspLayout';
import { planClasps } from './claspPlan';
import { selectClasp } from './claspSelection';
import { CLASP_TABLE } from './claspTable';
import {
  findClasp,
  findMajorConnector,
  isSameComponent,
  type Clasp,
  type Component,
  type IndirectRetainer,
  type Meshwork,
  type MinorConnector,
  type Rest,
} from './components';
import { findFulcrumLine } from './fulcrumLine';
import { listPlatedPositions } from './generateFramework';
import {
  getSeatDistance,
  MIN_INDIRECT_RETENTION_MM,
  selectIndirectRetainerTeeth,
} from './indirectRetention';
import { selectMajorConnector } from './majorConnectorSelection';
import { MAJOR_CONNECTOR_TABLE } from './majorConnectorTable';
import { listRestSeats } from './restSeats';
import { REST_TABLE } from './restTable';

interface ExplanationContext extends ToothFormatter {
  readonly analysis: ArchAnalysis;
  readonly components: readonly Component[];
}

function explainRest(
  { analysis, components, formatTooth }: ExplanationContext,
  rest: Rest,
): string {
  const [position] = rest.toothPositions;
  const tooth = formatTooth(position);
  const { role, spanFacingHalves } = getAbutment(analysis, position);
  if (rest.detail === 'cingulum') {
    return `${tooth} has no occlusal surface, so it supports the framework on its cingulum, close to the root.`;
  }
  if (role === 'terminal' && spanFacingHalves.includes('distal')) {
    return rest.detail === 'mesial'
      ? `${tooth} borders a free end. With the rest on the mesial side, the sinking saddle does not tip the tooth backwards.`
      : `${tooth} borders a free end, so a distal rest tends to tip it backwards. A combination clasp or a modified T-bar eases the strain, but a mesial rest is better.`;
  }
  if (spanFacingHalves.includes(rest.detail)) {
    return `The rest sits next to the space, so ${tooth} takes the load of the saddle directly.`;
  }
  return findClasp(components, position)
    ? `The rest supports the clasp on ${tooth} and stops its arms sliding towards the gum.`
    : REST_TABLE[rest.detail].description;
}

function explainClasp(
  { analysis, components, formatTooth }: ExplanationContext,
  clasp: Clasp,
): string {
  const [position] = clasp.toothPositions;
  if (
    clasp.detail === 'embrasure' &&
    planClasps(analysis).some((planned) => isSameComponent(planned, clasp))
  ) {
    return 'This side needs retention at the back but has no space there, so the clasp crosses between two teeth and grips both.';
  }
  const selection = selectClasp(analysis, position);
  if (selection.claspType === clasp.detail) return selection.reason;
  const { description, reachedHalf } = CLASP_TABLE[clasp.detail];
  const isRelativeToSpan = reachedHalf === 'spanAdjacent' || reachedHalf === 'spanOpposite';
  if (!isRelativeToSpan || getAbutment(analysis, position).role !== 'auxiliary') return description;
  const { originHalf, tipHalf } = getClaspLayout(
    analysis,
    listRestSeats(components),
    clasp,
    position,
  );
  return `${formatTooth(position)} borders no space, so the arm starts on its ${originHalf} side and ends in a ${tipHalf} undercut.`;
}

function explainMinorConnector(
  { analysis, components, formatTeeth }: ExplanationContext,
  { toothPositions, detail }: MinorConnector,
): string {
  const [position] = toothPositions;
  const teeth = formatTeeth(toothPositions);
  if (getAbutment(analysis, position).spanFacingHalves.some((half) => half === detail)) {
    return `This proximal plate rises from the meshwork and slides along ${teeth}, guiding the denture into place. It carries any rest or arm on that side.`;
  }
  const isPlated =
    findMajorConnector(components)?.detail === 'lingualPlate' &&
    listPlatedPositions(analysis).includes(position);
  return isPlated
    ? `It joins the parts on ${teeth} to the lingual plate, and merges with it.`
    : `It joins the parts on ${teeth} to the major connector, crossing the gum margin at a right angle.`;
}

function explainIndirectRetainer(
  { analysis, components, formatTeeth }: ExplanationContext,
  { toothPositions }: IndirectRetainer,
): string {
  if (analysis.kennedyClass === 'IV') {
    return 'A front saddle tips about the rests beside it, so only a rest far behind them resists that. The rests of molar clasps usually do this job.';
  }
  const line = findFulcrumLine(analysis, components);
  if (line === null)
    return 'This rest only supports the framework. It gives no indirect retention here.';
  const purpose =
    'When sticky food lifts a free-end saddle, a rest in front of the fulcrum line stops the denture rotating.';
  const selected = selectIndirectRetainerTeeth(analysis, line);
  if (!toothPositions.every((position) => selected.includes(position))) return purpose;
  const teeth = formatTeeth(selected);
  const choice = toothPositions.some(isIncisor)
    ? `No canine or premolar offers a seat there, which leaves ${teeth}.`
    : `Among the canines and premolars, the leverage is greatest on ${teeth}.`;
  const isNearLine = listRestSeats(components)
    .filter((seat) => toothPositions.includes(seat.position))
    .every((seat) => getSeatDistance(analysis, line, seat) < MIN_INDIRECT_RETENTION_MM);
  return isNearLine
    ? `${purpose} ${choice} So close to the line, it helps only a little.`
    : `${purpose} ${choice}`;
}

function explainMeshwork(
  { analysis, formatRange }: ExplanationContext,
  meshwork: Meshwork,
): string {
  const purpose = `The lattice anchors the acrylic base of the saddle over ${formatRange(meshwork.toothPositions)}.`;
  const span = analysis.spans.find(({ saddlePositions }) =>
    saddlePositions.includes(meshwork.toothPositions[0]),
  );
  return span?.kind === 'distalExtension'
    ? `${purpose} A free-end saddle rests on the ridge, so it extends well back to spread the load.`
    : purpose;
}

/** States the purpose of a component, and for the generator's choice why it was chosen. */
export function explainComponent(
  dentition: Dentition,
  components: readonly Component[],
  component: Component,
  notation: Notation,
): string {
  const analysis = analyzeArch(dentition);
  const context = { analysis, components, ...createToothFormatter(dentition.arch, notation) };
  switch (component.type) {
    case 'majorConnector': {
      const selection = selectMajorConnector(analysis);
      return selection.connectorType === component.detail
        ? selection.reason
        : MAJOR_CONNECTOR_TABLE[component.detail].description;
    }
    case 'minorConnector':
      return explainMinorConnector(context, component);
    case 'rest':
      return explainRest(context, component);
    case 'clasp':
      return explainClasp(context, component);
    case 'indirectRetainer':
      return explainIndirectRetainer(context, component);
    case 'meshwork':
      return explainMeshwork(context, component);
  }
}
