import { range } from 'es-toolkit/math';

import { RULE_TABLE } from '../check/ruleTable';
import type { ClaspType } from '../framework/components';
import { KENNEDY_CLASSES, type KennedyClass } from '../kennedy/classifyArch';
import { generateClaspItem } from './claspItem';
import { generateClassItem } from './classItem';
import { FLAW_RULE_IDS } from './flaws';
import type { ClaspItem, ClassItem, PracticeItem, ReviewItem, Verdict } from './items';
import {
  pickElement,
  pickWeighted,
  sampleUntilAccepted,
  shuffleElements,
  type RandomSource,
  type Weighted,
} from './random';
import { generateReviewItem } from './reviewItem';
import type { PracticeTopic } from './topics';

export const ROUND_ITEM_COUNT = 10;

/** The count varies so that the last answers cannot be deduced from the earlier ones. */
const FLAWED_CARD_COUNTS = [4, 5, 6];

const VERDICTS: readonly Verdict[] = ['approve', 'return'];

/** Each weight is the most items of a round to which the clasp can be the answer. */
const CLASP_ANSWER_WEIGHTS: readonly Weighted<ClaspType>[] = [
  { value: 'rpi', weight: 3 },
  { value: 'akers', weight: 3 },
  { value: 'rpa', weight: 2 },
  { value: 'reverseRpa', weight: 2 },
  { value: 'reverseAkers', weight: 2 },
  { value: 'ring', weight: 2 },
  { value: 'embrasure', weight: 1 },
];

/** Each weight is the class's item count in one block of a timed round. */
const CLASS_ANSWER_WEIGHTS: readonly Weighted<KennedyClass>[] = [
  { value: 'I', weight: 3 },
  { value: 'II', weight: 3 },
  { value: 'III', weight: 3 },
  { value: 'IV', weight: 2 },
];

/** Limited by Class IV, which has only 22 distinct patterns. */
const CLASS_BLOCK_COUNT = 7;

/** Returns `weight` copies of each value, in random order. */
function shuffleWeighted<Value>(
  random: RandomSource,
  options: readonly Weighted<Value>[],
): Value[] {
  return shuffleElements(
    random,
    options.flatMap(({ value, weight }) => Array<Value>(weight).fill(value)),
  );
}

function getPatternKey({ design: { dentition } }: PracticeItem): string {
  return `${dentition.arch}:${dentition.teeth.map((tooth) => Number(tooth.missing)).join('')}`;
}

/** Generates one item for each request. No two items have the same arch and missing teeth. */
function generateDistinctItems<Request, Item extends PracticeItem>(
  requests: readonly Request[],
  generateItem: (request: Request, index: number) => Item,
): Item[] {
  const patternKeys = new Set<string>();
  return requests.map((request, index) =>
    sampleUntilAccepted(() => {
      const item = generateItem(request, index);
      const patternKey = getPatternKey(item);
      if (patternKeys.has(patternKey)) return null;
      patternKeys.add(patternKey);
      return item;
    }),
  );
}

export function generateReviewRound(random: RandomSource): ReviewItem[] {
  const flawedCount = pickElement(random, FLAWED_CARD_COUNTS);
  const ruleIds = shuffleElements(random, FLAW_RULE_IDS).slice(0, ROUND_ITEM_COUNT);
  const items = generateDistinctItems(ruleIds, (ruleId, index): ReviewItem => {
    if (index < flawedCount) return generateReviewItem(random, ruleId, 'return');
    // Returning a correct design does not show which of its parts the student misjudged.
    return { ...generateReviewItem(random, ruleId, 'approve'), topic: null };
  });
  return shuffleElements(random, items);
}

export function generateClaspRound(random: RandomSource): ClaspItem[] {
  const answers = shuffleWeighted(random, CLASP_ANSWER_WEIGHTS).slice(0, ROUND_ITEM_COUNT);
  return generateDistinctItems(answers, (answer) => generateClaspItem(random, answer));
}

/**
 * Returns more items than a student can read within the time limit. Each block has the same mix of
 * classes, so that a slow student also sees all four.
 */
export function generateClassRound(random: RandomSource): ClassItem[] {
  const answers = range(CLASS_BLOCK_COUNT).flatMap(() =>
    shuffleWeighted(random, CLASS_ANSWER_WEIGHTS),
  );
  return generateDistinctItems(answers, (answer) => generateClassItem(random, answer));
}

function generateTopicItem(random: RandomSource, topic: PracticeTopic): PracticeItem {
  if (topic === 'classification') {
    return generateClassItem(random, pickElement(random, KENNEDY_CLASSES));
  }
  if (topic === 'retention' && random() < 0.5) {
    return generateClaspItem(random, pickWeighted(random, CLASP_ANSWER_WEIGHTS));
  }
  const ruleIds = FLAW_RULE_IDS.filter((ruleId) => RULE_TABLE[ruleId].topic === topic);
  return generateReviewItem(random, pickElement(random, ruleIds), pickElement(random, VERDICTS));
}

/** Divides a round evenly among `topics`, which must not be empty. Earlier topics get the remainder. */
export function generateTopicRound(
  random: RandomSource,
  topics: readonly PracticeTopic[],
): PracticeItem[] {
  const itemTopics = range(ROUND_ITEM_COUNT).map((index) => topics[index % topics.length]);
  return generateDistinctItems(shuffleElements(random, itemTopics), (topic) =>
    generateTopicItem(random, topic),
  );
}
