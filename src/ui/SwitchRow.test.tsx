import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

describe('SwitchRow', () => {
  it.each([
    [false, true],
    [true, false],
  ])('changes from %s to %s on a press', (checked, expectedValue) => {
    const onChange = jest.fn();
    render(<SwitchRow label="Palatal torus" checked={checked} onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Palatal torus', checked }));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});
