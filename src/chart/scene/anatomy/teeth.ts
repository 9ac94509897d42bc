import {
  getToothFrame,
  isToothCounted,
  listComponentPositions,
  TOOTH_POSITIONS,
  type Arch,
  type Component,
  type Dentition,
} from '../../../domain';
import { isInsideBox, type Box } from '../geometry/points';
import { memoizeByArguments } from '../memoizeByArguments';
import { mergePaths, type PathShape } from '../shapes';
import { formatFissures, getCrownPath } from './crowns';

const VISIBLE_APPEARANCES = ['missing', 'ignored', 'present'] as const;
type VisibleAppearance = (typeof VISIBLE_APPEARANCES)[number];

/** A `covered` tooth is missing and lies under meshwork. */
type ToothAppearance = VisibleAppearance | 'covered';

const IGNORED_OPACITY = 0.45;

const CROWN_STYLES: Record<VisibleAppearance, Omit<PathShape, 'path'>> = {
  present: { fill: 'enamelGradient', stroke: 'toothOutline', strokeWidth: 0.28 },
  ignored: {
    fill: 'enamel',
    fillOpacity: IGNORED_OPACITY,
    stroke: 'toothOutline',
    strokeWidth: 0.28,
    strokeOpacity: IGNORED_OPACITY,
  },
  missing: {
    fill: 'acrylicBase',
    fillOpacity: 0.3,
    stroke: 'missingToothOutline',
    strokeWidth: 0.28,
    strokeDasharray: '0.8 0.8',
  },
};

function listAppearances(
  dentition: Dentition,
  components: readonly Component[],
): ToothAppearance[] {
  const coveredPositions = listComponentPositions(components, 'meshwork');
  return dentition.teeth.map(({ position, missing }) => {
    if (!missing) return isToothCounted(dentition, position) ? 'present' : 'ignored';
    return coveredPositions.includes(position) ? 'covered' : 'missing';
  });
}

const getToothShapes = memoizeByArguments(
  (arch: Arch, position: number, appearance: ToothAppearance): readonly PathShape[] => {
    if (appearance === 'covered') return [];
    const crown: PathShape = { path: getCrownPath(arch, position), ...CROWN_STYLES[appearance] };
    if (appearance === 'missing') return [crown];
    const fissures: PathShape = {
      path: formatFissures(arch, position),
      stroke: 'toothOutline',
      strokeWidth: 0.22,
      strokeOpacity: crown.strokeOpacity,
    };
    return [crown, fissures];
  },
);

/** The scalloped cuff of gingiva around the standing teeth. */
export function drawGingivalMargins({ arch, teeth }: Dentition): PathShape[] {
  return mergePaths(
    teeth.map(({ position, missing }) => (missing ? '' : getCrownPath(arch, position))),
    { stroke: 'acrylicBase', strokeWidth: 1.7, strokeOpacity: 0.4 },
  );
}

/** Returns one group of shapes for each tooth. An unchanged tooth yields the same array. */
export function drawTeeth(
  dentition: Dentition,
  components: readonly Component[],
  visibleBox: Box,
): (readonly PathShape[])[] {
  return listAppearances(dentition, components).map((appearance, index) => {
    const position = TOOTH_POSITIONS[index];
    const { center, depth } = getToothFrame(dentition.arch, position);
    return isInsideBox(visibleBox, center, depth)
      ? getToothShapes(dentition.arch, position, appearance)
      : [];
  });
}

/** Returns one flat-coloured path for each appearance, without fissures. */
export function drawThumbnailTeeth(
  dentition: Dentition,
  components: readonly Component[],
): PathShape[][] {
  const appearances = listAppearances(dentition, components);
  return VISIBLE_APPEARANCES.map((appearance) => {
    const positions = TOOTH_POSITIONS.filter((_, index) => appearances[index] === appearance);
    const style = CROWN_STYLES[appearance];
    return mergePaths(
      positions.map((position) => getCrownPath(dentition.arch, position)),
      appearance === 'present' ? { ...style, fill: 'enamel', strokeWidth: 0.5 } : style,
    );
  });
}
