import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Action } from '../../ui';

export const CASES_PATH = '/';

/** `navigate` ignores a repeated call, so a double tap opens one Designer. */
export function openDesigner(caseId: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/case/[id]', params: { id: caseId } });
}

export function openExport(caseId: string): void {
  router.navigate(`/case/${caseId}/export`);
}

export function openCasesTab(): void {
  // dismissTo does not switch tabs when the stack has nothing to dismiss.
  if (router.canDismiss()) router.dismissTo(CASES_PATH);
  else router.navigate(CASES_PATH);
}

export const OPEN_CASES_ACTION: Action = { label: 'Go to Cases', onPress: openCasesTab };
