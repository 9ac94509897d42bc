import type { ReactNode } from 'react';

import { useToast } from '../../ui';
import { useSettings } from '../settings';
import { DisclaimerScreen } from './DisclaimerScreen';

/**
 * Renders the disclaimer instead of `children` until it is accepted. Wrapped around the root
 * navigator, it covers every route, and a deep link opens once the navigator mounts.
 */
export function DisclaimerGuard({ children }: { children: ReactNode }): ReactNode {
  const { settings, saveSettings } = useSettings();
  const showToast = useToast();

  async function handleAccept(): Promise<void> {
    const isSaved = await saveSettings({ disclaimerAccepted: true });
    if (isSaved) return;
    showToast({
      tone: 'error',
      message: 'Your answer could not be saved. Your device may be low on storage.',
    });
  }

  return settings.disclaimerAccepted ? children : <DisclaimerScreen onAccept={handleAccept} />;
}
