import { getTooth, type Dentition } from '../dentition/dentition';
import { formatToothList, type Notation } from '../dentition/notation';
import { getPosition, SIDES, type Arch, type ToothType } from '../dentition/teeth';
import { classifySpans, isAcrossMidline, type Classification } from './classifyArch';
import { assignSpanRoles, formatSpanList } from './explainClassification';
import { findEdentulousSpans, isToothCounted } from './spans';

/** Rule N is at index N - 1. */
export const APPLEGATE_RULES: readonly string[] = [
  'Classify after any planned extractions.',
  'A missing third molar that is not replaced does not count.',
  'A third molar counts when it is used as an abutment.',
  'A missing second molar that is not replaced does not count.',
  'The most posterior space decides the class.',
  'Every other space is a modification.',
  'Count the modification spaces, not the teeth in them.',
  'Class IV has no modifications.',
];

export interface ApplegateStep {
  readonly ruleNumber: number;
  readonly rule: string;
  /** The rule's effect on this dentition; null when it has none. */
  readonly outcome: string | null;
}

const CLASS_PATTERNS = {
  I: 'a free end on both sides',
  II: 'a free end on one side',
  III: 'a space with a tooth at each end',
  IV: 'a single bounded space across the midline',
} as const;

/** Outcomes of rules 2, 3 and 4. */
function listMolarOutcomes(dentition: Dentition, notation: Notation): (string | null)[] {
  const saddlePositions = findEdentulousSpans(dentition).flatMap((span) => span.saddlePositions);
  const describeMolars = (toothType: ToothType, missing: boolean): string | null => {
    const positions = SIDES.map((side) => getPosition(side, toothType)).filter(
      (position) => getTooth(dentition, position).missing === missing,
    );
    const counted = positions.filter((position) => isToothCounted(dentition, position));
    const ignored = positions.filter((position) => !counted.includes(position));
    const covered = ignored.filter((position) => saddlePositions.includes(position));
    const sentences = [
      counted.length > 0 && `Counted: ${formatToothList(dentition.arch, counted, notation)}.`,
      ignored.length > 0 && `Ignored: ${formatToothList(dentition.arch, ignored, notation)}.`,
      covered.length > 0 &&
        `The base still covers the ridge at ${formatToothList(dentition.arch, covered, notation)}.`,
    ];
    return positions.length > 0 ? sentences.filter(Boolean).join(' ') : null;
  };
  return [
    describeMolars('thirdMolar', true),
    describeMolars('thirdMolar', false),
    describeMolars('secondMolar', true),
  ];
}

function describeMidlineRule({ kennedyClass, spans }: Classification): string | null {
  if (kennedyClass === 'IV') return 'The space across the midline is the only one.';
  const hasBoundedMidlineSpan = spans.some(
    (span) => span.kind === 'bounded' && isAcrossMidline(span),
  );
  return hasBoundedMidlineSpan
    ? 'A space crosses the midline, but it is not the only one, so this is not Class IV.'
    : null;
}

/** Outcomes of rules 5 to 8. */
function listSpanOutcomes(
  arch: Arch,
  classification: Classification,
  notation: Notation,
): (string | null)[] {
  const { kennedyClass, modificationCount, spans } = classification;
  if (kennedyClass === 'none') return ['There is no space to classify.', null, null, null];
  const { decidingSpans, modificationSpans } = assignSpanRoles(spans);
  const hasModifications = modificationCount > 0;
  const spaceCount = modificationCount === 1 ? '1 space gives' : `${modificationCount} spaces give`;
  return [
    `${formatSpanList(arch, decidingSpans, notation)}: ${CLASS_PATTERNS[kennedyClass]} is Class ${kennedyClass}.`,
    hasModifications
      ? `Also missing: ${formatSpanList(arch, modificationSpans, notation)}.`
      : 'There is no other space.',
    hasModifications ? `${spaceCount} modification ${modificationCount}.` : null,
    describeMidlineRule(classification),
  ];
}

/** Returns all eight rules, each with its outcome for `dentition`. */
export function listApplegateSteps(dentition: Dentition, notation: Notation): ApplegateStep[] {
  const outcomes = [
    'Mark any tooth that will be extracted as missing.',
    ...listMolarOutcomes(dentition, notation),
    ...listSpanOutcomes(dentition.arch, classifySpans(findEdentulousSpans(dentition)), notation),
  ];
  return APPLEGATE_RULES.map((rule, index) => ({
    ruleNumber: index + 1,
    rule,
    outcome: outcomes[index],
  }));
}
