import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

it('has the line height of its variant', () => {
  render(<Text variant="heading">Class II</Text>);

  expect(screen.getByText('Class II')).toHaveStyle({ lineHeight: 26 });
});

it('omits the line height with adjustsFontSizeToFit', () => {
  render(
    <Text variant="heading" adjustsFontSizeToFit>
      Class II
    </Text>,
  );

  expect(screen.getByText('Class II')).not.toHaveStyle({ lineHeight: 26 });
});
