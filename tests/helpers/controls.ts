import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime } from './deviceEvents';

const SHEET_TRANSITION_MS = 300;

type ControlRole = 'button' | 'radio' | 'switch';

/** Waits for the control to appear, and advances no timer after the press. */
export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Advances the timers after the press, by default until a sheet has opened or closed. */
export async function pressButton(
  name: string | RegExp,
  settleDurationMs = SHEET_TRANSITION_MS,
): Promise<void> {
  await fireEventAsync.press(screen.getByRole('button', { name }));
  await advanceTime(settleDurationMs);
}

export async function selectOption(name: string): Promise<void> {
  await fireEventAsync.press(screen.getByRole('radio', { name }));
}
