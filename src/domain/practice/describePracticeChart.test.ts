import { buildAddEdit, buildBlankDesign, editDesign } from '../../../tests/helpers/designBuilders';
import { describePracticeChart } from './describePracticeChart';

describe('describePracticeChart', () => {
  it('lists the missing teeth and the components', () => {
    const design = editDesign(
      buildBlankDesign({ missing: [35, 36] }),
      buildAddEdit('meshwork', 'lattice', 35, 36),
    );

    expect(describePracticeChart(design, 'FDI')).toBe(
      'Mandibular arch, missing 35 and 36. Meshwork over 35–36.',
    );
  });
});
