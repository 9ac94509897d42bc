import {
  CLASP_TABLE,
  type ClaspDefinition,
  type ClaspType,
  type RelativeHalf,
} from '../../../domain';

export interface Fact {
  readonly label: string;
  readonly value: string;
}

const ARM_LABELS: Record<ClaspDefinition['retentiveArm'], string> = {
  circumferential: 'Cast, encircling',
  bar: 'Cast bar',
  wroughtWire: 'Wrought wire',
};

const HALF_LABELS: Record<RelativeHalf | 'any', string> = {
  mesial: 'Mesial',
  distal: 'Distal',
  spanAdjacent: 'Next to the space',
  spanOpposite: 'Away from the space',
  embrasureAdjacent: 'Beside the embrasure',
  embrasureOpposite: 'Away from the embrasure',
  any: 'Mesial or distal',
};

/** Formats the columns of `CLASP_TABLE` that the check applies. */
export function listClaspFacts(claspType: ClaspType): Fact[] {
  const { retentiveArm, requiredRest, reachedHalf, isBuccalOnly } = CLASP_TABLE[claspType];
  return [
    { label: 'Arm', value: ARM_LABELS[retentiveArm] },
    { label: 'Rest', value: HALF_LABELS[requiredRest] },
    { label: 'Undercut', value: HALF_LABELS[reachedHalf] },
    { label: 'Surface', value: isBuccalOnly ? 'Buccal only' : 'Buccal or lingual' },
  ];
}
