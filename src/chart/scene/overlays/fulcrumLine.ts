import { findFulcrumLine, type ArchAnalysis, type Component } from '../../../domain';
import { formatCircle, formatPolyline } from '../geometry/paths';
import { movePoint } from '../geometry/points';
import type { Shape } from '../shapes';

const OVERHANG_MM = 6;
const PIVOT_RADIUS_MM = 0.7;

export function drawFulcrumLine(analysis: ArchAnalysis, components: readonly Component[]): Shape[] {
  const line = findFulcrumLine(analysis, components);
  if (line === null) return [];
  const [start, end] = line.ends.map(({ point }) => point);
  const dashedLine = {
    path: formatPolyline([
      movePoint(start, end, -OVERHANG_MM),
      movePoint(end, start, -OVERHANG_MM),
    ]),
    strokeDasharray: '1.8 1.4',
  };
  return [
    // The halo keeps the line legible over metal.
    { ...dashedLine, stroke: 'surface', strokeWidth: 0.95, strokeOpacity: 0.8 },
    { ...dashedLine, stroke: 'fulcrumLine', strokeWidth: 0.55 },
    {
      path: formatCircle(start, PIVOT_RADIUS_MM) + formatCircle(end, PIVOT_RADIUS_MM),
      fill: 'fulcrumLine',
      stroke: 'surface',
      strokeWidth: 0.28,
    },
  ];
}
