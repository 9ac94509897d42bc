import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Modal, Platform, type AppStateStatus } from 'react-native';

/** Advances Jest's fake timers by `durationMs` and commits the resulting renders. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  await act(async () => {
    DeviceEventEmitter.emit('appStateDidChange', { app_state: status });
  });
}

/**
 * Sends Android's back button event. Android delivers it to the top Modal, if one is open, instead
 * of BackHandler. iOS has no such button, so there the equivalent back navigation is performed.
 */
export async function pressSystemBack(): Promise<void> {
  const topModal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible !== false);
  await act(async () => {
    if (topModal) {
      topModal.props.onRequestClose();
    } else if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else if (router.canGoBack()) {
      router.back();
    }
  });
}
