import { clamp } from 'es-toolkit/math';

import type { Arch, Point } from '../../../../domain';
import { getLingualPoint, sampleArcLengths, type ArcRange } from '../../anatomy/toothRow';
import type { Outline, Vertex } from '../../geometry/outlines';
import type { Junction } from './junctions';

/** Traces the border between two junctions that do not touch. */
type GapTracer = (previous: Junction, next: Junction) => Vertex[];

export interface ConnectorOutline {
  readonly outline: Outline;
  readonly opening?: Outline;
  readonly anchor: Point;
}

/** Between the teeth and the connector, as foreshortened in the occlusal view. */
const GINGIVAL_CLEARANCE_MM: Record<Arch, number> = { maxillary: 3.7, mandibular: 3 };

/** Widens a junction towards its base, where lines of equal arc length converge. */
const BASE_SPREAD_MM = 0.6;

/** A shorter gap is one round notch, because two flares do not fit. */
const MIN_WINDOW_LENGTH_MM = 3.2;
/** The flare at each end of a window takes half of this step. */
const WINDOW_STEP_MM = 10;

const END_INSET_PER_MM = 0.2;
const MAX_END_INSET_MM = 1.4;
const MAX_STRUT_LENGTH_MM = 2.5;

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
  const arcLengths = sampleArcLengths(start + BASE_SPREAD_MM, end - BASE_SPREAD_MM, WINDOW_STEP_MM);
  return arcLengths.map((arcLength, index) =>
    getBorderPoint(arch, arcLength, recess * Math.sin((Math.PI * index) / (arcLengths.length - 1))),
  );
}

/**
 * Returns the arc length at which a free edge of the connector leaves `junction`. The edge flares
 * away from a strut, and leans over a saddle.
 */
export function getFreeEdgeArcLength(junction: Junction, edge: 'start' | 'end'): number {
  const excessLength = Math.max(junction.end - junction.start - MAX_STRUT_LENGTH_MM, 0);
  const inset = Math.min(excessLength * END_INSET_PER_MM - BASE_SPREAD_MM, MAX_END_INSET_MM);
  return edge === 'start' ? junction.start + inset : junction.end - inset;
}

/**
 * Adds a junction without a crest to each side whose junctions end within `minReachMm` of the
 * midline. `extension` is its range on the patient's left.
 */
export function extendJunctions(
  junctions: readonly Junction[],
  minReachMm: number,
  extension: ArcRange,
): Junction[] {
  const right = { start: -extension.end, end: -extension.start, crest: [] };
  const left = { ...extension, crest: [] };
  return [
    ...(junctions.some(({ start }) => start < -minReachMm) ? [] : [right]),
    ...junctions,
    ...(junctions.some(({ end }) => end > minReachMm) ? [] : [left]),
  ];
}

/**
 * Traces the edge of the connector that faces the teeth, in ascending arc length. It starts and
 * ends on the gingival clearance line.
 */
export function traceGingivalBorder(
  arch: Arch,
  junctions: readonly Junction[],
  traceGap: GapTracer,
): Vertex[] {
  // The gap beside a junction of zero length already has a vertex there.
  const traceEnd = (junction: Junction, edge: 'start' | 'end'): Vertex[] =>
    junction.start === junction.end
      ? []
      : [getBorderPoint(arch, getFreeEdgeArcLength(junction, edge))];
  const border = [...traceEnd(junctions[0], 'start'), ...junctions[0].crest];
  junctions.slice(1).forEach((next, previousIndex) => {
    const previous = junctions[previousIndex];
    if (previous.end < next.start) border.push(...traceGap(previous, next));
    border.push(...next.crest);
  });
  return [...border, ...traceEnd(junctions[junctions.length - 1], 'end')];
}
