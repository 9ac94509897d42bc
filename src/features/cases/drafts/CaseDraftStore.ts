import { okAsync, ResultAsync } from 'neverthrow';

import type { DentalCase, Design } from '../../../domain';
import type { Clock } from '../../../services';
import {
  deleteAllCases,
  deleteCase,
  insertCase,
  listCaseSummaries,
  loadCase,
  saveCase,
  type Database,
  type LoadCaseError,
} from '../../../storage';
import type { CaseError } from '../caseErrors';
import { createCopyName } from './createCopyName';
import { createHistory, pushHistory, redoHistory, undoHistory, type History } from './history';

const AUTOSAVE_DELAY_MS = 1000;

/** `failed` lasts through further edits, until a save succeeds. */
export type SaveStatus = 'saved' | 'pending' | 'failed';

interface ReadyDraftState {
  readonly status: 'ready';
  readonly dentalCase: DentalCase;
  readonly history: History<Design>;
  readonly saveStatus: SaveStatus;
}

export type UnavailableDraftStatus = 'loading' | LoadCaseError['type'];

type DraftState = ReadyDraftState | { readonly status: UnavailableDraftStatus };

const LOADING_STATE: DraftState = { status: 'loading' };

/**
 * Holds the draft of every case that is open or has unsaved changes, and performs all case writes.
 * Database operations run one at a time, in the order of their requests.
 */
export class CaseDraftStore {
  private readonly drafts = new Map<string, DraftState>();
  private readonly openCounts = new Map<string, number>();
  private readonly listeners = new Set<() => void>();
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getDraftState(caseId: string): DraftState {
    return this.drafts.get(caseId) ?? LOADING_STATE;
  }

  /** Lists the drafts whose latest save failed. */
  listFailedCases(): DentalCase[] {
    return [...this.drafts.values()].flatMap((draft) =>
      draft.status === 'ready' && draft.saveStatus === 'failed' ? draft.dentalCase : [],
    );
  }

  /** Keeps the draft in memory until a matching `closeDraft` call. */
  openDraft(caseId: string): Promise<void> {
    this.openCounts.set(caseId, this.getOpenCount(caseId) + 1);
    return this.loadDraft(caseId);
  }

  closeDraft(caseId: string): Promise<void> {
    this.openCounts.set(caseId, this.getOpenCount(caseId) - 1);
    return this.flushDrafts();
  }

  /** Does nothing if the draft is in memory, where it may hold unsaved changes. */
  loadDraft(caseId: string): Promise<void> {
    return this.enqueueOperation(async () => {
      if (this.findReadyDraft(caseId)) return;
      const state = await loadCase(this.database, caseId).match<DraftState>(
        (dentalCase) => ({
          status: 'ready',
          dentalCase,
          history: createHistory(dentalCase.design),
          saveStatus: 'saved',
        }),
        (error) => ({ status: error.type }),
      );
      this.setDraftState(caseId, state);
    });
  }

  updateDesign(caseId: string, design: Design): void {
    this.updateHistory(caseId, (history) => pushHistory(history, design));
  }

  undoEdit(caseId: string): void {
    this.updateHistory(caseId, undoHistory);
  }

  redoEdit(caseId: string): void {
    this.updateHistory(caseId, redoHistory);
  }

  /** Saves every unsaved draft now. A failure is reported through the draft's `saveStatus`. */
  flushDrafts(): Promise<void> {
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = undefined;
    return this.enqueueOperation(async () => {
      for (const caseId of [...this.drafts.keys()]) {
        const unsavedCase = this.findUnsavedCase(caseId);
        if (unsavedCase) {
          await this.writeCase(unsavedCase).orTee(() => this.markSaveFailed(caseId));
        }
        const isNeeded = this.getOpenCount(caseId) > 0 || this.findUnsavedCase(caseId);
        if (!isNeeded) this.drafts.delete(caseId);
      }
    });
  }

  readonly createCase = (name: string, design: Design): ResultAsync<DentalCase, CaseError> =>
    this.enqueueAction(() => this.insertNewCase(name, design));

  /** The draft takes the new name only once it is stored, so a failure changes nothing. */
  readonly renameCase = (caseId: string, name: string): ResultAsync<DentalCase, CaseError> =>
    this.enqueueAction(() =>
      this.getCurrentCase(caseId).andThen((dentalCase) =>
        this.writeCase(dentalCase, { name, updatedAt: this.clock.getWallTimeMs() }),
      ),
    );

  /** The copy includes the unsaved changes of the original. */
  readonly duplicateCase = (caseId: string): ResultAsync<DentalCase, CaseError> =>
    this.enqueueAction(() =>
      ResultAsync.combine([this.getCurrentCase(caseId), listCaseSummaries(this.database)]).andThen(
        ([{ name, design }, summaries]) => {
          const existingNames = summaries.map((summary) => summary.name);
          return this.insertNewCase(createCopyName(name, existingNames), design);
        },
      ),
    );

  readonly deleteCase = (caseId: string): ResultAsync<void, CaseError> =>
    this.enqueueAction(() => deleteCase(this.database, caseId).map(() => this.markDeleted(caseId)));

  readonly deleteAllCases = (): ResultAsync<void, CaseError> =>
    this.enqueueAction(() =>
      deleteAllCases(this.database).map(() => {
        for (const caseId of this.drafts.keys()) this.markDeleted(caseId);
      }),
    );

  private enqueueOperation<Value>(operation: () => PromiseLike<Value>): Promise<Value> {
    const promise = this.lastOperation.then(operation);
    // An operation that rejects must not block the saves behind it.
    this.lastOperation = Promise.allSettled([promise]);
    return promise;
  }

  private enqueueAction<Value>(
    action: () => ResultAsync<Value, CaseError>,
  ): ResultAsync<Value, CaseError> {
    return new ResultAsync(this.enqueueOperation(action));
  }

  private getOpenCount(caseId: string): number {
    return this.openCounts.get(caseId) ?? 0;
  }

  private findReadyDraft(caseId: string): ReadyDraftState | undefined {
    const state = this.getDraftState(caseId);
    return state.status === 'ready' ? state : undefined;
  }

  private findUnsavedCase(caseId: string): DentalCase | undefined {
    const draft = this.findReadyDraft(caseId);
    return draft?.saveStatus === 'saved' ? undefined : draft?.dentalCase;
  }

  private getCurrentCase(caseId: string): ResultAsync<DentalCase, CaseError> {
    const draft = this.findReadyDraft(caseId);
    return draft ? okAsync(draft.dentalCase) : loadCase(this.database, caseId);
  }

  private setDraftState(caseId: string, state: DraftState): void {
    this.drafts.set(caseId, state);
    for (const listener of this.listeners) listener();
  }

  private markSaveFailed(caseId: string): void {
    const draft = this.findReadyDraft(caseId);
    if (draft) this.setDraftState(caseId, { ...draft, saveStatus: 'failed' });
  }

  private markDeleted(caseId: string): void {
    this.setDraftState(caseId, { status: 'caseNotFound' });
  }

  private updateHistory(
    caseId: string,
    getNextHistory: (history: History<Design>) => History<Design>,
  ): void {
    const draft = this.findReadyDraft(caseId);
    if (!draft) return;
    const history = getNextHistory(draft.history);
    if (history === draft.history) return;
    const updatedAt = this.clock.getWallTimeMs();
    this.setDraftState(caseId, {
      status: 'ready',
      dentalCase: { ...draft.dentalCase, design: history.present, updatedAt },
      history,
      saveStatus: draft.saveStatus === 'failed' ? 'failed' : 'pending',
    });
    // A running timer is not restarted, so that continuous editing cannot postpone the save.
    this.autosaveTimer ??= setTimeout(() => this.flushDrafts(), AUTOSAVE_DELAY_MS);
  }

  private insertNewCase(name: string, design: Design): ResultAsync<DentalCase, CaseError> {
    return insertCase(this.database, { name, design, createdAt: this.clock.getWallTimeMs() });
  }

  private writeCase(
    snapshot: DentalCase,
    changes?: Pick<DentalCase, 'name' | 'updatedAt'>,
  ): ResultAsync<DentalCase, CaseError> {
    return saveCase(this.database, { ...snapshot, ...changes }).andTee(({ name, updatedAt }) => {
      const draft = this.findReadyDraft(snapshot.id);
      if (!draft) return;
      // An edit made during the write is not stored yet, and has started its own autosave timer.
      const hasNewerEdit = draft.dentalCase !== snapshot;
      this.setDraftState(snapshot.id, {
        ...draft,
        dentalCase: hasNewerEdit ? { ...draft.dentalCase, name } : { ...snapshot, name, updatedAt },
        saveStatus: hasNewerEdit ? 'pending' : 'saved',
      });
    });
  }
}
