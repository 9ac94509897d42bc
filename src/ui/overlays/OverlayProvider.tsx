import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { announceMessage } from '../announceMessage';
import {
  OverlayCommandsContext,
  OverlayStateContext,
  type ConfirmOptions,
  type OverlayCommands,
  type ToastOptions,
} from './overlayContext';
import { OverlayHost } from './OverlayHost';

const TOAST_BASE_DURATION_MS = 3000;
const TOAST_DURATION_PER_CHARACTER_MS = 50;

/** Holds the one confirmation dialog and the one toast of the app. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [confirmation, setConfirmation] = useState<ConfirmOptions | null>(null);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const resolverRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const commands = useMemo<OverlayCommands>(
    () => ({
      requestConfirmation(options) {
        // A new request cancels the pending one, so one answer never confirms two actions.
        resolverRef.current?.(false);
        Keyboard.dismiss();
        setToast(null);
        setConfirmation(options);
        return new Promise((resolve) => {
          resolverRef.current = resolve;
        });
      },
      resolveConfirmation(isConfirmed) {
        setConfirmation(null);
        resolverRef.current?.(isConfirmed);
      },
      showToast(options) {
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        // A copy restarts the timeout when the same options are shown again.
        setToast({ ...options });
        announceMessage(options.message);
      },
      hideToast() {
        setToast(null);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      TOAST_BASE_DURATION_MS + toast.message.length * TOAST_DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(commands.hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, commands]);

  const state = useMemo(() => ({ confirmation, toast }), [confirmation, toast]);

  return (
    <OverlayCommandsContext value={commands}>
      <OverlayStateContext value={state}>
        <OverlayHost isActive>{children}</OverlayHost>
      </OverlayStateContext>
    </OverlayCommandsContext>
  );
}
