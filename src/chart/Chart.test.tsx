import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { createDentition } from '../domain';
import { Chart } from './Chart';

const dentition = createDentition('maxillary');

it('is one labelled image to screen readers', () => {
  render(<Chart dentition={dentition} label="Maxillary arch" />);

  expect(screen.getByRole('img', { name: 'Maxillary arch' })).toBeOnTheScreen();
});

it('is hidden from screen readers without a label', () => {
  render(<Chart dentition={dentition} label={null} />);

  expect(screen.queryByRole('img')).toBeNull();
});

it('gives a close-up a view box of the requested aspect ratio', () => {
  render(<Chart dentition={dentition} label={null} closeUpPositions={[3]} aspectRatio={2} />);

  const [, , width, height] = screen.UNSAFE_getByType(Svg).props.viewBox.split(' ');
  expect(width / height).toBeCloseTo(2);
});
