import { useEffect } from 'react';

import { announceMessage } from './announceMessage';

/** Announces `message` to screen readers on mount and whenever it changes, unless it is empty. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
