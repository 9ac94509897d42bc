import { err, ok, type Result } from 'neverthrow';

import type { Dentition } from '../dentition/dentition';
import { getPosition, SIDES } from '../dentition/teeth';
import { findEdentulousSpans, listRemainingPositions, type Span } from './spans';

export const KENNEDY_CLASSES = ['I', 'II', 'III', 'IV'] as const;
export type KennedyClass = (typeof KENNEDY_CLASSES)[number];

export interface Classification {
  /** `none` when no tooth is to be replaced. */
  readonly kennedyClass: KennedyClass | 'none';
  readonly modificationCount: number;
  readonly spans: readonly Span[];
}

export interface ClassificationError {
  readonly type: 'completeEdentulism';
}

export const EDENTULISM_LABEL = 'Complete edentulism – not an RPD case';

export function isAcrossMidline(span: Span): boolean {
  return SIDES.every((side) => span.positions.includes(getPosition(side, 'centralIncisor')));
}

export function classifySpans(spans: readonly Span[]): Classification {
  if (spans.length === 0) return { kennedyClass: 'none', modificationCount: 0, spans };
  const extensionCount = spans.filter((span) => span.kind === 'distalExtension').length;
  if (extensionCount === 2) {
    return { kennedyClass: 'I', modificationCount: spans.length - 2, spans };
  }
  if (extensionCount === 1) {
    return { kennedyClass: 'II', modificationCount: spans.length - 1, spans };
  }
  if (spans.length === 1 && isAcrossMidline(spans[0])) {
    return { kennedyClass: 'IV', modificationCount: 0, spans };
  }
  return { kennedyClass: 'III', modificationCount: spans.length - 1, spans };
}

export function classifyArch(dentition: Dentition): Result<Classification, ClassificationError> {
  if (listRemainingPositions(dentition).length === 0) return err({ type: 'completeEdentulism' });
  return ok(classifySpans(findEdentulousSpans(dentition)));
}

/** Examples: "Class I, 0 modifications", "Class II, modification 1" and "Class IV". */
export function formatKennedyLabel({
  kennedyClass,
  modificationCount,
}: Pick<Classification, 'kennedyClass' | 'modificationCount'>): string {
  if (kennedyClass === 'none') return 'Kennedy class: none';
  if (kennedyClass === 'IV') return 'Class IV';
  if (modificationCount === 0) return `Class ${kennedyClass}, 0 modifications`;
  return `Class ${kennedyClass}, modification ${modificationCount}`;
}

/** Returns the label of any dentition, a completely edentulous one included. */
export function getKennedyLabel(dentition: Dentition): string {
  return classifyArch(dentition).match(formatKennedyLabel, () => EDENTULISM_LABEL);
}
