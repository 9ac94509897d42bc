import { buildDesign } from '../../../tests/helpers/designBuilders';
import { formatDesignSubtitle, summarizeClasps } from './designSummary';

describe('summarizeClasps', () => {
  it('merges equal clasps in equal undercuts', () => {
    const design = buildDesign({ missing: [36, 37, 46, 47], undercuts: { 35: 'MB', 45: 'MB' } });

    expect(summarizeClasps(design, 'FDI')).toEqual([
      { title: 'RPI on 45 and 35', undercuts: 'MB · 0.25 mm' },
    ]);
  });

  it('names both undercuts of an embrasure clasp, in the given notation', () => {
    const design = buildDesign({ missing: [36, 37], undercuts: { 35: 'MB', 46: 'MB', 47: 'DB' } });

    expect(summarizeClasps(design, 'Palmer')[0]).toEqual({
      title: 'Embrasure on LR6–LR7',
      undercuts: 'MB, DB · 0.25 mm',
    });
  });
});

describe('formatDesignSubtitle', () => {
  it('names the arch and the major connector', () => {
    expect(formatDesignSubtitle(buildDesign({ missing: [36] }))).toBe('Mandibular · Lingual bar');
  });
});
