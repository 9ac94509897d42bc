import { isIncisor } from '../../dentition/teeth';
import {
  createComponent,
  filterComponents,
  findClasp,
  type IndirectRetainer,
} from '../../framework/components';
import type { DesignEdit } from '../../framework/edits';
import type { FulcrumLine } from '../../framework/fulcrumLine';
import {
  FULCRUM_LINE_TOLERANCE_MM,
  getSeatDistance,
  MIN_INDIRECT_RETENTION_MM,
  selectIndirectRetainerTeeth,
} from '../../framework/indirectRetention';
import { getAbutment, hasDistalExtension } from '../../kennedy/analyzeArch';
import type { CheckContext } from '../checkContext';
import type { Finding } from '../findings';
import { createAddEdit, createEditFix, createRemoveEdit, type Fix } from '../fixActions';

function createRetainer(positions: readonly number[]): IndirectRetainer {
  return createComponent('indirectRetainer', positions, 'auxiliaryRest', 'auto');
}

/** Where `retainer` is the only seat of an abutment or a clasped tooth, a plain rest replaces it. */
function listRemovalEdits(
  { analysis, components, seats }: CheckContext,
  retainer: IndirectRetainer,
): DesignEdit[] {
  const rests = seats
    .filter(({ component }) => component === retainer)
    .filter(
      ({ position }) =>
        getAbutment(analysis, position).role !== 'auxiliary' || findClasp(components, position),
    )
    .map(({ position, surface }) => createComponent('rest', [position], surface, 'auto'));
  return [createRemoveEdit(retainer), ...rests.map(createAddEdit)];
}

function createRemoveFix(context: CheckContext, retainer: IndirectRetainer): Fix {
  return createEditFix('Remove the indirect retainer', listRemovalEdits(context, retainer));
}

function createMoveFix(
  context: CheckContext,
  retainer: IndirectRetainer,
  selectedPositions: readonly number[],
): Fix {
  const occupiedPositions = filterComponents(context.components, 'indirectRetainer')
    .filter((other) => other !== retainer)
    .flatMap((other) => other.toothPositions);
  if (selectedPositions.every((position) => occupiedPositions.includes(position))) {
    return createRemoveFix(context, retainer);
  }
  return createEditFix(`Move the indirect retainer to ${context.formatTeeth(selectedPositions)}`, [
    ...listRemovalEdits(context, retainer),
    createAddEdit(createRetainer(selectedPositions)),
  ]);
}

function checkPresence(
  context: CheckContext,
  selectedPositions: readonly number[],
): Finding | null {
  const { analysis, seats, fulcrumLine, formatTeeth } = context;
  if (!hasDistalExtension(analysis)) return null;
  const isRetained =
    fulcrumLine !== null &&
    seats.some(
      (seat) =>
        selectedPositions.includes(seat.position) ||
        getSeatDistance(analysis, fulcrumLine, seat) >= MIN_INDIRECT_RETENTION_MM,
    );
  if (isRetained) return null;
  if (selectedPositions.length === 0) {
    return {
      ruleId: 'indirect-retainer-missing',
      severity: 'tip',
      toothPosition: null,
      message:
        fulcrumLine === null
          ? 'The rests form no fulcrum line, so there is no position for an indirect retainer.'
          : 'No suitable tooth stands in front of the fulcrum line to carry an indirect retainer.',
      fix: 'Where no tooth can serve, rely on a fully extended base and broad connector coverage.',
    };
  }
  return {
    ruleId: 'indirect-retainer-missing',
    severity: 'error',
    toothPosition: selectedPositions[0],
    message:
      'Sticky food lifts a free-end saddle, and no rest lies far enough in front of the fulcrum line to stop the denture rotating.',
    ...createEditFix(`Add an indirect retainer on ${formatTeeth(selectedPositions)}`, [
      createAddEdit(createRetainer(selectedPositions)),
    ]),
  };
}

function hasLeverage(context: CheckContext, line: FulcrumLine, position: number): boolean {
  return context.seats.some(
    (seat) =>
      seat.position === position &&
      getSeatDistance(context.analysis, line, seat) > FULCRUM_LINE_TOLERANCE_MM,
  );
}

function checkPlacement(
  context: CheckContext,
  retainer: IndirectRetainer,
  selectedPositions: readonly number[],
): Finding | null {
  const { analysis, fulcrumLine, formatTooth } = context;
  if (analysis.kennedyClass === 'III') {
    return {
      ruleId: 'indirect-retainer-not-indicated',
      severity: 'tip',
      toothPosition: retainer.toothPositions[0],
      component: retainer,
      message: 'Class III has no free end, so the denture has no fulcrum line to rotate about.',
      ...createRemoveFix(context, retainer),
    };
  }
  if (fulcrumLine === null) return null;
  const unselectedPositions = retainer.toothPositions.filter(
    (position) => !selectedPositions.includes(position),
  );
  const ineffectivePosition = unselectedPositions.find(
    (position) => !hasLeverage(context, fulcrumLine, position),
  );
  if (ineffectivePosition !== undefined) {
    return {
      ruleId: 'indirect-retainer-ineffective',
      severity: 'error',
      toothPosition: ineffectivePosition,
      component: retainer,
      message: `The rest on ${formatTooth(ineffectivePosition)} lies on the fulcrum line or on the saddle's side of it, so it cannot stop the saddle lifting.`,
      ...createMoveFix(context, retainer, selectedPositions),
    };
  }
  const incisorPosition = unselectedPositions.find(isIncisor);
  if (incisorPosition === undefined || selectedPositions.every(isIncisor)) return null;
  return {
    ruleId: 'indirect-retainer-on-incisor',
    severity: 'warning',
    toothPosition: incisorPosition,
    component: retainer,
    message: `${formatTooth(incisorPosition)} has a slender root and a steep lingual surface. A canine or premolar can take the load here.`,
    ...createMoveFix(context, retainer, selectedPositions),
  };
}

export function checkIndirectRetainers(context: CheckContext): Finding[] {
  const selectedPositions = selectIndirectRetainerTeeth(context.analysis, context.fulcrumLine);
  return [
    checkPresence(context, selectedPositions),
    ...filterComponents(context.components, 'indirectRetainer').map((retainer) =>
      checkPlacement(context, retainer, selectedPositions),
    ),
  ].filter((finding) => finding !== null);
}
