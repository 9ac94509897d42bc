import { clamp } from 'es-toolkit/math';

import type { Arch } from '../../../../domain';
import { sampleArcLengths } from '../../anatomy/toothRow';
import type { Outline } from '../../geometry/outlines';
import {
  BASE_SPREAD_MM,
  extendJunctions,
  getBorderPoint,
  traceGingivalBorder,
  traceWindow,
} from './gingivalBorder';
import type { Junction } from './junctions';

/** Without junctions further back, a band runs from canine to canine. */
const MIN_HALF_LENGTH_MM = 17;
const MAX_TAPER_LENGTH_MM = 16;
const MIN_TAPER_LENGTH_MM = 2;
const TAPER_FRACTION = 0.75;

/** The length over which the inner edge sweeps up to the last junction. */
function getTaperLength({ start, end }: Junction): number {
  return clamp((end - start) * TAPER_FRACTION, MIN_TAPER_LENGTH_MM, MAX_TAPER_LENGTH_MM);
}

/** The sweep crosses the gingival clearance line this far inside the end of the band. */
function getShoulderInset(junction: Junction): number {
  return (getTaperLength(junction) - MIN_TAPER_LENGTH_MM) * 0.4 - BASE_SPREAD_MM;
}

/** A band of even width along the arch: the lingual bar, the lingual plate and the horseshoe. */
export function traceBandOutline(
  arch: Arch,
  junctions: readonly Junction[],
  widthMm: number,
): Outline {
  const allJunctions = extendJunctions(junctions, -MIN_HALF_LENGTH_MM, MIN_HALF_LENGTH_MM);
  const first = allJunctions[0];
  const last = allJunctions[allJunctions.length - 1];
  const innerEdge = sampleArcLengths(
    last.end - getTaperLength(last),
    first.start + getTaperLength(first),
  );
  return [
    getBorderPoint(arch, first.start + getShoulderInset(first)),
    ...traceGingivalBorder(allJunctions, (start, end) => traceWindow(arch, start, end)),
    getBorderPoint(arch, last.end - getShoulderInset(last)),
    ...innerEdge.map((arcLength) => getBorderPoint(arch, arcLength, widthMm)),
  ];
}
