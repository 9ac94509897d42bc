import { getTooth } from '../dentition/dentition';
import { isMolar } from '../dentition/teeth';
import { getUndercutHalf } from '../dentition/undercuts';
import { getAbutment, type ArchAnalysis } from '../kennedy/analyzeArch';
import type { ClaspType } from './components';

interface ClaspSelection {
  /** The abutment and undercut to which the row applies, for display. */
  readonly situation: string;
  readonly claspType: ClaspType;
  readonly reason: string;
}

/** The generated clasp for each situation. Alternatives follow from the reach in `CLASP_TABLE`. */
export const CLASP_SELECTION_TABLE = {
  terminalMB: {
    situation: 'Free-end abutment, mesiobuccal undercut',
    claspType: 'rpi',
    reason:
      'The undercut is mesiobuccal on a free-end abutment. As the saddle sinks, the I-bar moves forward and off the tooth, so the abutment is not levered.',
  },
  terminalMBShallowVestibule: {
    situation: 'Free-end abutment, mesiobuccal undercut, shallow vestibule',
    claspType: 'rpa',
    reason:
      'The undercut is mesiobuccal on a free-end abutment, but the soft tissue rules out an I-bar. The RPA arm stays on the tooth and still releases as the saddle sinks.',
  },
  terminalDB: {
    situation: 'Free-end abutment, distobuccal undercut',
    claspType: 'reverseRpa',
    reason:
      'The undercut is distobuccal on a free-end abutment, so the arm starts mesially and runs back to it. Many schools teach the modified T-bar first for this undercut.',
  },
  terminalML: {
    situation: 'Free-end abutment, mesiolingual undercut',
    claspType: 'combination',
    reason:
      'The undercut is mesiolingual on a free-end abutment, out of reach of a bar. A lingual wrought wire flexes as the saddle sinks instead of levering the tooth.',
  },
  terminalDL: {
    situation: 'Free-end abutment, distolingual undercut',
    claspType: 'reverseAkers',
    reason:
      'The undercut is distolingual on a free-end abutment. A lingual arm that starts mesially reaches it, and its tip releases as the saddle sinks.',
  },
  molarMesial: {
    situation: 'Bounded molar, mesial undercut',
    claspType: 'ring',
    reason:
      'The molar has a mesial undercut, as it does when it tilts forward. The arm leaves the mesial rest and circles the tooth to reach it.',
  },
  spanOpposite: {
    situation: 'Bounded abutment, undercut away from the space',
    claspType: 'akers',
    reason:
      'The tooth borders no free end, so a simple cast clasp is the usual choice. The undercut is on the half away from the minor connector, where the flexible tip of an Akers arm ends.',
  },
  spanAdjacent: {
    situation: 'Bounded abutment, undercut next to the space',
    claspType: 'reverseAkers',
    reason:
      'The undercut lies next to the space, where an Akers arm is still rigid. The arm starts on the far half of the tooth and runs back to it.',
  },
  unsurveyed: {
    situation: 'Any abutment, no undercut recorded',
    claspType: 'akers',
    reason:
      'No undercut is recorded, so an Akers clasp stands in. Set the undercut to match the clasp to the tooth.',
  },
} as const satisfies Record<string, ClaspSelection>;

function findSelectionRow(analysis: ArchAnalysis, position: number): ClaspSelection {
  const { undercutLocation } = getTooth(analysis.dentition, position);
  if (undercutLocation === 'none') return CLASP_SELECTION_TABLE.unsurveyed;
  const { role, adjacentHalf } = getAbutment(analysis, position);
  if (role === 'terminal') {
    return undercutLocation === 'MB' && analysis.dentition.clinicalConditions.shallowVestibule
      ? CLASP_SELECTION_TABLE.terminalMBShallowVestibule
      : CLASP_SELECTION_TABLE[`terminal${undercutLocation}`];
  }
  const undercutHalf = getUndercutHalf(undercutLocation);
  if (isMolar(position) && undercutHalf === 'mesial') return CLASP_SELECTION_TABLE.molarMesial;
  return CLASP_SELECTION_TABLE[undercutHalf === adjacentHalf ? 'spanAdjacent' : 'spanOpposite'];
}

/** Returns null when the reason in `row` holds for the tooth at `position`. */
function findReasonOverride(
  analysis: ArchAnalysis,
  position: number,
  row: ClaspSelection,
): string | null {
  const { role, spanFacingHalves } = getAbutment(analysis, position);
  if (row === CLASP_SELECTION_TABLE.unsurveyed) {
    return role === 'terminal'
      ? 'No undercut is recorded, so an Akers clasp stands in. Set the undercut to find a clasp that releases or flexes, as a free end needs.'
      : null;
  }
  if (role === 'terminal' && !spanFacingHalves.includes('distal')) {
    return 'This is the usual free-end clasp for this undercut. Here the saddle crosses the midline to meet the tooth from the front, so the clasp may not release it. Confirm it with your instructor.';
  }
  if (role !== 'terminal' && analysis.kennedyClass === 'I') {
    return 'This clasp reaches the undercut, but in Class I the tooth is better left unclasped. A cast arm in front of the fulcrum line pulls on it as the saddles sink.';
  }
  if (
    analysis.kennedyClass === 'II' &&
    row === CLASP_SELECTION_TABLE.spanOpposite &&
    !isMolar(position)
  ) {
    return 'The tooth borders no free end, and an Akers arm reaches its undercut. Many schools use wrought wire here instead, because the tooth stands in front of the fulcrum line.';
  }
  if (role === 'auxiliary' && row === CLASP_SELECTION_TABLE.spanAdjacent) {
    return 'The tooth borders no space and its undercut is mesial, so the arm starts on the distal side and runs forward to it.';
  }
  return null;
}

export function selectClasp(analysis: ArchAnalysis, position: number): ClaspSelection {
  const row = findSelectionRow(analysis, position);
  const reason = findReasonOverride(analysis, position, row);
  return reason === null ? row : { ...row, reason };
}
