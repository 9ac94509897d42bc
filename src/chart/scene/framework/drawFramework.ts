import type { ArchAnalysis, Component } from '../../../domain';
import { mergePaths, type PathShape } from '../shapes';
import { buildClaspParts } from './clasps';
import { createFrameworkContext } from './context';
import { buildMajorConnectorParts } from './majorConnector/majorConnector';
import { buildMeshworkParts } from './meshwork';
import { buildMinorConnectorParts } from './minorConnectors';
import type { FrameworkPart, PartLayer } from './parts';
import { buildRestParts } from './rests';

/**
 * In paint order. The casting is stroked first and filled afterwards, which hides every edge inside
 * the metal, so that its parts read as one piece.
 */
const LAYER_STYLES: readonly (readonly [PartLayer, Omit<PathShape, 'path'>])[] = [
  ['acrylicBase', { fill: 'acrylicBase', fillOpacity: 0.9 }],
  ['casting', { stroke: 'metalOutline', strokeWidth: 0.48 }],
  ['casting', { fill: 'metalGradient' }],
  ['finishLine', { stroke: 'metalOutline', strokeWidth: 0.18, strokeOpacity: 0.45 }],
  ['wire', { fill: 'wroughtWire', stroke: 'metalOutline', strokeWidth: 0.16 }],
  ['rest', { fill: 'rest', stroke: 'metalOutline', strokeWidth: 0.2 }],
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

export function drawFramework(parts: readonly FrameworkPart[]): PathShape[] {
  return LAYER_STYLES.flatMap(([layer, style]) =>
    mergePaths(
      parts.map((part) => part.geometry.paths[layer] ?? ''),
      style,
    ),
  );
}
