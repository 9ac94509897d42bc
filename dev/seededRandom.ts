import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import type { RandomSource } from '../src/domain';

const UINT32_COUNT = 2 ** 32;

/** Returns a source that yields the same sequence for the same `seed`, in Node and in a browser. */
export function createSeededRandom(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs of consecutive seeds are almost equal.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, UINT32_COUNT - 1, generator) / UINT32_COUNT;
}
