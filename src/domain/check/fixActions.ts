import { formatList } from '../dentition/notation';
import { replanClasp } from '../framework/claspPlan';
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
export function createMesialRestFix({ formatTooth }: CheckContext, position: number): Fix {
  return createEditFix(`Use a mesial rest on ${formatTooth(position)}`, [
    createMesialRestEdit(position),
  ]);
}

export function listClaspAssemblyEdits({ analysis }: CheckContext, clasp: Clasp): DesignEdit[] {
  return [...planClaspRests(analysis, clasp), clasp].map(createAddEdit);
}

export function formatClasp({ formatTeeth }: CheckContext, clasp: Clasp): string {
  return `${CLASP_TABLE[clasp.detail].phrase} on ${formatTeeth(clasp.toothPositions)}`;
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
