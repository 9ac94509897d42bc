import { findFulcrumLine, type ArchAnalysis, type Component } from '../../../domain';
import { formatCircle, formatPolyline } from '../geometry/paths';
import type { Shape } from '../shapes';

const PIVOT_RADIUS_MM = 0.55;

export function drawFulcrumLine(analysis: ArchAnalysis, components: readonly Component[]): Shape[] {
  const line = findFulcrumLine(analysis, components);
  if (line === null) return [];
  const [start, end] = line.ends.map(({ point }) => point);
  const dashedLine = {
    path: formatPolyline([start, end]),
    strokeDasharray: '1.8 1.4',
  };
  return [
    // The halo keeps the line legible over metal.
    { ...dashedLine, stroke: 'surface', strokeWidth: 0.8, strokeOpacity: 0.7 },
    { ...dashedLine, stroke: 'fulcrumLine', strokeWidth: 0.5 },
    {
      path: formatCircle(start, PIVOT_RADIUS_MM) + formatCircle(end, PIVOT_RADIUS_MM),
      fill: 'fulcrumLine',
      stroke: 'surface',
      strokeWidth: 0.2,
    },
  ];
}
