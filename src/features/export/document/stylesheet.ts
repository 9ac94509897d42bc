import { FONT_FAMILY } from '../../../chart/scene';
import { lightPalette } from '../../../ui/tokens';
import {
  BODY_TEXT,
  formatTextStyle,
  PAGE_HEIGHT_POINTS,
  PAGE_MARGINS,
  PAPER_SIZE,
  SMALL_TEXT,
} from './pageLayout';
import { CHART_CSS } from './sections/chart';
import { COMMENTS_CSS } from './sections/comments';
import { FINDINGS_CSS } from './sections/findings';
import { FOOTER_CSS } from './sections/footer';
import { HEADER_CSS } from './sections/header';
import { LEGEND_CSS } from './sections/legend';
import { SUMMARY_CSS } from './sections/summary';
import { TABLE_CSS } from './sections/table';
import { TOOTH_TABLE_CSS } from './sections/toothTable';

const PAGE_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { color: ${lightPalette.text}; font-family: ${FONT_FAMILY}; text-rendering: geometricPrecision; }
.paper { container-type: inline-size; background: ${lightPalette.surface}; }
.paper + .paper { break-before: page; }
.page {
  display: flex;
  flex-direction: column;
  height: ${PAGE_HEIGHT_POINTS}pt;
  padding: ${PAGE_MARGINS.top}pt ${PAGE_MARGINS.side}pt ${PAGE_MARGINS.bottom}pt;
  ${formatTextStyle(BODY_TEXT)}
}
.page > * { flex-shrink: 0; }
h2, thead th { color: ${lightPalette.textSecondary}; font-weight: 600; ${formatTextStyle(SMALL_TEXT)} }
b { font-weight: 600; }
.secondary { color: ${lightPalette.textSecondary}; }
@media screen {
  body { display: grid; align-content: center; gap: 4vw; min-height: 100vh; padding: 2vw 4vw; }
  .paper { border-radius: 1vw; box-shadow: 0 0.3vw 1.4vw ${lightPalette.shadow}; }
}`;

/**
 * Rewrites every `pt` length as a fraction of the paper's width. WebKit and Chromium print absolute
 * units at different scales, and the preview has the width of the screen.
 */
function convertToRelativeUnits(css: string): string {
  return css.replace(
    /([\d.]+)pt\b/g,
    (_, points: string) => `${((Number(points) / PAPER_SIZE.width) * 100).toFixed(4)}cqw`,
  );
}

export const STYLESHEET = convertToRelativeUnits(
  [
    PAGE_CSS,
    HEADER_CSS,
    CHART_CSS,
    LEGEND_CSS,
    SUMMARY_CSS,
    TABLE_CSS,
    TOOTH_TABLE_CSS,
    FINDINGS_CSS,
    COMMENTS_CSS,
    FOOTER_CSS,
  ].join(''),
);
