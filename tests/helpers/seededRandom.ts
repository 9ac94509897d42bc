import { createSeededRandom } from '../../dev/seededRandom';
import type { RandomSource } from '../../src/domain';

// Tests use the preview's generator, so Node can replay a round that the browser generated.
export { createSeededRandom };

const MAX_SEED = 20_000;

/** Returns the lowest seed whose random source satisfies `predicate`. */
export function findSeed(predicate: (random: RandomSource) => boolean): number {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    if (predicate(createSeededRandom(seed))) return seed;
  }
  throw new Error(`predicate is false for every seed in 1..${MAX_SEED}`);
}
