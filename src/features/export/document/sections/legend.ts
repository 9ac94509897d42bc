import {
  analyzeArch,
  COMPONENT_TYPE_LABELS,
  filterComponents,
  findFulcrumLine,
  isCastClasp,
  isToothCounted,
  listComponentPositions,
  listRestSeats,
  type Design,
} from '../../../../domain';
import { lightPalette } from '../../../../ui/tokens';
import { CONTENT_WIDTH_POINTS, formatTextStyle, SMALL_TEXT, type TextStyle } from '../pageLayout';
import type { Block } from '../pagination';
import { countWrappedLines, estimateTextWidth } from '../textMetrics';

const SWATCH_SIZE = { width: 11, height: 9 };
const SWATCH_GAP_POINTS = 3;
const ITEM_GAP_POINTS = 8;
const LEGEND_TEXT: TextStyle = { ...SMALL_TEXT, lineHeight: 13 };

export const LEGEND_CSS = `
.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: ${ITEM_GAP_POINTS}pt;
  ${formatTextStyle(LEGEND_TEXT)}
}
.legend li { display: flex; align-items: center; gap: ${SWATCH_GAP_POINTS}pt; }
.legend svg { width: ${SWATCH_SIZE.width}pt; height: ${SWATCH_SIZE.height}pt; }`;

interface LegendItem {
  readonly label: string;
  readonly swatch: string;
  readonly isDrawn: (design: Design) => boolean;
}

function renderAreaSwatch(attributes: string): string {
  return `<rect x="0.5" y="0.5" width="10" height="8" rx="2.5" stroke-width="0.8" ${attributes}/>`;
}

const REST_SWATCH = renderAreaSwatch(
  `fill="${lightPalette.rest}" stroke="${lightPalette.metalOutline}"`,
);

function hasUncoveredMissingTooth({ dentition, components }: Design): boolean {
  const coveredPositions = listComponentPositions(components, 'meshwork');
  return dentition.teeth.some(
    ({ missing, position }) => missing && !coveredPositions.includes(position),
  );
}

const LEGEND_ITEMS: readonly LegendItem[] = [
  {
    label: 'Ignored molar',
    swatch: renderAreaSwatch(
      `fill="${lightPalette.palate}" stroke="${lightPalette.toothOutline}" stroke-opacity="0.45"`,
    ),
    isDrawn: ({ dentition }) =>
      dentition.teeth.some(
        ({ missing, position }) => !missing && !isToothCounted(dentition, position),
      ),
  },
  {
    label: 'Missing',
    swatch: renderAreaSwatch(
      `fill="${lightPalette.gingiva}" stroke="${lightPalette.missingToothOutline}" stroke-dasharray="2 1.5"`,
    ),
    isDrawn: hasUncoveredMissingTooth,
  },
  {
    label: 'Cast metal',
    swatch: renderAreaSwatch(
      `fill="${lightPalette.metalDark}" stroke="${lightPalette.metalOutline}"`,
    ),
    isDrawn: ({ components }) => components.length > 0,
  },
  {
    label: COMPONENT_TYPE_LABELS.rest,
    swatch: REST_SWATCH,
    isDrawn: ({ components }) => listRestSeats(components).length > 0,
  },
  {
    label: COMPONENT_TYPE_LABELS.indirectRetainer,
    swatch: `${REST_SWATCH}<path d="M5.5 2L8 4.5L5.5 7L3 4.5Z" fill="${lightPalette.enamel}"/>`,
    isDrawn: ({ components }) => filterComponents(components, 'indirectRetainer').length > 0,
  },
  {
    label: 'Clasp tip',
    swatch: `<circle cx="7" cy="4.5" r="2.3" fill="${lightPalette.metalOutline}"/>`,
    isDrawn: ({ components }) => filterComponents(components, 'clasp').length > 0,
  },
  {
    label: 'Wrought wire',
    swatch: `<path d="M1 7Q5.5 -1 10 7" fill="none" stroke="${lightPalette.wroughtWire}" stroke-width="1.8" stroke-linecap="round"/>`,
    isDrawn: ({ components }) =>
      filterComponents(components, 'clasp').some(({ detail }) => !isCastClasp(detail)),
  },
  {
    label: 'Acrylic base',
    swatch: renderAreaSwatch(`fill="${lightPalette.acrylicBase}"`),
    isDrawn: ({ components }) => filterComponents(components, 'meshwork').length > 0,
  },
  {
    label: 'Fulcrum line',
    swatch: `<path d="M0 4.5H11" stroke="${lightPalette.fulcrumLine}" stroke-width="2" stroke-dasharray="4.5 2"/>`,
    isDrawn: ({ dentition, components }) =>
      findFulcrumLine(analyzeArch(dentition), components) !== null,
  },
];

function renderItem({ label, swatch }: LegendItem): string {
  const viewBox = `0 0 ${SWATCH_SIZE.width} ${SWATCH_SIZE.height}`;
  return `<li><svg viewBox="${viewBox}" aria-hidden="true">${swatch}</svg>${label}</li>`;
}

/** Lists only what the chart of `design` shows. */
export function buildLegendBlock(design: Design): Block {
  const items = LEGEND_ITEMS.filter(({ isDrawn }) => isDrawn(design));
  const itemWidths = items.map(
    ({ label }) =>
      SWATCH_SIZE.width + SWATCH_GAP_POINTS + estimateTextWidth(label, LEGEND_TEXT.fontSize),
  );
  const lineCount = countWrappedLines(itemWidths, ITEM_GAP_POINTS, CONTENT_WIDTH_POINTS);
  return {
    html: `<ul class="legend" aria-label="Legend">${items.map(renderItem).join('')}</ul>`,
    heightPoints: lineCount * LEGEND_TEXT.lineHeight,
  };
}
