import { isEqual } from 'es-toolkit/predicate';

const MAX_UNDO_STEPS = 50;

export interface History<Value> {
  /** Oldest first. */
  readonly past: readonly Value[];
  readonly present: Value;
  /** The value that redo restores comes first. */
  readonly future: readonly Value[];
}

export function createHistory<Value>(present: Value): History<Value> {
  return { past: [], present, future: [] };
}

/** Returns `history` itself if `value` deeply equals the present value. */
export function pushHistory<Value>(history: History<Value>, value: Value): History<Value> {
  if (isEqual(history.present, value)) return history;
  const past = [...history.past, history.present].slice(-MAX_UNDO_STEPS);
  return { past, present: value, future: [] };
}

export function canUndoHistory(history: History<unknown>): boolean {
  return history.past.length > 0;
}

export function canRedoHistory(history: History<unknown>): boolean {
  return history.future.length > 0;
}

export function undoHistory<Value>(history: History<Value>): History<Value> {
  if (!canUndoHistory(history)) return history;
  const { past, present, future } = history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoHistory<Value>(history: History<Value>): History<Value> {
  if (!canRedoHistory(history)) return history;
  const { past, present, future } = history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
