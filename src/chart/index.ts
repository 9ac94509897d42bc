export { Chart, type ChartProps } from './Chart';
export { InteractiveChart, type InteractiveChartProps } from './InteractiveChart';
export * from './scene';
export type { ToothDescription } from './ToothAccessibilityView';
