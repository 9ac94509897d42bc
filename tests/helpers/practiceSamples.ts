import { countBy } from 'es-toolkit/array';

import { createSeededRandom } from '../../dev/seededRandom';
import type { PracticeItem, RandomSource } from '../../src/domain';

/** Calls `generate` `count` times on one seeded random source. */
export function generateSamples<Sample>(
  count: number,
  generate: (random: RandomSource) => Sample,
): Sample[] {
  const random = createSeededRandom(1);
  return Array.from({ length: count }, () => generate(random));
}

/** Returns the fraction of `values` that each distinct value accounts for. */
export function listShares(values: readonly (string | number)[]): number[] {
  return Object.values(countBy(values, String)).map((count) => count / values.length);
}

export function hasRepeatedArch(items: readonly PracticeItem[]): boolean {
  const patterns = items.map(({ design: { dentition } }) =>
    [dentition.arch, ...dentition.teeth.map((tooth) => tooth.missing)].join(),
  );
  return new Set(patterns).size < items.length;
}
