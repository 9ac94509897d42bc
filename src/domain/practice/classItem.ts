import { ARCHES } from '../dentition/teeth';
import { createBlankDesign } from '../framework/design';
import { classifySpans, type KennedyClass } from '../kennedy/classifyArch';
import { findEdentulousSpans } from '../kennedy/spans';
import type { ClassItem } from './items';
import { pickElement, pickWeighted, type RandomSource, type Weighted } from './random';
import { generateToothLossPattern } from './toothLossPatterns';

export const MAX_QUIZ_MODIFICATION_COUNT = 4;

const MODIFICATION_COUNT_WEIGHTS: readonly Weighted<number>[] = [
  { value: 0, weight: 6 },
  { value: 1, weight: 7 },
  { value: 2, weight: 4 },
  { value: 3, weight: 2 },
  { value: MAX_QUIZ_MODIFICATION_COUNT, weight: 1 },
];

export function generateClassItem(random: RandomSource, kennedyClass: KennedyClass): ClassItem {
  const dentition = generateToothLossPattern(random, {
    arch: pickElement(random, ARCHES),
    kennedyClass,
    maxModificationCount: pickWeighted(random, MODIFICATION_COUNT_WEIGHTS),
  });
  const { modificationCount } = classifySpans(findEdentulousSpans(dentition));
  return {
    mode: 'nameClass',
    topic: 'classification',
    design: createBlankDesign(dentition),
    correctAnswer: { kennedyClass, modificationCount },
  };
}
