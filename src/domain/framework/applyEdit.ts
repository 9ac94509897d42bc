import { isEqual } from 'es-toolkit/predicate';
import { err, ok, type Result } from 'neverthrow';

import {
  createTooth,
  getTooth,
  setClinicalCondition,
  updateTeeth,
  type Dentition,
} from '../dentition/dentition';
import { DEFAULT_NOTATION, formatToothNumber, type Notation } from '../dentition/notation';
import { analyzeArch } from '../kennedy/analyzeArch';
import { removeImpossibleComponents, updateGeneratedClasp } from './adaptComponents';
import {
  addComponent,
  removeComponent,
  replaceComponent,
  synchronizeMinorConnectors,
  type FrameworkState,
} from './componentEdits';
import { sortComponents, type Component } from './components';
import { createBlankDesign, type Design } from './design';
import { designEditSchema, type DesignEdit } from './edits';
import { generateFramework } from './generateFramework';
import { findPlacementProblem } from './placement';

interface EditOutcome {
  /** The same reference as the input when the edit changes nothing. */
  readonly design: Design;
  /** Tells the user what else the edit removed or trimmed. */
  readonly notice: string | null;
}

interface EditRefusal {
  /** User-facing text. */
  readonly reason: string;
}

type EditResult = Result<EditOutcome, EditRefusal>;

export function generateDesign(dentition: Dentition): Design {
  return { dentition, components: generateFramework(dentition), frameworkStatus: 'generated' };
}

function getFrameworkState({ dentition, components }: Design): FrameworkState {
  return { analysis: analyzeArch(dentition), components };
}

function createEditedDesign(
  design: Design,
  dentition: Dentition,
  components: readonly Component[],
): Design {
  const next = { analysis: analyzeArch(dentition), components };
  return {
    dentition,
    components: sortComponents(synchronizeMinorConnectors(getFrameworkState(design), next)),
    frameworkStatus: 'edited',
  };
}

function changeDentition(design: Design, dentition: Dentition, notation: Notation): EditResult {
  switch (design.frameworkStatus) {
    case 'none':
      return ok({ design: { ...design, dentition }, notice: null });
    case 'generated':
      return ok({ design: generateDesign(dentition), notice: null });
    case 'edited': {
      const { components, notice } = removeImpossibleComponents(
        analyzeArch(dentition),
        design.components,
        notation,
      );
      return ok({ design: createEditedDesign(design, dentition, components), notice });
    }
  }
}

function changeUndercut(
  design: Design,
  { position, location, depth }: Extract<DesignEdit, { type: 'setUndercut' }>,
  notation: Notation,
): EditResult {
  if (getTooth(design.dentition, position).missing) {
    const tooth = formatToothNumber(design.dentition.arch, position, notation);
    return err({ reason: `${tooth} is missing, so it has no undercut.` });
  }
  const dentition = updateTeeth(design.dentition, [position], {
    undercutLocation: location,
    undercutDepth: depth,
  });
  if (design.frameworkStatus !== 'edited') return changeDentition(design, dentition, notation);
  const components = updateGeneratedClasp(
    getFrameworkState(design),
    analyzeArch(dentition),
    position,
  );
  return ok({ design: createEditedDesign(design, dentition, components), notice: null });
}

function changeComponents(design: Design, components: readonly Component[]): EditResult {
  const editedDesign = createEditedDesign(design, design.dentition, components);
  const isUnchanged = isEqual(editedDesign.components, design.components);
  return ok({ design: isUnchanged ? design : editedDesign, notice: null });
}

function validatePlacement(
  design: Design,
  component: Component,
  notation: Notation,
): Result<void, EditRefusal> {
  const reason = findPlacementProblem(analyzeArch(design.dentition), component, notation);
  return reason === null ? ok() : err({ reason });
}

function dispatchEdit(design: Design, edit: DesignEdit, notation: Notation): EditResult {
  const { dentition, components } = design;
  switch (edit.type) {
    case 'toggleTooth': {
      const missing = !getTooth(dentition, edit.position).missing;
      const tooth = { ...createTooth(edit.position), missing };
      return changeDentition(design, updateTeeth(dentition, [edit.position], tooth), notation);
    }
    case 'setMolarOption': {
      const changes = { [edit.option]: edit.enabled };
      return changeDentition(design, updateTeeth(dentition, [edit.position], changes), notation);
    }
    case 'setUndercut':
      return changeUndercut(design, edit, notation);
    case 'setClinicalCondition': {
      const nextDentition = setClinicalCondition(dentition, edit.condition, edit.enabled);
      return changeDentition(design, nextDentition, notation);
    }
    case 'generateFramework':
      return ok({ design: generateDesign(dentition), notice: null });
    case 'clearFramework':
      return ok({ design: createBlankDesign(dentition), notice: null });
    case 'addComponent':
      return validatePlacement(design, edit.component, notation).andThen(() =>
        changeComponents(design, addComponent(components, edit.component)),
      );
    case 'removeComponent':
      return changeComponents(design, removeComponent(components, edit.component));
    case 'replaceComponent':
      return validatePlacement(design, edit.replacement, notation).andThen(() =>
        changeComponents(design, replaceComponent(components, edit.component, edit.replacement)),
      );
  }
}

/** Applies one edit. An impossible or malformed edit is refused and changes nothing. */
export function applyEdit(
  design: Design,
  edit: DesignEdit,
  notation: Notation = DEFAULT_NOTATION,
): EditResult {
  const parsedEdit = designEditSchema.safeParse(edit);
  if (!parsedEdit.success) return err({ reason: 'That change is not valid.' });
  return dispatchEdit(design, parsedEdit.data, notation).map((outcome) =>
    isEqual(outcome.design, design) ? { ...outcome, design } : outcome,
  );
}

/** Applies the edits in order, as one step. One refusal refuses them all. */
export function applyEdits(
  design: Design,
  edits: readonly DesignEdit[],
  notation: Notation = DEFAULT_NOTATION,
): EditResult {
  return edits.reduce<EditResult>(
    (result, edit) =>
      result.andThen((previous) =>
        applyEdit(previous.design, edit, notation).map((outcome) => ({
          design: outcome.design,
          notice: outcome.notice ?? previous.notice,
        })),
      ),
    ok({ design, notice: null }),
  );
}
