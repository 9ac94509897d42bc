// This entry imports no React Native, so that Node can load it.

export { listComponentAnchors, type ComponentAnchor } from './anchors';
export { buildScene, type Scene, type SceneOptions } from './buildScene';
export { createRibbon, formatOutline } from './geometry/outlines';
export {
  formatCircle,
  formatClosedSpline,
  formatNumber,
  formatOpenSpline,
  formatPolyline,
  formatViewBox,
} from './geometry/paths';
export { divideRange, evaluateBezier, getBoxCenter, type Box } from './geometry/points';
export type { ChartHit } from './hitTest';
export { getSideLabelBox, getToothNumberBox } from './overlays/labels';
export type { ChartTarget, ToothHighlight } from './overlays/markers';
export { FONT_FAMILY, renderSceneContent, renderSceneToSvg } from './renderSceneToSvg';
export { mergePaths, type Shape } from './shapes';
export { CHART_ASPECT_RATIO, getCloseUpViewBox, getToothViewPoint } from './viewBoxes';
