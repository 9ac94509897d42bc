import { summarizeFindings } from '../../../../tests/helpers/checkFixtures';
import { analyzeArch, CLASP_SELECTION_TABLE, selectClasp } from '../../../domain';
import { buildExample } from './buildExample';
import {
  CLASP_EXAMPLES,
  MAJOR_CONNECTOR_EXAMPLES,
  REST_EXAMPLES,
  SITUATION_EXAMPLES,
  type ClaspSituation,
} from './componentExamples';
import { getShownComponent } from './shownComponents';

describe.each([
  ['clasp', CLASP_EXAMPLES],
  ['rest', REST_EXAMPLES],
  ['majorConnector', MAJOR_CONNECTOR_EXAMPLES],
] as const)('%s examples', (componentType, examples) => {
  it.each(Object.entries(examples))('shows %s', (expectedDetail, definition) => {
    const component = getShownComponent(buildExample(definition), componentType);

    expect(component.detail).toBe(expectedDetail);
  });

  it.each(Object.entries(examples))('has no finding for %s', (_, definition) => {
    expect(summarizeFindings(buildExample(definition))).toEqual([]);
  });
});

describe.each(Object.keys(SITUATION_EXAMPLES) as ClaspSituation[])('situation %s', (situation) => {
  it('selects its own row of the table', () => {
    const example = buildExample(SITUATION_EXAMPLES[situation]);
    const [position] = getShownComponent(example, 'clasp').toothPositions;

    const selection = selectClasp(analyzeArch(example.dentition), position);

    expect(selection).toBe(CLASP_SELECTION_TABLE[situation]);
  });

  it('has no finding', () => {
    expect(summarizeFindings(buildExample(SITUATION_EXAMPLES[situation]))).toEqual([]);
  });
});
