import type { Palette } from '../../ui/tokens';
import { listShapeGroups, type Scene } from './buildScene';
import { formatNumber, formatViewBox } from './geometry/paths';
import type { Box } from './geometry/points';
import {
  ENAMEL_STOPS,
  METAL_GRADIENT_AXIS,
  METAL_STOPS,
  resolvePaint,
  type GradientStop,
  type PathShape,
  type TextShape,
} from './shapes';

interface SvgOptions {
  readonly palette: Palette;
  /** Starts every definition ID. It must differ between the charts of one document. */
  readonly idPrefix: string;
  /** Defaults to the view box of the scene. */
  readonly viewBox?: Box;
  /** Further attributes of the `<svg>` element, as markup. */
  readonly attributes?: string;
  /** Markup to draw over the scene, in chart millimetres. */
  readonly overlay?: string;
}

/** expo-print does not wait for web fonts. */
export const FONT_FAMILY = '-apple-system, Roboto, Helvetica, Arial, sans-serif';
const FONT_WEIGHTS: Record<TextShape['fontWeight'], number> = {
  regular: 400,
  semibold: 600,
  bold: 700,
};

function renderStops(stops: readonly GradientStop[], palette: Palette): string {
  return stops
    .map(({ offset, color }) => `<stop offset="${offset}" stop-color="${palette[color]}"/>`)
    .join('');
}

function renderDefinitions({ palette, idPrefix }: SvgOptions): string {
  const { x1, y1, x2, y2 } = METAL_GRADIENT_AXIS;
  return (
    `<defs><radialGradient id="${idPrefix}enamelGradient">` +
    `${renderStops(ENAMEL_STOPS, palette)}</radialGradient>` +
    `<linearGradient id="${idPrefix}metalGradient" gradientUnits="userSpaceOnUse" ` +
    `x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">` +
    `${renderStops(METAL_STOPS, palette)}</linearGradient></defs>`
  );
}

function renderAttribute(name: string, value: string | number | undefined): string {
  return value === undefined ? '' : ` ${name}="${value}"`;
}

function renderPath(shape: PathShape, { palette, idPrefix }: SvgOptions): string {
  return (
    `<path d="${shape.path}" fill="${resolvePaint(shape.fill, palette, idPrefix)}"` +
    renderAttribute('fill-opacity', shape.fillOpacity) +
    renderAttribute('stroke', shape.stroke && palette[shape.stroke]) +
    renderAttribute('stroke-width', shape.strokeWidth) +
    renderAttribute('stroke-opacity', shape.strokeOpacity) +
    renderAttribute('stroke-dasharray', shape.strokeDasharray) +
    '/>'
  );
}

function renderText(shape: TextShape, { palette }: SvgOptions): string {
  return (
    `<text x="${formatNumber(shape.x)}" y="${formatNumber(shape.y)}" font-size="${shape.fontSize}" ` +
    `font-weight="${FONT_WEIGHTS[shape.fontWeight]}" fill="${palette[shape.fill]}">${shape.text}</text>`
  );
}

function renderSceneContent(scene: Scene, options: SvgOptions): string {
  let elements = '';
  for (const group of listShapeGroups(scene)) {
    for (const shape of group) {
      elements += 'path' in shape ? renderPath(shape, options) : renderText(shape, options);
    }
  }
  return (
    `${renderDefinitions(options)}<g stroke-linecap="round" stroke-linejoin="round" ` +
    `text-anchor="middle" font-family="${FONT_FAMILY}">${elements}</g>`
  );
}

export function renderSceneToSvg(scene: Scene, options: SvgOptions): string {
  const { viewBox = scene.viewBox, attributes = '', overlay = '' } = options;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formatViewBox(viewBox)}" ${attributes}>` +
    `${renderSceneContent(scene, options)}${overlay}</svg>`
  );
}
