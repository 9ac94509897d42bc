import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** While a returned promise is pending, the control ignores further presses. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  role: Role;
  'aria-label': string;
  onPress: PressHandler;
  /** False for a disabled control whose content must stay readable. */
  dimWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Base of every control: requires a role and a label, and shows the pressed and disabled states. */
export function Touchable({
  onPress,
  disabled,
  dimWhenDisabled = true,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && dimWhenDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
