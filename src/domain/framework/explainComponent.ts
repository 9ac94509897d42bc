import type { Dentition } from '../dentition/dentition';
import { createToothFormatter, type Notation, type ToothFormatter } from '../dentition/notation';
import { isIncisor } from '../dentition/teeth';
import { analyzeArch, getAbutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import { selectClasp } from './claspSelection';
import { CLASP_TABLE } from './claspTable';
import {
  findClasp,
  type Clasp,
  type Component,
  type IndirectRetainer,
  type Meshwork,
  type MinorConnector,
  type Rest,
} from './components';
import { findFulcrumLine } from './fulcrumLine';
import { selectIndirectRetainerTeeth } from './indirectRetention';
import { selectMajorConnector } from './majorConnectorSelection';
import { MAJOR_CONNECTOR_TABLE } from './majorConnectorTable';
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
  if (role === 'terminal' && rest.detail === 'mesial') {
    return `${tooth} borders a free end. With the rest on the mesial side, the sinking saddle does not tip the tooth backwards.`;
  }
  if (spanFacingHalves.includes(rest.detail)) {
    return `The rest sits next to the space, so ${tooth} takes the load of the saddle directly.`;
  }
  return findClasp(components, position)
    ? `The rest supports the clasp on ${tooth} and stops its arms sliding towards the gum.`
    : REST_TABLE[rest.detail].description;
}

function explainClasp({ analysis }: ExplanationContext, clasp: Clasp): string {
  const isAuxiliary = clasp.toothPositions.every(
    (position) => getAbutment(analysis, position).role === 'auxiliary',
  );
  if (clasp.detail === 'embrasure' && isAuxiliary) {
    return 'This side needs retention at the back but has no space there, so the clasp crosses between two teeth and grips both.';
  }
  const selection = selectClasp(analysis, clasp.toothPositions[0]);
  return selection.claspType === clasp.detail
    ? selection.reason
    : CLASP_TABLE[clasp.detail].description;
}

function explainMinorConnector(
  { analysis, formatTeeth }: ExplanationContext,
  { toothPositions, detail }: MinorConnector,
): string {
  const teeth = formatTeeth(toothPositions);
  const { spanFacingHalves } = getAbutment(analysis, toothPositions[0]);
  return spanFacingHalves.some((half) => half === detail)
    ? `This proximal plate joins the parts on ${teeth} to the meshwork and guides the denture into place.`
    : `It joins the parts on ${teeth} to the major connector, crossing the gum margin at a right angle.`;
}

function explainIndirectRetainer(
  { analysis, components, formatTeeth }: ExplanationContext,
  { toothPositions }: IndirectRetainer,
): string {
  const purpose =
    'When sticky food lifts a free-end saddle, a rest in front of the fulcrum line stops the denture rotating.';
  const selected = selectIndirectRetainerTeeth(analysis, findFulcrumLine(analysis, components));
  if (!toothPositions.every((position) => selected.includes(position))) return purpose;
  const teeth = formatTeeth(toothPositions);
  return toothPositions.some(isIncisor)
    ? `${purpose} No canine or premolar stands there, which leaves ${teeth}.`
    : `${purpose} Among the canines and premolars, the leverage is greatest on ${teeth}.`;
}

function explainMeshwork({ analysis, formatRange }: ExplanationContext, mesh: Meshwork): string {
  const purpose = `The lattice anchors the acrylic base and the replacement teeth over ${formatRange(mesh.toothPositions)}.`;
  const span = analysis.spans.find(({ saddlePositions }) =>
    saddlePositions.includes(mesh.toothPositions[0]),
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
