import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../tests/helpers/deviceEvents';
import { useToast, type ToastOptions } from './overlayContext';
import { OverlayProvider } from './OverlayProvider';

function showToasts(...toasts: ToastOptions[]): void {
  const { result } = renderHook(useToast, { wrapper: OverlayProvider });
  for (const toast of toasts) act(() => result.current(toast));
}

beforeEach(() => jest.useFakeTimers());

describe('useToast', () => {
  it('shows only the latest message', () => {
    showToasts({ message: 'Case renamed.' }, { message: 'Case deleted.' });

    expect(screen.getByRole('alert')).toHaveTextContent('Case deleted.');
  });

  it('hides a short message within 4 seconds', async () => {
    showToasts({ message: 'Case deleted.' });

    await advanceTime(4000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('still shows a 100-character message after 7 seconds', async () => {
    showToasts({ message: 'x'.repeat(100) });

    await advanceTime(7000);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('runs its action on a press', () => {
    const onPress = jest.fn();
    showToasts({ message: 'Clasp removed.', action: { label: 'Undo', onPress } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('hides after its action is pressed', () => {
    const onPress = jest.fn();
    showToasts({ message: 'Clasp removed.', action: { label: 'Undo', onPress } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
