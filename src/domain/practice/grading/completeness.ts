import {
  filterComponents,
  listComponentPositions,
  type ComponentType,
} from '../../framework/components';
import { hasRestSeat } from '../../framework/restSeats';
import type { GradingContext } from './gradingContext';

// The check reports nothing about components that are absent from a nearly blank design. These
// predicates keep such a design from earning a stage through the absence of findings.

/** Every design needs each of these types. */
const ESSENTIAL_TYPES: readonly ComponentType[] = ['rest', 'clasp', 'majorConnector', 'meshwork'];

/** True when the design rests on more than half as many teeth as the generated design. */
export function hasMostRests({ components, modelComponents }: GradingContext): boolean {
  return (
    listComponentPositions(components, 'rest').length >
    listComponentPositions(modelComponents, 'rest').length / 2
  );
}

function hasMostClasps({ clasps, modelComponents }: GradingContext): boolean {
  return clasps.length > filterComponents(modelComponents, 'clasp').length / 2;
}

function countAbsentTypes({ components }: GradingContext): number {
  return ESSENTIAL_TYPES.filter((type) => filterComponents(components, type).length === 0).length;
}

/** In a small design, one omitted clasp assembly is half of the rests and clasps, but one mistake. */
export function isNearlyBlank(context: GradingContext): boolean {
  const { analysis, seats } = context;
  const hasEssentials =
    countAbsentTypes(context) === 0 &&
    analysis.abutments.every(({ position }) => hasRestSeat(seats, position));
  return !hasEssentials && !hasMostRests(context) && !hasMostClasps(context);
}

/** One absent component type is a mistake of its own stage; two mean that the design is incomplete. */
export function isUnfinished(context: GradingContext): boolean {
  return countAbsentTypes(context) > 1 || isNearlyBlank(context);
}
