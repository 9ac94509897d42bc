export const ARCHES = ['maxillary', 'mandibular'] as const;
export type Arch = (typeof ARCHES)[number];

export const ARCH_LABELS: Record<Arch, string> = {
  maxillary: 'Maxillary',
  mandibular: 'Mandibular',
};

/** The patient's sides. The right side is drawn on the viewer's left. */
export const SIDES = ['right', 'left'] as const;
export type Side = (typeof SIDES)[number];

export const TOOTH_HALVES = ['mesial', 'distal'] as const;
export type ToothHalf = (typeof TOOTH_HALVES)[number];

/** Ordered from the midline, so that `getQuadrantIndex` indexes this array. */
export const TOOTH_TYPES = [
  'centralIncisor',
  'lateralIncisor',
  'canine',
  'firstPremolar',
  'secondPremolar',
  'firstMolar',
  'secondMolar',
  'thirdMolar',
] as const;
export type ToothType = (typeof TOOTH_TYPES)[number];

type ToothGroup = 'incisor' | 'canine' | 'premolar' | 'molar';

const TOOTH_GROUPS: Record<ToothType, ToothGroup> = {
  centralIncisor: 'incisor',
  lateralIncisor: 'incisor',
  canine: 'canine',
  firstPremolar: 'premolar',
  secondPremolar: 'premolar',
  firstMolar: 'molar',
  secondMolar: 'molar',
  thirdMolar: 'molar',
};

const TEETH_PER_SIDE = TOOTH_TYPES.length;
export const TOOTH_COUNT = TEETH_PER_SIDE * 2;

/** Position 1 is the patient's right third molar and position 16 the left third molar. */
export const TOOTH_POSITIONS: readonly number[] = Array.from(
  { length: TOOTH_COUNT },
  (_, index) => index + 1,
);

export function getSide(position: number): Side {
  return position <= TEETH_PER_SIDE ? 'right' : 'left';
}

/** Returns 0 for a central incisor through 7 for a third molar. */
export function getQuadrantIndex(position: number): number {
  if (!Number.isInteger(position) || position < 1 || position > TOOTH_COUNT) {
    throw new RangeError(`position must be in 1..${TOOTH_COUNT}, received ${position}`);
  }
  return getSide(position) === 'right' ? TEETH_PER_SIDE - position : position - TEETH_PER_SIDE - 1;
}

export function getPosition(side: Side, toothType: ToothType): number {
  const quadrantIndex = TOOTH_TYPES.indexOf(toothType);
  return side === 'right' ? TEETH_PER_SIDE - quadrantIndex : TEETH_PER_SIDE + 1 + quadrantIndex;
}

export const THIRD_MOLAR_POSITIONS = SIDES.map((side) => getPosition(side, 'thirdMolar'));

export function getToothType(position: number): ToothType {
  return TOOTH_TYPES[getQuadrantIndex(position)];
}

export function getToothGroup(position: number): ToothGroup {
  return TOOTH_GROUPS[getToothType(position)];
}

export function isIncisor(position: number): boolean {
  return getToothGroup(position) === 'incisor';
}

export function isAnterior(position: number): boolean {
  return isIncisor(position) || getToothGroup(position) === 'canine';
}

export function isMolar(position: number): boolean {
  return getToothGroup(position) === 'molar';
}

export function getOppositeHalf(half: ToothHalf): ToothHalf {
  return half === 'mesial' ? 'distal' : 'mesial';
}

/** Returns the position that touches `half` of the tooth, or null behind a third molar. */
export function findNeighborPosition(position: number, half: ToothHalf): number | null {
  const distalStep = getSide(position) === 'right' ? -1 : 1;
  const neighborPosition = half === 'distal' ? position + distalStep : position - distalStep;
  return neighborPosition >= 1 && neighborPosition <= TOOTH_COUNT ? neighborPosition : null;
}

/** Returns the half of the tooth at `position` that faces `targetPosition` along the arch. */
export function getFacingHalf(position: number, targetPosition: number): ToothHalf {
  const isDistal =
    getSide(position) === 'right' ? targetPosition < position : targetPosition > position;
  return isDistal ? 'distal' : 'mesial';
}

export function sortPositions(positions: readonly number[]): number[] {
  return [...positions].sort((first, second) => first - second);
}

export function sortAnteriorFirst(positions: readonly number[]): number[] {
  return [...positions].sort((first, second) => getQuadrantIndex(first) - getQuadrantIndex(second));
}

/** Splits positions into ascending runs of consecutive values. */
export function groupConsecutivePositions(positions: readonly number[]): number[][] {
  const runs: number[][] = [];
  for (const position of sortPositions(positions)) {
    const currentRun = runs.at(-1);
    if (currentRun?.at(-1) === position - 1) {
      currentRun.push(position);
    } else {
      runs.push([position]);
    }
  }
  return runs;
}
