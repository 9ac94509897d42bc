import type { Coordinates } from './coordinates';

export type PosteriorTooth = 'premolar' | 'molar';

export interface ToothProfile {
  /** Closed splines. */
  readonly crown: Coordinates;
  readonly root: Coordinates;
  /** Open splines. */
  readonly grooves: readonly Coordinates[];
}

export const HALF_WIDTHS_MM: Record<PosteriorTooth, number> = { premolar: 3.7, molar: 5.5 };
export const SURVEY_LINE_Y_MM = 3.2;

/** Below the survey line, a crown recedes by 1 mm at this distance, along a power curve. */
const UNIT_UNDERCUT_DISTANCE_MM = 3.9;
const UNDERCUT_CURVE_EXPONENT = 0.62;
const FLANK_SAMPLE_DEPTHS_MM = [0, 0.1, 0.35, 0.75, 1.2];

/** Returns the point of the mesial surface that is undercut by `depthMm`. */
export function getUndercutCoordinate(
  tooth: PosteriorTooth,
  depthMm: number,
): [x: number, y: number] {
  return [
    depthMm - HALF_WIDTHS_MM[tooth],
    SURVEY_LINE_Y_MM + UNIT_UNDERCUT_DISTANCE_MM * depthMm ** UNDERCUT_CURVE_EXPONENT,
  ];
}

/** Traces the mesial surface from the survey line to the neck. */
export function traceMesialFlank(tooth: PosteriorTooth): Coordinates {
  return FLANK_SAMPLE_DEPTHS_MM.map((depthMm) => getUndercutCoordinate(tooth, depthMm));
}

/** Traces the crown below the survey line, from distal to mesial. */
export function traceUndercutBorder(tooth: PosteriorTooth): Coordinates {
  const mesialFlank = traceMesialFlank(tooth);
  const neckX = HALF_WIDTHS_MM[tooth] - 2.1;
  return [
    ...mesialFlank.map(([x, y]) => [-x, y] as const),
    [neckX, 8.35],
    [0, 8.7],
    [-neckX, 8.35],
    ...[...mesialFlank].reverse(),
  ];
}

// prettier-ignore
export const TOOTH_PROFILES = {
  /** Cut through the midline, with the labial surface at -x. */
  sectionedIncisor: {
    crown: [[-2.2, -0.7], [-1.2, -0.3], [-0.2, 2.8], [1.3, 5.4], [2.7, 7], [2.8, 8.6], [0, 8], [-2.5, 9.2], [-3.1, 6.6], [-2.9, 2.6]],
    root: [[-2.6, 7.6], [-2.2, 11], [-1, 16], [0.6, 20.2], [1.9, 21.4], [2.7, 19.6], [3, 15], [2.9, 10.6], [2.6, 7.4]],
    grooves: [],
  },
  incisor: {
    crown: [[-2.6, -0.3], [0, -0.5], [2.5, -0.2], [2.9, 1.6], [2.5, 5], [1.7, 8], [0, 9], [-1.7, 8], [-2.5, 5], [-2.9, 1.4]],
    root: [[-1.8, 7], [-1.7, 11], [-1.2, 17], [0.2, 21.6], [1.3, 17], [1.7, 11], [1.8, 7]],
    grooves: [[[-1.7, 2], [-1.2, 5], [0, 6.3], [1.2, 5], [1.7, 2]]],
  },
  canine: {
    crown: [[-3.2, 1], [-1.8, 0], [-0.4, -0.9], [1.4, 0.2], [3.1, 1.6], [3.5, 3.2], [3, 6], [2.2, 8.3], [0, 9.4], [-2.2, 8.3], [-3.1, 5.6], [-3.5, 2.6]],
    root: [[-2.5, 7], [-2.4, 11], [-1.8, 17], [-0.7, 22.4], [0.6, 24.2], [1.3, 22], [2, 17], [2.4, 11], [2.5, 7]],
    grooves: [[[-0.3, 0.6], [-0.1, 2.6], [0, 4.2]], [[-1.7, 6.8], [0, 5.6], [1.7, 6.8]]],
  },
  premolar: {
    crown: [[-3.4, 2], [-2.4, 1.3], [-1.1, 0.4], [0, 0], [1.2, 0.45], [2.4, 1.3], [3.4, 2], ...traceUndercutBorder('premolar')],
    root: [[-2.5, 7], [-2.3, 10], [-1.8, 15], [-0.8, 19.8], [0.5, 21.8], [1.3, 19.8], [1.9, 15], [2.3, 10], [2.5, 7]],
    grooves: [[[-1.7, 1.3], [-1.6, 2], [-1.4, 2.6]], [[1.7, 1.3], [1.6, 2], [1.4, 2.6]]],
  },
  molar: {
    crown: [[-5.2, 1.8], [-4.2, 0.7], [-3, 0.2], [-1.7, 0.65], [-0.7, 1.2], [0.3, 0.7], [1.5, 0.3], [2.6, 0.8], [3.3, 1.15], [4.2, 0.95], [5.15, 1.8], ...traceUndercutBorder('molar')],
    root: [[-3.6, 7], [-4.2, 10], [-4.6, 14], [-4, 18.5], [-2.5, 21], [-1.8, 19], [-1.4, 14.5], [0, 11.9], [1.4, 14.3], [2.4, 18.3], [3.7, 20.5], [4.7, 18], [4.7, 13.5], [4.2, 10], [3.6, 7]],
    grooves: [[[-0.7, 1.2], [-0.7, 2.4], [-0.5, 3.8]], [[3.3, 1.15], [3.25, 2], [3.05, 2.8]]],
  },
} satisfies Record<string, ToothProfile>;
