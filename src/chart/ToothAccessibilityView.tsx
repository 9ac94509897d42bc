import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getToothFrame, type Arch } from '../domain';
import { getToothViewPoint, getViewScale } from './scene/viewBoxes';

export interface ToothDescription {
  readonly label: string;
  readonly hint?: string;
  readonly selected?: boolean;
  /** Actions besides `activate`. */
  readonly actions?: readonly { readonly name: string; readonly label: string }[];
}

interface ToothAccessibilityViewProps extends ToothDescription {
  readonly arch: Arch;
  readonly position: number;
  readonly chartWidth: number;
  readonly onAction: (position: number, actionName: string) => void;
}

const ACTIVATE_ACTION = { name: 'activate' };

/**
 * Represents a crown to screen readers, since SVG shapes expose no role or state. It handles no
 * touches, so they reach the chart's gesture detector.
 */
export const ToothAccessibilityView = memo(function ToothAccessibilityView({
  arch,
  position,
  chartWidth,
  label,
  hint,
  selected,
  actions = [],
  onAction,
}: ToothAccessibilityViewProps): ReactElement {
  const center = getToothViewPoint(arch, position, chartWidth);
  const size = getToothFrame(arch, position).width * getViewScale(chartWidth);
  return (
    <View
      accessible
      role="button"
      aria-label={label}

      // ARIA does not allow `aria-selected` on a button.
      accessibilityState={{ selected }}
      accessibilityHint={hint}
      accessibilityActions={[ACTIVATE_ACTION, ...actions]}
      onAccessibilityAction={(event) => onAction(position, event.nativeEvent.actionName)}
      // Without this handler, VoiceOver's double tap becomes a touch at the view's centre.
      onAccessibilityTap={() => onAction(position, ACTIVATE_ACTION.name)}
      style={{
        position: 'absolute',
        left: center.x - size / 2,
        top: center.y - size / 2,
        width: size,
        height: size,
      }}
    />
  );
}, isEqual);
