import { buildExample } from './buildExample';
import { SITUATION_EXAMPLES } from './componentExamples';
import { getShownComponent, listAcceptedAlternatives, listSituations } from './shownComponents';

describe('listSituations', () => {
  it('lists the situations of a bounded abutment', () => {
    expect(listSituations('bounded')).toEqual(['molarMesial', 'spanOpposite', 'spanAdjacent']);
  });
});

describe('listAcceptedAlternatives', () => {
  it.each([
    ['terminalMB', ['Combination', 'RPA', 'I-bar']],
    ['terminalMBShallowVestibule', ['Combination']],
    ['terminalDB', ['Reverse Akers', 'Modified T-bar']],
    ['terminalML', []],
    ['terminalDL', []],
    ['molarMesial', ['Reverse Akers']],
    ['spanOpposite', ['Combination', 'I-bar']],
    ['spanAdjacent', ['Embrasure', 'I-bar', 'Modified T-bar']],
  ] as const)('for %s returns %j', (situation, expectedLabels) => {
    const example = buildExample(SITUATION_EXAMPLES[situation]);

    const labels = listAcceptedAlternatives(example, getShownComponent(example, 'clasp'), 'FDI');

    expect(labels).toEqual(expectedLabels);
  });
});
