import {
  buildAddEdit,
  buildBlankDesign,
  editDesign,
} from '../../../../../tests/helpers/designBuilders';
import { USUAL_DESIGN } from '../../../../../tests/helpers/exportCases';
import { buildScene, listComponentAnchors } from '../../../../chart/scene';
import { formatComponentTitle, type Design, type DesignEdit } from '../../../../domain';
import { listChartLabels } from './chartLabels';

function listLabelTexts({ dentition, components }: Design) {
  return listChartLabels(buildScene(dentition, components), components, 'FDI').map(
    ({ title, detail }) => `${title}: ${detail}`,
  );
}

it('labels each tooth that carries a component, each meshwork and the major connector', () => {
  expect(listLabelTexts(USUAL_DESIGN)).toEqual([
    'Akers: Mesial rest',
    'Meshwork: 15–16',
    'Akers: Distal rest',
    'Indirect retainer: Cingulum rest',
    'RPI: Mesial rest',
    'Meshwork: 25–27',
    'Anterior-posterior strap: Major connector',
  ]);
});

it('ends each leader on the component that its title names', () => {
  const scene = buildScene(USUAL_DESIGN.dentition, USUAL_DESIGN.components);

  const labels = listChartLabels(scene, USUAL_DESIGN.components, 'FDI');

  const targetTitles = labels
    .flatMap(({ target }) => listComponentAnchors(scene).filter(({ point }) => point === target))
    .map(({ component }) => formatComponentTitle('maxillary', component, 'FDI'));
  expect(targetTitles).toEqual([
    'Akers on 17',
    'Meshwork over 15–16',
    'Akers on 14',
    'Indirect retainer on 13',
    'RPI on 24',
    'Meshwork over 25–27',
    'Anterior-posterior strap',
  ]);
});

const CLASP_EDIT = buildAddEdit('clasp', 'akers', 35);
const RETAINER_EDIT = buildAddEdit('indirectRetainer', 'auxiliaryRest', 35);
const REST_EDITS = [buildAddEdit('rest', 'distal', 35), buildAddEdit('rest', 'mesial', 35)];

it.each<[string, DesignEdit[]]>([
  ['Akers: No rest', [CLASP_EDIT]],
  ['Akers: Mesial and distal rests', [CLASP_EDIT, ...REST_EDITS]],
  ['Akers: Rest as indirect retainer', [CLASP_EDIT, RETAINER_EDIT]],
  ['Rest: Mesial and distal', REST_EDITS],
  ['Indirect retainer: Distal rest', [REST_EDITS[0], RETAINER_EDIT]],
  ['Minor connector: Distal', [buildAddEdit('minorConnector', 'distal', 35)]],
])('summarizes the components of one tooth as "%s"', (expectedText, edits) => {
  const design = editDesign(buildBlankDesign({ missing: [36] }), ...edits);

  expect(listLabelTexts(design)).toEqual([expectedText]);
});
