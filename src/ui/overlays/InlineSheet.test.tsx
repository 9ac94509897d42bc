import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { pressSystemBack } from '../../../tests/helpers/deviceEvents';
import { InlineSheet } from './InlineSheet';

function CheckSheet(props: Partial<ComponentProps<typeof InlineSheet>>): ReactElement {
  return (
    <InlineSheet visible title="Design check" onClose={jest.fn()} {...props}>
      {null}
    </InlineSheet>
  );
}

beforeEach(() => jest.useFakeTimers());

describe('InlineSheet', () => {
  if (Platform.OS === 'android') {
    it.each([
      [1, true],
      [0, false],
    ])('handles %i back presses when isScreenFocused is %s', async (expectedCount, isFocused) => {
      const onClose = jest.fn();
      render(<CheckSheet onClose={onClose} isScreenFocused={isFocused} />);

      await pressSystemBack();

      expect(onClose).toHaveBeenCalledTimes(expectedCount);
    });
  }
  it('calls onClose from its Close button', () => {
    const onClose = jest.fn();
    render(<CheckSheet onClose={onClose} />);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
