import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { hapticsService } from './hapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('playFeedback', () => {
  it.each([
    ['tap', 'clock-tick'],
    ['success', 'virtual-key'],
    ['error', 'long-press'],
  ] as const)('plays %s as %s on Android', (feedback, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    hapticsService.playFeedback(feedback);

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(expected);
  });

  it('plays tap as selection feedback on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    hapticsService.playFeedback('tap');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['success', 'error'] as const)('plays %s as notification feedback on iOS', (feedback) => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    hapticsService.playFeedback(feedback);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(feedback);
  });
});
