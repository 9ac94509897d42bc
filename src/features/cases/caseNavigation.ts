import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** `navigate` ignores a repeated call, so a double tap opens one Designer. */
export function openDesigner(caseId: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/case/[id]', params: { id: caseId } });
}

export function returnToCases(): void {
  router.dismissTo('/');
}
