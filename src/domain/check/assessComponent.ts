import { getTooth } from '../dentition/dentition';
import { formatToothList, type Notation } from '../dentition/notation';
import { listRequiredRests } from '../framework/claspLayout';
import { replanClasp } from '../framework/claspPlan';
import { isCoveredBy, replaceComponent } from '../framework/componentEdits';
import {
  CLASP_TYPES,
  createComponent,
  filterComponents,
  findClasp,
  isSameComponent,
  REST_SURFACES,
  type Clasp,
  type Component,
  type Rest,
} from '../framework/components';
import type { Design } from '../framework/design';
import { explainComponent } from '../framework/explainComponent';
import { generateFramework } from '../framework/generateFramework';
import { listArchMajorConnectors } from '../framework/majorConnectorTable';
import { createManualClasp, findPlacementProblem } from '../framework/placement';
import { planClaspRests } from '../framework/restPlan';
import { hasRestSeat, listRestSeats } from '../framework/restSeats';
import { analyzeArch, type ArchAnalysis } from '../kennedy/analyzeArch';
import { collectFindings } from './checkDesign';
import { isRequiredRestFinding } from './findings';

export type Suitability = 'best' | 'acceptable' | 'unsuitable' | 'impossible';

export const SUITABILITY_LABELS: Record<Suitability, string> = {
  best: 'Best choice',
  acceptable: 'Acceptable',
  unsuitable: 'Not suitable',
  impossible: 'Not possible',
};

export interface Assessment {
  readonly component: Component;
  readonly suitability: Suitability;
  /** Why the component suits the case or does not. */
  readonly reason: string;
}

/** Returns what the generator would choose where `component` is, given the design's clasps. */
function listPreferredComponents(
  analysis: ArchAnalysis,
  components: readonly Component[],
  component: Component,
): Component[] {
  const [position] = component.toothPositions;
  if (component.type === 'clasp') {
    const clasp = replanClasp(analysis, filterComponents(components, 'clasp'), position);
    // The Akers clasp on an unsurveyed tooth is a default, not a recommendation.
    const isDefault =
      clasp.detail === 'akers' &&
      getTooth(analysis.dentition, position).undercutLocation === 'none';
    return isDefault ? [] : [clasp];
  }
  const clasp = component.type === 'rest' ? findClasp(components, position) : undefined;
  return clasp ? planClaspRests(analysis, clasp) : generateFramework(analysis.dentition);
}

function describeMissingRests(
  analysis: ArchAnalysis,
  components: readonly Component[],
  clasp: Clasp,
  notation: Notation,
): string[] {
  const seats = listRestSeats(components);
  return listRequiredRests(analysis, clasp)
    .filter((rest) => !hasRestSeat(seats, rest.toothPositions[0], rest.detail))
    .map(({ detail, toothPositions }) => {
      const tooth = formatToothList(analysis.dentition.arch, toothPositions, notation);
      return `It needs a ${detail} rest on ${tooth}.`;
    });
}

/** Judges `component`, which must be one of `design.components`, by the rules of the check. */
export function assessComponent(
  { dentition, components }: Pick<Design, 'dentition' | 'components'>,
  component: Component,
  notation: Notation,
): Assessment {
  const analysis = analyzeArch(dentition);
  const problem = findPlacementProblem(analysis, component, notation);
  if (problem !== null) return { component, suitability: 'impossible', reason: problem };
  const finding = collectFindings(dentition, components, notation).find(
    (candidate) => candidate.component && isSameComponent(candidate.component, component),
  );
  if (finding && finding.severity !== 'tip') {
    return { component, suitability: 'unsuitable', reason: finding.message };
  }
  const isPreferred = listPreferredComponents(analysis, components, component).some((preferred) =>
    isCoveredBy(component, preferred),
  );
  const sentences = [
    explainComponent(dentition, components, component, notation),
    ...(finding ? [finding.message] : []),
    ...(component.type === 'clasp'
      ? describeMissingRests(analysis, components, component, notation)
      : []),
  ];
  return {
    component,
    suitability: isPreferred ? 'best' : 'acceptable',
    reason: sentences.join(' '),
  };
}

/** A moved rest is also unsuitable when the move removes a rest that the clasp requires. */
function assessMovedRest(
  design: Pick<Design, 'dentition' | 'components'>,
  rest: Rest,
  notation: Notation,
): Assessment {
  const assessment = assessComponent(design, rest, notation);
  if (assessment.suitability === 'impossible' || assessment.suitability === 'unsuitable')
    return assessment;
  const finding = collectFindings(design.dentition, design.components, notation)
    .filter(isRequiredRestFinding)
    .find(({ toothPosition }) => toothPosition === rest.toothPositions[0]);
  return finding
    ? { component: rest, suitability: 'unsuitable', reason: finding.message }
    : assessment;
}

/** Returns every clasp type, rest surface or major connector type that can replace `component`. */
export function listVariants(
  analysis: ArchAnalysis,
  component: Component,
  position: number,
): Component[] {
  switch (component.type) {
    case 'clasp':
      return CLASP_TYPES.map((claspType) => createManualClasp(analysis, position, claspType));
    case 'rest':
      return REST_SURFACES.map((surface) => createComponent('rest', [position], surface, 'manual'));
    case 'majorConnector':
      return listArchMajorConnectors(analysis.dentition.arch).map((connectorType) =>
        createComponent('majorConnector', [], connectorType, 'manual'),
      );
    default:
      return [component];
  }
}

/**
 * Assesses every clasp type, rest surface or major connector type in place of `component`, itself
 * included. `position` is the tooth that keeps the clasp when an embrasure clasp is replaced.
 */
export function assessAlternatives(
  { dentition, components }: Pick<Design, 'dentition' | 'components'>,
  component: Component,
  position: number,
  notation: Notation,
): Assessment[] {
  return listVariants(analyzeArch(dentition), component, position).map((variant) => {
    const candidate = variant.detail === component.detail ? component : variant;
    const candidateComponents = replaceComponent(components, component, candidate);
    const design = { dentition, components: candidateComponents };
    return candidate.type === 'rest' && candidate !== component
      ? assessMovedRest(design, candidate, notation)
      : assessComponent(design, candidate, notation);
  });
}
