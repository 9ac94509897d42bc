import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

async function pressButton(): Promise<void> {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

describe('Button', () => {
  it('ignores a press while the promise of the previous press is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);
    await pressButton();

    await pressButton();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a press after the promise of the previous press has resolved', async () => {
    const onPress = jest.fn(() => Promise.resolve());
    render(<Button label="Save" onPress={onPress} />);
    await pressButton();

    await pressButton();

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it.each([{ busy: true }, { disabled: true }])('ignores a press with %o', async (stateProps) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...stateProps} />);

    await pressButton();

    expect(onPress).not.toHaveBeenCalled();
  });

  it('exposes the busy state to screen readers', () => {
    render(<Button label="Save" onPress={jest.fn()} busy />);

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});
