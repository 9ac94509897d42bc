import {
  analyzeArch,
  isToothCounted,
  type Arch,
  type Component,
  type Dentition,
  type Notation,
} from '../../domain';
import { toneColors } from '../../ui/tokens';
import { drawSoftTissue } from './anatomy/softTissue';
import { drawGingivalMargins, drawTeeth, drawThumbnailTeeth } from './anatomy/teeth';
import {
  buildFrameworkParts,
  drawFrameworkBody,
  drawFrameworkDetails,
} from './framework/drawFramework';
import type { FrameworkPart } from './framework/parts';
import type { Box } from './geometry/points';
import { drawFulcrumLine } from './overlays/fulcrumLine';
import { drawSideLabels, drawToothNumber } from './overlays/labels';
import { drawHighlights, type ToothHighlight } from './overlays/markers';
import { drawUndercutDepths, drawUndercutTint, drawUndercutZones } from './overlays/undercutZones';
import type { Shape } from './shapes';
import { LABELLED_VIEW_BOXES, UNLABELLED_VIEW_BOXES } from './viewBoxes';

export interface SceneOptions {
  /** Without a notation the chart has no tooth numbers and no R and L. */
  readonly notation?: Notation;
  readonly showFulcrumLine?: boolean;
  readonly showUndercuts?: boolean;
  /** Writes the depth in millimetres beside each tooth that has an undercut. */
  readonly showUndercutDepths?: boolean;
  readonly highlights?: readonly ToothHighlight[];
  /** Merges the teeth into three paths at most, and omits fine detail. */
  readonly isThumbnail?: boolean;
  /** Omits the teeth that lie outside this box. */
  readonly visibleBox?: Box;
}

/** Shapes that change together. A layer has the same groups in every scene with equal options. */
export type ShapeGroup = readonly Shape[];

export interface Scene {
  readonly arch: Arch;
  readonly viewBox: Box;
  readonly anatomy: readonly ShapeGroup[];
  readonly framework: readonly ShapeGroup[];
  readonly annotations: readonly ShapeGroup[];
  readonly highlights: ShapeGroup;
  /** The geometry behind `framework`, by component. */
  readonly parts: readonly FrameworkPart[];
}

function drawLabels(
  dentition: Dentition,
  notation: Notation,
  highlights: readonly ToothHighlight[],
): ShapeGroup[] {
  const { arch, teeth } = dentition;
  const numbers = teeth.map(({ position, missing }) => {
    const tone = highlights.find((highlight) => highlight.position === position)?.tone;
    if (tone) return drawToothNumber(arch, position, notation, toneColors[tone].foreground, 'bold');
    return missing || !isToothCounted(dentition, position)
      ? drawToothNumber(arch, position, notation, 'textSecondary', 'regular')
      : drawToothNumber(arch, position, notation, 'text', 'semibold');
  });
  return [drawSideLabels(arch), ...numbers];
}

export function buildScene(
  dentition: Dentition,
  components: readonly Component[],
  options: SceneOptions = {},
): Scene {
  const { arch } = dentition;
  const { notation, highlights = [], visibleBox = LABELLED_VIEW_BOXES[arch] } = options;
  const analysis = analyzeArch(dentition);
  const parts = buildFrameworkParts(analysis, components);
  const undercutZones = options.showUndercuts ? drawUndercutZones(dentition) : [];
  return {
    arch,
    viewBox: notation ? LABELLED_VIEW_BOXES[arch] : UNLABELLED_VIEW_BOXES[arch],
    anatomy: [
      drawSoftTissue(arch),
      ...(options.isThumbnail
        ? drawThumbnailTeeth(dentition, components)
        : [drawGingivalMargins(dentition), ...drawTeeth(dentition, components, visibleBox)]),
      undercutZones,
      ...(notation ? drawLabels(dentition, notation, highlights) : []),
    ],
    framework: [
      drawFrameworkBody(parts),
      parts.length > 0 ? drawUndercutTint(undercutZones) : [],
      drawFrameworkDetails(parts, options.isThumbnail),
    ],
    annotations: [
      options.showFulcrumLine ? drawFulcrumLine(analysis, components) : [],
      options.showUndercutDepths ? drawUndercutDepths(dentition) : [],
    ],
    highlights: drawHighlights(arch, highlights),
    parts,
  };
}

/** Returns every layer's groups in paint order. */
export function listShapeGroups(scene: Scene): ShapeGroup[] {
  return [...scene.anatomy, ...scene.framework, ...scene.annotations, scene.highlights];
}
