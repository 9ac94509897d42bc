import { uniqBy } from 'es-toolkit/array';

import type { ToothHalf } from '../dentition/teeth';
import { getAbutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import { listRequiredRests } from './claspLayout';
import { createComponent, getComponentKey, type Clasp, type Rest } from './components';
import { getRestSurface } from './restSeats';

/** Returns the rests that a tooth needs for support, whatever its clasp. */
export function planSupportRests(analysis: ArchAnalysis, position: number): Rest[] {
  const { role, spanFacingHalves } = getAbutment(analysis, position);
  const halves: readonly ToothHalf[] = role === 'bounded' ? spanFacingHalves : ['mesial'];
  const surfaces = new Set(halves.map((half) => getRestSurface(position, half)));
  return [...surfaces].map((surface) => createComponent('rest', [position], surface, 'auto'));
}

/** Returns every rest that the generator gives the teeth of `clasp`. */
export function planClaspRests(analysis: ArchAnalysis, clasp: Clasp): Rest[] {
  const requiredRests = listRequiredRests(analysis, { ...clasp, source: 'auto' });
  const supportRests = clasp.toothPositions
    .filter(
      (position) =>
        requiredRests.length === 0 || getAbutment(analysis, position).role !== 'auxiliary',
    )
    .flatMap((position) => planSupportRests(analysis, position));
  return uniqBy([...supportRests, ...requiredRests], getComponentKey);
}

export function planRests(analysis: ArchAnalysis, clasps: readonly Clasp[]): Rest[] {
  const claspedPositions = clasps.flatMap((clasp) => clasp.toothPositions);
  return [
    ...clasps.flatMap((clasp) => planClaspRests(analysis, clasp)),
    ...analysis.abutments
      .filter(({ position }) => !claspedPositions.includes(position))
      .flatMap(({ position }) => planSupportRests(analysis, position)),
  ];
}
