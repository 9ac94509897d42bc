import { clamp } from 'es-toolkit/math';

import type { Arch, Point } from '../../../../domain';
import { getLingualPoint, sampleArcLengths } from '../../anatomy/toothRow';
import type { Vertex } from '../../geometry/outlines';
import { sortJunctions, type Junction } from './junctions';

/** Traces the border from the junction that ends at `start` to the one that starts at `end`. */
export type GapTracer = (start: number, end: number) => Vertex[];

/** Between the teeth and the connector, as foreshortened in the occlusal view. */
const GINGIVAL_CLEARANCE_MM: Record<Arch, number> = { maxillary: 4.2, mandibular: 3.3 };

/** Widens a junction towards its base, where lines of equal arc length converge. */
export const BASE_SPREAD_MM = 0.6;

/** A shorter gap is one round notch, because two flares do not fit. */
const MIN_WINDOW_LENGTH_MM = 3.2;
const MIN_EXTENSION_MM = 3;

const RECESS_ONSET_MM = 9;
const RECESS_PER_MM = 0.22;

/** Returns the point `depthMm` beyond the line at which the connector clears the gingiva. */
export function getBorderPoint(arch: Arch, arcLength: number, depthMm = 0): Point {
  return getLingualPoint(arch, arcLength, GINGIVAL_CLEARANCE_MM[arch] + depthMm);
}

/** Leaves the gingiva uncovered. A long window recedes by up to `maxRecessMm` in its middle. */
export function traceWindow(arch: Arch, start: number, end: number, maxRecessMm = 0): Vertex[] {
  if (end - start < MIN_WINDOW_LENGTH_MM) return [getBorderPoint(arch, (start + end) / 2)];
  const recess = clamp((end - start - RECESS_ONSET_MM) * RECESS_PER_MM, 0, maxRecessMm);
  const arcLengths = sampleArcLengths(start + BASE_SPREAD_MM, end - BASE_SPREAD_MM);
  return arcLengths.map((arcLength, index) =>
    getBorderPoint(arch, arcLength, recess * Math.sin((Math.PI * index) / (arcLengths.length - 1))),
  );
}

/** Adds junctions without a crest where `junctions` end well short of `start` or `end`. */
export function extendJunctions(
  junctions: readonly Junction[],
  start: number,
  end: number,
): Junction[] {
  const extensions = [
    ...(junctions.every((junction) => junction.start > start + MIN_EXTENSION_MM) ? [start] : []),
    ...(junctions.every((junction) => junction.end < end - MIN_EXTENSION_MM) ? [end] : []),
  ];
  return sortJunctions([
    ...junctions,
    ...extensions.map((arcLength) => ({ start: arcLength, end: arcLength, crest: [] })),
  ]);
}

/** Traces the edge of the connector that faces the teeth, in ascending arc length. */
export function traceGingivalBorder(junctions: readonly Junction[], traceGap: GapTracer): Vertex[] {
  const border = [...junctions[0].crest];
  junctions.slice(1).forEach(({ start, crest }, previousIndex) => {
    const previousEnd = junctions[previousIndex].end;
    if (previousEnd < start) border.push(...traceGap(previousEnd, start));
    border.push(...crest);
  });
  return border;
}
