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

it.each([
  [
    'a distal rest on a terminal abutment',
    { missing: [36, 37] },
    buildComponent('rest', 'distal', 35),
    'a mesial rest is better',
  ],
  [
    'a mesial rest beside a saddle that crosses the midline',
    { remaining: [47, 46, 45, 44] },
    buildComponent('rest', 'mesial', 44),
    'The rest sits next to the space',
  ],
  [
    'a reverse Akers on a molar that borders no span',
    { missing: [36], undercuts: { 47: 'MB' } },
    buildComponent('clasp', 'reverseAkers', 47),
    'starts on its distal side and ends in a mesial undercut',
  ],
  [
    'an embrasure clasp that the side does not need',
    { missing: [36] },
    buildComponent('clasp', 'embrasure', 45, 44),
    'Two cast clasps stand back to back',
  ],
  [
    'a minor connector under a lingual plate',
    { missing: [36, 37], conditions: ['lingualPlateNeeded'] },
    buildComponent('minorConnector', 'mesial', 35),
    'to the lingual plate',
  ],
  [
    'an indirect retainer in Class III',
    { missing: [26] },
    buildComponent('indirectRetainer', 'auxiliaryRest', 13),
    'no indirect retention here',
  ],
  [
    'an indirect retainer in Class IV',
    { missing: [11, 21] },
    buildComponent('indirectRetainer', 'auxiliaryRest', 17),
    'A front saddle tips',
  ],
  [
    'an indirect retainer near the fulcrum line',
    { remaining: [43, 42, 41, 31, 32, 33, 34] },
    buildComponent('indirectRetainer', 'auxiliaryRest', 33),
    'it helps only a little',
  ],
])('explains %s', (_, options, component, expectedText) => {
  const { dentition, components } = buildDesign(options, { type: 'addComponent', component });

  expect(explainComponent(dentition, components, component, 'FDI')).toContain(expectedText);
});
