import {
  formatToothName,
  formatToothNumber,
  formatUndercutDepth,
  getComponentLabel,
  getTooth,
  listToothComponents,
  UNDERCUT_LABELS,
  type Design,
  type Notation,
  type ToothState,
} from '../../../domain';

/** Example: "Mesiobuccal undercut, 0.25 mm". */
export function formatUndercut({ undercutLocation, undercutDepth }: ToothState): string {
  return undercutLocation === 'none'
    ? 'No undercut recorded'
    : `${UNDERCUT_LABELS[undercutLocation]} undercut, ${formatUndercutDepth(undercutDepth)}`;
}

/** Example: "35, Lower left second premolar, present, Akers, Mesial rest". */
export function formatToothLabel(
  { dentition, components }: Design,
  position: number,
  notation: Notation,
): string {
  const tooth = getTooth(dentition, position);
  return [
    formatToothNumber(dentition.arch, position, notation),
    formatToothName(dentition.arch, position),
    tooth.missing ? 'missing' : 'present',
    ...(tooth.undercutLocation === 'none' ? [] : [formatUndercut(tooth)]),
    ...listToothComponents(components, position).map(getComponentLabel),
  ].join(', ');
}
