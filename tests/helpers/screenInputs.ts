import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

export type TestElement = typeof screen.UNSAFE_root;

export interface ScreenControl {
  readonly element: TestElement;
  readonly type: 'pressable' | 'textField' | 'tooth';
  readonly role: string | undefined;
  /** Empty if the control has no label. */
  readonly label: string;
  readonly isDisabled: boolean;
  /** The test ID of the nearest enclosing gesture. */
  readonly gestureId: string | undefined;
}

export interface ScreenInputs {
  readonly controls: ScreenControl[];
  readonly gestures: GestureType[];
}

/** Returns null for a composite element. */
export function getHostType({ type }: TestElement): string | null {
  return typeof type === 'string' ? type : null;
}

function getControlType(element: TestElement): ScreenControl['type'] | null {
  const { props } = element;
  if (getHostType(element) === 'TextInput') return 'textField';
  if (props.onClick || props.onPress) return 'pressable';
  return props.onAccessibilityTap ? 'tooth' : null;
}

function createControl(element: TestElement, gestureId: string | undefined): ScreenControl | null {
  const type = getControlType(element);
  if (type === null) return null;
  const { props } = element;
  const implicitRole = type === 'textField' ? 'textbox' : undefined;
  return {
    element,
    type,
    role: props.role ?? props.accessibilityRole ?? implicitRole,
    label: props['aria-label'] ?? props.accessibilityLabel ?? '',
    isDisabled: props.accessibilityState?.disabled === true,
    gestureId,
  };
}

function isInertSubtree({ props }: TestElement): boolean {
  const style: ViewStyle = StyleSheet.flatten(props.style) ?? {};
  const pointerEvents = props.pointerEvents ?? style.pointerEvents;
  return (
    props['aria-hidden'] === true ||
    style.display === 'none' ||
    pointerEvents === 'none' ||
    pointerEvents === 'box-only'
  );
}

/**
 * Lists the controls and gestures that can receive input now: those of the topmost window that are
 * neither hidden nor blocked. A control is recognised by its handlers, so it needs no role or label.
 */
export function listScreenInputs(): ScreenInputs {
  let topWindow: ScreenInputs = { controls: [], gestures: [] };

  /** `inputs` is null inside an inert subtree, which may still contain a Modal. */
  function visitElement(element: TestElement, inputs: ScreenInputs | null, gestureId?: string) {
    if (element.type === Svg) return;
    if (element.type === GestureDetector) {
      const gestures: GestureType[] = element.props.gesture.toGestureArray();
      inputs?.gestures.push(...gestures);
      gestureId = gestures[0].config.testId;
    } else if (getHostType(element) === 'Modal') {
      topWindow = { controls: [], gestures: [] };
      inputs = topWindow;
    } else if (getHostType(element) && inputs) {
      if (isInertSubtree(element)) inputs = null;
      const control = createControl(element, gestureId);
      if (control) inputs?.controls.push(control);
    }
    for (const child of element.children) {
      if (typeof child !== 'string') visitElement(child, inputs, gestureId);
    }
  }

  visitElement(screen.UNSAFE_root, topWindow);
  return topWindow;
}
