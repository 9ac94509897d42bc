import { fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from './Stepper';

const RANGE_PROPS = { label: 'Modifications', min: 0, max: 4 };

// A press schedules an announcement, whose timer must not outlive the test.
beforeEach(() => jest.useFakeTimers());

describe('Stepper', () => {
  it.each([
    ['Decrease modifications', 1],
    ['Increase modifications', 3],
  ])('"%s" changes 2 to %i', (name, expectedValue) => {
    const onChange = jest.fn();
    render(<Stepper {...RANGE_PROPS} value={2} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['Decrease modifications', 0],
    ['Increase modifications', 4],
  ])('disables "%s" at %i', (name, value) => {
    render(<Stepper {...RANGE_PROPS} value={value} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('hides its value when disabled', () => {
    render(<Stepper {...RANGE_PROPS} value={2} onChange={jest.fn()} disabled />);

    expect(screen.queryByText('2')).toBeNull();
  });
});
