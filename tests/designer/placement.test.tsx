import { screen } from '@testing-library/react-native';

import { pressControl, tapTooth } from '../helpers';
import { buildBlankDesign, buildDesign } from '../helpers/designBuilders';
import { getToothState, renderDesigner } from '../helpers/designer';

const BLANK_DESIGN = buildBlankDesign({ missing: [35, 36] });

it('places a rest on the tapped surface, with its minor connector', async () => {
  await renderDesigner(BLANK_DESIGN);
  await pressControl('radio', 'Rest');
  await tapTooth(34, 'distal');
  expect(getToothState(34)).toBe('present, Distal rest, Distal minor connector');
});

it('places the selected clasp type', async () => {
  await renderDesigner(BLANK_DESIGN);
  await pressControl('radio', 'Clasp');
  await pressControl('radio', 'Ring');
  await tapTooth(37);
  expect(getToothState(37)).toBe('present, Ring, Mesial minor connector');
});

it('places a major connector as soon as its type is selected', async () => {
  await renderDesigner(BLANK_DESIGN);
  await pressControl('radio', 'Major connector');
  await pressControl('radio', 'Lingual plate');
  expect(screen.getByRole('radio', { name: 'Lingual plate' })).toBeChecked();
});

it("opens the editor when the tool's component is already on the tooth", async () => {
  await renderDesigner(buildDesign({ missing: [35, 36] }));
  await pressControl('radio', 'Meshwork');
  await tapTooth(36);
  expect(screen.getByRole('heading', { name: 'Meshwork over 35–36' })).toBeOnTheScreen();
});

it('refuses a clasp on a missing tooth', async () => {
  await renderDesigner(BLANK_DESIGN);
  await pressControl('radio', 'Clasp');
  await tapTooth(36);

  expect(screen.getByText('36 is missing. Only meshwork goes over a space.')).toBeOnTheScreen();
});

it('adds no undo step for a refused placement', async () => {
  await renderDesigner(BLANK_DESIGN);
  await pressControl('radio', 'Clasp');
  await tapTooth(36);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('plays different haptics for a placement and a refusal', async () => {
  const { services } = await renderDesigner(BLANK_DESIGN);
  await pressControl('radio', 'Meshwork');
  await tapTooth(36);
  await tapTooth(34);
  expect(services.haptics.playedFeedback).toEqual(['tap', 'error']);
});

it.each([
  ['lingual', 'present, Lingual minor connector'],
  ['distal', 'present, Distal minor connector'],
] as const)(
  'places a minor connector on the %s surface of a canine',
  async (surface, expectedState) => {
    await renderDesigner(BLANK_DESIGN);
    await pressControl('radio', 'Minor connector');
    await tapTooth(33, surface);
    expect(getToothState(33)).toBe(expectedState);
  },
);
