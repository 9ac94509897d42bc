import { SEVERITIES, type Finding, type Severity } from '../../../domain';
import { formatCount } from '../../../ui';

interface FindingGroup {
  readonly severity: Severity;
  /** Example: "2 warnings". */
  readonly title: string;
  readonly findings: readonly Finding[];
}

/** Returns the non-empty groups, most severe first. */
export function groupFindings(findings: readonly Finding[]): FindingGroup[] {
  return SEVERITIES.flatMap((severity) => {
    const matches = findings.filter((finding) => finding.severity === severity);
    if (matches.length === 0) return [];
    return [{ severity, title: formatCount(matches.length, severity), findings: matches }];
  });
}

/** Example: "1 error, 2 warnings". `findings` is null while there is no framework to check. */
export function formatCheckSummary(findings: readonly Finding[] | null): string {
  if (findings === null) return 'Nothing to check yet';
  if (findings.length === 0) return 'No issues found';
  return groupFindings(findings)
    .map(({ title }) => title)
    .join(', ');
}
