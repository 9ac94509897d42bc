import type { Dentition } from '../dentition/dentition';
import { analyzeArch, type ArchAnalysis } from '../kennedy/analyzeArch';
import type { Span } from '../kennedy/spans';
import { planClasps } from './claspPlan';
import {
  createComponent,
  sortComponents,
  type Component,
  type MajorConnector,
  type Meshwork,
} from './components';
import { findFulcrumLine } from './fulcrumLine';
import { selectIndirectRetainerTeeth } from './indirectRetention';
import { selectMajorConnector } from './majorConnectorSelection';
import { buildMinorConnectors, planAttachments } from './minorConnectors';
import { planRests } from './restPlan';

/** Returns the generated clasps, rests and indirect retainer. Each of their teeth has a rest seat. */
function planToothComponents(analysis: ArchAnalysis): Component[] {
  const clasps = planClasps(analysis);
  const components = [...clasps, ...planRests(analysis, clasps)];
  const positions = selectIndirectRetainerTeeth(analysis, findFulcrumLine(analysis, components));
  if (positions.length === 0) return components;
  return [...components, createComponent('indirectRetainer', positions, 'auxiliaryRest', 'auto')];
}

export function planMajorConnector(analysis: ArchAnalysis): MajorConnector {
  return createComponent(
    'majorConnector',
    [],
    selectMajorConnector(analysis).connectorType,
    'auto',
  );
}

export function planMeshwork(span: Span): Meshwork {
  return createComponent('meshwork', span.saddlePositions, 'lattice', 'auto');
}

/**
 * Returns the present teeth that a lingual plate covers, ascending. The plate ends at the outermost
 * teeth that the generator gives a rest, whichever rests the design has.
 */
export function listPlatedPositions(analysis: ArchAnalysis): number[] {
  const restedPositions = planToothComponents(analysis).flatMap(
    (component) => component.toothPositions,
  );
  const firstPosition = Math.min(...restedPositions);
  const lastPosition = Math.max(...restedPositions);
  return analysis.remainingPositions.filter(
    (position) => position >= firstPosition && position <= lastPosition,
  );
}

/** Returns no components for a dentition without a span, complete edentulism included. */
export function generateFramework(dentition: Dentition): Component[] {
  const analysis = analyzeArch(dentition);
  if (analysis.spans.length === 0) return [];
  const toothComponents = planToothComponents(analysis);
  return sortComponents([
    planMajorConnector(analysis),
    ...buildMinorConnectors(planAttachments(analysis, toothComponents)),
    ...toothComponents,
    ...analysis.spans.map(planMeshwork),
  ]);
}
