import { getTooth, type Dentition } from '../dentition/dentition';
import {
  getPosition,
  getSide,
  getToothType,
  groupConsecutivePositions,
  sortPositions,
  TOOTH_POSITIONS,
  type Side,
} from '../dentition/teeth';

export interface Span {
  readonly kind: 'distalExtension' | 'bounded';
  /** The side of a distal extension's free end; null for a bounded span. */
  readonly freeEndSide: Side | null;
  /** The replaced teeth, ascending. */
  readonly positions: readonly number[];
  /** `positions`, plus the ridge of an unreplaced second molar at a free end. */
  readonly saddlePositions: readonly number[];
  /** The teeth that border the span, ascending. */
  readonly abutmentPositions: readonly number[];
}

/** Applies Applegate's rules 2 to 4, which exclude some molars from the classification. */
export function isToothCounted(dentition: Dentition, position: number): boolean {
  const tooth = getTooth(dentition, position);
  const toothType = getToothType(position);
  if (toothType === 'thirdMolar') return !tooth.missing && tooth.usedAsAbutment;
  if (toothType !== 'secondMolar' || !tooth.missing || tooth.replacementPlanned) return true;
  const side = getSide(position);
  return (
    getTooth(dentition, getPosition(side, 'firstMolar')).missing &&
    isToothCounted(dentition, getPosition(side, 'thirdMolar'))
  );
}

/** Returns the present teeth that count in the classification, ascending. */
export function listRemainingPositions(dentition: Dentition): number[] {
  return TOOTH_POSITIONS.filter(
    (position) => !getTooth(dentition, position).missing && isToothCounted(dentition, position),
  );
}

function findFreeEndSide(
  positions: readonly number[],
  remainingPositions: readonly number[],
): Side | null {
  if (remainingPositions.every((position) => position > positions[0])) return 'right';
  if (remainingPositions.every((position) => position < positions[0])) return 'left';
  return null;
}

function listSaddlePositions(positions: number[], freeEndSide: Side | null): number[] {
  if (freeEndSide === null) return positions;
  const secondMolar = getPosition(freeEndSide, 'secondMolar');
  return positions.includes(secondMolar) ? positions : sortPositions([...positions, secondMolar]);
}

/** Returns the spans in ascending position order. A completely edentulous arch has none. */
export function findEdentulousSpans(dentition: Dentition): Span[] {
  const remainingPositions = listRemainingPositions(dentition);
  if (remainingPositions.length === 0) return [];
  const replacedPositions = TOOTH_POSITIONS.filter(
    (position) => getTooth(dentition, position).missing && isToothCounted(dentition, position),
  );
  return groupConsecutivePositions(replacedPositions).map((positions) => {
    const freeEndSide = findFreeEndSide(positions, remainingPositions);
    const borderPositions = [positions[0] - 1, positions[0] + positions.length];
    return {
      kind: freeEndSide === null ? 'bounded' : 'distalExtension',
      freeEndSide,
      positions,
      saddlePositions: listSaddlePositions(positions, freeEndSide),
      abutmentPositions: borderPositions.filter((position) =>
        remainingPositions.includes(position),
      ),
    };
  });
}
