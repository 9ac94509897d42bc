import {
  buildAddEdit,
  buildDesign,
  buildRemoveEdit,
  parseFdiNumber,
} from '../../../../tests/helpers/designBuilders';
import { CLASS_I_CASE, CLASS_III_CASE } from '../../../../tests/helpers/gradingFixtures';
import { explainModelAnswer, listDifferingPositions } from './modelAnswer';

const MODEL_DESIGN = buildDesign(CLASS_I_CASE);
const RPA_DESIGN = buildDesign(CLASS_I_CASE, buildAddEdit('clasp', 'rpa', 35));

describe('explainModelAnswer', () => {
  it("flags the components that the student's design lacks", () => {
    const notes = explainModelAnswer(MODEL_DESIGN, RPA_DESIGN, 'FDI').flatMap(
      (section) => section.notes,
    );

    expect(notes.filter(({ isMatched }) => !isMatched)).toMatchObject([{ title: 'RPI on 35' }]);
  });

  it('omits a stage that has no component', () => {
    const design = buildDesign(CLASS_III_CASE);

    const topics = explainModelAnswer(design, design, 'FDI').map(({ topic }) => topic);

    expect(topics).toEqual(['support', 'retention', 'connectors', 'bases']);
  });
});

describe('listDifferingPositions', () => {
  it('returns the tooth whose clasp differs', () => {
    expect(listDifferingPositions(RPA_DESIGN, MODEL_DESIGN)).toEqual([parseFdiNumber(35)]);
  });

  it('treats a plain rest and an indirect retainer on the same surface as equal', () => {
    const design = buildDesign(
      CLASS_I_CASE,
      buildRemoveEdit('indirectRetainer', 'auxiliaryRest', 43, 33),
      buildAddEdit('rest', 'cingulum', 43),
      buildAddEdit('rest', 'cingulum', 33),
    );

    expect(listDifferingPositions(design, MODEL_DESIGN)).toEqual([]);
  });
});
