import fc from 'fast-check';

import { classifiableDentitionArbitrary, PROPERTY_SEED } from '../../../tests/helpers/arbitraries';
import { mirrorDentition } from '../../../tests/helpers/designBuilders';
import {
  analyzeArch,
  ARCHES,
  collectFindings,
  createDentition,
  explainComponent,
  findPlacementProblem,
  generateDesign,
  generateFramework,
  getComponentKey,
  getSide,
  sortPositions,
  TOOTH_POSITIONS,
  updateTeeth,
} from '..';
import { listComponentPositions } from './components';

const PATTERN_COUNT = 2 ** 14;

function listAllPatterns() {
  const positions = TOOTH_POSITIONS.slice(1, -1);
  return ARCHES.flatMap((arch) =>
    Array.from({ length: PATTERN_COUNT }, (_, bitMask) =>
      updateTeeth(
        createDentition(arch),
        positions.filter((_position, bitIndex) => (bitMask >> bitIndex) & 1),
        { missing: true },
      ),
    ),
  ).filter((dentition) => analyzeArch(dentition).spans.length > 0);
}

function listSurveyedDentitions() {
  return fc.sample(classifiableDentitionArbitrary, { seed: PROPERTY_SEED, numRuns: 5000 });
}

function mirrorComponent(component) {
  const toothPositions = sortPositions(component.toothPositions.map((position) => 17 - position));
  return { ...component, toothPositions };
}

function serializeComponents(components) {
  return components.map(getComponentKey).sort().join();
}

it('finds 16,379 classifiable patterns of 14 teeth on each arch', () => {
  expect(listAllPatterns()).toHaveLength(2 * 16_379);
});

describe.each([
  ['every pattern of 14 teeth', listAllPatterns],
  ['random undercuts, molar options and clinical conditions', listSurveyedDentitions],
])('the framework for %s', (_, listDentitions) => {
  let designs;

  beforeAll(() => {
    designs = listDentitions().map(generateDesign);
  });

  function findCounterexample(satisfiesInvariant) {
    return designs.find((design) => !satisfiesInvariant(design));
  }

  it('has no error, suppressed ones included', () => {
    const counterexample = findCounterexample(({ dentition, components }) =>
      collectFindings(dentition, components, 'FDI').every(({ severity }) => severity !== 'error'),
    );

    expect(counterexample).toBeUndefined();
  });

  it('has a minor connector on every tooth with a rest, clasp or indirect retainer', () => {
    const counterexample = findCounterexample(({ components }) => {
      const joinedPositions = listComponentPositions(components, 'minorConnector');
      return ['rest', 'clasp', 'indirectRetainer']
        .flatMap((type) => listComponentPositions(components, type))
        .every((position) => joinedPositions.includes(position));
    });

    expect(counterexample).toBeUndefined();
  });

  it('has a clasp on each side with a counted tooth', () => {
    const counterexample = findCounterexample(({ dentition, components }) => {
      const claspedSides = listComponentPositions(components, 'clasp').map(getSide);
      return analyzeArch(dentition).remainingPositions.every((position) =>
        claspedSides.includes(getSide(position)),
      );
    });

    expect(counterexample).toBeUndefined();
  });

  it('has a rest on every abutment', () => {
    const counterexample = findCounterexample(({ dentition, components }) => {
      const restedPositions = listComponentPositions(components, 'rest');
      return analyzeArch(dentition).abutments.every(({ position }) =>
        restedPositions.includes(position),
      );
    });

    expect(counterexample).toBeUndefined();
  });

  it('has no impossible component', () => {
    const counterexample = findCounterexample(({ dentition, components }) => {
      const analysis = analyzeArch(dentition);
      return components.every((component) => !findPlacementProblem(analysis, component, 'FDI'));
    });

    expect(counterexample).toBeUndefined();
  });

  it('is mirrored for the mirrored dentition', () => {
    const counterexample = findCounterexample(
      ({ dentition, components }) =>
        serializeComponents(generateFramework(mirrorDentition(dentition))) ===
        serializeComponents(components.map(mirrorComponent)),
    );

    expect(counterexample).toBeUndefined();
  });
});

it('states a reason for every generated component', () => {
  fc.assert(
    fc.property(classifiableDentitionArbitrary, (dentition) => {
      const components = generateFramework(dentition);
      for (const component of components) {
        expect(explainComponent(dentition, components, component, 'FDI')).toMatch(/^.{40,}\.$/);
      }
    }),
    { seed: PROPERTY_SEED },
  );
});
