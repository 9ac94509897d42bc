import type { Point } from '../../../domain';
import type { Box } from './points';

const DECIMAL_SUFFIXES = Array.from({ length: 100 }, (_, hundredths) =>
  String(hundredths / 100).slice(1),
);

/** Rounds to 0.01. Converting an integer to text is several times faster than a fraction. */
export function formatNumber(value: number): string {
  const hundredths = Math.round(Math.abs(value) * 100);
  const sign = value < 0 && hundredths > 0 ? '-' : '';
  return sign + Math.floor(hundredths / 100) + DECIMAL_SUFFIXES[hundredths % 100];
}

export function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function formatViewBox(box: Box): string {
  return `${formatPoint(box)} ${formatNumber(box.width)} ${formatNumber(box.height)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatCircle({ x, y }: Point, radius: number): string {
  const left = formatPoint({ x: x - radius, y });
  const right = formatPoint({ x: x + radius, y });
  const arc = `A${radius} ${radius} 0 1 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

function getSplineHandle(point: Point, behind: Point, ahead: Point): Point {
  return { x: point.x + (ahead.x - behind.x) / 6, y: point.y + (ahead.y - behind.y) / 6 };
}

/** Formats a Catmull-Rom spline. The first and last of `points` only set the end tangents. */
function formatSplineSegments(points: readonly Point[]): string {
  const segments = points.slice(3).map((next, index) => {
    const [previous, start, end] = points.slice(index);
    const handles = [getSplineHandle(start, previous, end), getSplineHandle(end, next, start)];
    return `C${[...handles, end].map(formatPoint).join(' ')}`;
  });
  return `M${formatPoint(points[1])}${segments.join('')}`;
}

export function formatOpenSpline(points: readonly Point[]): string {
  return formatSplineSegments([points[0], ...points, ...points.slice(-1)]);
}

export function formatClosedSpline(points: readonly Point[]): string {
  return `${formatSplineSegments([...points.slice(-1), ...points, ...points.slice(0, 2)])}Z`;
}
