import {
  filterComponents,
  getRestPoint,
  getToothPoint,
  type Arch,
  type RestSurface,
} from '../../../domain';
import type { CrownPoint } from '../anatomy/crownTemplates';
import { formatPolyline } from '../geometry/paths';
import { memoizeByArguments } from '../memoizeByArguments';
import type { FrameworkContext } from './context';
import { formatCasting, type FrameworkPart, type PartGeometry } from './parts';

/** A spoon: widest at the marginal ridge, with its apex in the fossa. */
// prettier-ignore
const DISTAL_REST: readonly CrownPoint[] = [
  [1.1, 0.14], [0.98, 0.38], [0.62, 0.3], [0.3, 0.12],
  [0.3, -0.12], [0.62, -0.3], [0.98, -0.38], [1.1, -0.14],
];

/** A chevron that points to the incisal edge. */
// prettier-ignore
const CINGULUM_REST: readonly CrownPoint[] = [
  [0, -0.14], [0.26, -0.32], [0.62, -0.58], [0.42, -0.88],
  [0, -0.68], [-0.42, -0.88], [-0.62, -0.58], [-0.26, -0.32],
];

const REST_TEMPLATES: Record<RestSurface, readonly CrownPoint[]> = {
  mesial: DISTAL_REST.map(([distal, buccal]) => [-distal, buccal]),
  distal: DISTAL_REST,
  cingulum: CINGULUM_REST,
};

const DIAMOND_RADIUS_MM = 0.72;

/** A cingulum rest's seat point is too near its lingual edge to centre the diamond. */
const CINGULUM_DIAMOND_CENTER: CrownPoint = [0, -0.47];

const getRestGeometry = memoizeByArguments(
  (arch: Arch, position: number, surface: RestSurface): PartGeometry => {
    const outline = REST_TEMPLATES[surface].map((point) => getToothPoint(arch, position, ...point));
    return {
      outlines: [outline],
      anchor: getRestPoint(arch, position, surface),
      paths: { rest: formatCasting([outline]) },
    };
  },
);

/** An indirect retainer is a rest that is marked with a diamond. */
const getIndirectRetainerGeometry = memoizeByArguments(
  (arch: Arch, position: number, surface: RestSurface): PartGeometry => {
    const rest = getRestGeometry(arch, position, surface);
    const { x, y } =
      surface === 'cingulum'
        ? getToothPoint(arch, position, ...CINGULUM_DIAMOND_CENTER)
        : rest.anchor;
    const diamond = formatPolyline([
      { x, y: y - DIAMOND_RADIUS_MM },
      { x: x + DIAMOND_RADIUS_MM, y },
      { x, y: y + DIAMOND_RADIUS_MM },
      { x: x - DIAMOND_RADIUS_MM, y },
    ]);
    return { ...rest, paths: { ...rest.paths, indirectRetainerMark: diamond } };
  },
);

export function buildRestParts({ arch, components, seats }: FrameworkContext): FrameworkPart[] {
  const rests = filterComponents(components, 'rest').map((component) => {
    const [position] = component.toothPositions;
    return { component, position, geometry: getRestGeometry(arch, position, component.detail) };
  });
  const indirectRetainers = filterComponents(components, 'indirectRetainer').flatMap((component) =>
    seats
      .filter((seat) => seat.isIndirectRetainer && component.toothPositions.includes(seat.position))
      .map(({ position, surface }) => ({
        component,
        position,
        geometry: getIndirectRetainerGeometry(arch, position, surface),
      })),
  );
  return [...rests, ...indirectRetainers];
}
