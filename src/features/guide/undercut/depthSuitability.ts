import { partition } from 'es-toolkit/array';

import {
  CLASP_TYPES,
  collectFindings,
  createComponent,
  getPosition,
  isCastClasp,
  updateTeeth,
  type ClaspType,
  type Finding,
  type GaugeDepth,
  type Notation,
  type RuleId,
} from '../../../domain';
import { LOWER_CLASS_III } from '../examples/baseCases';
import { buildExample } from '../examples/buildExample';
import type { PosteriorTooth } from '../sideView/toothProfiles';

export interface ArmAssessment {
  readonly claspTypes: readonly ClaspType[];
  /** The check's objection to the depth. Undefined when the depth suits these clasps. */
  readonly finding: Finding | undefined;
}

const DEPTH_RULE_IDS: readonly RuleId[] = ['cast-clasp-depth-exceeded', 'wire-undercut-depth'];

/** Undercut gauges are labelled with this rounded ratio: 0.25 mm is the 0.010 in gauge. */
const GAUGE_MM_PER_INCH = 25;

/** Example: "0.020 in". */
export function formatDepthInInches(depth: GaugeDepth): string {
  return `${(depth / GAUGE_MM_PER_INCH).toFixed(3)} in`;
}

export function getAbutmentPosition(tooth: PosteriorTooth): number {
  return getPosition('left', tooth === 'molar' ? 'secondMolar' : 'secondPremolar');
}

/** Runs the depth rules of the check on a bounded abutment, for cast arms and for wrought wire. */
export function assessDepth(
  tooth: PosteriorTooth,
  depth: GaugeDepth,
  notation: Notation,
): Record<'cast' | 'wire', ArmAssessment> {
  const positions = [getAbutmentPosition(tooth)];
  const dentition = updateTeeth(buildExample(LOWER_CLASS_III).dentition, positions, {
    undercutDepth: depth,
  });

  function findViolation(claspType: ClaspType, ruleIds: readonly RuleId[]): Finding | undefined {
    const clasp = createComponent('clasp', positions, claspType, 'manual');
    return collectFindings(dentition, [clasp], notation).find(({ ruleId }) =>
      ruleIds.includes(ruleId),
    );
  }

  /** The depth rules depend only on the material, so the first type represents the group. */
  function assessClaspTypes(claspTypes: readonly ClaspType[]): ArmAssessment {
    return { claspTypes, finding: findViolation(claspTypes[0], DEPTH_RULE_IDS) };
  }

  const applicableTypes = CLASP_TYPES.filter(
    (claspType) => !findViolation(claspType, ['ring-clasp-not-molar']),
  );
  const [castTypes, wireTypes] = partition(applicableTypes, isCastClasp);
  return { cast: assessClaspTypes(castTypes), wire: assessClaspTypes(wireTypes) };
}
