import { isRequiredRestFinding, type Finding } from './findings';
import { RULE_TABLE, type RuleId } from './ruleTable';

const REST_FAULT_RULE_IDS: readonly RuleId[] = [
  'clasp-without-rest',
  'abutment-without-rest',
  'mesial-rest-required',
  'plate-without-terminal-rests',
  'extension-distal-rest',
  'bounded-rest-opposite-span',
];

const SUPPRESSED_RULE_IDS: Partial<Record<RuleId, readonly RuleId[]>> = {
  'cross-arch-retention-missing': ['posterior-retainer-missing', 'retention-not-opposed'],
  'posterior-retainer-missing': ['retention-not-opposed'],
  'indirect-retainer-ineffective': ['indirect-retainer-missing'],
  'indirect-retainer-on-incisor': ['indirect-retainer-missing'],
};

/** The rests define the fulcrum line, so a rest fault suppresses the rules that depend on it. */
function isSuppressedByRestFault(finding: Finding, cause: Finding): boolean {
  const dependsOnRests =
    RULE_TABLE[finding.ruleId].topic === 'indirectRetention' ||
    finding.ruleId === 'class-4-anterior-support';
  // A tip may be left as it is, so it must not hide an error or a warning.
  const isOutranked = cause.severity === 'tip' && finding.severity !== 'tip';
  const isRestFault = REST_FAULT_RULE_IDS.includes(cause.ruleId) || isRequiredRestFinding(cause);
  return dependsOnRests && !isOutranked && isRestFault;
}

function isSuppressedBy(finding: Finding, cause: Finding): boolean {
  return (
    isSuppressedByRestFault(finding, cause) ||
    (SUPPRESSED_RULE_IDS[cause.ruleId]?.includes(finding.ruleId) ?? false)
  );
}

function isRedundant(finding: Finding, earlier: Finding): boolean {
  const isSameTooth =
    finding.toothPosition !== null && finding.toothPosition === earlier.toothPosition;
  // Both teeth of an embrasure clasp can report one mistake.
  const isSameMistake =
    finding.ruleId === earlier.ruleId &&
    finding.component !== undefined &&
    finding.component === earlier.component;
  return isSameTooth || isSameMistake;
}

/** Reduces `sortedFindings`, most severe first, to one for each mistake and each tooth. */
export function suppressFindings(sortedFindings: readonly Finding[]): Finding[] {
  const keptFindings: Finding[] = [];
  for (const finding of sortedFindings) {
    if (sortedFindings.some((cause) => isSuppressedBy(finding, cause))) continue;
    if (keptFindings.some((earlier) => isRedundant(finding, earlier))) continue;
    keptFindings.push(finding);
  }
  return keptFindings;
}
