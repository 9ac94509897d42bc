import {
  extendCase,
  LOWER_CLASS_I,
  summarizeFindings,
  UPPER_CLASS_IV,
} from '../../../../tests/helpers/checkFixtures';
import {
  buildAddEdit,
  buildDesign,
  buildRemoveEdit,
} from '../../../../tests/helpers/designBuilders';

describe('meshwork-missing', () => {
  it('reports a span without meshwork', () => {
    const design = buildDesign(LOWER_CLASS_I, buildRemoveEdit('meshwork', 'lattice', 36, 37));

    expect(summarizeFindings(design)).toEqual(['error meshwork-missing 36']);
  });

  it('reports the uncovered part of a span', () => {
    const design = buildDesign(
      UPPER_CLASS_IV,
      buildRemoveEdit('meshwork', 'lattice', 11, 21),
      buildAddEdit('meshwork', 'lattice', 11),
    );

    expect(summarizeFindings(design)).toEqual(['error meshwork-missing 21']);
  });

  it('accepts a missing third molar without meshwork', () => {
    const design = buildDesign(extendCase(LOWER_CLASS_I, { missing: [38] }));

    expect(summarizeFindings(design)).toEqual([]);
  });
});
