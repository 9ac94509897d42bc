import type { ColorName, Palette } from '../../ui/tokens';

type GradientName = 'enamelGradient' | 'metalGradient';
type Paint = ColorName | GradientName;

/** Lengths are millimetres. Strokes have round caps and joins. */
export interface PathShape {
  readonly path: string;
  readonly fill?: Paint;
  readonly fillOpacity?: number;
  readonly stroke?: ColorName;
  readonly strokeWidth?: number;
  readonly strokeOpacity?: number;
  readonly strokeDasharray?: string;
}

/** `x` is the centre of the text and `y` its baseline. */
export interface TextShape {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly fontSize: number;
  readonly fontWeight: 'regular' | 'semibold' | 'bold';
  readonly fill: ColorName;
}

export type Shape = PathShape | TextShape;

export interface GradientStop {
  readonly offset: number;
  readonly color: ColorName;
}

/** Radial, relative to the bounding box of each crown. */
export const ENAMEL_STOPS: readonly GradientStop[] = [
  { offset: 0.45, color: 'enamel' },
  { offset: 1, color: 'enamelEdge' },
];

/** Linear along `METAL_GRADIENT_AXIS`, in chart coordinates, so that all parts share one sheen. */
export const METAL_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'metalDark' },
  { offset: 0.2, color: 'metalLight' },
  { offset: 0.4, color: 'metalDark' },
  { offset: 0.58, color: 'metalLight' },
  { offset: 0.8, color: 'metalDark' },
  { offset: 1, color: 'metalLight' },
];

export const METAL_GRADIENT_AXIS = { x1: -58, y1: -40, x2: 58, y2: 40 } as const;

export function resolvePaint(paint: Paint | undefined, palette: Palette, idPrefix: string): string {
  if (paint === undefined) return 'none';
  const isGradient = paint === 'enamelGradient' || paint === 'metalGradient';
  return isGradient ? `url(#${idPrefix}${paint})` : palette[paint];
}

/** Draws `paths` as one element, or as none when there are no paths. */
export function mergePaths(paths: readonly string[], style: Omit<PathShape, 'path'>): PathShape[] {
  // Unlike `join`, concatenation lets the engine defer copying the text.
  const path = paths.reduce((merged, next) => merged + next, '');
  return path === '' ? [] : [{ path, ...style }];
}
