import { escape } from 'es-toolkit/string';

import type { DentalCase, Notation } from '../../../domain';
import { CONTENT_HEIGHT_POINTS } from './pageLayout';
import { createBlockSection, paginateSections } from './pagination';
import { buildChartBlock } from './sections/chart';
import { COMMENTS_BLOCK } from './sections/comments';
import { buildFindingsSection } from './sections/findings';
import { renderFooter } from './sections/footer';
import { buildHeaderBlock } from './sections/header';
import { buildLegendBlock } from './sections/legend';
import { buildSummaryBlock } from './sections/summary';
import { buildToothTableSection } from './sections/toothTable';
import { STYLESHEET } from './stylesheet';

/** At this layout width no text in the preview is under Android's minimum font size of 8 pixels. */
const PREVIEW_WIDTH_PIXELS = 860;

interface ExportDocument {
  /** Self-contained. The preview and the PDF both use it. */
  readonly html: string;
  readonly pageCount: number;
}

export function buildExportDocument(dentalCase: DentalCase, notation: Notation): ExportDocument {
  const { name, design } = dentalCase;
  const header = buildHeaderBlock(dentalCase, notation);
  const pageContents = paginateSections(
    [
      createBlockSection([
        buildChartBlock(design, notation),
        buildLegendBlock(design),
        buildSummaryBlock(design, notation),
      ]),
      buildToothTableSection(design, notation),
      buildFindingsSection(design, notation),
      createBlockSection([COMMENTS_BLOCK]),
    ],
    CONTENT_HEIGHT_POINTS - header.heightPoints,
  );
  const pageCount = pageContents.length;
  const pages = pageContents.map((content, pageIndex) => {
    const footer = renderFooter(pageIndex + 1, pageCount);
    return `<div class="paper"><article class="page">${header.html}${content}${footer}</article></div>`;
  });
  const html = `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH_PIXELS}">
<title>${escape(name)}</title>
<style>${STYLESHEET}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
  return { html, pageCount };
}
