import { differenceBy, uniq } from 'es-toolkit/array';

import { editDesign } from '../../../../tests/helpers/designBuilders';
import { getLoweredMarks } from '../../../../tests/helpers/gradingFixtures';
import { generateSamples } from '../../../../tests/helpers/practiceSamples';
import { listVariants } from '../../check/assessComponent';
import { RULE_TABLE } from '../../check/ruleTable';
import { filterComponents, getComponentKey, type Component } from '../../framework/components';
import type { Design } from '../../framework/design';
import type { DesignEdit } from '../../framework/edits';
import { findPlacementProblem } from '../../framework/placement';
import { planClaspRests } from '../../framework/restPlan';
import { analyzeArch } from '../../kennedy/analyzeArch';
import { FLAW_RULE_IDS, generateFlawedCase } from '../flaws';
import { pickElement, type RandomSource } from '../random';
import { generateSurveyedCase, hasErrorOrWarning } from '../surveyedCase';
import { gradeDesign } from './gradeAttempt';

const modelDesigns = generateSamples(300, (random) => generateSurveyedCase(random));

function listDistinctMarks(designs: readonly Design[]) {
  return uniq(
    designs.flatMap((design) => gradeDesign(design, 'FDI').map(({ mark }) => mark)),
  ).sort();
}

/** Returns one design for each other type or surface that `component` can have. */
function listSubstitutions(design: Design, component: Component) {
  const analysis = analyzeArch(design.dentition);
  const variants = listVariants(analysis, component, component.toothPositions[0]);
  return differenceBy(variants, [component], getComponentKey)
    .filter((variant) => findPlacementProblem(analysis, variant, 'FDI') === null)
    .map((replacement) => {
      const rests = replacement.type === 'clasp' ? planClaspRests(analysis, replacement) : [];
      return editDesign(
        design,
        { type: 'replaceComponent', component, replacement },
        ...rests.map((rest): DesignEdit => ({ type: 'addComponent', component: rest })),
      );
    });
}

const substitutedDesigns = modelDesigns
  .slice(0, 25)
  .flatMap((design) =>
    design.components.flatMap((component) => listSubstitutions(design, component)),
  );

/** Applies `count` random substitutions or removals to a generated design. */
function generateEditedDesign(random: RandomSource, count: number) {
  let design = generateSurveyedCase(random);
  for (let index = 0; index < count; index++) {
    const component = pickElement(random, design.components);
    const removal = editDesign(design, { type: 'removeComponent', component });
    design = pickElement(random, [removal, ...listSubstitutions(design, component)]);
  }
  return design;
}

const editedDesigns = [
  ...substitutedDesigns,
  ...generateSamples(200, (random) => generateEditedDesign(random, 3)),
];

describe('gradeDesign over seeded cases', () => {
  it('gives the generated design the best mark at every stage', () => {
    expect(listDistinctMarks(modelDesigns)).toEqual(['best']);
  });

  it('marks no stage of an accepted alternative as needing work', () => {
    const acceptedDesigns = editedDesigns.filter((design) => !hasErrorOrWarning(design));

    expect(listDistinctMarks(acceptedDesigns)).toEqual(['acceptable', 'best']);
  });

  it('marks a stage as needing work whenever the check has an error or a warning', () => {
    const verdicts = editedDesigns
      .filter(hasErrorOrWarning)
      .map((design) => listDistinctMarks([design]).includes('needsWork'));

    expect(uniq(verdicts)).toEqual([true]);
  });

  it.each(FLAW_RULE_IDS)('lowers only the stage of an injected %s', (ruleId) => {
    const flawedCases = generateSamples(30, (random) => generateFlawedCase(random, ruleId));

    for (const { flawedDesign } of flawedCases) {
      expect(getLoweredMarks(flawedDesign)).toEqual({ [RULE_TABLE[ruleId].topic]: 'needsWork' });
    }
  });

  it('gives a blank design nothing at any stage', () => {
    const blankDesigns = modelDesigns.map((design) => ({ ...design, components: [] }));

    expect(listDistinctMarks(blankDesigns)).toEqual(['needsWork']);
  });

  it.each(['rest', 'clasp', 'majorConnector', 'minorConnector'] as const)(
    'gives a design with a single %s nothing at any stage',
    (type) => {
      const sparseDesigns = modelDesigns.slice(0, 100).map((design) => {
        const [component] = filterComponents(design.components, type);
        return editDesign(design, { type: 'clearFramework' }, { type: 'addComponent', component });
      });

      expect(listDistinctMarks(sparseDesigns)).toEqual(['needsWork']);
    },
  );
});
