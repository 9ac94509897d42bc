import { summarizeFindings } from '../../../../tests/helpers/checkFixtures';
import { buildFulcrumExample } from './fulcrumExample';

describe('buildFulcrumExample', () => {
  it('has no finding with the indirect retainer', () => {
    expect(summarizeFindings(buildFulcrumExample(true))).toEqual([]);
  });

  it('lacks only indirect retention without it', () => {
    expect(summarizeFindings(buildFulcrumExample(false))).toEqual([
      'error indirect-retainer-missing 43',
    ]);
  });
});
