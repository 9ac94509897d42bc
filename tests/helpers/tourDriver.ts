import { fireEventAsync, screen } from '@testing-library/react-native';

import type { TourDriver } from './featureTour';
import { advanceTime, tapTooth, type RenderedApp } from './index';
import { listScreenInputs, type ScreenControl, type TestElement } from './screenInputs';

/** Longer than a sheet's transition, and than a card's exit followed by the input lock. */
const SETTLE_DURATION_MS = 700;

/** `onScreen` receives the available controls before each press and each text entry. */
export function createTourDriver(
  app: RenderedApp,
  onScreen?: (controls: ScreenControl[]) => void,
): TourDriver {
  function getControl(role: string | RegExp, name: string | RegExp): TestElement {
    const { controls } = listScreenInputs();
    onScreen?.(controls);
    const match = controls.find(
      (control) => matchText(control.role ?? '', role) && matchText(control.label, name),
    );
    if (match) return match.element;
    const labels = controls.map(({ label }) => label).join(' | ');
    throw new Error(`no ${role} is named ${name} among: ${labels}`);
  }

  return {
    async pressControl(role, name) {
      await fireEventAsync.press(getControl(role, name));
      // A render that a timer causes is committed after the advance, and may start another timer.
      await advanceTime(SETTLE_DURATION_MS / 2);
      await advanceTime(SETTLE_DURATION_MS / 2);
    },
    typeText: (fieldLabel, text) => fireEventAsync.changeText(getControl(/box$/, fieldLabel), text),
    tapTooth,
    async advanceTime(durationMs) {
      app.services.clock.advanceWithoutTimers(durationMs);
      await advanceTime(1000);
      await advanceTime(1000);
    },
    async restartApp() {
      app = await app.restartApp();
    },
    async expectText(text) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  };
}

function matchText(text: string, pattern: string | RegExp): boolean {
  return typeof pattern === 'string' ? text === pattern : pattern.test(text);
}
