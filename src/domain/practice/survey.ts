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
import { findClasp } from '../framework/components';
import type { Design } from '../framework/design';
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
    const abutment = getAbutment(analysis, position);
    const hasLongArm = isMolar(position) && abutment.role === 'bounded';
    return {
      ...tooth,
      undercutLocation: pickUndercutZone(random, dentition.arch, abutment),
      undercutDepth: hasLongArm ? pickElement(random, MOLAR_DEPTHS) : 0.25,
    };
  });
  return { ...dentition, teeth };
}

export function clearUnclaspedUndercuts(design: Design): Design {
  const dentition = updateTeeth(
    design.dentition,
    TOOTH_POSITIONS.filter((position) => !findClasp(design.components, position)),
    { undercutLocation: 'none', undercutDepth: 0 },
  );
  return { ...design, dentition };
}
