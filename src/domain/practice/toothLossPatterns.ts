import { range } from 'es-toolkit/math';

import { createPartialDentition, updateTeeth, type Dentition } from '../dentition/dentition';
import {
  getPosition,
  getToothType,
  SIDES,
  THIRD_MOLAR_POSITIONS,
  type Arch,
  type Side,
  type ToothType,
} from '../dentition/teeth';
import type { KennedyClass } from '../kennedy/classifyArch';
import { pickElement, pickWeighted, type RandomSource, type Weighted } from './random';

/** The ascending positions of one span, weighted by how usual that span is. */
type SpanOption = Weighted<readonly number[]>;

function createSpanOption(start: number, end: number, weight: number): SpanOption {
  return { value: range(Math.min(start, end), Math.max(start, end) + 1), weight };
}

function createSpansOnEachSide(first: ToothType, last: ToothType, weight: number): SpanOption[] {
  return SIDES.map((side) =>
    createSpanOption(getPosition(side, first), getPosition(side, last), weight),
  );
}

/** Returns the span from `first` on one side to `last` on the other, and its mirror image. */
function createMidlineSpans(first: ToothType, last: ToothType, weight: number): SpanOption[] {
  return [
    createSpanOption(getPosition('right', first), getPosition('left', last), weight),
    createSpanOption(getPosition('left', first), getPosition('right', last), weight),
  ];
}

/** Each includes the first molar, so the class is the same whether or not the second is replaced. */
function listDistalExtensions(side: Side): SpanOption[] {
  const freeEnd = getPosition(side, 'secondMolar');
  return [
    createSpanOption(getPosition(side, 'firstMolar'), freeEnd, 5),
    createSpanOption(getPosition(side, 'secondPremolar'), freeEnd, 4),
    createSpanOption(getPosition(side, 'firstPremolar'), freeEnd, 2),
  ];
}

/** First molars are lost most often and canines least often. */
const POSTERIOR_SPANS = [
  ...createSpansOnEachSide('firstMolar', 'firstMolar', 8),
  ...createSpansOnEachSide('secondPremolar', 'firstMolar', 10),
  ...createSpansOnEachSide('firstPremolar', 'firstMolar', 4),
  ...createSpansOnEachSide('firstPremolar', 'secondPremolar', 5),
  ...createSpansOnEachSide('secondPremolar', 'secondPremolar', 3),
  ...createSpansOnEachSide('firstPremolar', 'firstPremolar', 3),
  ...createSpansOnEachSide('canine', 'firstPremolar', 1),
];

const MIDLINE_SPANS = [
  ...createMidlineSpans('centralIncisor', 'centralIncisor', 2),
  ...createMidlineSpans('centralIncisor', 'lateralIncisor', 2),
  ...createMidlineSpans('lateralIncisor', 'lateralIncisor', 4),
];

/** Trauma can take more teeth than the incisors from an arch that is otherwise intact. */
const CLASS_IV_SPANS = [
  ...MIDLINE_SPANS,
  ...createMidlineSpans('centralIncisor', 'canine', 1),
  ...createMidlineSpans('lateralIncisor', 'canine', 2),
  ...createMidlineSpans('canine', 'canine', 2),
  ...createMidlineSpans('canine', 'firstPremolar', 1),
];

const MODIFICATION_SPANS = [
  ...POSTERIOR_SPANS,
  ...MIDLINE_SPANS,
  ...createSpansOnEachSide('centralIncisor', 'centralIncisor', 1),
  ...createSpansOnEachSide('centralIncisor', 'lateralIncisor', 1),
  ...createSpansOnEachSide('lateralIncisor', 'lateralIncisor', 2),
];

function pickDecidingPositions(
  random: RandomSource,
  kennedyClass: KennedyClass,
): readonly number[] {
  switch (kennedyClass) {
    case 'I':
      return SIDES.flatMap((side) => pickWeighted(random, listDistalExtensions(side)));
    case 'II':
      return pickWeighted(random, listDistalExtensions(pickElement(random, SIDES)));
    case 'III':
      return pickWeighted(random, POSTERIOR_SPANS);
    case 'IV':
      return pickWeighted(random, CLASS_IV_SPANS);
  }
}

/** Returns no positions when every span would merge with one in `missingPositions`. */
function pickModificationPositions(
  random: RandomSource,
  missingPositions: readonly number[],
): readonly number[] {
  const separateSpans = MODIFICATION_SPANS.filter(({ value: span }) =>
    missingPositions.every(
      (position) => position < span[0] - 1 || position > span[0] + span.length,
    ),
  );
  return separateSpans.length > 0 ? pickWeighted(random, separateSpans) : [];
}

interface PatternRequest {
  readonly arch: Arch;
  readonly kennedyClass: KennedyClass;
  /** Reached unless the class is IV or the arch has no room for another span. */
  readonly maxModificationCount: number;
}

/** Returns an unsurveyed dentition without third molars whose spans are usual in patients. */
export function generateToothLossPattern(
  random: RandomSource,
  { arch, kennedyClass, maxModificationCount }: PatternRequest,
): Dentition {
  const missingPositions = [...pickDecidingPositions(random, kennedyClass)];
  const modificationCount = kennedyClass === 'IV' ? 0 : maxModificationCount;
  for (let index = 0; index < modificationCount; index++) {
    missingPositions.push(...pickModificationPositions(random, missingPositions));
  }
  const absentPositions = [...missingPositions, ...THIRD_MOLAR_POSITIONS];
  return updateTeeth(
    createPartialDentition(arch, absentPositions),
    missingPositions.filter((position) => getToothType(position) === 'secondMolar'),
    { replacementPlanned: true },
  );
}
