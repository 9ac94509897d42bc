import type { Dentition } from '../dentition/dentition';
import { formatList, formatToothRange, type Notation } from '../dentition/notation';
import { getQuadrantIndex, isIncisor, type Arch } from '../dentition/teeth';
import { classifyArch, type Classification } from './classifyArch';
import type { Span } from './spans';

interface SpanRoles {
  readonly decidingSpans: readonly Span[];
  readonly modificationSpans: readonly Span[];
}

function getPosteriorIndex(span: Span): number {
  return Math.max(...span.positions.map(getQuadrantIndex));
}

/** Separates the most posterior spans, which decide the class, from the modifications. */
export function assignSpanRoles(spans: readonly Span[]): SpanRoles {
  const extensions = spans.filter((span) => span.kind === 'distalExtension');
  const posteriorFirst = [...spans].sort(
    (first, second) => getPosteriorIndex(second) - getPosteriorIndex(first),
  );
  const decidingSpans = extensions.length > 0 ? extensions : posteriorFirst.slice(0, 1);
  return {
    decidingSpans,
    modificationSpans: spans.filter((span) => !decidingSpans.includes(span)),
  };
}

export function formatSpanList(arch: Arch, spans: readonly Span[], notation: Notation): string {
  return formatList(spans.map((span) => formatToothRange(arch, span.saddlePositions, notation)));
}

function describeModifications(arch: Arch, spans: readonly Span[], notation: Notation): string {
  const ranges = formatSpanList(arch, spans, notation);
  if (spans.length === 0) return 'There is no other space.';
  if (spans.length === 1) return `The space at ${ranges} is the modification.`;
  return `The ${spans.length} other spaces are the modifications.`;
}

function describeClass(
  dentition: Dentition,
  { kennedyClass, spans }: Classification,
  notation: Notation,
): string {
  const { decidingSpans, modificationSpans } = assignSpanRoles(spans);
  const ranges = formatSpanList(dentition.arch, decidingSpans, notation);
  const modifications = describeModifications(dentition.arch, modificationSpans, notation);
  switch (kennedyClass) {
    case 'none':
      return dentition.teeth.some((tooth) => tooth.missing)
        ? 'Molars that are not replaced do not count, so there is no space to classify.'
        : 'No teeth are missing yet. Mark the missing teeth to see the class.';
    case 'I':
      return `The free-end spaces at ${ranges} decide the class. ${modifications}`;
    case 'II':
      return `The free-end space at ${ranges} decides the class. ${modifications}`;
    case 'III':
      return spans.length === 1 && spans[0].positions.some(isIncisor)
        ? `The only space, at ${ranges}, is bounded. Unlike Class IV, it does not cross the midline.`
        : `The bounded space at ${ranges} decides the class. ${modifications}`;
    case 'IV':
      return `The only space, at ${ranges}, crosses the midline. Class IV has no modifications.`;
  }
}

/** Returns the short reason for the Kennedy label, in one or two sentences. */
export function explainClassification(dentition: Dentition, notation: Notation): string {
  return classifyArch(dentition).match(
    (classification) => describeClass(dentition, classification, notation),
    () =>
      dentition.teeth.every((tooth) => tooth.missing)
        ? 'No tooth is left to hold a framework. This arch needs a complete denture.'
        : 'A third molar counts only as an abutment. Without one, this arch needs a complete denture.',
  );
}
