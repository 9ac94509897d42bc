import fc from 'fast-check';

import {
  classifiableDentitionArbitrary,
  editedDesignArbitrary,
  PROPERTY_SEED,
} from '../../../../tests/helpers/arbitraries';
import {
  countBodies,
  hasSelfIntersection,
  listPartPolygons,
} from '../../../../tests/helpers/chartGeometry';
import { mirrorDentition } from '../../../../tests/helpers/designBuilders';
import {
  createComponent,
  findMajorConnector,
  generateDesign,
  listArchMajorConnectors,
  TOOTH_POSITIONS,
  type Design,
  type Point,
} from '../../../domain';
import { lightPalette } from '../../../ui/tokens';
import { listCrownPoints } from '../anatomy/crowns';
import { buildScene, type Scene } from '../buildScene';
import { getDistance, isInsideBox } from '../geometry/points';
import { isInsidePolygon } from '../geometry/polygons';
import { getToothNumberBox } from '../overlays/labels';
import { renderSceneToSvg } from '../renderSceneToSvg';

const RUN_OPTIONS = { seed: PROPERTY_SEED, numRuns: 80, endOnFailure: true };

const generatedDesignArbitrary = classifiableDentitionArbitrary.map(generateDesign);

/** An edited design with any major connector of its arch. */
const connectedDesignArbitrary = fc
  .tuple(editedDesignArbitrary, fc.nat())
  .map(([design, index]): Design => {
    const types = listArchMajorConnectors(design.dentition.arch);
    const connector = createComponent('majorConnector', [], types[index % types.length], 'manual');
    return {
      ...design,
      components: [connector, ...design.components.filter(({ type }) => type !== 'majorConnector')],
    };
  });

function assertForScenes(
  arbitrary: fc.Arbitrary<Design>,
  assertScene: (scene: Scene, design: Design) => void,
) {
  fc.assert(
    fc.property(arbitrary, (design) =>
      assertScene(buildScene(design.dentition, design.components), design),
    ),
    RUN_OPTIONS,
  );
}

function listMetalPoints(scene: Scene) {
  return scene.parts.flatMap(listPartPolygons).flat();
}

function listVertices(scene: Scene): Point[] {
  return scene.parts.flatMap((part) => part.geometry.outlines).flat();
}

describe('a generated framework', () => {
  it('is one connected body', () => {
    assertForScenes(generatedDesignArbitrary, (scene) => {
      expect(countBodies(scene.parts)).toBe(1);
    });
  });

  it('is mirrored for the mirrored dentition', () => {
    assertForScenes(generatedDesignArbitrary, (scene, design) => {
      const { dentition, components } = generateDesign(mirrorDentition(design.dentition));
      const mirroredVertices = listVertices(buildScene(dentition, components));

      const unmatchedVertices = listVertices(scene).filter(({ x, y }) =>
        mirroredVertices.every((vertex) => getDistance(vertex, { x: -x, y }) > 0.01),
      );

      expect(unmatchedVertices).toEqual([]);
    });
  });
});

describe('a framework after any edits', () => {
  it('renders only finite numbers', () => {
    assertForScenes(editedDesignArbitrary, (_, { dentition, components }) => {
      const scene = buildScene(dentition, components, {
        notation: 'Palmer',
        showFulcrumLine: true,
        showUndercuts: true,
        showUndercutDepths: true,
      });

      expect(renderSceneToSvg(scene, { palette: lightPalette, idPrefix: 'test' })).not.toMatch(
        /NaN|Infinity|undefined/,
      );
    });
  });

  it('stays inside the view box', () => {
    assertForScenes(connectedDesignArbitrary, (scene) => {
      expect(listMetalPoints(scene).filter((point) => !isInsideBox(scene.viewBox, point))).toEqual(
        [],
      );
    });
  });

  it('stays clear of the tooth numbers', () => {
    assertForScenes(editedDesignArbitrary, (scene) => {
      const boxes = TOOTH_POSITIONS.map((position) => getToothNumberBox(scene.arch, position));

      expect(
        listMetalPoints(scene).filter((point) => boxes.some((box) => isInsideBox(box, point))),
      ).toEqual([]);
    });
  });

  it('has no outline that intersects itself', () => {
    assertForScenes(connectedDesignArbitrary, (scene) => {
      const foldedParts = scene.parts.filter((part) =>
        listPartPolygons(part).some(hasSelfIntersection),
      );

      expect(foldedParts.map((part) => part.component)).toEqual([]);
    });
  });

  it('has every anchor on the metal of its part', () => {
    assertForScenes(connectedDesignArbitrary, (scene) => {
      const missedParts = scene.parts.filter(
        (part) =>
          !listPartPolygons(part).some((polygon) => isInsidePolygon(polygon, part.geometry.anchor)),
      );

      expect(missedParts.map((part) => part.component)).toEqual([]);
    });
  });

  it('joins the major connector to every minor connector and meshwork', () => {
    assertForScenes(connectedDesignArbitrary, (scene) => {
      const parts = scene.parts.filter(({ component }) =>
        ['majorConnector', 'minorConnector', 'meshwork'].includes(component.type),
      );

      expect(countBodies(parts)).toBe(1);
    });
  });

  it('keeps every major connector but the lingual plate off the crowns', () => {
    const arbitrary = connectedDesignArbitrary.filter(
      ({ components }) => findMajorConnector(components)?.detail !== 'lingualPlate',
    );
    assertForScenes(arbitrary, ({ arch, parts }, { dentition }) => {
      const [connector] = listPartPolygons(parts[0]);
      const crownPoints = dentition.teeth
        .filter((tooth) => !tooth.missing)
        .flatMap((tooth) => listCrownPoints(arch, tooth.position));

      expect(crownPoints.filter((point) => isInsidePolygon(connector, point))).toEqual([]);
    });
  });
});
