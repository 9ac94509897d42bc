import { formatToothList, type Notation } from '../dentition/notation';
import { ARCH_LABELS } from '../dentition/teeth';
import { formatComponentTitle } from '../framework/componentLabels';
import type { Design } from '../framework/design';

/** States what a question's chart shows, for a screen reader, without naming the class or a flaw. */
export function describePracticeChart(
  { dentition: { arch, teeth }, components }: Design,
  notation: Notation,
): string {
  const missingPositions = teeth.filter((tooth) => tooth.missing).map((tooth) => tooth.position);
  return [
    `${ARCH_LABELS[arch]} arch, missing ${formatToothList(arch, missingPositions, notation)}.`,
    ...components.map((component) => `${formatComponentTitle(arch, component, notation)}.`),
  ].join(' ');
}
