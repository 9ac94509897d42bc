import type { Dentition } from '../dentition/dentition';
import { getFacingHalf, getSide, type Side, type ToothHalf } from '../dentition/teeth';
import { classifySpans, type Classification } from './classifyArch';
import { findEdentulousSpans, listRemainingPositions } from './spans';

/** The derived facts that the generator, the check and the chart share. */
export interface ArchAnalysis extends Classification {
  readonly dentition: Dentition;
  /** Present teeth that count in the classification, ascending. */
  readonly remainingPositions: readonly number[];
  /** Teeth that border a span, ascending. */
  readonly abutments: readonly Abutment[];
}

/** `terminal` borders a distal extension, `bounded` only bounded spans, and `auxiliary` no span. */
export type AbutmentRole = 'terminal' | 'bounded' | 'auxiliary';

export const ABUTMENT_ROLE_LABELS: Record<AbutmentRole, string> = {
  terminal: 'Free-end abutment',
  bounded: 'Bounded abutment',
  auxiliary: 'Not beside a space',
};

export interface Abutment {
  readonly position: number;
  readonly role: AbutmentRole;
  /** The halves that touch a span. A lone-standing tooth has both. */
  readonly spanFacingHalves: readonly ToothHalf[];
  /** The half that the clasp table calls "adjacent". */
  readonly adjacentHalf: ToothHalf;
}

function createAbutment({ spans }: Classification, position: number): Abutment {
  const borderedSpans = spans.filter((span) => span.abutmentPositions.includes(position));
  const spanFacingHalves = borderedSpans.map((span) => getFacingHalf(position, span.positions[0]));
  const isTerminal = borderedSpans.some((span) => span.kind === 'distalExtension');
  return {
    position,
    role: isTerminal ? 'terminal' : 'bounded',
    spanFacingHalves,
    adjacentHalf: isTerminal || spanFacingHalves.includes('distal') ? 'distal' : 'mesial',
  };
}

/** A completely edentulous arch yields class `none` with no spans and no remaining teeth. */
export function analyzeArch(dentition: Dentition): ArchAnalysis {
  const classification = classifySpans(findEdentulousSpans(dentition));
  const abutmentPositions = new Set(classification.spans.flatMap((span) => span.abutmentPositions));
  return {
    dentition,
    remainingPositions: listRemainingPositions(dentition),
    abutments: [...abutmentPositions].map((position) => createAbutment(classification, position)),
    // The spread comes last because V8 is slow to add properties after one.
    ...classification,
  };
}

/** Describes any present tooth; one that borders no span is `auxiliary`. */
export function getAbutment(analysis: ArchAnalysis, position: number): Abutment {
  return (
    analysis.abutments.find((abutment) => abutment.position === position) ?? {
      position,
      role: 'auxiliary',
      spanFacingHalves: [],
      adjacentHalf: 'mesial',
    }
  );
}

export function listRemainingOnSide(analysis: ArchAnalysis, side: Side): number[] {
  return analysis.remainingPositions.filter((position) => getSide(position) === side);
}

export function hasDistalExtension({ kennedyClass }: Classification): boolean {
  return kennedyClass === 'I' || kennedyClass === 'II';
}

export function isExtensionSide({ spans }: Classification, side: Side): boolean {
  return spans.some((span) => span.freeEndSide === side);
}
