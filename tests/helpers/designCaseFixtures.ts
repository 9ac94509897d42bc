import { isEqual } from 'es-toolkit/predicate';

import { generateSurveyedCase, type Design } from '../../src/domain';
import { summarizeComponents } from './designBuilders';
import { findSeed } from './seededRandom';

function isExpectedCase(design: Design): boolean {
  return (
    isEqual(summarizeComponents(design, 'clasp'), ['rpa 44', 'rpa 35']) &&
    summarizeComponents(design, 'meshwork').length === 2
  );
}

/** Its first random case is mandibular Class I, missing 45–47 and 36–37, with a shallow vestibule. */
export const DESIGN_CASE_SEED = findSeed((random) => isExpectedCase(generateSurveyedCase(random)));

/** The radio options to select in order, and then the teeth to tap. */
export interface Placement {
  readonly options: readonly string[];
  readonly fdiNumbers: readonly number[];
}

const RESTS: Placement = { options: ['Rest'], fdiNumbers: [44, 35] };
export const MESHWORK: Placement = { options: ['Meshwork'], fdiNumbers: [46, 36] };

export const MODEL_PLACEMENTS: readonly Placement[] = [
  RESTS,
  { options: ['Clasp', 'RPA'], fdiNumbers: [44, 35] },
  { options: ['Indirect retainer'], fdiNumbers: [43, 33] },
  { options: ['Major connector', 'Lingual bar'], fdiNumbers: [] },
  MESHWORK,
];

/** Has a bar clasp despite the vestibule, and an indirect retainer on one side only. */
export const FLAWED_PLACEMENTS: readonly Placement[] = [
  RESTS,
  { options: ['Indirect retainer'], fdiNumbers: [33] },
  { options: ['Major connector', 'Lingual bar'], fdiNumbers: [] },
  MESHWORK,
  { options: ['Clasp', 'RPA'], fdiNumbers: [44] },
  { options: ['RPI'], fdiNumbers: [35] },
];
