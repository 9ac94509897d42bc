import { getTooth, type Dentition, type ToothState } from '../dentition/dentition';
import { createToothFormatter, type Notation, type ToothFormatter } from '../dentition/notation';
import {
  filterComponents,
  findMajorConnector,
  type Clasp,
  type Component,
} from '../framework/components';
import { findFulcrumLine, type FulcrumLine } from '../framework/fulcrumLine';
import { listPlatedPositions } from '../framework/generateFramework';
import { listRestSeats, type RestSeat } from '../framework/restSeats';
import { analyzeArch, getAbutment, type Abutment, type ArchAnalysis } from '../kennedy/analyzeArch';

export interface ClaspedTooth extends Abutment {
  readonly clasp: Clasp;
  readonly tooth: ToothState;
}

/** The facts that the rules share, derived once per check. */
export interface CheckContext extends ToothFormatter {
  readonly analysis: ArchAnalysis;
  readonly components: readonly Component[];
  readonly clasps: readonly Clasp[];
  readonly claspedTeeth: readonly ClaspedTooth[];
  readonly seats: readonly RestSeat[];
  readonly fulcrumLine: FulcrumLine | null;
  /** The teeth under a lingual plate; empty for any other major connector. */
  readonly platedPositions: readonly number[];
}

export function createCheckContext(
  dentition: Dentition,
  components: readonly Component[],
  notation: Notation,
): CheckContext {
  const analysis = analyzeArch(dentition);
  const clasps = filterComponents(components, 'clasp');
  const hasLingualPlate = findMajorConnector(components)?.detail === 'lingualPlate';
  return {
    analysis,
    components,
    clasps,
    claspedTeeth: clasps.flatMap((clasp) =>
      clasp.toothPositions.map((position) => ({
        clasp,
        tooth: getTooth(dentition, position),
        ...getAbutment(analysis, position),
      })),
    ),
    seats: listRestSeats(components),
    fulcrumLine: findFulcrumLine(analysis, components),
    platedPositions: hasLingualPlate ? listPlatedPositions(analysis) : [],
    ...createToothFormatter(dentition.arch, notation),
  };
}
