import { union } from 'es-toolkit/array';

import {
  listComponentPositions,
  sortPositions,
  type ArchAnalysis,
  type Component,
} from '../../../domain';

/** Returns the abutments and clasped teeth, ascending; without a span, every remaining tooth. */
export function listSurveyPositions(
  analysis: ArchAnalysis,
  components: readonly Component[],
): readonly number[] {
  if (analysis.abutments.length === 0) return analysis.remainingPositions;
  return sortPositions(
    union(
      analysis.abutments.map(({ position }) => position),
      listComponentPositions(components, 'clasp'),
    ),
  );
}

/** Returns the nearest other values of the ascending `positions`, wrapping around at both ends. */
export function findAdjacentPositions(
  positions: readonly number[],
  position: number,
): { previous: number | undefined; next: number | undefined } {
  const cycle = [
    ...positions.filter((other) => other > position),
    ...positions.filter((other) => other < position),
  ];
  return { previous: cycle.at(-1), next: cycle.at(0) };
}
