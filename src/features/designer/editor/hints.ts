import { CLASP_TABLE, type ArchAnalysis, type ClaspType, type Component } from '../../../domain';
import type { Tool } from './tools';

function getTeethHint(analysis: ArchAnalysis, components: readonly Component[]): string {
  if (analysis.remainingPositions.length === 0) return 'Tap a missing tooth to bring it back.';
  if (analysis.spans.length === 0) return 'Tap a tooth to mark it missing.';
  return components.length === 0
    ? 'All spaces marked? Tap Auto framework,\nor choose a tool to design by hand.'
    : 'Tap a tooth to mark it missing.\nTouch and hold a component to edit it.';
}

/** Returns the instruction that the hint line shows while there is no feedback. */
export function getToolHint(
  analysis: ArchAnalysis,
  components: readonly Component[],
  tool: Tool,
  claspType: ClaspType,
): string {
  if (tool === 'teeth') return getTeethHint(analysis, components);
  if (analysis.spans.length === 0) return 'Choose Teeth and mark a space first.';
  switch (tool) {
    case 'rest':
      return 'Tap a marked surface to place a rest.';
    case 'clasp':
      return `Tap a marked tooth to place ${CLASP_TABLE[claspType].phrase}.`;
    case 'indirectRetainer':
      return 'Tap a marked tooth to place an indirect retainer.';
    case 'majorConnector':
      return 'Choose the major connector.';
    case 'minorConnector':
      return 'Rests and clasps bring their own minor connectors. Tap a marked surface to add one.';
    case 'meshwork':
      return 'Tap a space to cover it with meshwork.';
  }
}
