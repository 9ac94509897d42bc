import { range } from 'es-toolkit/math';

import {
  canRedoHistory,
  createHistory,
  pushHistory,
  redoHistory,
  undoHistory,
  type History,
} from './history';

function createHistoryOf<Value>([initialValue, ...laterValues]: Value[]): History<Value> {
  return laterValues.reduce(pushHistory<Value>, createHistory(initialValue));
}

describe('history', () => {
  it('restores the previous value on undo', () => {
    expect(undoHistory(createHistoryOf(['a', 'b', 'c'])).present).toBe('b');
  });

  it('redoes values in their original order', () => {
    const history = undoHistory(undoHistory(createHistoryOf(['a', 'b', 'c'])));

    expect(redoHistory(history)).toEqual({ past: ['a'], present: 'b', future: ['c'] });
  });

  it('discards the redo steps on a new value', () => {
    const history = undoHistory(createHistoryOf(['a', 'b']));

    expect(canRedoHistory(pushHistory(history, 'c'))).toBe(false);
  });

  it('adds no entry for a value that deeply equals the present one', () => {
    const history = createHistory({ positions: [1, 2] });

    expect(pushHistory(history, { positions: [1, 2] })).toBe(history);
  });

  it('undoes only the latest 50 of 60 steps', () => {
    const history = createHistoryOf(range(61));

    expect(range(60).reduce(undoHistory<number>, history).present).toBe(10);
  });

  it('ignores redo when nothing was undone', () => {
    const history = createHistoryOf(['a', 'b']);

    expect(redoHistory(history)).toBe(history);
  });
});
