import { clamp } from 'es-toolkit/math';

import type { Arch } from '../../../../domain';
import { sampleArcLengths, type ArcRange } from '../../anatomy/toothRow';
import {
  extendJunctions,
  getBorderPoint,
  traceGingivalBorder,
  traceWindow,
  type ConnectorOutline,
} from './gingivalBorder';
import type { Junction } from './junctions';

/** On a side whose junctions end within `MIN_REACH_MM` of the midline, a band ends at `EXTENSION`. */
const MIN_REACH_MM: Record<Arch, number> = { maxillary: 26, mandibular: 13 };
const EXTENSION: Record<Arch, ArcRange> = {
  maxillary: { start: 39, end: 43 },
  mandibular: { start: 22, end: 24 },
};

const MIN_TAPER_LENGTH_MM = 1;
const MAX_TAPER_LENGTH_MM = 6;
const TAPER_FRACTION = 0.45;

/** The length over which the inner edge sweeps up to the last junction. */
function getTaperLength({ start, end }: Junction): number {
  return clamp((end - start) * TAPER_FRACTION, MIN_TAPER_LENGTH_MM, MAX_TAPER_LENGTH_MM);
}

/** A band of even width along the arch: the lingual bar, the lingual plate and the horseshoe. */
export function traceBand(
  arch: Arch,
  junctions: readonly Junction[],
  widthMm: number,
): ConnectorOutline {
  const allJunctions = extendJunctions(junctions, MIN_REACH_MM[arch], EXTENSION[arch]);
  const first = allJunctions[0];
  const last = allJunctions[allJunctions.length - 1];
  const innerEdge = sampleArcLengths(
    last.end - getTaperLength(last),
    first.start + getTaperLength(first),
  );
  return {
    outline: [
      ...traceGingivalBorder(arch, allJunctions, (previous, next) =>
        traceWindow(arch, previous.end, next.start),
      ),
      ...innerEdge.map((arcLength) => getBorderPoint(arch, arcLength, widthMm)),
    ],
    anchor: getBorderPoint(arch, 0, widthMm / 2),
  };
}
