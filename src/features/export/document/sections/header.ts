import { format } from 'date-fns/format';
import { escape } from 'es-toolkit/string';

import { ARCH_LABELS, getKennedyLabel, type DentalCase, type Notation } from '../../../../domain';
import { lightPalette } from '../../../../ui/tokens';
import { CONTENT_WIDTH_POINTS, formatTextStyle, type TextStyle } from '../pageLayout';
import type { Block } from '../pagination';
import { estimateLineCount } from '../textMetrics';

const NAME_WIDTH_POINTS = 335;
const KENNEDY_LABEL_WIDTH_POINTS = 176;
const GAP_POINTS = CONTENT_WIDTH_POINTS - NAME_WIDTH_POINTS - KENNEDY_LABEL_WIDTH_POINTS;
const DETAILS_HEIGHT_POINTS = 26;

const NAME_TEXT: TextStyle = { fontSize: 20, lineHeight: 24 };
const LONG_NAME_TEXT: TextStyle = { fontSize: 13, lineHeight: 16 };
const KENNEDY_LABEL_TEXT: TextStyle = { fontSize: 13, lineHeight: 16 };

export const HEADER_CSS = `
.titles, .details {
  display: grid;
  grid-template-columns: ${NAME_WIDTH_POINTS}pt ${KENNEDY_LABEL_WIDTH_POINTS}pt;
  column-gap: ${GAP_POINTS}pt;
  align-items: baseline;
}
h1 { text-align: left; white-space: break-spaces; overflow-wrap: anywhere; ${formatTextStyle(NAME_TEXT)} }
h1.long { ${formatTextStyle(LONG_NAME_TEXT)} }
.kennedy-label { color: ${lightPalette.primary}; font-weight: 700; text-align: right; text-wrap: balance; ${formatTextStyle(KENNEDY_LABEL_TEXT)} }
.details { height: ${DETAILS_HEIGHT_POINTS}pt; padding-top: 6pt; border-bottom: 1.5pt solid; }
.student { display: flex; gap: 4pt; }
.student::after { content: ''; flex: 1; border-bottom: 0.5pt solid ${lightPalette.borderStrong}; }`;

function estimateTextHeight(text: string, style: TextStyle, widthPoints: number): number {
  return estimateLineCount(text, style.fontSize, widthPoints) * style.lineHeight;
}

/** The header repeats on every page, so that a loose page still identifies its case and student. */
export function buildHeaderBlock(
  { name, design, updatedAt }: DentalCase,
  notation: Notation,
): Block {
  const kennedyLabel = getKennedyLabel(design.dentition);
  const isLongName = estimateLineCount(name, NAME_TEXT.fontSize, NAME_WIDTH_POINTS) > 1;
  const details = [
    `${ARCH_LABELS[design.dentition.arch]} partial denture design`,
    `${notation} notation`,
    format(updatedAt, 'd MMMM yyyy'),
  ];
  const titlesHeightPoints = Math.max(
    estimateTextHeight(name, isLongName ? LONG_NAME_TEXT : NAME_TEXT, NAME_WIDTH_POINTS),
    estimateTextHeight(kennedyLabel, KENNEDY_LABEL_TEXT, KENNEDY_LABEL_WIDTH_POINTS),
  );
  return {
    html: `<header>
<div class="titles">
<h1 dir="auto" class="${isLongName ? 'long' : ''}">${escape(name)}</h1>
<p class="kennedy-label">${kennedyLabel}</p>
</div>
<div class="details">
<p class="secondary">${details.join(' · ')}</p>
<p class="student secondary">Student</p>
</div>
</header>`,
    heightPoints: titlesHeightPoints + DETAILS_HEIGHT_POINTS,
  };
}
