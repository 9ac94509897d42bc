import { router } from 'expo-router';

import type { GuidePage } from './content/guidePages';

/** `navigate` ignores a repeated call, so a double tap opens one page. */
export function openPage(page: GuidePage): void {
  router.navigate(page.path);
}
