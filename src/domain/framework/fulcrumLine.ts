import { getArchPoint, getToothFrame, type Point } from '../dentition/archCoordinates';
import { getSide, sortAnteriorFirst, sortPositions, type Arch } from '../dentition/teeth';
import { isExtensionSide, type ArchAnalysis } from '../kennedy/analyzeArch';
import { filterComponents, listComponentPositions, type Component, type Rest } from './components';
import { getRestPoint } from './restSeats';

interface FulcrumEnd {
  readonly position: number;
  readonly point: Point;
}

export interface FulcrumLine {
  /** In ascending position order. */
  readonly ends: readonly [FulcrumEnd, FulcrumEnd];
  /** Unit normal towards the side on which the arch runs between the ends. */
  readonly frontNormal: Point;
}

/** Buccal of every rest, so that the reference point never lies on the line. */
const FRONT_REFERENCE_OFFSET_MM = 5;

/** Class II: the most posterior rest opposite the extension, or else its most posterior abutment. */
function findOpposingPosition(
  analysis: ArchAnalysis,
  components: readonly Component[],
  terminalPosition: number,
): number | undefined {
  const findMostPosteriorTooth = (positions: readonly number[]): number | undefined =>
    sortAnteriorFirst(positions)
      .filter((position) => position !== terminalPosition)
      .filter((position) => !isExtensionSide(analysis, getSide(position)))
      .at(-1);
  return (
    findMostPosteriorTooth(
      filterComponents(components, 'rest').map((rest) => rest.toothPositions[0]),
    ) ??
    findMostPosteriorTooth([
      ...analysis.abutments.map((abutment) => abutment.position),
      ...listComponentPositions(components, 'clasp'),
    ])
  );
}

function createFulcrumEnd(arch: Arch, rests: readonly Rest[], position: number): FulcrumEnd {
  const toothRests = rests.filter((rest) => rest.toothPositions[0] === position);
  const rest = toothRests.find(({ detail }) => detail === 'distal') ?? toothRests.at(0);
  return {
    position,
    point: rest ? getRestPoint(arch, position, rest.detail) : getToothFrame(arch, position).center,
  };
}

/** Returns millimetres in front of the line; negative on the side of the distal extension. */
export function getDistanceInFront({ ends, frontNormal }: FulcrumLine, point: Point): number {
  const origin = ends[0].point;
  return (point.x - origin.x) * frontNormal.x + (point.y - origin.y) * frontNormal.y;
}

function createFulcrumLine(arch: Arch, start: FulcrumEnd, end: FulcrumEnd): FulcrumLine {
  const deltaX = end.point.x - start.point.x;
  const deltaY = end.point.y - start.point.y;
  const length = Math.hypot(deltaX, deltaY);
  const normal = { x: -deltaY / length, y: deltaX / length };
  const line: FulcrumLine = { ends: [start, end], frontNormal: normal };
  const middleArcLength =
    (getToothFrame(arch, start.position).arcLength + getToothFrame(arch, end.position).arcLength) /
    2;
  const frontPoint = getArchPoint(arch, middleArcLength, FRONT_REFERENCE_OFFSET_MM);
  return getDistanceInFront(line, frontPoint) > 0
    ? line
    : { ...line, frontNormal: { x: -normal.x, y: -normal.y } };
}

/** Returns null outside Class I and II, and when only one tooth can carry the line. */
export function findFulcrumLine(
  analysis: ArchAnalysis,
  components: readonly Component[],
): FulcrumLine | null {
  const positions = analysis.abutments
    .filter((abutment) => abutment.role === 'terminal')
    .map((abutment) => abutment.position);
  if (analysis.kennedyClass === 'II') {
    const opposingPosition = findOpposingPosition(analysis, components, positions[0]);
    if (opposingPosition !== undefined) positions.push(opposingPosition);
  }
  if (positions.length < 2) return null;
  const { arch } = analysis.dentition;
  const rests = filterComponents(components, 'rest');
  const [start, end] = sortPositions(positions).map((position) =>
    createFulcrumEnd(arch, rests, position),
  );
  return createFulcrumLine(arch, start, end);
}
