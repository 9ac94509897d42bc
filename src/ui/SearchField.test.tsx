import { fireEvent, render, screen } from '@testing-library/react-native';

import { SearchField } from './SearchField';

describe('SearchField', () => {
  it('has no clear button while it is empty', () => {
    render(<SearchField label="Search cases" value="" onChangeText={jest.fn()} />);

    expect(screen.queryByRole('button', { name: 'Clear search' })).toBeNull();
  });

  it('reports an empty value when cleared', () => {
    const onChangeText = jest.fn();
    render(<SearchField label="Search cases" value="molar" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});
