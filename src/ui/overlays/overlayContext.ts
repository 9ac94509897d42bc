import { createContext, use } from 'react';

import type { Action } from '../Button';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: Omit<Action, 'icon'>;
}

export interface OverlayCommands {
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  resolveConfirmation: (isConfirmed: boolean) => void;
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

interface OverlayState {
  confirmation: ConfirmOptions | null;
  toast: ToastOptions | null;
}

// Commands have their own context so that a toast does not re-render the screen that shows it.
export const OverlayCommandsContext = createContext<OverlayCommands | null>(null);
export const OverlayStateContext = createContext<OverlayState>({ confirmation: null, toast: null });

export function useOverlayCommands(): OverlayCommands {
  const commands = use(OverlayCommandsContext);
  if (!commands) throw new Error('useOverlayCommands requires an OverlayProvider ancestor');
  return commands;
}

/** The returned function resolves to false when the dialog is cancelled or dismissed. */
export function useConfirm(): OverlayCommands['requestConfirmation'] {
  return useOverlayCommands().requestConfirmation;
}

export function useToast(): OverlayCommands['showToast'] {
  return useOverlayCommands().showToast;
}
