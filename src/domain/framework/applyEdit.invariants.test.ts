import fc from 'fast-check';

import {
  editedDesignArbitrary,
  editFactoryArbitrary,
  PROPERTY_SEED,
} from '../../../tests/helpers/arbitraries';
import { analyzeArch } from '../kennedy/analyzeArch';
import { applyEdit } from './applyEdit';
import { filterComponents, getComponentKey, sortComponents } from './components';
import { findToothProblem } from './placement';
import { designSchema } from './schemas';

function assertForEditedDesigns(assertInvariant) {
  fc.assert(fc.property(editedDesignArbitrary, assertInvariant), {
    seed: PROPERTY_SEED,
    numRuns: 200,
  });
}

describe('after any sequence of edits', () => {
  it('the design passes its schema unchanged', () => {
    assertForEditedDesigns((design) => {
      expect(designSchema.parse(JSON.parse(JSON.stringify(design)))).toEqual(design);
    });
  });

  it('no component is on a tooth that cannot take it', () => {
    assertForEditedDesigns(({ dentition, components }) => {
      const analysis = analyzeArch(dentition);
      const problems = components.flatMap((component) =>
        component.toothPositions.flatMap(
          (position) => findToothProblem(analysis, component, position, 'FDI') ?? [],
        ),
      );
      expect(problems).toEqual([]);
    });
  });

  it('no component occurs twice', () => {
    assertForEditedDesigns(({ components }) => {
      expect(new Set(components.map(getComponentKey)).size).toBe(components.length);
    });
  });

  it('no tooth has two clasps', () => {
    assertForEditedDesigns(({ components }) => {
      const positions = filterComponents(components, 'clasp').flatMap(
        (clasp) => clasp.toothPositions,
      );
      expect(new Set(positions).size).toBe(positions.length);
    });
  });

  it('the components are in canonical order', () => {
    assertForEditedDesigns(({ components }) => {
      expect(sortComponents([...components].reverse())).toEqual(components);
    });
  });
});

it('never mutates the previous design, which undo restores', () => {
  fc.assert(
    fc.property(editedDesignArbitrary, editFactoryArbitrary, (design, createEdit) => {
      const snapshot = JSON.stringify(design);
      applyEdit(design, createEdit(design));
      expect(JSON.stringify(design)).toBe(snapshot);
    }),
    { seed: PROPERTY_SEED },
  );
});
