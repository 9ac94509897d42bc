import { sumBy } from 'es-toolkit/math';

/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export interface Weighted<Value> {
  readonly value: Value;
  /** Relative frequency; greater than 0. */
  readonly weight: number;
}

/** The rarest request accepts about 1 candidate in 50, so only an unsatisfiable one reaches this. */
const MAX_SAMPLE_ATTEMPTS = 10_000;

/** `elements` must not be empty. */
export function pickElement<Element>(random: RandomSource, elements: readonly Element[]): Element {
  return elements[Math.floor(random() * elements.length)];
}

/** `options` must not be empty. */
export function pickWeighted<Value>(
  random: RandomSource,
  options: readonly Weighted<Value>[],
): Value {
  let remainingWeight = random() * sumBy(options, ({ weight }) => weight);
  for (const { value, weight } of options.slice(0, -1)) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return value;
  }
  return options[options.length - 1].value;
}

/** Returns a Fisher-Yates shuffle of `elements`. */
export function shuffleElements<Element>(
  random: RandomSource,
  elements: readonly Element[],
): Element[] {
  const shuffled = [...elements];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}

/** Rejection sampling: calls `generateCandidate` until it returns a value other than null. */
export function sampleUntilAccepted<Value>(generateCandidate: () => Value | null): Value {
  for (let attemptCount = 0; attemptCount < MAX_SAMPLE_ATTEMPTS; attemptCount++) {
    const candidate = generateCandidate();
    if (candidate !== null) return candidate;
  }
  throw new Error(`generateCandidate returned null in all ${MAX_SAMPLE_ATTEMPTS} attempts`);
}
