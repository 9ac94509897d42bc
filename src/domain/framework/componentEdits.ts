import { differenceBy } from 'es-toolkit/array';

import type { ArchAnalysis } from '../kennedy/analyzeArch';
import { filterComponents, getComponentKey, isSameComponent, type Component } from './components';
import {
  buildMinorConnectors,
  getAttachmentKey,
  listAttachments,
  planAttachments,
  type Attachment,
} from './minorConnectors';

/** A tooth takes several rests and minor connectors, but one component of each other type. */
function isDisplacedBy(existing: Component, added: Component): boolean {
  if (existing.type !== added.type) return false;
  if (added.type === 'rest' || added.type === 'minorConnector') return false;
  return (
    added.type === 'majorConnector' ||
    added.toothPositions.some((position) => existing.toothPositions.includes(position))
  );
}

/** True when `existing` is the same kind of component on at least the teeth of `component`. */
export function isCoveredBy(component: Component, existing: Component): boolean {
  return (
    existing.type === component.type &&
    existing.detail === component.detail &&
    component.toothPositions.every((position) => existing.toothPositions.includes(position))
  );
}

export function addComponent(
  components: readonly Component[],
  component: Component,
): readonly Component[] {
  if (components.some((existing) => isCoveredBy(component, existing))) return components;
  return [...components.filter((existing) => !isDisplacedBy(existing, component)), component];
}

function excludeComponent(components: readonly Component[], component: Component): Component[] {
  return components.filter((existing) => !isSameComponent(existing, component));
}

/** A tooth's only rest is also its indirect retainer, so removing it removes both. */
export function removeComponent(
  components: readonly Component[],
  component: Component,
): readonly Component[] {
  const remaining = excludeComponent(components, component);
  if (component.type !== 'rest' || remaining.length === components.length) return remaining;
  const [position] = component.toothPositions;
  if (filterComponents(remaining, 'rest').some((rest) => rest.toothPositions[0] === position)) {
    return remaining;
  }
  return remaining.flatMap((existing): Component[] => {
    if (existing.type !== 'indirectRetainer') return [existing];
    const toothPositions = existing.toothPositions.filter((other) => other !== position);
    return toothPositions.length > 0 ? [{ ...existing, toothPositions }] : [];
  });
}

export function replaceComponent(
  components: readonly Component[],
  component: Component,
  replacement: Component,
): readonly Component[] {
  if (isSameComponent(component, replacement)) return components;
  return addComponent(excludeComponent(components, component), replacement);
}

export interface FrameworkState {
  readonly analysis: ArchAnalysis;
  readonly components: readonly Component[];
}

function getOwnedAttachmentKey(attachment: Attachment): string {
  const { component } = attachment;
  // An indirect retainer keeps its identity when it loses its other tooth.
  const ownerKey =
    component.type === 'indirectRetainer' ? component.type : getComponentKey(component);
  return `${ownerKey}@${getAttachmentKey(attachment)}`;
}

/**
 * Returns `next.components` with the minor connectors that the change from `previous` calls for, and
 * without those it left unused. A connector that the user deleted or placed alone stays that way.
 */
export function synchronizeMinorConnectors(
  previous: FrameworkState,
  next: FrameworkState,
): Component[] {
  const previousPlan = planAttachments(previous.analysis, previous.components);
  const nextPlan = planAttachments(next.analysis, next.components);
  const unused = differenceBy(previousPlan, nextPlan, getAttachmentKey);
  const added = differenceBy(nextPlan, previousPlan, getOwnedAttachmentKey);
  const kept = differenceBy(listAttachments(next.components), unused, getAttachmentKey);
  return [
    ...next.components.filter((component) => component.type !== 'minorConnector'),
    ...buildMinorConnectors([...kept, ...added]),
  ];
}
