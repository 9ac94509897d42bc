import { updateTeeth, type Dentition, type ToothState } from '../dentition/dentition';
import {
  getOppositeHalf,
  getToothGroup,
  getToothType,
  isIncisor,
  isMolar,
  TOOTH_POSITIONS,
  type Arch,
  type ToothHalf,
} from '../dentition/teeth';
import type { GaugeDepth, UndercutZone } from '../dentition/undercuts';
import { getAbutment, type Abutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import { pickElement, pickWeighted, type RandomSource, type Weighted } from './random';

const BUCCAL_ZONES: Record<ToothHalf, UndercutZone> = { mesial: 'MB', distal: 'DB' };

const TERMINAL_ZONES: readonly Weighted<UndercutZone>[] = [
  { value: 'MB', weight: 3 },
  { value: 'DB', weight: 1 },
];

/** A molar behind a span tilts mesially: to the buccal in the maxilla, to the lingual in the mandible. */
const ISOLATED_MOLAR_ZONES: Record<Arch, readonly Weighted<UndercutZone>[]> = {
  maxillary: [
    { value: 'DB', weight: 2 },
    { value: 'MB', weight: 1 },
  ],
  mandibular: [
    { value: 'DB', weight: 1 },
    { value: 'DL', weight: 1 },
    { value: 'ML', weight: 2 },
  ],
};

/** Only the long arm on a molar is flexible enough for 0.50 mm in cast metal. */
const MOLAR_DEPTHS: readonly GaugeDepth[] = [0.25, 0.5];

function pickUndercutZone(
  random: RandomSource,
  arch: Arch,
  { position, role, adjacentHalf }: Abutment,
): UndercutZone {
  const isSecondMolar = getToothType(position) === 'secondMolar';
  if (role === 'terminal') return pickWeighted(random, TERMINAL_ZONES);
  // These zones face away from the embrasure between the molars, which suits an embrasure clasp.
  if (role === 'auxiliary') return getToothType(position) === 'firstMolar' ? 'MB' : 'DB';
  if (isSecondMolar) return pickWeighted(random, ISOLATED_MOLAR_ZONES[arch]);
  const oppositeZone = BUCCAL_ZONES[getOppositeHalf(adjacentHalf)];
  if (getToothGroup(position) !== 'premolar') return oppositeZone;
  return pickWeighted(random, [
    { value: oppositeZone, weight: 3 },
    { value: BUCCAL_ZONES[adjacentHalf], weight: 1 },
  ]);
}

/** Returns the dentition with a plausible undercut on every canine, premolar and molar. */
export function surveyDentition(random: RandomSource, analysis: ArchAnalysis): Dentition {
  const { dentition } = analysis;
  const teeth = dentition.teeth.map((tooth): ToothState => {
    const { position, missing } = tooth;
    if (missing || isIncisor(position)) return tooth;
    return {
      ...tooth,
      undercutLocation: pickUndercutZone(random, dentition.arch, getAbutment(analysis, position)),
      undercutDepth: isMolar(position) ? pickElement(random, MOLAR_DEPTHS) : 0.25,
    };
  });
  return { ...dentition, teeth };
}

/** Clears the undercut of every tooth outside `positions`. */
export function keepUndercuts(dentition: Dentition, positions: readonly number[]): Dentition {
  return updateTeeth(
    dentition,
    TOOTH_POSITIONS.filter((position) => !positions.includes(position)),
    { undercutLocation: 'none', undercutDepth: 0 },
  );
}
