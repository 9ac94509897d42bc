import type { Arch, ToothType } from '../../../domain';

/** Crown coordinates, as `getToothPoint` takes them. */
export type CrownPoint = readonly [distal: number, buccal: number];

/** Catmull-Rom points of a crown's occlusal view. */
export interface CrownTemplate {
  readonly outline: readonly CrownPoint[];
  readonly fissures: readonly (readonly CrownPoint[])[];
}

// prettier-ignore
const INCISOR: CrownTemplate = {
  outline: [
    [-1, 0.3], [-0.86, 0.68], [0, 0.9], [0.82, 0.66], [1, 0.24], [0.66, -0.36],
    [0.3, -0.86], [-0.08, -0.96], [-0.42, -0.76], [-0.74, -0.28],
  ],
  fissures: [
    [[-0.78, 0.3], [0, 0.42], [0.76, 0.28]],
    [[-0.36, -0.4], [-0.04, -0.6], [0.3, -0.44]],
  ],
};

// prettier-ignore
const CANINE: CrownTemplate = {
  outline: [
    [-1, 0.12], [-0.74, 0.68], [-0.08, 0.98], [0.66, 0.7], [1, 0.1], [0.7, -0.48],
    [0.26, -0.92], [-0.2, -0.94], [-0.68, -0.5],
  ],
  fissures: [
    [[-0.74, 0.12], [-0.08, 0.34], [0.74, 0.1]],
    [[-0.08, 0.34], [-0.03, -0.05], [0, -0.42]],
  ],
};

// prettier-ignore
const MAXILLARY_PREMOLAR: CrownTemplate = {
  outline: [
    [-0.99, 0.2], [-0.7, 0.76], [0, 1], [0.7, 0.76], [0.99, 0.2], [0.88, -0.44],
    [0.48, -0.9], [-0.06, -1], [-0.56, -0.86], [-0.9, -0.4],
  ],
  fissures: [
    [[-0.46, 0], [0, -0.05], [0.46, 0]],
    [[-0.64, 0.3], [-0.46, 0], [-0.6, -0.28]],
    [[0.64, 0.3], [0.46, 0], [0.6, -0.28]],
  ],
};

// prettier-ignore
const MAXILLARY_MOLAR: CrownTemplate = {
  outline: [
    [-1, 0.1], [-0.9, 0.72], [-0.46, 1], [0.04, 0.88], [0.5, 0.9], [0.9, 0.58],
    [1, -0.06], [0.9, -0.68], [0.56, -0.95], [0.2, -0.9], [-0.34, -1], [-0.84, -0.68],
  ],
  fissures: [
    [[-0.66, 0.08], [-0.36, 0.02], [-0.06, 0.1]],
    [[-0.06, 0.1], [0, 0.46], [0.04, 0.84]],
    [[-0.06, 0.1], [0.18, 0], [0.36, -0.1]],
    [[0.68, 0.1], [0.46, -0.2], [0.28, -0.52], [0.2, -0.86]],
    [[-0.74, 0.34], [-0.66, 0.08], [-0.74, -0.2]],
  ],
};

// prettier-ignore
const MAXILLARY_THIRD_MOLAR: CrownTemplate = {
  outline: [
    [-1, 0.1], [-0.88, 0.72], [-0.42, 0.99], [0.08, 0.88], [0.54, 0.8], [0.92, 0.42],
    [0.97, -0.14], [0.68, -0.68], [0.16, -0.96], [-0.4, -0.96], [-0.85, -0.6],
  ],
  fissures: [
    [[-0.62, 0.06], [-0.3, 0], [0, 0.08]],
    [[0, 0.08], [0.04, 0.46], [0.08, 0.84]],
    [[0, 0.08], [0.3, -0.1], [0.56, -0.36]],
    [[0.3, -0.1], [0.48, 0], [0.62, 0.18]],
    [[-0.7, 0.32], [-0.62, 0.06], [-0.7, -0.2]],
  ],
};

// prettier-ignore
const MANDIBULAR_FIRST_PREMOLAR: CrownTemplate = {
  outline: [
    [-1, 0.14], [-0.7, 0.74], [0, 1], [0.7, 0.74], [1, 0.1], [0.78, -0.52],
    [0.3, -0.94], [-0.2, -0.94], [-0.7, -0.52],
  ],
  fissures: [
    [[-0.44, -0.14], [0, -0.28], [0.44, -0.14]],
    [[-0.56, 0.22], [-0.44, -0.14], [-0.46, -0.46]],
    [[0.56, 0.22], [0.44, -0.14], [0.5, -0.42]],
  ],
};

// prettier-ignore
const MANDIBULAR_SECOND_PREMOLAR: CrownTemplate = {
  outline: [
    [-1, 0.08], [-0.72, 0.74], [0, 1], [0.72, 0.74], [1, 0.08], [0.86, -0.58],
    [0.36, -0.96], [-0.3, -0.98], [-0.84, -0.62],
  ],
  fissures: [
    [[-0.52, 0.06], [-0.2, -0.04], [0.06, -0.18]],
    [[0.06, -0.18], [0.3, -0.04], [0.54, 0.06]],
    [[0.06, -0.18], [0.1, -0.5], [0.14, -0.8]],
    [[-0.62, 0.3], [-0.52, 0.06], [-0.66, -0.18]],
    [[0.62, 0.3], [0.54, 0.06], [0.68, -0.18]],
  ],
};

// prettier-ignore
const FIVE_CUSP_MOLAR: CrownTemplate = {
  outline: [
    [-1, 0], [-0.92, 0.62], [-0.56, 0.95], [-0.2, 0.9], [0.16, 1], [0.5, 0.82],
    [0.84, 0.64], [1, 0.04], [0.9, -0.62], [0.48, -0.94], [0.02, -0.88], [-0.5, -0.96],
    [-0.9, -0.64],
  ],
  fissures: [
    [[-0.68, 0], [-0.26, 0.1], [0, -0.06], [0.32, 0.08], [0.7, -0.02]],
    [[-0.26, 0.1], [-0.22, 0.5], [-0.2, 0.86]],
    [[0.32, 0.08], [0.44, 0.44], [0.5, 0.78]],
    [[0, -0.06], [0.02, -0.46], [0.02, -0.84]],
    [[-0.76, 0.26], [-0.68, 0], [-0.76, -0.26]],
  ],
};

// prettier-ignore
const FOUR_CUSP_MOLAR: CrownTemplate = {
  outline: [
    [-1, 0], [-0.9, 0.68], [-0.48, 1], [0, 0.9], [0.48, 0.96], [0.88, 0.64],
    [1, 0], [0.88, -0.64], [0.46, -0.94], [0, -0.88], [-0.5, -0.96], [-0.9, -0.64],
  ],
  fissures: [
    [[-0.66, 0], [-0.3, 0.04], [0, -0.02], [0.32, 0.04], [0.66, 0]],
    [[0, 0.86], [-0.03, 0.4], [0, -0.02], [0.03, -0.44], [0, -0.84]],
    [[-0.76, 0.26], [-0.66, 0], [-0.76, -0.26]],
    [[0.75, 0.24], [0.66, 0], [0.75, -0.24]],
  ],
};

export const CROWN_TEMPLATES: Record<Arch, Record<ToothType, CrownTemplate>> = {
  maxillary: {
    centralIncisor: INCISOR,
    lateralIncisor: INCISOR,
    canine: CANINE,
    firstPremolar: MAXILLARY_PREMOLAR,
    secondPremolar: MAXILLARY_PREMOLAR,
    firstMolar: MAXILLARY_MOLAR,
    secondMolar: MAXILLARY_MOLAR,
    thirdMolar: MAXILLARY_THIRD_MOLAR,
  },
  mandibular: {
    centralIncisor: INCISOR,
    lateralIncisor: INCISOR,
    canine: CANINE,
    firstPremolar: MANDIBULAR_FIRST_PREMOLAR,
    secondPremolar: MANDIBULAR_SECOND_PREMOLAR,
    firstMolar: FIVE_CUSP_MOLAR,
    secondMolar: FOUR_CUSP_MOLAR,
    thirdMolar: FOUR_CUSP_MOLAR,
  },
};
