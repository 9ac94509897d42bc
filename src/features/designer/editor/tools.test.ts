import {
  buildBlankDesign,
  buildDesign,
  buildRemoveEdit,
  getFdiNumber,
} from '../../../../tests/helpers/designBuilders';
import {
  analyzeArch,
  createDesign,
  type ClaspType,
  type ComponentType,
  type Design,
} from '../../../domain';
import { listToolTargets } from './tools';

function summarizeTargets(
  { dentition, components }: Design,
  type: ComponentType,
  claspType: ClaspType = 'akers',
) {
  return listToolTargets(analyzeArch(dentition), components, { type, claspType }, 'FDI').map(
    ({ position, surface = 'tooth' }) => `${getFdiNumber(dentition.arch, position)} ${surface}`,
  );
}

describe('listToolTargets', () => {
  it('offers a cingulum on an anterior tooth and both halves of a posterior tooth', () => {
    const design = buildBlankDesign({ remaining: [33, 34] });
    expect(summarizeTargets(design, 'rest')).toEqual(['33 cingulum', '34 mesial', '34 distal']);
  });

  it('offers a bar clasp only beside a span', () => {
    const design = buildBlankDesign({ missing: [36] });
    expect(summarizeTargets(design, 'clasp', 'iBar')).toEqual(['35 tooth', '37 tooth']);
  });

  it('offers three minor connector surfaces on an anterior tooth', () => {
    const design = buildBlankDesign({ remaining: [33] });
    expect(summarizeTargets(design, 'minorConnector')).toEqual([
      '33 lingual',
      '33 mesial',
      '33 distal',
    ]);
  });

  it('omits occupied teeth', () => {
    const design = buildDesign({ missing: [36, 46] }, buildRemoveEdit('meshwork', 'lattice', 46));
    expect(summarizeTargets(design, 'meshwork')).toEqual(['46 tooth']);
  });

  it('offers nothing without a span', () => {
    expect(summarizeTargets(createDesign('maxillary'), 'rest')).toEqual([]);
  });
});
