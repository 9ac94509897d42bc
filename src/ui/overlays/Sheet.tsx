import { use, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DoubleTapGuard } from './DoubleTapGuard';
import { useModalQueue } from './modalQueue';
import { useOverlayCommands, OverlayStateContext } from './overlayContext';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useRetainedProps, useTransitionProgress } from './transition';

/**
 * A modal bottom sheet. A sibling sheet waits until this one has closed; to stack two sheets,
 * render the second among the children of the first.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const retainedProps = useRetainedProps(props);
  return retainedProps && <SheetModal {...retainedProps} />;
}

function SheetModal(props: SheetProps): ReactElement | null {
  const { visible, title, onClose } = props;
  const canPresent = useModalQueue();
  const progress = useTransitionProgress(visible && canPresent);
  const { confirmation } = use(OverlayStateContext);
  const { resolveConfirmation } = useOverlayCommands();

  // While a Modal is open, Android's back button calls onRequestClose instead of BackHandler.
  function handleRequestClose(): void {
    if (confirmation) resolveConfirmation(false);
    else if (visible) onClose();
  }

  if (!canPresent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleRequestClose}
    >
      <GestureHandlerRootView>
        <OverlayHost isActive={visible}>
          {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
          <KeyboardAvoidingView
            behavior="padding"
            aria-hidden={!visible}
            style={[styles.layer, !visible && styles.exitingLayer]}
          >
            <Scrim progress={progress} onPress={onClose} />
            <SheetPanel {...props} progress={progress} />
          </KeyboardAvoidingView>
          <DoubleTapGuard />
        </OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end' },
  exitingLayer: { pointerEvents: 'none' },
});
