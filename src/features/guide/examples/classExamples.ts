import type { KennedyClass } from '../../../domain';
import { LOWER_CLASS_I, UPPER_CLASS_IV } from './baseCases';
import type { ExampleDefinition } from './buildExample';

export const CLASS_EXAMPLES: Record<KennedyClass, ExampleDefinition> = {
  I: LOWER_CLASS_I,
  II: { missing: [36, 37], undercuts: { 47: 'DB', 46: 'MB', 35: 'MB' } },
  III: { missing: [25, 26], undercuts: { 17: 'DB', 16: 'MB', 24: 'MB', 27: 'DB' } },
  IV: UPPER_CLASS_IV,
};

export interface ClassExample extends ExampleDefinition {
  /** FDI numbers of the teeth that the caption is about. */
  readonly highlighted?: readonly number[];
  /** Follows the rule's outcome in the caption. */
  readonly remark?: string;
}

export const MODIFICATION_EXAMPLE: ClassExample = { missing: [15, 26, 27], highlighted: [15] };

/** In the order of `APPLEGATE_RULES`. */
export const APPLEGATE_EXAMPLES: readonly ClassExample[] = [
  {
    missing: [35, 36, 37],
    highlighted: [37],
    remark: 'Losing the ringed molar turns this arch from Class III into Class II.',
  },
  { missing: [46], highlighted: [48, 38] },
  {
    missing: [36, 37],
    usedAsAbutments: [38],
    highlighted: [38],
    remark: 'It closes a space that would otherwise be a free end.',
  },
  { missing: [15, 27], highlighted: [27], remark: 'Replacing it would add a free end.' },
  { missing: [45, 36, 37], highlighted: [36, 37] },
  { missing: [17, 16, 11, 21, 26, 27], highlighted: [11, 21] },
  { missing: [16, 15, 14, 22, 26, 27], highlighted: [16, 15, 14, 22] },
  { missing: [11, 21, 26], highlighted: [11, 21] },
];
