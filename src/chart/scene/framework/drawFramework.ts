import { mergePaths, type PathShape } from '../shapes';
import type { FrameworkPart, PartLayer } from './parts';

/**
 * In paint order. The casting is stroked first and filled afterwards, which hides every edge inside
 * the metal, so that its parts read as one piece.
 */
const LAYER_STYLES: readonly (readonly [PartLayer, Omit<PathShape, 'path'>])[] = [
  ['acrylicBase', { fill: 'acrylicBase', fillOpacity: 0.9 }],
  ['casting', { stroke: 'metalOutline', strokeWidth: 0.48 }],
  ['casting', { fill: 'metalGradient' }],
];

export function drawFramework(parts: readonly FrameworkPart[]): PathShape[] {
  return LAYER_STYLES.flatMap(([layer, style]) =>
    mergePaths(
      parts.map((part) => part.geometry.paths[layer] ?? ''),
      style,
    ),
  );
}
