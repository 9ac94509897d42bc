import { groupBy } from 'es-toolkit/array';

import {
  getRestPoint,
  groupConsecutivePositions,
  isSameComponent,
  type Arch,
  type Component,
  type RestSurface,
} from '../../../domain';
import { toneColors, type Tone } from '../../../ui/tokens';
import { formatCrownRing, getCrownPath } from '../anatomy/crowns';
import type { FrameworkPart, PartLayer } from '../framework/parts';
import { formatCircle } from '../geometry/paths';
import { memoizeByArguments } from '../memoizeByArguments';
import { mergePaths, type PathShape } from '../shapes';

export interface ToothHighlight {
  readonly position: number;
  readonly tone: Tone;
}

/** A tooth that accepts the current tool. Without `surface`, the whole crown is the target. */
export interface ChartTarget {
  readonly position: number;
  readonly surface?: RestSurface | 'lingual';
}

const HIGHLIGHT_OUTSET_MM = 1.7;
const SURFACE_TARGET_RADIUS_MM = 1.3;
const SELECTION_LAYERS: readonly PartLayer[] = ['casting', 'wire', 'rest'];

export function createHighlights(positions: readonly number[], tone: Tone): ToothHighlight[] {
  return positions.map((position) => ({ position, tone }));
}

export const drawHighlight = memoizeByArguments(
  (arch: Arch, firstPosition: number, lastPosition: number, tone: Tone): readonly PathShape[] => {
    const path = formatCrownRing(arch, firstPosition, lastPosition, HIGHLIGHT_OUTSET_MM);
    const color = toneColors[tone].foreground;
    return [
      // The halo keeps the ring legible over enamel and metal.
      { path, stroke: 'surface', strokeWidth: 0.95, strokeOpacity: 0.7 },
      { path, fill: color, fillOpacity: 0.08, stroke: color, strokeWidth: 0.55 },
    ];
  },
);

/** Adjacent teeth of one tone share a ring, because separate rings would overlap. */
export function drawHighlights(arch: Arch, highlights: readonly ToothHighlight[]): PathShape[] {
  return Object.values(groupBy(highlights, ({ tone }) => tone)).flatMap((toneGroup) =>
    groupConsecutivePositions(toneGroup.map(({ position }) => position)).flatMap((run) =>
      drawHighlight(arch, run[0], run[run.length - 1], toneGroup[0].tone),
    ),
  );
}

export function drawTargets(arch: Arch, targets: readonly ChartTarget[]): PathShape[] {
  const paths = targets.map(({ position, surface }) => {
    if (surface === undefined) return getCrownPath(arch, position);
    const center = getRestPoint(arch, position, surface === 'lingual' ? 'cingulum' : surface);
    return formatCircle(center, SURFACE_TARGET_RADIUS_MM);
  });
  return mergePaths(paths, {
    fill: 'chartMarker',
    fillOpacity: 0.2,
    stroke: 'chartMarker',
    strokeWidth: 0.4,
  });
}

export function drawSelection(parts: readonly FrameworkPart[], component: Component): PathShape[] {
  const paths = parts
    .filter((part) => isSameComponent(part.component, component))
    .flatMap((part) => SELECTION_LAYERS.map((layer) => part.geometry.paths[layer] ?? ''));
  return mergePaths(paths, {
    fill: 'chartMarker',
    fillOpacity: 0.35,
    stroke: 'chartMarker',
    strokeWidth: 0.48,
  });
}
