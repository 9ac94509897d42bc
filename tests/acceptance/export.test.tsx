import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp, tapTooth } from '../helpers';
import { pressButton, typeCaseName } from '../helpers/caseList';

it('acceptance check 9: the PDF has the chart, labels, legend and disclaimer, and is shared', async () => {
  const { services } = await renderApp();
  await pressButton('I understand');
  await pressButton('New case');
  await typeCaseName('Seminar');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Mandibular' }));
  await pressButton('Create case');
  for (const fdiNumber of [36, 37, 46, 47]) await tapTooth(fdiNumber);
  await pressButton('Auto framework');
  await pressButton('Export');

  await pressButton('Share');

  const [{ html }] = services.pdf.requests;
  expect(html).toContain('aria-label="Mandibular chart"');
  expect(html).toContain('>Lingual bar</text>');
  expect(html).toContain('aria-label="Legend"');
  expect(html).toContain('For educational use only.');
  expect(services.sharing.requests).toMatchObject([{ file: { fileName: 'Seminar.pdf' } }]);
});
