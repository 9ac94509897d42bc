import { useEffect } from 'react';

import { useServices } from '../../../services';
import { useAnnouncement } from '../../../ui';

/** Announces `announcement` and plays the haptic for a right or wrong answer, once per mount. */
export function useAnswerFeedback(isCorrect: boolean, announcement: string): void {
  const { haptics } = useServices();
  useAnnouncement(announcement);
  useEffect(() => {
    haptics.playFeedback(isCorrect ? 'success' : 'error');
  }, [haptics, isCorrect]);
}
