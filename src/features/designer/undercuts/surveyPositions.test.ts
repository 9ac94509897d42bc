import { buildDesign, getFdiNumber } from '../../../../tests/helpers/designBuilders';
import { analyzeArch } from '../../../domain';
import { findAdjacentPositions, listSurveyPositions } from './surveyPositions';

describe('listSurveyPositions', () => {
  it('includes clasped teeth that border no span', () => {
    const { dentition, components } = buildDesign({ missing: [36, 37] });
    const positions = listSurveyPositions(analyzeArch(dentition), components);
    expect(positions.map((position) => getFdiNumber('mandibular', position))).toEqual([47, 46, 35]);
  });
});

describe('findAdjacentPositions', () => {
  it('wraps around after the last position', () => {
    expect(findAdjacentPositions([2, 4, 13], 13)).toEqual({ previous: 4, next: 2 });
  });

  it('steps from a position that is not in the list', () => {
    expect(findAdjacentPositions([2, 4, 13], 8)).toEqual({ previous: 4, next: 13 });
  });

  it('returns no step when there is no other position', () => {
    expect(findAdjacentPositions([4], 4)).toEqual({ previous: undefined, next: undefined });
  });
});
