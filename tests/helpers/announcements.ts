import { AccessibilityInfo } from 'react-native';

import { advanceTime } from './deviceEvents';

const ANNOUNCEMENT_DELAY_MS = 100;

/** Returns what a screen reader is told as a result of `action`. Requires fake timers. */
export async function recordAnnouncements(action: () => unknown): Promise<string[]> {
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);
  await advanceTime(ANNOUNCEMENT_DELAY_MS);
  announceMock.mockClear();
  await action();
  await advanceTime(ANNOUNCEMENT_DELAY_MS);
  return announceMock.mock.calls.map(([message]) => message);
}
