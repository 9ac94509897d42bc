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

function firePanelLayout(height: number): void {
  fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout: { height } } });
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

  it('reports its measured height', () => {
    const onHeightChange = jest.fn();
    render(<CheckSheet onHeightChange={onHeightChange} />);

    firePanelLayout(320);

    expect(onHeightChange).toHaveBeenLastCalledWith(320);
  });

  it('reports a height of 0 as soon as it starts to close', () => {
    const onHeightChange = jest.fn();
    render(<CheckSheet onHeightChange={onHeightChange} />);
    firePanelLayout(320);

    screen.rerender(<CheckSheet onHeightChange={onHeightChange} visible={false} />);

    expect(onHeightChange).toHaveBeenLastCalledWith(0);
  });
});
