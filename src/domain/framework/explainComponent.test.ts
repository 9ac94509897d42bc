import { buildComponent, buildDesign } from '../../../tests/helpers/designBuilders';
import { explainComponent } from './explainComponent';

it.each([
  [buildComponent('clasp', 'reverseRpa', 35), 'Many schools teach the modified T-bar first'],
  [buildComponent('rest', 'mesial', 35), '35 borders a free end'],
  [buildComponent('rest', 'distal', 45), 'The rest sits next to the space'],
  [buildComponent('minorConnector', 'distal', 35), 'This proximal plate'],
  [buildComponent('minorConnector', 'mesial', 35), 'to the major connector'],
  [buildComponent('meshwork', 'lattice', 36, 37), 'A free-end saddle rests on the ridge'],
  [buildComponent('majorConnector', 'lingualBar'), 'leaves room for a bar'],
])('explains %j', (component, expectedText) => {
  const { dentition, components } = buildDesign({ missing: [46, 36, 37], undercuts: { 35: 'DB' } });

  expect(explainComponent(dentition, components, component, 'FDI')).toContain(expectedText);
});
