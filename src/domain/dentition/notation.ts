import {
  getPosition,
  getQuadrantIndex,
  getSide,
  getToothType,
  TOOTH_TYPES,
  type Arch,
  type Side,
  type ToothType,
} from './teeth';

export const NOTATIONS = ['FDI', 'Universal', 'Palmer'] as const;
export type Notation = (typeof NOTATIONS)[number];
export const DEFAULT_NOTATION: Notation = 'FDI';

const FDI_QUADRANTS: Record<Arch, Record<Side, number>> = {
  maxillary: { right: 1, left: 2 },
  mandibular: { right: 4, left: 3 },
};

const PALMER_QUADRANTS: Record<Arch, Record<Side, string>> = {
  maxillary: { right: 'UR', left: 'UL' },
  mandibular: { right: 'LR', left: 'LL' },
};

const TOOTH_TYPE_NAMES: Record<ToothType, string> = {
  centralIncisor: 'central incisor',
  lateralIncisor: 'lateral incisor',
  canine: 'canine',
  firstPremolar: 'first premolar',
  secondPremolar: 'second premolar',
  firstMolar: 'first molar',
  secondMolar: 'second molar',
  thirdMolar: 'third molar',
};

/** Examples for the lower right first molar: "46", "30" and "LR6". */
export function formatToothNumber(arch: Arch, position: number, notation: Notation): string {
  const quadrantNumber = getQuadrantIndex(position) + 1;
  switch (notation) {
    case 'FDI':
      return `${FDI_QUADRANTS[arch][getSide(position)]}${quadrantNumber}`;
    case 'Universal':
      return String(arch === 'maxillary' ? position : 33 - position);
    case 'Palmer':
      return `${PALMER_QUADRANTS[arch][getSide(position)]}${quadrantNumber}`;
  }
}

function getFdiQuadrant(fdiNumber: number): number {
  return Math.floor(fdiNumber / 10);
}

export function getFdiArch(fdiNumber: number): Arch {
  const isMaxillary = Object.values(FDI_QUADRANTS.maxillary).includes(getFdiQuadrant(fdiNumber));
  return isMaxillary ? 'maxillary' : 'mandibular';
}

/** Returns the position of the tooth within its arch. */
export function parseFdiNumber(fdiNumber: number): number {
  const isRight = getFdiQuadrant(fdiNumber) === FDI_QUADRANTS[getFdiArch(fdiNumber)].right;
  return getPosition(isRight ? 'right' : 'left', TOOTH_TYPES[(fdiNumber % 10) - 1]);
}

/** Example: "a, b and c". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Example: "45, 43 and 33". */
export function formatToothList(
  arch: Arch,
  positions: readonly number[],
  notation: Notation,
): string {
  return formatList(positions.map((position) => formatToothNumber(arch, position, notation)));
}

/** Formats consecutive positions, lower tooth number first. Examples: "15–16" and "25". */
export function formatToothRange(
  arch: Arch,
  positions: readonly number[],
  notation: Notation,
): string {
  const first = formatToothNumber(arch, Math.min(...positions), notation);
  const last = formatToothNumber(arch, Math.max(...positions), notation);
  if (first === last) return first;
  const isDescending =
    notation === 'Palmer'
      ? positions.every((position) => getSide(position) === 'right')
      : Number(first) > Number(last);
  return isDescending ? `${last}–${first}` : `${first}–${last}`;
}

/** Example: "Lower right second molar". */
export function formatToothName(arch: Arch, position: number): string {
  const archName = arch === 'maxillary' ? 'Upper' : 'Lower';
  return `${archName} ${getSide(position)} ${TOOTH_TYPE_NAMES[getToothType(position)]}`;
}

/** The tooth formatters, bound to one arch and notation. */
export interface ToothFormatter {
  readonly formatTooth: (position: number) => string;
  readonly formatTeeth: (positions: readonly number[]) => string;
  readonly formatRange: (positions: readonly number[]) => string;
}

export function createToothFormatter(arch: Arch, notation: Notation): ToothFormatter {
  return {
    formatTooth: (position) => formatToothNumber(arch, position, notation),
    formatTeeth: (positions) => formatToothList(arch, positions, notation),
    formatRange: (positions) => formatToothRange(arch, positions, notation),
  };
}
