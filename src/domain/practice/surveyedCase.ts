import { collectFindings } from '../check/checkDesign';
import {
  CLINICAL_CONDITION_TABLE,
  listActiveConditions,
  listArchConditions,
  setClinicalCondition,
  type ClinicalCondition,
  type Dentition,
} from '../dentition/dentition';
import { DEFAULT_NOTATION } from '../dentition/notation';
import { ARCHES, getToothType, isIncisor, type Arch } from '../dentition/teeth';
import { generateDesign } from '../framework/applyEdit';
import type { Design } from '../framework/design';
import { listRestSeats } from '../framework/restSeats';
import { analyzeArch, type ArchAnalysis } from '../kennedy/analyzeArch';
import type { KennedyClass } from '../kennedy/classifyArch';
import {
  pickElement,
  pickWeighted,
  sampleUntilAccepted,
  type RandomSource,
  type Weighted,
} from './random';
import { surveyDentition } from './survey';
import { generateToothLossPattern } from './toothLossPatterns';

const CLASS_WEIGHTS: readonly Weighted<KennedyClass>[] = [
  { value: 'I', weight: 3 },
  { value: 'II', weight: 3 },
  { value: 'III', weight: 3 },
  { value: 'IV', weight: 1 },
];

export const DISTAL_EXTENSION_CLASSES: readonly KennedyClass[] = ['I', 'II'];

const MODIFICATION_COUNTS = [0, 1, 2];
const CONDITION_PROBABILITY = 0.25;

/** A patient who has lost fewer teeth would be offered a bridge or an implant. */
const MIN_REPLACED_TOOTH_COUNT = 2;

/** Each states what the examination found. A condition's own label would name the answer. */
const CLINICAL_NOTES: Record<ClinicalCondition, string> = {
  lingualPlateNeeded: 'Floor of mouth 5 mm deep',
  palatalTorus: 'Torus in the mid-palate',
  shallowVestibule: 'Shallow buccal vestibule',
};

interface CaseRequest {
  /** Random when absent. */
  readonly kennedyClass?: KennedyClass;
  /** When absent, the case has a random condition or none. */
  readonly condition?: ClinicalCondition;
}

/** Describes the clinical conditions of a practice case without naming the component they call for. */
export function listClinicalNotes(dentition: Dentition): string[] {
  return listActiveConditions(dentition).map((condition) => CLINICAL_NOTES[condition]);
}

function isWeakIncisor(arch: Arch, position: number): boolean {
  return arch === 'mandibular' ? isIncisor(position) : getToothType(position) === 'lateralIncisor';
}

/** Schools disagree about loading a lone-standing abutment, so practice cases have none. */
function isTeachingPattern({ spans, abutments }: ArchAnalysis): boolean {
  return (
    spans.flatMap((span) => span.positions).length >= MIN_REPLACED_TOOTH_COUNT &&
    abutments.every(({ spanFacingHalves }) => spanFacingHalves.length === 1)
  );
}

function hasRestOnWeakIncisor({ dentition, components }: Design): boolean {
  return listRestSeats(components).some(({ position }) => isWeakIncisor(dentition.arch, position));
}

export function hasErrorOrWarning({ dentition, components }: Design): boolean {
  return collectFindings(dentition, components, DEFAULT_NOTATION).some(
    ({ severity }) => severity !== 'tip',
  );
}

function pickCondition(random: RandomSource, arch: Arch): ClinicalCondition | null {
  return random() < CONDITION_PROBABILITY ? pickElement(random, listArchConditions(arch)) : null;
}

/** Leaves the check, which is the costly step, to a caller that may reject the case without it. */
export function generateUncheckedCase(random: RandomSource, request: CaseRequest): Design {
  const kennedyClass = request.kennedyClass ?? pickWeighted(random, CLASS_WEIGHTS);
  const arches = request.condition ? CLINICAL_CONDITION_TABLE[request.condition].arches : ARCHES;
  const arch = pickElement(random, arches);
  const condition = request.condition ?? pickCondition(random, arch);
  return sampleUntilAccepted(() => {
    const maxModificationCount = pickElement(random, MODIFICATION_COUNTS);
    const pattern = generateToothLossPattern(random, { arch, kennedyClass, maxModificationCount });
    const analysis = analyzeArch(
      condition ? setClinicalCondition(pattern, condition, true) : pattern,
    );
    if (!isTeachingPattern(analysis)) return null;
    const design = generateDesign(surveyDentition(random, analysis));
    return hasRestOnWeakIncisor(design) ? null : design;
  });
}

/**
 * Returns a realistic case with its generated design, which has no error or warning and no rest on
 * a weak incisor. Every canine, premolar and molar has an undercut, whether or not it is clasped.
 */
export function generateSurveyedCase(random: RandomSource, request: CaseRequest = {}): Design {
  return sampleUntilAccepted(() => {
    const design = generateUncheckedCase(random, request);
    return hasErrorOrWarning(design) ? null : design;
  });
}
