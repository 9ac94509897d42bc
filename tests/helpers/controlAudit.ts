import { sum } from 'es-toolkit/math';
import { StyleSheet } from 'react-native';

import { getHostType, type ScreenControl, type TestElement } from './screenInputs';

const MIN_CONTROL_SIZE_POINTS = 44;
/** Narrower than the average character of the app's typeface. */
const CHARACTER_WIDTH_EM = 0.45;

const DIMENSION_STYLE_KEYS = {
  width: { minimum: 'minWidth', axis: 'Horizontal', edges: ['Left', 'Right'] },
  height: { minimum: 'minHeight', axis: 'Vertical', edges: ['Top', 'Bottom'] },
} as const;

type Dimension = keyof typeof DIMENSION_STYLE_KEYS;

function getStyle(element: TestElement): Record<string, unknown> {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function getPoints(styleValue: unknown): number {
  return typeof styleValue === 'number' ? styleValue : 0;
}

function listHostChildren(element: TestElement): TestElement[] {
  return element.children.flatMap((child: TestElement | string) => {
    if (typeof child === 'string') return [];
    return getHostType(child) ? [child] : listHostChildren(child);
  });
}

function getHostParent({ parent }: TestElement): TestElement {
  return getHostType(parent!) ? parent! : getHostParent(parent!);
}

/** Returns a lower bound in points from the styles alone, since Jest has no layout engine. */
function estimateSize(element: TestElement, dimension: Dimension): number {
  const style = getStyle(element);
  const { minimum, axis, edges } = DIMENSION_STYLE_KEYS[dimension];
  const insets = edges.map(
    (edge) =>
      getPoints(style[`padding${edge}`] ?? style[`padding${axis}`] ?? style.padding) +
      getPoints(style.borderWidth),
  );
  // An icon takes its size from props.
  const fixedSize = getPoints(style[dimension] ?? element.props[dimension]);
  const size = fixedSize || sum(insets) + estimateContentSize(element, dimension);
  return Math.max(size, getPoints(style[minimum]));
}

function estimateContentSize(element: TestElement, dimension: Dimension): number {
  const style = getStyle(element);
  if (getHostType(element) === 'Text') {
    const characterCount = String(element.props.children).length;
    return dimension === 'height'
      ? getPoints(style.lineHeight)
      : characterCount * CHARACTER_WIDTH_EM * getPoints(style.fontSize);
  }
  const childSizes = listHostChildren(element)
    .filter((child) => getStyle(child).position !== 'absolute')
    .map((child) => estimateSize(child, dimension));
  const isMainAxis = (style.flexDirection === 'row') === (dimension === 'width');
  return isMainAxis ? sum(childSizes) : Math.max(0, ...childSizes);
}

/** Such a width depends on the screen. The browser's accessibility project measures it. */
function hasFlexibleWidth(element: TestElement): boolean {
  const style = getStyle(element);
  if (style.width !== undefined) return typeof style.width === 'string';
  const parentStyle = getStyle(getHostParent(element));
  return parentStyle.flexDirection === 'row'
    ? getPoints(style.flex ?? style.flexGrow) > 0
    : (style.alignSelf ?? parentStyle.alignItems ?? 'stretch') === 'stretch';
}

function listSizeViolations(element: TestElement): string[] {
  const dimensions: Dimension[] = hasFlexibleWidth(element) ? ['height'] : ['width', 'height'];
  return dimensions.flatMap((dimension) => {
    const size = estimateSize(element, dimension);
    return size < MIN_CONTROL_SIZE_POINTS ? `has a ${dimension} of ${size} points` : [];
  });
}

/** Describes each missing role, missing label and, teeth apart, size below 44 points. */
export function listControlViolations(controls: readonly ScreenControl[]): string[] {
  return controls.flatMap(({ element, type, role, label }) =>
    [
      ...(role ? [] : ['has no role']),
      ...(label ? [] : ['has no label']),
      ...(type === 'tooth' ? [] : listSizeViolations(element)),
    ].map((violation) => `${role ?? type} "${label}" ${violation}`),
  );
}
