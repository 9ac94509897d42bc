import { useMemo } from 'react';

import {
  checkDesign,
  findEdentulousSpans,
  type Design,
  type Finding,
  type Notation,
} from '../../../domain';

/** Returns the findings, most severe first, or null while there is no framework to check. */
export function useFindings(
  { dentition, components }: Design,
  notation: Notation,
): readonly Finding[] | null {
  return useMemo(() => {
    if (components.length === 0 || findEdentulousSpans(dentition).length === 0) return null;
    return checkDesign(dentition, components, notation).unwrapOr(null);
  }, [dentition, components, notation]);
}
