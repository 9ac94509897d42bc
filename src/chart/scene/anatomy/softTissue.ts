import { getArchPoint, SIDES, TOOTH_POSITIONS, type Arch, type Point } from '../../../domain';
import { createCorner, createSpindle, formatOutline, type Outline } from '../geometry/outlines';
import { divideRange, evaluateBezier } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import type { PathShape } from '../shapes';
import { getArcRange, getBuccalPoint, getLingualPoint, sampleArcLengths } from './toothRow';

const BUCCAL_GINGIVA_WIDTH_MM = 3.7;
const LINGUAL_GINGIVA_WIDTH_MM: Record<Arch, number> = { maxillary: 1.9, mandibular: 1.5 };
/** The tuberosity or retromolar pad behind the third molar. */
const DISTAL_PAD_LENGTH_MM = 4;
const LINGUAL_MUCOSA_WIDTH_MM = 8.4;

/** Bézier control points, as [x, y], of each ruga on the patient's left. */
// prettier-ignore
const RUGAE = [
  [[1, 10.8], [2.6, 9.2], [4, 10.6], [6, 9.8]],
  [[1.1, 14], [4, 11.6], [6, 14.6], [9.6, 13]],
  [[1.2, 17.4], [5, 15], [7.6, 18.6], [12, 16.8]],
  [[1.8, 20.8], [5.6, 19], [8.6, 22.4], [13.2, 21]],
];

function traceGingiva(arch: Arch): Outline {
  const { start, end } = getArcRange(arch, TOOTH_POSITIONS);
  const arcLengths = [
    start - DISTAL_PAD_LENGTH_MM,
    ...sampleArcLengths(start + 3 * DISTAL_PAD_LENGTH_MM, end - 3 * DISTAL_PAD_LENGTH_MM),
    end + DISTAL_PAD_LENGTH_MM,
  ];
  return [
    ...arcLengths.map((arcLength) => getBuccalPoint(arch, arcLength, BUCCAL_GINGIVA_WIDTH_MM)),
    ...arcLengths.map((arcLength) =>
      getLingualPoint(arch, -arcLength, LINGUAL_GINGIVA_WIDTH_MM[arch]),
    ),
  ];
}

/** The palate, or the lingual slope of the mandible on which a bar lies. */
function traceMucosa(arch: Arch): Outline {
  const { start, end } = getArcRange(arch, TOOTH_POSITIONS);
  const ridge = sampleArcLengths(start, end).map((arcLength) => getArchPoint(arch, arcLength, 0));
  const ridgeEnd = getLingualPoint(arch, end + 2, 0);
  const innerBorder =
    arch === 'maxillary'
      ? [
          { x: ridgeEnd.x / 2, y: ridgeEnd.y - 5 },
          { x: 0, y: ridgeEnd.y - 2.5 },
          { x: -ridgeEnd.x / 2, y: ridgeEnd.y - 5 },
        ]
      : [end - 2, ...sampleArcLengths(end - 20, start + 20), start + 2].map((arcLength) =>
          getLingualPoint(arch, arcLength, LINGUAL_MUCOSA_WIDTH_MM),
        );
  return [
    ...ridge,
    createCorner(ridgeEnd, 0),
    ...innerBorder,
    createCorner({ x: -ridgeEnd.x, y: ridgeEnd.y }, 0),
  ];
}

/** A fold of mucosa that tapers towards both ends. */
function traceFold(controlPoints: readonly Point[], maxWidthMm: number): Outline {
  return createSpindle(
    divideRange(0, 1, 6).map((t) => evaluateBezier(controlPoints, t)),
    maxWidthMm,
  );
}

function drawPalatalFolds(): PathShape {
  const rugae = SIDES.flatMap((side) =>
    RUGAE.map((ruga) =>
      traceFold(
        ruga.map(([x, y]) => ({ x: side === 'left' ? x : -x, y })),
        0.85,
      ),
    ),
  );
  const incisivePapilla = traceFold(
    [
      { x: 0, y: 4.4 },
      { x: 0, y: 8 },
    ],
    2.2,
  );
  const raphe = traceFold(
    [
      { x: 0, y: 9 },
      { x: 0, y: 48 },
    ],
    0.6,
  );
  return {
    path: [...rugae, incisivePapilla, raphe].map(formatOutline).join(''),
    fill: 'acrylicBase',
    fillOpacity: 0.45,
  };
}

export const drawSoftTissue = memoizeByArguments((arch: Arch): readonly PathShape[] => [
  { path: formatOutline(traceMucosa(arch)), fill: 'palate' },
  {
    path: formatOutline(traceGingiva(arch)),
    fill: 'gingiva',
    stroke: 'acrylicBase',
    strokeWidth: 0.22,
    strokeOpacity: 0.55,
  },
  ...(arch === 'maxillary' ? [drawPalatalFolds()] : []),
]);
