// This entry imports no React Native, so that Node can load it.

export { listComponentAnchors, type ComponentAnchor } from './anchors';
export { buildScene, type Scene } from './buildScene';
export { createRibbon, formatOutline } from './geometry/outlines';
export {
  formatCircle,
  formatClosedSpline,
  formatNumber,
  formatOpenSpline,
  formatPolyline,
} from './geometry/paths';
export {
  divideRange,
  evaluateBezier,
  getBoxCenter,
  interpolateNumber,
  interpolatePoint,
  type Box,
} from './geometry/points';
export type { ChartHit } from './hitTest';
export { drawCenteredText, getToothNumberBox } from './overlays/labels';
export { createHighlights, type ChartTarget, type ToothHighlight } from './overlays/markers';
export { FONT_FAMILY, renderSceneToSvg } from './renderSceneToSvg';
export { mergePaths, type Shape } from './shapes';
export { CHART_ASPECT_RATIO, getCloseUpViewBox, getToothViewPoint } from './viewBoxes';
