import { differenceBy, groupBy, partition, uniq } from 'es-toolkit/array';

import { formatList, formatToothList, type Notation } from '../dentition/notation';
import { groupConsecutivePositions, sortPositions, type Arch } from '../dentition/teeth';
import type { ArchAnalysis } from '../kennedy/analyzeArch';
import { findPairedMolar, replanClasp } from './claspPlan';
import { addComponent, replaceComponent, type FrameworkState } from './componentEdits';
import { COMPONENT_TYPE_LABELS } from './componentLabels';
import {
  filterComponents,
  findClasp,
  getComponentKey,
  isSameComponent,
  type Component,
} from './components';
import { buildMinorConnectors, listAttachments } from './minorConnectors';
import { findToothProblem } from './placement';
import { planClaspRests, planRests } from './restPlan';

interface Adaptation {
  readonly components: readonly Component[];
  /** Tells the user what was removed or trimmed; null when nothing was. */
  readonly notice: string | null;
}

/** Returns what is left of `component` on `validPositions`, a proper subset of its teeth. */
function trimComponent(component: Component, validPositions: readonly number[]): Component[] {
  switch (component.type) {
    case 'meshwork':
    case 'indirectRetainer':
      return groupConsecutivePositions(validPositions).map((toothPositions) => ({
        ...component,
        toothPositions,
      }));
    case 'minorConnector':
      return buildMinorConnectors(
        listAttachments([component]).filter(({ position }) => validPositions.includes(position)),
      );
    default:
      return [];
  }
}

function describeRemoval(
  arch: Arch,
  parts: readonly Component[],
  notation: Notation,
): string | null {
  if (parts.length === 0) return null;
  const removals = Object.values(groupBy(parts, (part) => part.type)).map((typeParts) => {
    const positions = sortPositions(uniq(typeParts.flatMap((part) => part.toothPositions)));
    return {
      label: COMPONENT_TYPE_LABELS[typeParts[0].type].toLowerCase(),
      location: `on ${formatToothList(arch, positions, notation)}`,
    };
  });
  const clauses = Object.entries(groupBy(removals, ({ location }) => location)).map(
    ([location, group]) => `the ${formatList(group.map(({ label }) => label))} ${location}`,
  );
  return `Removed ${clauses.join(', and ')}.`;
}

/** Removes or trims the components that are impossible in `analysis`, and keeps all others. */
export function removeImpossibleComponents(
  analysis: ArchAnalysis,
  components: readonly Component[],
  notation: Notation,
): Adaptation {
  if (analysis.remainingPositions.length === 0 && components.length > 0) {
    return { components: [], notice: 'No tooth is left, so the framework was removed.' };
  }
  const removedParts: Component[] = [];
  const adaptedComponents = components.flatMap((component) => {
    const [validPositions, invalidPositions] = partition(
      component.toothPositions,
      (position) => findToothProblem(analysis, component, position, notation) === null,
    );
    if (invalidPositions.length === 0) return [component];
    const remainder = trimComponent(component, validPositions);
    removedParts.push(
      remainder.length > 0 ? { ...component, toothPositions: invalidPositions } : component,
    );
    return remainder;
  });
  return {
    components: adaptedComponents,
    notice: describeRemoval(analysis.dentition.arch, removedParts, notation),
  };
}

/**
 * Re-selects the generated clasp that depends on the undercut at `position`, and exchanges the
 * generated rests that differ between the two clasps. A manual clasp is left as it is.
 */
export function updateGeneratedClasp(
  previous: FrameworkState,
  analysis: ArchAnalysis,
  position: number,
): readonly Component[] {
  const { components } = previous;
  const clasp =
    findClasp(components, position) ??
    findClasp(components, findPairedMolar(analysis, position) ?? position);
  if (clasp?.source !== 'auto') return components;
  const replacement = replanClasp(analysis, filterComponents(components, 'clasp'), position);
  const previousRests = planClaspRests(previous.analysis, clasp);
  const nextRests = planClaspRests(analysis, replacement);
  const obsoleteRests = differenceBy(
    previousRests,
    planRests(analysis, [replacement]),
    getComponentKey,
  );
  const [removedRests, retainedComponents] = partition(
    replaceComponent(components, clasp, replacement),
    (component) =>
      component.source === 'auto' && obsoleteRests.some((rest) => isSameComponent(rest, component)),
  );
  // A removed rest may be the tooth's only one, so the new clasp then gets all of its rests.
  const addedRests =
    removedRests.length > 0 ? nextRests : differenceBy(nextRests, previousRests, getComponentKey);
  return addedRests.reduce<readonly Component[]>(addComponent, retainedComponents);
}
