import { filterComponents, listPlatedPositions, type MajorConnectorType } from '../../../../domain';
import type { FrameworkContext } from '../context';
import { formatCasting, type FrameworkPart } from '../parts';
import { traceBandOutline } from './bandOutline';
import { getBorderPoint } from './gingivalBorder';
import { listJunctions } from './junctions';
import {
  traceAnteriorPosteriorStrap,
  traceFullPalate,
  tracePalatalStrap,
  type ConnectorOutline,
} from './palatalOutlines';

const BAND_WIDTHS_MM = { lingualBar: 3.5, lingualPlate: 2.8, horseshoe: 7 };

/** The plate leaves out a tooth that lacks a minor connector, since it would hide that flaw. */
function listCoveredPositions({ analysis, missingAttachments }: FrameworkContext): number[] {
  return listPlatedPositions(analysis).filter((position) =>
    missingAttachments.every((attachment) => attachment.position !== position),
  );
}

function traceConnector(context: FrameworkContext, type: MajorConnectorType): ConnectorOutline {
  const junctions = listJunctions(
    context,
    type === 'lingualPlate' ? listCoveredPositions(context) : [],
  );
  switch (type) {
    case 'palatalStrap':
      return tracePalatalStrap(junctions);
    case 'anteriorPosteriorStrap':
      return traceAnteriorPosteriorStrap(junctions);
    case 'fullPalate':
      return traceFullPalate(junctions);
    default:
      return {
        outline: traceBandOutline(context.arch, junctions, BAND_WIDTHS_MM[type]),
        anchor: getBorderPoint(context.arch, 0, BAND_WIDTHS_MM[type] / 2),
      };
  }
}

export function buildMajorConnectorParts(context: FrameworkContext): FrameworkPart[] {
  return filterComponents(context.components, 'majorConnector').map((component) => {
    const { outline, opening, anchor } = traceConnector(context, component.detail);
    const casting = formatCasting([outline], opening ? [opening] : []);
    return {
      component,
      position: null,
      geometry: { outlines: [outline], anchor, paths: { casting } },
    };
  });
}
