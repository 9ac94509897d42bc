import {
  extendCase,
  LOWER_CLASS_I,
  summarizeFindings,
  UPPER_CLASS_I,
  UPPER_CLASS_III,
  UPPER_CLASS_IV,
} from '../../../tests/helpers/checkFixtures';
import {
  buildAddEdit,
  buildDesign,
  buildRemoveEdit,
  editDesign,
} from '../../../tests/helpers/designBuilders';
import { checkDesign } from './checkDesign';

function getFirstFinding({ dentition, components }) {
  return checkDesign(dentition, components)._unsafeUnwrap()[0];
}

describe('the message', () => {
  it('does not imply that another undercut would make an Akers suit a terminal abutment', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 35: 'DB' } }),
      buildAddEdit('clasp', 'akers', 35),
    );

    expect(getFirstFinding(design).message).toContain('It is also too rigid for a free end.');
  });

  it('uses the singular for a span of one tooth', () => {
    const design = buildDesign(UPPER_CLASS_III, buildRemoveEdit('meshwork', 'lattice', 16));

    expect(getFirstFinding(design).message).toContain('the replacement tooth at 16');
  });
});

describe('the suggested fix', () => {
  it('removes a distal rest when the mesial rest is already there', () => {
    const design = buildDesign(LOWER_CLASS_I, buildAddEdit('rest', 'distal', 35));

    expect(getFirstFinding(design).fix).toBe('Remove the distal rest on 35.');
  });

  it('removes a misplaced indirect retainer when the selected teeth already have one', () => {
    const design = buildDesign(
      LOWER_CLASS_I,
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 41),
    );

    expect(getFirstFinding(design).fix).toBe('Remove the indirect retainer.');
  });

  it('keeps the clasps of the terminal abutments in Class I', () => {
    const design = buildDesign(
      extendCase(LOWER_CLASS_I, { undercuts: { 33: ['DB', 0.5] } }),
      buildAddEdit('clasp', 'combination', 33),
    );

    expect(getFirstFinding(design).fix).toBe(
      'Keep the clasp beside each free end and remove the others.',
    );
  });

  it('gives a direction for the clasp tip that holds in the maxilla', () => {
    const design = buildDesign(extendCase(UPPER_CLASS_I, { undercuts: { 25: ['MB', 0.75] } }));

    expect(getFirstFinding(design).fix).toContain('nearer the survey line');
  });
});

describe('applying the fix', () => {
  it('keeps a rest where the indirect retainer was the only seat of an abutment', () => {
    const design = buildDesign(
      UPPER_CLASS_III,
      buildRemoveEdit('rest', 'mesial', 17),
      buildAddEdit('indirectRetainer', 'auxiliaryRest', 17),
    );

    const fixedDesign = editDesign(design, ...getFirstFinding(design).action.edits);

    expect(summarizeFindings(fixedDesign)).toEqual([]);
  });

  it('keeps a clasp on a side whose only clasp was on an incisor', () => {
    const design = buildDesign(
      extendCase(UPPER_CLASS_IV, { undercuts: { 12: 'DB' } }),
      buildRemoveEdit('clasp', 'embrasure', 17, 16),
      buildAddEdit('clasp', 'akers', 12),
    );
    const { action } = checkDesign(design.dentition, design.components)
      ._unsafeUnwrap()
      .find(({ ruleId }) => ruleId === 'incisor-clasp');

    const fixedDesign = editDesign(design, ...action.edits);

    expect(summarizeFindings(fixedDesign)).toEqual([]);
  });
});
