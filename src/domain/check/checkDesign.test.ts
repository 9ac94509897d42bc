import fc from 'fast-check';

import { editedDesignArbitrary, PROPERTY_SEED } from '../../../tests/helpers/arbitraries';
import { buildDentition, buildDesign, editDesign } from '../../../tests/helpers/designBuilders';
import { checkDesign, collectFindings } from './checkDesign';

it('returns an error for complete edentulism', () => {
  expect(checkDesign(buildDentition({ remaining: [] }), [])._unsafeUnwrapErr()).toEqual({
    type: 'completeEdentulism',
  });
});

it('finds nothing in an arch without a span', () => {
  expect(checkDesign(buildDentition({ missing: [] }), [])._unsafeUnwrap()).toEqual([]);
});

it('writes tooth numbers in the given notation', () => {
  const { dentition, components } = buildDesign({ missing: [46, 47, 36, 37] });

  const [finding] = checkDesign(dentition, components, 'Palmer')._unsafeUnwrap();

  expect(finding.action.label).toBe('Set the undercut on LR5');
});

it('reports at most one finding on each tooth', () => {
  fc.assert(
    fc.property(editedDesignArbitrary, ({ dentition, components }) => {
      const positions = checkDesign(dentition, components)
        .unwrapOr([])
        .flatMap((finding) => finding.toothPosition ?? []);
      expect(new Set(positions).size).toBe(positions.length);
    }),
    { seed: PROPERTY_SEED },
  );
});

it('removes a finding when its mechanical fix is applied', () => {
  fc.assert(
    fc.property(editedDesignArbitrary, (design) => {
      const findings = collectFindings(design.dentition, design.components, 'FDI');
      for (const { ruleId, toothPosition, action } of findings) {
        if (action?.type !== 'applyEdits') continue;
        const { dentition, components } = editDesign(design, ...action.edits);
        const remainingFinding = collectFindings(dentition, components, 'FDI').find(
          (finding) => finding.ruleId === ruleId && finding.toothPosition === toothPosition,
        );
        expect(remainingFinding).toBeUndefined();
      }
    }),
    { seed: PROPERTY_SEED, numRuns: 600 },
  );
});
