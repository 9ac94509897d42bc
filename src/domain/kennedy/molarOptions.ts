import { isEqual } from 'es-toolkit/predicate';

import { getTooth, updateTeeth, type Dentition } from '../dentition/dentition';
import { formatToothNumber, type Notation } from '../dentition/notation';
import { getPosition, SIDES } from '../dentition/teeth';
import { getKennedyLabel } from './classifyArch';
import { findEdentulousSpans } from './spans';

export const MOLAR_OPTION_TYPES = ['replacementPlanned', 'usedAsAbutment'] as const;
type MolarOptionType = (typeof MOLAR_OPTION_TYPES)[number];

export const MOLAR_OPTION_LABELS: Record<MolarOptionType, string> = {
  replacementPlanned: 'Replace',
  usedAsAbutment: 'Use as abutment',
};

export interface MolarOption {
  readonly option: MolarOptionType;
  readonly position: number;
  readonly enabled: boolean;
  readonly toothNumber: string;
  /** Examples: "Replace 37" and "Use 38 as abutment". */
  readonly label: string;
  /** The tooth's current status and the effect of toggling the option. */
  readonly description: string;
}

function listSaddles(dentition: Dentition): unknown[] {
  return findEdentulousSpans(dentition).map((span) => [span.kind, span.saddlePositions]);
}

function describeToggle(option: MolarOptionType, enabled: boolean, tooth: string): string {
  if (option === 'replacementPlanned') {
    return enabled
      ? `${tooth} is replaced, so it counts. Leaving it out`
      : `${tooth} is not replaced, so it is ignored. Replacing it`;
  }
  return enabled
    ? `${tooth} is an abutment, so it counts. Leaving it out`
    : `${tooth} is not an abutment, so it is ignored. Using it`;
}

function describeOutcome(dentition: Dentition, toggledDentition: Dentition): string {
  if (findEdentulousSpans(toggledDentition).length === 0) return 'leaves nothing to classify';
  const toggledLabel = getKennedyLabel(toggledDentition);
  return toggledLabel === getKennedyLabel(dentition) ? 'keeps the class' : `gives ${toggledLabel}`;
}

function findMolarOption(
  dentition: Dentition,
  option: MolarOptionType,
  position: number,
  notation: Notation,
): MolarOption | null {
  const enabled = getTooth(dentition, position)[option];
  const toggledDentition = updateTeeth(dentition, [position], { [option]: !enabled });
  if (!enabled && isEqual(listSaddles(dentition), listSaddles(toggledDentition))) return null;
  const tooth = formatToothNumber(dentition.arch, position, notation);
  return {
    option,
    position,
    enabled,
    toothNumber: tooth,
    label: option === 'replacementPlanned' ? `Replace ${tooth}` : `Use ${tooth} as abutment`,
    description: `${describeToggle(option, enabled, tooth)} ${describeOutcome(dentition, toggledDentition)}.`,
  };
}

/** Returns the options that are enabled, or that would change the class or a saddle. */
export function listMolarOptions(dentition: Dentition, notation: Notation): MolarOption[] {
  return MOLAR_OPTION_TYPES.flatMap((option) => {
    const toothType = option === 'replacementPlanned' ? 'secondMolar' : 'thirdMolar';
    return SIDES.flatMap(
      (side) => findMolarOption(dentition, option, getPosition(side, toothType), notation) ?? [],
    );
  });
}
