import {
  analyzeArch,
  assessAlternatives,
  CLASP_TABLE,
  filterComponents,
  getAbutment,
  type Clasp,
  type Component,
  type ComponentOfType,
  type ComponentType,
  type Notation,
} from '../../../domain';
import { buildExample, type Example } from './buildExample';
import { SITUATION_EXAMPLES, type ClaspSituation } from './componentExamples';

export type ClaspedRole = 'terminal' | 'bounded';

/** Returns the component of `type` in the close-up, or the first one of a whole-arch example. */
export function getShownComponent<Type extends ComponentType>(
  { components, closeUpPositions = [] }: Example,
  type: Type,
): ComponentOfType<Type> {
  const component = filterComponents(components, type).find(({ toothPositions }: Component) =>
    closeUpPositions.every((position) => toothPositions.includes(position)),
  );
  if (!component) {
    throw new Error(`example has no ${type} at closeUpPositions [${closeUpPositions}]`);
  }
  return component;
}

function hasClaspedRole(example: Example, role: ClaspedRole): boolean {
  const [position] = getShownComponent(example, 'clasp').toothPositions;
  return getAbutment(analyzeArch(example.dentition), position).role === role;
}

export function listSituations(role: ClaspedRole): ClaspSituation[] {
  const situations = Object.keys(SITUATION_EXAMPLES) as ClaspSituation[];
  return situations.filter((situation) =>
    hasClaspedRole(buildExample(SITUATION_EXAMPLES[situation]), role),
  );
}

/**
 * Returns the labels of the other clasps that the check accepts in place of `clasp`. It omits
 * stress-releasing clasps on a bounded abutment, which the check accepts but advises against.
 */
export function listAcceptedAlternatives(
  example: Example,
  clasp: Clasp,
  notation: Notation,
): string[] {
  const acceptedComponents = assessAlternatives(example, clasp, clasp.toothPositions[0], notation)
    .filter(({ suitability }) => suitability === 'acceptable')
    .map(({ component }) => component);
  return filterComponents(acceptedComponents, 'clasp')
    .map(({ detail }) => CLASP_TABLE[detail])
    .filter(({ isStressReleasing }) => !isStressReleasing || hasClaspedRole(example, 'terminal'))
    .map(({ label }) => label);
}
