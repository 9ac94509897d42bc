import { buildDesign } from '../../../tests/helpers/designBuilders';
import { darkPalette } from '../../ui/tokens';
import { buildScene } from './buildScene';
import type { Box } from './geometry/points';
import { renderSceneToSvg } from './renderSceneToSvg';

function renderSampleSvg(viewBox?: Box) {
  const { dentition, components } = buildDesign({ missing: [16] });
  return renderSceneToSvg(buildScene(dentition, components), {
    palette: darkPalette,
    idPrefix: 'page1-',
    viewBox,
  });
}

it('prefixes the IDs that it defines', () => {
  expect(renderSampleSvg().match(/(?<= id=")[^"]+/g)).toEqual([
    'page1-enamelGradient',
    'page1-metalGradient',
  ]);
});

it('refers only to the IDs that it defines', () => {
  expect([...new Set(renderSampleSvg().match(/(?<=url\(#)[^)]+/g))]).toEqual([
    'page1-enamelGradient',
    'page1-metalGradient',
  ]);
});

it('takes its colours from the palette', () => {
  expect(renderSampleSvg()).toContain(`fill="${darkPalette.gingiva}"`);
});

it('rounds the given view box to two decimals', () => {
  expect(renderSampleSvg({ x: -0.504, y: -0.001, width: 19.999, height: 7.07 })).toContain(
    'viewBox="-0.5 0 20 7.07"',
  );
});
