import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Design } from '../../src/domain';
import { CHART_TEST_ID } from './chartPoints';
import { pressControl } from './controls';
import { renderApp, tapTooth } from './index';

const CASE_NAME = 'Clinic seminar 4';
export const CLASS_I_MISSING_TEETH = [36, 37, 46, 47];
export const AUTOSAVE_DELAY_MS = 1000;

export async function tapTeeth(fdiNumbers: number[]) {
  for (const fdiNumber of fdiNumbers) await tapTooth(fdiNumber);
}

export function getToothElement(fdiNumber: number) {
  return screen.getByLabelText(new RegExp(`^${fdiNumber}, `));
}

/** Returns what a screen reader says after the tooth's number and name. */
export function getToothState(fdiNumber: number) {
  const label: string = getToothElement(fdiNumber).props['aria-label'];
  return label.split(', ').slice(2).join(', ');
}

export async function performToothAction(fdiNumber: number, actionName: string) {
  await fireEventAsync(getToothElement(fdiNumber), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function openListedCase() {
  await pressControl('button', new RegExp(`^${CASE_NAME},`));
  await screen.findByTestId(CHART_TEST_ID);
}

/** Renders the app with one stored case, open in the Designer. */
export async function renderDesigner(design: Design, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({
    disclaimerAccepted: true,
    cases: [{ name: CASE_NAME, design }],
    initialUrl: ([caseId]) => `/case/${caseId}`,
    ...options,
  });
  await screen.findByTestId(CHART_TEST_ID);
  return app;
}

/** Accepts the disclaimer of a fresh install, and creates a case. */
export async function createFirstCase(arch: 'Maxillary' | 'Mandibular') {
  const app = await renderApp();
  await pressControl('button', 'I understand');
  await pressControl('button', 'New case');
  await fireEventAsync.changeText(await screen.findByLabelText('Case name'), CASE_NAME);
  await pressControl('radio', arch);
  await pressControl('button', 'Create case');
  await screen.findByTestId(CHART_TEST_ID);
  return app;
}
