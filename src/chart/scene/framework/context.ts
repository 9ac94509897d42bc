import {
  listAttachments,
  listRequiredAttachments,
  listRestSeats,
  type Arch,
  type ArchAnalysis,
  type Attachment,
  type Component,
  type RestSeat,
} from '../../../domain';

/** The domain's facts about one design, derived once for all parts. */
export interface FrameworkContext {
  readonly arch: Arch;
  readonly analysis: ArchAnalysis;
  readonly components: readonly Component[];
  readonly seats: readonly RestSeat[];
  readonly attachments: readonly Attachment[];
  /** Required by a rest or clasp, but provided by no minor connector. */
  readonly missingAttachments: readonly Attachment[];
}

export function includesSurface(
  attachments: readonly Attachment[],
  position: number,
  surface: Attachment['surface'],
): boolean {
  return attachments.some(
    (attachment) => attachment.position === position && attachment.surface === surface,
  );
}

export function createFrameworkContext(
  analysis: ArchAnalysis,
  components: readonly Component[],
): FrameworkContext {
  const attachments = listAttachments(components);
  return {
    arch: analysis.dentition.arch,
    analysis,
    components,
    seats: listRestSeats(components),
    attachments,
    missingAttachments: listRequiredAttachments(analysis, components).filter(
      ({ position, surface }) => !includesSurface(attachments, position, surface),
    ),
  };
}

/** Metal keeps its distance from a detached surface, so that the missing connector is visible. */
export function isSurfaceDetached(
  context: FrameworkContext,
  position: number,
  surface: Attachment['surface'],
): boolean {
  return includesSurface(context.missingAttachments, position, surface);
}
