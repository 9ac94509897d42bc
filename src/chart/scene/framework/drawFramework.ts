import type { ArchAnalysis, Component } from '../../../domain';
import { mergePaths, type PathShape } from '../shapes';
import { buildClaspParts } from './clasps';
import { createFrameworkContext } from './context';
import { buildMajorConnectorParts } from './majorConnector/majorConnector';
import { buildMeshworkParts } from './meshwork';
import { buildMinorConnectorParts } from './minorConnectors';
import type { FrameworkPart, PartLayer } from './parts';
import { buildRestParts } from './rests';

const METAL_STROKE_WIDTH_MM = 0.44;

type LayerStyles = readonly (readonly [PartLayer, Omit<PathShape, 'path'>])[];

/**
 * The casting is stroked first and filled afterwards, which hides every edge inside the metal, so
 * that its parts read as one piece.
 */
const BODY_LAYERS: LayerStyles = [
  ['acrylicBase', { fill: 'acrylicBase', fillOpacity: 0.9 }],
  ['casting', { stroke: 'metalOutline', strokeWidth: METAL_STROKE_WIDTH_MM }],
  ['casting', { fill: 'metalGradient' }],
  ['finishLine', { stroke: 'metalOutline', strokeWidth: 0.18, strokeOpacity: 0.45 }],
];

const THUMBNAIL_DETAIL_LAYERS: LayerStyles = [
  ['wire', { fill: 'wroughtWire', stroke: 'metalOutline', strokeWidth: 0.16 }],
  ['rest', { fill: 'rest', stroke: 'metalOutline', strokeWidth: 0.2 }],
];

const DETAIL_LAYERS: LayerStyles = [
  // The free end of an arm keeps its edge where it lies against other metal.
  ['armEnd', { stroke: 'metalOutline', strokeWidth: METAL_STROKE_WIDTH_MM }],
  ['arm', { fill: 'metalGradient' }],
  ['sheen', { fill: 'enamel', fillOpacity: 0.55 }],
  ...THUMBNAIL_DETAIL_LAYERS,
  ['indirectRetainerMark', { fill: 'enamel' }],
  ['retentiveTip', { fill: 'metalOutline', stroke: 'enamel', strokeWidth: 0.18 }],
];

export function buildFrameworkParts(
  analysis: ArchAnalysis,
  components: readonly Component[],
): FrameworkPart[] {
  const context = createFrameworkContext(analysis, components);
  return [
    ...buildMajorConnectorParts(context),
    ...buildMinorConnectorParts(context),
    ...buildRestParts(context),
    ...buildClaspParts(context),
    ...buildMeshworkParts(context),
  ];
}

function drawLayers(parts: readonly FrameworkPart[], layers: LayerStyles): PathShape[] {
  return layers.flatMap(([layer, style]) =>
    mergePaths(
      parts.map((part) => part.geometry.paths[layer] ?? ''),
      style,
    ),
  );
}

export function drawFrameworkBody(parts: readonly FrameworkPart[]): PathShape[] {
  return drawLayers(parts, BODY_LAYERS);
}

/** The clasp arms and rests, which lie on top of the body. */
export function drawFrameworkDetails(
  parts: readonly FrameworkPart[],
  isThumbnail = false,
): PathShape[] {
  return drawLayers(parts, isThumbnail ? THUMBNAIL_DETAIL_LAYERS : DETAIL_LAYERS);
}
