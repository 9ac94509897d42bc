import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface InputBlockerProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Absorbs touches, so that a tap meant for the previous screen cannot press a control of this one. */
export function InputBlocker({ isEnabled, children }: InputBlockerProps): ReactElement {
  return (
    <View collapsable={false} style={[styles.container, isEnabled && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocking: { pointerEvents: 'box-only' },
});
