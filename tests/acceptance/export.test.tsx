import { pressControl } from '../helpers';
import { CLASS_I_MISSING_TEETH, createFirstCase, tapTeeth } from '../helpers/designer';

it('acceptance check 9: the PDF has the chart, labels, legend and disclaimer, and is shared', async () => {
  const { services } = await createFirstCase('Mandibular');
  await tapTeeth(CLASS_I_MISSING_TEETH);
  await pressControl('button', 'Auto framework');
  await pressControl('button', 'Export');

  await pressControl('button', 'Share');

  const [{ html }] = services.pdf.requests;
  expect(html).toContain('aria-label="Mandibular chart"');
  expect(html).toContain('>Lingual bar</text>');
  expect(html).toContain('aria-label="Legend"');
  expect(html).toContain('For educational use only.');
  expect(services.sharing.requests).toMatchObject([{ file: { fileName: 'Clinic seminar 4.pdf' } }]);
});
