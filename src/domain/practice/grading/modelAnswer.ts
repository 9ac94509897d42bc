import { uniq, xorBy } from 'es-toolkit/array';

import { DESIGN_TOPICS, type DesignTopic } from '../../check/ruleTable';
import type { Notation } from '../../dentition/notation';
import { sortPositions } from '../../dentition/teeth';
import { formatComponentTitle } from '../../framework/componentLabels';
import {
  createComponent,
  filterComponents,
  getComponentKey,
  isSameComponent,
  type Component,
  type ComponentType,
} from '../../framework/components';
import type { Design } from '../../framework/design';
import { explainComponent } from '../../framework/explainComponent';
import { hasRestSeat, listRestSeats } from '../../framework/restSeats';

const COMPONENT_TOPICS: Record<ComponentType, DesignTopic> = {
  rest: 'support',
  clasp: 'retention',
  indirectRetainer: 'indirectRetention',
  majorConnector: 'connectors',
  minorConnector: 'connectors',
  meshwork: 'bases',
};

export interface ModelComponentNote {
  readonly title: string;
  readonly reason: string;
  /** True when the student's design has the same component. */
  readonly isMatched: boolean;
}

interface ModelAnswerSection {
  readonly topic: DesignTopic;
  readonly notes: readonly ModelComponentNote[];
}

/** A plain rest on the same tooth is the same metal as an indirect retainer. */
function hasEquivalent(components: readonly Component[], modelComponent: Component): boolean {
  if (modelComponent.type !== 'indirectRetainer') {
    return components.some((component) => isSameComponent(component, modelComponent));
  }
  const seats = listRestSeats(components);
  return modelComponent.toothPositions.every((position) => hasRestSeat(seats, position));
}

/** Explains each component of `modelDesign`, by stage. A stage without components is omitted. */
export function explainModelAnswer(
  modelDesign: Design,
  design: Design,
  notation: Notation,
): ModelAnswerSection[] {
  const { dentition, components } = modelDesign;
  return DESIGN_TOPICS.map((topic) => ({
    topic,
    notes: components
      .filter(({ type }) => COMPONENT_TOPICS[type] === topic)
      .map((component) => ({
        title: formatComponentTitle(dentition.arch, component, notation),
        reason: explainComponent(dentition, components, component, notation),
        isMatched: hasEquivalent(design.components, component),
      })),
  })).filter(({ notes }) => notes.length > 0);
}

/** Lists each seat as a rest, and omits the minor connectors, which follow from the other parts. */
function listComparedComponents({ components }: Design): Component[] {
  return [
    ...listRestSeats(components).map(({ position, surface }) =>
      createComponent('rest', [position], surface, 'auto'),
    ),
    ...filterComponents(components, 'clasp'),
    ...filterComponents(components, 'meshwork'),
  ];
}

/** Returns the teeth whose rests, clasp or meshwork differ between the designs, ascending. */
export function listDifferingPositions(first: Design, second: Design): number[] {
  const differences = xorBy(
    listComparedComponents(first),
    listComparedComponents(second),
    getComponentKey,
  );
  return sortPositions(uniq(differences.flatMap(({ toothPositions }) => toothPositions)));
}
