import { screen } from '@testing-library/react-native';

import { InteractiveChart } from '../../src/chart';
import type { Design } from '../../src/domain';
import { listCaseSummaries, type Database } from '../../src/storage';
import { loadStoredCase, unwrapResult } from '../helpers';

const MAX_NAME_LENGTH = 60;
const ROW_GESTURE_PREFIX = 'swipe-';
/** These save a practice design on the first press, and reuse that case afterwards. */
const PRACTICE_SAVE_PATTERN = /^(Open in Designer|Save as a case|Export PDF)/;

type ShownDesign = Pick<Design, 'dentition' | 'components'>;

interface ExpectedCase {
  name: string;
  design: ShownDesign;
}

interface Creation extends Partial<ExpectedCase> {
  readonly isOptional?: boolean;
}

function isValidName(name: string): boolean {
  return name !== '' && [...name].length <= MAX_NAME_LENGTH;
}

/**
 * What the user expects to find, derived from their input and from the chart that they last saw.
 * The database supplies only what the app generates for a new case, such as its ID.
 */
export class CaseModel {
  readonly counts = { created: 0, renamed: 0, edited: 0, deleted: 0 };
  private readonly cases = new Map<string, ExpectedCase>();
  /** The case that a rename, a duplication or a deletion applies to. */
  private selectedCaseId = '';
  private openCaseId: string | undefined;
  private pendingCreation: Creation | undefined;

  listCaseIds(): string[] {
    return [...this.cases.keys()];
  }

  addCase(caseId: string, { name, design: { dentition, components } }: ExpectedCase): void {
    this.cases.set(caseId, { name, design: { dentition, components } });
  }

  recordTouch(gestureId: string | undefined): void {
    if (gestureId?.startsWith(ROW_GESTURE_PREFIX)) {
      this.selectedCaseId = gestureId.slice(ROW_GESTURE_PREFIX.length);
    }
  }

  /** Returns true if the control named `label` creates, renames or deletes a case. */
  recordPress(label: string, nameFieldText: string): boolean {
    const name = nameFieldText.trim();
    switch (label) {
      case 'Create case':
        if (isValidName(name)) this.pendingCreation = { name };
        return true;
      case 'Duplicate':
        this.pendingCreation = { design: this.getSelectedCase().design };
        return true;
      case 'Save name':
        if (isValidName(name)) this.renameSelectedCase(name);
        return true;
      case 'Delete case':
        this.deleteCases([this.selectedCaseId]);
        return true;
      case 'Delete all':
        this.deleteCases(this.listCaseIds());
        return true;
      default:
        if (!PRACTICE_SAVE_PATTERN.test(label)) return false;
        this.pendingCreation = { isOptional: true };
        return true;
    }
  }

  /** Records an edit in an open Designer, or asserts that a reopened one shows the last edit. */
  observeDesigner(pathname: string): void {
    const previousCaseId = this.openCaseId;
    this.openCaseId = /^\/case\/([^/]+)$/.exec(pathname)?.[1];
    if (this.openCaseId === undefined) return;
    this.selectedCaseId = this.openCaseId;
    const expectedCase = this.getSelectedCase();
    const { dentition, components } = screen.UNSAFE_getAllByType(InteractiveChart).at(-1)!.props;
    const { design } = expectedCase;
    if (this.openCaseId !== previousCaseId) {
      expect({ dentition, components }).toEqual(design);
    } else if (dentition !== design.dentition || components !== design.components) {
      this.counts.edited += 1;
    }
    expectedCase.design = { dentition, components };
  }

  /** Makes the next observation assert the design instead of accepting a change as an edit. */
  expectUnchangedDesign(): void {
    this.openCaseId = undefined;
  }

  async assertStoredNames(database: Database): Promise<void> {
    const summaries = await unwrapResult(listCaseSummaries(database));
    const newCaseId = summaries.find(({ id }) => !this.cases.has(id))?.id;
    await this.completeCreation(database, newCaseId);
    expect(new Map(summaries.map(({ id, name }) => [id, name]))).toEqual(
      new Map([...this.cases].map(([id, { name }]) => [id, name])),
    );
  }

  async assertStoredDesigns(database: Database): Promise<void> {
    for (const [caseId, expectedCase] of this.cases) {
      expect(await loadStoredCase(database, caseId)).toMatchObject(expectedCase);
    }
  }

  private async completeCreation(database: Database, caseId: string | undefined): Promise<void> {
    if (!this.pendingCreation) return;
    const { isOptional, ...expectedFields } = this.pendingCreation;
    this.pendingCreation = undefined;
    if (caseId === undefined) {
      if (isOptional) return;
      throw new Error('expected a new case, but the database has no new case ID');
    }
    const { name, design } = await loadStoredCase(database, caseId);
    expect({ name, design }).toMatchObject(expectedFields);
    this.addCase(caseId, { name, design });
    this.counts.created += 1;
  }

  private getSelectedCase(): ExpectedCase {
    const expectedCase = this.cases.get(this.selectedCaseId);
    if (!expectedCase) throw new Error(`selectedCaseId "${this.selectedCaseId}" is not recorded`);
    return expectedCase;
  }

  private renameSelectedCase(name: string): void {
    this.getSelectedCase().name = name;
    this.counts.renamed += 1;
  }

  private deleteCases(caseIds: string[]): void {
    for (const caseId of caseIds) this.cases.delete(caseId);
    this.counts.deleted += caseIds.length;
  }
}
