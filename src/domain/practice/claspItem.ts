import { createCheckContext } from '../check/checkContext';
import type { Finding } from '../check/findings';
import { checkClaspTypes } from '../check/rules/claspTypeRules';
import { checkUndercuts } from '../check/rules/undercutRules';
import { getTooth } from '../dentition/dentition';
import { DEFAULT_NOTATION, type Notation } from '../dentition/notation';
import { isMolar } from '../dentition/teeth';
import { CLASP_TABLE, isBarClasp } from '../framework/claspTable';
import { CLASP_TYPES, filterComponents, type Clasp, type ClaspType } from '../framework/components';
import { createManualClasp } from '../framework/placement';
import { planClaspRests } from '../framework/restPlan';
import {
  analyzeArch,
  getAbutment,
  hasDistalExtension,
  type ArchAnalysis,
} from '../kennedy/analyzeArch';
import type { ClaspItem } from './items';
import { pickElement, sampleUntilAccepted, shuffleElements, type RandomSource } from './random';
import { clearUnclaspedUndercuts } from './survey';
import { DISTAL_EXTENSION_CLASSES, generateUncheckedCase, hasErrorOrWarning } from './surveyedCase';

const DISTRACTOR_COUNT = 3;

/** Returns the error that the check reports for `clasp` at `position`, given the rests it needs. */
export function findClaspError(
  analysis: ArchAnalysis,
  clasp: Clasp,
  position: number,
  notation: Notation,
): Finding | undefined {
  const components = [clasp, ...planClaspRests(analysis, clasp)];
  const context = createCheckContext(analysis.dentition, components, notation);
  return [...checkClaspTypes(context), ...checkUndercuts(context)].find(
    ({ severity, component, toothPosition }) =>
      severity === 'error' && component === clasp && toothPosition === position,
  );
}

/** True when some school's use of the name `claspType` fits the tooth, whatever the check says. */
function isDefensible(analysis: ArchAnalysis, position: number, claspType: ClaspType): boolean {
  const { undercutLocation } = getTooth(analysis.dentition, position);
  const { shallowVestibule } = analysis.dentition.clinicalConditions;
  // Without a span, a circumferential arm has no conventional and no reverse direction.
  if (getAbutment(analysis, position).role === 'auxiliary') {
    return !isBarClasp(claspType) && claspType !== 'ring';
  }
  switch (claspType) {
    case 'rpa':
      // The plain name covers the reverse arm.
      return undercutLocation === 'DB';
    case 'reverseRpa':
      // The plain RPA may be the answer here.
      return undercutLocation === 'MB' && shallowVestibule;
    case 'iBar':
    case 'modifiedTBar':
      // Schools aim the tip of a bar at either buccal undercut.
      return (undercutLocation === 'MB' || undercutLocation === 'DB') && !shallowVestibule;
    case 'combination':
      // Many schools put wrought wire on any premolar or canine that a distal extension loads.
      return hasDistalExtension(analysis) && !isMolar(position);
    default:
      return false;
  }
}

/** Returns up to `DISTRACTOR_COUNT` clasp types that are indisputably wrong at `position`. */
function pickDistractors(
  random: RandomSource,
  analysis: ArchAnalysis,
  position: number,
): ClaspType[] {
  const distractors: ClaspType[] = [];
  for (const claspType of shuffleElements(random, CLASP_TYPES)) {
    if (isDefensible(analysis, position, claspType)) continue;
    const clasp = createManualClasp(analysis, position, claspType);
    if (findClaspError(analysis, clasp, position, DEFAULT_NOTATION)) distractors.push(claspType);
    if (distractors.length === DISTRACTOR_COUNT) break;
  }
  return distractors;
}

/** `correctAnswer` must be a type that the generator selects for a surveyed case. */
export function generateClaspItem(random: RandomSource, correctAnswer: ClaspType): ClaspItem {
  const condition = correctAnswer === 'rpa' ? 'shallowVestibule' : undefined;
  return sampleUntilAccepted((): ClaspItem | null => {
    const kennedyClass = CLASP_TABLE[correctAnswer].isStressReleasing
      ? pickElement(random, DISTAL_EXTENSION_CLASSES)
      : undefined;
    const design = generateUncheckedCase(random, { kennedyClass, condition });
    const positions = filterComponents(design.components, 'clasp')
      .filter((clasp) => clasp.detail === correctAnswer)
      .flatMap((clasp) => clasp.toothPositions);
    if (positions.length === 0) return null;
    const position = pickElement(random, positions);
    const distractors = pickDistractors(random, analyzeArch(design.dentition), position);
    if (distractors.length < DISTRACTOR_COUNT || hasErrorOrWarning(design)) return null;
    const options = shuffleElements(random, [correctAnswer, ...distractors]);
    return {
      mode: 'whichClasp',
      topic: 'retention',
      design: clearUnclaspedUndercuts(design),
      correctAnswer,
      position,
      options,
    };
  });
}
