import { TOOTH_POSITIONS, type Arch } from './teeth';
import type { UndercutDepth, UndercutLocation } from './undercuts';

export interface ToothState {
  readonly position: number;
  readonly missing: boolean;
  readonly undercutLocation: UndercutLocation;
  readonly undercutDepth: UndercutDepth;
  /** Applies to a missing second molar. */
  readonly replacementPlanned: boolean;
  /** Applies to a present third molar. */
  readonly usedAsAbutment: boolean;
}

export const CLINICAL_CONDITIONS = [
  'lingualPlateNeeded',
  'palatalTorus',
  'shallowVestibule',
] as const;
export type ClinicalCondition = (typeof CLINICAL_CONDITIONS)[number];
type ClinicalConditions = Readonly<Record<ClinicalCondition, boolean>>;

interface ClinicalConditionDefinition {
  readonly label: string;
  readonly description: string;
  readonly arches: readonly Arch[];
}

export const CLINICAL_CONDITION_TABLE: Record<ClinicalCondition, ClinicalConditionDefinition> = {
  lingualPlateNeeded: {
    label: 'Lingual plate needed',
    description: 'Floor of mouth under 8 mm, lingual tori or weak incisors.',
    arches: ['mandibular'],
  },
  palatalTorus: {
    label: 'Palatal torus',
    description: 'The major connector must pass around the middle of the palate.',
    arches: ['maxillary'],
  },
  shallowVestibule: {
    label: 'Shallow vestibule or tissue undercut',
    description: 'There is no room for the approach arm of a bar clasp.',
    arches: ['maxillary', 'mandibular'],
  },
};

export interface Dentition {
  readonly arch: Arch;
  /** All 16 teeth in ascending position order. */
  readonly teeth: readonly ToothState[];
  readonly clinicalConditions: ClinicalConditions;
}

export function createTooth(position: number): ToothState {
  return {
    position,
    missing: false,
    undercutLocation: 'none',
    undercutDepth: 0,
    replacementPlanned: false,
    usedAsAbutment: false,
  };
}

export function createDentition(arch: Arch): Dentition {
  return {
    arch,
    teeth: TOOTH_POSITIONS.map(createTooth),
    clinicalConditions: { lingualPlateNeeded: false, palatalTorus: false, shallowVestibule: false },
  };
}

export function createPartialDentition(arch: Arch, missingPositions: readonly number[]): Dentition {
  return updateTeeth(createDentition(arch), missingPositions, { missing: true });
}

export function getTooth(dentition: Dentition, position: number): ToothState {
  return dentition.teeth[position - 1];
}

export function updateTeeth(
  dentition: Dentition,
  positions: readonly number[],
  changes: Partial<Omit<ToothState, 'position'>>,
): Dentition {
  return {
    ...dentition,
    teeth: dentition.teeth.map((tooth) =>
      positions.includes(tooth.position) ? { ...tooth, ...changes } : tooth,
    ),
  };
}

export function setClinicalCondition(
  dentition: Dentition,
  condition: ClinicalCondition,
  enabled: boolean,
): Dentition {
  return {
    ...dentition,
    clinicalConditions: { ...dentition.clinicalConditions, [condition]: enabled },
  };
}

export function listArchConditions(arch: Arch): ClinicalCondition[] {
  return CLINICAL_CONDITIONS.filter((condition) =>
    CLINICAL_CONDITION_TABLE[condition].arches.includes(arch),
  );
}

export function listActiveConditions(dentition: Dentition): ClinicalCondition[] {
  return listArchConditions(dentition.arch).filter(
    (condition) => dentition.clinicalConditions[condition],
  );
}
