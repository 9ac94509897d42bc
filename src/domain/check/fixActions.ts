import { formatList } from '../dentition/notation';
import { getSide, type Side } from '../dentition/teeth';
import { listSideClasps, planClasps, replanClasp } from '../framework/claspPlan';
import { CLASP_TABLE } from '../framework/claspTable';
import { createComponent, type Clasp, type Component, type Rest } from '../framework/components';
import type { DesignEdit } from '../framework/edits';
import { planClaspRests } from '../framework/restPlan';
import { hasRestSeat } from '../framework/restSeats';
import type { CheckContext, ClaspedTooth } from './checkContext';
import type { Finding, FixAction } from './findings';

export type Fix = Pick<Finding, 'fix' | 'action'>;

export function createAddEdit(component: Component): DesignEdit {
  return { type: 'addComponent', component };
}

export function createRemoveEdit(component: Component): DesignEdit {
  return { type: 'removeComponent', component };
}

/** A mechanical fix, whose button label doubles as its sentence. */
export function createEditFix(label: string, edits: readonly DesignEdit[]): Fix {
  return { fix: `${label}.`, action: { type: 'applyEdits', label, edits } };
}

export function createUndercutAction({ formatTooth }: CheckContext, position: number): FixAction {
  return {
    type: 'openUndercutEditor',
    label: `Set the undercut on ${formatTooth(position)}`,
    position,
  };
}

export function createClaspEditorAction({ formatTeeth }: CheckContext, clasp: Clasp): FixAction {
  return {
    type: 'openComponentEditor',
    label: `Edit the clasp on ${formatTeeth(clasp.toothPositions)}`,
    component: clasp,
  };
}

/** `rests` must be on one tooth. */
export function createAddRestsFix({ formatTeeth }: CheckContext, rests: readonly Rest[]): Fix {
  const surfaces = formatList(rests.map((rest) => rest.detail));
  const subject = rests.length === 1 ? `a ${surfaces} rest` : `${surfaces} rests`;
  return createEditFix(
    `Add ${subject} on ${formatTeeth(rests[0].toothPositions)}`,
    rests.map(createAddEdit),
  );
}

function createMesialRestEdit(position: number): DesignEdit {
  return {
    type: 'replaceComponent',
    component: createComponent('rest', [position], 'distal', 'auto'),
    replacement: createComponent('rest', [position], 'mesial', 'auto'),
  };
}

/** Replaces the tooth's distal rest, if it has one, with a mesial rest. */
export function createMesialRestFix({ seats, formatTooth }: CheckContext, position: number): Fix {
  const change = hasRestSeat(seats, position, 'mesial')
    ? 'Remove the distal rest'
    : 'Use a mesial rest';
  return createEditFix(`${change} on ${formatTooth(position)}`, [createMesialRestEdit(position)]);
}

function listClaspAssemblyEdits({ analysis }: CheckContext, clasp: Clasp): DesignEdit[] {
  return [...planClaspRests(analysis, clasp), clasp].map(createAddEdit);
}

export function formatClasp({ formatTeeth }: CheckContext, clasp: Clasp): string {
  return `${CLASP_TABLE[clasp.detail].phrase} on ${formatTeeth(clasp.toothPositions)}`;
}

export function listPlannedSideClasps({ analysis }: CheckContext, side: Side): Clasp[] {
  return listSideClasps(planClasps(analysis), side);
}

function formatClasps(context: CheckContext, clasps: readonly Clasp[]): string {
  return formatList(clasps.map((clasp) => formatClasp(context, clasp)));
}

export function createAddClaspsFix(context: CheckContext, clasps: readonly Clasp[]): Fix {
  return createEditFix(
    `Add ${formatClasps(context, clasps)}`,
    clasps.flatMap((clasp) => listClaspAssemblyEdits(context, clasp)),
  );
}

/** A side's only clasp is exchanged for the generator's, because removing it alone is an error. */
export function createRemoveClaspFix(
  context: CheckContext,
  { clasp, position }: ClaspedTooth,
): Fix {
  const side = getSide(position);
  const removal = createRemoveEdit(clasp);
  if (
    context.clasps.some((other) => other !== clasp && getSide(other.toothPositions[0]) === side)
  ) {
    return createEditFix(`Remove the clasp on ${context.formatTeeth(clasp.toothPositions)}`, [
      removal,
    ]);
  }
  const plannedClasps = listPlannedSideClasps(context, side);
  return createEditFix(`Use ${formatClasps(context, plannedClasps)} instead`, [
    removal,
    ...plannedClasps.flatMap((planned) => listClaspAssemblyEdits(context, planned)),
  ]);
}

/** Replaces the tooth's clasp with the generator's choice and the rests that go with it. */
export function createReplaceClaspFix(
  context: CheckContext,
  { clasp, position, role }: ClaspedTooth,
): Fix {
  const replacement = replanClasp(context.analysis, context.clasps, position);
  const movesRest = role === 'terminal' && hasRestSeat(context.seats, position, 'distal');
  const restSuffix = movesRest ? ', with a mesial rest' : '';
  return createEditFix(`Use ${formatClasp(context, replacement)}${restSuffix}`, [
    createRemoveEdit(clasp),
    ...(movesRest ? [createMesialRestEdit(position)] : []),
    ...listClaspAssemblyEdits(context, replacement),
  ]);
}
