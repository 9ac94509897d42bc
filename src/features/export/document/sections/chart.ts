import {
  buildScene,
  formatCircle,
  formatNumber,
  formatPolyline,
  renderSceneToSvg,
} from '../../../../chart/scene';
import { ARCH_LABELS, type Design, type Notation } from '../../../../domain';
import { lightPalette } from '../../../../ui/tokens';
import { listChartLabels, type ChartLabel } from '../labels/chartLabels';
import { getFigureViewBox, LABEL_LINES } from '../labels/labelSlots';
import type { Block } from '../pagination';

const HEIGHT_POINTS = 300;
/** The chart shrinks to this height before any row moves to the next page. */
const MIN_HEIGHT_POINTS = 245;

const TARGET_RADIUS_MM = 0.36;

// Poppler viewers paint a gradient with the opacity of the previous stroke, which makes a tooth look
// ignored. Chromium resets that opacity in the PDF whenever the transform changes.
const GRADIENT_OPACITY_RESET_CSS = `.chart [fill^='url'] { transform: translateX(0.001px); }`;

// Unitless lengths are millimetres in chart coordinates.
export const CHART_CSS = `
.page > .chart {
  flex-shrink: 1;
  width: 100%;
  height: ${HEIGHT_POINTS}pt;
  min-height: ${MIN_HEIGHT_POINTS}pt;
  overflow: visible;
}
${GRADIENT_OPACITY_RESET_CSS}
.leader { fill: none; stroke: ${lightPalette.text}; stroke-width: 0.15; stroke-linejoin: round; }
.leader-target { fill: ${lightPalette.text}; stroke: ${lightPalette.surface}; stroke-width: 0.12; }
.label-title { fill: ${lightPalette.text}; font-weight: 700; }
.label-detail { fill: ${lightPalette.textSecondary}; }`;

function renderLabelLine(label: ChartLabel, lineName: keyof typeof LABEL_LINES): string {
  const { x, y } = label.slot.textOrigin;
  const { fontSize, baselineOffset } = LABEL_LINES[lineName];
  const coordinates = `x="${formatNumber(x)}" y="${formatNumber(y + baselineOffset)}"`;
  return `<text class="label-${lineName}" ${coordinates} font-size="${fontSize}">${label[lineName]}</text>`;
}

function renderLabel(label: ChartLabel): string {
  const { slot, target } = label;
  return `<g class="label" text-anchor="${slot.textAnchor}">
<path class="leader" d="${formatPolyline([...slot.waypoints, target])}"/>
<path class="leader-target" d="${formatCircle(target, TARGET_RADIUS_MM)}"/>
${renderLabelLine(label, 'title')}
${renderLabelLine(label, 'detail')}
</g>`;
}

export function buildChartBlock({ dentition, components }: Design, notation: Notation): Block {
  const scene = buildScene(dentition, components, { notation, showFulcrumLine: true });
  const html = renderSceneToSvg(scene, {
    palette: lightPalette,
    idPrefix: 'export-',
    viewBox: getFigureViewBox(scene.viewBox),
    attributes: `class="chart" role="img" aria-label="${ARCH_LABELS[dentition.arch]} chart"`,
    overlay: listChartLabels(scene, components, notation).map(renderLabel).join(''),
  });
  return { html, heightPoints: MIN_HEIGHT_POINTS };
}
