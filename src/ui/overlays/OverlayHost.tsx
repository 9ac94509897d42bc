import { use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { ModalQueueContext } from './modalQueue';
import { OverlayStateContext } from './overlayContext';
import { Toast } from './Toast';

interface OverlayHostProps {
  /** False while the enclosing sheet closes. */
  isActive: boolean;
  children: ReactNode;
}

/**
 * The root of a native window: the app's, or a sheet's Modal. The topmost host draws the dialog
 * and the toast as plain views, so they appear above a sheet without a second Modal.
 */
export function OverlayHost({ isActive, children }: OverlayHostProps): ReactElement {
  const { confirmation, toast } = use(OverlayStateContext);
  const [modalIds, setModalIds] = useState<readonly string[]>([]);
  const queue = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);
  const isTopmost = isActive && modalIds.length === 0;
  const showsDialog = isTopmost && confirmation !== null;

  return (
    <ModalQueueContext value={queue}>
      <View aria-hidden={showsDialog} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isTopmost && toast && <Toast {...toast} />}
      {showsDialog && <ConfirmDialog {...confirmation} />}
    </ModalQueueContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
