import {
  buildRemoveEdit,
  createToothFormatter,
  filterComponents,
  listComponentPositions,
  type Notation,
} from '../../../domain';
import { buildExample, type Example, type ExampleDefinition } from '../examples/buildExample';
import { SITUATION_EXAMPLES } from '../examples/componentExamples';

/** Its retentive arms are lingual, so that the side view, seen from the tongue, can show one. */
const WITH_RETAINER = SITUATION_EXAMPLES.terminalML;

const WITHOUT_RETAINER: ExampleDefinition = {
  ...WITH_RETAINER,
  edits: [buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33)],
};

/** Builds the design that the side view draws. */
export function buildFulcrumExample(hasIndirectRetainer: boolean): Example {
  return buildExample(hasIndirectRetainer ? WITH_RETAINER : WITHOUT_RETAINER);
}

export function describeFulcrumExample(
  { dentition, components }: Example,
  notation: Notation,
): string {
  const { formatTeeth } = createToothFormatter(dentition.arch, notation);
  const restPositions = listComponentPositions(components, 'rest');
  const retainer = filterComponents(components, 'indirectRetainer').at(0);
  const frontSupport = retainer
    ? `The rests on ${formatTeeth(retainer.toothPositions)}, in front of it, are the indirect retainer.`
    : 'No rest supports the framework in front of it.';
  return `The fulcrum line joins the rests on ${formatTeeth(restPositions)}. ${frontSupport}`;
}
