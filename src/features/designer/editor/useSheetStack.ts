import { useMemo, useState } from 'react';

import type { Design } from '../../../domain';
import { resolveSheet, type SheetState } from './sheetState';

export interface SheetStack {
  /** The open sheet. */
  readonly sheet: SheetState | null;
  /** Opens `sheet`; closing it returns to the current one. */
  readonly pushSheet: (sheet: SheetState) => void;
  /** Opens `sheet` in place of the current one. */
  readonly showSheet: (sheet: SheetState) => void;
  readonly closeSheet: () => void;
}

/** The stack holds at most one sheet of each type. */
function appendSheet(stack: readonly SheetState[], sheet: SheetState): SheetState[] {
  return [...stack.filter(({ type }) => type !== sheet.type), sheet];
}

export function useSheetStack(design: Design): SheetStack {
  const [sheets, setSheets] = useState<readonly SheetState[]>([]);
  const topSheet = sheets.at(-1);
  const sheet = topSheet ? resolveSheet(topSheet, design) : null;
  if (topSheet && !sheet) setSheets(sheets.slice(0, -1));

  const commands = useMemo<Omit<SheetStack, 'sheet'>>(
    () => ({
      pushSheet: (nextSheet) => setSheets((stack) => appendSheet(stack, nextSheet)),
      showSheet: (nextSheet) => setSheets((stack) => appendSheet(stack.slice(0, -1), nextSheet)),
      closeSheet: () => setSheets((stack) => stack.slice(0, -1)),
    }),
    [],
  );
  return { sheet, ...commands };
}
