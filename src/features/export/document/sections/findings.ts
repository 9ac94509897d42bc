import { capitalize, escape } from 'es-toolkit/string';

import {
  analyzeArch,
  checkDesign,
  explainFinding,
  formatToothNumber,
  RULE_TABLE,
  SEVERITIES,
  type Arch,
  type Design,
  type Finding,
  type Notation,
} from '../../../../domain';
import { lightPalette } from '../../../../ui/tokens';
import { BODY_TEXT, SECTION_GAP_POINTS, SMALL_TEXT } from '../pageLayout';
import { createBlockSection, type Block, type Section } from '../pagination';
import { estimateLineCount } from '../textMetrics';
import { createTableRow, createTableSection } from './table';

const TOOTH_WIDTH_POINTS = 22;
const SEVERITY_WIDTH_POINTS = 40;
const DESCRIPTION_WIDTH_POINTS = 443;

export const FINDINGS_CSS = `
.check-result { margin-top: ${SECTION_GAP_POINTS}pt; }
${SEVERITIES.map((severity) => `.${severity} { color: ${lightPalette[severity]}; }`).join('\n')}`;

function buildFindingRow(arch: Arch, finding: Finding, notation: Notation): Block {
  const { ruleId, severity, toothPosition } = finding;
  const tooth = toothPosition === null ? '–' : formatToothNumber(arch, toothPosition, notation);
  const title = `${RULE_TABLE[ruleId].title}.`;
  const explanation = explainFinding(finding);
  return createTableRow(
    `<th scope="row">${tooth}</th>
<td><b class="${severity}">${capitalize(severity)}</b></td>
<td><b>${title}</b> ${escape(explanation)}</td>`,
    estimateLineCount(`${title} ${explanation}`, BODY_TEXT.fontSize, DESCRIPTION_WIDTH_POINTS),
  );
}

function buildResultSection(message: string): Section {
  return createBlockSection([
    {
      html: `<section class="check-result"><h2>Design check</h2><p>${message}</p></section>`,
      heightPoints: SECTION_GAP_POINTS + SMALL_TEXT.lineHeight + BODY_TEXT.lineHeight,
    },
  ]);
}

export function buildFindingsSection(
  { dentition, components }: Design,
  notation: Notation,
): Section {
  if (analyzeArch(dentition).spans.length === 0) return buildResultSection('Nothing to check.');
  const findings = checkDesign(dentition, components, notation).unwrapOr([]);
  if (findings.length === 0) return buildResultSection('No issues found.');
  return createTableSection(
    [
      { title: 'Tooth', widthPoints: TOOTH_WIDTH_POINTS },
      { title: 'Severity', widthPoints: SEVERITY_WIDTH_POINTS },
      { title: `Open findings (${findings.length})`, widthPoints: DESCRIPTION_WIDTH_POINTS },
    ],
    findings.map((finding) => buildFindingRow(dentition.arch, finding, notation)),
  );
}
