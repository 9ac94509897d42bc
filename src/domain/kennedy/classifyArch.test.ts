import { buildDentition } from '../../../tests/helpers/designBuilders';
import { classifyArch, getKennedyLabel } from './classifyArch';

it.each([
  // https://aprd.in/html-article/12253
  [{ missing: [36, 37, 38, 46, 47, 48] }, 'Class I, 0 modifications'],
  // https://vdocuments.mx/case-report-unique-cost-effective-and-retentive-.html
  [{ missing: [31, 36, 37, 41, 46, 47] }, 'Class I, modification 1'],
  // The remaining rows follow from Applegate's rules.
  [{ missing: [36, 37, 46, 47] }, 'Class I, 0 modifications'],
  [{ missing: [36, 37, 38, 45] }, 'Class II, modification 1'],
  [{ missing: [11, 12, 13] }, 'Class III, 0 modifications'],
  [{ missing: [11, 12, 13, 15, 21, 22, 23] }, 'Class III, modification 1'],
  [{ missing: [37, 46, 47] }, 'Class II, 0 modifications'],
  [{ missing: [37, 46, 47], replaced: [37] }, 'Class I, 0 modifications'],
  [{ missing: [36, 37, 46, 47], usedAsAbutments: [38, 48] }, 'Class III, modification 1'],
  [{ missing: [16, 14, 12, 21, 23, 25] }, 'Class III, modification 5'],
  [{ missing: [16, 14, 12, 21, 23, 25, 27], replaced: [27] }, 'Class II, modification 6'],
  [{ missing: [12, 11, 21, 22] }, 'Class IV'],
  [{ missing: [17, 11, 21, 28] }, 'Class IV'],
  [{ remaining: [17, 16, 15] }, 'Class II, 0 modifications'],
  [{ remaining: [13] }, 'Class I, 0 modifications'],
  [{ missing: [] }, 'Kennedy class: none'],
  [{ missing: [17, 18, 28] }, 'Kennedy class: none'],
  [{ remaining: [18, 28] }, 'Complete edentulism – not an RPD case'],
])('labels %j as "%s"', (options, expectedLabel) => {
  expect(getKennedyLabel(buildDentition(options))).toBe(expectedLabel);
});

it('returns an error for complete edentulism', () => {
  const result = classifyArch(buildDentition({ remaining: [] }));

  expect(result._unsafeUnwrapErr()).toEqual({ type: 'completeEdentulism' });
});

it('continues a free-end saddle over an unreplaced second molar', () => {
  const { spans } = classifyArch(buildDentition({ missing: [36, 37] }))._unsafeUnwrap();

  expect(spans).toMatchObject([{ positions: [14], saddlePositions: [14, 15] }]);
});

it('includes a second molar in the span in front of a third molar abutment', () => {
  const dentition = buildDentition({ missing: [36, 37], usedAsAbutments: [38] });

  expect(classifyArch(dentition)._unsafeUnwrap().spans).toMatchObject([
    { kind: 'bounded', positions: [14, 15], abutmentPositions: [13, 16] },
  ]);
});

it('assigns a distal extension across the midline to the side of its free end', () => {
  const { spans } = classifyArch(buildDentition({ remaining: [17, 16, 15] }))._unsafeUnwrap();

  expect(spans[0].freeEndSide).toBe('left');
});
