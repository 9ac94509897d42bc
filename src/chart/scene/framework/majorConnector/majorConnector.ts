import { filterComponents, listPlatedPositions, type MajorConnectorType } from '../../../../domain';
import type { FrameworkContext } from '../context';
import { formatCasting, type FrameworkPart } from '../parts';
import { traceBand } from './bandOutline';
import type { ConnectorOutline } from './gingivalBorder';
import { listJunctions } from './junctions';
import { traceAnteriorPosteriorStrap, traceFullPalate } from './palatalPlates';
import { tracePalatalStrap } from './palatalStrap';

/** Widths beyond the gingival clearance line. */
const LINGUAL_BAR_WIDTH_MM = 3.7;
const LINGUAL_PLATE_WIDTH_MM = 2.4;
const HORSESHOE_WIDTH_MM = 6;

/** The plate leaves out a tooth that lacks a minor connector, since it would hide that flaw. */
function listCoveredPositions({ analysis, missingAttachments }: FrameworkContext): number[] {
  return listPlatedPositions(analysis).filter((position) =>
    missingAttachments.every((attachment) => attachment.position !== position),
  );
}

function traceConnector(context: FrameworkContext, type: MajorConnectorType): ConnectorOutline {
  const { arch } = context;
  switch (type) {
    case 'lingualBar':
      return traceBand(arch, listJunctions(context), LINGUAL_BAR_WIDTH_MM);
    case 'lingualPlate':
      return traceBand(
        arch,
        listJunctions(context, listCoveredPositions(context)),
        LINGUAL_PLATE_WIDTH_MM,
      );
    case 'horseshoe':
      return traceBand(arch, listJunctions(context), HORSESHOE_WIDTH_MM);
    case 'palatalStrap':
      return tracePalatalStrap(listJunctions(context));
    case 'anteriorPosteriorStrap':
      return traceAnteriorPosteriorStrap(listJunctions(context));
    case 'fullPalate':
      return traceFullPalate(listJunctions(context));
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
