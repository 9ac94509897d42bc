import { isRequiredRestFinding, type Finding } from '../../check/findings';
import { RULE_TABLE, type DesignTopic, type RuleId } from '../../check/ruleTable';
import { suppressFindings } from '../../check/suppression';
import { getSide } from '../../dentition/teeth';
import { findClasp } from '../../framework/components';
import { getAbutment } from '../../kennedy/analyzeArch';
import type { GradingContext } from './gradingContext';
import { createFindingRemark, type Remark } from './marks';

/** Their fix adds a clasp together with its rests. */
export const MISSING_CLASP_RULE_IDS: readonly RuleId[] = [
  'cross-arch-retention-missing',
  'posterior-retainer-missing',
];

/** Their fix removes the clasp. */
const MISPLACED_CLASP_RULE_IDS: readonly RuleId[] = ['incisor-clasp', 'clasp-anterior-to-fulcrum'];

export function getFindingTopic(finding: Finding): DesignTopic {
  return isRequiredRestFinding(finding) ? 'support' : RULE_TABLE[finding.ruleId].topic;
}

/** True when correcting a clasp that is marked under retention also removes `finding`. */
function isCausedByClasp(
  { analysis, components, findings }: GradingContext,
  finding: Finding,
): boolean {
  const position = finding.toothPosition;
  if (position === null) return false;
  const clasp = findClasp(components, position);
  const claspRuleIds = findings
    .filter(({ severity, component }) => severity !== 'tip' && clasp && component === clasp)
    .map(({ ruleId }) => ruleId);
  const isMisplaced = claspRuleIds.some((ruleId) => MISPLACED_CLASP_RULE_IDS.includes(ruleId));
  switch (finding.ruleId) {
    case 'clasp-undercut-mismatch':
      return isRequiredRestFinding(finding) && claspRuleIds.length > 0;
    case 'extension-distal-rest':
      // The distal rest is part of the Akers assembly that `extension-rigid-clasp` reports.
      return clasp?.detail === 'akers';
    case 'undercut-not-set':
      return isMisplaced;
    case 'clasp-without-rest':
      return isMisplaced && getAbutment(analysis, position).role === 'auxiliary';
    case 'plate-without-terminal-rests':
      return findings.some(
        ({ ruleId, toothPosition }) =>
          MISSING_CLASP_RULE_IDS.includes(ruleId) &&
          toothPosition !== null &&
          getSide(toothPosition) === getSide(position),
      );
    default:
      return false;
  }
}

/** Suppression applies within `topic` only, so that no mistake hides one of another stage. */
export function listFindingRemarks(context: GradingContext, topic: DesignTopic): Remark[] {
  const stageFindings = context.findings.filter(
    (finding) => getFindingTopic(finding) === topic && !isCausedByClasp(context, finding),
  );
  return suppressFindings(stageFindings).map((finding) =>
    isRequiredRestFinding(finding)
      ? { ...createFindingRemark(finding), title: 'Clasp lacks the rest it needs' }
      : createFindingRemark(finding),
  );
}
