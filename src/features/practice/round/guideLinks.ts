import { router, type Href } from 'expo-router';

import type { PracticeItem } from '../../../domain';

function getGuideHref(item: PracticeItem): Href {
  switch (item.mode) {
    case 'approveReturn':
      return `/guide/rule/${item.flawedCase.ruleId}`;
    case 'whichClasp':
      return `/guide/clasp/${item.correctAnswer}`;
    case 'nameClass':
      return '/guide/classes';
  }
}

export function openGuidePage(item: PracticeItem): void {
  router.navigate(getGuideHref(item));
}
