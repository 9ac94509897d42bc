import { convertToViewPoint } from '../../src/chart/scene/viewBoxes';
import { getFdiArch, getToothPoint, type Arch } from '../../src/domain';
import { parseFdiNumber } from './designBuilders';

/** [distal, buccal] crown coordinates. A clasp arm lies on `buccal`. */
const SURFACE_COORDINATES = {
  occlusal: [-0.01, 0.01],
  mesial: [-0.6, 0],
  distal: [0.6, 0],
  cingulum: [0, -0.55],
  lingual: [0, -0.95],
  buccal: [0, 1],
} as const;

export type ToothSurface = keyof typeof SURFACE_COORDINATES;

const ARCH_CENTER_DEPTH_MM = 27;

export const CHART_TEST_ID = 'interactive-chart';

export function getSurfaceViewPoint(
  chartWidth: number,
  fdiNumber: number,
  surface: ToothSurface = 'occlusal',
) {
  const arch = getFdiArch(fdiNumber);
  const [distal, buccal] = SURFACE_COORDINATES[surface];
  const chartPoint = getToothPoint(arch, parseFdiNumber(fdiNumber), distal, buccal);
  return convertToViewPoint(arch, chartPoint, chartWidth);
}

export function getArchCenterViewPoint(chartWidth: number, arch: Arch) {
  const y = arch === 'maxillary' ? ARCH_CENTER_DEPTH_MM : -ARCH_CENTER_DEPTH_MM;
  return convertToViewPoint(arch, { x: 0, y }, chartWidth);
}
