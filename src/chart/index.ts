export { Chart, type ChartProps } from './Chart';
export { InteractiveChart } from './InteractiveChart';
export * from './scene';
export { SceneSvg } from './SceneSvg';
export type { ToothDescription } from './ToothAccessibilityView';
